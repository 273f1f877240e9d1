import sql from 'sql-template-tag';

/**
 * Queues a task in the caller's transaction: it runs if, and only if, that commits. The lowest
 * `priority` runs first. 25 attempts take about four days.
 */
export const queueJob = (tx, task, payload, { priority = 0, maxAttempts = 25 } = {}) =>
  tx.rows(sql`
    select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json,
      priority => ${priority}, max_attempts => ${maxAttempts})`);

/** Deletes the jobs of `tasks` that have had their last try, or have waited for a week. */
export const deleteStaleJobs = (db, tasks) =>
  db.rows(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = any(${tasks}) and locked_at is null
        and (attempts >= max_attempts or created_at < now() - interval '7 days')))`);
