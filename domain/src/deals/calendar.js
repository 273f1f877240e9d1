// How a deal's dates read on the shop's calendar.
import { inShopTime } from '../time/shopTime.js';

export const isMidnight = (shopTime) => +shopTime === +shopTime.startOf('day');

/** The day on which a deal last runs. One that ends on Monday at 00:00 runs through Sunday. */
export const lastDayOf = ({ endsAt }, timezone) =>
  inShopTime(new Date(endsAt) - 1, timezone).startOf('day');

/** "03:07:09". A second that has begun counts, so that 00:00:00 is the end itself. */
export function countdownTo(endsAt, now) {
  const seconds = Math.max(0, Math.ceil((new Date(endsAt) - now) / 1000));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** When the words for a deal's end next change: at midnight, or each second on its last day. */
export function nextTickOf(deal, timezone, now) {
  const msLeft = new Date(deal.endsAt) - now;
  if (msLeft <= 0) return null;
  if (now >= lastDayOf(deal, timezone)) return new Date(+now + (msLeft % 1000 || 1000));
  return inShopTime(now, timezone).plus({ days: 1 }).startOf('day').toJSDate();
}
