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

/** What a term may be a slip for: other `spellings`, or two `halves` if a space was missed. */
function guessesAt(term) {
  const spellings = new Set(
    oneSlipFrom(term).concat(term.endsWith('s') ? oneSlipFrom(term.slice(0, -1)) : []),
  );
  spellings.delete(term);
  return { term, spellings, halves: cutsOf(term).filter((pair) => pair.every(isLongEnough)) };
}

/** Maps the terms of `text` to lists of known words that they may mean, unless `isSpeltRight`. */
async function findCorrections(db, text, isSpeltRight) {
  const guesses = termsOf(text)
    .filter((term) => CORRECTABLE.test(term))
    .map(guessesAt);
  if (guesses.length === 0) return new Map();

  const guessed = guesses.map(({ spellings, halves }) => [...spellings, ...halves]).join();
  const rows = await db.rows(
    sql`
      select distinct word from known_words
      where word = any (string_to_array(${opaque(guessed, 'text')}, ',')) and not ${isSpeltRight}`,
    { prepared: true },
  );
  const known = rows.map(({ word }) => word);
  const meaningsOf = ({ spellings, halves }) => [
    ...known.filter((word) => spellings.has(word)).map((word) => [word]),
    ...halves.filter((pair) => pair.every((word) => known.includes(word))),
  ];
  const corrections = guesses.map((guess) => [guess.term, meaningsOf(guess)]);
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
