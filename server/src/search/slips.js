import sql from 'sql-template-tag';
import { anyProduct, checkedInTurn, every, hasWords, opaque } from '../catalog/lists/fragments.js';
import { termsOf, textMatch } from './textMatch.js';
import { allOf, ofShop } from './tsquery.js';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CORRECTABLE = /^[a-z]{3,24}$/;
const SHORTEST_WORD = 3;

const isLongEnough = (word) => word.length >= SHORTEST_WORD;

const cutsOf = (word) =>
  Array.from({ length: word.length + 1 }, (_, at) => [word.slice(0, at), word.slice(at)]);

/** The word with one letter dropped, swapped with the next, added or replaced. */
function oneSlipFrom(word) {
  const spellings = [];
  for (const [head, tail] of cutsOf(word)) {
    const rest = tail.slice(1);
    spellings.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of LETTERS) {
      spellings.push(head + letter + tail);
      // Among the shortest words, another letter makes another word: cat, car, mat.
      if (word.length > SHORTEST_WORD) spellings.push(head + letter + rest);
    }
  }
  return spellings.filter(isLongEnough);
}

/** What a term may be a slip for, each as a list of words: the slip may be a missed space. */
function guessesAt(term) {
  const spellings = new Set([...new Set([term, term.replace(/s$/, '')])].flatMap(oneSlipFrom));
  spellings.delete(term);
  return [
    ...Array.from(spellings, (word) => [word]),
    ...cutsOf(term).filter((halves) => halves.every(isLongEnough)),
  ];
}

/** Maps the terms of `text` to the known words that they may mean, unless `isSpeltRight`. */
async function findCorrections(db, text, isSpeltRight) {
  const terms = termsOf(text).filter((term) => CORRECTABLE.test(term));
  const guesses = terms.map(guessesAt);
  const rows = await db.rows(
    sql`
      select word from known_words
      where word = any (string_to_array(${opaque(guesses.join(), 'text')}, ',')) and not ${isSpeltRight}`,
    { prepared: true },
  );
  const known = new Set(rows.map(({ word }) => word));
  const isKnown = (words) => words.every((word) => known.has(word));
  const corrections = terms.map((term, at) => [term, guesses[at].filter(isKnown)]);
  return new Map(corrections.filter(([, meanings]) => meanings.length > 0));
}

/**
 * The page that `read(match)` gives for typed text, or `read()` for none. A slip in each word is
 * forgiven if the text finds nothing that `mayBeSeen`, in the shop or in any. Other filters are
 * no part of that: rice that is sold out must not turn into dice.
 */
export async function readMatches(db, text, { shopId, mayBeSeen, read }) {
  if (!text) return read();
  const asTyped = textMatch(text);
  const page = await read(asTyped);
  if (page.items.length > 0) return page;

  const isMatch = hasWords(allOf([asTyped.wanted, shopId && ofShop(shopId)]));
  const isSpeltRight = anyProduct(every([isMatch, checkedInTurn([mayBeSeen])]));
  const corrections = await findCorrections(db, text, isSpeltRight);
  return corrections.size > 0 ? read(textMatch(text, corrections)) : page;
}
