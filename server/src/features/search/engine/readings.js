import { phraseOf } from '@lukluk/domain/names/tradeWords';
import without from 'lodash/without.js';
import { PLACE } from '../index/postings.js';
import { keyIn } from '../index/spellings.js';

/**
 * @typedef {object} Reading One thing that a typed word or measure may stand for.
 * @property {'words' | 'measures' | 'skus'} source the part of the index that `keys` are in
 * @property {string[]} keys a product must have them all
 * @property {number} credit up to 1, for what was typed
 * @property {boolean} meets false for a resemblance, which only helps to rank near matches
 * @property {boolean} suffices whether it makes a near match alone
 * @property {number} lowestPlace
 * @property {?{ typed: string, meant: string }} correction
 */

const SYNONYM = 0.9;
const KIND = 0.88;
// High, since what does not meet a word gets nothing for being the thing.
const CLOSE = 0.95;
const IN_ANOTHER_LANGUAGE = 0.6;

/** @returns {Reading} */
export const reading = (keys, credit, more) => ({
  source: 'words',
  keys,
  credit,
  meets: true,
  suffices: true,
  lowestPlace: PLACE.description,
  correction: null,
  ...more,
});

const readingsOf = (meaning, { stems, meaningsIn }, credit, more) =>
  Object.keys(meaningsIn)
    .filter((language) => meaningsIn[language].includes(meaning))
    .map((language) => stems.map((stem) => keyIn(language, stem)))
    .map((keys) => reading(keys, credit, more));

/**
 * The trade's other phrases for these stems. Given their `meanings` in the text's own language, any
 * others count less: "lime" may be French for a file.
 */
export function synonymReadings(stems, meanings) {
  const typed = phraseOf(stems);
  return (typed?.meanings ?? []).flatMap((meaning) => {
    const credit = !meanings || meanings.includes(meaning) ? SYNONYM : IN_ANOTHER_LANGUAGE;
    return without(meaning.phrases, typed).flatMap((phrase) => readingsOf(meaning, phrase, credit));
  });
}

const asTheThing = (meaning, creditOf, meets) =>
  meaning.phrases.flatMap((phrase) =>
    readingsOf(meaning, phrase, creditOf(phrase), { meets, lowestPlace: PLACE.thing }),
  );

/**
 * A term's kinds, and the things close to it, where they are what a product is: "meat" finds beef,
 * but no beef noodles. A kind that holds the typed word loses nothing: "roofing", "roofing sheet".
 */
export const relatedReadings = ({ key, meanings }) =>
  meanings.flatMap(({ kinds, close }) => [
    ...kinds.flatMap((kind) =>
      asTheThing(kind, ({ stems }) => (stems.includes(key) ? 1 : KIND), true),
    ),
    ...close.flatMap((other) => asTheThing(other, () => CLOSE, false)),
  ]);
