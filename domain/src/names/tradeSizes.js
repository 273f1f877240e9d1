// The metric sizes under which the trades sell what others ask for in inches, feet and pounds.

const MM_PER_INCH = 25.4;
const TRADE_MM_PER_INCH = 25;
// "4x2" is in inches, and "100x50" is not.
const MOST_BARE_INCHES = 12;

// These depend on the goods: half-inch plywood is 12 mm, and half-inch pipe 15.
const ROUGH_MM_BY_INCHES = new Map([
  [1 / 8, [3]],
  [3 / 16, [5]],
  [1 / 4, [6]],
  [5 / 16, [8]],
  [3 / 8, [9, 10]],
  [1 / 2, [12, 13, 15]],
  [5 / 8, [16]],
  [3 / 4, [18, 19, 20]],
  [1.25, [30]],
  [1.5, [40]],
  [2.5, [60, 65]],
  [3, [80]],
]);

const NONE = { equal: [], rough: [] };

const roundingsOf = (exact, tolerance) =>
  [3, 2, 1]
    .map((digits) => Number(exact.toPrecision(digits)))
    .concat(Math.round(exact / 5) * 5)
    .filter((rounded) => Math.abs(rounded - exact) <= exact * tolerance);

function sizesOfInches(inches) {
  const equal = [inches * TRADE_MM_PER_INCH, ...roundingsOf(inches * MM_PER_INCH, 0.01)];
  return { equal: inches >= 1 ? equal : [], rough: ROUGH_MM_BY_INCHES.get(inches) ?? [] };
}

/** Metric values that the trade takes as `equal` to a measure, and those only `rough`ly so. */
export function tradeSizesOf({ kind, value, number, unit }) {
  if (unit === '"' || unit === 'ft' || unit === 'yd') {
    return sizesOfInches(Math.round((value / MM_PER_INCH) * 32) / 32);
  }
  if (unit === 'oz' || unit === 'lb' || unit === 'gal') {
    return { equal: roundingsOf(value, 0.01), rough: roundingsOf(value, 0.11) };
  }
  if (kind !== 'length' || unit || number > MOST_BARE_INCHES) return NONE;
  const { equal, rough } = sizesOfInches(number);
  // The "8x4" of plywood is in feet.
  return { equal, rough: [...rough, ...sizesOfInches(number * 12).equal] };
}

export const isMetric = (measure) => tradeSizesOf(measure) === NONE;
