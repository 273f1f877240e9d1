// A VAT set-up is any object with `vatRegistered`, `vatRate` and `pricesIncludeVat`: a shop, or
// the copy of one that a request keeps.
import { fractionOf, sumOf } from './amounts.js';

// Rates have two decimals, so they are exact in hundredths of a percent.
const WHOLE = 10_000;

/** The VAT in or on a subtotal that is written in the shop's VAT mode, and the total to pay. */
function applyVat(subtotalVt, { vatRegistered, vatRate, pricesIncludeVat }) {
  const rate = vatRegistered ? Math.round(vatRate * 100) : 0;
  const vatVt = fractionOf(subtotalVt, rate, pricesIncludeVat ? WHOLE + rate : WHOLE);
  return { subtotalVt, vatVt, totalVt: pricesIncludeVat ? subtotalVt : subtotalVt + vatVt };
}

/** One amount with its VAT, to show or sort. Never sum these: a document rounds its VAT once. */
export const withVat = (amountVt, vatSetup) => applyVat(amountVt, vatSetup).totalVt;

/** Whether shoppers pay more than the prices that the shop enters. */
export const addsVat = ({ vatRegistered, pricesIncludeVat }) => vatRegistered && !pricesIncludeVat;

export const lineAmount = ({ qty, unitPriceVt, available = true }) =>
  available ? qty * (unitPriceVt ?? 0) : 0;

/** The totals of a cart group, request or quotation. Unavailable and unpriced lines add nothing. */
export function documentTotals({ lines, deliveryFeeVt = 0 }, vatSetup) {
  const goodsVt = sumOf(lines.map(lineAmount));
  return { goodsVt, deliveryFeeVt, ...applyVat(goodsVt + deliveryFeeVt, vatSetup) };
}
