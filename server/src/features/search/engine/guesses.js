// More readings, for a text that matches nothing in full as it was typed.
import { soundAlikes } from '@lukluk/domain/names/meanings';
import { stemOf } from '@lukluk/domain/names/stems';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import { joinings, reading } from './clues.js';
import { spellingLikeness } from './spelling.js';

const GUESSABLE = /^[a-z\d]{3,30}$/;
const MOST_COMPARED = 16;
const MOST_LOOKALIKES = 6;
const SHORTEST_HALF = 2;
const SHORTEST_PART = 4;

// A likeness from which a word is taken as meant, shown as a close match, or only helps to rank.
const LIKENESS = { meant: 0.7, close: 0.62, faint: 0.5 };
const AS_GOOD_AS_BEST = 0.08;
const CREDIT = { split: 0.85, sound: 0.72, resemblance: 0.75 };

/** "galv" for "galvanised", or "marble" in "grecianmarble". */
function likenessAsPart(one, other) {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const isPart = short.length >= SHORTEST_PART && (long.startsWith(short) || long.endsWith(short));
  return isPart ? 0.45 + (0.45 * short.length) / long.length : 0;
}

function lookalikes(typed, { vocabulary, isSold }) {
  const sold = [];
  for (const word of vocabulary.resembling(typed))
    if (sold.length < MOST_COMPARED && isSold(reading([vocabulary.learn(word)], 1)))
      sold.push(word);

  const isCode = /\d/.test(typed);
  return sold.map((word) => {
    const stem = vocabulary.learn(word);
    const spelt = Math.max(
      spellingLikeness(typed, word),
      stem === word && !typed.endsWith('s') ? 0 : spellingLikeness(stemOf(typed), stem) - 0.02,
    );
    // One other character in a code is another model.
    const mayBeMeant = spelt >= LIKENESS.meant && !isCode;
    const likeness = Math.max(spelt, likenessAsPart(typed, word));
    return { meant: word, keys: [stem], likeness, mayBeMeant };
  });
}

const asPhrase = (likeness) => (words) => ({
  meant: words.join(' '),
  keys: words.map(stemOf),
  likeness,
  mayBeMeant: true,
});

const halvesOf = (typed) =>
  range(SHORTEST_HALF, typed.length - SHORTEST_HALF + 1, 1).map((at) => [
    typed.slice(0, at),
    typed.slice(at),
  ]);

function guessesAt(joined, { typed, isUnknown, mayCorrect }, { vocabulary, isSold }) {
  if (!GUESSABLE.test(joined)) return [];
  const ranked = [
    ...lookalikes(joined, { vocabulary, isSold }),
    ...halvesOf(joined)
      .filter((halves) => halves.every(vocabulary.knows))
      .map(asPhrase(CREDIT.split)),
    ...(mayCorrect ? soundAlikes(joined).map(asPhrase(CREDIT.sound)) : []),
  ]
    .filter(({ likeness, keys }) => likeness >= LIKENESS.faint && keys.join() !== stemOf(joined))
    .sort((a, b) => b.likeness - a.likeness || (a.meant < b.meant ? -1 : 1));

  const guesses = [];
  for (const guess of uniqBy(ranked, ({ keys }) => keys.join())) {
    if (guesses.length < MOST_LOOKALIKES && isSold(reading(guess.keys, 1))) guesses.push(guess);
  }
  const best = guesses.find(({ mayBeMeant }) => mayBeMeant)?.likeness;
  return guesses.map(({ meant, keys, likeness, mayBeMeant }) => {
    const isSplit = meant.replace(' ', '') === joined;
    if (isSplit || (mayCorrect && mayBeMeant && likeness >= best - AS_GOOD_AS_BEST))
      return reading(keys, likeness, { correction: { typed, meant } });
    const suffices = isUnknown && likeness >= (best ? LIKENESS.meant : LIKENESS.close);
    return reading(keys, CREDIT.resemblance * likeness ** 2, { meets: false, suffices });
  });
}

/**
 * Adds the guesses to the clues. Only an `unknown` word is corrected, and never a trade word: rice
 * that a shop does not sell must not turn into dice.
 *
 * @param {object} known `vocabulary`, and `isSold(reading)`: whether any product in sight has it
 */
export function addGuesses(text, clues, unknown, known) {
  const isMisspelt = (clue) => unknown.includes(clue) && !clue.isTradeWord;
  const words = clues
    .filter(({ kind, isRequired }) => kind === 'word' && isRequired)
    .map((clue) => ({ typed: clue.text, joined: clue.text, isOnePiece: true, clues: [clue] }));

  for (const { typed, joined, isOnePiece, clues: met } of uniqBy(
    [...words, ...joinings(text, clues)],
    'joined',
  )) {
    const isUnknown = met.some((clue) => unknown.includes(clue));
    if (!isOnePiece && !isUnknown) continue;
    const guesses = guessesAt(joined, { typed, isUnknown, mayCorrect: met.some(isMisspelt) }, known)
      // Two words together resemble the longer of them, which says nothing of the other.
      .filter(({ correction }) => isOnePiece || isRespelling(joined, correction));
    for (const clue of met) clue.readings.push(...guesses);
  }
}

const isRespelling = (joined, correction) =>
  correction && Math.abs(correction.meant.length - joined.length) <= 1;
