import sql from 'sql-template-tag';
import { dealIsLive, productIsListed } from './listing.js';
import { every, opaque } from './lists/fragments.js';
import { byName, byPrice, inShop } from './lists/orders.js';
import { readProductPage } from './lists/page.js';
import { productColumns, toProduct } from './products.js';

const selectOnDeal = ({ deal, shopId }, instant) => sql`
  select product_id from deal_prices dp
  where ${every([
    dealIsLive('dp', instant),
    inShop(shopId),
    deal !== 'any' && sql`dp.deal_id = ${opaque(deal, 'bigint')}`,
  ])}`;

/** A page of products as shoppers get them. It adds `deal` and `inStock` to `readProductPage`. */
export async function readListedPage(db, list, now) {
  const instant = opaque(now, 'timestamptz');
  const { items, nextCursor } = await readProductPage(db, {
    ...list,
    columns: productColumns(instant),
    among: list.deal && selectOnDeal(list, instant),
    checks: [list.inStock && sql`i.in_stock`, productIsListed('i')],
  });
  return { items: items.map((row) => toProduct(row, now)), nextCursor };
}

/** A page of a shop's catalog as of `now`. `query` is what `catalogQuery` gives. */
export function readShopProducts(db, shopId, { category, sort, language, ...query }, now) {
  const order = sort === 'name' ? byName(language) : byPrice(sort, now);
  return readListedPage(db, { ...query, shopId, categoryId: category, order }, now);
}
