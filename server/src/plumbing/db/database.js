import { AsyncLocalStorage } from 'node:async_hooks';
import { hash } from 'node:crypto';
import camelCase from 'lodash/camelCase.js';
import memoize from 'lodash/memoize.js';
import pg from 'pg';
import { DatabaseUnavailable, explainFailure } from './failures.js';
import { createShares } from './shares.js';
import { startWatchdog } from './watchdog.js';

const POOL_SIZE = 20;
const CONNECT_TIMEOUT_MS = 5000;
const WAIT_MS = 30_000;
const CHECK_MS = 1000;
const KEEP_ALIVE_SECONDS = 10;
const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

const SESSION_SETTINGS = [
  // On a large catalog PostgreSQL would spend far longer compiling a query than running it.
  'jit=off',
  // Otherwise the locks of a server that has vanished are held for two hours.
  `tcp_keepalives_idle=${KEEP_ALIVE_SECONDS}`,
  'tcp_keepalives_interval=2',
];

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

async function run(client, { text, values }, { prepared = false } = {}) {
  const name = prepared ? statementName(text) : undefined;
  const result = await client
    .query({ name, text, values, types, rowMode: 'array' })
    .catch((error) => {
      throw explainFailure(error);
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

/**
 * @param {object} [limits]
 * @param {number} [limits.waitMs] the longest wait for a share, and for a lock. 0 lifts the latter.
 * @param {number} [limits.checkMs] how often the watchdog looks for overdue replies
 */
export function createDatabase(
  connectionString,
  logger,
  { waitMs = WAIT_MS, checkMs = CHECK_MS } = {},
) {
  const callers = new AsyncLocalStorage();
  let callersAtWork = 0;
  const within = createShares();
  const watchdog = startWatchdog({ connectionString, checkMs, logger });
  const pool = new pg.Pool({
    Client: watchdog.Client,
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_SECONDS * 1000,
    lock_timeout: waitMs,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // Without listeners, a connection that drops between two statements would end the process.
  const noteLoss = (error) => logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));

  async function withClient(work, signal) {
    const client = await pool.connect().catch((error) => {
      throw new DatabaseUnavailable(error);
    });
    client.signal = signal;
    let broken = false;
    try {
      return await work(client);
    } catch (error) {
      broken = error instanceof DatabaseUnavailable;
      throw error;
    } finally {
      client.signal = undefined;
      client.release(broken);
    }
  }

  function withCallersClient(work) {
    const { shares, signal, takeTurn } = callers.getStore() ?? {};
    if (!shares) return withClient(work);
    const deadline = performance.now() + waitMs;
    return within(shares, { signal, deadline }, () => withClient(work, signal)).finally(takeTurn);
  }

  async function onBehalfOf(caller, work) {
    callersAtWork++;
    try {
      return await callers.run(caller, work);
    } finally {
      // While it is enabled Node tracks every promise, those of public pages too.
      if (--callersAtWork === 0) callers.disable();
    }
  }

  const queryableThrough = (borrow) =>
    queryable((statement, options) => borrow((client) => run(client, statement, options)));

  return {
    pool,
    ...queryableThrough(withCallersClient),
    /** `work` runs again after a deadlock, so it must touch nothing but the database. */
    transaction: (work) => withCallersClient((client) => inTransaction(client, work)),
    /**
     * All that `work` asks counts against the caller's `shares`, and waits until its `signal`. An
     * answer is handed over, with the connection already free, once `takeTurn()` resolves.
     */
    onBehalfOf,
    /** For reading that many callers wait for, which must not depend on whoever began it. */
    forEveryone: queryableThrough(withClient),
    close: () => pool.end().finally(watchdog.stop),
  };
}
