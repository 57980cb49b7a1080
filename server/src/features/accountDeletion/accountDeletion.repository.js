import { createPage } from '../../db/pagination.js';

const REQUEST_COLUMNS = 'id, client_id, status, requested_at, completed_at';

/** Resolves to null if the client already has a request. */
export function insertDeletionRequest(transaction, clientId) {
  return transaction.queryRow(
    `INSERT INTO deletion_requests (client_id, status, requested_at) VALUES ($1, 'pending', $2)
     ON CONFLICT (client_id) DO NOTHING
     RETURNING id`,
    [clientId, new Date()],
  );
}

export function findDeletionStatus(database, clientId) {
  return database.queryRow(
    'SELECT status, requested_at FROM deletion_requests WHERE client_id = $1',
    [clientId],
  );
}

export function findDeletionRequest(database, requestId) {
  return database.queryRow(`SELECT ${REQUEST_COLUMNS} FROM deletion_requests WHERE id = $1`, [
    requestId,
  ]);
}

export async function listDeletionRequests(database, { status, cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${REQUEST_COLUMNS}, sequence_number FROM deletion_requests
     WHERE status = $1 AND sequence_number > $2
     ORDER BY sequence_number LIMIT $3`,
    [status, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

/** Resolves to null if the request is not pending. */
export function markRequestCompleted(transaction, requestId) {
  return transaction.queryRow(
    `UPDATE deletion_requests SET status = 'completed', completed_at = $2
     WHERE id = $1 AND status = 'pending'
     RETURNING ${REQUEST_COLUMNS}`,
    [requestId, new Date()],
  );
}

export async function deletePendingRequest(database, clientId) {
  await database.executeStatement(
    "DELETE FROM deletion_requests WHERE client_id = $1 AND status = 'pending'",
    [clientId],
  );
}

export function findOpenObligations(transaction, clientId) {
  return transaction.queryRow(
    `SELECT
       EXISTS (SELECT FROM devices WHERE client_id = $1 AND status <> 'removed') AS has_device,
       EXISTS (
         SELECT FROM payments LEFT JOIN refunds ON refunds.payment_id = payments.id
         WHERE payments.client_id = $1 AND 'pending' IN (payments.status, refunds.status)
       ) AS has_pending_payment`,
    [clientId],
  );
}
