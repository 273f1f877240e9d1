// The index's products as shoppers get them. twins.test.js holds them equal to catalog/products.js'.
import { priceAt } from '@lukluk/domain/deals/prices';
import maxBy from 'lodash/maxBy.js';
import { isInSight } from './engine/lookUp.js';
import { OWN_FIELDS } from './index/catalogIndex.js';
import { pricesAt } from './pricesAt.js';

/** Gives the products as of `now`: by id, or for an entry of a result page. */
export function productsAt(now, index) {
  const { products, shelves } = index;
  const { ownDeals, sales } = pricesAt(now, index);

  function productOf(slot) {
    const { shopId, categoryId } = products.shelf[slot];
    const shop = shelves.shops.get(shopId).summary;
    const priceVt = products.priceVt[slot];
    const deals = ownDeals(slot)
      .concat(sales(slot))
      .sort((a, b) => a.id - b.id);
    const { dealPriceVt, payableVt } = priceAt({ priceVt, deals }, shop, now);
    const product = {
      id: String(products.id[slot]),
      businessId: shopId,
      categoryId,
      imageUrls: JSON.parse(products.imageUrlsJson[slot]),
      group: products.group[slot]?.summary ?? null,
      optionValues: products.optionValues[slot],
      dealPriceVt,
      payableVt,
      deals,
      shop,
    };
    for (const field of OWN_FIELDS) product[field] = products[field][slot];
    return product;
  }

  function variantOnDeal(leader) {
    const lastEndOf = (slot) => maxBy(ownDeals(slot), 'endsAt')?.endsAt;
    const isOffered = (slot) =>
      slot !== leader && products.inStock[slot] && products.shelf[slot].listed;
    const slot = maxBy(products.group[leader].slots.filter(isOffered), lastEndOf);
    if (slot === undefined) return undefined;
    const { id, priceVt, deals } = productOf(slot);
    return { id, priceVt, deals };
  }

  function listItemOf({ slot, match, standsForGroup }) {
    const item = productOf(slot);
    item.match = match;
    if (standsForGroup && item.group?.variantCount > 1)
      Object.assign(item, { standsForGroup, variantOnDeal: variantOnDeal(slot) });
    return item;
  }

  /** Undefined if it is out of sight, or has been deleted. */
  function productWithId(id, sight) {
    const slot = index.slotOf(id);
    return slot !== undefined && isInSight(products.shelf[slot], sight)
      ? productOf(slot)
      : undefined;
  }

  return { productWithId, listItemOf };
}
