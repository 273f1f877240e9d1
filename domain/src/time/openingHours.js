// `hours` holds `{ weekday, opens, closes, closed }`, where weekday 0 is Sunday.
import { daysUntil } from './days.js';
import { inShopTime } from './shopTime.js';

const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
const DAYS_IN_WEEK = WEEK_FROM_MONDAY.length;

const weekdayOf = (dateTime) => dateTime.weekday % DAYS_IN_WEEK;

const periodsOn = (hours, weekday) =>
  hours
    .filter((period) => period.weekday === weekday && !period.closed)
    .sort((a, b) => a.opens.localeCompare(b.opens));

/** Each day from Monday, with its periods in order. A closed day has none. */
export const weekOfHours = (hours) =>
  WEEK_FROM_MONDAY.map((weekday) => ({ weekday, periods: periodsOn(hours, weekday) }));

export const lastsAllDay = ({ opens, closes }) => opens === closes;

function atTime(day, time) {
  const [hour, minute] = time.split(':').map(Number);
  return day.set({ hour, minute });
}

/** Yields each period as instants, from yesterday's, which may run overnight, to a week ahead. */
function* openSpans(hours, today) {
  for (let days = -1; days <= DAYS_IN_WEEK; days++) {
    const day = today.plus({ days });
    for (const { opens, closes } of periodsOn(hours, weekdayOf(day))) {
      const closingDay = closes > opens ? day : day.plus({ days: 1 });
      yield { start: atTime(day, opens), end: atTime(closingDay, closes) };
    }
  }
}

function nextChange(hours, time) {
  let closesAt = null;
  for (const { start, end } of openSpans(hours, time.startOf('day'))) {
    const reached = closesAt ?? time;
    if (end <= reached) continue;
    if (start > reached) {
      return { state: closesAt ? 'open' : 'closed', changesAt: closesAt ?? start };
    }
    // A period that starts as another ends carries it on.
    closesAt = end;
  }
  return { state: closesAt ? 'open' : 'closed', changesAt: null };
}

/**
 * A shop at `now`. `state` is 'open', 'closed' or 'unset'. `changesAt` is when that next flips,
 * in shop time and `daysAhead` dates from today, or null if it never does.
 */
export function openingStatus({ hours, timezone }, now) {
  const time = inShopTime(now, timezone);
  const { state, changesAt } = nextChange(hours, time);
  return {
    state: hours.length === 0 ? 'unset' : state,
    changesAt,
    daysAhead: changesAt && daysUntil(changesAt, now),
    weekday: weekdayOf(time),
    todayPeriods: periodsOn(hours, weekdayOf(time)),
  };
}
