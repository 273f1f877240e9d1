// The shopper's own changes to who supplies what. A move is the id of the line to take.
import { canAccept } from './offers.js';
import { cellOf, wantedRows } from './pricedRows.js';
import { purchaseOf, supplierOf } from './purchases.js';

/** The cells to which a row can be moved. */
export const optionsFor = (row, offers) =>
  row.cells.filter(
    ({ supply }, column) => !row.dropped && supply === 'full' && canAccept(offers[column]),
  );

/** Whether buying from several shops is possible, even if it does not pay. */
export function canMix({ proposal, offers, itemCount, choice, nearMatches }) {
  if (choice || nearMatches.length > 0) return false;
  const useful = offers.filter((offer) => canAccept(offer) && offer.rowsInFull > 0);
  const allowsPart = useful.some(({ quotation }) => quotation.allowsPart);
  return Boolean(proposal) || (allowsPart && useful.length > 1 && itemCount > 1);
}

/** Each wanted row's cell in the proposal or, with none, in the offer that the verdict names. */
function firstSuppliers({ proposal, verdict, offers, rows }) {
  const namedId = verdict.requestIds[0] ?? verdict.closestRequestId;
  const first = proposal ?? offers.find(({ requestId }) => requestId === namedId);
  const lineIds = new Set(first.lineIds);
  return new Map(wantedRows(rows).map((row) => [row, supplierOf(row, lineIds)]));
}

/**
 * Gives a row to the `target` cell's offer. A whole-only offer comes with all its rows, and goes with
 * all of them: each to the cheapest shop already in use, or else to the cheapest of any.
 */
function moveRow(suppliers, offers, { row: moved, target }) {
  const isWhole = ({ requestId }) =>
    !offers.find((offer) => offer.requestId === requestId).quotation.allowsPart;
  const rowsWhere = (test) => [...suppliers.keys()].filter(test);
  const arriving = isWhole(target)
    ? rowsWhere((row) => cellOf(row, target.requestId).supply === 'full')
    : [moved];
  const displaced = arriving.flatMap((row) => suppliers.get(row) ?? []);
  const leaving = new Set(displaced.filter(isWhole).map(({ requestId }) => requestId));
  for (const row of arriving) suppliers.set(row, cellOf(row, target.requestId));
  if (leaving.size === 0) return;

  const inUse = new Set([...suppliers.values()].map((cell) => cell?.requestId));
  for (const row of rowsWhere((each) => leaving.has(suppliers.get(each)?.requestId))) {
    const [cheapest] = optionsFor(row, offers)
      .filter((cell) => !isWhole(cell))
      .sort((a, b) => inUse.has(b.requestId) - inUse.has(a.requestId) || a.costVt - b.costVt);
    suppliers.set(row, cheapest);
  }
}

/** The Purchase after the shopper's `moves`. It skips any that a shop has since ruled out. */
export function mixAfter(judged, moves) {
  const { offers, rows } = judged;
  const suppliers = firstSuppliers(judged);
  for (const lineId of moves) {
    const row = rows.find(({ lineIds }) => lineIds.includes(lineId));
    const target = row && optionsFor(row, offers).find(({ line }) => line.id === lineId);
    if (target && target !== suppliers.get(row)) moveRow(suppliers, offers, { row, target });
  }
  const lineIds = [...suppliers.values()].flatMap((cell) => cell?.line.id ?? []);
  return purchaseOf(judged, lineIds);
}
