import { stringsIn } from '../text/i18n.js';

/** What a price breakdown calls its VAT, on screen and on paper. */
export function vatLabel(language, { vatRegistered, vatRate, pricesIncludeVat }) {
  const t = stringsIn(language, 'quotes');
  if (!vatRegistered) return t('totals.notRegistered');
  const rate = vatRate.toLocaleString(language);
  return t(pricesIncludeVat ? 'totals.vatIncluded' : 'totals.vat', { rate });
}
