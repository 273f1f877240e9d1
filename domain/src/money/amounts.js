export const MAX_AMOUNT_VT = 1_000_000_000;

/** With VAT of 100%, a document of this size is still an exact JavaScript integer. */
export const MAX_SUBTOTAL_VT = 1_000_000_000_000_000;

/** `amountVt × numerator ÷ denominator`, half up. BigInt, since the product can pass 2^53. */
export function fractionOf(amountVt, numerator, denominator) {
  const doubled = 2n * BigInt(amountVt) * BigInt(numerator);
  return Number((doubled + BigInt(denominator)) / (2n * BigInt(denominator)));
}

// Percentages have two decimals, so they are exact in hundredths of a percent.
export const inHundredths = (percent) => Math.round(percent * 100);

export const percentOf = (amountVt, percent) =>
  fractionOf(amountVt, inHundredths(percent), inHundredths(100));

export const sumOf = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);
