import { loadDatabaseConfig } from '../config.js';
import { migrateDatabase } from '../db/migrations.js';
import { runEntryPoint } from '../entryPoint.js';
import { createLogger } from '../logger.js';

await runEntryPoint(async () => {
  const logger = createLogger({ level: 'warn' });
  const migrationNames = await migrateDatabase({ url: loadDatabaseConfig().url, logger });
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
