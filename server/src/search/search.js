import { fold } from '@lukluk/domain/text/fold';
import { isId } from '@lukluk/domain/validation/fields';
import sql from 'sql-template-tag';
import { productIsListed } from '../catalog/listing.js';
import { checkedInTurn, opaque } from '../catalog/lists/fragments.js';
import { byPrice, inShop } from '../catalog/lists/orders.js';
import { readListedPage } from '../catalog/shopProducts.js';
import { findListedShop } from '../catalog/shops.js';
import { wholeList } from '../db/paging.js';
import { byRelevance } from './relevance.js';
import { readMatches } from './slips.js';

const isInCategoryNamed = (name) => sql`i.category_id in (
  select id from categories where path_names @> array[${opaque(fold(name), 'text')}])`;

export async function searchProducts(db, { q, shop, category, sort, ...query }, now) {
  const shopId = !shop || isId(shop) ? shop : (await findListedShop(db, shop, now))?.id;
  if (shop && !shopId) return wholeList([]);

  const categoryId = isId(category) ? category : undefined;
  const inNamedCategory = category && !categoryId && isInCategoryNamed(category);
  return readMatches(db, q, {
    searched: [inShop(shopId), checkedInTurn([productIsListed('i')])],
    read(match) {
      const order = sort === 'relevance' ? byRelevance(match?.ranks) : byPrice(sort, now);
      const lookups = [match?.condition, inNamedCategory];
      return readListedPage(db, { ...query, shopId, categoryId, order, lookups }, now);
    },
  });
}
