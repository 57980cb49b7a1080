import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { migrateDatabase } from '../../src/db/migrations.js';
import { runEntryPoint } from '../../src/entryPoint.js';
import { createLogger } from '../../src/logger.js';

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
  const templateName = `pacewell_template_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(templateName);
  await runEntryPoint(() => createDatabaseIfMissing(url));
  await migrateDatabase({ url, logger: createLogger({ level: 'warn' }) });
  project.provide('templateName', templateName);
  return () => dropDatabase(url);
}
