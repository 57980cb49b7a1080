import { formatGreeting } from '../clients/clientFormatting.js';
import { sendEmail } from '../emails/emails.service.js';
import { buildUnsubscribeUrl } from '../preferences/unsubscribeTokens.js';
import { findDeliverableNotification } from './notifications.repository.js';

function buildEmailFooter({ clientId, category }, config) {
  if (!category) return { footnote: 'Open the Pacewell app for the details.' };
  return {
    footnote: `You get this email because ${category} are on in your Pacewell preferences.`,
    unsubscribeUrl: buildUnsubscribeUrl(config, { clientId, category }),
  };
}

export const notificationsJobs = [
  {
    name: 'send_notification_email',
    async handler({ notificationId }, dependencies) {
      const { config, database } = dependencies;
      const notification = await findDeliverableNotification(database, notificationId);
      if (!notification) return;

      await sendEmail(dependencies, {
        to: notification.email,
        subject: notification.title,
        paragraphs: [formatGreeting(notification), notification.body],
        ...buildEmailFooter(notification, config),
      });
    },
  },
];
