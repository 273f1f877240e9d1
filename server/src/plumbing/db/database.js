import { hash } from 'node:crypto';
import camelCase from 'lodash/camelCase.js';
import memoize from 'lodash/memoize.js';
import pg from 'pg';

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5000;
const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

/** The database cannot be reached, as opposed to having refused a statement. */
export class DatabaseUnavailable extends Error {
  constructor(cause) {
    super(`PostgreSQL cannot be reached: ${cause.message || cause.code}`, { cause });
  }
}

// Rows come out as the API sends them. Ids are bigint and so stay strings; sums are numeric.
const { DATE, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(NUMERIC, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

const propertyName = memoize(camelCase);
const statementName = memoize((text) => hash('sha1', text));

function toObjects({ fields, rows }) {
  const names = fields.map(({ name }) => propertyName(name));
  return rows.map((values) => {
    const row = {};
    for (let column = 0; column < names.length; column++) row[names[column]] = values[column];
    return row;
  });
}

const brokeConnection = (error) =>
  !(error instanceof pg.DatabaseError) || /^(08|57P)/.test(error.code);

async function run(client, { text, values }, { prepared = false } = {}) {
  const name = prepared ? statementName(text) : undefined;
  const result = await client
    .query({ name, text, values, types, rowMode: 'array' })
    .catch((error) => {
      throw brokeConnection(error) ? new DatabaseUnavailable(error) : error;
    });
  return toObjects(result);
}

/**
 * `rows` and `row` take a statement from sql-template-tag. `{ prepared: true }` has each connection
 * keep its plan: use it on hot paths whose text comes in few forms.
 */
const queryable = (rows) => ({
  rows,
  row: async (statement, options) => (await rows(statement, options))[0],
});

async function inTransaction(client, work, retriesLeft = DEADLOCK_RETRIES) {
  await run(client, { text: 'begin' });
  try {
    const result = await work(queryable((statement, options) => run(client, statement, options)));
    await run(client, { text: 'commit' });
    return result;
  } catch (error) {
    await run(client, { text: 'rollback' });
    if (error.code !== DEADLOCK || retriesLeft === 0) throw error;
    return inTransaction(client, work, retriesLeft - 1);
  }
}

export function createDatabase(connectionString, logger) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // On a large catalog PostgreSQL would spend far longer compiling a query than running it.
    options: '-c jit=off',
  });
  // Without listeners, a connection that drops between two statements would end the process.
  const noteLoss = (error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  async function withClient(work) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailable(error);
    });
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    pool,
    ...queryable((statement, options) => withClient((client) => run(client, statement, options))),
    /** `work` runs again after a deadlock, so it must touch nothing but the database. */
    transaction: (work) => withClient((client) => inTransaction(client, work)),
    close: () => pool.end(),
  };
}
