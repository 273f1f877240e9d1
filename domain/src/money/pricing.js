// What a cart group, a request, a quotation or an order comes to.
import { percentOf, sumOf } from './amounts.js';
import { applyVat } from './vat.js';

/**
 * @typedef {object} PricedLine
 * @property {number} qty
 * @property {?number} unitPriceVt null until the shop gives one
 * @property {number} [savingVt] off the whole line
 * @property {boolean} [available]
 */

/** What a multi-buy, `{ qty, priceVt }`, takes off a line. It is used only where it is cheaper. */
export function bundleSaving({ qty, unitPriceVt }, bundle) {
  if (!bundle) return 0;
  const savingOnEach = Math.max(0, lineAmount({ qty: bundle.qty, unitPriceVt }) - bundle.priceVt);
  return Math.floor(qty / bundle.qty) * savingOnEach;
}

/** Of several multi-buys, the one that gives the lower amount applies. */
export const bestBundleSaving = (line, bundles) =>
  Math.max(0, ...bundles.map((bundle) => bundleSaving(line, bundle)));

/** @param {PricedLine} line one that is unavailable or unpriced comes to nothing */
export const lineAmount = ({ qty, unitPriceVt, savingVt, available = true }) =>
  available ? Math.max(0, qty * (unitPriceVt ?? 0) - (savingVt ?? 0)) : 0;

const isUnpriced = ({ unitPriceVt = null, available = true }) => available && unitPriceVt === null;

/** The totals of goods whose lines are already added up. The discount spares the delivery. */
export function totalsOfGoods(goodsVt, { discountPercent = 0, deliveryFeeVt = 0 }, vatSetup) {
  const discountVt = percentOf(goodsVt, discountPercent);
  const subtotalVt = goodsVt - discountVt + deliveryFeeVt;
  return { goodsVt, discountVt, deliveryFeeVt, ...applyVat(subtotalVt, vatSetup) };
}

/**
 * @param {{ lines: PricedLine[], discountPercent?: number, deliveryFeeVt?: number }} document
 * @returns {{ goodsVt, discountVt, deliveryFeeVt, subtotalVt, vatVt, totalVt, unpricedCount }}
 */
export const documentTotals = (document, vatSetup) => ({
  ...totalsOfGoods(sumOf(document.lines.map(lineAmount)), document, vatSetup),
  unpricedCount: document.lines.filter(isUnpriced).length,
});
