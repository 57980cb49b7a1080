import nodemailer from 'nodemailer';
import { PermanentDeliveryError } from './deliveryErrors.js';

const TIMEOUT_MS = 10_000;
const MAX_CONNECTIONS = 10;

/** Replaces an error that holds the server's reply, which can quote the recipient's address. */
function convertSmtpError(error) {
  const { command, response, responseCode } = error;
  if (!response) return error;
  const message = `SMTP server replied to ${command} with responseCode=${responseCode}`;
  const isRecipientRefused = command === 'RCPT TO' && responseCode >= 500;
  return isRecipientRefused ? new PermanentDeliveryError(message) : new Error(message);
}

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport(
    {
      url,
      pool: true,
      maxConnections: MAX_CONNECTIONS,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from },
  );

  return {
    async sendMail({ to, subject, text, html, headers, attachments }) {
      try {
        await transport.sendMail({ to, subject, text, html, headers, attachments });
      } catch (error) {
        throw convertSmtpError(error);
      }
    },
  };
}
