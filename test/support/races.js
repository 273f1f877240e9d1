import sql from 'sql-template-tag';
import { eventually } from './eventually.js';

async function countWaiting(db) {
  const { count } = await db.row(sql`
    select count(*)::int from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return count;
}

/** Holds a request's lock until every call waits, in order, then lets them all go. */
export async function raceFor({ db }, request, calls) {
  const outcomes = [];
  await db.transaction(async (tx) => {
    await tx.rows(sql`select from quote_requests where id = ${request.id} for update`);
    for (const call of calls) {
      outcomes.push(call().catch((problem) => problem));
      await eventually(async () => (await countWaiting(db)) === outcomes.length);
    }
  });
  return Promise.all(outcomes);
}
