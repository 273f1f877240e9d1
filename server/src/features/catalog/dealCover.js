// Which products a deal covers. Each function takes the alias that the caller's query gives its table.
import sql, { raw } from 'sql-template-tag';
import { dealIsLive, productIsListed } from './listing.js';
import { AS_WRITTEN, checkedInTurn } from './lists/fragments.js';

/** Follows `from`: each `sale` that is live at `now` and covers a row of products. */
export const liveSalesOver = (product, now) => sql`
  deals sale
  where sale.is_sale and sale.business_id = ${raw(product)}.business_id and ${dealIsLive('sale', now)}
    and ${raw(product)}.price_vt is not null
    and (sale.whole_shop
      or sale.category_ids && (select path from categories where id = ${raw(product)}.category_id))`;

/** Whether the row `covered` is a listed product in the reach of a sale, whatever its price. */
const isListedInSale = (deal) => sql`
  ${deal}.is_sale and covered.business_id = ${deal}.business_id and ${checkedInTurn([
    sql`(${deal}.whole_shop
      or covered.category_id in (select id from categories where path && ${deal}.category_ids))`,
    productIsListed('covered'),
  ])}`;

/**
 * Selects a deal's listed products. A discount passes over a price on request. `offer_vt` is what
 * a set price or multi-buy asks for each.
 */
export function listedProductsOf(alias) {
  const deal = raw(alias);
  return sql`
    select covered.*, least(set_price_vt, bundle_price_vt::float / bundle_qty) as offer_vt
    from deal_products link,
      lateral (select * from products where id = link.product_id ${AS_WRITTEN}) covered
    where link.deal_id = ${deal}.id and ${checkedInTurn([productIsListed('covered')])}
      and (covered.price_vt is not null or not ${deal}.has_discount)
    union all
    select *, null from products covered where ${isListedInSale(deal)} and price_vt is not null`;
}

/** Selects how many `products` `listedProductsOf` has, as rows to be summed, each with its `category_id`. */
export function listedCountsOf(alias) {
  const deal = raw(alias);
  return sql`
    select category_id, products from product_counts covered
    where business_id = ${deal}.business_id and deal_id = ${deal}.id
      and ${checkedInTurn([productIsListed('covered')])}
    union all
    select category_id, products from product_counts covered
    where ${isListedInSale(deal)} and deal_id is null and priced`;
}

export const listedProductCount = (deal) =>
  sql`(select coalesce(sum(products), 0)::int from (${listedCountsOf(deal)}) counts)`;

/** A discount with no listed product would advertise a saving that nobody can have. */
export const dealIsShown = (deal, now) => sql`(
  ${dealIsLive(deal, now)} and (not ${raw(deal)}.has_discount or exists (${listedProductsOf(deal)})))`;
