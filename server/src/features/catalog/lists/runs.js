// Every list is read in one way. It is made of runs, each of which lies in order in an index: a
// shop, each category of a branch, or each live deal. A page is the first of the runs' first pages.
import sql, { raw } from 'sql-template-tag';
import { categoryAndDescendants, dealIsLive } from '../listing.js';
import { AS_WRITTEN, every, opaque } from './fragments.js';

/**
 * @typedef {object} Runs
 * @property {string} column what tells the runs apart
 * @property {object} ids a statement that selects each one's `id`
 */

export const bigint = (value) => opaque(value, 'bigint');

export const isLive = (deal, { now }) => dealIsLive(deal, opaque(now, 'timestamptz'));

const selectBranch = ({ categoryId, shopId }) =>
  sql`${categoryAndDescendants(bigint(categoryId))} and business_id = ${bigint(shopId)}`;

/** Ties go by the product's id or, in a grouped list, by its card's. */
const idColumnOf = ({ grouped }) => (grouped ? 'card_id' : 'product_id');

export function inOrder(list) {
  const direction = raw(list.order.descending ? 'desc' : 'asc');
  return sql`order by sort_key ${direction}, ${raw(idColumnOf(list))} ${direction}`;
}

/** The runs of one live deal, or with 'any' of them all. */
export const dealRuns = (list, deal) => ({
  column: 'deal_id',
  ids: sql`
    select id from deals d where business_id = ${bigint(list.shopId)}
      and ${every([isLive('d', list), deal !== 'any' && sql`id = ${bigint(deal)}`])}`,
});

/** A shop has few picks, so each is a run by itself. */
export const pickRuns = (list) => ({
  column: idColumnOf(list),
  ids: sql`
    select distinct ${raw(idColumnOf(list))} as id from product_index
    where business_id = ${bigint(list.shopId)} and featured`,
});

export const shelfRuns = (list) =>
  list.categoryId
    ? { column: 'category_id', ids: selectBranch(list) }
    : { column: 'business_id', ids: sql`select ${bigint(list.shopId)} as id` };

/** Whether a row is in the run `run`, and by its `key` after the position. */
export const isAhead = (list, runs, key, position) =>
  every([
    sql`${raw(runs.column)} = run.id`,
    position &&
      sql`(${key}, ${raw(idColumnOf(list))}) ${raw(list.order.descending ? '<' : '>')}
        (${opaque(position.key, list.order.keyType)}, ${bigint(position.id)})`,
    position?.staysAtKey && sql`${key} >= ${opaque(position.key, list.order.keyType)}`,
  ]);

/** What the row `i` must meet, whichever run it is in. */
export function filtersOf(list, runs) {
  const { categoryId, deal, featured, shopId, checks } = list;
  const isOnDeal = sql`exists (
    select from deal_prices dp
    where dp.product_id = i.product_id and dp.deal_id = ${bigint(deal)} and ${isLive('dp', list)}
    ${AS_WRITTEN})`;
  return [
    sql`i.business_id = ${bigint(shopId)}`,
    featured && sql`i.featured`,
    categoryId && runs?.column !== 'category_id' && sql`i.category_id in (${selectBranch(list)})`,
    ...checks,
    deal && deal !== 'any' && (runs?.column !== 'deal_id' || list.order.variesByDeal) && isOnDeal,
  ];
}
