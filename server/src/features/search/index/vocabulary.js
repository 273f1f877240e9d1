// Every word that a catalog has used, filed so that a half-typed or misspelt one leads to it.
import { soundOf } from '@lukluk/domain/names/sounds';
import { stemOf } from '@lukluk/domain/names/stems';

const LEAST_SHARED_PAIRS = 0.4;

/** Neighbouring letters in either order, so that a swap spoils few of them. */
function letterPairsOf(word) {
  const padded = ` ${word} `;
  const pairs = new Set();
  for (let at = 1; at < padded.length; at++) {
    const [first, second] = [padded[at - 1], padded[at]];
    pairs.add(first < second ? first + second : second + first);
  }
  return pairs;
}

function fileUnder(lists, key, item) {
  if (lists.has(key)) lists.get(key).push(item);
  else lists.set(key, [item]);
}

const isNumber = (word) => /^[\d.]+$/.test(word);

export function createVocabulary() {
  const stems = new Map();
  const words = [];
  const [byBeginning, bySound, byLetterPair] = [new Map(), new Map(), new Map()];

  function file(word) {
    for (const start of new Set([word[0], word.slice(0, 2)])) fileUnder(byBeginning, start, word);
    fileUnder(bySound, soundOf(word), word);
    for (const pair of letterPairsOf(word)) fileUnder(byLetterPair, pair, words.length);
    words.push(word);
  }

  return {
    /** Returns the word's stem. */
    learn(word) {
      let stem = stems.get(word);
      if (stem !== undefined) return stem;
      stems.set(word, (stem = stemOf(word)));
      if (!isNumber(word)) file(word);
      return stem;
    },

    knows: (word) => stems.has(word) || stems.has(stemOf(word)) || stems.has(`${word}s`),

    beginningWith: (start) =>
      byBeginning.get(start.slice(0, 2))?.filter((word) => word.startsWith(start)) ?? [],

    /** A rough cut: the words that sound the same, and then those that share the most pairs of letters. */
    resembling(typed) {
      const shared = new Uint8Array(words.length);
      const sharingTwo = [];
      for (const pair of letterPairsOf(typed))
        for (const number of byLetterPair.get(pair) ?? [])
          if (++shared[number] === 2) sharingTwo.push(number);

      const shareOf = (number) => (2 * shared[number]) / (typed.length + words[number].length + 2);
      const nearest = sharingTwo
        .filter((number) => shareOf(number) >= LEAST_SHARED_PAIRS)
        .map((number) => ({ word: words[number], share: shareOf(number) }))
        .sort((a, b) => b.share - a.share || (a.word < b.word ? -1 : 1))
        .map(({ word }) => word);
      return [...new Set([...(bySound.get(soundOf(typed)) ?? []), ...nearest])];
    },
  };
}
