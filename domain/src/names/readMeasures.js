// The sizes and numbers in a name. Nothing here needs the trade words.
import { isContainer, isCounted } from './containers.js';
import { stemOf } from './stems.js';
import { BREAK, isNumber, tokensOf } from './tokens.js';
import { UNITS } from './units.js';

/**
 * @typedef {object} Measure
 * @property {string} kind A kind of units.js, `size` ("no. 4"), `label` ("26/6") or a bare `number`.
 * @property {number | string} value In the kind's base unit: mm, g, ml.
 * @property {number | string} number As written: 40 for "40 kg".
 * @property {string | null} unit The unit's symbol.
 * @property {boolean} isBare Whether the unit is left unsaid, as in "100×50".
 * @property {string | null} role What it measures or counts, if said: "900 mm wide", "2 burner".
 * @property {string} text For showing, with the measures that it was written with: "4 × 6 m".
 */

const COUNT = UNITS.get('pc');
const SIZE = { kind: 'size', symbol: null, factor: 1 };
const BARE_NUMBER = { kind: 'number', symbol: null, factor: 1, isBare: true };
const BARE_LENGTH = { ...BARE_NUMBER, kind: 'length' };

const BEFORE_A_SIZE = new Set(['#', 'no', 'number', 'numero', 'size', 'sz', 'taille', 'pointure']);
const BEFORE_A_UNIT = new Set(['/', 'per', 'par', 'le', 'au']);
const UNITS_SOLD_BY = new Set(['kg', 'L', 'm', 'm²', 'm³']);
const UNITS_ALONE = new Set(['kg', 'kilo', 'litre', 'm2', 'm3', 'dozen', 'doz', 'douzaine']);
const SIDES = new Set(['long', 'wide', 'high', 'deep', 'thick', 'dia', 'diameter']);
const HEAVIEST_GAUGE = 30;

const isDiameter = (token) => token[1] < ':' && /^[md]\d\d?(?:\.\d)?$/.test(token);
const isOf = (token) => token === 'of' || token === 'de';
const isLongUnit = ({ factor }) => factor >= UNITS.get('ft').factor;
const isInchFraction = ({ digits, number }) => number > 0 && /\/(?:2|4|8|16|32)$/.test(digits);

/** NaN for the "26/6" of staples and the "6/0" of hooks, which are names. */
function numberOf(digits) {
  if (!digits.includes('/')) {
    return (
      Number(digits) || Number(digits.replace(/(?<!^0)[, ](?=\d{3}\b)/g, '').replace(',', '.'))
    );
  }
  const [, whole = 0, top, bottom] = /^(?:(\d+)[ -])?(\d+)\/(2|3|4|8|16|32)$/.exec(digits) ?? [];
  return Number(top) < Number(bottom) ? Number(whole) + top / bottom : NaN;
}

const figureOf = (digits, unit) => ({ digits, number: numberOf(digits), unit });

/** The figures of "100 x 50 mm" or "M12 x 100" that start at a token, and where they end. */
function readFigures(tokens, start) {
  const figures = [];
  let end = start;
  for (;;) {
    const token = tokens[end++];
    const unit = isNumber(token) ? UNITS.get(tokens[end]) : undefined;
    if (unit) end++;
    figures.push(
      isNumber(token) ? figureOf(token, unit) : figureOf(token.slice(1), UNITS.get('mm')),
    );
    if (tokens[end] !== 'x' || !isNumber(tokens[end + 1])) return { figures, end };
    end++;
  }
}

/** What a number with no unit is, by the tokens around it. */
function unitAround(tokens, start, end) {
  const before = tokens[start - 1] ?? '';
  const after = tokens[tokens[end] === '/' || tokens[end] === 'per' ? end + 1 : end] ?? '';
  if (BEFORE_A_SIZE.has(before)) return SIZE;
  const isCount =
    before === 'x' ||
    after === 'x' ||
    isCounted(stemOf(after)) ||
    isContainer(before) ||
    (isOf(before) && isCounted(stemOf(tokens[start - 2] ?? '')));
  return isCount ? COUNT : BARE_NUMBER;
}

/** What a number with no unit is among others: a side of "4 x 6 m", or the 24 of "24 x 330 ml". */
function unitAmong(figures, at) {
  const next = figures.find(({ unit }, place) => unit && place > at)?.unit;
  const stated = next ?? figures.find(({ unit }) => unit)?.unit;
  if (!stated) return BARE_LENGTH;
  if (stated.kind !== 'length') return COUNT;
  if (!next) return BARE_NUMBER;
  // The sides of "100 x 50 x 6 m" may be in a smaller unit than its length.
  if (!isLongUnit(next)) return next;
  return figures.length > 2 || figures[at].number > 20 ? BARE_LENGTH : { ...next, isBare: true };
}

function textOf({ digits, number, unit }) {
  if (unit?.kind === 'count') return String(number * unit.factor);
  if (!unit?.symbol) return digits;
  return /^["°T]$/.test(unit.symbol) ? digits + unit.symbol : `${digits} ${unit.symbol}`;
}

function measureOf({ digits, number }, { kind, symbol, factor, isBare = false }, role, text) {
  if (Number.isNaN(number)) {
    return { kind: 'label', value: digits, number: digits, unit: null, isBare: false, role, text };
  }
  const value = Math.round(number * factor * 1e4) / 1e4;
  return { kind, value, number, unit: symbol, isBare, role, text };
}

function readWritten(tokens, start) {
  const { figures, end } = readFigures(tokens, start);
  const units = figures.map((figure, at) => {
    if (figure.unit) return figure.unit;
    if (isInchFraction(figure)) return UNITS.get('"');
    return figures.length > 1 ? unitAmong(figures, at) : unitAround(tokens, start, end);
  });
  const next = tokens[end] ?? BREAK;
  // "3 m long sheets" and "900 mm wide", but not "150 mm long nose pliers".
  const isSide =
    SIDES.has(next) &&
    units[0].kind === 'length' &&
    (isLongUnit(units[0]) || !(tokens[end + 1] >= 'a'));
  const hasRole = isSide || next === 'to' || (units[0] === BARE_NUMBER && next >= 'a');
  const role = hasRole ? stemOf(next === 'dia' ? 'diameter' : next) : null;
  const roleAt = (at) => (at === 0 && isDiameter(tokens[start]) ? 'diameter' : role);
  const written = figures.map(textOf).join(' × ');
  const text = units.length === 1 && units[0].kind === 'count' ? `× ${written}` : written;
  return {
    measures: figures.map((figure, at) => measureOf(figure, units[at], roleAt(at), text)),
    end: isSide || next === 'x' ? end + 1 : end,
  };
}

/** Whether a unit with no number stands for one: "per metre", "metres of rope", "Onions kg". */
function isOneUnit(tokens, at) {
  const token = tokens[at];
  if (UNITS_ALONE.has(token)) return tokens[at + 1] !== 'x';
  if (!UNITS_SOLD_BY.has(UNITS.get(token).symbol)) return false;
  return at > 0 ? BEFORE_A_UNIT.has(tokens[at - 1]) : token.endsWith('s') || isOf(tokens[1]);
}

/** The measures that start at a token, and where they end. */
function readAt(tokens, at) {
  const token = tokens[at];
  if (UNITS.has(token) && isOneUnit(tokens, at)) {
    return { measures: readWritten(['1', token], 0).measures, end: at + 1 };
  }
  return isNumber(token) || isDiameter(token) ? readWritten(tokens, at) : null;
}

const leadsIn = (token) => token === 'x' || BEFORE_A_SIZE.has(token) || BEFORE_A_UNIT.has(token);

/** Beside a length, the "12g" of a screw or the "26g" of a sheet is its gauge. */
const withGauge = (measure, _, measures) =>
  measure.unit === 'g' &&
  measure.number <= HEAVIEST_GAUGE &&
  measures.some(({ kind }) => kind === 'length')
    ? { ...measure, kind: 'gauge' }
    : measure;

const saysSomething = ({ kind, value }) => kind !== 'count' || value !== 1;

/** A text's `measures`, and the `rest` of its tokens, with a break where each measure stood. */
export function splitMeasures(text) {
  const tokens = tokensOf(text);
  const measures = [];
  const rest = [];
  for (let at = 0; at < tokens.length;) {
    const found = readAt(tokens, at);
    if (found) {
      if (leadsIn(rest.at(-1))) rest.pop();
      measures.push(...found.measures.filter(saysSomething));
    }
    rest.push(found ? BREAK : tokens[at]);
    at = found?.end ?? at + 1;
  }
  return { measures: measures.map(withGauge), rest };
}

/** @returns {Measure[]} */
export const readMeasures = (text) => splitMeasures(text).measures;
