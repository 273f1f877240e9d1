// A shop's usual reply time is kept in a column, so that no page has to work it out.
import { OVERDUE_AFTER_DAYS } from '@lukluk/domain/quotes/waiting';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { IS_FROM_SHOPPER } from '../figures/requests.js';

const RECENT_DAYS = 90;
const LATEST_REQUESTS = 30;
const FEWEST_REPLIES = 5;

/** Of `quote_requests r`. A quotation, a refusal and a message all count. */
export const FIRST_REPLY_AT = sql`(
  select min(created_at) from request_events where request_id = r.id and side = 'shop')`;

/**
 * The minutes that the latest requests to shop `b` waited. One that was left until it was overdue
 * waited for ever. Those of its own members, and of senders whom it has blocked, say nothing.
 */
const latestWaits = (now) => sql`
  select coalesce(extract(epoch from replied_at - r.created_at)::float8 / 60, 'infinity') as minutes
  from quote_requests r, lateral ${FIRST_REPLY_AT} as reply (replied_at)
  where r.business_id = b.id and r.created_at > ${daysBefore(now, RECENT_DAYS)}
    and (replied_at is not null
      or coalesce(r.closed_at, ${now}) - r.created_at >= make_interval(days => ${OVERDUE_AFTER_DAYS}))
    and ${IS_FROM_SHOPPER}
    and not exists (select from blocked_senders where (business_id, user_id) = (b.id, r.shopper_id))
  order by r.id desc limit ${LATEST_REQUESTS}`;

export async function refreshReplyTimes({ db }, now) {
  const changed = await db.rows(sql`
    select b.id, usual.minutes from businesses b left join lateral (
      select ceil(nullif(percentile_disc(0.5) within group (order by minutes), 'infinity'))::int as minutes
      from (${latestWaits(now)}) waits
      having count(*) filter (where minutes < 'infinity') >= ${FEWEST_REPLIES}
    ) usual on true
    where usual.minutes is distinct from b.reply_minutes`);
  // One at a time, so that waiting for one shop's lock holds up no other's edits.
  for (const { id, minutes } of changed) {
    await db.rows(sql`update businesses set reply_minutes = ${minutes} where id = ${id}`);
  }
}
