import { formatPhoneNumber } from '../../utils/phoneNumbers.js';
import { sendEmail } from '../emails/emails.service.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';

export const profileJobs = [
  {
    name: 'send_email_change_notice',
    // The payload holds `previousEmail` because no record has that address any more.
    async handler({ previousEmail }, dependencies) {
      const { supportPhone } = await getProgramSettings(dependencies.database);
      await sendEmail(dependencies, {
        to: previousEmail,
        subject: 'Your Pacewell email address was changed',
        paragraphs: [
          'Your account now uses a different email address. Sign-in codes and notices no longer come to this one.',
          `If you didn't ask for this, call ${formatPhoneNumber(supportPhone)} right away.`,
        ],
      });
    },
  },
];
