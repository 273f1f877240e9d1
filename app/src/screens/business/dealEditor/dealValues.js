// A deal as the editor's fields hold it, and back.
import { nextRunOf } from '@lukluk/domain/deals/planner/repeats';
import { datesOf, quickPicks, scheduleOf, wholeDays } from '@lukluk/domain/deals/planner/schedule';
import { hasOffers, NO_TERMS } from '@lukluk/domain/deals/planner/terms';

const BLANK = {
  title: '',
  titleFr: '',
  description: '',
  descriptionFr: '',
  imageUrl: null,
  announced: false,
  percentOff: '',
  productIds: [],
  categoryIds: [],
  prices: {},
  bundles: {},
  whileStocksLast: [],
};

export const ONCE = 'never';

const NO_REPEAT = { every: ONCE, times: '4' };

export const DISCOUNTS = ['none', 'percent', 'prices'];

/** What a percentage can be taken off. */
export const COVERS = ['products', 'categories', 'shop'];

function discountOf(deal) {
  if (deal.percentOff) return 'percent';
  return hasOffers(deal) ? 'prices' : 'none';
}

function coverOf({ wholeShop, categoryIds }) {
  if (wholeShop) return 'shop';
  return categoryIds?.length > 0 ? 'categories' : 'products';
}

export const newValues = ({ timezone, now }) => ({
  ...BLANK,
  discount: 'none',
  covers: 'products',
  schedule: wholeDays(quickPicks(now, timezone).thisWeek),
  repeat: NO_REPEAT,
});

export const valuesOf = (deal, timezone) => ({
  ...Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, deal[name] ?? blank])),
  discount: discountOf(deal),
  covers: coverOf(deal),
  schedule: scheduleOf(deal, timezone),
  repeat: NO_REPEAT,
});

export const rerunValues = (deal, calendar) =>
  valuesOf({ ...deal, ...nextRunOf(deal, calendar) }, calendar.timezone);

export const choosesProducts = ({ discount, covers }) =>
  discount !== 'percent' || covers === 'products';

const isTyped = (offer) => typeof offer === 'object' || String(offer ?? '').trim() !== '';

/** What was typed for another kind of discount, or for a product since removed, is left out. */
function termsOf(values) {
  const { discount, covers, productIds, categoryIds, whileStocksLast } = values;
  const terms = { ...NO_TERMS, percentOff: discount === 'percent' ? values.percentOff : null };
  if (!choosesProducts(values))
    return covers === 'shop' ? { ...terms, wholeShop: true } : { ...terms, categoryIds };

  const offered = discount === 'prices' ? productIds : [];
  const typed = (offers) =>
    Object.fromEntries(offered.filter((id) => isTyped(offers[id])).map((id) => [id, offers[id]]));
  const [prices, bundles] = [values.prices, values.bundles].map(typed);
  return { ...terms, productIds, whileStocksLast, prices, bundles };
}

export const inputOf = ({ schedule, repeat, ...fields }, timezone) => ({
  ...fields,
  ...datesOf(schedule, timezone),
  ...termsOf(fields),
  repeat: repeat.every === ONCE ? null : repeat,
});

export const hasDates = ({ startsAt, endsAt }) => Boolean(startsAt) && endsAt > startsAt;
