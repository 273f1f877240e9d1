// How long requests wait for a shop's first word, and how long they can wait for its goods.
import { stringsIn } from '../text/i18n.js';
import { daysBefore, daysUntil } from '../time/days.js';
import { fromShopTime } from '../time/shopTime.js';

export const REMIND_AFTER_DAYS = 1;
export const OVERDUE_AFTER_DAYS = 5;

const MOST_HOURS_TOLD = 8;

export const isOverdue = ({ state, createdAt }, now) =>
  state === 'submitted' && new Date(createdAt) <= daysBefore(now, OVERDUE_AFTER_DAYS);

/** The longest wait that is in time. It runs from the day of ordering, and what is ready now is never late. */
export const daysToSpareFor = ({ neededBy, shop }, now) =>
  neededBy ? Math.max(0, daysUntil(fromShopTime(neededBy, shop.timezone), now)) : Infinity;

/** "replies in about 2 hours", or '' for a shop with too few replies to tell. */
export function replyTimeText(language, { replyMinutes = null }) {
  if (replyMinutes === null) return '';
  const t = stringsIn(language, 'common');
  const hours = replyMinutes / 60;
  if (hours <= 1) return t('replies.withinHour');
  if (hours <= MOST_HOURS_TOLD) return t('replies.inHours', { count: Math.round(hours) });
  if (hours <= 24) return t('replies.withinDay');
  return t('replies.inDays', { count: Math.round(hours / 24) });
}
