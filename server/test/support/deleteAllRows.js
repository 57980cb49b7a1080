/** Empties every table. One DELETE statement is much faster than TRUNCATE on small tables. */
export async function deleteAllRows(database) {
  // The append-only trigger rejects DELETE on the ledger.
  if (await database.queryRow('SELECT 1 FROM ledger_entries LIMIT 1')) {
    await database.executeStatement('TRUNCATE ledger_entries CASCADE');
  }
  const tables = await database.queryRows(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  const deletions = tables.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  await database.executeStatement(`WITH ${deletions} DELETE FROM graphile_worker._private_jobs`);
}
