import { z } from 'zod/v3';
import { fault } from '../validation/fields.js';

const PERIODS_A_DAY = 2;
const MIDNIGHT = '00:00';

/** "08:30". "8:30" and "24:00" are understood too. */
const timeOfDay = z
  .string()
  .refine(
    (time) => /^(([01]?\d|2[0-3]):[0-5]\d|24:00|)$/.test(time),
    fault('bad_time', 'must be a time such as 08:30'),
  )
  .transform((time) => time && time.padStart(5, '0').replace('24:00', MIDNIGHT))
  .nullish();

const period = z
  .object({
    weekday: z.number().int().min(0).max(6),
    opens: timeOfDay,
    closes: timeOfDay,
    closed: z.boolean().default(false),
  })
  .refine(
    ({ opens, closes, closed }) => closed || (opens && closes),
    fault('bad_time', 'needs `opens` and `closes`, unless it is closed'),
  )
  .transform((day) => ({ ...day, opens: day.opens || MIDNIGHT, closes: day.closes || MIDNIGHT }));

/** Whether a day's two periods run into each other. Only the later may pass midnight. */
function periodsOverlap(periods) {
  const [first, second] = [...periods].sort((a, b) => a.opens.localeCompare(b.opens));
  return Boolean(second) && (first.closes <= first.opens || first.closes > second.opens);
}

const everyDay = (holds) => (hours) =>
  hours.every(({ weekday }) => holds(hours.filter((other) => other.weekday === weekday)));

// Piped, so that it only sees periods that are sound.
const consistentDays = z
  .array(z.any())
  .refine(
    everyDay((periods) => periods.length <= (periods.some((p) => p.closed) ? 1 : PERIODS_A_DAY)),
    fault('invalid', 'a day is either closed, or open for one or two periods'),
  )
  .refine(
    everyDay((periods) => !periodsOverlap(periods)),
    fault('invalid', 'the two periods of a day cannot overlap'),
  );

/** A shop's week as `{ weekday, opens, closes, closed }`, Sunday being 0. Empty means not set. */
export const weeklyHours = z
  .array(period)
  .max(7 * PERIODS_A_DAY)
  .pipe(consistentDays);
