export async function upsertOneTimeCode(database, { email, scope, codeHmac, expiresAt }) {
  await database.executeStatement(
    `INSERT INTO one_time_codes (email, scope, code_hmac, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email, scope) DO UPDATE SET code_hmac = $3, expires_at = $4, attempt_count = 0`,
    [email, scope, codeHmac, expiresAt],
  );
}

export function incrementAttemptCount(database, { email, scope }) {
  return database.queryRow(
    `UPDATE one_time_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND scope = $2
     RETURNING attempt_count, expires_at`,
    [email, scope],
  );
}

export function deleteMatchingCode(database, { email, scope, codeHmac }) {
  return database.executeStatement(
    'DELETE FROM one_time_codes WHERE email = $1 AND scope = $2 AND code_hmac = $3',
    [email, scope, codeHmac],
  );
}

export async function deleteExpiredCodes(database) {
  await database.executeStatement('DELETE FROM one_time_codes WHERE expires_at < $1', [new Date()]);
}
