import { isErasedEmail } from '../clients/erasedClients.js';
import { getProgramSettings } from '../programSettings/programSettings.service.js';
import { renderEmail } from './emails.layout.js';

/**
 * Sends an email in the program's layout. It sends nothing to an erased client.
 * @param {import('./emails.layout.js').EmailContent & { to: string, attachments?: object[] }} email
 */
export async function sendEmail({ database, mailer }, { to, attachments, ...content }) {
  if (isErasedEmail(to)) return;
  const settings = await getProgramSettings(database);
  await mailer.sendMail({ to, attachments, ...renderEmail(settings, content) });
}
