import sql from 'sql-template-tag';
import { shelvesUnder } from '../../search/categoryFilter.js';
import { readResultPage } from '../../search/resultPage.js';
import { productIsListed } from '../listing.js';
import { byName } from '../lists/orders.js';
import { readProductPage } from '../lists/page.js';
import { ownProductColumns } from './products.js';

const listByName = (db, shopId, { category, hidden, outOfStock, ids, language, cursor, limit }) =>
  readProductPage(db, {
    columns: ownProductColumns,
    order: byName(language),
    shopId,
    categoryId: category,
    ids,
    checks: [outOfStock && sql`not i.in_stock`, hidden && sql`not ${productIsListed('i')}`],
    cursor,
    limit,
  });

async function listByRelevance({ db, searchIndex }, shopId, query) {
  const { q, category, hidden, outOfStock, ids, cursor, limit } = query;
  const index = await searchIndex.current(shopId);
  const { id, shelf, inStock } = index.products;
  const wantedIds = ids && new Set(ids.map(Number));
  return readResultPage(db, index, {
    text: q,
    sight: { shopId, withUnlisted: true },
    shelves: category && shelvesUnder(index, shopId, category),
    passes: (slot) =>
      !(outOfStock && inStock[slot]) &&
      !(hidden && shelf[slot].listed) &&
      (!wantedIds || wantedIds.has(id[slot])),
    sort: 'relevance',
    columns: ownProductColumns,
    cursor,
    limit,
  });
}

/** A page of all the shop's products, hidden ones too: by name, or by relevance to `q`. */
export const readOwnProducts = (services, shopId, query) =>
  query.q ? listByRelevance(services, shopId, query) : listByName(services.db, shopId, query);
