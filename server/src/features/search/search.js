import { isId } from '@lukluk/domain/validation/fields';
import { wholeList } from '../../plumbing/db/paging.js';
import { productIsListed } from '../catalog/listing.js';
import { byPrice } from '../catalog/lists/orders.js';
import { readListedPage } from '../catalog/shopProducts.js';
import { findListedShop } from '../catalog/shops.js';
import { byRelevance } from './relevance.js';
import { readMatches } from './slips.js';
import { allOf, underCategoryNamed } from './tsquery.js';

export async function searchProducts(db, { q, shop, category, sort, ...query }, now) {
  const shopId = !shop || isId(shop) ? shop : (await findListedShop(db, shop, now))?.id;
  if (shop && !shopId) return wholeList([]);

  const categoryId = isId(category) ? category : undefined;
  const inNamedCategory = category && !categoryId && underCategoryNamed(category);
  return readMatches(db, q, {
    shopId,
    mayBeSeen: productIsListed('i'),
    read(match) {
      const order = sort === 'relevance' ? byRelevance(match?.ranks) : byPrice(sort, now);
      const wanted = allOf([match?.wanted, inNamedCategory]);
      return readListedPage(db, { ...query, shopId, categoryId, order, wanted }, now);
    },
  });
}
