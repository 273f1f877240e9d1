import { wordsOf } from '@lukluk/domain/text/fold';
import { isId } from '@lukluk/domain/validation/fields';
import { readShopProducts } from '../catalog/shopProducts.js';
import { requireListedShop } from '../catalog/shops.js';

export async function searchProducts(db, { q, shop, category, ...query }, now) {
  const shopId = shop && (await requireListedShop(db, shop, now)).id;
  const words = wordsOf(q).map((word) => `%${word}%`);
  const filters = { ...query, words, category: isId(category) && category };
  return readShopProducts(db, shopId, filters, now);
}
