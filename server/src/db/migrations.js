import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobLogger.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations, then ours. Resolves to the names of ours that ran. */
export async function migrateDatabase({ url, logger }) {
  await runMigrations({ connectionString: url, logger: createJobLogger(logger) });
  const migrations = await runner({
    databaseUrl: url,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log: (message) => logger.debug(message),
  });
  return migrations.map((migration) => migration.name);
}
