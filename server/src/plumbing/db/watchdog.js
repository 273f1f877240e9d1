// A time limit on statements cannot tell a large import from a database that has gone silent.
// So while a reply is overdue, a new connection asks PostgreSQL whether it is still working on it.
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';

const MOST_DOUBTS = 3;
const CHECKS_TO_ANSWER = 3;

const CANCEL_AND_LIST = `
  select pid, case when pid = any ($2) and wait_event_type = 'Lock' then pg_cancel_backend(pid) end
  from pg_stat_activity where pid = any ($1) and state not like 'idle%'`;

const processesOf = (clients) => clients.map(({ processID }) => processID);

/**
 * Gives the `Client` class for a pool. Such a client is closed once its statement is lost, and stops
 * waiting for a lock once its `signal`, if it has one, aborts.
 */
export function startWatchdog({ connectionString, checkMs, logger }) {
  const unanswered = new Map();
  let isStopped = false;

  class Client extends pg.Client {
    constructor(options) {
      super(options);
      for (const event of ['drain', 'end']) this.on(event, () => unanswered.delete(this));
    }

    query(...statement) {
      if (!unanswered.has(this)) unanswered.set(this, { sentAt: performance.now(), doubts: 0 });
      return super.query(...statement);
    }
  }

  async function askWhichAreWorking(clients) {
    const withinMs = CHECKS_TO_ANSWER * checkMs;
    const limits = { connectionTimeoutMillis: withinMs, query_timeout: withinMs };
    const asker = new pg.Client({ connectionString, ...limits }).on('error', () => {});
    const abandoned = clients.filter(({ signal }) => signal?.aborted);
    try {
      await asker.connect();
      const { rows } = await asker.query(CANCEL_AND_LIST, [clients, abandoned].map(processesOf));
      return rows.map(({ pid }) => pid);
    } catch (error) {
      // A refusal, such as "too many connections", is not silence.
      return error instanceof pg.DatabaseError ? processesOf(clients) : [];
    } finally {
      asker.end();
    }
  }

  async function check() {
    const overdue = [...unanswered].filter(
      ([, { sentAt }]) => performance.now() - sentAt > checkMs,
    );
    if (overdue.length === 0) return;
    const working = await askWhichAreWorking(overdue.map(([client]) => client));
    for (const [client, statement] of overdue) {
      statement.doubts = working.includes(client.processID) ? 0 : statement.doubts + 1;
      if (statement.doubts < MOST_DOUBTS || unanswered.get(client) !== statement) continue;
      logger.warn('database connection is silent');
      unanswered.delete(client);
      client.end();
    }
  }

  async function keepWatch() {
    while (!isStopped) await pause(checkMs, null, { ref: false }).then(check);
  }
  keepWatch();

  return { Client, stop: () => (isStopped = true) };
}
