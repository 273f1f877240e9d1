import { EventEmitter, once } from 'node:events';
import { run } from 'graphile-worker';
import sql from 'sql-template-tag';
import { queueLogger } from './queueLogger.js';

const HEARTBEAT_MS = 5000;

// By itself the queue waits four hours before it frees the jobs of a server that crashed.
const beat = (db, runnerId) =>
  db.rows(sql`
    with alive as (
      insert into job_runners values (${runnerId}, now())
      on conflict (id) do update set seen_at = now()
    ), silent as (
      delete from job_runners
      where id <> ${runnerId} and seen_at < now() - interval '30 seconds'
      returning id
    )
    select graphile_worker.force_unlock_workers(array_agg(id)) from silent having count(*) > 0`);

/** Runs one lane of tasks. Each lane has workers of its own, so that none starves another. */
export async function startJobRunner({ db, logger }, { tasks, concurrency, crontab }) {
  const events = new EventEmitter();
  events.on('job:error', ({ job, error }) =>
    logger.warn({ task: job.task_identifier, attempt: job.attempts, err: error }, 'job failed'),
  );
  const created = once(events, 'pool:create');
  const runner = await run({
    pgPool: db.pool,
    taskList: tasks,
    concurrency,
    ...(crontab ? { crontab } : { parsedCronItems: [] }),
    events,
    logger: queueLogger(logger),
    noHandleSignals: true,
  });
  const [{ workerPool }] = await created;

  await beat(db, workerPool.id);
  const heartbeat = setInterval(
    () => beat(db, workerPool.id).catch((err) => logger.warn({ err }, 'heartbeat failed')),
    HEARTBEAT_MS,
  );

  return {
    async stop() {
      await runner.stop();
      clearInterval(heartbeat);
    },
  };
}
