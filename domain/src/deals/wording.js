// The words of a deal's banner and link preview, which the server writes too.
import { CATALOG_WORDS, dotted } from '../catalog/wording.js';
import { formatNumber } from '../money/format.js';
import { inLanguage } from '../text/languages.js';
import { formatShopTime, inShopTime } from '../time/shopTime.js';
import { countdownTo, daysUntil, isMidnight, lastDayOf } from './calendar.js';

const WORDS = {
  en: {
    offer: 'Offer',
    products: (count) => `${formatNumber(count)} ${count === 1 ? 'product' : 'products'}`,
    endsIn: (countdown) => `Ends in ${countdown}`,
    endsTomorrow: 'Ends tomorrow',
    endsOnWeekday: (weekday) => `Ends ${weekday}`,
    endsOnDate: (date) => `Ends ${date}`,
    period: (first, last) => `${first} to ${last}`,
  },
  fr: {
    offer: 'Offre',
    products: (count) => `${formatNumber(count)} ${count === 1 ? 'produit' : 'produits'}`,
    endsIn: (countdown) => `Encore ${countdown}`,
    endsTomorrow: 'Jusqu’à demain',
    endsOnWeekday: (weekday) => `Jusqu’à ${weekday}`,
    endsOnDate: (date) => `Jusqu’au ${date}`,
    period: (first, last) => `Du ${first} au ${last}`,
  },
};

// Further away than these, a weekday or a date without its year could mean two days.
const DAYS_NAMED_BY_WEEKDAY = 6;
const DAYS_NAMED_WITHOUT_YEAR = 180;

export const titleIn = (language, { title, titleFr }) => inLanguage(language, title, titleFr);

export const descriptionIn = (language, { description, descriptionFr }) =>
  inLanguage(language, description, descriptionFr);

/** "DEAL · 14 products", or "OFFER" for one with no products. */
export function kindText(language, { productCount }) {
  const { offer, products } = WORDS[language];
  if (productCount === 0) return offer.toUpperCase();
  return dotted(CATALOG_WORDS[language].deal.toUpperCase(), products(productCount));
}

const isFar = (shopTime, now) => Math.abs(daysUntil(shopTime, now)) > DAYS_NAMED_WITHOUT_YEAR;

/** "Ends 31 Jan", then "Ends Sunday", "Ends tomorrow" and, on the last day, a countdown. */
export function endsText(deal, { language, timezone, now }) {
  const words = WORDS[language];
  const lastDay = lastDayOf(deal, timezone);
  const daysLeft = daysUntil(lastDay, now);
  const written = (format) => formatShopTime(lastDay, format, language);
  if (daysLeft <= 0) return words.endsIn(countdownTo(deal.endsAt, now));
  if (daysLeft === 1) return words.endsTomorrow;
  if (daysLeft <= DAYS_NAMED_BY_WEEKDAY) return words.endsOnWeekday(written('weekday'));
  return words.endsOnDate(written(isFar(lastDay, now) ? 'date' : 'day'));
}

/** "Mon 11 Jan to Sun 17 Jan". A time is given only where it is not midnight. */
export function periodText(deal, { language, timezone, now }) {
  const written = (day, time) => {
    const date = formatShopTime(day, isFar(day, now) ? 'date' : 'weekdayAndDay', language);
    return isMidnight(time) ? date : `${date}, ${formatShopTime(time, 'time', language)}`;
  };
  const start = inShopTime(deal.startsAt, timezone);
  const first = written(start, start);
  const last = written(lastDayOf(deal, timezone), inShopTime(deal.endsAt, timezone));
  return first === last ? first : WORDS[language].period(first, last);
}
