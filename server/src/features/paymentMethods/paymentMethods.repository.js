const METHOD_COLUMNS = `id, client_id, processor_ref, brand, last4, exp_month, exp_year, is_default,
  EXISTS (
    SELECT FROM autopay WHERE autopay.client_id = $1 AND method_id = payment_methods.id
  ) AS is_used_by_autopay`;

/** The default card first, then the newest. */
export function listPaymentMethods(database, clientId) {
  return database.queryRows(
    `SELECT ${METHOD_COLUMNS} FROM payment_methods
     WHERE client_id = $1 AND removed_at IS NULL
     ORDER BY is_default DESC, created_at DESC, id`,
    [clientId],
  );
}

/** Resolves to null if the card is removed or belongs to another client. */
export function findPaymentMethod(database, clientId, methodId) {
  return database.queryRow(
    `SELECT ${METHOD_COLUMNS} FROM payment_methods
     WHERE client_id = $1 AND id = $2 AND removed_at IS NULL`,
    [clientId, methodId],
  );
}

export function insertPaymentMethod(transaction, clientId, card) {
  return transaction.queryRow(
    `INSERT INTO payment_methods
       (client_id, processor_ref, brand, last4, exp_month, exp_year, is_default, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, false, $7)
     RETURNING id`,
    [clientId, card.processorRef, card.brand, card.last4, card.expMonth, card.expYear, new Date()],
  );
}

export async function updatePaymentMethod(transaction, methodId, card) {
  await transaction.executeStatement(
    'UPDATE payment_methods SET processor_ref = $2, exp_month = $3, exp_year = $4 WHERE id = $1',
    [methodId, card.processorRef, card.expMonth, card.expYear],
  );
}

export async function updateDefaultMethod(transaction, clientId, methodId) {
  // PostgreSQL checks the unique index row by row, so one statement cannot swap the flag.
  await transaction.executeStatement(
    'UPDATE payment_methods SET is_default = false WHERE client_id = $1 AND is_default',
    [clientId],
  );
  await transaction.executeStatement('UPDATE payment_methods SET is_default = true WHERE id = $1', [
    methodId,
  ]);
}

export async function markMethodRemoved(transaction, methodId) {
  await transaction.executeStatement(
    'UPDATE payment_methods SET removed_at = $2, is_default = false WHERE id = $1',
    [methodId, new Date()],
  );
}

export async function hasPendingPayments(database, clientId) {
  const { hasPayments } = await database.queryRow(
    `SELECT EXISTS (
       SELECT FROM payments WHERE client_id = $1 AND status = 'pending'
     ) AS has_payments`,
    [clientId],
  );
  return hasPayments;
}
