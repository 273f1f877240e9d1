// The sizes and numbers in a product's name: 20 kg is not 40 kg, but 1 L is 1000 ml.
import { fold } from '../text/fold.js';
import { AMOUNT_KINDS, UNITS } from './units.js';

const NUMBER = String.raw`(?:\d+[ -](?=[1357]/(?:2|4|8|16)\b))?\d+(?:\.\d+)?(?:/\d+)?`;
const UNIT = [...UNITS.keys()].sort((a, b) => b.length - a.length).join('|');
const MEASURE = String.raw`(${NUMBER})(?: ?(${UNIT})s?(?![a-z\d]))?`;
// Model codes, and the lettered sizes of batteries, envelopes, pencils and clothes.
const CODE = String.raw`(?<![\w'/])(?:[a-z]+\d[a-z\d]*|a{2,3}|dl|hb|x*[sml](?![a-z'/-]))\b`;

const SIZE = new RegExp(`(?<code>${CODE})|${MEASURE}(?: x ${MEASURE})*`, 'g');
const EACH_MEASURE = new RegExp(MEASURE, 'g');

const RESPELLINGS = [
  [/’/g, "'"],
  [/”|′′|''/g, '"'],
  [/⁄/g, '/'],
  [/(?<=\b[1-9]\d{0,2})(?:,(?=\d{3}(?!\d))| (?=000))/g, ''],
  [/(?<=\d),(?=\d)/g, '.'],
  [/\s*[×*]\s*|(?<=\d(?:[cm]?m|")?|\s|\()\s*x\s*(?=\d)/g, ' x '],
  [/(?<=^|\s)\.(?=\d)/g, '0.'],
  [/\b(?:extra|x)[ -]?large\b/g, '(xl)'],
  [/\b(?:large|grande? (?:modele|taille))\b/g, '(l)'],
  [/\b(?:medium|moyen modele|taille moyenne)\b/g, '(m)'],
  [/\b(?:small|petite? (?:modele|taille))\b/g, '(s)'],
  [/\b(?:dozen|douzaine)\b/g, '12'],
  [/\b(?:per|au|le) (?=kg|kilo)/g, '1 '],
];

// "1½" would fold into "11/2".
const respell = (name) =>
  RESPELLINGS.reduce(
    (text, [pattern, spelling]) => text.replace(pattern, spelling),
    fold(name.replace(/(?<=\d)(?=[¼-¾⅛-⅞])/g, ' ')),
  );

/** "1 1/2" is a number, but the "26/6" of staples and the "6/0" of hooks are names. */
function valueOf(written) {
  const [, whole = 0, top, bottom] = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(written) ?? [];
  if (Number(top) < Number(bottom)) return Number(whole) + top / bottom;
  return Number(written);
}

function readMeasures(written) {
  const measures = [...written.matchAll(EACH_MEASURE)];
  const lastUnit = UNITS.get(measures.at(-1)[2]);
  return measures.map(([, digits, spelling]) => {
    const number = valueOf(digits);
    if (Number.isNaN(number)) return { kind: 'code', value: digits };
    // In "4 x 6 m" both are metres, but "24 x 330 ml" is a count of bottles.
    const unit = UNITS.get(spelling) ?? (lastUnit?.kind === 'length' ? lastUnit : undefined);
    const value = Number((number * (unit?.factor ?? 1)).toPrecision(9));
    return { kind: unit?.kind ?? 'count', value, number, isBare: !unit };
  });
}

/** A name's `sizes`, and the folded text that is left without them. */
export function splitSizes(name) {
  const sizes = [];
  const rest = respell(name).replace(SIZE, (written, code) => {
    sizes.push(...(code ? [{ kind: 'code', value: code }] : readMeasures(written)));
    return ',';
  });
  return { sizes, rest };
}

// Lengths often go without their unit: "100×50" is "100 x 50 mm".
const isBareLength = (bare, other) =>
  bare.isBare && other.kind === 'length' && [other.number, other.value].includes(bare.number);

const isSameSize = (a, b) =>
  (a.kind === b.kind && a.value === b.value) || isBareLength(a, b) || isBareLength(b, a);

/**
 * Whether offered sizes 'agree' with the wanted ones, 'differ' from them, or leave it 'unsure'
 * because one name states a size that the other does not.
 */
export function compareSizes(wanted, offered) {
  const extra = [...offered];
  const missing = wanted.filter((size) => {
    const at = extra.findIndex((other) => isSameSize(size, other));
    if (at >= 0) extra.splice(at, 1);
    return at < 0;
  });
  if (missing.length > 0) return extra.length > 0 ? 'differ' : 'unsure';
  const matters = ({ kind }) => wanted.length === 0 || AMOUNT_KINDS.includes(kind);
  return extra.some(matters) ? 'unsure' : 'agree';
}
