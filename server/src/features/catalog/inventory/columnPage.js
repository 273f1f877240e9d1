// A page of the owner's list by any of its columns.
import { id, isStorable } from '@lukluk/domain/validation/fields';
import sql, { join, raw } from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { AS_WRITTEN, checkedInTurn, READ_IN_PART, WITH_PRODUCT } from '../lists/fragments.js';
import { COLUMN_ORDERS } from './columnOrders.js';
import { findFewIds, passesFilters } from './productFilters.js';

// A row's `place` is its run's rank. Blanks have none, and take the `last` of the way they are read.
const [LOWEST, HIGHEST] = ['', '\u{10ffff}'];
const UP = { direction: sql`asc`, beyond: sql`>`, first: LOWEST, last: HIGHEST };
const DOWN = { direction: sql`desc`, beyond: sql`<`, first: HIGHEST, last: LOWEST };

const storable = z.string().refine(isStorable);
const positionIn = (sort) => z.tuple([z.literal(sort), storable, storable, id]);

/** The first products of each run that are rows by themselves. */
function selectFromIndex({ shopId, query, order, way, after }) {
  const { direction, beyond, first, last } = way;
  const start = sql`
    case place when ${after.place} then ${after.key} else ${first} end,
    case place when ${after.place} then ${after.id}::bigint else 0 end`;
  const inOrder = sql`order by key ${direction}, id ${direction}`;
  const isWanted = checkedInTurn([
    query.grouped && sql`i.card_id = i.product_id`,
    passesFilters(shopId, query),
  ]);
  return sql`
    select place, firsts.* from runs run, coalesce(rank collate "C", ${last}) place, lateral (
      select key, id, id from (
        select i.*, ${order.key} as key, ${order.id} as id from ${order.products}
        where ${order.isInRun} and (${order.key}, ${order.id}) ${beyond} (${start})
        ${inOrder} ${READ_IN_PART}
      ) i
      where ${isWanted} ${inOrder} limit ${query.limit + 1}
    ) firsts
    where not ${after.place} ${beyond} place`;
}

/** Every row of the products `p` that meet a condition. A group's shows its cheapest variant. */
const selectAddedUp = ({ shopId, query, order, way, after }, condition) => sql`
  select * from (
    select coalesce(${order.groupRank}, ${way.last}) collate "C" as place, ${order.groupKey} as key, row_id,
      (min(array[p.price_vt, p.id]))[2]
    from product_index i join products p on p.id = i.product_id,
      lateral (select ${raw(query.grouped ? 'i.card_id' : 'p.id')} as row_id) r
    where p.business_id = ${shopId} and ${condition} and ${passesFilters(shopId, query)}
    group by row_id ${AS_WRITTEN}
  ) added_up
  where (place, key, row_id) ${way.beyond} (${after.place}, ${after.key}, ${after.id})`;

const isVariantIn = (shopId) =>
  sql`p.group_id = any (array(select id from product_groups where business_id = ${shopId}))`;

/** Blank cells come last in both directions. */
export async function readByColumn(db, shopId, asked, columns) {
  const { sort, grouped, cursor, limit } = asked;
  const query = { ...asked, ids: asked.ids ?? (await findFewIds(db, shopId, asked)) };
  const way = sort.startsWith('-') ? DOWN : UP;
  const order = COLUMN_ORDERS[sort.replace('-', '')](shopId, query);
  const [, place = way.first, key = way.first, id = 0] = readCursor(cursor, positionIn(sort)) ?? [];
  const list = { shopId, query, order, way, after: { place, key, id } };
  // No index holds groups, whose cells depend on the variants that pass. Nor prices, since the
  // shoppers' order serves most lists by price.
  const parts =
    query.ids || sort.endsWith('price')
      ? [selectAddedUp(list, sql`true`)]
      : [selectFromIndex(list), grouped && selectAddedUp(list, isVariantIn(shopId))];
  const { direction } = way;
  const inOrder = sql`order by place ${direction}, sort_key ${direction}, row_id ${direction}`;
  const rows = await db.rows(sql`
    with runs as materialized (${order.runs})
    select ${columns}, place, sort_key, row_id
    from (
      select * from (${join(parts.filter(Boolean), ' union all ')})
        found (place, sort_key, row_id, product_id)
      ${inOrder} limit ${limit + 1}
    ) page ${WITH_PRODUCT} ${inOrder}`);
  return toPage(rows, limit, (row) => [sort, row.place, row.sortKey, row.rowId]);
}
