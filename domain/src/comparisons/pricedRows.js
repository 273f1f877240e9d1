import { fractionOf } from '../money/amounts.js';
import { lineAmount, totalsOfGoods } from '../money/pricing.js';
import { withVat } from '../money/vat.js';

function supplyOf(quoted, wantedQty) {
  if (!quoted) return 'unanswered';
  if (!quoted.available) return 'unavailable';
  return quoted.covers < wantedQty ? 'short' : 'full';
}

/**
 * What one offer makes of one row. `supply` is 'full', 'short', 'unavailable', 'unanswered' or
 * 'not_asked'. Quantities count the packs that the shop was asked for.
 */
function toCell({ request, line, quoted, sameAmount }, rowQty) {
  const wantedQty = sameAmount ? line.qty : rowQty;
  const isPriced = Boolean(quoted?.available);
  return {
    requestId: request.id,
    line: line ?? null,
    supply: line ? supplyOf(quoted, wantedQty) : 'not_asked',
    sameAmount,
    wantedQty,
    suppliedQty: isPriced ? quoted.covers : 0,
    amountVt: isPriced ? lineAmount(quoted) : 0,
    unitPriceVt: isPriced ? quoted.unitPriceVt : null,
    payableVt: isPriced ? withVat(quoted.unitPriceVt, request.shop) : null,
    lowest: false,
  };
}

/** What goods from a quoted request cost, after its discount and with VAT, but not delivered. */
export const costOfGoods = (goodsVt, { quotation: { discountPercent }, shop }) =>
  totalsOfGoods(goodsVt, { discountPercent }, shop).totalVt;

/**
 * How to tell the cheaper of `cells`: by the unit prices shown where they tell all, or else by the
 * whole amount. That gets its VAT once, since a unit's rounding would be multiplied.
 */
function costAmong(cells, entries) {
  const entryOf = ({ requestId }) => entries.find(({ request }) => request.id === requestId);
  const isPlain = ({ quoted, request }) =>
    !quoted.instead && !quoted.savingVt && !request.quotation.discountPercent;
  if (cells.every((cell) => cell.wantedQty === cells[0].wantedQty && isPlain(entryOf(cell)))) {
    return ({ payableVt }) => payableVt;
  }
  return (cell) =>
    costOfGoods(fractionOf(cell.amountVt, cell.wantedQty, cell.suppliedQty), entryOf(cell).request);
}

function priceRow(row, entries, isOpen) {
  const asked = entries.filter(({ line }) => line);
  const inOwnUnits = asked.filter(({ sameAmount }) => !sameAmount);
  const measured = inOwnUnits.length > 0 ? inOwnUnits : asked.slice(0, 1);
  const wantedQty = Math.max(...measured.map(({ line }) => line.qty));
  const cells = entries.map((entry) => toCell(entry, wantedQty));

  const contending = cells.filter(({ requestId }) => isOpen(requestId));
  const priced = contending.filter(({ suppliedQty }) => suppliedQty > 0);
  const costOf = costAmong(priced, entries);
  const lowestCost = Math.min(...priced.map(costOf));
  const pricesDiffer = priced.some((cell) => costOf(cell) > lowestCost);
  for (const cell of priced) cell.lowest = pricesDiffer && costOf(cell) === lowestCost;

  const { name, nameEn, nameFr } = measured[0].line;
  const differs = pricesDiffer || contending.some((cell) => cell.suppliedQty !== cell.wantedQty);
  // Not a spread, which is several times slower, and there may be thousands of rows.
  return Object.assign(
    { id: row.lineIds[0], name, nameEn, nameFr, wantedQty, differs, cells },
    row,
  );
}

/** Arranged rows with their names, wanted quantities and a cell for each of `requests`, in turn. */
export function priceRows(rows, requests, isOpen) {
  const places = new Map();
  requests.forEach(({ lines }, column) => {
    lines.forEach(({ id }, position) => places.set(id, { column, position }));
  });

  return rows.map((row) => {
    const entries = requests.map((request) => ({ request, sameAmount: false }));
    for (const lineId of row.lineIds) {
      const { column, position } = places.get(lineId);
      const request = requests[column];
      entries[column] = {
        request,
        sameAmount: row.sameAmountLineIds.includes(lineId),
        line: request.lines[position],
        quoted: request.quotation?.lines[position],
      };
    }
    return priceRow(row, entries, isOpen);
  });
}

export const cellOf = (row, requestId) => row.cells.find((cell) => cell.requestId === requestId);
