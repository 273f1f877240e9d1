import { priceAt } from '../deals/prices.js';

/** The request's lines, each with the shop's answer as `quoted`, or null before there is one. */
export const answeredLines = ({ lines, quotation }) =>
  lines.map((line, index) => ({ ...line, quoted: quotation?.lines[index] ?? null }));

/**
 * Why a line cannot be sent at the price that the shopper saw, or null if it can. `product` is
 * undefined once the shop no longer lists it. The cart's flags and the server's 409 both use this.
 */
export function recheckLine(seenPriceVt, product, now) {
  if (!product) return { reason: 'unlisted', unitPriceVt: null };
  const { unitPriceVt } = priceAt(product, product.shop, now);
  if (product.stock === 0) return { reason: 'out_of_stock', unitPriceVt };
  return unitPriceVt === seenPriceVt ? null : { reason: 'price_changed', unitPriceVt };
}
