// Which quote requests `r` are counted, in a shop's figures and in its planner.
import map from 'lodash/map.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import sql, { raw } from 'sql-template-tag';
import { dealIsLive } from '../catalog/listing.js';
import { isMemberOf } from './counting.js';

export const IS_FROM_SHOPPER = sql`not ${isMemberOf(sql`r.business_id`, sql`r.shopper_id`)}`;

/**
 * For some `deals` of a shop, selects `deal_id` with the `id` of each request that was sent while
 * that deal ran, and had any of its products. The requests are read once for all of the deals.
 */
export function selectRequestsOf(businessId, deals) {
  const dealIds = map(deals, 'id');
  const [from, until] = [min(map(deals, 'startsAt')), max(map(deals, 'endsAt'))];
  return sql`
    with asked as not materialized (
      select r.id, r.created_at, line.deal_id, line.product_id
      from quote_requests r join quote_request_lines line on line.request_id = r.id
      where r.business_id = ${businessId} and ${IS_FROM_SHOPPER}
        and r.created_at between ${from} and ${until}
    )
    select distinct deal_id, sent.id from (
      select id, created_at, deal_id from asked
      union all
      select id, created_at, link.deal_id from asked join deal_products link using (product_id)
    ) sent join deals d on d.id = deal_id
    where deal_id = any (${dealIds}) and ${dealIsLive('d', raw('sent.created_at'))}`;
}

/** By deal id. */
export async function countRequestsOf(db, businessId, deals) {
  if (deals.length === 0) return new Map();
  const rows = await db.rows(sql`
    select deal_id, count(*)::int from (${selectRequestsOf(businessId, deals)}) counted group by 1`);
  return new Map(rows.map(({ dealId, count }) => [dealId, count]));
}
