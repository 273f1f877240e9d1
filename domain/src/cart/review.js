import { needsAddress, offeredDelivery } from '../businesses/delivery.js';
import { dealEndsOf, lineAt, priceAt } from '../deals/prices.js';
import { bundleSaving, documentTotals } from '../money/pricing.js';
import { MAX_REQUEST_LINES } from '../quotes/limits.js';
import { lineToSend, recheckLine } from '../quotes/lines.js';
import { changedTerms, payableWhenAdded } from './terms.js';

const BLOCKING_FLAGS = ['unlisted', 'out_of_stock'];

const hasLostMultiBuy = ({ product, qty, priceVtSnapshot, multiBuySnapshot }, now) =>
  lineAt(product, qty, now).savingVt <
  bundleSaving({ qty, unitPriceVt: priceVtSnapshot }, multiBuySnapshot);

/** What has changed about a line since it was added: a reason of `recheckLine`, or how its price has. */
export function flagOf(line, now) {
  const { product, listed, priceVtSnapshot, wasOnDeal } = line;
  const change = recheckLine(priceVtSnapshot, listed ? product : undefined, now);
  if (blocksSending(change?.reason)) return change.reason;
  // By what is paid, since a change of VAT may undo or outweigh one in the entered price.
  const { payableVt, dealPriceVt } = priceAt(product, product.shop, now);
  if (payableVt === payableWhenAdded(line))
    return hasLostMultiBuy(line, now) ? 'multi_buy_ended' : null;
  if (payableVt === null) return 'price_withdrawn';
  if (line.priceVtSnapshot === null) return 'price_given';
  return wasOnDeal && dealPriceVt === null ? 'deal_ended' : 'price_changed';
}

export const blocksSending = (flag) => BLOCKING_FLAGS.includes(flag);

/** The option for `method` while the shop offers it. A shop's only method needs no choosing. */
export function chosenDelivery(shop, method) {
  const offered = shop.deliveryOptions ? offeredDelivery(shop) : [];
  if (!method && offered.length === 1) return offered[0];
  return offered.find((option) => option.method === method);
}

export function deliveryBlock(delivery, address) {
  if (!delivery) return 'no_delivery';
  return needsAddress(delivery.method) && !address.trim() ? 'no_address' : null;
}

function blockOf({ lines, deliveryAddress }, delivery, now, mistyped) {
  if (lines.some(({ productId }) => mistyped[productId])) return 'bad_quantity';
  if (lines.some((line) => blocksSending(flagOf(line, now)))) return 'unavailable_lines';
  if (lines.length > MAX_REQUEST_LINES) return 'too_many_lines';
  return deliveryBlock(delivery, deliveryAddress);
}

/**
 * A group at the prices of `now`: its totals, what blocks it, and the request that it would send.
 * `mistyped` marks, by product id, the lines whose field shows something other than their quantity.
 */
export function reviewGroup(group, now, mistyped = {}) {
  const { shop } = group;
  const delivery = chosenDelivery(shop, group.deliveryMethod);
  const totalsOf = (lines) => documentTotals({ lines, deliveryFeeVt: delivery?.feeVt }, shop);

  const lines = group.lines.map(({ product, qty }) => lineToSend(product, qty, now));
  const regular = group.lines.map(({ product, qty }) => ({ qty, unitPriceVt: product.priceVt }));
  const totals = totalsOf(lines);
  return {
    delivery,
    totals,
    savingVt: totalsOf(regular).totalVt - totals.totalVt,
    changes: changedTerms(group, delivery),
    block: blockOf(group, delivery, now, mistyped),
    request: {
      businessId: shop.id,
      deliveryMethod: delivery?.method,
      deliveryAddress: group.deliveryAddress,
      note: group.note,
      organisation: group.organisation,
      orderNumber: group.orderNumber,
      lines,
      requestedTotalVt: totals.totalVt,
      requestedVatVt: totals.vatVt,
    },
  };
}

/** The instants at which a group's prices change by themselves. */
export const dealEnds = (group) => group.lines.flatMap(({ product }) => dealEndsOf(product));
