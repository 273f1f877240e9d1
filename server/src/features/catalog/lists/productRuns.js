// A plain list, read from product_index and deal_prices.
import sql from 'sql-template-tag';
import { AS_WRITTEN, checkedInTurn, READ_IN_PART } from './fragments.js';
import { filtersOf, firstOfRuns, inOrder, isAhead, isLive, runsOf } from './runs.js';

const CHECKED_COLUMNS = sql`
  business_id, category_id, card_id, regular_payable_vt, visible, in_stock, featured`;

/** One run's rows of product_index after a position, in order and with their `sort_key`. */
function selectRun(list, runs, position) {
  const { order, deal } = list;
  const offIndex = sql`${inOrder(list)} ${READ_IN_PART}`;

  const regular = sql`
    select product_id, ${order.column} as sort_key, ${CHECKED_COLUMNS} from product_index
    where ${isAhead(list, runs, order.column, position)} ${offIndex}`;
  if (!deal && !order.variesByDeal) return regular;

  const onDeal = sql`
    select product_id, sort_key, i.*
    from (
      select product_id, ${order.dealColumn} as sort_key from deal_prices dp
      where ${isAhead(list, runs, order.dealColumn, position)} and ${isLive('dp', list)} ${offIndex}
    ) dp, lateral (
      select ${CHECKED_COLUMNS} from product_index where product_id = dp.product_id ${AS_WRITTEN}
    ) i
    ${offIndex}`;
  return sql`
    select distinct on (sort_key, product_id) *
    from (${deal ? onDeal : sql`(${regular}) union all (${onDeal})`}) merged ${inOrder(list)}`;
}

/** The `product_id` and `sort_key` of the list's first `size` products after a position. */
export function selectFirstProducts(list, position, size) {
  const { order } = list;
  const runs = runsOf(list);
  const conditions = checkedInTurn([
    ...filtersOf(list, runs),
    // A product is met under each of its prices, and counts under the one that shoppers pay.
    order.variesByDeal && sql`sort_key = ${order.key}`,
  ]);
  const rows = sql`
    select sort_key, product_id from (${selectRun(list, runs, position)}) i where ${conditions}`;
  return firstOfRuns(list, runs, rows, size);
}
