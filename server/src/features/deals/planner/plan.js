import { MOST_BARS } from '@lukluk/domain/deals/planner/timeline';
import sql, { empty, raw } from 'sql-template-tag';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { dealIsLive } from '../../catalog/listing.js';
import { countRequestsOf } from '../../figures/requests.js';
import { datePosition } from '../liveDeals.js';
import { reviewDeals } from './warnings.js';

// Each phase lists first what is nearest to now.
const PHASES = {
  live: { holds: (now) => dealIsLive('d', now), date: 'ends_at', order: 'asc' },
  scheduled: { holds: (now) => sql`d.starts_at > ${now}`, date: 'starts_at', order: 'asc' },
  ended: { holds: (now) => sql`d.ends_at <= ${now}`, date: 'ends_at', order: 'desc' },
};

export async function readPlannedDeals(db, businessId, { phase, cursor, limit }, now) {
  const { holds, date, order } = PHASES[phase];
  const after = readCursor(cursor, datePosition);
  const isPast = raw(`(d.${date}, d.id) ${order === 'asc' ? '>' : '<'}`);
  const inOrder = raw(`order by d.${date} ${order}, d.id ${order}`);
  const deals = await db.rows(sql`
    select d.*, d.${raw(date)} as sorted_at, offers.*
    from (
      select * from deals d where d.business_id = ${businessId} and ${holds(now)}
      ${after ? sql`and ${isPast} (${after[0]}, ${after[1]})` : empty}
      ${inOrder} limit ${limit + 1}
    ) d, lateral (
      select count(set_price_vt)::int as set_price_count, count(bundle_qty)::int as bundle_count
      from deal_products where d.sets_prices and deal_id = d.id
    ) offers
    ${inOrder}`);
  const { items, nextCursor } = toPage(deals, limit, (deal) => [deal.sortedAt, deal.id]);
  const [reviews, requestCounts] = await Promise.all([
    reviewDeals(db, businessId, items, now),
    countRequestsOf(db, businessId, items),
  ]);
  const onceEnded = phase === 'ended' && { warnings: null };
  return {
    items: items.map((deal, at) => ({
      ...deal,
      ...reviews[at],
      ...onceEnded,
      requestCount: requestCounts.get(deal.id) ?? 0,
    })),
    nextCursor,
  };
}

/** The deals that run at any time in a period. Ended ones get only the room that is left. */
export async function readTimeline(db, businessId, { from, until }, now) {
  const items = await db.rows(sql`
    select id, title, title_fr, starts_at, ends_at, count(*) over ()::int as total from deals
    where business_id = ${businessId} and ends_at > ${new Date(from)} and starts_at < ${new Date(until)}
    order by ends_at <= ${now}, starts_at, id limit ${MOST_BARS}`);
  return { items, total: items[0]?.total ?? 0 };
}
