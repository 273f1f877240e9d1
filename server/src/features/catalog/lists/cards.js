// The statement that finds a page's cards. A group's shows its cheapest variant that passes the filters.
import sql, { raw } from 'sql-template-tag';
import { AS_WRITTEN, bigint, checkedInTurn, every, opaque, READ_IN_PART } from './fragments.js';
import { filtersOf, isLive, runsOf } from './runs.js';
import { payableInSale } from './sales.js';

export const inOrder = ({ order }) =>
  order.descending ? sql`order by sort_key desc, card_id desc` : sql`order by sort_key, card_id`;

/** The rows under which a card can earn its place. Each case has indexes of its own. */
function isContender({ deal, featured, order }) {
  if (deal) return sql`deal_id is not null`;
  if (featured) return sql`featured`;
  return order.variesByDeal ? sql`may_be_cheapest` : sql`deal_id is null`;
}

function isAfter({ key, id, staysAtKey }, { column, keyType, descending }) {
  const beyond = raw(descending ? '<' : '>');
  return every([
    sql`(${column}, card_id) ${beyond} (${opaque(key, keyType)}, ${bigint(id)})`,
    staysAtKey && sql`${column} >= ${opaque(key, keyType)}`,
  ]);
}

/** The rows `i` of the card `met` that are live and pass the filters. */
const selectPassing = (list) => sql`
  select product_id from card_index i
  where i.card_id = met.card_id and ${isLive('i', list)}
    and ${checkedInTurn([list.deal && sql`deal_id is not null`, ...filtersOf(list)])}`;

/** In order, the cards of the `run` and the `wanted` kind that belong in the list after a position. */
function selectRun(list, runs, position) {
  const { deal, order } = list;
  const isAhead = every([
    sql`${raw(runs.column)} = run.id and kind = wanted.kind and ${isContender(list)}`,
    position && isAfter(position, order),
  ]);
  const passes = checkedInTurn([
    (deal || order.variesByDeal) && isLive('i', list),
    ...filtersOf(list, runs),
  ]);
  const met = sql`
    select distinct on (sort_key, card_id) sort_key, card_id, kind
    from (
      select *, ${order.column} as sort_key from card_index where ${isAhead}
      ${inOrder(list)} ${READ_IN_PART}
    ) i
    where ${passes} ${inOrder(list)}`;
  if (!order.variesByDeal) return met;

  // A card is met under each of its prices, and counts under the one that shoppers pay.
  const isLowest = sql`not exists (${selectPassing(list)} and payable_vt < met.sort_key ${AS_WRITTEN})`;
  return sql`select * from (${met} ${READ_IN_PART}) met where ${checkedInTurn([isLowest])}`;
}

const productShown = (list) =>
  list.grouped
    ? sql`case when kind = 'single' then card_id else (
        ${selectPassing(list)}
        order by least(payable_vt, ${payableInSale(list)}), in_stock desc, product_id limit 1) end`
    : sql`card_id`;

/** The `card_id`, `sort_key` and `product_id` of the list's first `count` cards after a position. */
export function selectFirstCards(list, position, count) {
  const runs = runsOf(list);
  const size = opaque(count, 'integer');
  const otherKind = raw(list.grouped ? 'group' : 'variant');
  return sql`
    select sort_key, card_id, ${productShown(list)} as product_id
    from (
      select distinct firsts.*
      from (${runs.ids}) run, (values ('single'::card_kind), ('${otherKind}')) wanted (kind),
        lateral (${selectRun(list, runs, position)} limit ${size}) firsts
      where ${every([list.shopCheck])} ${inOrder(list)} limit ${size}
    ) met`;
}
