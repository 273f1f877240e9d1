// Which products a deal covers. Each function takes the alias that the caller's query gives its table.
import sql, { raw } from 'sql-template-tag';
import { dealIsLive, productIsListed } from './listing.js';
import { AS_WRITTEN, checkedInTurn, READ_IN_PART } from './lists/fragments.js';

/** Follows `from`: each `sale` that is live at `now` and covers a row of products. */
export const liveSalesOver = (product, now) => sql`
  deals sale
  where sale.is_sale and sale.business_id = ${raw(product)}.business_id and ${dealIsLive('sale', now)}
    and ${raw(product)}.price_vt is not null
    and (sale.whole_shop
      or sale.category_ids && (select path from categories where id = ${raw(product)}.category_id))`;

/**
 * Follows `from`: the listed rows `covered` of a table that a sale reaches, whatever their price.
 * They come in an index's order, so that a reader who wants only the first can stop there.
 */
const listedInSale = (table, deal) => sql`
  (
    (
      select * from ${table} reached where business_id = ${deal}.business_id and ${deal}.whole_shop
      order by category_id ${READ_IN_PART}
    )
    union all
    select reached.* from categories c, lateral (
      select * from ${table} reached where business_id = c.business_id and category_id = c.id
      order by visible desc ${READ_IN_PART}
    ) reached
    where ${deal}.is_sale and not ${deal}.whole_shop and c.path && ${deal}.category_ids
  ) covered
  where ${checkedInTurn([productIsListed('covered')])}`;

/**
 * Selects a deal's listed products, with those that it names in order of merit. A discount passes
 * over a price on request. `offer_vt` is what a set price or multi-buy asks for each. A sale's
 * are looked for `among` some rows of products.
 */
export function listedProductsOf(alias, among = sql`products`) {
  const deal = raw(alias);
  return sql`
    select covered.*, offer_vt
    from (
      select * from deal_prices where deal_id = ${deal}.id order by merit, product_id ${READ_IN_PART}
    ) link, lateral (select * from products where id = link.product_id ${AS_WRITTEN}) covered
    where ${checkedInTurn([productIsListed('covered')])}
    union all
    select *, null from ${listedInSale(among, deal)} and price_vt is not null`;
}

/** Selects how many `products` `listedProductsOf` has, as rows to be summed, each with its `category_id`. */
export function listedCountsOf(alias) {
  const deal = raw(alias);
  const priced = sql`(select * from product_counts where deal_id is null and priced)`;
  return sql`
    select category_id, products from product_counts covered
    where business_id = ${deal}.business_id and deal_id = ${deal}.id
      and ${checkedInTurn([productIsListed('covered')])}
    union all
    select category_id, products from ${listedInSale(priced, deal)}`;
}

export const listedProductCount = (deal) =>
  sql`(select coalesce(sum(products), 0)::int from (${listedCountsOf(deal)}) counts)`;

/** A discount with no listed product would advertise a saving that nobody can have. */
export const dealIsShown = (deal, now) => sql`(
  ${dealIsLive(deal, now)} and (not ${raw(deal)}.has_discount or exists (${listedProductsOf(deal)})))`;
