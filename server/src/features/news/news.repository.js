import { createPage } from '../../db/pagination.js';

const NEWS_COLUMNS = 'id, category, title, body, recipient_count, created_at, completed_at';

/** Resolves to null if a news item already has `idempotencyKey`. */
export function insertNews(transaction, idempotencyKey, { category, title, body }) {
  return transaction.queryRow(
    `INSERT INTO news (idempotency_key, category, title, body, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (idempotency_key) DO NOTHING
     RETURNING ${NEWS_COLUMNS}`,
    [idempotencyKey, category, title, body, new Date()],
  );
}

export function findNewsByKey(database, idempotencyKey) {
  return database.queryRow(`SELECT ${NEWS_COLUMNS} FROM news WHERE idempotency_key = $1`, [
    idempotencyKey,
  ]);
}

export async function listNews(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${NEWS_COLUMNS}, sequence_number FROM news
     WHERE sequence_number < $1
     ORDER BY sequence_number DESC LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export function findIncompleteNewsForUpdate(transaction, newsId) {
  return transaction.queryRow(
    `SELECT id, category, title, client_cursor FROM news
     WHERE id = $1 AND completed_at IS NULL
     FOR NO KEY UPDATE`,
    [newsId],
  );
}

/** The clients after the item's cursor, locked against deletion until the batch commits. */
export function listNextClients(transaction, { category, clientCursor }, limit) {
  return transaction.queryRows(
    `SELECT id, sequence_number, is_subscribed(id, $1) AS is_subscribed FROM clients
     WHERE sequence_number > $2
     ORDER BY sequence_number LIMIT $3
     FOR KEY SHARE`,
    [category, clientCursor, limit],
  );
}

export async function recordNewsBatch(transaction, newsId, { clientCursor, recipientCount }) {
  await transaction.executeStatement(
    'UPDATE news SET client_cursor = $2, recipient_count = recipient_count + $3 WHERE id = $1',
    [newsId, clientCursor, recipientCount],
  );
}

export async function markNewsCompleted(transaction, newsId) {
  await transaction.executeStatement('UPDATE news SET completed_at = $2 WHERE id = $1', [
    newsId,
    new Date(),
  ]);
}
