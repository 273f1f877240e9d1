import { phaseAt } from '@lukluk/domain/deals/phases';
import maxBy from 'lodash/maxBy.js';

const NONE = [];
const NO_SALE = { live: NONE, best: undefined };

/** A sale makes no offer of its own for each product. */
const asShown = ({ id, percentOff, hasDiscount, endsAt }, offer) => ({
  id,
  percentOff,
  setPriceVt: offer?.setPriceVt ?? null,
  bundle: offer?.bundleQty ? { qty: offer.bundleQty, priceVt: offer.bundlePriceVt } : null,
  whileStocksLast: offer?.whileStocksLast ?? false,
  hasDiscount,
  endsAt,
});

/** What the index's products cost at `now`, and which deals they are on. Most take a slot. */
export function pricesAt(now, { products, shelves: { shops } }) {
  const { offers, priceVt, regularPayableVt, shelf } = products;
  const isLive = (deal) => phaseAt(deal, now) === 'live';

  const liveById = new Map();
  /** An offer may be read a moment before its deal is. */
  function liveDealOf(slot, { dealId }) {
    let live = liveById.get(dealId);
    if (live === undefined) {
      const deal = shops.get(shelf[slot].shopId).deals.get(dealId);
      liveById.set(dealId, (live = deal && isLive(deal) ? deal : null));
    }
    return live;
  }
  const liveOffers = (slot) => offers[slot]?.filter((offer) => liveDealOf(slot, offer)) ?? NONE;

  const byShelf = new Map();
  function salesOver(slot) {
    const { sales } = shelf[slot];
    if (sales.length === 0 || priceVt[slot] === null) return NO_SALE;
    if (!byShelf.has(sales)) {
      const live = sales.filter(isLive);
      byShelf.set(sales, { live, best: maxBy(live, 'percentOff') });
    }
    return byShelf.get(sales);
  }

  return {
    payableVt(slot) {
      let price = salesOver(slot).best?.payableOf(priceVt[slot]) ?? regularPayableVt[slot];
      if (!offers[slot]) return price;
      for (const offer of offers[slot])
        if (offer.payableVt < price && liveDealOf(slot, offer)) price = offer.payableVt;
      return price;
    },

    isOnDeal: (slot, id) =>
      liveOffers(slot).some(({ dealId }) => id === 'any' || dealId === id) ||
      salesOver(slot).live.some((sale) => id === 'any' || sale.id === id),

    /** The live deals that name a product, as opposed to the sales that cover it. */
    ownDeals: (slot) => liveOffers(slot).map((offer) => asShown(liveDealOf(slot, offer), offer)),

    sales: (slot) => salesOver(slot).live.map((sale) => asShown(sale)),
  };
}
