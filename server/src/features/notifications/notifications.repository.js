import { createPage } from '../../db/pagination.js';

const NOTIFICATION_COLUMNS = `id, client_id, kind, title, deep_link, read_at, created_at,
  coalesce(body, (SELECT news.body FROM news WHERE news.id = news_id)) AS body`;

export function insertNotification(transaction, { id, clientId, kind, title, body, deepLink }) {
  return transaction.queryRow(
    `INSERT INTO notifications (id, client_id, kind, title, body, deep_link, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING ${NOTIFICATION_COLUMNS}`,
    [id, clientId, kind, title, body, deepLink, new Date()],
  );
}

/** Resolves to the new ids. Each replaces the `:id` of `deepLinkTemplate` in its own row. */
export async function insertNewsNotifications(transaction, { news, clientIds, deepLinkTemplate }) {
  const rows = await transaction.queryRows(
    `WITH recipients AS (
       SELECT gen_random_uuid() AS id, client_id FROM unnest($1::uuid[]) AS client_id
     )
     INSERT INTO notifications (id, client_id, kind, title, news_id, deep_link, created_at)
     SELECT id, client_id, 'news', $2, $3, replace($4, ':id', id::text), $5 FROM recipients
     RETURNING id`,
    [clientIds, news.title, news.id, deepLinkTemplate, new Date()],
  );
  return rows.map((row) => row.id);
}

export async function listNotifications(database, clientId, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${NOTIFICATION_COLUMNS}, sequence_number FROM notifications
     WHERE client_id = $1 AND sequence_number < $2
     ORDER BY sequence_number DESC LIMIT $3`,
    [clientId, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export function findNotification(database, clientId, notificationId) {
  return database.queryRow(
    `SELECT ${NOTIFICATION_COLUMNS} FROM notifications WHERE client_id = $1 AND id = $2`,
    [clientId, notificationId],
  );
}

/** Resolves to null if the client was deleted, or has turned off the news item's category. */
export function findDeliverableNotification(database, notificationId) {
  return database.queryRow(
    `SELECT notifications.client_id, kind, notifications.title, deep_link, read_at,
       coalesce(notifications.body, news.body) AS body, news.category, email, first_name
     FROM notifications
       JOIN clients ON clients.id = notifications.client_id
       LEFT JOIN news ON news.id = notifications.news_id
     WHERE notifications.id = $1 AND (news.id IS NULL OR is_subscribed(clients.id, news.category))`,
    [notificationId],
  );
}

/** Keeps the first `readAt`. Resolves to null if the client has no such notification. */
export function markNotificationRead(database, clientId, notificationId) {
  return database.queryRow(
    `UPDATE notifications SET read_at = coalesce(read_at, $3) WHERE client_id = $1 AND id = $2
     RETURNING ${NOTIFICATION_COLUMNS}`,
    [clientId, notificationId, new Date()],
  );
}

export async function markAllNotificationsRead(database, clientId) {
  await database.executeStatement(
    'UPDATE notifications SET read_at = $2 WHERE client_id = $1 AND read_at IS NULL',
    [clientId, new Date()],
  );
}

export async function deleteClientNotifications(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM notifications WHERE client_id = $1', [clientId]);
}
