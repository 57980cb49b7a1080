import { findDeliverableNotification } from '../notifications/notifications.repository.js';
import { deletePushToken, findPushToken } from './push.repository.js';

export const pushJobs = [
  {
    name: 'send_push',
    async handler({ notificationId, sessionId }, { database, pushSender }) {
      if (!pushSender) return;
      const notification = await findDeliverableNotification(database, notificationId);
      const pushToken = await findPushToken(database, sessionId);
      if (!notification || notification.readAt || !pushToken) return;

      // A push shows on the lock screen, so it never carries the notification's body.
      const { isTokenInvalid } = await pushSender.sendPush({
        ...pushToken,
        title: notification.title,
        text: 'Open Pacewell for the details.',
        channelId: notification.kind === 'news' ? 'news' : 'account',
        notificationId,
        deepLink: notification.deepLink,
      });
      if (isTokenInvalid) await deletePushToken(database, pushToken.token);
    },
  },
];
