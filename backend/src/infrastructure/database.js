import pg from 'pg';
import { convertToCamelCase } from './letterCase.js';

const { builtins } = pg.types;
const STARTUP_LOCK_ID = 7_333_532;

// A calendar date stays a string, so that no time zone can move it.
pg.types.setTypeParser(builtins.DATE, (text) => text);
pg.types.setTypeParser(builtins.INT8, Number);

export function createDatabasePool({ databaseUrl, poolSize = 10, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    // A frozen or disconnected process loses its locks, and its waiters cannot occupy the pool.
    idle_in_transaction_session_timeout: 60_000,
    lock_timeout: 10_000,
  });
  // An `error` event without a listener ends the process. The pool reports idle connections; a
  // connection in use reports the loss through its next query.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

const statementsBySql = new Map();

function getStatement(sql) {
  if (!statementsBySql.has(sql)) statementsBySql.set(sql, { name: `s${statementsBySql.size}` });
  return statementsBySql.get(sql);
}

/** Runs `sql` as a prepared statement, so `sql` must be constant. Row keys are in camelCase. */
export async function queryRows(database, sql, values) {
  const statement = getStatement(sql);
  const { rows, fields } = await database.query({
    name: statement.name,
    text: sql,
    values,
    rowMode: 'array',
  });
  const keys = (statement.keys ??= fields.map(({ name }) => convertToCamelCase(name)));
  // Cloning one template gives every row the same V8 shape, however many columns it has.
  const emptyRow = (statement.emptyRow ??= {
    ...Object.fromEntries(keys.map((key) => [key, null])),
  });
  return rows.map((cells) => {
    const row = { ...emptyRow };
    for (let index = 0; index < keys.length; index += 1) row[keys[index]] = cells[index];
    return row;
  });
}

/** The first row of `sql`, or null. */
export async function queryRow(database, sql, values) {
  return (await queryRows(database, sql, values))[0] ?? null;
}

/**
 * Calls `callback` with a context whose `database` is in a transaction, and commits unless it
 * throws. Joins the transaction that `context` is already in, if any.
 */
export async function runTransaction(context, callback) {
  if (context.isInTransaction) return callback(context);
  const client = await context.database.connect();
  let rollbackError;
  try {
    await client.query('begin');
    const result = await callback({ ...context, database: client, isInTransaction: true });
    const { command } = await client.query('commit');
    // PostgreSQL answers COMMIT with ROLLBACK when `callback` caught a failed statement.
    if (command !== 'COMMIT') throw new Error(`Transaction ended with ${command}, not COMMIT`);
    return result;
  } catch (error) {
    await client.query('rollback').catch((cause) => (rollbackError = cause));
    throw error;
  } finally {
    client.release(rollbackError);
  }
}

/** Calls `callback(client)` in a transaction, in one starting process at a time. */
export function runWithStartupLock(databasePool, callback) {
  return runTransaction({ database: databasePool }, async ({ database }) => {
    // A migration, in this process or another, may take any time.
    await database.query('set local lock_timeout = 0');
    await database.query('select pg_advisory_xact_lock($1)', [STARTUP_LOCK_ID]);
    return callback(database);
  });
}
