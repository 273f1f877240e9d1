import { lineAmount, totalsOfGoods } from '../money/pricing.js';
import { withPackInName } from '../names/unitPacks.js';
import { daysToSpareFor } from '../quotes/waiting.js';

/**
 * @typedef {object} Cell What one offer makes of one row.
 * @property {string} requestId
 * @property {?object} line the request's
 * @property {?object} quoted the quotation's, if it is available
 * @property {'full'|'short'|'late'|'refused'|'unavailable'|'unanswered'|'not_asked'} supply
 * @property {string} note the shop's
 * @property {boolean} otherPack the shop was asked for another pack size than the row's
 * @property {number} wantedQty in the packs that the shop was asked for
 * @property {number} suppliedQty in the same packs. A late or refused line supplies none.
 * @property {number} amountVt the line's, as quoted
 * @property {?number} costVt the same after the discount, with VAT
 * @property {boolean} lowest
 */

/** What goods from a quoted request cost, after its discount and with VAT, but not delivered. */
export const costOfGoods = (goodsVt, { quotation: { discountPercent }, shop }) =>
  totalsOfGoods(goodsVt, { discountPercent }, shop).totalVt;

/** How many of a line's own packs the row takes, if they are not the row's. */
const ownPacksOf = (row, line) =>
  row.sameAmountLineIds.includes(line.id) ? line.qty : row.packsNeeded[line.id];

/** A row's names and quantity: the list's own, or else those of its `lines`. */
export function wantedIn(row, lines) {
  const alike = lines.filter((line) => !ownPacksOf(row, line));
  if (alike.length === 0) alike.push({ ...lines[0], qty: ownPacksOf(row, lines[0]) });
  const sources = row.item ? [row.item] : alike.map(withPackInName);
  const firstGiven = (field) => sources.find((source) => source[field])?.[field] ?? null;
  const [nameEn, nameFr] = [firstGiven('nameEn'), firstGiven('nameFr')];
  const wantedQty = Math.max(...sources.map(({ qty }) => qty));
  return { name: nameEn ?? nameFr, nameEn, nameFr, wantedQty };
}

function supplyOf(answer, { wantedQty, refusedName, daysToSpare }) {
  if (!answer) return 'unanswered';
  if (!answer.available) return 'unavailable';
  if (answer.instead && answer.instead.name === refusedName) return 'refused';
  if (answer.readyInDays > daysToSpare) return 'late';
  return answer.covers < wantedQty ? 'short' : 'full';
}

/** @returns {Cell} */
function toCell(row, rowQty, { request, daysToSpare, line = null, answer }) {
  const ownPacks = line && ownPacksOf(row, line);
  const wantedQty = ownPacks ?? rowQty;
  const supply = line
    ? supplyOf(answer, { wantedQty, daysToSpare, refusedName: row.refusedNames[line.id] })
    : 'not_asked';
  const quoted = answer?.available ? answer : null;
  const amountVt = quoted ? lineAmount(quoted) : 0;
  return {
    requestId: request.id,
    line,
    quoted,
    supply,
    note: answer?.note ?? '',
    otherPack: Boolean(ownPacks),
    wantedQty,
    suppliedQty: supply === 'full' || supply === 'short' ? quoted.covers : 0,
    amountVt,
    costVt: quoted && costOfGoods(amountVt, request),
    lowest: false,
  };
}

const isAsWanted = ({ suppliedQty, wantedQty, quoted }) =>
  suppliedQty === wantedQty && !quoted.instead && !quoted.readyInDays;

/** Lines are taken whole, so the wanted amount costs what a line that supplies it does. */
function markLowest(cells) {
  const full = cells.filter(({ supply }) => supply === 'full');
  const lowestVt = Math.min(...full.map(({ costVt }) => costVt));
  const costsDiffer = full.some(({ costVt }) => costVt > lowestVt);
  for (const cell of full) cell.lowest = costsDiffer && cell.costVt === lowestVt;
}

/** Arranged rows with their names, wanted quantities and a cell for each of `requests`, in turn. */
export function priceRows({ rows, requests, neededBy }, openIds, now) {
  const columns = requests.map((request) => ({
    request,
    daysToSpare: daysToSpareFor({ neededBy, shop: request.shop }, now),
  }));
  const entriesById = new Map();
  for (const { request, daysToSpare } of columns) {
    request.lines.forEach((line, position) => {
      const answer = request.quotation?.lines[position];
      entriesById.set(line.id, { request, daysToSpare, line, answer });
    });
  }

  return rows.map((row) => {
    const entries = row.lineIds.map((lineId) => entriesById.get(lineId));
    const lines = entries.map(({ line }) => line);
    const wanted = wantedIn(row, lines);
    const cells = columns
      .map((column) => entries.find(({ request }) => request === column.request) ?? column)
      .map((entry) => toCell(row, wanted.wantedQty, entry));
    const contending = cells.filter(({ requestId }) => openIds.includes(requestId));
    markLowest(contending);
    const differs = contending.some((cell) => cell.lowest || !isAsWanted(cell));
    // Not a spread, which is several times slower, and there may be thousands of rows.
    return Object.assign({ id: row.lineIds[0], differs, cells }, wanted, row);
  });
}

export const cellOf = (row, requestId) => row.cells.find((cell) => cell.requestId === requestId);

export const wantedRows = (rows) => rows.filter(({ dropped }) => !dropped);
