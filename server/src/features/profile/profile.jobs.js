import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { renderEmail } from '../emails/emails.layout.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';

export const profileJobs = [
  {
    name: 'send_email_change_notice',
    // The payload holds `previousEmail` because no record has that address any more.
    async handler({ previousEmail }, { database, mailer }) {
      const settings = await getProgramSettings(database);
      const content = renderEmail(settings, {
        subject: 'Your Pacewell email address was changed',
        paragraphs: [
          'Your account now uses a different email address. Sign-in codes and notices no longer come to this one.',
          `If you didn't ask for this, call ${formatPhoneNumber(settings.supportPhone)} right away.`,
        ],
      });
      await mailer.sendMail({ to: previousEmail, ...content });
    },
  },
];
