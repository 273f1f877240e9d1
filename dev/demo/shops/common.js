const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const open = (days) => (opens, closes) =>
  days.map((weekday) => ({ weekday, opens, closes, closed: false }));

export const weekdays = open(MONDAY_TO_FRIDAY);
export const saturday = open([6]);
export const everyDay = open([0, ...MONDAY_TO_FRIDAY, 6]);

export const offer = (method, feeVt, note) => ({ method, enabled: true, feeVt, note });
