const RECORD_COLUMNS = 'id, sequence_number, client_id, created_at, expires_at';

export function insertAccountRecord(database, { clientId, tokenHash, createdAt, expiresAt }) {
  return database.queryRow(
    `INSERT INTO account_records (client_id, token_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $4)
     RETURNING ${RECORD_COLUMNS}`,
    [clientId, tokenHash, createdAt, expiresAt],
  );
}

export function findUnexpiredRecord(database, clientId, recordId) {
  return database.queryRow(
    `SELECT ${RECORD_COLUMNS} FROM account_records
     WHERE client_id = $1 AND id = $2 AND expires_at > $3`,
    [clientId, recordId, new Date()],
  );
}

export function findUnexpiredRecordByToken(database, tokenHash) {
  return database.queryRow(
    `SELECT ${RECORD_COLUMNS} FROM account_records WHERE token_hash = $1 AND expires_at > $2`,
    [tokenHash, new Date()],
  );
}

export function listExpiredRecords(database, limit) {
  return database.queryRows(
    `SELECT ${RECORD_COLUMNS} FROM account_records
     WHERE expires_at <= $1 ORDER BY expires_at LIMIT $2`,
    [new Date(), limit],
  );
}

export async function deleteAccountRecord(database, recordId) {
  await database.executeStatement('DELETE FROM account_records WHERE id = $1', [recordId]);
}

/** Invalidates the client's verification links. The files are under the client's key prefix. */
export async function deleteClientAccountRecords(transaction, clientId) {
  await transaction.executeStatement('DELETE FROM account_records WHERE client_id = $1', [
    clientId,
  ]);
}
