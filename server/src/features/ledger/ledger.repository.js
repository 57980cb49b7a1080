import { createPage } from '../../db/pagination.js';

const ENTRY_COLUMNS = `id, kind, amount_cents, balance_after_cents, description, due_date,
  payment_id, created_at`;

export function insertLedgerEntry(transaction, entry) {
  return transaction.queryRow(
    `INSERT INTO ledger_entries (client_id, kind, amount_cents, balance_after_cents, description,
       due_date, payment_id, idempotency_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING ${ENTRY_COLUMNS}`,
    [
      entry.clientId,
      entry.kind,
      entry.amountCents,
      entry.balanceAfterCents,
      entry.description,
      entry.dueDate,
      entry.paymentId,
      entry.idempotencyKey,
      new Date(),
    ],
  );
}

export function findLedgerEntryByKey(database, clientId, idempotencyKey) {
  return database.queryRow(
    `SELECT ${ENTRY_COLUMNS} FROM ledger_entries WHERE client_id = $1 AND idempotency_key = $2`,
    [clientId, idempotencyKey],
  );
}

export async function listLedgerEntries(database, clientId, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT sequence_number, ${ENTRY_COLUMNS} FROM ledger_entries
     WHERE client_id = $1 AND sequence_number < $2
     ORDER BY sequence_number DESC LIMIT $3`,
    [clientId, cursor, limit + 1],
  );
  return createPage(rows, limit);
}
