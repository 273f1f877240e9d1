// A deal's dates as a manager plans them: days of the shop's calendar, the last one included.
import { fromShopTime, inShopTime } from '../../time/shopTime.js';
import { isMidnight, lastDayOf } from '../calendar.js';

const MIDNIGHT = '00:00';
const SUGGESTED_TIMES = { startTime: '08:00', endTime: '17:00' };

const toInstant = (shopTime) => shopTime.toUTC().toISO();

/** Whole days, unless `hasTimes`. */
export const wholeDays = ({ firstDay, lastDay }) => ({
  firstDay,
  lastDay,
  hasTimes: false,
  ...SUGGESTED_TIMES,
});

export function scheduleOf(deal, timezone) {
  const [start, end] = [deal.startsAt, deal.endsAt].map((at) => inShopTime(at, timezone));
  const days = { firstDay: start.toISODate(), lastDay: lastDayOf(deal, timezone).toISODate() };
  if (isMidnight(start) && isMidnight(end)) return wholeDays(days);
  const [startTime, endTime] = [start, end].map((time) => time.toFormat('HH:mm'));
  return { ...days, hasTimes: true, startTime, endTime };
}

/** Through Sunday ends on Monday at 00:00. A day or time that is left blank gives null. */
export function datesOf({ firstDay, lastDay, hasTimes, startTime, endTime }, timezone) {
  const [from, until] = hasTimes ? [startTime, endTime] : [MIDNIGHT, MIDNIGHT];
  const end = fromShopTime(`${lastDay}T${until}`, timezone);
  return {
    startsAt: toInstant(fromShopTime(`${firstDay}T${from}`, timezone)),
    endsAt: toInstant(until === MIDNIGHT ? end.plus({ days: 1 }) : end),
  };
}

/** Common periods as `{ firstDay, lastDay }`, by name. None reaches back before today. */
export function quickPicks(now, timezone) {
  const today = inShopTime(now, timezone).startOf('day');
  const monday = today.startOf('week');
  const period = (first, last) => ({
    firstDay: (first < today ? today : first).toISODate(),
    lastDay: last.toISODate(),
  });
  const inWeek = (first, last) => period(monday.plus({ days: first }), monday.plus({ days: last }));
  return {
    thisWeek: inWeek(0, 6),
    thisWeekend: inWeek(5, 6),
    nextWeek: inWeek(7, 13),
    nextWeekend: inWeek(12, 13),
    thisMonth: period(today, today.endOf('month')),
  };
}

/** A deal's dates at the same hours, once its shop has moved `from` one time zone `to` another. */
export function datesInNewZone(deal, { from, to }, now) {
  const [start, end] = [new Date(deal.startsAt), new Date(deal.endsAt)];
  const moved = (at) => inShopTime(at, from).setZone(to, { keepLocalTime: true }).toJSDate();
  // A deal that shoppers have seen does not go back to being scheduled.
  const startsAt = start <= now && now < moved(start) ? start : moved(start);
  // The new zone may skip the hour in which a short deal starts.
  const endsAt = moved(end) > startsAt ? moved(end) : new Date(+startsAt + (end - start));
  return { startsAt, endsAt };
}
