// The shoppers' own queries, asked with another time.
import { readShopProducts } from '../../catalog/shopProducts.js';
import { searchProducts } from '../../search/search.js';
import { readLiveDeals } from '../liveDeals.js';

export const previewDeals = (db, shop, { at, ...query }) =>
  readLiveDeals(db, { ...query, shop }, new Date(at));

export function previewProducts(db, shop, { at, ...query }) {
  if (!query.q) return readShopProducts(db, shop, query, new Date(at));
  const sort = query.sort === 'name' ? 'relevance' : query.sort;
  return searchProducts(db, { ...query, shop, sort }, new Date(at));
}
