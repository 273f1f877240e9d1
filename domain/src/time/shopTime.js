// All time-zone arithmetic starts here. What these return are Luxon DateTimes in the shop's zone.
import { DateTime, IANAZone } from 'luxon';

export const DEFAULT_TIMEZONE = 'Pacific/Efate';

export const isTimezone = (name) => IANAZone.isValidZone(name);

const MOST_OFFSETS = 1000;

const zones = new Map();
const offsets = new Map();

/** Luxon asks Intl for the offset at each step, which is slow, and a page's shops share their times. */
class RememberingZone extends IANAZone {
  offset(milliseconds) {
    const key = `${this.name} ${milliseconds}`;
    if (!offsets.has(key)) {
      if (offsets.size === MOST_OFFSETS) offsets.clear();
      offsets.set(key, super.offset(milliseconds));
    }
    return offsets.get(key);
  }
}

/** `timezone` is a name, or the zone of another time. */
function zoneOf(timezone) {
  if (typeof timezone !== 'string') return timezone;
  if (!zones.has(timezone)) zones.set(timezone, new RememberingZone(timezone));
  return zones.get(timezone);
}

/** An instant (a Date, ISO text or milliseconds) as the shop's wall clock shows it. */
export const inShopTime = (instant, timezone) =>
  DateTime.fromJSDate(new Date(instant), { zone: zoneOf(timezone) });

/** What the shop's wall clock means by "2027-01-11" or "2027-01-11T08:30". */
export const fromShopTime = (wallClock, timezone) =>
  DateTime.fromISO(wallClock, { zone: zoneOf(timezone) });

/** The shop's calendar date at an instant, as "2027-01-11". */
export const shopDate = (instant, timezone) => inShopTime(instant, timezone).toISODate();

/** The first instant after a calendar date of the shop's. */
export const endOfShopDay = (date, timezone) =>
  fromShopTime(date, timezone).plus({ days: 1 }).startOf('day').toJSDate();

/** Whether the shop's wall clock differs from this device's, or from one at `utcOffset` minutes. */
export const isAwayFrom = (timezone, now, utcOffset = -now.getTimezoneOffset()) =>
  inShopTime(now, timezone).offset !== utcOffset;

// Luxon's tokens for names need `formatToParts`, which on an iPhone finds no month or weekday.
const month = (time, length) => time.toLocaleString({ month: length });
const weekday = (time, length) => time.toLocaleString({ weekday: length });
const clock = (time) => time.toFormat('HH:mm');
const dayOfMonth = ({ day, locale }) => (day === 1 && locale === 'fr' ? '1er' : String(day));
const day = (time) => `${dayOfMonth(time)} ${month(time, 'short')}`;

const FORMATS = {
  time: clock,
  weekday: (time) => weekday(time, 'long'),
  dayOfMonth,
  day,
  weekdayAndDay: (time) => `${weekday(time, 'short')} ${day(time)}`,
  weekdayAndDate: (time) => `${weekday(time, 'short')} ${day(time)} ${time.year}`,
  dayAndTime: (time) => `${day(time)}, ${clock(time)}`,
  date: (time) => `${dayOfMonth(time)} ${month(time, 'long')} ${time.year}`,
};

/** Writes a time from this file in one of FORMATS: "14 Jan", "dim. 10 janv.". */
export const formatShopTime = (dateTime, format, language) =>
  FORMATS[format](dateTime.setLocale(language));

/** A calendar date in full: "2027-01-14" is "14 January 2027". */
export const dateText = (language, date) =>
  formatShopTime(fromShopTime(date, 'UTC'), 'date', language);

/** The same for the day of an instant, where a shop is. */
export const dayAt = (language, instant, { timezone }) =>
  dateText(language, shopDate(instant, timezone));
