import { ConflictError } from '../../http/errors.js';
import { BULK_PRIORITY, enqueueJob } from '../../jobs/jobQueue.js';
import { createNewsNotifications } from '../notifications/notifications.service.js';
import {
  findIncompleteNewsForUpdate,
  findNewsByKey,
  insertNews,
  listNextClients,
  markNewsCompleted,
  recordNewsBatch,
} from './news.repository.js';

export const NEWS_BATCH_SIZE = 500;

// A batch runs after the previous batch's emails and pushes, which bounds the queue's length.
const NEWS_BATCH_PRIORITY = BULK_PRIORITY + 1;

function enqueueNewsBatch(transaction, newsId) {
  return enqueueJob(transaction, 'send_news_batch', { newsId }, { priority: NEWS_BATCH_PRIORITY });
}

async function getRepeatedNews(transaction, idempotencyKey, content) {
  const news = await findNewsByKey(transaction, idempotencyKey);
  if (Object.entries(content).some(([fieldName, value]) => news[fieldName] !== value)) {
    throw new ConflictError(
      'IDEMPOTENCY_KEY_REUSED',
      `Idempotency-Key belongs to newsId=${news.id}, which has different content`,
    );
  }
  return news;
}

export function publishNews(database, idempotencyKey, content) {
  return database.runTransaction(async (transaction) => {
    const news = await insertNews(transaction, idempotencyKey, content);
    if (!news) return getRepeatedNews(transaction, idempotencyKey, content);
    await enqueueNewsBatch(transaction, news.id);
    return news;
  });
}

/** The notifications and the cursor commit together, so a retry never repeats a recipient. */
export function sendNewsBatch(database, newsId) {
  return database.runTransaction(async (transaction) => {
    const news = await findIncompleteNewsForUpdate(transaction, newsId);
    if (!news) return;

    const clients = await listNextClients(transaction, news, NEWS_BATCH_SIZE);
    if (clients.length === 0) {
      await markNewsCompleted(transaction, newsId);
      return;
    }

    const recipientIds = clients.filter((client) => client.isSubscribed).map((client) => client.id);
    await createNewsNotifications(transaction, news, recipientIds);
    await recordNewsBatch(transaction, newsId, {
      clientCursor: clients.at(-1).sequenceNumber,
      recipientCount: recipientIds.length,
    });
    await enqueueNewsBatch(transaction, newsId);
  });
}
