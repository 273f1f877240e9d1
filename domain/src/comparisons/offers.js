import { sumOf } from '../money/amounts.js';
import { withVat } from '../money/vat.js';
import { cannotSupply } from '../quotes/states.js';
import { shopDate } from '../time/shopTime.js';
import { byAge } from './arrangement.js';
import { cellOf, costOfGoods } from './pricedRows.js';

const DAY_MS = 86_400_000;

/** Offers are listed in this order. The first two can still be accepted. */
export const STANDINGS = ['complete', 'incomplete', 'waiting', 'closed'];

export const isOpen = ({ state, quotation }) => state === 'quoted' && !cannotSupply(quotation);

function standingOf(request, complete) {
  if (isOpen(request)) return complete ? 'complete' : 'incomplete';
  return request.state === 'submitted' ? 'waiting' : 'closed';
}

const toRemark = ({ row, cell: { supply, suppliedQty, wantedQty } }) => ({
  rowId: row.id,
  supply,
  suppliedQty,
  wantedQty,
});

/** Against the catalog price that the request was sent with. */
const priceMove = ({ cell: { line, unitPriceVt } }) =>
  unitPriceVt === null || line.unitPriceVt === null ? 0 : unitPriceVt - line.unitPriceVt;

/** One request as an offer. Its amounts are null unless the shop has priced something. */
export function toOffer(request, rows) {
  const { id, quotation, shop } = request;
  const answers = quotation ? rows.map((row) => ({ row, cell: cellOf(row, id) })) : [];
  const wanted = answers.filter(({ row }) => !row.dropped);
  const extras = answers.filter(({ row, cell }) => row.dropped && cell.suppliedQty > 0);
  const shortfalls = wanted.filter(({ cell }) => cell.supply !== 'full');
  const priced = quotation && !cannotSupply(quotation) ? quotation : null;
  const complete = Boolean(priced) && shortfalls.length === 0;

  return {
    requestId: id,
    shop,
    state: request.state,
    standing: standingOf(request, complete),
    complete,
    quotation,
    totalVt: priced && priced.totalVt,
    vatVt: priced && priced.vatVt,
    deliveryMethod: request.deliveryMethod,
    deliveryVt: priced && withVat(priced.deliveryFeeVt, shop),
    rowsInFull: wanted.length - shortfalls.length,
    shortfalls: shortfalls.map(toRemark),
    surpluses: wanted.filter(({ cell }) => cell.suppliedQty > cell.wantedQty).map(toRemark),
    extraRowIds: extras.map(({ row }) => row.id),
    extrasVt: priced ? costOfGoods(sumOf(extras.map(({ cell }) => cell.amountVt)), request) : 0,
    pricesLowered: wanted.filter((answer) => priceMove(answer) < 0).length,
    pricesRaised: wanted.filter((answer) => priceMove(answer) > 0).length,
  };
}

export const inOfferOrder = (a, b) =>
  STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) ||
  (a.totalVt ?? Number.MAX_VALUE) - (b.totalVt ?? Number.MAX_VALUE) ||
  byAge(a.requestId, b.requestId);

/** The days after today on which an offer can be accepted, by its shop's calendar. */
export const daysLeft = ({ quotation, shop }, now) =>
  (Date.parse(quotation.validUntil) - Date.parse(shopDate(now, shop.timezone))) / DAY_MS;
