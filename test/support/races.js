import sql from 'sql-template-tag';
import { eventually } from './eventually.js';

export async function countWaiting(db) {
  const { count } = await db.row(sql`
    select count(*)::int from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return count;
}

/** Holds the locks of a statement until every call waits, in order, then commits it. */
export async function raceBehind({ db }, statement, calls) {
  const outcomes = [];
  await db.transaction(async (tx) => {
    await tx.rows(statement);
    for (const call of calls) {
      outcomes.push(call().catch((problem) => problem));
      await eventually(async () => (await countWaiting(db)) === outcomes.length);
    }
  });
  return Promise.all(outcomes);
}

export const raceFor = (server, request, calls) =>
  raceBehind(server, sql`select from quote_requests where id = ${request.id} for update`, calls);
