// The words and phrases that mean the same, or sound the same.
import { onFirstUse, remembering } from './remember.js';
import { SMALL_WORDS } from './smallWords.js';
import { soundOf } from './sounds.js';
import { stemOf } from './stems.js';
import { allPhrases, phraseOf } from './tradeWords.js';

export const shareAMeaning = (some, others) => some.some((meaning) => others.includes(meaning));

/** Whether two terms are the same words, or words for the same. */
export const meanTheSame = (a, b) => a.key === b.key || shareAMeaning(a.meanings, b.meanings);

/** Whether the trade words give a term among the `kinds` of another. */
export const isListedUnder = (term, general) =>
  general.meanings.some(({ kinds }) => shareAMeaning(term.meanings, kinds));

/** Whether people who ask for one term may mean another thing, as a shovel by "spade". */
export const isCloseTo = (term, wanted) =>
  wanted.meanings.some(({ close }) => shareAMeaning(term.meanings, close));

const tellingStems = ({ stems }) =>
  stems.length > 1
    ? stems.filter((stem, at) => at === stems.length - 1 || !SMALL_WORDS.has(stem))
    : stems;

/** The other phrases, each a list of stems, that these stems may mean in any language. */
export function equivalentsOf(stems) {
  const phrase = phraseOf(stems);
  const others = new Set(phrase?.meanings.flatMap(({ phrases }) => phrases));
  others.delete(phrase);
  return [...others].map(tellingStems);
}

export const synonymsOf = (term) => equivalentsOf(term.key.split(' '));

const phrasesBySound = onFirstUse(() => {
  const bySound = new Map();
  for (const phrase of allPhrases().filter(({ meaningsIn }) => meaningsIn.en || meaningsIn.bi)) {
    const sound = soundOf(phrase.spelling);
    bySound.set(sound, [...(bySound.get(sound) ?? []), phrase]);
  }
  return bySound;
});

function phrasesLike(word) {
  const bySound = phrasesBySound();
  return bySound.get(soundOf(word)) ?? bySound.get(soundOf(stemOf(word))) ?? [];
}

/** The English and Bislama trade phrases, each a list of stems, that sound like a folded word. */
export const soundAlikes = (word) => phrasesLike(word).map(tellingStems);

/** What a folded word would mean, if it were a trade phrase spelt by sound. */
export const meaningsBySound = remembering((word) =>
  phrasesLike(word).flatMap(({ meanings }) => meanings),
);
