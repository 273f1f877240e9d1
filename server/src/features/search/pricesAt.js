import { phaseAt } from '@lukluk/domain/deals/phases';
import maxBy from 'lodash/maxBy.js';

/** What the index's products cost at `now`, and which deals they are on. Both take a slot. */
export function pricesAt(now, { deals, priceVt, regularPayableVt, shelf }) {
  const phases = new Map();
  function isLive(deal) {
    if (!phases.has(deal.id)) phases.set(deal.id, phaseAt(deal, now));
    return phases.get(deal.id) === 'live';
  }

  const byShelf = new Map();
  function salesOver(slot) {
    const sales = shelf[slot]?.sales;
    if (!sales?.length || priceVt[slot] === null) return undefined;
    if (!byShelf.has(sales)) {
      const live = sales.filter(isLive);
      byShelf.set(sales, { live, best: maxBy(live, 'percentOff') });
    }
    return byShelf.get(sales);
  }

  const lower = (price, deal) => (deal.payableVt < price && isLive(deal) ? deal.payableVt : price);
  return {
    payableVt(slot) {
      const price = salesOver(slot)?.best?.payableOf(priceVt[slot]) ?? regularPayableVt[slot];
      return deals[slot]?.reduce(lower, price) ?? price;
    },
    isOnDeal(slot, id) {
      const isWanted = (deal) => (id === 'any' || deal.id === Number(id)) && isLive(deal);
      return deals[slot]?.some(isWanted) || salesOver(slot)?.live.some(isWanted);
    },
  };
}
