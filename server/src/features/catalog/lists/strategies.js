// Ways to find the ids and sort keys of one page. Each takes a list as page.js prepares it.
import sql from 'sql-template-tag';
import { categoryAndDescendants } from '../listing.js';
import {
  AS_WRITTEN,
  checkedInTurn,
  every,
  hasWords,
  isSampled,
  opaque,
  SAMPLE_RATE,
} from './fragments.js';
import { inShop } from './orders.js';

// Of n products with m matches, sorting reads m rows and walking about 25n/m. They meet at 5√n.
const BREAK_EVEN = sql`(
  select 5 * sqrt(greatest(reltuples, 100)) from pg_class where oid = 'product_index'::regclass)`;

const isAmong = (ids) =>
  ids && sql`exists (select from (${ids}) among where among.product_id = i.product_id)`;

// The shop is only checked: its own indexes would tempt the planner to read all of its products.
const matches = ({ wanted, among, shopId, checks }) =>
  every([wanted && hasWords(wanted), isAmong(among), checkedInTurn([inShop(shopId), ...checks])]);

function firstOf(rows, { order, wanted, among, checks, size }) {
  const isOwnKey = sql`sort_key = ${order.key}`;
  return sql`
    select product_id, sort_key from (${rows}) i
    where ${checkedInTurn([wanted && hasWords(wanted), ...checks, isAmong(among), isOwnKey])}
    limit ${size}`;
}

const firstSorted = ({ order, size }) =>
  sql`order by sort_key ${order.direction}, product_id ${order.direction} limit ${size}`;

/** Judged by a sample, whether walking is likely to be quicker than sorting. */
export function selectHasManyMatches(list) {
  const among =
    list.among &&
    sql`select * from (${list.among}) ids where ${isSampled(sql`shuffle_of(product_id)`)}`;
  return sql`
    select count(*) * ${SAMPLE_RATE} > ${BREAK_EVEN} as has_many_matches
    from product_index i where ${isSampled()} and ${matches({ ...list, among })}`;
}

export const sortMatches = (list) => sql`
  select * from (
    select product_id, ${list.order.key} as sort_key from product_index i
    where ${matches(list)} ${AS_WRITTEN}
  ) matches
  where ${every([list.order.isAfter(sql`sort_key`, list.position)])} ${firstSorted(list)}`;

/** Reads products in the wanted order until it has met a page of matches. */
export const walk = (list) => firstOf(list.order.walk(list), list);

/** Gives up if the matches lie further on, as generators do when the cheapest come first. */
export const walkBriefly = (list) =>
  firstOf(sql`select * from (${list.order.walk(list)}) i limit 4 * ${BREAK_EVEN}`, list);

/** Takes the first page of each category in a branch, and then the first page of those. */
export function mergeCategories(list) {
  const { order, position, categoryId, shopId } = list;
  const inCategory = order.walk({ position, where: sql`category_id = c.id` });
  return sql`
    select firsts.*
    from (${categoryAndDescendants(opaque(categoryId, 'bigint'))} and ${inShop(shopId)}) c,
      lateral (${firstOf(inCategory, list)}) firsts
    ${firstSorted(list)}`;
}
