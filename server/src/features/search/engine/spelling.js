// How likely it is that someone who typed one word meant another.
import { soundOf } from '@lukluk/domain/names/sounds';

// The commonest mistakes cost less than a whole letter.
const SWAP = 0.7;
const DOUBLING = 0.5;
const LEFT_OUT = 0.75;
const OTHER_VOWEL = 0.8;
const SAME_SOUND = 0.3;

const SHORTEST_PART = 4;

const lettersOf = (word) =>
  [...word].map((letter, at) => {
    const isDoubled = letter >= 'a' && letter === word[at - 1] && letter !== word[at - 2];
    return { letter, isVowel: 'aeiouy'.includes(letter), cost: isDoubled ? DOUBLING : 1 };
  });

function costOfChange(one, other) {
  if (one.letter === other.letter) return 0;
  return one.isVowel && other.isVowel ? OTHER_VOWEL : 1;
}

/** The Damerau-Levenshtein distance between two words' letters, with the costs above. */
function mistakesBetween(typed, known) {
  let [older, last] = [[], [0]];
  for (let k = 0; k < known.length; k++) last.push(k + 1);
  for (let t = 0; t < typed.length; t++) {
    const row = [t + 1];
    for (let k = 0; k < known.length; k++) {
      const isSwap =
        t > 0 &&
        k > 0 &&
        typed[t].letter === known[k - 1].letter &&
        typed[t - 1].letter === known[k].letter;
      row.push(
        Math.min(
          last[k] + costOfChange(typed[t], known[k]),
          last[k + 1] + typed[t].cost,
          row[k] + LEFT_OUT * known[k].cost,
          isSwap ? older[k - 1] + SWAP : Infinity,
        ),
      );
    }
    [older, last] = [last, row];
  }
  return last[known.length];
}

/** From 0 to 1: the share of letters that are right. Mistakes that keep the sound count less. */
export function spellingLikeness(typed, known) {
  const wrong =
    mistakesBetween(lettersOf(typed), lettersOf(known)) / Math.max(typed.length, known.length);
  return 1 - (wrong <= 0.5 && soundOf(typed) === soundOf(known) ? wrong * (1 - SAME_SOUND) : wrong);
}

/** The same, for a word that begins or ends the other: "galv" and "galvanised". */
export function likenessAsPart(one, other) {
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  const isPart = short.length >= SHORTEST_PART && (long.startsWith(short) || long.endsWith(short));
  return isPart ? 0.5 + (0.45 * short.length) / long.length : 0;
}
