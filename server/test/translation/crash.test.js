import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { it } from 'node:test';
import { findJob, startJob } from '@lukluk/server/features/translation/jobs';
import { createDatabase } from '@lukluk/server/plumbing/db/database';
import { createLogger } from '@lukluk/server/plumbing/logger';
import sql from 'sql-template-tag';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { createTestClock } from '../../../test/support/clock.js';
import { eventually } from '../../../test/support/eventually.js';
import { createShop } from '../../../test/support/factories.js';
import { createScratchEnvironment, startTestServer } from '../../../test/support/testServer.js';

it('resumes a translation job after its server is killed', async (test) => {
  const { env, remove } = await createScratchEnvironment();
  const doomed = fork(new URL('crashingServer.js', import.meta.url), { env, execArgv: [] });
  const died = once(doomed, 'exit');
  test.after(() => doomed.kill());
  const [port] = await once(doomed, 'message');

  const db = createDatabase(env.DATABASE_URL, createLogger('error'));
  const shop = await createShop({
    url: `http://127.0.0.1:${port}`,
    services: { db, clock: createTestClock() },
  });
  await addHammers(db, shop, 250);
  const job = await db.transaction((tx) =>
    startJob(
      tx,
      { businessId: shop.id, direction: 'en-fr', scope: 'missing' },
      { userId: null, now: new Date() },
    ),
  );
  await died;
  assert.equal((await findJob(db, job.id)).doneBatches, 1);
  await db.rows(sql`update job_runners set seen_at = seen_at - interval '1 minute'`);
  await db.close();

  const successor = await startTestServer({ env });
  test.after(() => successor.stop().then(remove));
  await eventually(async () => (await findJob(successor.db, job.id)).status === 'done');
  const { count } = await successor.db.row(sql`select count(name_fr)::int from products`);
  assert.equal(count, 250);
});
