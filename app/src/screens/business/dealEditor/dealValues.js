// A deal as the editor's fields hold it, and back.
import { datesOf, quickPicks, scheduleOf, wholeDays } from '@lukluk/domain/deals/planner/schedule';

const BLANK = {
  title: '',
  titleFr: '',
  description: '',
  descriptionFr: '',
  imageUrl: null,
  percentOff: '',
  productIds: [],
  prices: {},
};

export const DISCOUNTS = ['none', 'percent', 'prices'];

function discountOf({ percentOff, prices }) {
  if (percentOff) return 'percent';
  return Object.keys(prices).length > 0 ? 'prices' : 'none';
}

export const newValues = (timezone, now) => ({
  ...BLANK,
  discount: 'none',
  schedule: wholeDays(quickPicks(now, timezone).thisWeek),
});

export const valuesOf = (deal, timezone) => ({
  ...Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, deal[name] ?? blank])),
  discount: discountOf(deal),
  schedule: scheduleOf(deal, timezone),
});

/** What was typed for another kind of discount, or for a product since removed, is left out. */
export function inputOf({ schedule, discount, percentOff, prices, ...fields }, timezone) {
  const isTyped = (id) => String(prices[id] ?? '').trim() !== '';
  const priced = discount === 'prices' ? fields.productIds.filter(isTyped) : [];
  return {
    ...fields,
    ...datesOf(schedule, timezone),
    percentOff: discount === 'percent' ? percentOff : null,
    prices: Object.fromEntries(priced.map((id) => [id, prices[id]])),
  };
}

export const hasDates = ({ startsAt, endsAt }) => Boolean(startsAt) && endsAt > startsAt;
