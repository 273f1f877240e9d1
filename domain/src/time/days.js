import { shopDate } from './shopTime.js';

const DAY_MS = 24 * 3600 * 1000;

export const daysBefore = (now, days) => new Date(now - days * DAY_MS);
export const daysAfter = (now, days) => daysBefore(now, -days);

/** How many of the shop's midnights lie between `now` and a time of the shop's. */
export const daysUntil = (shopTime, now) =>
  (Date.parse(shopTime.toISODate()) - Date.parse(shopDate(now, shopTime.zone))) / DAY_MS;
