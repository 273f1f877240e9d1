import { EventEmitter } from 'node:events';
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

// A connection that is cut as a job is handed over leaves it locked by workers who never got it.
const findLostJob = (db, { id, running }) =>
  db.row(sql`
    select from graphile_worker.jobs
    where locked_by = ${id} and locked_at < now() - interval '15 seconds'
      and id <> all (${[...running]}) limit 1`);

async function startWorkers({ db, logger }, { tasks, concurrency, crontab }) {
  const events = new EventEmitter();
  events.on('job:error', ({ job, error }) =>
    logger.warn({ task: job.task_identifier, attempt: job.attempts, err: error }, 'job failed'),
  );
  const workers = { stopped: false, running: new Set() };
  events.on('job:start', ({ job }) => workers.running.add(job.id));
  events.on('job:complete', ({ job }) => workers.running.delete(job.id));
  events.once('pool:create', ({ workerPool }) => (workers.id = workerPool.id));
  events.once('stop', () => (workers.stopped = true));
  workers.runner = await run({
    pgPool: db.pool,
    taskList: tasks,
    concurrency,
    ...(crontab ? { crontab } : { parsedCronItems: [] }),
    events,
    logger: queueLogger(logger),
    noHandleSignals: true,
    // Only in batches is a job's outcome written with retries. Otherwise a failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  return workers;
}

/** Runs one lane of tasks. Each lane has workers of its own, so that none starves another. */
export async function startJobRunner(services, lane, { heartbeatMs = HEARTBEAT_MS } = {}) {
  const { db, logger } = services;
  let workers;

  async function start() {
    workers = await startWorkers(services, lane);
    await beat(db, workers.id);
  }

  async function recover() {
    // The queue's workers give up for good when an outage outlasts their retries.
    if (workers.stopped) await start();
    if (!(await findLostJob(db, workers))) return;

    // The queue frees only all of a runner's jobs, so those under way must end first.
    await workers.runner.stop();
    await db.rows(sql`select graphile_worker.force_unlock_workers(${[workers.id]})`);
    await start();
  }

  function repeat(step, failure) {
    let steps = Promise.resolve();
    const timer = setInterval(() => {
      steps = steps.then(step).catch((err) => logger.warn({ err }, failure));
    }, heartbeatMs);
    return function stopRepeating() {
      clearInterval(timer);
      return steps;
    };
  }

  await start();
  // It beats on while jobs are being finished, or another runner would do them again.
  const stopBeating = repeat(() => beat(db, workers.id), 'no heartbeat');
  const stopRecovering = repeat(recover, 'jobs not recovered');

  return {
    async stop() {
      try {
        await stopRecovering();
        if (!workers.stopped) await workers.runner.stop();
      } finally {
        await stopBeating();
      }
    },
  };
}
