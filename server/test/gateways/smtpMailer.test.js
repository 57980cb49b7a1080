import { expect, it, onTestFinished } from 'vitest';
import { startLocalSmtpServer } from '../../dev/gateways/localSmtpServer.js';
import { createSmtpMailer } from '../../src/gateways/smtpMailer.js';

const EMAIL = { to: 'ana@example.org', subject: 'Hello Łukasz', text: 'Body', html: '<p>Body</p>' };

async function startMailer() {
  const receivedEmails = [];
  const smtpServer = await startLocalSmtpServer(receivedEmails);
  onTestFinished(smtpServer.close);
  const mailer = createSmtpMailer({ url: smtpServer.url, from: 'no-reply@example.org' });
  return { mailer, receivedEmails, smtpServer };
}

it('delivers the subject, the text part and the HTML part', async () => {
  const { mailer, receivedEmails } = await startMailer();

  await mailer.sendMail(EMAIL);

  expect(receivedEmails).toMatchObject([EMAIL]);
});

it('keeps a line break in the subject from adding a header', async () => {
  const { mailer, receivedEmails } = await startMailer();

  await mailer.sendMail({ ...EMAIL, subject: 'Hello\r\nTo: other@example.org' });

  expect(receivedEmails).toMatchObject([{ to: EMAIL.to, subject: 'Hello To: other@example.org' }]);
});

it('rejects when the SMTP server is down', async () => {
  const { mailer, smtpServer } = await startMailer();
  await smtpServer.close();

  await expect(mailer.sendMail(EMAIL)).rejects.toThrow('ECONNREFUSED');
});
