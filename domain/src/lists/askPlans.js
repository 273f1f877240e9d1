// From a wanted list and a shop's matches to the request that the shop will get.
import { DELIVERY_METHODS, deliveryBy } from '../businesses/delivery.js';
import { isCloseFit } from '../matching/fits.js';
import { bestBundleSaving, documentTotals } from '../money/pricing.js';
import { packsNeeded } from '../names/comparePacks.js';
import { asSold } from '../names/unitPacks.js';
import { MAX_QUANTITY } from '../quotes/limits.js';
import { nameIn } from '../text/languages.js';
import { replacedBy } from './askedSoFar.js';

/** How many of a product make up an item, going by their sizes. Null where these cannot be compared. */
export function workedOutQty(item, match) {
  const qty = isCloseFit(match)
    ? item.qty
    : packsNeeded(item.qty, nameIn('en', asSold(item)), nameIn('en', asSold(match)));
  return qty <= MAX_QUANTITY ? qty : null;
}

const givenQty = (item, { qty, forQty }) =>
  Math.min(MAX_QUANTITY, Math.ceil((qty * item.qty) / forQty));

/**
 * How one shop is asked for an item: for `qty` of a `match`, or else by name, which cannot be wrong.
 * Only a sure match is taken unasked, and none until its quantity is known.
 */
export function planLine(item, matches, pick) {
  // A product that was picked may have sold out since.
  const picked = matches.find(({ productId, fit }) =>
    pick ? productId === pick.productId : fit === 'sure',
  );
  const qty = picked && (pick?.qty ? givenQty(item, pick) : workedOutQty(item, picked));
  return {
    item,
    matches,
    picked,
    match: qty ? picked : undefined,
    qty: qty || item.qty,
    isUnsure: picked ? !qty : !pick && matches.length > 0,
  };
}

/** Each method that any of the shops offers, as `{ method, shopCount }`. */
export const methodsAmong = (shops) =>
  DELIVERY_METHODS.map((method) => ({
    method,
    shopCount: shops.filter((shop) => deliveryBy(shop, method)).length,
  })).filter(({ shopCount }) => shopCount > 0);

/** The list's method while any of the shops offers it. An only method needs no choosing. */
export function listMethod({ details: { deliveryMethod } }, shops) {
  const methods = methodsAmong(shops).map(({ method }) => method);
  if (!deliveryMethod && methods.length === 1) return methods[0];
  return methods.find((method) => method === deliveryMethod);
}

function lineToAsk({ item, match, qty }, language) {
  if (!match) return { name: nameIn(language, item), qty };
  const line = { productId: match.productId, unitPriceVt: match.unitPriceVt, qty };
  return { ...line, savingVt: bestBundleSaving(line, match.bundles) };
}

/** Stockists with their `totals` and `delivery`. One that `lacksMethod` has none until it is chosen. */
export function planAsks(list, stockists) {
  const method = listMethod(
    list,
    stockists.map(({ shop }) => shop),
  );
  return stockists.map(({ shop, lines }) => {
    const lacksMethod = Boolean(method) && !deliveryBy(shop, method);
    const delivery = deliveryBy(shop, lacksMethod ? list.otherMethods[shop.id] : method);
    const document = {
      lines: lines.map((line) => lineToAsk(line, 'en')),
      deliveryFeeVt: delivery?.feeVt,
    };
    return { shop, lines, lacksMethod, delivery, totals: documentTotals(document, shop) };
  });
}

/** A row that has gone, or that two items have come to share, stands for none. */
function lineIdsOf(items, { rows }) {
  const rowOfLine = new Map(rows.flatMap((row) => row.map((lineId) => [lineId, row])));
  const unclaimed = new Set(rows);
  return items.map(({ lineId }) => (unclaimed.delete(rowOfLine.get(lineId)) ? lineId : null));
}

/** The body of `askShops` that sends `plans`. Every shop gets every line, and the same details. */
export function toAskedShops(list, plans, asked, language) {
  const neededBy = list.details.neededBy || null;
  const toAsk = ({ shop, lines, delivery, totals }) => ({
    request: {
      ...list.details,
      neededBy,
      businessId: shop.id,
      deliveryMethod: delivery.method,
      lines: lines.map((line) => lineToAsk(line, language)),
      requestedTotalVt: totals.totalVt,
      requestedVatVt: totals.vatVt,
    },
    matches: lines.map(({ item, qty }, at) => ({ item: at, sameAmount: qty !== item.qty })),
  });
  return {
    ...asked.joins,
    name: list.name,
    neededBy,
    items: list.items.map(({ nameEn, nameFr, qty }) => ({ nameEn, nameFr, qty })),
    itemLineIds: lineIdsOf(list.items, asked),
    asks: plans.map(toAsk),
    replacesRequestIds: replacedBy(
      asked,
      plans.map(({ shop }) => shop.id),
    ).map(({ id }) => id),
    onlyNewShops: true,
  };
}
