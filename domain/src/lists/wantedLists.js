// What a shopper wants, before any shop is asked, and the places that such a list can start from.
import { chosenDelivery } from '../cart/review.js';
import { chosenIn } from '../comparisons/choice.js';
import { compareOffers } from '../comparisons/compare.js';
import { wantedRows } from '../comparisons/pricedRows.js';
import { missingFrom } from '../comparisons/purchases.js';
import { withPackInName } from '../names/unitPacks.js';
import { MAX_ITEM_NAME_LENGTH } from '../quotes/limits.js';
import { readItem } from './readList.js';

/**
 * @typedef {object} Pick What the shopper chose for an item at one shop.
 * @property {?string} productId null to ask by name
 * @property {number} [qty] of the product, where it cannot be worked out from the sizes
 * @property {number} [forQty] how many of the item that `qty` makes up
 *
 * @typedef {object} WantedItem
 * @property {number} id within its list
 * @property {number} qty
 * @property {?string} nameEn typed words go here, whatever their language
 * @property {?string} nameFr
 * @property {?string} unit the selling unit of the product that it came from
 * @property {Object<string, Pick>} picks by shop
 * @property {string[]} productIds those that it came from, which are among its matches
 * @property {?string} lineId a line that stands for it in a request that was sent
 * @property {?{ shopId, productId, qty }} cartLine what leaves the cart once that shop is asked
 * @property {?{ qty, name }} [otherReading] if its name's last number is how many, until that is settled
 *
 * @typedef {object} WantedList
 * @property {string} name
 * @property {WantedItem[]} items
 * @property {string[]} skipped pasted lines that were taken for no item
 * @property {object} details the delivery, note, day and buyer, which every shop gets
 * @property {Object<string, string>} otherMethods by shop, for one that lacks the list's method
 * @property {?string[]} tickedIds the shops to ask, or null to take those that are suggested
 * @property {{ town, firstIds, exceptIds }} suggests where to look, and shops to tick or to pass over
 * @property {?({ comparisonId } | { requestId })} sentAs where its requests so far are found
 */

const NO_DETAILS = {
  deliveryMethod: null,
  deliveryAddress: '',
  neededBy: '',
  note: '',
  organisation: '',
  orderNumber: '',
};

/** @returns {WantedList} */
export const emptyList = (town = '') => ({
  name: '',
  items: [],
  skipped: [],
  details: NO_DETAILS,
  otherMethods: {},
  tickedIds: null,
  suggests: { town, firstIds: [], exceptIds: [] },
  sentAs: null,
});

/** A shop that is asked by name must read the pack too. */
function namesWithPack(item) {
  const { nameEn, nameFr } = withPackInName(item);
  const fitted = (name, bare) => (name?.length > MAX_ITEM_NAME_LENGTH ? bare : name);
  return { nameEn: fitted(nameEn, item.nameEn), nameFr: fitted(nameFr, item.nameFr) };
}

/** @returns {WantedItem} */
export const wantedItem = (
  { qty, nameEn, nameFr = null, unit = null, picks = {}, lineId = null, cartLine = null },
  id,
) => ({
  id,
  qty,
  ...namesWithPack({ nameEn, nameFr, unit }),
  unit,
  picks,
  productIds: Object.values(picks).map(({ productId }) => productId),
  lineId,
  cartLine,
});

/** Each detail from the first of some cart groups or requests that has it. */
const detailsOf = (sources) =>
  Object.fromEntries(
    Object.entries(NO_DETAILS).map(([field, none]) => [
      field,
      sources.find((source) => source[field])?.[field] ?? none,
    ]),
  );

const listOf = (items, sources, { firstIds = [], exceptIds = [], ...fields }) => ({
  ...emptyList(),
  items: items.map(wantedItem),
  details: detailsOf(sources),
  suggests: { town: sources[0].shop.town, firstIds, exceptIds },
  ...fields,
});

const pickAt = (shop, { productId }, amount) =>
  productId ? { [shop.id]: { productId, ...amount } } : {};

export function listOfWords(text) {
  const { qty, name } = readItem(text);
  return { ...emptyList(), items: [wantedItem({ qty, nameEn: name }, 0)] };
}

/** Every line of these groups, sold out or not. */
export function listOfCart(groups) {
  const items = groups.flatMap(({ shop, lines }) =>
    lines.map(({ product, productId, qty }) => ({
      ...product,
      qty,
      picks: pickAt(shop, { productId }),
      cartLine: { shopId: shop.id, productId, qty },
    })),
  );
  const note = [...new Set(groups.map((group) => group.note))].filter(Boolean).join('\n');
  const sources = groups.map((group) => ({
    ...group,
    note,
    deliveryMethod: chosenDelivery(group.shop, group.deliveryMethod)?.method,
  }));
  return listOf(items, sources, { firstIds: groups.map(({ shop }) => shop.id) });
}

// A day and an order number belong to one purchase.
const forAnotherPurchase = (request) => ({ ...request, neededBy: null, orderNumber: '' });

export const listOfRequest = (request) =>
  listOf(
    request.lines.map((line) => ({ ...line, lineId: line.id, picks: pickAt(request.shop, line) })),
    [request.order ? forAnotherPurchase(request) : request],
    { sentAs: { requestId: request.id } },
  );

export function listOfComparison(comparison, now) {
  const { id, name, neededBy, requests, chosenRequestId } = comparison;
  const shopOf = ({ requestId }) => requests.find((request) => request.id === requestId).shop;
  const items = wantedRows(compareOffers(comparison, now).rows).map((row) => {
    const picks = row.cells
      .filter(({ line }) => line)
      .map((cell) =>
        pickAt(shopOf(cell), cell.line, { qty: cell.wantedQty, forQty: row.wantedQty }),
      );
    return { ...row, qty: row.wantedQty, lineId: row.id, picks: Object.assign({}, ...picks) };
  });
  const sources = requests.map(
    chosenRequestId ? forAnotherPurchase : (request) => ({ ...request, neededBy }),
  );
  return listOf(items, sources, { name, sentAs: { comparisonId: id } });
}

/** What the orders of a comparison leave to be bought elsewhere. */
export function listOfMissing(comparison, now) {
  const chosen = chosenIn(comparison);
  const { choice, rows } = compareOffers(comparison, now);
  const items = missingFrom(choice, rows).map(({ row, qty }) => ({ ...row, qty }));
  return listOf(items, chosen, { exceptIds: chosen.map(({ shop }) => shop.id) });
}
