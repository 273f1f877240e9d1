import { withVat } from '../money/vat.js';

function supplyOf(quoted, wantedQty) {
  if (!quoted) return 'unanswered';
  if (!quoted.available) return 'unavailable';
  return quoted.qty < wantedQty ? 'short' : 'full';
}

/**
 * What one offer makes of one row. `supply` is 'full', 'short', 'unavailable', 'unanswered' or
 * 'not_asked'. Quantities count the shop's own packs.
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
    suppliedQty: isPriced ? quoted.qty : 0,
    unitPriceVt: isPriced ? quoted.unitPriceVt : null,
    payableVt: isPriced ? withVat(quoted.unitPriceVt, request.shop) : null,
    lowest: false,
  };
}

/**
 * How to tell the cheaper of `cells`: by the unit prices shown or, where packs differ in size, by
 * the whole amount. That gets its VAT once, since a unit's rounding would be multiplied.
 */
function costAmong(cells, entries) {
  const samePacks = cells.every(({ wantedQty }) => wantedQty === cells[0].wantedQty);
  if (samePacks) return ({ payableVt }) => payableVt;
  const shopOf = (requestId) =>
    entries.find(({ request }) => request.id === requestId).request.shop;
  return ({ requestId, unitPriceVt, wantedQty }) =>
    withVat(unitPriceVt * wantedQty, shopOf(requestId));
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
