import sql, { empty, raw } from 'sql-template-tag';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { dealIsLive, productIsListed } from '../../catalog/listing.js';
import { datePosition } from '../liveDeals.js';

const MOST_OVERLAPS_NAMED = 3;

/** The warnings of a deal `d`, stored or not, whose products' ids are selected by `productIds`. */
const warningsOf = (productIds, now) => sql`(
  select json_build_object(
    'hiddenProducts', count(*) filter (where not ${productIsListed('p')}),
    'soldOutProducts', count(*) filter (where p.stock = 0 and ${productIsListed('p')}),
    'overlaps', array(
      select json_build_object(
        'id', other.id::text, 'title', other.title, 'titleFr', other.title_fr,
        'sharedProducts', count(*)
      )
      from deal_products shared join deals other on other.id = shared.deal_id
      where shared.product_id = any(array(${productIds}))
        and other.business_id = d.business_id and other.id is distinct from d.id
        and other.starts_at < d.ends_at and other.ends_at > greatest(d.starts_at, ${now})
      group by other.id order by count(*) desc, other.id limit ${MOST_OVERLAPS_NAMED}
    )
  )
  from products p where p.id = any(array(${productIds})) and p.business_id = d.business_id
)`;

export async function checkDeal(db, businessId, { dealId, startsAt, endsAt, productIds }, now) {
  const { warnings } = await db.row(sql`
    select ${warningsOf(sql`select unnest(${productIds}::bigint[])`, now)} as warnings
    from (values (
      ${dealId ?? null}::bigint, ${businessId}::bigint,
      ${new Date(startsAt)}::timestamptz, ${new Date(endsAt)}::timestamptz
    )) d (id, business_id, starts_at, ends_at)`);
  return warnings;
}

// Each phase lists first what is nearest to now.
const PHASES = {
  live: { holds: (now) => dealIsLive('d', now), date: 'ends_at', order: 'asc' },
  scheduled: { holds: (now) => sql`d.starts_at > ${now}`, date: 'starts_at', order: 'asc' },
  ended: { holds: (now) => sql`d.ends_at <= ${now}`, date: 'ends_at', order: 'desc' },
};

const linkedIds = sql`select product_id from deal_products where deal_id = d.id`;

/** Requests that were sent while the deal `d` ran, and had any of its products. */
const requestCount = sql`(
  select count(distinct r.id)::int
  from quote_requests r join quote_request_lines line on line.request_id = r.id
  where r.business_id = d.business_id and ${dealIsLive('d', raw('r.created_at'))}
    and line.product_id = any(array(${linkedIds}))
)`;

export async function readPlannedDeals(db, businessId, { phase, cursor, limit }, now) {
  const { holds, date, order } = PHASES[phase];
  const after = readCursor(cursor, datePosition);
  const isPast = raw(`(d.${date}, d.id) ${order === 'asc' ? '>' : '<'}`);
  const inOrder = raw(`order by d.${date} ${order}, d.id ${order}`);
  const deals = await db.rows(sql`
    select d.*, d.${raw(date)} as sorted_at, links.*, ${requestCount} as request_count,
      ${phase === 'ended' ? raw('null') : warningsOf(linkedIds, now)} as warnings
    from (
      select * from deals d where d.business_id = ${businessId} and ${holds(now)}
      ${after ? sql`and ${isPast} (${after[0]}, ${after[1]})` : empty}
      ${inOrder} limit ${limit + 1}
    ) d, lateral (
      select count(*)::int as product_count, count(set_price_vt)::int as set_price_count
      from deal_products where deal_id = d.id
    ) links
    ${inOrder}`);
  return toPage(deals, limit, (deal) => [deal.sortedAt, deal.id]);
}
