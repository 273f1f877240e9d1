// Every list is read in one way. It is made of runs, each of which lies in order in an index: a
// shop, each category of a branch, or each live deal. A page is the first of the runs' first pages.
import sql, { raw } from 'sql-template-tag';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { categoryAndDescendants, dealIsLive } from '../listing.js';
import {
  AS_WRITTEN,
  checkedInTurn,
  every,
  opaque,
  READ_IN_PART,
  WITH_PRODUCT_AND_SHOP,
} from './fragments.js';

/**
 * @typedef {object} List
 * @property {object} columns what to select of the product `p` and its shop `b`
 * @property {import('./orders.js').Order} order
 * @property {string} shopId
 * @property {string} [categoryId]
 * @property {string} [deal] the id of a live deal, or 'any'
 * @property {string[]} [ids] the only products that may be on the page
 * @property {object[]} checks conditions on the row `i` of product_index; falsy ones are skipped
 * @property {Date} [now] needed with a deal, and by price
 * @property {string} [cursor]
 * @property {number} limit
 */

const CHECKED_COLUMNS = sql`business_id, category_id, regular_payable_vt, visible, in_stock`;

const bigint = (value) => opaque(value, 'bigint');
const isLive = (deal, { now }) => dealIsLive(deal, opaque(now, 'timestamptz'));
const selectBranch = ({ categoryId, shopId }) =>
  sql`${categoryAndDescendants(bigint(categoryId))} and business_id = ${bigint(shopId)}`;

function inOrder({ order }) {
  const direction = raw(order.descending ? 'desc' : 'asc');
  return sql`order by sort_key ${direction}, product_id ${direction}`;
}

/** The `column` that tells the list's runs apart, and a statement that selects each one's `id`. */
function runsOf(list) {
  const { ids, categoryId, deal, shopId, order } = list;
  if (ids) return { column: 'product_id', ids: sql`select unnest(${ids}::bigint[]) as id` };
  if (categoryId) return { column: 'category_id', ids: selectBranch(list) };
  if (deal && !order.variesByDeal) {
    const isWanted = every([isLive('d', list), deal !== 'any' && sql`id = ${bigint(deal)}`]);
    return {
      column: 'deal_id',
      ids: sql`select id from deals d where business_id = ${bigint(shopId)} and ${isWanted}`,
    };
  }
  return { column: 'business_id', ids: sql`select ${bigint(shopId)} as id` };
}

/** What the row `i` must meet, beside being in its run. */
function conditionsOf(list, runs) {
  const { categoryId, deal, shopId, order, checks } = list;
  const isOnDeal = sql`exists (
    select from deal_prices dp
    where dp.product_id = i.product_id and dp.deal_id = ${bigint(deal)} and ${isLive('dp', list)}
    ${AS_WRITTEN})`;
  return checkedInTurn([
    sql`i.business_id = ${bigint(shopId)}`,
    categoryId && runs.column !== 'category_id' && sql`i.category_id in (${selectBranch(list)})`,
    ...checks,
    deal && deal !== 'any' && runs.column !== 'deal_id' && isOnDeal,
    // A product is met under each of its prices, and counts under the one that shoppers pay.
    order.variesByDeal && sql`sort_key = ${order.key}`,
  ]);
}

/** One run's rows of product_index after a position, in order and with their `sort_key`. */
function selectRun(list, runs, position) {
  const { order, deal } = list;
  const isAhead = (key) =>
    every([
      sql`${raw(runs.column)} = run.id`,
      position &&
        sql`(${key}, product_id) ${raw(order.descending ? '<' : '>')}
          (${opaque(position.key, order.keyType)}, ${bigint(position.id)})`,
    ]);
  const offIndex = sql`${inOrder(list)} ${READ_IN_PART}`;

  const regular = sql`
    select product_id, ${order.column} as sort_key, ${CHECKED_COLUMNS} from product_index
    where ${isAhead(order.column)} ${offIndex}`;
  if (!deal && !order.variesByDeal) return regular;

  const onDeal = sql`
    select product_id, sort_key, i.*
    from (
      select product_id, ${order.dealColumn} as sort_key from deal_prices dp
      where ${isAhead(order.dealColumn)} and ${isLive('dp', list)} ${offIndex}
    ) dp, lateral (
      select ${CHECKED_COLUMNS} from product_index where product_id = dp.product_id ${AS_WRITTEN}
    ) i
    ${offIndex}`;
  return sql`
    select distinct on (sort_key, product_id) *
    from (${deal ? onDeal : sql`(${regular}) union all (${onDeal})`}) merged ${inOrder(list)}`;
}

/**
 * A page of a shop's products, found without reading many more.
 *
 * @param {List} list
 */
export async function readProductPage(db, list) {
  const position = readCursor(list.cursor, list.order.positionSchema);
  const size = opaque(list.limit + 1, 'integer');
  const runs = runsOf(list);
  const rows = await db.rows(
    sql`
      select ${list.columns}, sort_key
      from (
        select distinct firsts.* from (${runs.ids}) run, lateral (
          select sort_key, product_id from (${selectRun(list, runs, position)}) i
          where ${conditionsOf(list, runs)} limit ${size}
        ) firsts
        ${inOrder(list)} limit ${size}
      ) page ${WITH_PRODUCT_AND_SHOP}
      ${inOrder(list)}`,
    { prepared: true },
  );
  return toPage(rows, list.limit, (row) => ({ key: row.sortKey, id: row.id }));
}
