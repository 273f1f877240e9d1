import { needsAddress } from '../../businesses/delivery.js';
import { stringsIn } from '../../text/i18n.js';
import { nameIn } from '../../text/languages.js';
import { cellOf } from '../pricedRows.js';
import { missingFrom } from '../purchases.js';
import { cellWriter } from './cellView.js';
import { sumOfLines } from './footRows.js';
import { passedOverNote, purchaseSummary, purchaseTitle } from './reasons.js';

/** One shop's order. Its `lines` and `charges` add up to its total. An extra has no `rowId`. */
function orderView(language, { offers, rows }, { requestId, lineIds, totalVt }) {
  const t = stringsIn(language, 'comparisons');
  const { mark, cellView, extraViews } = cellWriter(language);
  const offer = offers.find((each) => each.requestId === requestId);
  const { shop, heading, reference, deliveryMethod, deliveryVt } = offer;
  const taken = new Set(lineIds);

  function linesFor(row) {
    const cell = cellOf(row, requestId);
    if (!taken.has(cell.quoted?.id)) return [];
    const line = { ...cellView(row, { ...cell, lowest: false }), id: cell.line.id, rowId: row.id };
    return row.dropped ? { ...line, marks: [...line.marks, mark('dropped')] } : line;
  }
  const lines = [...rows.flatMap(linesFor), ...extraViews(offer).filter(({ id }) => taken.has(id))];

  const roundingVt = totalVt - deliveryVt - sumOfLines(lines);
  const handover = needsAddress(deliveryMethod) ? 'charges.delivery' : 'charges.collection';
  const charges = [
    { kind: 'delivery', label: t(handover), amountVt: deliveryVt },
    roundingVt && { kind: 'rounding', label: t('foot.rounding'), amountVt: roundingVt },
  ].filter(Boolean);
  return { requestId, shop, heading, reference, totalVt, lines, charges };
}

/** A Purchase in words: what to buy where, and how that compares with the other ways. */
export const purchaseView = (language, judged, purchase) => ({
  title: purchaseTitle(language, judged, purchase),
  totalVt: purchase.totalVt,
  summary: purchaseSummary(language, judged, purchase),
  notes: [passedOverNote(language, judged, purchase)].filter(Boolean),
  orders: purchase.parts.map((part) => orderView(language, judged, part)),
  missing: missingFrom(purchase, judged.rows).map(({ row, qty }) => ({
    id: row.id,
    name: nameIn(language, row),
    qty,
  })),
});
