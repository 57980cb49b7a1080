import { enqueueJob } from '../../jobs/jobQueue.js';
import { insertNotification } from './notifications.repository.js';

/**
 * Adds a notification to the client's inbox and enqueues its delivery.
 *
 * @param {object} notification
 * @param {string} notification.clientId
 * @param {'account' | 'payment' | 'appointment' | 'document'} notification.kind
 * @param {string} notification.title Also the push text and the email subject, so it has no
 *   amount, unlock code or mention of a court.
 * @param {string} notification.body
 * @param {string} notification.deepLink From DEEP_LINKS.
 * @param {boolean} [notification.isEmailed]
 */
export async function createNotification(transaction, { isEmailed = false, ...notification }) {
  const { id: notificationId } = await insertNotification(transaction, notification);
  if (isEmailed) await enqueueJob(transaction, 'send_notification_email', { notificationId });
}
