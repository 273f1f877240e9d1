// How long requests wait for a shop's first word.
import { stringsIn } from '../text/i18n.js';
import { daysBefore } from '../time/days.js';

export const REMIND_AFTER_DAYS = 1;
export const OVERDUE_AFTER_DAYS = 5;

const MOST_HOURS_TOLD = 8;

export const isOverdue = ({ state, createdAt }, now) =>
  state === 'submitted' && new Date(createdAt) <= daysBefore(now, OVERDUE_AFTER_DAYS);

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
