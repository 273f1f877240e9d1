import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { it } from 'node:test';
import { createDatabase } from '@lukluk/server/plumbing/db/database';
import { createLogger } from '@lukluk/server/plumbing/logger';
import { queueMail } from '@lukluk/server/plumbing/mail/mailQueue';
import sql, { raw } from 'sql-template-tag';
import { databaseUrlFor } from '../../../dev/postgres.js';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/testServer.js';

it('answers 503 while the database is down, then recovers by itself, jobs included', async (test) => {
  const logger = createLogger('silent');
  const { db, guest, mailer, stop } = await startTestServer({ logger });
  const admin = createDatabase(databaseUrlFor('postgres'), logger);
  test.after(() => Promise.all([stop(), admin.close()]));
  const { name } = await db.row(sql`select current_database() as name`);

  // One job is under way when the database goes, and ends while it is gone.
  const firstMail = new EventEmitter();
  const { mock } = test.mock.method(mailer, 'send', () => once(firstMail, 'sent'), { times: 1 });
  await queueMail(db, { to: 'mere@example.com', subject: 'Before', text: '' });
  await eventually(() => mock.callCount() === 1);

  await admin.rows(raw(`alter database ${name} allow_connections false`));
  await admin.rows(
    sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${name}`,
  );
  firstMail.emit('sent');
  const unavailable = { status: 503, code: 'unavailable' };
  await assert.rejects(guest.get('/health'), unavailable);
  await assert.rejects(guest.post('/auth/code', { email: 'mere@example.com' }), unavailable);

  await admin.rows(raw(`alter database ${name} allow_connections true`));
  assert.deepEqual(await guest.get('/health'), { status: 'ok' });
  await queueMail(db, { to: 'mere@example.com', subject: 'After', text: '' });
  assert.equal((await eventually(() => mailer.messages[0])).subject, 'After');
});

it('runs a job whose handing over was cut short', async (test) => {
  const { db, mailer, stop } = await startTestServer();
  test.after(stop);
  await db.transaction(async (tx) => {
    await queueMail(tx, { to: 'mere@example.com', subject: 'Lost', text: '' });
    // As the queue leaves a job that it gave to a runner who never heard.
    await tx.rows(sql`
      update graphile_worker._private_jobs
      set locked_by = (select min(id) from job_runners), locked_at = now() - interval '1 minute'`);
  });
  assert.equal((await eventually(() => mailer.messages[0])).subject, 'Lost');
});
