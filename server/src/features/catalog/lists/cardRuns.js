// The runs of a grouped list, in card_index. A card shows its cheapest product that passes the filters.
import sql from 'sql-template-tag';
import { checkedInTurn, READ_IN_PART } from './fragments.js';
import { dealRuns, filtersOf, inOrder, isAhead, isLive, pickRuns, shelfRuns } from './runs.js';

function runsOf(list) {
  const { deal, featured, order } = list;
  if (featured) return pickRuns(list);
  // A product of one deal may have its lowest price from another.
  return deal ? dealRuns(list, order.variesByDeal ? 'any' : deal) : shelfRuns(list);
}

/** Like `productRuns`. */
export function cardRuns(list, position) {
  const { deal, order } = list;
  const runs = runsOf(list);
  const passes = (within) =>
    checkedInTurn([
      isLive('i', list),
      deal && sql`i.deal_id is not null`,
      ...filtersOf(list, within),
    ]);
  return {
    runs,
    rows: sql`
      select distinct on (sort_key, card_id) sort_key, card_id, cheapest.product_id
      from (
        select card_id, ${order.dealColumn} as sort_key from card_index i
        where ${isAhead(list, runs, order.dealColumn, position)} and ${passes(runs)}
        ${inOrder(list)} ${READ_IN_PART}
      ) met, lateral (
        select product_id, payable_vt from card_index i
        where i.card_id = met.card_id and ${isLive('i', list)} and ${passes()}
        order by payable_vt, in_stock desc, product_id limit 1
      ) cheapest
      where ${checkedInTurn([order.variesByDeal && sql`sort_key = cheapest.payable_vt`])}
      ${inOrder(list)}`,
  };
}
