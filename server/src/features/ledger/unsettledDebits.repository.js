export async function insertUnsettledDebit(transaction, clientId, ledgerEntry) {
  await transaction.executeStatement(
    `INSERT INTO unsettled_debits (ledger_entry_id, client_id, due_date, unsettled_cents)
     VALUES ($1, $2, $3, $4)`,
    [ledgerEntry.id, clientId, ledgerEntry.dueDate, ledgerEntry.amountCents],
  );
}

/** Sorted by due date, latest first. */
export function listUnsettledDebits(database, clientId) {
  return database.queryRows(
    `SELECT ledger_entry_id, due_date, unsettled_cents FROM unsettled_debits
     WHERE client_id = $1 ORDER BY due_date DESC`,
    [clientId],
  );
}

export async function updateUnsettledCents(transaction, ledgerEntryId, unsettledCents) {
  await transaction.executeStatement(
    'UPDATE unsettled_debits SET unsettled_cents = $2 WHERE ledger_entry_id = $1',
    [ledgerEntryId, unsettledCents],
  );
}

export async function deleteUnsettledDebit(transaction, ledgerEntryId) {
  await transaction.executeStatement('DELETE FROM unsettled_debits WHERE ledger_entry_id = $1', [
    ledgerEntryId,
  ]);
}

/** The unpaid amount that is due on or before `lastDueDate`. */
export async function sumUnsettledCents(database, clientId, lastDueDate) {
  const { totalCents } = await database.queryRow(
    `SELECT coalesce(sum(unsettled_cents), 0) AS total_cents FROM unsettled_debits
     WHERE client_id = $1 AND due_date <= $2`,
    [clientId, lastDueDate],
  );
  return totalCents;
}
