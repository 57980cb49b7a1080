import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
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

/** Resolves to the error for a recipient that the server refuses with `responseCode`. */
async function sendToRefusingServer(responseCode) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) =>
      callback(Object.assign(new Error(`${address} is refused`), { responseCode })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  const url = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer({ url, from: 'no-reply@example.org' });
  return mailer.sendMail(EMAIL).catch((error) => error);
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

it.each([
  [550, 'PermanentDeliveryError'],
  [450, 'Error'],
])('rejects a recipient refused with %i as %s', async (responseCode, expectedName) => {
  expect((await sendToRefusingServer(responseCode)).name).toBe(expectedName);
});

it("keeps the recipient's address out of its rejection", async () => {
  const error = await sendToRefusingServer(550);

  expect(error.message).toBe('SMTP server replied to RCPT TO with responseCode=550');
});
