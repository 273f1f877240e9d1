// What other shops are asked for. A list has `items`, the shops that have it already, the terms to
// start from, and in `joins` what the new requests will be compared with.
import { MAX_REQUEST_LINES } from '../quotes/limits.js';
import { chosenIn } from './choice.js';
import { stillMissing } from './purchases.js';

const toItem = ({ nameEn, nameFr }, qty, lineId = null) => ({ nameEn, nameFr, qty, lineId });

const termsOf = ({ shop, deliveryMethod, deliveryAddress }) => ({
  town: shop.town,
  deliveryMethod,
  deliveryAddress,
});

/** `request` is what the group would send. It goes out together with the others. */
export const listOfCartGroup = (group, request) => ({
  ...termsOf({ ...group, ...request }),
  items: group.lines.map(({ product, qty }) => toItem(product, qty)),
  askedShopIds: [group.shop.id],
  joins: {},
  cart: { shop: group.shop, request },
});

export const listOfRequest = (request) => ({
  ...termsOf(request),
  items: request.lines.map((line) => toItem(line, line.qty, line.id)),
  askedShopIds: [request.shop.id],
  joins: { requestIds: [request.id] },
});

function listOfMissing(comparison) {
  const chosen = chosenIn(comparison);
  const items = stillMissing(comparison).map(({ row, qty }) => toItem(row, qty));
  const askedShopIds = chosen.map(({ shop }) => shop.id);
  return { ...termsOf(chosen[0]), items, askedShopIds, joins: {} };
}

/** Of a comparison with the results of `compareOffers`: its items or, after a choice, what lacks. */
export function listOfComparison(comparison) {
  if (comparison.chosenRequestId) return listOfMissing(comparison);
  const { id, requests, rows } = comparison;
  return {
    ...termsOf(requests[0]),
    items: rows
      .filter(({ dropped }) => !dropped)
      .slice(0, MAX_REQUEST_LINES)
      .map((row) => toItem(row, row.wantedQty, row.id)),
    askedShopIds: requests.map(({ shop }) => shop.id),
    joins: { comparisonId: id },
  };
}
