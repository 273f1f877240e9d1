// Finds one page of product_index without reading much more than that page.
import { id } from '@lukluk/domain/validation/fields';
import sql from 'sql-template-tag';
import { z } from 'zod';
import { readCursor, toPage } from '../../db/paging.js';
import { categoryAndDescendants, productIsInCategory } from '../listing.js';
import { checkedInTurn, every, opaque } from './fragments.js';
import { inShop } from './orders.js';

// Of n products with m matches, sorting reads m rows and walking about 25n/m. They meet near 5√n.
const timesRootOfSize = (factor) => sql`(
  select (${factor}::int * sqrt(greatest(reltuples, 1)))::int
  from pg_class where oid = 'product_index'::regclass)`;
const MOST_TO_SORT = timesRootOfSize(4);
const MOST_TO_WALK = timesRootOfSize(20);

const firstOf = (walk, { order, checks, size }) => sql`
  select product_id, sort_key from (${walk}) i
  where ${checkedInTurn([...checks, sql`sort_key = ${order.key}`])} limit ${size}`;

const sorted = ({ order, size }) =>
  sql`order by sort_key ${order.direction}, product_id ${order.direction} limit ${size}`;

function mergeCategories(list) {
  const { order, position, categoryId, shopId, checks } = list;
  const walk = order.walk({ position, where: sql`category_id = c.id` });
  return sql`
    select firsts.* from (${categoryAndDescendants(opaque(categoryId, 'bigint'))}) c,
    lateral (${firstOf(walk, { ...list, checks: [inShop(shopId), ...checks] })}) firsts
    ${sorted(list)}`;
}

/**
 * Few matches are sorted. Among many, a walk in the wanted order soon meets a page of them; if it
 * does not, they are sorted after all. PostgreSQL reads `matches` only as far as it is asked to.
 */
function sortOrWalk(list, lookups) {
  const { order, position, shopId, checks, size } = list;
  const walk = sql`${order.walk({ shopId, position })} limit ${MOST_TO_WALK}`;
  return sql`
    with matches as materialized (
      select product_id, ${order.key} as sort_key from product_index i
      where ${every([inShop(shopId), ...lookups, checkedInTurn(checks)])}
    ), walked as materialized (
      select * from (${firstOf(walk, { ...list, checks: [...lookups, ...checks] })}) firsts
      where exists (select from matches offset ${MOST_TO_SORT})
    )
    select * from walked where (select count(*) from walked) = ${size}
    union all (
      select * from matches
      where ${every([sql`(select count(*) from walked) < ${size}`, order.isAfter(sql`sort_key`, position)])}
      ${sorted(list)}
    )`;
}

function selectPage(list) {
  const { order, position, shopId, categoryId } = list;
  const lookups = list.lookups.filter(Boolean);
  if (lookups.length === 0 && !categoryId) return firstOf(order.walk({ shopId, position }), list);
  if (lookups.length === 0 && order.isIndexedByCategory) return mergeCategories(list);
  const inCategory = categoryId && productIsInCategory('i', opaque(categoryId, 'bigint'));
  return sortOrWalk(list, [inCategory, ...lookups]);
}

/**
 * A page of products. Conditions are on the row `i` of product_index, and falsy ones are left out.
 *
 * @param {object} list
 * @param {object} list.columns what to select of the product `p` and its shop `b`
 * @param {object} list.order see orders.js
 * @param {string} [list.shopId]
 * @param {string} [list.categoryId]
 * @param {object[]} list.lookups conditions whose matches an index can find
 * @param {object[]} list.checks conditions that most products meet
 */
export async function readProductPage(db, { columns, cursor, limit, ...list }) {
  const { keySchema, direction } = list.order;
  const position = cursor && readCursor(cursor, z.object({ key: keySchema, id }));
  const page = selectPage({ ...list, position, size: opaque(limit + 1, 'integer') });
  const rows = await db.rows(
    sql`
      select product.*, sort_key from (${page}) page, lateral (
        select ${columns} from products p join businesses b on b.id = p.business_id
        where p.id = page.product_id limit 1
      ) product
      order by sort_key ${direction}, product_id ${direction}`,
    { prepared: true },
  );
  return toPage(rows, limit, (row) => ({ key: row.sortKey, id: row.id }));
}
