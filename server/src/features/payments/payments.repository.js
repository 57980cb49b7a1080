import { createPage } from '../../db/pagination.js';

const PAYMENT_COLUMNS = `payments.id, payments.client_id, payments.amount_cents, purpose, method_id,
  json_build_object('brand', brand, 'last4', last4) AS card, is_autopay, payments.status,
  failure_code, payments.processor_ref, receipt_no, payments.created_at`;
const PAYMENT_TABLES = 'payments JOIN payment_methods ON payment_methods.id = payments.method_id';

export function insertPendingPayment(transaction, payment) {
  return transaction.queryRow(
    `INSERT INTO payments (client_id, amount_cents, purpose, method_id, device_id, is_autopay,
       idempotency_key, created_at, status, receipt_no)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'pending',
       $9 || to_char(nextval('receipt_numbers'), 'FM999999000000'))
     RETURNING id`,
    [
      payment.clientId,
      payment.amountCents,
      payment.purpose,
      payment.methodId,
      payment.deviceId,
      payment.isAutopay ?? false,
      payment.idempotencyKey,
      new Date(),
      payment.receiptPrefix,
    ],
  );
}

/** Includes the internal `deviceId` and `methodProcessorRef`, so it is not a response body. */
export function findPayment(database, paymentId) {
  return database.queryRow(
    `SELECT ${PAYMENT_COLUMNS}, device_id, payment_methods.processor_ref AS method_processor_ref
     FROM ${PAYMENT_TABLES} WHERE payments.id = $1`,
    [paymentId],
  );
}

export function findPaymentDetails(database, clientId, paymentId) {
  return database.queryRow(
    `SELECT ${PAYMENT_COLUMNS}, balance_after_cents, refunds.status AS refund_status,
       refunds.reason AS refund_reason
     FROM ${PAYMENT_TABLES}
       LEFT JOIN ledger_entries ON ledger_entries.payment_id = payments.id AND kind = 'payment'
       LEFT JOIN refunds ON refunds.payment_id = payments.id
     WHERE payments.client_id = $1 AND payments.id = $2`,
    [clientId, paymentId],
  );
}

export function findPaymentByIdempotencyKey(database, clientId, idempotencyKey) {
  return database.queryRow(
    `SELECT id, amount_cents, method_id, device_id FROM payments
     WHERE client_id = $1 AND idempotency_key = $2`,
    [clientId, idempotencyKey],
  );
}

/** `balance` and `enrolment` both draw on the balance, so either `purpose` finds both. */
export function findPendingPayment(database, clientId, purpose) {
  return database.queryRow(
    `SELECT ${PAYMENT_COLUMNS} FROM ${PAYMENT_TABLES}
     WHERE payments.client_id = $1 AND status = 'pending' AND (purpose = 'unlock') = $2`,
    [clientId, purpose === 'unlock'],
  );
}

export const PAYMENT_HISTORY_SQL = `
  SELECT ${PAYMENT_COLUMNS}, sequence_number FROM ${PAYMENT_TABLES}
  WHERE payments.client_id = $1 AND sequence_number < $2 AND purpose = coalesce($3, purpose)
  ORDER BY sequence_number DESC LIMIT $4`;

/** Newest first. */
export async function listPayments(database, clientId, { purpose, cursor, limit }) {
  const values = [clientId, cursor, purpose, limit + 1];
  return createPage(await database.queryRows(PAYMENT_HISTORY_SQL, values), limit);
}

/** Oldest first. */
export async function listPendingPayments(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${PAYMENT_COLUMNS}, sequence_number FROM ${PAYMENT_TABLES}
     WHERE status = 'pending' AND settled_at IS NULL AND sequence_number > $1
     ORDER BY sequence_number LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export async function listPaymentsToRecheck(database, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT id, sequence_number FROM payments
     WHERE recheck_until IS NOT NULL AND sequence_number > $1 ORDER BY sequence_number LIMIT $2`,
    [cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export async function clearExpiredRechecks(database) {
  await database.executeStatement(
    'UPDATE payments SET recheck_until = NULL WHERE recheck_until < $1',
    [new Date()],
  );
}

export async function updatePaymentResult(transaction, paymentId, result) {
  await transaction.executeStatement(
    `UPDATE payments
     SET status = $2, failure_code = $3, processor_ref = $4, recheck_until = $5, settled_at = $6
     WHERE id = $1`,
    [
      paymentId,
      result.status,
      result.failureCode,
      result.processorRef,
      result.recheckUntil,
      new Date(),
    ],
  );
}

export async function markPaymentChargedLate(transaction, paymentId, processorRef) {
  await transaction.executeStatement(
    'UPDATE payments SET processor_ref = $2, recheck_until = NULL WHERE id = $1',
    [paymentId, processorRef],
  );
}

export async function markPaymentRefunded(transaction, paymentId) {
  await transaction.executeStatement(
    "UPDATE payments SET status = 'refunded', failure_code = NULL WHERE id = $1",
    [paymentId],
  );
}
