import sql from 'sql-template-tag';
import { readCursor, toPage } from '../../db/paging.js';
import { productIsInCategory } from '../listing.js';
import { opaque } from './fragments.js';
import {
  mergeCategories,
  selectHasManyMatches,
  sortMatches,
  walk,
  walkBriefly,
} from './strategies.js';

const PREPARED = { prepared: true };

const readWith = (db, strategy, list) =>
  db.rows(
    sql`
      select product.*, sort_key from (${strategy(list)}) page, lateral (
        select ${list.columns} from products p join businesses b on b.id = p.business_id
        where p.id = page.product_id limit 1
      ) product
      order by sort_key ${list.order.direction}, product_id ${list.order.direction}`,
    PREPARED,
  );

async function walkOrSort(db, list) {
  const { hasManyMatches } = await db.row(selectHasManyMatches(list), PREPARED);
  const walked = hasManyMatches ? await readWith(db, walkBriefly, list) : [];
  return walked.length > list.limit ? walked : readWith(db, sortMatches, list);
}

/** Every way gives the same rows. The choice only decides how many others are read. */
function readRows(db, list) {
  const { lookups, categoryId, order } = list;
  if (!categoryId) return lookups.length > 0 ? walkOrSort(db, list) : readWith(db, walk, list);
  if (lookups.length === 0 && order.isIndexedByCategory) return readWith(db, mergeCategories, list);
  const inCategory = productIsInCategory('i', opaque(categoryId, 'bigint'));
  return walkOrSort(db, { ...list, lookups: [inCategory, ...lookups] });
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
 * @param {object[]} list.checks conditions that are tested on each row
 */
export async function readProductPage(db, list) {
  const rows = await readRows(db, {
    ...list,
    lookups: list.lookups.filter(Boolean),
    position: readCursor(list.cursor, list.order.positionSchema),
    size: opaque(list.limit + 1, 'integer'),
  });
  return toPage(rows, list.limit, (row) => ({ key: row.sortKey, id: row.id }));
}
