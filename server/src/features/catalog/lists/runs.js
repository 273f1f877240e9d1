// A list is made of runs, each of which lies in order in an index of card_index: a shop, each
// category of a branch, or each live deal. A page is the first of the runs' first pages.
import sql, { raw } from 'sql-template-tag';
import { categoryAndDescendants, dealIsLive } from '../listing.js';
import { AS_WRITTEN, bigint, every, moment, opaque } from './fragments.js';

/**
 * @typedef {object} Runs
 * @property {string} column what tells the runs apart
 * @property {object} ids a statement that selects each one's `id`
 */

export const isLive = (deal, { now }) => dealIsLive(deal, moment(now));

const selectBranch = ({ categoryId, shopId }) =>
  sql`${categoryAndDescendants(bigint(categoryId))} and business_id = ${bigint(shopId)}`;

/** @returns {Runs} */
export function runsOf(list) {
  const { categoryId, onlyInCategoryIds, onlyProductIds, deal, featured, grouped, order } = list;
  const ofShop = sql`business_id = ${bigint(list.shopId)}`;
  // Where products are few, as a shop's picks are, each is a run by itself.
  if (featured || onlyProductIds) {
    const cardId = raw(grouped ? 'card_id' : 'product_id');
    const isOne = featured
      ? sql`${ofShop} and featured`
      : sql`product_id in (select unnest(${opaque(onlyProductIds, 'bigint[]')}))`;
    return {
      column: 'card_id',
      ids: sql`select distinct ${cardId} as id from product_index where ${isOne}`,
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

/** Whether the row `i` is of a product that the list's `deal` names. */
export const isOnDeal = (list) => sql`exists (
  select from deal_prices dp
  where ${every([
    sql`dp.product_id = i.product_id`,
    list.deal !== 'any' && sql`dp.deal_id = ${bigint(list.deal)}`,
    isLive('dp', list),
  ])} ${AS_WRITTEN})`;

/** What the row `i` must meet, but for what being in one of `runs` already settles. */
export function filtersOf(list, runs) {
  const { categoryId, deal, featured, checks } = list;
  return [
    featured && sql`i.featured`,
    categoryId && runs?.column !== 'category_id' && sql`i.category_id in (${selectBranch(list)})`,
    ...checks,
    deal && deal !== 'any' && runs?.column !== 'deal_id' && isOnDeal(list),
  ];
}
