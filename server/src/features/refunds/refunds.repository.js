import { createPage } from '../../db/pagination.js';

const REFUND_COLUMNS = `refunds.id, payment_id, client_id, amount_cents, reason, refunds.status,
  refunds.created_at, refunds.settled_at`;
const REFUND_TABLES = 'refunds JOIN payments ON payments.id = refunds.payment_id';

/** Replaces a failed refund under a new id, because the id is the processor's idempotency key. */
export function upsertPendingRefund(transaction, paymentId, reason) {
  return transaction.queryRow(
    `INSERT INTO refunds (payment_id, reason, status, created_at) VALUES ($1, $2, 'pending', $3)
     ON CONFLICT (payment_id) DO UPDATE
       SET id = excluded.id, status = 'pending', created_at = $3, settled_at = NULL
       WHERE refunds.status = 'failed'
     RETURNING id`,
    [paymentId, reason, new Date()],
  );
}

export function findRefund(database, refundId) {
  return database.queryRow(`SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} WHERE refunds.id = $1`, [
    refundId,
  ]);
}

export function findRefundByPayment(database, paymentId) {
  return database.queryRow(`SELECT ${REFUND_COLUMNS} FROM ${REFUND_TABLES} WHERE payment_id = $1`, [
    paymentId,
  ]);
}

/** Pending and failed refunds, oldest first. */
export async function listUnresolvedRefunds(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${REFUND_COLUMNS}, refunds.sequence_number FROM ${REFUND_TABLES}
     WHERE refunds.status <> 'succeeded' AND refunds.sequence_number > $1
     ORDER BY refunds.sequence_number LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

/** Resolves to false if the refund is no longer pending. */
export async function updatePendingRefund(transaction, refundId, status) {
  const rowCount = await transaction.executeStatement(
    "UPDATE refunds SET status = $2, settled_at = $3 WHERE id = $1 AND status = 'pending'",
    [refundId, status, new Date()],
  );
  return rowCount === 1;
}
