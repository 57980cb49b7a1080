export function insertStaffKey(database, { name, tokenHash }) {
  return database.queryRow(
    'INSERT INTO staff_keys (name, token_hash, created_at) VALUES ($1, $2, $3) RETURNING id',
    [name, tokenHash, new Date()],
  );
}

export function findActiveStaffKey(database, tokenHash) {
  return database.queryRow(
    'SELECT id, name FROM staff_keys WHERE token_hash = $1 AND revoked_at IS NULL',
    [tokenHash],
  );
}

export function listStaffKeys(database) {
  return database.queryRows(
    'SELECT id, name, created_at, revoked_at FROM staff_keys ORDER BY created_at',
  );
}

export function revokeStaffKey(database, staffKeyId) {
  return database.executeStatement(
    'UPDATE staff_keys SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL',
    [staffKeyId, new Date()],
  );
}
