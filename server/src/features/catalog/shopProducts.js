import sql, { empty } from 'sql-template-tag';
import { readPageByPrice } from '../search/resultPage.js';
import { productIsSwitchedOn, shopIdIsListed } from './listing.js';
import { bigint, moment } from './lists/fragments.js';
import { byName, byPrice } from './lists/orders.js';
import { readProductPage } from './lists/page.js';
import { readLiveSales, siftingFor } from './lists/sales.js';
import { andVariantOnDeal, productColumns, toListItem } from './products.js';

// A pick with a cheaper variant is shown as itself, since its price is not its group's "from".
const AND_IS_UNDERCUT = sql`, exists (
  select from products other
  where other.group_id = p.group_id and not other.featured and ${productIsSwitchedOn('other')}
    and other.price_vt is not null and (other.price_vt < p.price_vt) is not false
) as is_undercut`;

function readFromTables(db, list, { sort, language, inStock }, sales) {
  const sifting = siftingFor(sales, list);
  return readProductPage(db, {
    ...list,
    order: sort === 'name' ? byName(language) : byPrice(sort),
    deal: sifting ? undefined : list.deal,
    onlyInCategoryIds: sifting?.categoryIds,
    shopCheck: shopIdIsListed(bigint(list.shopId)),
    checks: [inStock && sql`i.in_stock`, sifting?.check, productIsSwitchedOn('i')],
  });
}

async function readFromMemory({ db, searchIndex }, list, { sort, inStock }) {
  const { shopId, categoryId, featured } = list;
  const index = await searchIndex.current(shopId);
  const { products } = index;
  const isWanted = ({ categories }) =>
    !categoryId || categories.some(({ id }) => id === categoryId);
  return readPageByPrice(db, index, {
    ...list,
    sort,
    sight: { shopId },
    shelves: new Set(index.shelves.ofShop(shopId).filter(isWanted)),
    passes: (slot) =>
      (!inStock || products.inStock[slot]) && (!featured || products.featured[slot]),
  });
}

/** A page of a shop's catalog as of `now`. `query` is what `catalogQuery` gives. */
export async function readShopProducts(services, shopId, query, now) {
  const { category: categoryId, deal, featured, grouped, sort, cursor, limit } = query;
  const columns = sql`
    ${productColumns(moment(now), bigint(shopId))} ${andVariantOnDeal(grouped, moment(now))}
    ${featured ? AND_IS_UNDERCUT : empty}`;
  const list = { columns, shopId, categoryId, deal, featured, grouped, now, cursor, limit };
  const isByPrice = sort !== 'name';
  const sales = isByPrice || deal ? await readLiveSales(services.db, shopId, now) : [];
  // No table holds a sale's prices, so none has them in order.
  const { items, nextCursor } =
    isByPrice && sales.length > 0
      ? await readFromMemory(services, list, query)
      : await readFromTables(services.db, list, query, sales);
  return {
    items: items.map((row) => toListItem(row, now, grouped && !row.isUndercut)),
    nextCursor,
  };
}
