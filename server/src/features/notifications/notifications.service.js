import { randomUUID } from 'node:crypto';
import { enqueueBulkJobs, enqueueJob } from '../../jobs/jobQueue.js';
import { listPushDeliveries } from '../push/push.repository.js';
import { buildDeepLink, DEEP_LINKS } from './deepLinks.js';
import { insertNewsNotifications, insertNotification } from './notifications.repository.js';

/**
 * Adds a notification to the client's inbox, enqueues its delivery and resolves to it.
 *
 * @param {object} content
 * @param {string} content.clientId
 * @param {'account' | 'payment' | 'appointment' | 'document'} content.kind
 * @param {string} content.title Also the push text and the email subject, so it has no amount,
 *   unlock code or mention of a court.
 * @param {string} content.body
 * @param {string} [content.deepLink] From DEEP_LINKS. Default: the notification's own screen.
 * @param {boolean} [content.isEmailed]
 */
export async function createNotification(transaction, { isEmailed = false, ...content }) {
  const id = randomUUID();
  const deepLink = content.deepLink ?? buildDeepLink(DEEP_LINKS.notification, id);
  const notification = await insertNotification(transaction, { ...content, id, deepLink });

  if (isEmailed) await enqueueJob(transaction, 'send_notification_email', { notificationId: id });
  for (const delivery of await listPushDeliveries(transaction, [id])) {
    await enqueueJob(transaction, 'send_push', delivery);
  }
  return notification;
}

/** Adds `news` to each client's inbox, and enqueues its emails and pushes as bulk work. */
export async function createNewsNotifications(transaction, news, clientIds) {
  const notificationIds = await insertNewsNotifications(transaction, {
    news,
    clientIds,
    deepLinkTemplate: DEEP_LINKS.notification,
  });
  const emailPayloads = notificationIds.map((notificationId) => ({ notificationId }));
  const pushPayloads = await listPushDeliveries(transaction, notificationIds);
  await enqueueBulkJobs(transaction, 'send_notification_email', emailPayloads);
  await enqueueBulkJobs(transaction, 'send_push', pushPayloads);
}
