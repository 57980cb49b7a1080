/** A session keeps only its newest token, and a token belongs only to its newest session. */
export async function savePushToken(database, sessionId, { token, platform }) {
  await database.executeStatement(
    `WITH replaced_tokens AS (DELETE FROM push_tokens WHERE session_id = $1 AND token <> $2)
     INSERT INTO push_tokens (session_id, token, platform)
     SELECT id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE SET session_id = $1, platform = $3`,
    [sessionId, token, platform],
  );
}

/** Resolves to null if the session has ended or has no token. */
export function findPushToken(database, sessionId) {
  return database.queryRow(
    `SELECT token, platform FROM push_tokens JOIN sessions ON sessions.id = push_tokens.session_id
     WHERE session_id = $1 AND expires_at > $2`,
    [sessionId, new Date()],
  );
}

/** Resolves to a `{ notificationId, sessionId }` for each registered phone of each recipient. */
export function listPushDeliveries(database, notificationIds) {
  return database.queryRows(
    `SELECT notifications.id AS notification_id, sessions.id AS session_id
     FROM notifications JOIN sessions USING (client_id)
     WHERE notifications.id = ANY ($1)
       AND EXISTS (SELECT FROM push_tokens WHERE session_id = sessions.id)`,
    [notificationIds],
  );
}

export async function deletePushToken(database, token) {
  await database.executeStatement('DELETE FROM push_tokens WHERE token = $1', [token]);
}
