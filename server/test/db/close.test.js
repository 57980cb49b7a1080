import { expect, it } from 'vitest';
import { getDatabaseUrl } from '../../dev/databaseAdmin.js';
import { createDatabase } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';

it('runs a query that is waiting for a connection before it closes', async () => {
  const logger = createLogger({ level: 'silent' });
  const database = createDatabase({ url: getDatabaseUrl('postgres'), poolSize: 1, logger });
  const queries = [1, 2].map((value) => database.queryRow('SELECT $1::integer AS value', [value]));

  await database.close();

  expect(await Promise.all(queries)).toEqual([{ value: 1 }, { value: 2 }]);
});
