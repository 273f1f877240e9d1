import sql from 'sql-template-tag';
import { shelvesUnder } from '../search/categoryFilter.js';
import { productsAt } from '../search/productsAt.js';
import { pickPageByPrice } from '../search/resultPage.js';
import { productIsSwitchedOn, shopIdIsListed } from './listing.js';
import { bigint, moment } from './lists/fragments.js';
import { byName, byPrice } from './lists/orders.js';
import { readProductPage } from './lists/page.js';
import { readLiveSales, siftingFor } from './lists/sales.js';
import { andVariantOnDeal, productColumns, toListItem } from './products.js';

async function readFromTables(db, list, sales) {
  const { shopId, sort, language, inStock, grouped, now } = list;
  const sifting = siftingFor(sales, list);
  const { items, nextCursor } = await readProductPage(db, {
    ...list,
    columns: sql`${productColumns(moment(now), bigint(shopId))} ${andVariantOnDeal(grouped, moment(now))}`,
    order: sort === 'name' ? byName(language) : byPrice(sort),
    deal: sifting ? undefined : list.deal,
    onlyInCategoryIds: sifting?.categoryIds,
    shopCheck: shopIdIsListed(bigint(shopId)),
    checks: [inStock && sql`i.in_stock`, sifting?.check, productIsSwitchedOn('i')],
  });
  return { items: items.map((row) => toListItem(row, now, grouped)), nextCursor };
}

function pickFromMemory(index, list) {
  const { shopId, categoryId, now } = list;
  const { items, nextCursor } = pickPageByPrice(index, {
    ...list,
    sight: { shopId },
    shelves: categoryId && shelvesUnder(index, shopId, categoryId),
  });
  return { items: items.map(productsAt(now, index).listItemOf), nextCursor };
}

/** A pick with a cheaper variant is shown as itself, since its price is not its group's "from". */
const asPick = (item) =>
  (item.group?.lowestUnpickedVt ?? Infinity) < (item.priceVt ?? Infinity)
    ? { ...item, standsForGroup: undefined, variantOnDeal: undefined }
    : item;

/** A page of a shop's catalog as of `now`. `query` is what `catalogQuery` gives. */
export async function readShopProducts({ db, searchIndex }, shopId, query, now) {
  const list = { ...query, shopId, categoryId: query.category, now };
  const isByPrice = list.sort !== 'name';
  const sales = isByPrice || list.deal ? await readLiveSales(db, shopId, now) : [];
  // No table holds a sale's prices, so none has them in order.
  const page =
    isByPrice && sales.length > 0
      ? await searchIndex.readCurrent(shopId, (index) => pickFromMemory(index, list))
      : await readFromTables(db, list, sales);
  return list.featured ? { ...page, items: page.items.map(asPick) } : page;
}
