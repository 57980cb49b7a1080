export async function insertTermChange(transaction, clientId, change) {
  const { kind, summary, startDate, endDate, reason } = change;
  await transaction.executeStatement(
    `INSERT INTO program_terms (client_id, kind, summary, start_date, end_date, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [clientId, kind, summary, startDate, endDate, reason, new Date()],
  );
}

/** Newest first, so the first row holds the current term. */
export function listTermChanges(database, clientId) {
  return database.queryRows(
    `SELECT id, kind, summary, start_date, end_date, reason, created_at FROM program_terms
     WHERE client_id = $1 ORDER BY sequence_number DESC`,
    [clientId],
  );
}

/** One statement, so that the totals agree while a payment settles. */
export function findProgramTotals(database, clientId) {
  return database.queryRow(
    `SELECT balance_cents, next_billing_date,
       (SELECT coalesce(sum(amount_cents), 0) FROM payments
        WHERE client_id = $1 AND status = 'succeeded') AS paid_cents,
       (SELECT coalesce(-sum(amount_cents), 0) FROM ledger_entries
        WHERE client_id = $1 AND kind = 'credit') AS credited_cents,
       (SELECT count(*) FROM devices
        WHERE client_id = $1 AND status = 'active') AS active_device_count,
       (SELECT max(removed_at) FROM devices
        WHERE client_id = $1 AND installed_at IS NOT NULL) AS last_removed_at
     FROM accounts WHERE client_id = $1`,
    [clientId],
  );
}
