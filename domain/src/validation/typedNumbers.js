const SPELLINGS = [
  // "1,250" is a thousand and more, as Vanuatu's English price lists write it.
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+|\d+)(?:[.,](\d+))?$/,
];
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}\.\d{3}$/;
const CURRENCY = /^(?:vt|vuv|vatu)\s*|\s*(?:vt|vuv|vatus?)$/gi;

/** The `whole` part of a number with no sign, and the digits of its `decimals`. */
export function numberParts(typed) {
  const match = SPELLINGS.map((spelling) => spelling.exec(typed)).find(Boolean);
  return match && { whole: Number(match[1].replace(/\D/g, '')), decimals: match[2] ?? '0' };
}

export const withoutCurrency = (typed) => typed.trim().replace(CURRENCY, '');

/**
 * Reads a whole number as people type it and spreadsheets save it.
 * Returns `{ value }`, or `{ fault }` with the code of what is wrong.
 */
export function readWholeNumber(typed) {
  const trimmed = typed.trim();
  if (trimmed === '') return { fault: 'required' };
  if (/^[-−]/.test(trimmed)) return { fault: 'negative' };
  if (THOUSANDS_OR_DECIMALS.test(trimmed)) return { fault: 'ambiguous_number' };

  const parts = numberParts(trimmed);
  if (!parts) return { fault: 'not_a_number' };
  return Number(parts.decimals) > 0 ? { fault: 'not_whole' } : { value: parts.whole };
}

export const readAmount = (typed) => readWholeNumber(withoutCurrency(typed));
