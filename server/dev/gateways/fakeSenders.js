/** Senders that append `{ channel, to, subject, text, ... }` to `sentMessages`. */
export function createFakeSenders(sentMessages) {
  return {
    mailer: {
      async sendMail(email) {
        sentMessages.push({ channel: 'email', ...email });
      },
    },
    smsSender: {
      async sendSms({ to, text }) {
        sentMessages.push({ channel: 'sms', to, subject: null, text });
      },
    },
    voiceSender: {
      async startCall({ to, text }) {
        sentMessages.push({ channel: 'voice', to, subject: null, text });
      },
    },
    pushSender: {
      async sendPush({ token, title, text, ...details }) {
        sentMessages.push({ channel: 'push', to: token, subject: title, text, ...details });
        return { isTokenInvalid: false };
      },
    },
  };
}
