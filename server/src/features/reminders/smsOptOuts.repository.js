/** Resolves to false if `phone` had already opted out. */
export async function insertSmsOptOut(transaction, phone) {
  const rowCount = await transaction.executeStatement(
    'INSERT INTO sms_opt_outs (phone, created_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [phone, new Date()],
  );
  return rowCount === 1;
}

export async function deleteSmsOptOut(database, phone) {
  await database.executeStatement('DELETE FROM sms_opt_outs WHERE phone = $1', [phone]);
}

/** The clients are locked against deletion, which would otherwise roll the opt-out back. */
export function listClientsByPhone(transaction, phone) {
  return transaction.queryRows('SELECT id FROM clients WHERE phone = $1 FOR KEY SHARE', [phone]);
}
