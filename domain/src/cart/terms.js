// A shop's VAT and fees as its shopper saw them, and how they have changed since.
import { withVat } from '../money/vat.js';

export const vatSetupOf = ({ vatRegistered, vatRate, pricesIncludeVat }) => ({
  vatRegistered,
  vatRate,
  pricesIncludeVat,
});

/** What each delivery method costs with VAT, or null until the shop's methods are known. */
export function payableFees(shop) {
  const fees = shop.deliveryOptions?.map(({ method, feeVt }) => [method, withVat(feeVt, shop)]);
  return fees ? Object.fromEntries(fees) : null;
}

/** The price of one with VAT, as it was shown when the line was added. */
export const payableWhenAdded = ({ priceVtSnapshot, vatSnapshot }) =>
  withVat(priceVtSnapshot, vatSnapshot);

const isSameVat = (a, b) =>
  a.vatRegistered && b.vatRegistered
    ? a.vatRate === b.vatRate && a.pricesIncludeVat === b.pricesIncludeVat
    : a.vatRegistered === b.vatRegistered;

/** A group's flags, each `{ flag }` and for a fee `{ before, after }` too. */
export function changedTerms({ shop, lines, feesSnapshot }, delivery) {
  const before = feesSnapshot?.[delivery?.method];
  const after = delivery && withVat(delivery.feeVt, shop);
  return [
    lines.some(({ vatSnapshot }) => !isSameVat(vatSnapshot, shop)) && { flag: 'vat_changed' },
    before !== undefined && before !== after && { flag: 'fee_changed', before, after },
  ].filter(Boolean);
}
