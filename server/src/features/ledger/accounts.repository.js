export async function insertAccount(transaction, clientId) {
  await transaction.executeStatement('INSERT INTO accounts (client_id) VALUES ($1)', [clientId]);
}

/** Resolves to the fields of `accountSchema`, or null. */
export function findAccount(database, clientId) {
  return database.queryRow(
    `SELECT client_id, balance_cents, currency, next_due_date, compliance, next_billing_date,
       (SELECT coalesce(sum(unsettled_cents), 0) FROM unsettled_debits
        WHERE client_id = $1 AND due_date < ($2::timestamptz AT TIME ZONE time_zone)::date
       ) AS past_due_cents,
       (SELECT count(*) * monthly_fee_cents FROM devices WHERE client_id = $1 AND status = 'active'
       ) AS cycle_fee_cents
     FROM accounts JOIN program_settings ON is_singleton
     WHERE client_id = $1`,
    [clientId, new Date()],
  );
}

export function findAccountForUpdate(transaction, clientId) {
  // Locking the client row too makes `client_state` current after a wait for the lock.
  return transaction.queryRow(
    `SELECT accounts.client_id, balance_cents, next_due_date, compliance, next_billing_date,
       reminded_due_date, clients.state AS client_state
     FROM accounts JOIN clients ON clients.id = accounts.client_id
     WHERE accounts.client_id = $1
     FOR NO KEY UPDATE`,
    [clientId],
  );
}

export async function updateAccountBalance(transaction, clientId, { balanceCents, nextDueDate }) {
  await transaction.executeStatement(
    'UPDATE accounts SET balance_cents = $2, next_due_date = $3 WHERE client_id = $1',
    [clientId, balanceCents, nextDueDate],
  );
}

export async function updateCompliance(transaction, clientId, compliance) {
  await transaction.executeStatement('UPDATE accounts SET compliance = $2 WHERE client_id = $1', [
    clientId,
    compliance,
  ]);
}

export async function updateNextBillingDate(transaction, clientId, nextBillingDate) {
  await transaction.executeStatement(
    'UPDATE accounts SET next_billing_date = $2 WHERE client_id = $1',
    [clientId, nextBillingDate],
  );
}

export async function updateRemindedDueDate(transaction, clientId, dueDate) {
  await transaction.executeStatement(
    'UPDATE accounts SET reminded_due_date = $2 WHERE client_id = $1',
    [clientId, dueDate],
  );
}
