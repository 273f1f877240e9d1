// Which of a shop's products its owner's filters reach: for its list, its count and bulk edits.
import sql from 'sql-template-tag';
import { findMatches } from '../../search/engine/findMatches.js';
import { productIsInCategory, productIsSwitchedOn } from '../listing.js';
import { AS_WRITTEN, bigint, every } from '../lists/fragments.js';

const FEW_PAGES = 10;

const idArray = (ids) => sql`${`{${ids}}`}::bigint[]`;

/** A shelf is the products that share a category and a `visible` switch. This is a row `i`'s. */
export const SHELF = sql`(coalesce(i.category_id, 0), i.visible)`;

/** Selects the shelves that `category` and `hidden` leave, and how many `products` each has. */
export const selectShelves = (shopId, { category, hidden }) => sql`
  select coalesce(category_id, 0) as category_id, visible, sum(products) as products
  from product_counts counted
  where ${every([
    sql`business_id = ${bigint(shopId)} and deal_id is null`,
    category && productIsInCategory('counted', category),
    hidden && sql`not ${productIsSwitchedOn('counted')}`,
  ])}
  group by 1, 2`;

const isOnShelves = (shopId, filters) =>
  sql`${SHELF} in (select category_id, visible from (${selectShelves(shopId, filters)}) shelf)`;

/** A variant shares the photos of the others. */
const hasNoPhoto = (shopId) => sql`exists (
  select from products bare
  where id = i.product_id and business_id = ${bigint(shopId)} and image_urls = '{}'
    and (group_id is null or not exists (
      select from products where group_id = bare.group_id and image_urls <> '{}' ${AS_WRITTEN})))`;

/** The filters that shoppers lack, as conditions on a row `i` of product_index or card_index. */
export const checksOf = (shopId, { hidden, outOfStock, noPhoto }) => [
  outOfStock && sql`not i.in_stock`,
  hidden && isOnShelves(shopId, { hidden }),
  noPhoto && hasNoPhoto(shopId),
];

/** All of `ownProductFilters` but the text. */
export const passesFilters = (shopId, { ids, category, featured, ...others }) =>
  every([
    sql`i.business_id = ${shopId}`,
    ids && sql`i.product_id = any (${idArray(ids)})`,
    category && isOnShelves(shopId, { category }),
    featured && sql`i.featured`,
    ...checksOf(shopId, others),
  ]);

/** The ids of those that pass, if they are so few that a list would go far to fill a page. */
export async function findFewIds(db, shopId, query) {
  const few = FEW_PAGES * query.limit;
  const { ids } = await db.row(sql`
    select to_json(array(
      select product_id::text from product_index i
      where ${passesFilters(shopId, query)} limit ${few + 1}
    )) as ids`);
  return ids.length > few ? undefined : ids;
}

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

/** How many that is. */
export async function countOwnProducts(services, shopId, filters) {
  const { q, ids, featured, outOfStock, noPhoto } = filters;
  if (q) return (await findOwnProductIds(services, shopId, filters)).length;
  const { count } = await services.db.row(
    ids || featured || outOfStock || noPhoto
      ? sql`select count(*)::int from product_index i where ${passesFilters(shopId, filters)}`
      : sql`select coalesce(sum(products), 0) as count from (${selectShelves(shopId, filters)}) shelf`,
  );
  return count;
}
