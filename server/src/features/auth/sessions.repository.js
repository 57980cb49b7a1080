export async function insertSession(database, { clientId, tokenHash, expiresAt }) {
  await database.executeStatement(
    'INSERT INTO sessions (client_id, token_hash, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [clientId, tokenHash, new Date(), expiresAt],
  );
}

export function findActiveSession(database, tokenHash) {
  return database.queryRow(
    `SELECT sessions.id, sessions.client_id, sessions.expires_at, clients.state AS client_state,
       EXISTS (SELECT FROM program_settings) AS is_program_configured
     FROM sessions JOIN clients ON clients.id = sessions.client_id
     WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`,
    [tokenHash, new Date()],
  );
}

export async function updateSessionExpiry(database, sessionId, expiresAt) {
  await database.executeStatement('UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export async function deleteSession(database, sessionId) {
  await database.executeStatement('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteClientSessions(database, clientId, { exceptSessionId = null } = {}) {
  await database.executeStatement(
    'DELETE FROM sessions WHERE client_id = $1 AND id IS DISTINCT FROM $2',
    [clientId, exceptSessionId],
  );
}

export async function deleteExpiredSessions(database) {
  await database.executeStatement('DELETE FROM sessions WHERE expires_at < $1', [new Date()]);
}
