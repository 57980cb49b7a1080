/** Resolves to null if the client has never turned autopay on. */
export function findAutopay(database, clientId) {
  return database.queryRow(
    `SELECT client_id, enabled, method_id, charge_day, next_run_date, consented_at,
       is_card_checked, is_run_announced
     FROM autopay WHERE client_id = $1`,
    [clientId],
  );
}

export async function upsertEnabledAutopay(transaction, clientId, autopay) {
  const { methodId, chargeDay, nextRunDate, consentText } = autopay;
  await transaction.executeStatement(
    `INSERT INTO autopay
       (client_id, enabled, method_id, charge_day, next_run_date, consent_text, consented_at)
     VALUES ($1, true, $2, $3, $4, $5, $6)
     ON CONFLICT (client_id) DO UPDATE SET
       enabled = true, method_id = $2, charge_day = $3, next_run_date = $4,
       consent_text = $5, consented_at = $6, is_card_checked = false,
       is_run_announced = autopay.is_run_announced AND autopay.next_run_date IS NOT DISTINCT FROM $4`,
    [clientId, methodId, chargeDay, nextRunDate, consentText, new Date()],
  );
}

/** Resolves to whether autopay was enabled. */
export async function markAutopayDisabled(transaction, clientId) {
  const rowCount = await transaction.executeStatement(
    `UPDATE autopay SET enabled = false, method_id = NULL, next_run_date = NULL
     WHERE client_id = $1 AND enabled`,
    [clientId],
  );
  return rowCount === 1;
}

export async function updateNextRunDate(transaction, clientId, nextRunDate) {
  await transaction.executeStatement(
    `UPDATE autopay SET next_run_date = $2, is_card_checked = false, is_run_announced = false
     WHERE client_id = $1`,
    [clientId, nextRunDate],
  );
}

export async function markCardChecked(transaction, clientId) {
  await transaction.executeStatement(
    'UPDATE autopay SET is_card_checked = true WHERE client_id = $1',
    [clientId],
  );
}

export async function markRunAnnounced(transaction, clientId) {
  await transaction.executeStatement(
    'UPDATE autopay SET is_run_announced = true WHERE client_id = $1',
    [clientId],
  );
}
