import { createPage } from '../../db/pagination.js';

const FEED_COLUMNS =
  'unlock_codes.id, unlock_codes.device_id, serial AS device_serial, code, issued_at, expires_at';
const FEED_TABLES = 'unlock_codes JOIN devices ON devices.id = unlock_codes.device_id';

const UNLOCK_CODE_COLUMNS = `${FEED_COLUMNS}, payment_id, amount_cents,
  payments.status = 'refunded' AS is_refunded,
  json_build_object('year', year, 'make', make, 'model', model, 'plate', plate) AS vehicle`;
const UNLOCK_CODE_TABLES = `${FEED_TABLES}
  JOIN vehicles ON vehicles.id = devices.vehicle_id
  JOIN payments ON payments.id = unlock_codes.payment_id`;

/**
 * Makes feed positions commit in ascending order, so that a poller never skips an uncommitted one.
 * The lock is global and held until commit, so a feed write is a transaction's last statement.
 */
async function lockFeed(transaction) {
  await transaction.executeStatement("SELECT pg_advisory_xact_lock(hashtext('unlock_code_feed'))");
}

export async function insertUnlockCode(transaction, unlockCode) {
  const { clientId, deviceId, paymentId, code, issuedAt, expiresAt } = unlockCode;
  await lockFeed(transaction);
  await transaction.executeStatement(
    `INSERT INTO unlock_codes (client_id, device_id, payment_id, code, issued_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [clientId, deviceId, paymentId, code, issuedAt, expiresAt],
  );
}

/** Expires a valid code now and publishes it to the feed again. */
export async function expireUnlockCode(transaction, paymentId) {
  await lockFeed(transaction);
  await transaction.executeStatement(
    `UPDATE unlock_codes SET expires_at = $2, feed_position = DEFAULT
     WHERE payment_id = $1 AND expires_at > $2`,
    [paymentId, new Date()],
  );
}

export function findUnlockCodeByPayment(database, paymentId) {
  return database.queryRow(
    `SELECT ${UNLOCK_CODE_COLUMNS} FROM ${UNLOCK_CODE_TABLES} WHERE payment_id = $1`,
    [paymentId],
  );
}

/** Newest first. */
export async function listUnlockCodes(database, clientId, { cursor, limit }) {
  const rows = await database.queryRows(
    `SELECT ${UNLOCK_CODE_COLUMNS}, unlock_codes.sequence_number FROM ${UNLOCK_CODE_TABLES}
     WHERE unlock_codes.client_id = $1 AND unlock_codes.sequence_number < $2
     ORDER BY unlock_codes.sequence_number DESC LIMIT $3`,
    [clientId, cursor, limit + 1],
  );
  return createPage(rows, limit);
}

export function listFeedEntries(database, { cursor, limit }) {
  return database.queryRows(
    `SELECT ${FEED_COLUMNS}, feed_position FROM ${FEED_TABLES}
     WHERE feed_position > $1 ORDER BY feed_position LIMIT $2`,
    [cursor, limit],
  );
}
