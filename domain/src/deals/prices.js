import { fractionOf } from '../money/amounts.js';
import { withVat } from '../money/vat.js';

/** What one deal makes of an entered price. An announcement leaves it, and no deal raises it. */
export function priceUnderDeal(priceVt, { percentOff, setPriceVt }) {
  if (percentOff) return fractionOf(priceVt, 100 - percentOff, 100);
  return Math.min(priceVt, setPriceVt ?? priceVt);
}

/**
 * What a product costs at `now`: the one definition behind display and the recheck on sending.
 *
 * `deals` holds those that had started when the product was read, each as
 * `{ id, percentOff, setPriceVt, endsAt }`. Their ends are checked here, so that a cached product
 * loses a deal on time, offline too. Of the rest the lowest price wins, then the longest lasting.
 */
export function priceAt({ priceVt, deals }, vatSetup, now) {
  const [best] = deals
    .filter(({ endsAt }) => now < new Date(endsAt))
    .map((deal) => ({ deal, price: priceUnderDeal(priceVt, deal) }))
    .sort((a, b) => a.price - b.price || new Date(b.deal.endsAt) - new Date(a.deal.endsAt));
  const unitPriceVt = best?.price ?? priceVt;
  return {
    deal: best?.deal ?? null,
    dealPriceVt: unitPriceVt < priceVt ? unitPriceVt : null,
    unitPriceVt,
    payableVt: withVat(unitPriceVt, vatSetup),
    regularPayableVt: withVat(priceVt, vatSetup),
  };
}
