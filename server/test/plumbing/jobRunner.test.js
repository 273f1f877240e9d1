import { EventEmitter, once } from 'node:events';
import { it } from 'node:test';
import sql from 'sql-template-tag';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { queueJob } from '../../src/plumbing/jobs/queue.js';
import { startJobRunner } from '../../src/plumbing/jobs/runner.js';

it('a runner that is finishing its last job is not taken for crashed', async (test) => {
  const { db, services, stop } = await startTestServer();
  test.after(stop);
  const job = new EventEmitter();
  const slowTask = test.mock.fn(() => once(job, 'done').then(() => {}));
  const runner = await startJobRunner(services, { tasks: { slowTask } }, { heartbeatMs: 50 });
  await queueJob(db, 'slowTask', {});
  await eventually(() => slowTask.mock.callCount() === 1);

  const stopping = runner.stop();
  const { later } = await db.row(sql`select now() + interval '300 ms' as later`);
  const seenLater = sql`
    select from job_runners r join graphile_worker.jobs j on j.locked_by = r.id
    where j.task_identifier = 'slowTask' and r.seen_at > ${later}`;
  await eventually(() => db.row(seenLater)).finally(() => {
    job.emit('done');
    return stopping;
  });
});
