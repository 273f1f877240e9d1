import { createRequire } from 'node:module';
import deburr from 'lodash/deburr.js';
import memoize from 'lodash/memoize.js';

const require = createRequire(import.meta.url);

// eslint-disable-next-line no-restricted-syntax -- Dictionaries, not wording.
const WORD_LISTS = {
  en: () => require('an-array-of-english-words'),
  fr: () => require('an-array-of-french-words'),
};

// Without accents, since capitals are often typed without them.
const wordsOf = memoize((language) => new Set(WORD_LISTS[language]().map(deburr)));

export const isOrdinaryWord = (word, language) => wordsOf(language).has(deburr(word.toLowerCase()));
