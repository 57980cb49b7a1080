export function insertLedgerEntry(transaction, entry) {
  return transaction.queryRow(
    `INSERT INTO ledger_entries (client_id, kind, amount_cents, balance_after_cents, description,
       due_date, payment_id, idempotency_key, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id, kind, amount_cents, balance_after_cents, description, due_date, payment_id,
       created_at`,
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
