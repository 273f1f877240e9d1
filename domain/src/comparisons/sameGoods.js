import { fractionOf, sumOf } from '../money/amounts.js';
import { cellOf, costOfGoods } from './pricedRows.js';

const byShareSupplied = (a, b) => a.suppliedQty * b.wantedQty - b.suppliedQty * a.wantedQty;

/**
 * The rows that all of the `open` offers supply, at the smallest quantity supplied, and what
 * those goods cost at each, with VAT and without delivery. Null if they have no row in common.
 */
export function priceSameGoods(rows, open) {
  const common = rows
    .map((row) => ({
      row,
      least: open.map(({ requestId }) => cellOf(row, requestId)).sort(byShareSupplied)[0],
    }))
    .filter(({ least }) => least?.suppliedQty > 0);
  if (common.length === 0) return null;

  const amountAt = (requestId, { row, least }) => {
    const { amountVt, wantedQty, suppliedQty } = cellOf(row, requestId);
    return fractionOf(amountVt, wantedQty * least.suppliedQty, suppliedQty * least.wantedQty);
  };
  const totalAt = (offer) =>
    costOfGoods(sumOf(common.map((item) => amountAt(offer.requestId, item))), offer);
  const totals = Object.fromEntries(open.map((offer) => [offer.requestId, totalAt(offer)]));
  const lowestVt = Math.min(...Object.values(totals));
  const lowest = Object.keys(totals).filter((requestId) => totals[requestId] === lowestVt);

  return {
    items: common.map(({ row, least }) => ({
      rowId: row.id,
      qty: (row.wantedQty * least.suppliedQty) / least.wantedQty,
    })),
    totals,
    lowestRequestIds: lowest.length < open.length ? lowest : [],
  };
}
