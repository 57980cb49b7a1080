import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }) {
  const transport = nodemailer.createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );

  return {
    async sendMail({ to, subject, text, html, headers, attachments }) {
      await transport.sendMail({ to, subject, text, html, headers, attachments });
    },
  };
}
