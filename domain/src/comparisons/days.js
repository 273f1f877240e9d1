import { shopDate } from '../time/shopTime.js';

const DAY_MS = 86_400_000;

/** The days from today to a date, by a shop's calendar. */
export const daysUntil = (date, { timezone }, now) =>
  (Date.parse(date) - Date.parse(shopDate(now, timezone))) / DAY_MS;
