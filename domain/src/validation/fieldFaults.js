const MOST_REPORTED = 250;

const ABOVE_LIMIT = { string: 'too_long', array: 'too_many' };
const BELOW_LIMIT = { string: 'too_short', array: 'too_few' };

function describe({ code, type, minimum, maximum, params }) {
  if (code === 'too_big') return { code: ABOVE_LIMIT[type] ?? 'too_big', max: maximum };
  if (code === 'too_small' && type === 'string' && minimum === 1) return { code: 'required' };
  if (code === 'too_small') return { code: BELOW_LIMIT[type] ?? 'too_small', min: minimum };
  return params ?? { code: 'invalid' };
}

/**
 * The first fault of each field in a zod error, by dotted path, as `{ code, message, ...values }`.
 * Forms and the API's 400 replies share this shape, so one translation serves both.
 */
export function fieldFaults({ issues }) {
  const faults = new Map();
  for (const issue of issues.slice(0, MOST_REPORTED)) {
    const path = issue.path.join('.') || 'input';
    if (!faults.has(path)) faults.set(path, { ...describe(issue), message: issue.message });
  }
  return Object.fromEntries(faults);
}
