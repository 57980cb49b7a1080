// Erasure writes to the tables of other features, which have no deletion of their own.

/** Every table that can hold a prospect's rows cascades from `clients`. */
export async function deleteClient(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM clients WHERE id = $1', [clientId]);
}

const ERASURE_STATEMENTS = [
  'DELETE FROM documents WHERE client_id = $1',
  'DELETE FROM notes WHERE client_id = $1',
  'DELETE FROM notifications WHERE client_id = $1',
  // `email` is required and unique. RFC 2606 reserves .invalid, so no code can reach this address.
  `UPDATE clients SET email = id || '@deleted.invalid', phone = NULL,
     address_line = NULL, city = NULL, region = NULL, postal_code = NULL
   WHERE id = $1`,
];

/** Keeps the client's identity, and the vehicle, device, visit, training and payment records. */
export async function erasePersonalData(transaction, clientId) {
  for (const sql of ERASURE_STATEMENTS) await transaction.executeStatement(sql, [clientId]);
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
