import sql from 'sql-template-tag';
import { productIsListed } from './listing.js';
import { opaque } from './lists/fragments.js';
import { byName, byPrice } from './lists/orders.js';
import { readProductPage } from './lists/page.js';
import { productColumns, toListItem } from './products.js';

/** A page of a shop's catalog as of `now`. `query` is what `catalogQuery` gives. */
export async function readShopProducts(db, shopId, query, now) {
  const { category, deal, inStock, featured, grouped, sort, language, cursor, limit } = query;
  const { items, nextCursor } = await readProductPage(db, {
    columns: productColumns(opaque(now, 'timestamptz')),
    order: sort === 'name' ? byName(language) : byPrice(sort, now),
    shopId,
    categoryId: category,
    deal,
    featured,
    grouped,
    checks: [inStock && sql`i.in_stock`, productIsListed('i')],
    now,
    cursor,
    limit,
  });
  return { items: items.map((row) => toListItem(row, now, grouped)), nextCursor };
}
