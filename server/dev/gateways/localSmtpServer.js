import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Accepts mail on a free loopback port and appends each email to `sentMessages`. */
export async function startLocalSmtpServer(sentMessages, onEmail = () => {}) {
  async function storeEmail(stream) {
    const { to, subject, text, html, attachments } = await simpleParser(stream);
    const attachmentNames = attachments.map((attachment) => attachment.filename);
    const email = { channel: 'email', to: to.text, subject, text, html, attachmentNames };
    sentMessages.push(email);
    onEmail(email);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // The mailer keeps its connections open, and closing would wait 30 seconds for them.
    closeTimeout: 100,
    onData: (stream, session, callback) => storeEmail(stream).then(() => callback(), callback),
  });
  // A sender that is killed mid-message emits `error`, which would terminate this process.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
