import { vi } from 'vitest';
import { database } from './testServer.js';

export function getAccount(client) {
  return database.queryRow('SELECT * FROM accounts WHERE client_id = $1', [client.id]);
}

export async function getBalanceCents(client) {
  return (await getAccount(client)).balanceCents;
}

/** Oldest first. */
export function listNotifications(client) {
  return database.queryRows(
    'SELECT * FROM notifications WHERE client_id = $1 ORDER BY sequence_number',
    [client.id],
  );
}

export function listRows(tableName) {
  return database.queryRows(`SELECT * FROM ${tableName}`);
}

/** Every row of every table, jobs included, as one string. */
export async function dumpDatabase() {
  const tables = await database.queryRows(
    "SELECT schemaname || '.' || relname AS name FROM pg_stat_user_tables",
  );
  return JSON.stringify(await Promise.all(tables.map(({ name }) => listRows(name))));
}

export function waitUntilBlockedOnLock() {
  const sql =
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  return vi.waitUntil(() => database.queryRow(sql), { timeout: 20_000 });
}
