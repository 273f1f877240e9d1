import sql from 'sql-template-tag';

/** Queues a task in the caller's transaction: it runs if, and only if, that commits. */
export const queueJob = (tx, task, payload) =>
  tx.rows(sql`select from graphile_worker.add_job(${task}, ${JSON.stringify(payload)}::json)`);
