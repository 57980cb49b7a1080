import { renderEmail } from '../emails/emails.layout.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { findNotificationWithRecipient } from './notifications.repository.js';

export const notificationsJobs = [
  {
    name: 'send_notification_email',
    async handler({ notificationId }, { database, mailer }) {
      const notification = await findNotificationWithRecipient(database, notificationId);
      if (!notification) return;

      const { title, body, email, firstName } = notification;
      const content = renderEmail(await getProgramSettings(database), {
        subject: title,
        paragraphs: [firstName ? `Hello ${firstName},` : 'Hello,', body],
        footnote: 'Open the Pacewell app for the details.',
      });
      await mailer.sendMail({ to: email, ...content });
    },
  },
];
