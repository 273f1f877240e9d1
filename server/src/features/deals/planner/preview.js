// The shoppers' own queries, asked with another time.
import sql from 'sql-template-tag';
import { wholeList } from '../../../plumbing/db/paging.js';
import { productIsListed } from '../../catalog/listing.js';
import { productColumns, toProduct } from '../../catalog/products.js';
import { readShopProducts } from '../../catalog/shopProducts.js';
import { searchProducts } from '../../search/search.js';
import { readLiveDeals } from '../liveDeals.js';

export const previewDeals = (db, shop, { at, ...query }) =>
  readLiveDeals(db, { ...query, shop }, new Date(at));

export function previewProducts(services, shop, { at, ...query }) {
  if (!query.q) return readShopProducts(services, shop, query, new Date(at));
  const sort = query.sort === 'name' ? 'relevance' : query.sort;
  return searchProducts(services, { ...query, shop, sort }, new Date(at));
}

export async function previewChosenProducts(db, shop, { at, ids }) {
  const then = new Date(at);
  const rows = await db.rows(sql`
    select ${productColumns(then)}, ${productIsListed('p')} as listed
    from products p where p.business_id = ${shop} and p.id = any(${ids})`);
  return wholeList(rows.map((row) => toProduct(row, then)));
}
