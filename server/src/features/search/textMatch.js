import { fold, wordsOf } from '@lukluk/domain/text/fold';
import {
  allOf,
  anyOf,
  beginsInName,
  beginsInSurroundings,
  inName,
  inSku,
  inSurroundings,
  isSku,
  isWholeNameOrSku,
} from './tsquery.js';

const MAX_TERMS = 12;
// Shorter than this, a fragment would match most SKUs and a great many categories.
const SHORTEST_FRAGMENT = 3;
const ELISIONS = /\b(?:[cdjlmnst]|qu)['’](?=[a-z])|(?<=\w)['’]s\b/g;
const SMALL_WORDS = new Set(
  'a and for of the with au aux avec de des du en et la le les pour'.split(' '),
);

/** The words that a product must have. The last may be half typed, so it counts however small. */
export const termsOf = (text) =>
  wordsOf(fold(text).replace(ELISIONS, ' '))
    .filter((word, index, words) => index === words.length - 1 || !SMALL_WORDS.has(word))
    .slice(0, MAX_TERMS);

/** Queries for one term, from strict to loose. `meanings` are lists of words that it may stand for. */
function termQueries(term, { isLast, meanings }) {
  // The 5 of "5 kg" is not the beginning of 50, nor the t of "t-shirt" that of "tall".
  const isLong = term.length >= SHORTEST_FRAGMENT;
  const mayGoOn = isLast || (isLong && !/^\d/.test(term));
  const named = mayGoOn ? beginsInName(term) : inName(term);
  const around = mayGoOn && isLong ? beginsInSurroundings(term) : inSurroundings(term);
  const meant = (place) => meanings.map((words) => allOf(words.map(place)));
  return {
    wholeInName: anyOf([inName(term), ...meant(inName)]),
    begunInName: anyOf([named, ...meant(inName)]),
    anywhere: anyOf([
      named,
      around,
      ...meant((word) => anyOf([inName(word), inSurroundings(word)])),
    ]),
  };
}

/**
 * What typed text asks for: the query that is `wanted` of every result, and the
 * `ranks` of better matches, best first. `corrections` maps a term to what it may be a slip for.
 */
export function textMatch(text, corrections = new Map()) {
  const words = wordsOf(text);
  const joined = words.join('');
  const terms = termsOf(text).map((term, index, { length }) =>
    termQueries(term, { isLast: index === length - 1, meanings: corrections.get(term) ?? [] }),
  );
  // "tooth brush", "wi-fi"
  const asOneWord = words.length > 1 && !/\d/.test(joined) && inName(joined);
  const allTerms = (how) =>
    terms.length > 0 ? anyOf([allOf(terms.map((term) => term[how])), asOneWord]) : isSku(text);
  const wanted = anyOf([allTerms('anywhere'), joined.length >= SHORTEST_FRAGMENT && inSku(words)]);
  return {
    wanted,
    ranks: [isSku(text), isWholeNameOrSku(words), allTerms('wholeInName'), allTerms('begunInName')],
  };
}
