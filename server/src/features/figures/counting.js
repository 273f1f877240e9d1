import { impersonalSearch } from '@lukluk/domain/figures/activity';
import { shopDate } from '@lukluk/domain/time/shopTime';
import { isId } from '@lukluk/domain/validation/fields';
import sql from 'sql-template-tag';

const KEPT_DAYS = { searches: 90, productViews: 400 };

/** An act as it is stored, or nothing if its subject is unfit. */
function countable(act) {
  const { kind, subject } = act;
  if (kind === 'visit' || kind === 'call') return { ...act, subject: '' };
  if (kind !== 'missed_search') return isId(subject) ? { ...act, id: subject } : [];
  const text = impersonalSearch(subject);
  return text ? { ...act, subject: text } : [];
}

export const isMemberOf = (businessId, userId) => sql`
  exists (select from memberships m where m.business_id = ${businessId} and m.user_id = ${userId})`;

/** Adds one to the day's count of each act, but not in the shops that `user` belongs to. */
export async function countActs(db, acts, { user, now }) {
  const shops = await db.rows(sql`
    select id, timezone from businesses b
    where id = any(${acts.map(({ shopId }) => shopId)}) and not ${isMemberOf(sql`b.id`, user?.id ?? null)}`);
  const dated = shops.flatMap(({ id, timezone }) => {
    const day = shopDate(now, timezone);
    return acts.filter(({ shopId }) => shopId === id).flatMap((act) => countable({ ...act, day }));
  });
  // In order, so that two visits that touch the same rows cannot deadlock.
  await db.rows(sql`
    insert into daily_counts (business_id, kind, day, subject)
    select distinct b.id, act.kind, act.day, act.subject
    from json_to_recordset(${JSON.stringify(dated)})
      as act ("shopId" bigint, kind text, day date, subject text, id bigint)
    cross join lateral (select id from businesses where id = "shopId" for key share) b
    where b.id = case
      when act.id is null then b.id
      when act.kind = 'product_view' then (select business_id from products where id = act.id)
      else (select business_id from deals where id = act.id) end
    order by 1, 2, 4
    on conflict (business_id, kind, day, subject) do update set count = daily_counts.count + 1`);
}

export const deleteOldCounts = (db, now) =>
  db.rows(sql`
    delete from daily_counts where day < ${now}::timestamptz::date - case kind
      when 'missed_search' then ${KEPT_DAYS.searches}::int
      when 'product_view' then ${KEPT_DAYS.productViews}::int end`);
