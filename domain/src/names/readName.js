import { gatherPhrase } from './gatherPhrase.js';
import { markPackWords } from './packWords.js';
import { splitMeasures } from './readMeasures.js';
import { readTerms } from './terms.js';
import { findThings } from './things.js';

/**
 * @typedef {import('./terms.js').Term} Term
 *
 * @typedef {object} Name
 * @property {string} text As it was given.
 * @property {'en' | 'fr' | 'bi'} language
 * @property {import('./terms.js').Word[]} words In order, without the measures.
 * @property {Term[]} terms
 * @property {Term | null} thing What it is the name of.
 * @property {Term[]} things That, and a second reading where the order of words leaves one.
 * @property {import('./readMeasures.js').Measure[]} measures
 */

/**
 * Reads a product's name or a shopper's text. `likeliestLanguage` counts where the words don't tell.
 * @returns {Name}
 */
export function readName(text, likeliestLanguage = 'en') {
  const { measures, rest } = splitMeasures(text);
  const { words, terms, language } = readTerms(text, rest, likeliestLanguage);
  markPackWords(terms, measures);
  const [thing = null, second] = findThings({ text, terms, language, measures });
  if (terms.length > 1) gatherPhrase(thing, terms);
  const things = [thing, second].filter((term) => terms.includes(term));
  return { text, language, words, terms, thing, things, measures };
}
