import { httpClient } from './httpClient';

/** @returns {Promise<import('./schema').NotificationPage>} */
export function listNotifications(cursor) {
  return httpClient.get('/notifications', { params: { cursor } });
}

/** @returns {Promise<import('./schema').Notification>} */
export function getNotification(notificationId) {
  return httpClient.get(`/notifications/${notificationId}`);
}

/** @returns {Promise<import('./schema').Notification>} */
export function markNotificationRead(notificationId) {
  return httpClient.post(`/notifications/${notificationId}/read`);
}

export function markAllNotificationsRead() {
  return httpClient.post('/notifications/read-all');
}

/** @param {import('./schema').PushToken} pushToken */
export function savePushToken(pushToken) {
  return httpClient.put('/push-token', pushToken);
}
