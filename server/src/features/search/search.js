import { isId } from '@lukluk/domain/validation/fields';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedShop } from '../catalog/shops.js';
import { shelvesOfCategory } from './categoryFilter.js';
import { productsAt } from './productsAt.js';
import { pickResultPage } from './resultPage.js';

function pageOf(index, shopId, query, now) {
  const { q, category, deal, inStock, grouped, sort, cursor, limit } = query;
  const page = pickResultPage(index, {
    text: q,
    sight: { shopId },
    shelves: category ? shelvesOfCategory(index, category, shopId) : undefined,
    deal,
    inStock,
    sort,
    grouped,
    nearFollowsFull: sort === 'relevance',
    now,
    cursor,
    limit,
  });
  return { ...page, items: page.items.map(productsAt(now, index).listItemOf) };
}

/** A page of the listed products that match, priced as of `now`. */
export async function searchProducts({ db, searchIndex }, query, now) {
  const { shop } = query;
  const shopId = !shop || isId(shop) ? shop : (await findListedShop(db, shop, now))?.id;
  if (shop && !shopId) return wholeList([]);
  return searchIndex.readCurrent(shopId, (index) => pageOf(index, shopId, query, now));
}
