// Each selection takes ($1 last date, $2 cursor date, $3 cursor client id, $4 limit), and reads a
// partial index in (date, client_id) order, so its cost depends only on the accounts with work.
function buildSelectionSql(tableName, dateColumn, condition) {
  return `SELECT client_id, ${dateColumn} AS date FROM ${tableName}
    WHERE ${dateColumn} <= $1 AND (${dateColumn}, client_id) > ($2, $3) AND ${condition}
    ORDER BY ${dateColumn}, client_id LIMIT $4`;
}

// 100 is LIMITS.minPaymentCents. It is a literal so that it matches accounts_due_index's predicate.
const SELECTION_SQL = {
  unbilled: buildSelectionSql('accounts', 'next_billing_date', 'next_billing_date IS NOT NULL'),
  autopayDue: buildSelectionSql('autopay', 'next_run_date', 'enabled'),
  pastDue: buildSelectionSql(
    'accounts',
    'next_due_date',
    "(compliance = 'good' OR balance_cents < 100)",
  ),
  unreminded: buildSelectionSql(
    'accounts',
    'next_due_date',
    `compliance = 'good' AND balance_cents >= 100
     AND reminded_due_date IS DISTINCT FROM next_due_date
     AND next_due_date < coalesce(
       (SELECT next_run_date FROM autopay WHERE client_id = accounts.client_id), 'infinity')`,
  ),
  cardUnchecked: buildSelectionSql('autopay', 'next_run_date', 'enabled AND NOT is_card_checked'),
  runUnannounced: buildSelectionSql('autopay', 'next_run_date', 'enabled AND NOT is_run_announced'),
};

const FIRST_CURSOR = { date: '-infinity', clientId: '00000000-0000-0000-0000-000000000000' };

/**
 * @param {keyof typeof SELECTION_SQL} selectionName
 * @param {object} page `cursor` is the last row of the previous page.
 */
export function listSelectedAccounts(database, selectionName, page) {
  const { lastDate, cursor = FIRST_CURSOR, limit } = page;
  const values = [lastDate, cursor.date, cursor.clientId, limit];
  return database.queryRows(SELECTION_SQL[selectionName], values);
}

/** The devices that were active on `date`. A device and its same-day replacement count as one. */
export function listDevicesActiveOn(database, clientId, { date, timeZone }) {
  return database.queryRows(
    `SELECT DISTINCT ON (vehicle_id) devices.id, vehicles.model AS vehicle_model
     FROM devices JOIN vehicles ON vehicles.id = devices.vehicle_id
     WHERE devices.client_id = $1
       AND (installed_at AT TIME ZONE $3)::date <= $2
       AND (removed_at IS NULL OR (removed_at AT TIME ZONE $3)::date >= $2)
     ORDER BY vehicle_id, installed_at`,
    [clientId, date, timeZone],
  );
}
