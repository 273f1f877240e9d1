// Tells the words of shop text from the terms that must not change: brands, codes and measures.
import { isOrdinaryWord } from './dictionary.js';

const UNITS = 'mm|cm|km|m[²³23]?|mg|kg|g|ml|cl|l|oz|lbs?|ft|kva|kw|w|v|mah|ah|hp|cc|gb|tb|gsm|vt|%';
const MEASURE = String.raw`\d+(?:[.,/]\d+)*\s?(?:${UNITS})(?![\p{L}\d'’])`;
const TOKEN = new RegExp(
  String.raw`${MEASURE}|[\p{L}\d]+(?:(?:[-'’]|(?<=\d)[.,/](?=\d))[\p{L}\d]+)*`,
  'giu',
);

const isCapitals = (text) => text === text.toUpperCase();

function isTerm(token, language) {
  if (/^x$/i.test(token)) return true;
  const hasOnlyWords = token
    .split(/[-'’]/)
    .every((part) => /^(\p{L}|\d+|qu)$/iu.test(part) || isOrdinaryWord(part, language));
  // "12-pack" has a word to translate; "M12", "18V" and "40 kg" have none.
  if (/\d/.test(token)) return !(hasOnlyWords && /^\d+-\p{L}{3}/u.test(token));
  return !hasOnlyWords && token !== token.toLowerCase();
}

function tokensOf(text, language) {
  const matches = [...text.matchAll(TOKEN)];
  const words = matches.map(([token]) => token).filter((token) => !isTerm(token, language));
  // The only word in capitals is a brand or an acronym, even if it spells a word: "LED", "SHELL".
  const inCapitals = words.filter((word) => word.length > 1 && isCapitals(word));
  const acronyms = inCapitals.length === 1 && !words.every(isCapitals) ? inCapitals : [];
  return matches.map(({ 0: token, index }) => ({
    token,
    start: index,
    end: index + token.length,
    isWord: words.includes(token) && !acronyms.includes(token),
  }));
}

/**
 * Prepares one name or sentence for a model: `{ before, phrase, after, terms }`. Only `phrase` is
 * translated, and `terms` must come out of it. Text with no words has no phrase.
 */
export function splitTerms(text, language) {
  const tokens = tokensOf(text, language);
  const words = tokens.filter(({ isWord }) => isWord);
  if (!words.some(({ token }) => token.length > 1)) return { before: text, after: '' };

  // A sentence needs all of itself for its grammar. A name is safer without the terms at its ends.
  const isSentence = /[.!?]\s*$/.test(text);
  const start = isSentence ? text.search(/\S/) : words[0].start;
  const end = isSentence ? text.trimEnd().length : words.at(-1).end;
  const terms = tokens
    .filter((token) => !token.isWord && token.start >= start && token.end <= end)
    .map(({ token }) => token);

  // Models copy capitals in place of translating them.
  const original = text.slice(start, end);
  const inCapitals = words.every(({ token }) => isCapitals(token));
  const phrase = inCapitals
    ? original.replace(TOKEN, (token) => (terms.includes(token) ? token : token.toLowerCase()))
    : original;
  return { before: text.slice(0, start), phrase, after: text.slice(end), terms };
}

/** A split with one term more in its phrase, since that may be no brand: "Allen key", "colle PVC". */
export function widerSplits({ before, phrase, after }) {
  if (phrase === undefined) return widerSplits({ before: '', phrase: '', after: before });
  const [left] = before.match(/(?<!\S)\p{L}{3,} $/u) ?? [];
  const [right] = after.match(/^ ?\p{L}{3,}(?![^\s,])/u) ?? [];
  return [
    left && { before: before.slice(0, -left.length), phrase: left + phrase, after },
    right && { before, phrase: phrase + right, after: after.slice(right.length) },
  ].filter(Boolean);
}
