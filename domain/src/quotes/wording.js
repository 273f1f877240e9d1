// The words that a request's screens, notices and PDFs share.
import { unitText } from '../catalog/sellingUnits.js';
import { formatVatu } from '../money/format.js';
import { documentTotals } from '../money/pricing.js';
import { stringsIn } from '../text/i18n.js';
import { nameIn } from '../text/languages.js';
import { dateText } from '../time/shopTime.js';
import { detailNamesFor, LINE_DETAILS } from './lineDetails.js';

/** What a price breakdown calls its VAT, on screen and on paper. */
export function vatLabel(language, { vatRegistered, vatRate, pricesIncludeVat }) {
  const t = stringsIn(language, 'quotes');
  if (!vatRegistered) return t('totals.notRegistered');
  const rate = vatRate.toLocaleString(language);
  return t(pricesIncludeVat ? 'totals.vatIncluded' : 'totals.vat', { rate });
}

/** The rows under a document's lines, as `{ field, label, figure }`. The last is the total. */
export function priceBreakdown(language, document, vatSetup) {
  const t = stringsIn(language, 'quotes');
  const totals = documentTotals(document, vatSetup);
  const row = (field, label, sign = '') => ({
    field,
    label,
    figure: sign + formatVatu(totals[field]),
  });
  const percent = document.discountPercent?.toLocaleString(language);
  const adjustments = [
    row('discountVt', t('totals.discount', { percent }), '−'),
    row('deliveryFeeVt', t('totals.deliveryFee')),
  ].filter(({ field }) => totals[field] > 0);
  return [
    ...(adjustments.length > 0 ? [row('goodsVt', t('items.title')), ...adjustments] : []),
    row('subtotalVt', t('totals.subtotal')),
    row('vatVt', vatLabel(language, vatSetup)),
    row('totalVt', t('totals.total')),
  ];
}

/** "Rope 12 mm (per metre)": what a line's quantity counts. */
export function nameWithUnit(language, line) {
  const name = nameIn(language, line);
  return line.unit ? `${name} (${unitText(language, line.unit)})` : name;
}

/** Each detail that a quoted line gives, as its `name` and a `text` such as "Ready in 14 days". */
export function detailRemarks(language, line) {
  const t = stringsIn(language, 'quotes');
  const factsOf = (name) => ({ [LINE_DETAILS[name].isNumber ? 'count' : 'text']: line[name] });
  return detailNamesFor(line)
    .filter((name) => line[name])
    .map((name) => ({ name, text: t(`lineDetails.${name}.remark`, factsOf(name)) }));
}

/** All that must be read with a quoted line's name and figures. An extra has no `requested` line. */
export function lineRemarks(language, line, requested) {
  const t = stringsIn(language, 'quotes');
  const { available, instead, covers, extra, savingVt } = line;
  const ofOffer = [
    instead &&
      t('remarks.instead', { covers, qty: requested.qty, item: nameWithUnit(language, requested) }),
    !instead && covers < requested?.qty && t('remarks.fewer', { covers, qty: requested.qty }),
    extra && t('remarks.extra'),
    savingVt > 0 && t('remarks.saving', { saving: savingVt }),
  ];
  const details = detailRemarks(language, line).map(({ text }) => text);
  return [...(available ? ofOffer : []), ...details].filter(Boolean);
}

/** "Needed by 20 January 2027", or nothing for a request that names no day. */
export function neededByText(language, { neededBy }) {
  if (!neededBy) return '';
  const day = dateText(language, neededBy);
  return stringsIn(language, 'quotes')('quote.neededBy', { day });
}
