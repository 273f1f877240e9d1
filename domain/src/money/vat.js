// A VAT set-up is any object with `vatRegistered`, `vatRate` and `pricesIncludeVat`: a shop, or
// the copy of one that a request keeps.
import { fractionOf, inHundredths, percentOf } from './amounts.js';

/** The VAT in or on a subtotal that is written in the shop's VAT mode, and the total to pay. */
export function applyVat(subtotalVt, { vatRegistered, vatRate, pricesIncludeVat }) {
  const rate = vatRegistered ? vatRate : 0;
  const vatVt = pricesIncludeVat
    ? fractionOf(subtotalVt, inHundredths(rate), inHundredths(100 + rate))
    : percentOf(subtotalVt, rate);
  return { subtotalVt, vatVt, totalVt: pricesIncludeVat ? subtotalVt : subtotalVt + vatVt };
}

/** How a shop's prices are written, as the strings name it. Undefined where it charges no VAT. */
export function vatModeOf({ vatRegistered, pricesIncludeVat }) {
  if (!vatRegistered) return undefined;
  return pricesIncludeVat ? 'withVat' : 'beforeVat';
}

/** Whether shoppers pay more than the prices that the shop enters. */
export const addsVat = ({ vatRegistered, pricesIncludeVat }) => vatRegistered && !pricesIncludeVat;

/** One amount with its VAT, to show or sort. Never sum these: a document rounds its VAT once. */
export const withVat = (amountVt, vatSetup) =>
  amountVt !== null && addsVat(vatSetup) ? applyVat(amountVt, vatSetup).totalVt : amountVt;
