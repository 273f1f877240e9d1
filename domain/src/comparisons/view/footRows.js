// The rows under the items. With them, each column adds up to its total.
import { sumOf } from '../../money/amounts.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { dateText } from '../../time/shopTime.js';
import { isChosenInPart } from '../purchases.js';
import { cellWriter, qtyAndName } from './cellView.js';

const MOST_GOODS_NAMED = 2;
const BLANK = { amountVt: null, text: '', marks: [] };

export const sumOfLines = (lines) => sumOf(lines.map(({ amountVt }) => amountVt));

function sameGoodsHint(language, { sameGoods: { items }, rows }) {
  const t = stringsIn(language, 'comparisons');
  if (items.length > MOST_GOODS_NAMED || items.some(({ qty }) => !Number.isInteger(qty))) {
    return t('sameGoods.counted', { count: items.length });
  }
  const rowOf = (rowId) => rows.find(({ id }) => id === rowId);
  const goods = items.map(({ rowId, qty }) => ({ qty, name: nameIn(language, rowOf(rowId)) }));
  return t('sameGoods.named', { goods: goods.map(qtyAndName).join(' + ') });
}

/** `rowViews` are the items above them. */
export function footRows(language, comparison, rowViews) {
  const t = stringsIn(language, 'comparisons');
  const { mark, extraViews } = cellWriter(language);
  const { offers, sameGoods, choice } = comparison;
  const isInPart = isChosenInPart(comparison);

  const columns = offers.map((offer, column) => {
    const extras = extraViews(offer);
    const counted = [
      ...rowViews.map(({ cells }) => cells[column]).filter(({ isCounted }) => isCounted),
      ...extras.filter(({ id }) => offer.lineIds.includes(id)),
    ];
    return { ...offer, extras, roundingVt: offer.totalVt - offer.deliveryVt - sumOfLines(counted) };
  });
  const row = (kind, cellOf, hint = '') => ({
    kind,
    label: t(`foot.${kind === 'total' && isInPart ? 'wholeOffer' : kind}`),
    hint,
    cells: columns.map((column) => ({ ...BLANK, ...(column.totalVt !== null && cellOf(column)) })),
  });

  function extrasCell({ extras, quotation }) {
    if (extras.length === 0) return BLANK;
    const text = extras.map(qtyAndName).join(', ');
    if (quotation.allowsPart) return { text, marks: [mark('notCounted')] };
    return { text, amountVt: sumOfLines(extras) };
  }
  const sameGoodsCell = ({ requestId, sameGoodsVt }) => ({
    amountVt: sameGoodsVt,
    marks: sameGoods.lowestRequestIds.includes(requestId) ? [mark('lowest')] : [],
  });

  return [
    columns.some(({ extras }) => extras.length > 0) && row('extras', extrasCell),
    row('delivery', ({ deliveryVt, deliveryMethod }) => ({
      amountVt: deliveryVt,
      text: t(`quotes:delivery.${deliveryMethod}`),
    })),
    columns.some(({ roundingVt }) => roundingVt) &&
      row('rounding', ({ roundingVt }) => ({ amountVt: roundingVt || null })),
    row('total', ({ totalVt, vatVt, shop }) => ({
      amountVt: totalVt,
      text: t(shop.vatRegistered ? 'offer.vat' : 'offer.noVat', { vat: vatVt }),
    })),
    isInPart &&
      row('ordered', ({ requestId }) => ({
        amountVt: choice.parts.find((part) => part.requestId === requestId)?.totalVt ?? null,
      })),
    Object.keys(sameGoods?.totals ?? {}).length > 1 &&
      row('sameGoods', sameGoodsCell, sameGoodsHint(language, comparison)),
    row('validUntil', ({ quotation }) => ({ text: dateText(language, quotation.validUntil) })),
  ].filter(Boolean);
}
