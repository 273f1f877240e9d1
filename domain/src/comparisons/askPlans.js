// From a wanted list and a shop's matches to the request that the shop will get.
import { needsAddress, offeredDelivery } from '../businesses/delivery.js';
import { countStocked, isCloseFit } from '../matching/fits.js';
import { documentTotals } from '../money/pricing.js';
import { nameIn } from '../text/languages.js';
import { MAX_OFFERS } from './limits.js';

const SHOPS_SUGGESTED = 3;

/** A pick is `{ choice, qty }`, where the choice is a product's id or one of these. */
export const BY_NAME = 'by_name';
export const LEFT_OUT = 'left_out';

export const roomForShops = (list) => MAX_OFFERS - list.askedShopIds.length;

export const takesRequests = ({ shop }) => offeredDelivery(shop).length > 0;

/** The shops to tick at first: of those with half of the items or more, the same town's first. */
export const suggestedShopIds = (stockists, list) =>
  stockists
    .filter(
      (stockist) => takesRequests(stockist) && countStocked(stockist) >= list.items.length / 2,
    )
    .sort((a, b) => (b.shop.town === list.town) - (a.shop.town === list.town))
    .slice(0, Math.min(SHOPS_SUGGESTED, roomForShops(list)))
    .map(({ shop }) => shop.id);

/** The totals of the items that a shop seems to stock, without delivery. */
export function estimateAt({ shop, matches }, list) {
  const lines = matches.flatMap(([best], item) =>
    isCloseFit(best) ? { unitPriceVt: best.unitPriceVt, qty: list.items[item].qty } : [],
  );
  return documentTotals({ lines }, shop);
}

/** The method asked for, else the nearest: a delivery should be set against a delivery. */
function nearestDelivery(shop, method) {
  const offered = offeredDelivery(shop);
  return (
    offered.find((option) => option.method === method) ??
    offered.find((option) => needsAddress(option.method) === needsAddress(method)) ??
    offered[0]
  );
}

/** Left alone, an item is its sure match or else is asked for by name, which cannot be wrong. */
function planLine(wanted, matches, pick) {
  const [best] = matches;
  const choice = pick?.choice ?? (best?.fit === 'sure' ? best.productId : BY_NAME);
  const match = matches.find(({ productId }) => productId === choice);
  return {
    wanted,
    matches,
    match,
    // A product that was picked may have sold out since.
    choice: match || choice === LEFT_OUT ? choice : BY_NAME,
    qty: (match && pick?.qty) || wanted.qty,
    suggestion: !pick && !match && best?.fit !== 'other_size' ? best : undefined,
  };
}

/** `edits` are the shopper's for this shop: a delivery `method`, and `picks` by item. */
export function planAsk({ shop, matches }, list, { method = list.deliveryMethod, picks } = {}) {
  const delivery = nearestDelivery(shop, method);
  const lines = list.items.map((wanted, item) => ({
    item,
    ...planLine(wanted, matches[item], picks?.[item]),
  }));
  const priced = lines.map(({ match, qty }) => ({ unitPriceVt: match?.unitPriceVt, qty }));
  return {
    shop,
    delivery,
    lines,
    asked: lines.filter(({ choice }) => choice !== LEFT_OUT),
    totalVt: documentTotals({ lines: priced, deliveryFeeVt: delivery.feeVt }, shop).totalVt,
  };
}

const toAsk = ({ shop, delivery, asked, totalVt }, { deliveryAddress, note, language }) => ({
  request: {
    businessId: shop.id,
    deliveryMethod: delivery.method,
    deliveryAddress,
    note,
    lines: asked.map(({ wanted, match, qty }) =>
      match
        ? { productId: match.productId, unitPriceVt: match.unitPriceVt, qty }
        : { name: nameIn(language, wanted), qty },
    ),
    requestedTotalVt: totalVt,
  },
  matches: asked.map(({ item, wanted, qty }) => ({ item, sameAmount: qty !== wanted.qty })),
});

/** The body that sends `plans`, with the `name`, `deliveryAddress`, `note` and `language` given. */
export function toAskedShops({ cart, items, joins }, plans, details) {
  const ofCart = cart && { request: cart.request, matches: items.map((_, item) => ({ item })) };
  return {
    ...joins,
    name: details.name,
    asks: [ofCart, ...plans.map((plan) => toAsk(plan, details))].filter(Boolean),
    itemLineIds: items.map(({ lineId }) => lineId),
  };
}
