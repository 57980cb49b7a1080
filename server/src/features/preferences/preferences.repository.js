export function findPreferences(database, { id: clientId, sessionId }) {
  return database.queryRow(
    `SELECT $1::uuid AS client_id,
       is_subscribed($1, 'newsletters') AS newsletters,
       is_subscribed($1, 'promotions') AS promotions,
       is_subscribed($1, 'updates') AS updates,
       (SELECT token FROM push_tokens WHERE session_id = $2 LIMIT 1) AS push_token`,
    [clientId, sessionId],
  );
}

/** Sets the categories that `choices` defines. It has no effect for a deleted client. */
export async function savePreferences(database, clientId, choices) {
  await database.executeStatement(
    `INSERT INTO preferences (client_id, newsletters, promotions, updates, updated_at)
     SELECT id, $2, $3, $4, $5 FROM clients WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (client_id) DO UPDATE SET
       newsletters = coalesce($2, preferences.newsletters),
       promotions = coalesce($3, preferences.promotions),
       updates = coalesce($4, preferences.updates),
       updated_at = $5`,
    [clientId, choices.newsletters, choices.promotions, choices.updates, new Date()],
  );
}
