// When a deal's copies run: at the same times of the shop's day, whole weeks or months later.
import { inShopTime } from '../../time/shopTime.js';
import { isMidnight } from '../calendar.js';

export const REPEAT_UNITS = ['week', 'month'];

const SHORTEST_MONTH_DAYS = 28;

export const runTogether = (one, other) =>
  new Date(one.startsAt) < new Date(other.endsAt) &&
  new Date(other.startsAt) < new Date(one.endsAt);

/** A deal that was ended early is copied as it was planned. */
function spanOf({ startsAt, endsAt, plannedEndsAt }, timezone) {
  const [start, end] = [startsAt, plannedEndsAt ?? endsAt].map((at) => inShopTime(at, timezone));
  const endsWithMonth = end.day === 1 && isMidnight(end);
  return { start, end, endsWithMonth, length: end.diff(start, ['days', 'milliseconds']) };
}

function later({ start, end, endsWithMonth, length }, unit, count) {
  const from = start.plus({ [unit]: count });
  // Moved by a month, the 28th and the 31st would meet in February.
  const keepsLength = unit === 'month' && !endsWithMonth && length.days < SHORTEST_MONTH_DAYS;
  const until = keepsLength ? from.plus(length) : end.plus({ [unit]: count });
  return { startsAt: from.toUTC().toISO(), endsAt: until.toUTC().toISO() };
}

const unitsUntil = (instant, { start }, unit) =>
  inShopTime(instant, start.zone).diff(start, unit).get(unit);

/** The dates of the copies that make a deal run `times` in all. None overlaps the one before. */
export function repeatsOf(deal, { every, times }, timezone) {
  const span = spanOf(deal, timezone);
  const stride = Math.ceil(unitsUntil(span.end, span, every));
  return Array.from({ length: times - 1 }, (_, at) => later(span, every, (at + 1) * stride));
}

const isMonthly = ({ length: { days }, endsWithMonth }) =>
  days > 14 && (endsWithMonth || days % 7 !== 0);

/** The dates of one more copy: the first week, or month, to come that none of `taken` touches. */
export function nextFreeDates(deal, { taken, timezone, now }) {
  const span = spanOf(deal, timezone);
  const unit = isMonthly(span) ? 'month' : 'week';
  const obstacles = [...taken, { startsAt: 0, endsAt: Math.max(span.end, +now + 1) }];
  for (let count = 1; ;) {
    const dates = later(span, unit, count);
    const obstacle = obstacles.find((other) => runTogether(dates, other));
    if (!obstacle) return dates;
    count = Math.max(count + 1, Math.floor(unitsUntil(obstacle.endsAt, span, unit)));
  }
}

/** The dates on which a deal would run again: its next week or month, even if that is under way. */
export function nextRunOf(deal, { timezone, now }) {
  const { start, end } = spanOf(deal, timezone);
  return nextFreeDates(deal, { taken: [], timezone, now: now - (end - start) });
}
