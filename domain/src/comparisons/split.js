// Once the shops are settled, so are the deliveries, and each row simply goes to the cheapest of
// them. So trying every set of shops, of which there are at most 256, finds the best assignment.
import { inHundredths } from '../money/amounts.js';
import { documentTotals } from '../money/pricing.js';
import { addsVat } from '../money/vat.js';
import { canAccept } from './offers.js';
import { cellOf, wantedRows } from './pricedRows.js';
import { purchaseOf, savingOnClosest } from './purchases.js';

export const NO_SPLIT = { split: null, proposal: null };

const exactly = (percent) => BigInt(inHundredths(percent));

/**
 * An offer's cost as `fixedCost + costPerVatu × goods`, in hundred-millionths of a Vatu, where
 * discount and VAT need no rounding. A whole-only offer's goods are in its fixed cost.
 */
function toSeller({ requestId, quotation, shop }) {
  const vat = exactly(100) + exactly(addsVat(shop) ? shop.vatRate : 0);
  const costPerVatu = (exactly(100) - exactly(quotation.discountPercent)) * vat;
  const delivery = BigInt(quotation.deliveryFeeVt) * exactly(100) * vat;
  if (quotation.allowsPart) return { requestId, isWhole: false, fixedCost: delivery, costPerVatu };
  const goods = BigInt(documentTotals(quotation, shop).goodsVt) * costPerVatu;
  return { requestId, isWhole: true, fixedCost: delivery + goods, costPerVatu: 0n };
}

/** The lines that supply a row in full, the one to prefer first. */
const bidsFor = (row, sellers) =>
  sellers
    .flatMap((seller) => {
      const { supply, line, amountVt } = cellOf(row, seller.requestId);
      if (supply !== 'full') return [];
      return { seller, lineId: line.id, amountVt, cost: BigInt(amountVt) * seller.costPerVatu };
    })
    .sort((a, b) => b.seller.isWhole - a.seller.isWhole || Number(a.cost - b.cost));

/** Every set of sellers but those in which two whole-only offers would supply one row. */
function possibleSets(sellers, bidsByRow) {
  const isIn = (bids) => (seller) => bids.some((bid) => bid.seller === seller);
  const clash = (...pair) =>
    pair.every(({ isWhole }) => isWhole) && bidsByRow.some((bids) => pair.every(isIn(bids)));
  const sets = [[]];
  for (const seller of sellers) {
    const rivals = sellers.filter((other) => clash(seller, other));
    const joinable = sets.filter((set) => !set.some((other) => rivals.includes(other)));
    sets.push(...joinable.map((set) => [...set, seller]));
  }
  return sets;
}

function buyFrom(sellers, bidsByRow) {
  const goodsVt = new Map(sellers.map((seller) => [seller, 0]));
  const takesPart = ({ seller }) => goodsVt.has(seller);
  const lineIds = [];
  for (const bids of bidsByRow) {
    const bid = bids.find(takesPart);
    if (!bid) continue;
    goodsVt.set(bid.seller, goodsVt.get(bid.seller) + bid.amountVt);
    lineIds.push(bid.lineId);
  }
  const cost = sellers.reduce(
    (sum, seller) => sum + seller.fixedCost + seller.costPerVatu * BigInt(goodsVt.get(seller)),
    0n,
  );
  return { lineIds, cost, shopCount: sellers.length };
}

const bestFirst = (a, b) =>
  b.lineIds.length - a.lineIds.length || Number(a.cost - b.cost) || a.shopCount - b.shopCount;

/** The lines of `offers` that cover the most of `rows`, and then cost the least. */
export function cheapestLineIds(rows, offers) {
  const sellers = offers.map(toSeller);
  const bidsByRow = rows.map((row) => bidsFor(row, sellers));
  const ways = possibleSets(sellers, bidsByRow).map((set) => buyFrom(set, bidsByRow));
  return ways.sort(bestFirst)[0].lineIds;
}

/**
 * The `proposal` is the Purchase from several shops that does better than any one of them, or null.
 * It is the `split` too, unless it only costs less than the same rows of an incomplete offer.
 */
export function findSplit(judged) {
  const open = judged.offers.filter(canAccept);
  const cheapest = purchaseOf(judged, cheapestLineIds(wantedRows(judged.rows), open));
  if (cheapest.parts.length < 2) return NO_SPLIT;
  const coversMore = open.every(({ rowsInFull }) => cheapest.rowsInFull > rowsInFull);
  if (cheapest.savingVt > 0 || coversMore) return { split: cheapest, proposal: cheapest };
  return savingOnClosest(judged, cheapest) > 0 ? { split: null, proposal: cheapest } : NO_SPLIT;
}
