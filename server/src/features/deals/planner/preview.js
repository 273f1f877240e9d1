// The shoppers' own queries, asked with another time.
import { readShopProducts } from '../../catalog/shopProducts.js';
import { searchProducts } from '../../search/search.js';
import { readLiveDeals } from '../liveDeals.js';

export const previewDeals = (db, shop, { at, ...query }) =>
  readLiveDeals(db, { ...query, shop }, new Date(at));

export function previewProducts(services, shop, { at, ...query }) {
  if (!query.q) return readShopProducts(services.db, shop, query, new Date(at));
  const sort = query.sort === 'name' ? 'relevance' : query.sort;
  return searchProducts(services, { ...query, shop, sort }, new Date(at));
}
