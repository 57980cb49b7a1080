import { getClientKeyPrefix } from '../../gateways/fileStore.js';
import { renderEmail } from '../emails/emails.layout.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { RETAINED_RECORDS_TEXT } from './accountDeletion.page.js';

export const accountDeletionJobs = [
  {
    name: 'delete_client_files',
    handler: ({ clientId }, { fileStore }) =>
      fileStore.deleteFilesByPrefix(getClientKeyPrefix(clientId)),
  },
  {
    name: 'send_deletion_confirmation',
    // The payload holds `email` because the address is already erased from the client.
    async handler({ email }, { database, mailer }) {
      const content = renderEmail(await getProgramSettings(database), {
        subject: 'Your Pacewell account is deleted',
        paragraphs: ['We have deleted your account, as you asked.', RETAINED_RECORDS_TEXT],
      });
      await mailer.sendMail({ to: email, ...content });
    },
  },
];
