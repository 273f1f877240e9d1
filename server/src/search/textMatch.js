import { fold, wordsOf } from '@lukluk/domain/text/fold';
import sql from 'sql-template-tag';
import { opaque } from '../catalog/lists/fragments.js';
import {
  allOf,
  anyOf,
  beginsInName,
  beginsInSurroundings,
  inName,
  inSku,
  inSurroundings,
  isAllOf,
  isSku,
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

/** `meanings` are lists of words, any of which may stand for the term. */
function termQueries(term, { isLast, meanings }) {
  const meant = (place) => anyOf([[term], ...meanings].map((words) => allOf(words.map(place))));
  // The 5 of "5 kg" is not the beginning of 50.
  const mayGoOn = isLast || !/^\d/.test(term);
  const begun = mayGoOn && beginsInName(term);
  return {
    wholeInName: meant(inName),
    begunInName: anyOf([meant(inName), begun]),
    anywhere: anyOf([
      begun,
      mayGoOn && term.length >= SHORTEST_FRAGMENT && beginsInSurroundings(term),
      meant((word) => anyOf([inName(word), inSurroundings(word)])),
    ]),
  };
}

/**
 * What typed text asks for: the `condition` that a row `i` of product_index must meet, and the
 * `ranks` of better matches, best first. `corrections` maps a term to what it may be a slip for.
 */
export function textMatch(text, corrections = new Map()) {
  const words = wordsOf(text);
  const terms = termsOf(text).map((term, index, { length }) =>
    termQueries(term, { isLast: index === length - 1, meanings: corrections.get(term) ?? [] }),
  );
  // "tooth brush", "wi-fi"
  const mayBeOneWord = words.length > 1 && !/\d/.test(text);
  const allTerms = (how) =>
    anyOf([
      terms.length > 0 && allOf(terms.map((term) => term[how])),
      mayBeOneWord && inName(words.join('')),
      isAllOf(words),
    ]);
  const wanted = anyOf([
    allTerms('anywhere'),
    words.join('').length >= SHORTEST_FRAGMENT ? inSku(words) : isSku(text),
  ]);
  return {
    condition: sql`i.words @@ ${opaque(wanted, 'tsquery')}`,
    ranks: [isSku(text), isAllOf(words), allTerms('wholeInName'), allTerms('begunInName')],
  };
}
