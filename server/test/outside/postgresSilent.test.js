import assert from 'node:assert/strict';
import { it } from 'node:test';
import pg from 'pg';
import sql from 'sql-template-tag';
import { databaseUrlFor } from '../../../dev/postgres.js';
import { eventually } from '../../../test/support/eventually.js';
import { startTcpProxy } from '../../../test/support/tcpProxy.js';
import { createDatabase } from '../../src/plumbing/db/database.js';
import { DatabaseUnavailable } from '../../src/plumbing/db/failures.js';
import { createLogger } from '../../src/plumbing/logger.js';

const ONE = sql`select 1 as one`;

// On a loaded machine, a watchdog as hasty as these can take a slow answer for silence.
const untilAnswered = (db) => eventually(() => db.row(ONE).catch(() => null));

async function connectThroughProxy(test, checkMs) {
  const url = new URL(databaseUrlFor('postgres'));
  const { host, port } = new pg.Client({ connectionString: url.href });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(target);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  const db = createDatabase(url.href, createLogger('silent'), { checkMs });
  test.after(() => db.close().then(proxy.stop));
  await untilAnswered(db);
  return { db, proxy };
}

it('gives up on a database that has gone silent, and recovers with it', async (test) => {
  const { db, proxy } = await connectThroughProxy(test, 30);
  const silenced = db.transaction((tx) => {
    proxy.fallSilent();
    return tx.row(ONE);
  });
  await assert.rejects(silenced, DatabaseUnavailable);
  proxy.resume();
  await untilAnswered(db);
});

it('drops a connection that a failover left silent, also under a library’s statement', async (test) => {
  const { db, proxy } = await connectThroughProxy(test, 200);
  proxy.fallSilent();
  proxy.resume();
  await assert.rejects(db.pool.query('select 1'), /terminated/);
  await untilAnswered(db);
});

it('lets a statement run for as long as PostgreSQL is working on it', async (test) => {
  const { db } = await connectThroughProxy(test, 400);
  await assert.doesNotReject(db.row(sql`select pg_sleep(2.5)`));
});
