import { sumOf } from '../money/amounts.js';
import { takeFrom } from './offers.js';
import { cellOf, wantedRows } from './pricedRows.js';

/**
 * @typedef {object} Purchase One way to buy a comparison's rows, from one shop or several.
 * @property {{ requestId, revision, lineIds, totalVt }[]} parts the order that each shop gets
 * @property {Set<string>} lineIds those of all the parts
 * @property {number} totalVt
 * @property {number} rowsInFull
 * @property {?number} savingVt against the best offer, where both are complete
 */

/** The cells of a row that are among `lineIds`, a set. */
export const takenIn = (row, lineIds) => row.cells.filter(({ quoted }) => lineIds.has(quoted?.id));

/** The cell by which `lineIds` supply a row in full, if they do. */
export const supplierOf = (row, lineIds) =>
  takenIn(row, lineIds).find(({ supply }) => supply === 'full');

/** @returns {Purchase} the lines wanted, with whatever a whole-only offer brings along */
export function purchaseOf({ offers, rows, itemCount, verdict }, wantedLineIds) {
  const wanted = new Set(wantedLineIds);
  const parts = offers
    .filter(({ quotation }) => quotation?.lines.some(({ id }) => wanted.has(id)))
    .map((offer) => {
      const { lineIds, totalVt } = takeFrom(offer, wanted);
      return { requestId: offer.requestId, revision: offer.quotation.revision, lineIds, totalVt };
    });
  const lineIds = new Set(parts.flatMap((part) => part.lineIds));
  const totalVt = sumOf(parts.map((part) => part.totalVt));
  const rowsInFull = wantedRows(rows).filter((row) => supplierOf(row, lineIds)).length;
  const hasRival = rowsInFull === itemCount && verdict.totalVt !== null;
  const savingVt = hasRival ? verdict.totalVt - totalVt : null;
  return { parts, lineIds, totalVt, rowsInFull, savingVt };
}

/**
 * Where no offer is complete, how much less a purchase costs than its rows would at the offer that
 * comes closest. Null unless that offer has them all.
 */
export function savingOnClosest(judged, { lineIds, totalVt }) {
  const same = wantedRows(judged.rows)
    .filter((row) => supplierOf(row, lineIds))
    .map((row) => cellOf(row, judged.verdict.closestRequestId));
  if (same.length === 0 || same.some((cell) => cell?.supply !== 'full')) return null;
  const sameIds = same.map(({ line }) => line.id);
  return purchaseOf(judged, sameIds).totalVt - totalVt;
}

/** Whether the choice takes less of an offer, or more, than that offer's total counts. */
export const isChosenInPart = ({ choice, offers }) =>
  (choice?.parts ?? []).some(
    (part) => part.totalVt !== offers.find(({ requestId }) => requestId === part.requestId).totalVt,
  );

/** What a purchase leaves to be found elsewhere, as `{ row, qty }`. */
export const missingFrom = ({ lineIds }, rows) =>
  wantedRows(rows).flatMap((row) => {
    const bought = takenIn(row, lineIds)
      .filter(({ supply }) => supply !== 'refused')
      .map(({ quoted, wantedQty }) => Math.floor((row.wantedQty * quoted.covers) / wantedQty));
    const qty = row.wantedQty - sumOf(bought);
    return qty > 0 ? { row, qty } : [];
  });
