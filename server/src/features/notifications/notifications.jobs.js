import { renderEmail } from '../emails/emails.layout.js';
import { buildUnsubscribeUrl } from '../preferences/unsubscribeTokens.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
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
    async handler({ notificationId }, { config, database, mailer }) {
      const notification = await findDeliverableNotification(database, notificationId);
      if (!notification) return;

      const { title, body, email, firstName } = notification;
      const content = renderEmail(await getProgramSettings(database), {
        subject: title,
        paragraphs: [firstName ? `Hello ${firstName},` : 'Hello,', body],
        ...buildEmailFooter(notification, config),
      });
      await mailer.sendMail({ to: email, ...content });
    },
  },
];
