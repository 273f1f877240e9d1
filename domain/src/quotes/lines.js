import { lineAt } from '../deals/prices.js';
import { cannotSupply } from './states.js';

/** The request's lines, each with the shop's answer as `quoted`, or null before there is one. */
export const answeredLines = ({ lines, quotation }) =>
  lines.map((line, index) => ({ ...line, quoted: quotation?.lines[index] ?? null }));

/** What the shop offers beyond the request. */
export const offeredExtras = ({ quotation }) =>
  quotation?.lines.filter(({ extra, available }) => extra && available) ?? [];

/** A line of a new request at the price of `now`. Its saving is there for the sender's own total. */
export function lineToSend(product, qty, now) {
  const { unitPriceVt, savingVt } = lineAt(product, qty, now);
  return { productId: product.id, qty, unitPriceVt, savingVt };
}

/**
 * Why a line cannot be sent at the price that the shopper saw, or null if it can. `product` is
 * undefined once the shop no longer lists it. The cart's flags and the server's 409 both use this.
 */
export function recheckLine(seenPriceVt, product, now) {
  if (!product) return { reason: 'unlisted', unitPriceVt: null };
  const { unitPriceVt } = lineAt(product, 1, now);
  if (product.stock === 0) return { reason: 'out_of_stock', unitPriceVt };
  return unitPriceVt === seenPriceVt ? null : { reason: 'price_changed', unitPriceVt };
}

/** The one figure that stands for a request, or null where nothing in it has a price. */
export function headlineTotal({ lines, quotation, order, requestedTotalVt }) {
  if (order) return order.totalVt;
  if (quotation) return cannotSupply(quotation) ? null : quotation.totalVt;
  return lines.some(({ unitPriceVt }) => unitPriceVt !== null) ? requestedTotalVt : null;
}

/** The lines of a quoted request that the shop supplies in part, or not at all. */
export const shortLines = (request) =>
  answeredLines(request).filter(({ qty, quoted }) => !quoted.available || quoted.covers < qty);
