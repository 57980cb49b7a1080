import { getClientKeyPrefix } from '../../gateways/fileStore.js';
import { sendEmail } from '../emails/emails.service.js';
import { RETAINED_RECORDS_TEXT } from './deletionInstructions.js';

export const accountDeletionJobs = [
  {
    name: 'delete_client_files',
    handler: ({ clientId }, { fileStore }) =>
      fileStore.deleteFilesByPrefix(getClientKeyPrefix(clientId)),
  },
  {
    name: 'send_deletion_confirmation',
    // The payload holds `email` because the address is already erased from the client.
    handler: ({ email }, dependencies) =>
      sendEmail(dependencies, {
        to: email,
        subject: 'Your Pacewell account is deleted',
        paragraphs: ['We have deleted your account, as you asked.', RETAINED_RECORDS_TEXT],
      }),
  },
];
