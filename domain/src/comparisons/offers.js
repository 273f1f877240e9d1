import { sumOf } from '../money/amounts.js';
import { documentTotals } from '../money/pricing.js';
import { withVat } from '../money/vat.js';
import { availableLineIds, partOf } from '../quotes/orders.js';
import { cannotSupply } from '../quotes/states.js';
import { daysUntil } from '../time/days.js';
import { fromShopTime } from '../time/shopTime.js';
import { byAge } from './arrangement.js';
import { cellOf, costOfGoods } from './pricedRows.js';

/** Offers are listed in this order. */
export const STANDINGS = ['complete', 'incomplete', 'waiting', 'closed'];

export const isOpen = ({ state, quotation, shopSuspended }) =>
  state === 'quoted' && !shopSuspended && !cannotSupply(quotation);

/** Whether an offer is open, and has something to buy. */
export const canAccept = ({ standing }) => standing === 'complete' || standing === 'incomplete';

function standingOf(request, { isPriced, complete }) {
  if (isPriced && isOpen(request)) return complete ? 'complete' : 'incomplete';
  return request.state === 'submitted' && !request.shopSuspended ? 'waiting' : 'closed';
}

/** What must be taken of a quotation to get the lines wanted of it, and its totals. */
export function takeFrom({ quotation, shop }, wantedLineIds) {
  const taken = quotation.allowsPart ? wantedLineIds : availableLineIds(quotation);
  const part = partOf(quotation, taken);
  return { lineIds: availableLineIds(part), ...documentTotals(part, shop) };
}

/** What a buyer must know of some cells before choosing them. */
export const drawbacksOf = (cells) => ({
  substituteCount: cells.filter(({ quoted }) => quoted.instead).length,
  longestWaitDays: Math.max(0, ...cells.map(({ quoted }) => quoted.readyInDays)),
});

const toRemark = ({ row, cell: { supply, suppliedQty, wantedQty } }) => ({
  rowId: row.id,
  supply,
  suppliedQty,
  wantedQty,
});

/** Against the catalog price that the request was sent with. */
const priceMove = ({ line, quoted }) =>
  quoted.instead || line.unitPriceVt === null ? 0 : quoted.unitPriceVt - line.unitPriceVt;

/** The shop's name, and the reference too where that tells two requests apart. */
export function headingOf({ shop: { name }, reference }, requests) {
  const namesakes = requests.filter(({ shop }) => shop.name === name);
  return namesakes.length > 1 ? `${name} (${reference})` : name;
}

/** One request as an offer for the `wanted` rows. `offerShape` explains the main fields. */
export function toOffer(request, wanted) {
  const { id, quotation, shop } = request;
  const answers = quotation ? wanted.map((row) => ({ row, cell: cellOf(row, id) })) : [];
  const supplied = answers.flatMap(({ cell }) => (cell.suppliedQty > 0 ? cell : []));
  const suppliedIds = supplied.map(({ line }) => line.id);
  const suppliedVt = sumOf(supplied.map(({ amountVt }) => amountVt));
  const shortfalls = answers.filter(({ cell }) => cell.supply !== 'full');
  const taken = quotation ? takeFrom(request, suppliedIds) : { lineIds: [] };
  const isPriced = taken.lineIds.length > 0;
  const complete = isPriced && shortfalls.length === 0;

  return {
    requestId: id,
    reference: request.reference,
    shop,
    state: request.state,
    shopSuspended: Boolean(request.shopSuspended),
    standing: standingOf(request, { isPriced, complete }),
    complete,
    quotation,
    lineIds: taken.lineIds,
    totalVt: isPriced ? taken.totalVt : null,
    vatVt: isPriced ? taken.vatVt : null,
    deliveryMethod: request.deliveryMethod,
    deliveryVt: isPriced ? withVat(quotation.deliveryFeeVt, shop) : null,
    extrasVt: isPriced ? costOfGoods(taken.goodsVt - suppliedVt, request) : 0,
    rowsInFull: answers.length - shortfalls.length,
    shortfalls: shortfalls.map(toRemark),
    surpluses: answers.filter(({ cell }) => cell.suppliedQty > cell.wantedQty).map(toRemark),
    pricesLowered: supplied.filter((cell) => priceMove(cell) < 0).length,
    pricesRaised: supplied.filter((cell) => priceMove(cell) > 0).length,
    unwantedCount: taken.lineIds.length - supplied.length,
    ...drawbacksOf(supplied),
  };
}

export const inOfferOrder = (a, b) =>
  STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) ||
  (a.totalVt ?? Number.MAX_VALUE) - (b.totalVt ?? Number.MAX_VALUE) ||
  byAge(a.requestId, b.requestId);

/** The days after today on which an offer can be accepted. */
export const daysLeft = ({ quotation, shop }, now) =>
  daysUntil(fromShopTime(quotation.validUntil, shop.timezone), now);
