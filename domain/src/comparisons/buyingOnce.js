// A list is bought once, however many of its quotations are accepted.
import { conflict } from '../api/problem.js';
import { isRefused, stateAt } from '../quotes/states.js';
import { orderedLineIds } from './choice.js';
import { offersAt } from './compare.js';
import { canAccept } from './offers.js';
import { cellOf, wantedRows } from './pricedRows.js';
import { purchaseOf, supplierOf, takenIn } from './purchases.js';
import { cheapestLineIds } from './split.js';
import { suggestPairs } from './suggestions.js';

/**
 * Those of `lineIds` whose row has an order already, or is supplied by another of them. Each comes
 * as a `boughtShape`, which names the other line.
 */
export function boughtTwice(comparison, lineIds, now) {
  const [ordered, wanted] = [orderedLineIds(comparison), new Set(lineIds)];
  const sells = ({ lines }) => lines.some(({ id }) => ordered.has(id) || wanted.has(id));
  if (comparison.requests.filter(sells).length < 2) return [];
  const { rows, offers } = offersAt(comparison, now);

  function otherThan(cell, row) {
    const supplier = !row.dropped && cell.supply === 'full' && supplierOf(row, wanted);
    return [...takenIn(row, ordered), supplier].find((other) => other && other !== cell);
  }
  return rows.flatMap((row) =>
    takenIn(row, wanted).flatMap((cell) => {
      const other = otherThan(cell, row);
      if (!other) return [];
      const { nameEn, nameFr, qty } = other.quoted;
      const shopName = offers[row.cells.indexOf(other)].heading;
      return { lineId: cell.line.id, nameEn, nameFr, qty, shopName };
    }),
  );
}

function boughtTwiceIn(comparisons, lineIds, now) {
  const found = comparisons.flatMap((comparison) => boughtTwice(comparison, lineIds, now));
  return [...new Map(found.map((bought) => [bought.lineId, bought])).values()];
}

/** A call that names no lines may come from a program that has no way to confirm. */
export const allowsBuyingTwice = ({ buyTwice, parts, lineIds }) => buyTwice ?? !(parts || lineIds);

/** Refuses newly `accepted` requests that would buy a row of `comparisons` twice. */
export function requireBoughtOnce(comparisons, accepted, now) {
  const lineIds = accepted.flatMap(({ order }) => order.lineIds);
  const bought = boughtTwiceIn(comparisons, lineIds, now);
  if (bought.length > 0) {
    throw conflict('already_bought', 'Some of these items would be bought twice.', { bought });
  }
}

/** How many of `requests` would be declined and cancelled by closing them. */
export function countOpen(requests, now) {
  const count = (state) =>
    requests.filter((request) => stateAt(request, now) === state && !isRefused(request)).length;
  return { quoted: count('quoted'), submitted: count('submitted') };
}

/** What accepting a request would mean for the `comparisons` that hold it, as a `rivalsShape`. */
export function rivalsOf(request, comparisons, now) {
  const rivals = new Set(comparisons.flatMap(({ requests }) => requests));
  rivals.delete(request);
  const lineIds = request.lines.map(({ id }) => id);
  const bought = boughtTwiceIn(comparisons, lineIds, now);
  return { comparisons, open: countOpen([...rivals], now), bought };
}

/**
 * The cheapest Purchase of the rows that the `ordered` lines leave out, from the offers still open
 * and with no row bought again. Null if none of them can be had, or while two rows may be one item.
 */
export function restToBuy(comparison, now, ordered = orderedLineIds(comparison)) {
  const judged = offersAt(comparison, now);
  if (suggestPairs(judged.rows).length > 0) return null;
  const isBought = (row) => takenIn(row, ordered).length > 0;
  const bought = judged.rows.filter(isBought);
  const sparesBought = ({ requestId, quotation }) =>
    quotation.allowsPart || bought.every((row) => !cellOf(row, requestId).quoted);

  const rest = wantedRows(judged.rows).filter((row) => !isBought(row));
  const lineIds = cheapestLineIds(rest, judged.offers.filter(canAccept).filter(sparesBought));
  return lineIds.length > 0 ? purchaseOf(judged, lineIds) : null;
}
