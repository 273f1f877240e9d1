import { fractionOf } from '../money/amounts.js';
import { bundleSaving } from '../money/pricing.js';
import { withVat } from '../money/vat.js';

/** What one deal makes of an entered price. An announcement leaves it, and no deal raises it. */
export function priceUnderDeal(priceVt, { percentOff, setPriceVt }) {
  if (priceVt === null) return null;
  if (percentOff) return fractionOf(priceVt, 100 - percentOff, 100);
  return Math.min(priceVt, setPriceVt ?? priceVt);
}

/** A price on request takes no deal. */
const dealsAt = ({ priceVt, deals }, now) =>
  deals.filter(({ endsAt }) => priceVt !== null && now < new Date(endsAt));

/** The lowest price wins, then the longest lasting. */
function bestSinglePrice(priceVt, deals) {
  const [best] = deals
    .map((deal) => ({ deal, price: priceUnderDeal(priceVt, deal) }))
    .sort((a, b) => a.price - b.price || new Date(b.deal.endsAt) - new Date(a.deal.endsAt));
  return { deal: best?.deal ?? null, unitPriceVt: best?.price ?? priceVt };
}

/**
 * What one of a product costs at `now`.
 *
 * `deals` holds those that had started when the product was read, each as
 * `{ id, percentOff, setPriceVt, endsAt }`. Their ends are checked here, so that a cached product
 * loses a deal on time, offline too.
 */
export function priceAt({ priceVt, deals }, vatSetup, now) {
  const { deal, unitPriceVt } = bestSinglePrice(priceVt, dealsAt({ priceVt, deals }, now));
  return {
    deal,
    dealPriceVt: unitPriceVt < priceVt ? unitPriceVt : null,
    unitPriceVt,
    payableVt: withVat(unitPriceVt, vatSetup),
    regularPayableVt: withVat(priceVt, vatSetup),
  };
}

/**
 * A line of `qty` of a product at `now`: its best single price and, of the deals that have a `bundle`
 * of `{ qty, priceVt }`, the one that saves most.
 */
export function lineAt({ priceVt, deals }, qty, now) {
  const live = dealsAt({ priceVt, deals }, now);
  const { deal, unitPriceVt } = bestSinglePrice(priceVt, live);
  const [multiBuy] = live
    .filter(({ bundle }) => bundle)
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
