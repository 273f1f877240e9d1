import sql from 'sql-template-tag';
import { readCursor, toPage } from '../../../plumbing/db/paging.js';
import { allOf, ofShop, underCategory } from '../../search/tsquery.js';
import { AS_WRITTEN, opaque } from './fragments.js';
import {
  mergeCategories,
  selectHasManyMatches,
  sortMatches,
  walk,
  walkBriefly,
} from './strategies.js';

const selectPage = (strategy, list) => sql`
  select product.*, sort_key from (${strategy(list)}) page, lateral (
    select ${list.columns} from products p join businesses b on b.id = p.business_id
    where p.id = page.product_id ${AS_WRITTEN}
  ) product`;

const readInOrder = (db, page, { direction }) =>
  db.rows(sql`${page} order by sort_key ${direction}, id ${direction}`, { prepared: true });

const readWith = (db, strategy, list) => readInOrder(db, selectPage(strategy, list), list.order);

async function sortOrWalk(db, list) {
  // Most lists have few matches, and for those one statement both judges and sorts.
  const sortedIfFew = sql`
    select * from (${selectHasManyMatches(list)}) sample
    left join lateral (${selectPage(sortMatches, list)} where not has_many_matches ${AS_WRITTEN}) page
      on true`;
  const rows = await readInOrder(db, sortedIfFew, list.order);
  if (!rows[0].hasManyMatches) return rows.filter(({ id }) => id !== null);
  const walked = await readWith(db, walkBriefly, list);
  return walked.length > list.limit ? walked : readWith(db, sortMatches, list);
}

/** Every way gives the same rows. The choice only decides how many others are read. */
function readRows(db, list) {
  const { shopId, categoryId, wanted, among, order } = list;
  if (!wanted && !among) {
    if (!categoryId) return readWith(db, walk, list);
    if (order.isIndexedByCategory) return readWith(db, mergeCategories, list);
  }
  const place = categoryId ? underCategory(categoryId) : wanted && shopId && ofShop(shopId);
  return sortOrWalk(db, place ? { ...list, wanted: allOf([wanted, place]) } : list);
}

/**
 * A page of products, found without reading many more.
 *
 * @param {object} list
 * @param {object} list.columns what to select of the product `p` and its shop `b`
 * @param {object} list.order see orders.js
 * @param {string} [list.shopId]
 * @param {string} [list.categoryId]
 * @param {string} [list.wanted] a query from search/tsquery.js
 * @param {object} [list.among] a statement that selects each `product_id` that may be on the page
 * @param {object[]} list.checks conditions on the row `i` of product_index; falsy ones are skipped
 */
export async function readProductPage(db, list) {
  const rows = await readRows(db, {
    ...list,
    position: readCursor(list.cursor, list.order.positionSchema),
    size: opaque(list.limit + 1, 'integer'),
  });
  return toPage(rows, list.limit, (row) => ({ key: row.sortKey, id: row.id }));
}
