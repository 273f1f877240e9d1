import { fractionOf } from '../money/amounts.js';
import { bundleSaving } from '../money/pricing.js';
import { withVat } from '../money/vat.js';

/** What one deal makes of the entered price of one. No deal raises it. */
export function priceUnderDeal(priceVt, { percentOff, setPriceVt }) {
  if (priceVt === null) return null;
  if (percentOff) return fractionOf(priceVt, 100 - percentOff, 100);
  return Math.min(priceVt, setPriceVt ?? priceVt);
}

/** A price on request takes no deal. */
const dealsAt = ({ priceVt, deals }, now) =>
  deals.filter(({ endsAt }) => priceVt !== null && now < new Date(endsAt));

/** The lowest price wins, then the longest lasting. A discount that saves nothing does not count. */
function bestSinglePrice(priceVt, deals) {
  const [best] = deals
    .map((deal) => ({ deal, price: priceUnderDeal(priceVt, deal) }))
    .filter(({ deal, price }) => price < priceVt || !deal.hasDiscount)
    .sort((a, b) => a.price - b.price || new Date(b.deal.endsAt) - new Date(a.deal.endsAt));
  return { deal: best?.deal ?? null, unitPriceVt: best?.price ?? priceVt };
}

const priceOfEach = ({ bundle }) => bundle.priceVt / bundle.qty;

/** The deals whose bundle is cheaper than single ones, from the lowest price for each. */
const multiBuysUnder = (unitPriceVt, deals) =>
  deals
    .filter((deal) => deal.bundle && priceOfEach(deal) < unitPriceVt)
    .sort((a, b) => priceOfEach(a) - priceOfEach(b) || a.bundle.qty - b.bundle.qty);

/**
 * @typedef {object} MultiBuy
 * @property {number} qty
 * @property {number} priceVt for that many, as entered
 * @property {number} payableVt the same with VAT
 * @property {number} savingVt with VAT, against that many single ones
 */

/** @returns {MultiBuy} */
function multiBuyOf({ bundle: { qty, priceVt } }, unitPriceVt, vatSetup) {
  const payableVt = withVat(priceVt, vatSetup);
  return { qty, priceVt, payableVt, savingVt: withVat(qty * unitPriceVt, vatSetup) - payableVt };
}

/**
 * What one of a product costs at `now`, and its best `multiBuy`. `deal` is the one that earns it a
 * tag, or null.
 *
 * `deals` holds those that had started when the product was read. Their ends are checked here, so
 * that a cached product loses a deal on time, offline too.
 */
export function priceAt({ priceVt, deals }, vatSetup, now) {
  const live = dealsAt({ priceVt, deals }, now);
  const { deal, unitPriceVt } = bestSinglePrice(priceVt, live);
  const [bundled] = multiBuysUnder(unitPriceVt, live);
  const isLowered = unitPriceVt < priceVt;
  return {
    deal: isLowered ? deal : (bundled ?? deal),
    dealPriceVt: isLowered ? unitPriceVt : null,
    unitPriceVt,
    payableVt: withVat(unitPriceVt, vatSetup),
    regularPayableVt: withVat(priceVt, vatSetup),
    multiBuy: bundled ? multiBuyOf(bundled, unitPriceVt, vatSetup) : null,
    whileStocksLast: Boolean(deal?.whileStocksLast || bundled?.whileStocksLast),
  };
}

/** `priceAt` for a list's item. A group earns a tag from the deal of a dearer variant too. */
export function itemPriceAt(item, vatSetup, now) {
  const price = priceAt(item, vatSetup, now);
  if (price.deal || !item.variantOnDeal) return price;
  return { ...price, deal: priceAt(item.variantOnDeal, vatSetup, now).deal };
}

/** The moments at which `itemPriceAt` may change. */
export const dealEndsOf = ({ deals, variantOnDeal }) =>
  [...deals, ...(variantOnDeal?.deals ?? [])].map(({ endsAt }) => endsAt);

/** A product that was just read, with the `bundles` of its multi-buys: for replies that have no `deals`. */
export const withBundles = (product) => ({
  ...product,
  bundles: product.deals.flatMap(({ bundle }) => bundle ?? []),
});

/** A line of `qty` of a product at `now`: its best single price, and the `bundle` that saves most. */
export function lineAt({ priceVt, deals }, qty, now) {
  const live = dealsAt({ priceVt, deals }, now);
  const { deal, unitPriceVt } = bestSinglePrice(priceVt, live);
  const [multiBuy] = multiBuysUnder(unitPriceVt, live)
    .map(({ id, bundle }) => ({ id, bundle, savingVt: bundleSaving({ qty, unitPriceVt }, bundle) }))
    .sort((a, b) => b.savingVt - a.savingVt || a.bundle.qty - b.bundle.qty);
  return {
    qty,
    unitPriceVt,
    savingVt: multiBuy?.savingVt ?? 0,
    bundle: multiBuy?.bundle ?? null,
    dealId: (multiBuy?.savingVt > 0 ? multiBuy : deal)?.id ?? null,
  };
}

/** The `lineAt` of the least quantity above `qty` at which a multi-buy saves more, if there is one. */
export function nextMultiBuy(product, qty, now) {
  const { unitPriceVt, savingVt } = lineAt(product, qty, now);
  return multiBuysUnder(unitPriceVt, dealsAt(product, now))
    .map(({ bundle }) => lineAt(product, Math.ceil(qty / bundle.qty) * bundle.qty, now))
    .sort((a, b) => a.qty - b.qty)
    .find((line) => line.savingVt > savingVt);
}
