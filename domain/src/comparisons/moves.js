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
export function canMix({ split, offers, itemCount }) {
  const useful = offers.filter((offer) => canAccept(offer) && offer.rowsInFull > 0);
  const allowsPart = useful.some(({ quotation }) => quotation.allowsPart);
  return Boolean(split) || (allowsPart && useful.length > 1 && itemCount > 1);
}

/**
 * The purchase with one row moved. A whole-only offer comes with all its rows, and goes with all of
 * them: each to the cheapest shop already in use, or else to the cheapest of any.
 */
export function afterMove(judged, purchase, lineId) {
  const { offers, rows } = judged;
  const moved = rows.find(({ lineIds }) => lineIds.includes(lineId));
  const target = moved && optionsFor(moved, offers).find(({ line }) => line.id === lineId);
  if (!target || purchase.lineIds.has(lineId)) return purchase;

  const isWhole = ({ requestId }) =>
    !offers.find((offer) => offer.requestId === requestId).quotation.allowsPart;
  const comesAlong = (row) => isWhole(target) && cellOf(row, target.requestId).supply === 'full';
  const arriving = new Set([moved, ...wantedRows(rows).filter(comesAlong)]);
  const displaced = [...arriving].flatMap((row) => supplierOf(row, purchase.lineIds) ?? []);
  const leaving = new Set(displaced.filter(isWhole).map(({ requestId }) => requestId));
  const inUse = new Set([target, ...purchase.parts].map(({ requestId }) => requestId));

  function newSupplierOf(row) {
    if (arriving.has(row)) return cellOf(row, target.requestId);
    const supplier = supplierOf(row, purchase.lineIds);
    if (!leaving.has(supplier?.requestId)) return supplier;
    return optionsFor(row, offers)
      .filter((cell) => !isWhole(cell))
      .sort((a, b) => inUse.has(b.requestId) - inUse.has(a.requestId) || a.costVt - b.costVt)[0];
  }
  return purchaseOf(
    judged,
    wantedRows(rows).flatMap((row) => newSupplierOf(row)?.line.id ?? []),
  );
}

/** Where mixing starts: the split or, with none, the rows of the offer that the verdict names. */
function firstMix(judged) {
  const { split, verdict, rows } = judged;
  if (split) return split;
  const requestId = verdict.requestIds[0] ?? verdict.closestRequestId;
  const cells = wantedRows(rows).map((row) => cellOf(row, requestId));
  const lineIds = cells.flatMap(({ supply, line }) => (supply === 'full' ? line.id : []));
  return purchaseOf(judged, lineIds);
}

/** The mix after the shopper's `moves`, of which it skips any that a shop has since ruled out. */
export const mixAfter = (judged, moves) =>
  moves.reduce((purchase, lineId) => afterMove(judged, purchase, lineId), firstMix(judged));
