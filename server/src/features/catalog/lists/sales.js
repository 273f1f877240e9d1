// A sale has no rows in the tables that lists are read from, so saving one costs the same in any shop.
import sql, { raw } from 'sql-template-tag';
import { liveSalesOver } from '../dealCover.js';
import { dealIsLive } from '../listing.js';
import { moment, opaque } from './fragments.js';
import { ON_REQUEST } from './orders.js';
import { isOnDeal } from './runs.js';

/** A shop's live sales. Their `categoryIds` include subcategories. */
export const readLiveSales = (db, shopId, now) =>
  db.rows(
    sql`
      select id, whole_shop, array(select id from categories where path && category_ids) as category_ids
      from deals sale where is_sale and business_id = ${shopId} and ${dealIsLive('sale', now)}`,
    { prepared: true },
  );

/**
 * Where a list's `deal` asks for any of these sales: the `check` on a row `i` that stands for it and,
 * if only some can pass, the `categoryIds` to look in.
 */
export function siftingFor(sales, list) {
  const wanted = sales.filter(({ id }) => [id, 'any'].includes(list.deal));
  if (wanted.length === 0) return null;
  const isEverywhere = wanted.some(({ wholeShop }) => wholeShop);
  const categoryIds = wanted.flatMap((sale) => sale.categoryIds);
  const isInSale = sql`(
    (${opaque(isEverywhere, 'boolean')}
      or i.category_id in (select unnest(${opaque(categoryIds, 'bigint[]')})))
    and i.payable_vt <> ${raw(String(ON_REQUEST))})`;
  if (list.deal !== 'any')
    return { check: isInSale, categoryIds: isEverywhere ? undefined : categoryIds };
  return { check: sql`(${isInSale} or ${isOnDeal(list)})` };
}

/** What shoppers pay for the variant in a row `i` of card_index under its best live sale, or null. */
export const payableInSale = ({ now }) => sql`(
  select payable_vt(p.price_vt, best.percent_off, null, b)
  from products p join businesses b on b.id = p.business_id, lateral (
    select max(percent_off) as percent_off from ${liveSalesOver('p', moment(now))}
  ) best
  where p.id = i.product_id and best.percent_off is not null)`;
