import { fractionOf, sumOf } from '../money/amounts.js';
import { cellOf, costOfGoods } from './pricedRows.js';

const byShareSupplied = (a, b) => a.suppliedQty * b.wantedQty - b.suppliedQty * a.wantedQty;

/**
 * The rows that all of the `open` requests supply, at the smallest quantity supplied, and what
 * those goods cost at each, with VAT and without delivery. Null if they have no row in common.
 */
export function priceSameGoods(rows, open) {
  const common = rows
    .map((row) => ({ row, least: open.map(({ id }) => cellOf(row, id)).sort(byShareSupplied)[0] }))
    .filter(({ least }) => least?.suppliedQty > 0);
  if (common.length === 0) return null;

  const amountAt = (requestId, { row, least }) => {
    const { amountVt, wantedQty, suppliedQty } = cellOf(row, requestId);
    return fractionOf(amountVt, wantedQty * least.suppliedQty, suppliedQty * least.wantedQty);
  };
  const totalAt = (request) =>
    costOfGoods(sumOf(common.map((item) => amountAt(request.id, item))), request);
  const totals = Object.fromEntries(open.map((request) => [request.id, totalAt(request)]));
  const lowestVt = Math.min(...Object.values(totals));
  const lowest = open.filter(({ id }) => totals[id] === lowestVt);

  return {
    items: common.map(({ row, least }) => ({
      rowId: row.id,
      qty: (row.wantedQty * least.suppliedQty) / least.wantedQty,
    })),
    totals,
    lowestRequestIds: lowest.length < open.length ? lowest.map(({ id }) => id) : [],
  };
}
