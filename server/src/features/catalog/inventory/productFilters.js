// Which of a shop's products its owner's filters reach: for its list, its count and bulk edits.
import sql from 'sql-template-tag';
import { findMatches } from '../../search/engine/findMatches.js';
import { productIsInCategory, productIsSwitchedOn } from '../listing.js';
import { bigint, every } from '../lists/fragments.js';

const idArray = (ids) => sql`${`{${ids}}`}::bigint[]`;

/** The filters that no list has an index for, as conditions on a row `i` of product_index. */
export const checksOf = (shopId, { hidden, outOfStock, noPhoto }) => [
  outOfStock && sql`not i.in_stock`,
  hidden && sql`not ${productIsSwitchedOn('i')}`,
  // A variant shares the photos of the others.
  noPhoto &&
    sql`i.product_id not in (
      with pictured as (
        select id, group_id from products
        where business_id = ${bigint(shopId)} and image_urls <> '{}')
      select id from pictured
      union all select id from products where group_id in (select group_id from pictured))`,
];

/** All of `ownProductFilters` but the text. */
export const passesFilters = (shopId, filters) =>
  every([
    sql`i.business_id = ${shopId}`,
    filters.ids && sql`i.product_id = any (${idArray(filters.ids)})`,
    filters.category && productIsInCategory('i', filters.category),
    filters.featured && sql`i.featured`,
    ...checksOf(shopId, filters),
  ]);

async function readPassingIds(db, shopId, filters, matchingIds) {
  if (matchingIds?.length === 0) return [];
  const { ids } = await db.row(sql`
    select coalesce(json_agg(product_id::text order by product_id), '[]') as ids
    from product_index i
    where ${every([passesFilters(shopId, filters), matchingIds && sql`product_id = any (${idArray(matchingIds)})`])}`);
  return ids;
}

async function findMatchingIds(searchIndex, text, sight, rank) {
  const index = await searchIndex.current(sight.shopId);
  const { full, near } = findMatches(index, text, { ...sight, withUnlisted: true });
  return (rank === 'full' ? full : near()).map((slot) => index.products.id[slot]);
}

/** The `ids` that the list shows for a text, and how they `match`: near only if none is full. */
export async function findShownIds({ db, searchIndex }, shopId, filters) {
  for (const match of ['full', 'near']) {
    const matching = await findMatchingIds(searchIndex, filters.q, { shopId }, match);
    const ids = await readPassingIds(db, shopId, filters, matching);
    if (ids.length > 0 || match === 'near') return { ids, match };
  }
}

/** What "all that match" reaches. A text counts only where it is met in full, and as it was typed. */
export async function findOwnProductIds({ db, searchIndex }, shopId, filters) {
  const matching = filters.q
    ? await findMatchingIds(searchIndex, filters.q, { shopId, isStrict: true }, 'full')
    : undefined;
  return readPassingIds(db, shopId, filters, matching);
}
