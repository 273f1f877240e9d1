// How the measures of two names agree: 20 kg is not 40 kg, but 1 L is 1000 ml.
import { isMetric, tradeSizesOf } from './tradeSizes.js';

/** How well one measure meets another. A `rough` one may be meant, but a person must say so. */
export const CLOSENESS = { same: 1, equivalent: 0.9, rough: 0.7, none: 0 };

/** A number with no unit, against the same number with one. */
function closenessOfBare(bare, other) {
  if (other.kind === 'length' && other.value === bare.number) return CLOSENESS.same;
  if (other.number !== bare.number) return CLOSENESS.none;
  if (other.isBare) return CLOSENESS.same;
  if (bare.kind === 'length') {
    if (other.kind !== 'length') return CLOSENESS.none;
    // The trade leaves out only millimetres and inches. A "4x6" tarpaulin may be in feet or metres.
    return other.unit === '"' ? CLOSENESS.same : CLOSENESS.rough;
  }
  // "Nails 50" may be a length or a count, and "Tank 500" is in litres sooner than in gallons.
  const isUsualUnit = other.kind !== 'length' && other.kind !== 'count' && isMetric(other);
  return isUsualUnit ? CLOSENESS.same : CLOSENESS.rough;
}

function closenessInTrade(imperial, metric) {
  if (imperial.kind !== metric.kind) return CLOSENESS.none;
  const { equal, rough } = tradeSizesOf(imperial);
  if (equal.includes(metric.value) && isMetric(metric)) return CLOSENESS.equivalent;
  return rough.includes(metric.value) && isMetric(metric) ? CLOSENESS.rough : CLOSENESS.none;
}

const isInVoltAmps = ({ kind }) => kind === 'apparentPower';

/** People say "2.5 mm" for a cable of 2.5 mm², and "2500 W" for a generator of 2.5 kVA. */
function kindOf(measure) {
  if (measure.unit === 'mm²') return 'length';
  return isInVoltAmps(measure) ? 'power' : measure.kind;
}

const sideOf = ({ kind, role }) => kind === 'length' && role !== 'to' && role;

function closenessOf(a, b) {
  if (sideOf(a) && sideOf(b) && a.role !== b.role) return CLOSENESS.none;
  if (a.value === b.value && kindOf(a) === kindOf(b))
    return isInVoltAmps(a) === isInVoltAmps(b) ? CLOSENESS.same : CLOSENESS.rough;
  return (
    (a.isBare && closenessOfBare(a, b)) ||
    (b.isBare && closenessOfBare(b, a)) ||
    closenessInTrade(a, b) ||
    closenessInTrade(b, a)
  );
}

/** The 2 of "2 gang 1 way" is not the 2 of "1 gang 2 way". */
const hasOwnCounterpart = ({ role }, other, others) =>
  role !== null && other.role !== role && others.some((measure) => measure.role === role);

const couldAnswer = (a, b) => kindOf(a) === kindOf(b) || a.kind === 'number' || b.kind === 'number';
const isAmount = ({ kind }) => kind === 'mass' || kind === 'volume' || kind === 'count';
const conflict = (a, b) => couldAnswer(a, b) || (isAmount(a) && isAmount(b));

function agreementOf(pairs, missing, extra) {
  if (missing.length === 0) {
    return pairs.every(({ closeness }) => closeness === CLOSENESS.same) ? 'same' : 'equivalent';
  }
  const differs = missing.some((measure) => extra.some((other) => conflict(measure, other)));
  return differs ? 'different' : 'unstated';
}

/**
 * Whether the offered measures are the `same` as the wanted ones, `equivalent`, `different`, or
 * leave one `unstated`. Also gives the `share` of the wanted ones that are met, the `pairs` of
 * `{ wanted, offered, closeness }`, and those left over: `missing` from the offer, or `extra` in it.
 */
export function compareMeasures(wanted, offered) {
  const possible = [];
  for (const measure of wanted) {
    for (const other of offered) {
      const closeness = closenessOf(measure, other);
      if (closeness && !hasOwnCounterpart(measure, other, offered)) {
        possible.push({ wanted: measure, offered: other, closeness });
      }
    }
  }

  const missing = [...wanted];
  const extra = [...offered];
  const pairs = [];
  let met = 0;
  const rank = (pair) => pair.closeness + (pair.wanted.kind === pair.offered.kind ? 0.01 : 0);
  for (const pair of possible.sort((a, b) => rank(b) - rank(a))) {
    if (!missing.includes(pair.wanted) || !extra.includes(pair.offered)) continue;
    missing.splice(missing.indexOf(pair.wanted), 1);
    extra.splice(extra.indexOf(pair.offered), 1);
    pairs.push(pair);
    met += pair.closeness;
  }
  const share = wanted.length > 0 ? met / wanted.length : 1;
  return { agreement: agreementOf(pairs, missing, extra), share, pairs, missing, extra };
}

function tradeValuesOf(measure) {
  const { equal, rough } = tradeSizesOf(measure);
  return [...new Set([...equal, ...rough])];
}

/** The keys under which an index files a product's measure. */
export const keysOf = (measure) => [
  `${kindOf(measure)}:${measure.value}`,
  `${measure.isBare ? 'bare' : 'written'}:${measure.number}`,
  ...tradeValuesOf(measure).map((value) => `trade ${measure.kind}:${value}`),
];

/** The keys that find every measure which meets this one. `compareMeasures` says how well. */
export function keysToFind(measure) {
  const { kind, value, number, isBare } = measure;
  const keys = [
    `${kindOf(measure)}:${value}`,
    `trade ${kind}:${value}`,
    `bare:${number}`,
    ...(kind === 'length' ? [`bare:${value}`] : []),
    ...(isBare ? [`written:${number}`, `length:${number}`] : []),
    ...tradeValuesOf(measure).map((metric) => `${kind}:${metric}`),
  ];
  return [...new Set(keys)];
}
