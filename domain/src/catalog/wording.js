import { formatVatu } from '../money/format.js';
import { stringsIn } from '../text/i18n.js';
import { lastsAllDay } from '../time/openingHours.js';
import { formatShopTime } from '../time/shopTime.js';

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
export function periodsText(language, periods) {
  const t = stringsIn(language, 'storefront');
  return periods
    .map((period) => (lastsAllDay(period) ? t('hours.allDay') : `${period.opens}–${period.closes}`))
    .join(', ');
}

/** "Until 17:00" or "Opens Monday 08:00", from an `openingStatus`. */
export function nextChangeText(language, { state, changesAt, daysAhead }) {
  const t = stringsIn(language, 'storefront');
  const time = changesAt && formatShopTime(changesAt, 'time', language);
  if (state === 'open')
    return time && daysAhead <= 1 ? t('hours.until', { time }) : t('hours.allDay');
  if (!time) return '';
  if (daysAhead === 0) return t('hours.opens', { time });
  if (daysAhead === 1) return t('hours.opensTomorrow', { time });
  return t('hours.opensOn', { weekday: formatShopTime(changesAt, 'weekday', language), time });
}

/** What stands beside a header's badge: today's hours, after the next opening of a closed shop. */
export function hoursLines(language, status) {
  const t = stringsIn(language, 'storefront');
  const periods = periodsText(language, status.todayPeriods);
  const nextChange = nextChangeText(language, status);
  if (!periods) return [nextChange || t('shop.about')];
  const today = t('hours.today', { periods });
  return status.state === 'closed' ? [nextChange, today] : [today];
}

/** "1 250 VT", or "Price on request". */
export const priceText = (language, priceVt) =>
  priceVt === null ? stringsIn(language, 'storefront')('onRequest') : formatVatu(priceVt);

/** "−20%", "Save 100", or "Deal" where there is no saving to speak of. `price` is what `priceAt` gives. */
export function dealTagText(language, price) {
  const { deal, dealPriceVt, payableVt, regularPayableVt, multiBuy } = price;
  const t = stringsIn(language, 'deals');
  if (dealPriceVt === null)
    return multiBuy ? t('multiBuy.tag', { saving: multiBuy.savingVt }) : t('deal');
  const savedVt = regularPayableVt - payableVt;
  const percent = deal.percentOff ?? Math.floor((100 * savedVt) / regularPayableVt);
  return percent > 0 ? t('percentOff', { percent }) : t('deal');
}

/** An `openingStatus` as a badge: `{ label, tone }`. */
export const openBadge = (language, { state }) => ({
  label: stringsIn(language, 'storefront')(`hours.${state}`),
  tone: state === 'open' ? 'success' : 'neutral',
});

/** A stock level as a badge: `{ label, tone }`. A `price` may hold only while stocks last. */
export function stockBadge(language, stock, price) {
  const t = stringsIn(language, 'storefront');
  if (price?.whileStocksLast && (stock === null || stock > FEW_IN_STOCK)) {
    return { label: t('deals:whileStocksLast'), tone: 'warning' };
  }
  if (stock === null) return { label: t('stock.notCounted'), tone: 'neutral' };
  if (stock === 0) return { label: t('stock.out'), tone: 'neutral' };
  if (stock <= FEW_IN_STOCK) return { label: t('stock.few', { stock }), tone: 'warning' };
  return { label: t('stock.in'), tone: 'success' };
}

/** The same for a list of one shop's products, where plenty goes without saying: then null. */
export const stockNote = (language, stock, price) =>
  stock > FEW_IN_STOCK && !price?.whileStocksLast ? null : stockBadge(language, stock, price);
