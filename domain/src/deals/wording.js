import { dotted } from '../catalog/wording.js';
import { formatVatu } from '../money/format.js';
import { stringsIn } from '../text/i18n.js';
import { inLanguage } from '../text/languages.js';
import { daysUntil } from '../time/days.js';
import { formatShopTime, inShopTime } from '../time/shopTime.js';
import { countdownTo, isMidnight, lastDayOf } from './calendar.js';

// Further away than these, a weekday or a date without its year could mean two days.
const DAYS_NAMED_BY_WEEKDAY = 6;
const DAYS_NAMED_WITHOUT_YEAR = 180;

export const titleIn = (language, { title, titleFr }) => inLanguage(language, title, titleFr);

export const descriptionIn = (language, { description, descriptionFr }) =>
  inLanguage(language, description, descriptionFr);

/** "DEAL · 14 products", or "OFFER" for one with no products. */
export function kindText(language, { productCount }) {
  const t = stringsIn(language, 'deals');
  if (productCount === 0) return t('offer').toUpperCase();
  return dotted(t('deal').toUpperCase(), t('products', { count: productCount }));
}

/** "3 for 500 VT", or "790 VT" for one. */
export const offerText = (language, { qty, priceVt }) =>
  qty === 1
    ? formatVatu(priceVt)
    : stringsIn(language, 'deals')('multiBuy.offer', { qty, priceVt });

/** The same as shoppers pay it, from the `multiBuy` that `priceAt` gives. */
export const multiBuyText = (language, { qty, payableVt }) =>
  offerText(language, { qty, priceVt: payableVt });

const isFar = (shopTime, now) => Math.abs(daysUntil(shopTime, now)) > DAYS_NAMED_WITHOUT_YEAR;

/** "Ends 31 Jan", then "Ends Sunday", "Ends tomorrow" and, on the last day, a countdown. */
export function endsText(deal, { language, timezone, now }) {
  const t = stringsIn(language, 'deals');
  const lastDay = lastDayOf(deal, timezone);
  const daysLeft = daysUntil(lastDay, now);
  const written = (format) => formatShopTime(lastDay, format, language);
  if (daysLeft <= 0) return t('ends.in', { countdown: countdownTo(deal.endsAt, now) });
  if (daysLeft === 1) return t('ends.tomorrow');
  if (daysLeft <= DAYS_NAMED_BY_WEEKDAY)
    return t('ends.onWeekday', { weekday: written('weekday') });
  return t('ends.onDate', { date: written(isFar(lastDay, now) ? 'date' : 'day') });
}

/** A time is given only where it is not midnight. */
function dayText(day, time, { language, now }) {
  const date = formatShopTime(day, isFar(day, now) ? 'date' : 'weekdayAndDay', language);
  return isMidnight(time) ? date : `${date}, ${formatShopTime(time, 'time', language)}`;
}

/** "Starts Mon 11 Jan" */
export function startsText({ startsAt }, { language, timezone, now }) {
  const start = inShopTime(startsAt, timezone);
  return stringsIn(language, 'deals')('starts', { day: dayText(start, start, { language, now }) });
}

/** "Mon 11 Jan to Sun 17 Jan" */
export function periodText(deal, { language, timezone, now }) {
  const written = (day, time) => dayText(day, time, { language, now });
  const start = inShopTime(deal.startsAt, timezone);
  const first = written(start, start);
  const last = written(lastDayOf(deal, timezone), inShopTime(deal.endsAt, timezone));
  return first === last ? first : stringsIn(language, 'deals')('period', { first, last });
}
