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

/** @returns {Runs} */
export function runsOf(list) {
  const { categoryId, onlyInCategoryIds, deal, featured, order } = list;
  const ofShop = sql`business_id = ${bigint(list.shopId)}`;
  // A shop has few picks, so each is a run by itself.
  if (featured) {
    const column = idColumnOf(list);
    return {
      column,
      ids: sql`select distinct ${raw(column)} as id from product_index where ${ofShop} and featured`,
    };
  }
  if (categoryId) return { column: 'category_id', ids: selectBranch(list) };
  if (onlyInCategoryIds)
    return {
      column: 'category_id',
      ids: sql`select unnest(${opaque(onlyInCategoryIds, 'bigint[]')}) as id`,
    };
  if (deal && !order.variesByDeal) {
    const isWanted = every([
      ofShop,
      isLive('d', list),
      deal !== 'any' && sql`id = ${bigint(deal)}`,
    ]);
    return { column: 'deal_id', ids: sql`select id from deals d where ${isWanted}` };
  }
  return { column: 'business_id', ids: sql`select ${bigint(list.shopId)} as id` };
}

/** `rows` selects, in order, those of the run `run` that belong in the list. */
export const firstOfRuns = (list, runs, rows, size) => sql`
  select distinct firsts.* from (${runs.ids}) run, lateral (${rows} limit ${size}) firsts
  ${inOrder(list)} limit ${size}`;

/** Whether a row is in the run `run`, and by its `key` after the position. */
export const isAhead = (list, runs, key, position) =>
  every([
    sql`${raw(runs.column)} = run.id`,
    position &&
      sql`(${key}, ${raw(idColumnOf(list))}) ${raw(list.order.descending ? '<' : '>')}
        (${opaque(position.key, list.order.keyType)}, ${bigint(position.id)})`,
    position?.staysAtKey && sql`${key} >= ${opaque(position.key, list.order.keyType)}`,
  ]);

/** What the row `i` must meet, but for what being in one of `runs` already settles. */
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
    deal && deal !== 'any' && runs?.column !== 'deal_id' && isOnDeal,
  ];
}
