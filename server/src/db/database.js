import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const CLOSE_POLL_INTERVAL_MS = 10;

const typeParsers = new pg.TypeOverrides();
// The default parser returns local midnight for `date`, which shifts the day across time zones.
typeParsers.setTypeParser(pg.types.builtins.DATE, (value) => value);
// Counts, sums and sequence numbers stay far below Number.MAX_SAFE_INTEGER.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

const statementsBySql = new Map();

function getStatement(sql) {
  if (!statementsBySql.has(sql)) {
    statementsBySql.set(sql, { name: `statement_${statementsBySql.size}`, propertyNames: null });
  }
  return statementsBySql.get(sql);
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z0-9])/g, (match, character) => character.toUpperCase());
}

function createRow(propertyNames, values) {
  const row = {};
  propertyNames.forEach((propertyName, index) => {
    row[propertyName] = values[index];
  });
  return row;
}

/** Each distinct `sql` string becomes a prepared statement, so values belong in `values` only. */
function createQueryMethods(connection) {
  async function runStatement(sql, values = []) {
    const statement = getStatement(sql);
    const { fields, rows, rowCount } = await connection.query({
      name: statement.name,
      text: sql,
      values,
      rowMode: 'array',
    });
    statement.propertyNames ??= fields.map((field) => convertToCamelCase(field.name));
    return { rows: rows.map((row) => createRow(statement.propertyNames, row)), rowCount };
  }

  return {
    /** Resolves to every row, with camelCase property names. */
    queryRows: async (sql, values) => (await runStatement(sql, values)).rows,
    /** Resolves to the first row, or null. */
    queryRow: async (sql, values) => (await runStatement(sql, values)).rows[0] ?? null,
    /** Resolves to the affected row count. */
    executeStatement: async (sql, values) => (await runStatement(sql, values)).rowCount,
  };
}

export function createDatabase({ url, poolSize, logger }) {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // A dropped connection emits `error`, which terminates the process when it has no listener.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));

  /** Commits if `callback(transaction)` resolves, and rolls back if it rejects. */
  async function runTransaction(callback) {
    const connection = await pool.connect();
    let rollbackError;
    try {
      await connection.query('BEGIN');
      const result = await callback(createQueryMethods(connection));
      await connection.query('COMMIT');
      return result;
    } catch (error) {
      await connection.query('ROLLBACK').catch((cause) => {
        rollbackError = cause;
      });
      throw error;
    } finally {
      // Passing an error destroys the connection instead of returning it to the pool.
      connection.release(rollbackError);
    }
  }

  async function close() {
    // end() abandons a query that waits for a connection, such as a stopping worker's last one.
    while (pool.waitingCount > 0) await setTimeout(CLOSE_POLL_INTERVAL_MS);
    await pool.end();
  }

  return { ...createQueryMethods(pool), runTransaction, pool, close };
}
