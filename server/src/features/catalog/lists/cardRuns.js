// A grouped list, read from card_index. A card shows its cheapest product that passes the filters.
import sql from 'sql-template-tag';
import { AS_WRITTEN, checkedInTurn, READ_IN_PART } from './fragments.js';
import { filtersOf, firstOfRuns, inOrder, isAhead, isLive, runsOf } from './runs.js';
import { payableInSale } from './sales.js';

/** The rows under which a card can earn its place. Each kind has indexes of its own. */
function isContender({ deal, featured, order }) {
  if (deal) return sql`deal_id is not null`;
  if (featured) return sql`featured`;
  return order.variesByDeal ? sql`may_be_cheapest` : sql`deal_id is null`;
}

/** Like `selectFirstProducts`, with each one's `card_id`. */
export function selectFirstCards(list, position, size) {
  const { deal, order } = list;
  const runs = runsOf(list);
  const passingPrices = sql`
    select product_id from card_index i
    where i.card_id = met.card_id and ${isLive('i', list)}
      and ${checkedInTurn([deal && sql`deal_id is not null`, ...filtersOf(list)])}`;
  const isLowest = sql`not exists (${passingPrices} and payable_vt < met.sort_key ${AS_WRITTEN})`;

  const rows = sql`
    select * from (
      select distinct on (sort_key, card_id) sort_key, card_id
      from (
        select *, ${order.dealColumn} as sort_key from card_index
        where ${isAhead(list, runs, order.dealColumn, position)} and ${isContender(list)}
        ${inOrder(list)} ${READ_IN_PART}
      ) i
      where ${checkedInTurn([isLive('i', list), ...filtersOf(list, runs)])}
      ${inOrder(list)} ${READ_IN_PART}
    ) met
    where ${checkedInTurn([order.variesByDeal && isLowest])}`;
  return sql`
    select met.*, (
      ${passingPrices}
      order by least(payable_vt, ${payableInSale(list)}), in_stock desc, product_id limit 1)
    from (${firstOfRuns(list, runs, rows, size)}) met
    ${inOrder(list)} limit ${size}`;
}
