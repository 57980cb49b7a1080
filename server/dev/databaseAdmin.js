import pg from 'pg';
import { ConfigError, readEnvironment } from '../src/config.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pacewell';
const ADDRESS_ADVICE = 'set DATABASE_URL in server/.env (see "Prerequisites" in the README)';

/** The development database's URL, or that of `databaseName` on the same PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const text = readEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!URL.canParse(text)) throw new ConfigError('DATABASE_URL is not a postgres:// URL.');
  const url = new URL(text);
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runAdminQuery(sql, values) {
  const connection = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 15_000,
  });
  const address = `${connection.host}:${connection.port}`;
  try {
    await connection.connect();
    return await connection.query(sql, values);
  } catch (error) {
    throw new ConfigError(
      error instanceof pg.DatabaseError
        ? `PostgreSQL at ${address} replied: ${error.message}. Create a role with CREATEDB and ${ADDRESS_ADVICE}.`
        : `PostgreSQL is not reachable at ${address}. Start it, or ${ADDRESS_ADVICE}.`,
    );
  } finally {
    await connection.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl, { templateName = 'template0' } = {}) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount > 0) return;
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
