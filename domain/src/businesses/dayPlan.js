// One day's hours as an owner thinks of them: when the shop opens and closes, and any break.
import { z } from 'zod/v3';
import { fault } from '../validation/fields.js';

const USUAL_DAY = { opens: '08:00', closes: '17:00', breakStarts: '11:30', breakEnds: '13:30' };

export const WORKING_DAYS = [1, 2, 3, 4, 5];
export const ALL_DAYS = [...WORKING_DAYS, 6, 0];

/** The plan of a day's periods. What they leave open is filled in as most shops have it. */
export function planOf([first, second]) {
  return {
    ...USUAL_DAY,
    isOpen: Boolean(first),
    hasBreak: Boolean(second),
    ...(first && { opens: first.opens, closes: (second ?? first).closes }),
    ...(second && { breakStarts: first.closes, breakEnds: second.opens }),
  };
}

function periodsOf({ isOpen, hasBreak, opens, closes, breakStarts, breakEnds }) {
  if (!isOpen || !hasBreak) return [{ opens, closes, closed: !isOpen }];
  return [
    { opens, closes: breakStarts, closed: false },
    { opens: breakEnds, closes, closed: false },
  ];
}

/** A week's hours, with `weekdays` changed to follow `plan`. */
export const withPlan = (hours, weekdays, plan) =>
  ALL_DAYS.flatMap((weekday) =>
    weekdays.includes(weekday)
      ? periodsOf(plan).map((period) => ({ weekday, ...period }))
      : hours.filter((period) => period.weekday === weekday),
  );

export const usualWeek = () => withPlan([], WORKING_DAYS, { ...USUAL_DAY, isOpen: true });

const breakFits = ({ opens, closes, breakStarts, breakEnds }) =>
  opens < breakStarts && breakStarts < breakEnds && (breakEnds < closes || closes <= opens);

function findFaults(plan, context) {
  if (!plan.isOpen) return;
  const blame = (name, ...reason) =>
    context.addIssue({ code: 'custom', path: [name], ...fault(...reason) });
  const times = plan.hasBreak ? Object.keys(USUAL_DAY) : ['opens', 'closes'];
  for (const name of times) {
    if (!plan[name]) blame(name, 'bad_time', 'is required');
  }
  if (plan.hasBreak && !breakFits(plan)) blame('hasBreak', 'bad_break', 'must be within the hours');
}

export const dayPlan = z
  .object({
    isOpen: z.boolean(),
    hasBreak: z.boolean(),
    opens: z.string(),
    closes: z.string(),
    breakStarts: z.string(),
    breakEnds: z.string(),
  })
  .superRefine(findFaults);
