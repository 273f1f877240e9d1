import { wordsOf } from '../text/fold.js';
import { GLOSSARY, THINGS } from './glossary.js';

const MOST_WORDS = 10;
const LONGEST_WORD = 30;
const SHORTEST_ABBREVIATION = 3;
const SHORTEST_MISSPELT = 6;

// Small words, and packaging, which shops mention or not as they please.
const IGNORED = new Set(
  `and for in no of per the with au aux avec de des du en et la le les pour
  box carton ctn pack packet pk pkt size boite lot paquet taille`.split(/\s+/),
);

/** The words of a text that say what a thing is. */
export const tellingWords = (text) =>
  wordsOf(text)
    .filter((word) => word.length > 1 && word.length <= LONGEST_WORD && !IGNORED.has(word))
    .slice(0, MOST_WORDS);

/** Without the endings of plurals and of French feminines. */
const stemOf = (word) =>
  word.length > 3 ? word.replace(/ies$/, 'y').replace(/(?<=...)(?:e?s|e|(?<=u)x)$/, '') : word;

/** One stem for a phrase, so that "paint brush" and "paintbrushes" are equal. */
export const stemOfPhrase = (words) =>
  stemOf(words.map((word) => word.replace(/(?<!s)s$/, '')).join(''));

const SYNONYMS = new Map();
for (const phrases of GLOSSARY) {
  for (const stem of phrases.map(stemOfPhrase)) {
    SYNONYMS.set(stem, [...(SYNONYMS.get(stem) ?? []), ...phrases]);
  }
}

/** The phrases, each a list of words, that mean the same as a stem in either language. */
export const synonymsOf = (stem) => SYNONYMS.get(stem) ?? [];

export const meanTheSame = (a, b) =>
  a === b || synonymsOf(a).some((phrase) => synonymsOf(b).includes(phrase));

const STEMS_OF_THINGS = new Set(THINGS.flat().map(stemOfPhrase));

export const namesAThing = (stem) => STEMS_OF_THINGS.has(stem);

/** What a thing is counts for more than its brand or colour. */
export const weightOf = (stem) => (namesAThing(stem) ? 2 : 1);

function differByOneLetter(shorter, longer) {
  let at = 0;
  while (at < shorter.length && shorter[at] === longer[at]) at++;
  return shorter.slice(shorter.length === longer.length ? at + 1 : at) === longer.slice(at + 1);
}

/** 1 for stems that mean the same, less for an abbreviation or a slip, and 0 for different words. */
export function stemLikeness(a, b) {
  if (meanTheSame(a, b)) return 1;
  if (a[0] !== b[0]) return 0;
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  if (shorter.length >= SHORTEST_MISSPELT && differByOneLetter(shorter, longer)) return 0.8;
  return shorter.length >= SHORTEST_ABBREVIATION && longer.startsWith(shorter) ? 0.7 : 0;
}
