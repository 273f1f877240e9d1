// More readings, for a text that matches nothing in full as it was typed.
import { soundAlikes } from '@lukluk/domain/names/meanings';
import { onFirstUse } from '@lukluk/domain/names/remember';
import { stemOf } from '@lukluk/domain/names/stems';
import { hasDigit } from '@lukluk/domain/names/tokens';
import { allPhrases, phraseOf } from '@lukluk/domain/names/tradeWords';
import range from 'lodash/range.js';
import uniqBy from 'lodash/uniqBy.js';
import { createVocabulary } from '../index/vocabulary.js';
import { joinings } from './clues.js';
import { reading, synonymReadings } from './readings.js';
import { likenessAsPart, spellingLikeness } from './spelling.js';

const GUESSABLE = /^[a-z\d]{3,30}$/;
const SHORTEST_HALF = 2;
const MOST_COMPARED = 16;
const MOST_TRADE_WORDS = 4;
const MOST_GUESSES = 6;

// A likeness from which a word is taken as meant, shown as a close match, or only helps to rank.
const LIKENESS = { meant: 0.72, close: 0.68, faint: 0.5, ofHalves: 0.85, ofSound: 0.72 };
const AS_GOOD_AS_BEST = 0.08;
const CREDIT_FOR_SECOND_BEST = 0.8;
const COST_OF_ANOTHER_ENDING = 0.02;
const CREDIT_FOR_RESEMBLING = 0.75;
// One other character makes another model, where a missing ending is often only its colour.
const CREDIT_FOR_SIBLING_CODE = 0.82;

// These let a misspelt French word find English goods.
const tradeVocabulary = onFirstUse(() => {
  const vocabulary = createVocabulary();
  for (const { stems, spelling } of allPhrases())
    if (stems.length === 1) vocabulary.learn(spelling);
  return vocabulary;
});

const guessOf = (words, likeness, mayBeMeant = true) => ({
  meant: words.join(' '),
  stems: words.map(stemOf),
  likeness,
  mayBeMeant,
});

function asLookalike(typed, word) {
  const spelt = Math.max(
    spellingLikeness(typed, word),
    spellingLikeness(stemOf(typed), stemOf(word)) - COST_OF_ANOTHER_ENDING,
  );
  const likeness = hasDigit(typed) ? spelt * CREDIT_FOR_SIBLING_CODE : spelt;
  const mayBeMeant = spelt >= LIKENESS.meant && !hasDigit(typed);
  return guessOf([word], Math.max(likeness, likenessAsPart(typed, word)), mayBeMeant);
}

function firstThatPass(count, items, passes) {
  const first = [];
  for (const item of items) if (first.length < count && passes(item)) first.push(item);
  return first;
}

function guessesFromCatalogs(typed, { vocabulary, isSold }) {
  const isCandidate = (word) => GUESSABLE.test(word) && isSold(reading([stemOf(word)], 1));
  const lookalikes = firstThatPass(MOST_COMPARED, vocabulary.resembling(typed), isCandidate);
  const halves = range(SHORTEST_HALF, typed.length - SHORTEST_HALF + 1, 1)
    .map((at) => [typed.slice(0, at), typed.slice(at)])
    .filter((pair) => pair.every(vocabulary.knows));
  return [
    ...lookalikes.map((word) => asLookalike(typed, word)),
    ...halves.map((pair) => guessOf(pair, LIKENESS.ofHalves)),
  ];
}

const guessesFromTrade = (typed) => [
  ...tradeVocabulary()
    .resembling(typed)
    .slice(0, MOST_TRADE_WORDS)
    .map((word) => asLookalike(typed, word))
    .filter(({ mayBeMeant }) => mayBeMeant),
  ...soundAlikes(typed).map((stems) =>
    guessOf(stems.length === 1 ? [phraseOf(stems)?.spelling ?? stems[0]] : stems, LIKENESS.ofSound),
  ),
];

const namesGoods = ({ stems }) => phraseOf(stems)?.meanings[0].kind === 'thing';

/** Whether a guess is nearly as good as the best. Beside "sugar", "super" is no guess for "suger". */
const rivals = (guess, best) =>
  guess.likeness >= best.likeness - AS_GOOD_AS_BEST &&
  (guess.likeness === best.likeness || namesGoods(guess) || !namesGoods(best));

function readingsOfGuesses({ typed, joined }, isMisspelt, known) {
  const waysToSay = ({ stems, mayBeMeant }) => [
    reading(stems, 1),
    ...(isMisspelt && mayBeMeant ? synonymReadings(stems) : []),
  ];
  const ranked = [
    ...guessesFromCatalogs(joined, known),
    ...(isMisspelt ? guessesFromTrade(joined) : []),
  ]
    .filter(({ likeness, meant }) => likeness >= LIKENESS.faint && meant.length > SHORTEST_HALF)
    .filter(({ stems }) => stems.join() !== stemOf(joined))
    .sort((a, b) => b.likeness - a.likeness);
  const guesses = firstThatPass(
    MOST_GUESSES,
    uniqBy(ranked, ({ stems }) => stems.join()),
    (guess) => waysToSay(guess).some(known.isSold),
  );

  const best = guesses.find(({ mayBeMeant }) => mayBeMeant);
  return guesses.flatMap((guess) => {
    const { meant, stems, likeness, mayBeMeant } = guess;
    const isMeant =
      meant.replace(' ', '') === joined || (isMisspelt && mayBeMeant && rivals(guess, best));
    if (isMeant) {
      const correction = { typed, meant };
      const trust = likeness * (likeness < best.likeness ? CREDIT_FOR_SECOND_BEST : 1);
      return waysToSay(guess).map(({ keys, credit }) =>
        reading(keys, credit * trust, { correction }),
      );
    }
    const suffices = (isMisspelt || hasDigit(joined)) && likeness >= LIKENESS.close;
    return reading(stems, CREDIT_FOR_RESEMBLING * likeness ** 2, { meets: false, suffices });
  });
}

/** Two words together resemble the longer of them, which says nothing of the other. */
const respells = (joined, { correction }) =>
  correction && Math.abs(correction.meant.length - joined.length) <= 1;

/**
 * Adds the guesses to the clues. Only those that are `misspelt` are corrected.
 *
 * @param {object} known `vocabulary`, and `isSold(reading)`: whether any product in sight has it
 */
export function addGuesses(text, clues, misspelt, known) {
  const words = clues
    .filter(({ kind, isRequired }) => kind === 'word' && isRequired)
    .filter((clue) => !(clue.isTradeWord && clue.readings.some(known.isSold)))
    .map((clue) => ({ typed: clue.text, joined: clue.text, isOnePiece: true, clues: [clue] }));

  for (const stretch of uniqBy([...words, ...joinings(text, clues)], 'joined')) {
    const { joined, isOnePiece } = stretch;
    const isMisspelt = stretch.clues.some((clue) => misspelt.includes(clue));
    if (!GUESSABLE.test(joined) || !(isOnePiece || isMisspelt)) continue;
    const readings = readingsOfGuesses(stretch, isMisspelt, known).filter(
      (guess) =>
        guess.correction?.meant !== stretch.typed && (isOnePiece || respells(joined, guess)),
    );
    for (const clue of stretch.clues) clue.readings.push(...readings);
  }
}
