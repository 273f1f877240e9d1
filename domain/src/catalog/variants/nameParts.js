// Cuts a name into its sizes, its colours and its other words, each as the shop wrote it.
import { splitMeasures } from '../../names/readMeasures.js';
import { remembering } from '../../names/remember.js';
import { stemOf } from '../../names/stems.js';
import { BREAK, hasDigit } from '../../names/tokens.js';
import { phraseOf } from '../../names/tradeWords.js';
import { UNITS } from '../../names/units.js';
import { fold } from '../../text/fold.js';

/**
 * @typedef {object} NamePart
 * @property {'size' | 'colour' | 'word'} kind
 * @property {string} key What its spellings share: "4L" and "4 litres".
 * @property {string} text
 * @property {string} gap The spaces and marks before it.
 */

const CLOTHES_SIZES = [
  'xxs',
  'xs,extra small,x-small',
  's,sm,sml,small,petit,petite',
  'm,med,medium,moyen,moyenne',
  'l,lge,lrg,large,grand,grande',
  'xl,extra large,x-large',
  'xxl,2xl',
  'xxxl,3xl',
  '4xl',
  '5xl',
];

/** The place of each spelling of a size in letters, from the smallest. */
export const SIZE_RANKS = new Map(
  CLOTHES_SIZES.flatMap((spellings, rank) => spellings.split(',').map((size) => [size, rank])),
);

const BEFORE_A_SIZE = /^(size|sz|taille|pointure)$/;
const SHADE = /^(dark|light|pale|bright|off|royal|fonce|foncee|clair|claire)$/;
// The word lists know these only as goods, so that a search for one finds no paint.
const COLOUR_OF_GOODS = /^(cream|creme|charcoal|terracotta|bronze)$/;
const NUMBER_SIGN = /^(no\.?|n°|#)$/;
const TIMES = /^[x×*]$/;
// Shoes and clothes stop here. A larger number by itself is likelier a model, as in "Canon 545".
const LARGEST_BARE_SIZE = 60;

// A comma or slash between digits belongs to its number.
const WORD = /((?:[\s,;:()[\]|/–—]|-(?=\s))*)((?:\d[,/](?=\d)|[^\s,;:()[\]|/–—])+)/g;

const readWord = remembering((text) => {
  const plain = fold(text);
  const { measures, rest } = splitMeasures(hasDigit(plain) ? text : '');
  const isFigure = measures.length > 0 && rest.every((token) => token === BREAK);
  return { plain, stem: stemOf(plain), isFigure };
});

const sizeKey = remembering((text) => {
  const { measures } = splitMeasures(text);
  if (measures.every(({ kind, value }) => kind === 'number' && value > LARGEST_BARE_SIZE))
    return '';
  return measures.map(({ kind, value }) => `${value} ${kind}`).join();
});

export const textOf = (parts) => parts.map(({ gap, text }, at) => (at ? gap : '') + text).join('');

const plainOf = (words) => words.map(({ plain }) => plain).join(' ');
const meaningsOf = (words) => phraseOf(words.map(({ stem }) => stem))?.meanings ?? [];
const colourKeyOf = (words) =>
  meaningsOf(words).find(({ kind }) => kind === 'colour')?.phrases[0].key ??
  plainOf(words).match(COLOUR_OF_GOODS)?.[0];

/** "1 1/2" and "5 000" are one number each, but "50×25 3 m" is two measures. */
const endsNumber = (before, plain) =>
  /^\d+[/⁄]/.test(plain) || (/^\d+$/.test(before) && /^\d{3}(?!\d)/.test(plain));

/** Whether a word goes on with the measure before it, as in "4 L", "1 1/2" and "100 x 50". */
function goesOn(before, { plain, isFigure, gap }, after) {
  if (gap.trim()) return false;
  if (TIMES.test(plain[0]) && (isFigure || (plain.length === 1 && after?.isFigure))) return true;
  if (!/\d$/.test(before.plain)) return TIMES.test(before.plain);
  return UNITS.has(plain) || (isFigure && endsNumber(before.plain, plain));
}

function measureAt(words, start) {
  if (!words[start].isFigure) return undefined;
  let end = start + 1;
  while (end < words.length && goesOn(words[end - 1], words[end], words[end + 1])) end++;
  const key = sizeKey(textOf(words.slice(start, end)));
  return key ? { kind: 'size', key, end } : undefined;
}

/** A gauge is one number, so "No. 14 150 mm" is not 14 150 mm. */
function gaugeAt(words, start) {
  const [sign, number] = words.slice(start, start + 2).map(({ plain }) => plain);
  const key = NUMBER_SIGN.test(sign) && /^\d+$/.test(number) && sizeKey(number);
  return key ? { kind: 'size', key, end: start + 2 } : undefined;
}

function letterSizeAt(words, start) {
  // An "L bracket" and an "S hook" are shapes.
  if (start === 0 && words[0].plain.length === 1) return undefined;
  for (const end of [start + 2, start + 1]) {
    const rank = SIZE_RANKS.get(plainOf(words.slice(start, end)));
    if (rank !== undefined) return { kind: 'size', key: `${rank} letters`, end };
  }
}

function colourAt(words, start) {
  const isShade = (at) => SHADE.test(words[at]?.plain);
  const first = isShade(start) ? start + 1 : start;
  const last = [first + 2, first + 1].find((end) => colourKeyOf(words.slice(first, end)));
  if (!last) return undefined;
  // Brown sugar and white spirit are goods of their own, and orange juice is not orange paint.
  const isGoods = (from, to) => meaningsOf(words.slice(from, to))[0]?.kind === 'thing';
  const pairs = [first - 1, last - 1].filter((from) => from >= 0 && from + 2 <= words.length);
  if (pairs.some((from) => isGoods(from, from + 2)) || (first === 0 && isGoods(0, last))) {
    return undefined;
  }
  const end = isShade(last) && words[last].plain !== 'light' ? last + 1 : last;
  const shade = plainOf([...words.slice(start, first), ...words.slice(last, end)]);
  return { kind: 'colour', key: `${shade} ${colourKeyOf(words.slice(first, last))}`, end };
}

const sizeAt = (words, start) =>
  letterSizeAt(words, start) ?? gaugeAt(words, start) ?? measureAt(words, start);

/** @returns {NamePart[]} */
export function partsOfName(name) {
  const words = [...name.matchAll(WORD)].map(([, gap, text]) => ({ gap, text, ...readWord(text) }));
  const parts = [];
  for (let at = 0; at < words.length;) {
    const { gap, plain } = words[at];
    const isLeadIn = BEFORE_A_SIZE.test(plain) && words[at + 1] && sizeAt(words, at + 1);
    if (isLeadIn) at++;
    const { kind, key, end } = sizeAt(words, at) ??
      colourAt(words, at) ?? { kind: 'word', key: plain, end: at + 1 };
    parts.push({ kind, key, gap, text: textOf(words.slice(at, end)) });
    at = end;
  }
  return parts;
}
