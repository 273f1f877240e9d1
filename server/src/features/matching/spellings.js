// The ways in which other shops may have written the words and sizes of a name, as text queries.
import { synonymsOf } from '@lukluk/domain/matching/words';
import { wordsOf } from '@lukluk/domain/text/fold';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import sql from 'sql-template-tag';
import { allOf, anyOf, inName } from '../search/tsquery.js';
import { wordForms } from '../search/wordForms.js';

const SHORTEST_PART = 3;

/** For each word, the phrases that it may be: cut short, split, joined or translated. */
const guessesFor = ({ words, stems, pairStems }) =>
  words.map((word, at) => [
    ...range(SHORTEST_PART, word.length).flatMap((cut) => [
      [word.slice(0, cut)],
      [word.slice(0, cut), word.slice(cut)],
    ]),
    [(words[at - 1] ?? '') + word],
    [word + (words[at + 1] ?? '')],
    ...[stems[at], pairStems[at - 1], pairStems[at]].flatMap(synonymsOf),
  ]);

const phraseQuery = (phrase) => allOf(phrase.map(inName));

/** The index holds numbers as they were written, so each is sought in its other units too. */
function sizeQuery({ kind, value, number, isBare }) {
  if (kind === 'code') return phraseQuery(wordsOf(value));
  const numbers = isBare ? [number] : [number, value, value / 10, value / 1000];
  return anyOf(uniq(numbers).map((spelling) => inName(String(spelling))));
}

/** Each of `names`, with a query for each of its words and sizes. */
export async function withQueries(db, names) {
  const guesses = names.map(guessesFor);
  // Every lexeme costs time for every row, and most guesses are no word at all.
  const rows = await db.rows(sql`
    select word from known_words where word = any(${uniq(guesses.flat(3)).flatMap(wordForms)})`);
  const known = new Set(rows.map(({ word }) => word));
  const isKnown = (phrase) => phrase.every((word) => wordForms(word).some((f) => known.has(f)));

  return names.map((name, index) => ({
    ...name,
    sizeQueries: name.sizes.map(sizeQuery),
    wordQueries: name.words.map((word, at) => {
      const phrases = [[word], ...guesses[index][at].filter(isKnown)];
      return anyOf(uniq(phrases.map(phraseQuery)).sort());
    }),
  }));
}
