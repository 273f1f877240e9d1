// The words of a catalog's first screen, which the server writes too. The app's other words are
// in its own i18n files.
import { formatVatu } from '../money/format.js';
import { lastsAllDay } from '../time/openingHours.js';
import { formatShopTime } from '../time/shopTime.js';

export const CATALOG_WORDS = {
  en: {
    states: { open: 'Open', closed: 'Closed', unset: 'Hours not set' },
    allDay: '24 hours',
    today: (periods) => `Today ${periods}`,
    until: (time) => `Until ${time}`,
    opens: (time) => `Opens ${time}`,
    opensOn: (day, time) => `Opens ${day} ${time}`,
    tomorrow: 'tomorrow',
    aboutShop: 'About this shop',
    searchShop: 'Search this shop',
    all: 'All',
    allProducts: 'All products',
    inStock: 'In stock',
    outOfStock: 'Out of stock',
    fewLeft: (count) => `Only ${count} left`,
    sku: (sku) => `SKU ${sku}`,
    onDeal: 'On deal',
    deal: 'Deal',
    percentOff: (percent) => `−${percent}%`,
    plusVat: (amountVt) => `${formatVatu(amountVt)} + VAT`,
  },
  fr: {
    states: { open: 'Ouvert', closed: 'Fermé', unset: 'Horaires non indiqués' },
    allDay: '24 h/24',
    today: (periods) => `Aujourd’hui ${periods}`,
    until: (time) => `Jusqu’à ${time}`,
    opens: (time) => `Ouvre à ${time}`,
    opensOn: (day, time) => `Ouvre ${day} à ${time}`,
    tomorrow: 'demain',
    aboutShop: 'Infos pratiques',
    searchShop: 'Chercher un produit',
    all: 'Tout',
    allProducts: 'Tous les produits',
    inStock: 'En stock',
    outOfStock: 'Épuisé',
    fewLeft: (count) => `Plus que ${count}`,
    sku: (sku) => `Réf. ${sku}`,
    onDeal: 'En promo',
    deal: 'Promo',
    percentOff: (percent) => `−${percent}\u00a0%`,
    plusVat: (amountVt) => `${formatVatu(amountVt)} + TVA`,
  },
};

const FEW_IN_STOCK = 5;

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** "BH" for Banyan Hardware: what stands in for a missing logo or photo. */
export function initialsOf(name) {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  const telling = words.filter((word) => /^\p{L}{3}/u.test(word));
  const chosen = (telling.length > 0 ? telling : words).slice(0, 2);
  return chosen.map(([initial]) => initial.toUpperCase()).join('');
}

/** "07:30–11:30, 13:30–17:00" */
export const periodsText = (language, periods) =>
  periods
    .map((period) =>
      lastsAllDay(period) ? CATALOG_WORDS[language].allDay : `${period.opens}–${period.closes}`,
    )
    .join(', ');

/** "Until 17:00" or "Opens Monday 08:00", from an `openingStatus`. */
export function nextChangeText(language, { state, changesAt, daysAhead }) {
  const words = CATALOG_WORDS[language];
  const time = changesAt && formatShopTime(changesAt, 'time', language);
  if (state === 'open') return time && daysAhead <= 1 ? words.until(time) : words.allDay;
  if (!time) return '';
  if (daysAhead === 0) return words.opens(time);
  const day = daysAhead === 1 ? words.tomorrow : formatShopTime(changesAt, 'weekday', language);
  return words.opensOn(day, time);
}

/** The one or two lines beside a header's badge: when a closed shop opens, and today's hours. */
export function hoursLines(language, status) {
  const words = CATALOG_WORDS[language];
  const today = periodsText(language, status.todayPeriods);
  const lines = [
    status.state === 'closed' || !today ? nextChangeText(language, status) : '',
    today && words.today(today),
  ].filter(Boolean);
  return lines.length > 0 ? lines : [words.aboutShop];
}

/** "−20%", or "Deal" where there is no saving to speak of. `price` is what `priceAt` gives. */
export function dealTagText(language, { deal, dealPriceVt, payableVt, regularPayableVt }) {
  const words = CATALOG_WORDS[language];
  if (dealPriceVt === null) return words.deal;
  const savedVt = regularPayableVt - payableVt;
  const percent = deal.percentOff ?? Math.floor((100 * savedVt) / regularPayableVt);
  return percent > 0 ? words.percentOff(percent) : words.deal;
}

/** An `openingStatus` as a badge: `{ label, tone }`. */
export const openBadge = (language, { state }) => ({
  label: CATALOG_WORDS[language].states[state],
  tone: state === 'open' ? 'success' : 'neutral',
});

/** A stock level as a badge: `{ label, tone }`. */
export function stockBadge(language, stock) {
  const words = CATALOG_WORDS[language];
  if (stock === 0) return { label: words.outOfStock, tone: 'neutral' };
  if (stock <= FEW_IN_STOCK) return { label: words.fewLeft(stock), tone: 'warning' };
  return { label: words.inStock, tone: 'success' };
}
