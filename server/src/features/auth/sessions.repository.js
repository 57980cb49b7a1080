export async function insertSession(database, { clientId, tokenHash, expiresAt }) {
  await database.executeStatement(
    'INSERT INTO sessions (client_id, token_hash, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [clientId, tokenHash, new Date(), expiresAt],
  );
}

/** Resolves to the active session of each of `tokenHashes`, or to undefined at its index. */
export async function findActiveSessions(database, tokenHashes) {
  // The subquery hides the array's length from the planner, which would otherwise plan every call.
  const sessions = await database.queryRows(
    `SELECT sessions.id, sessions.client_id, sessions.token_hash, sessions.expires_at,
       clients.state AS client_state, EXISTS (SELECT FROM program_settings) AS is_program_configured
     FROM sessions JOIN clients ON clients.id = sessions.client_id
     WHERE sessions.token_hash = ANY ((SELECT $1::bytea[])::bytea[]) AND sessions.expires_at > $2`,
    [tokenHashes, new Date()],
  );
  return tokenHashes.map((hash) => sessions.find((session) => session.tokenHash.equals(hash)));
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
