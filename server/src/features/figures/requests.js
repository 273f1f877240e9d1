// Which quote requests `r` are counted, in a shop's figures and in its planner.
import sql, { raw } from 'sql-template-tag';
import { dealIsLive } from '../catalog/listing.js';
import { isMemberOf } from './counting.js';

export const IS_FROM_SHOPPER = sql`not ${isMemberOf(sql`r.business_id`, sql`r.shopper_id`)}`;

/** Selects the `id` of those that were sent while the deal `d` ran, and had any of its products. */
export const REQUESTS_OF_DEAL = sql`
  select distinct r.id
  from quote_requests r join quote_request_lines line on line.request_id = r.id
  where r.business_id = d.business_id and ${dealIsLive('d', raw('r.created_at'))}
    and ${IS_FROM_SHOPPER}
    and (line.deal_id = d.id
      or line.product_id in (select product_id from deal_products where deal_id = d.id))`;
