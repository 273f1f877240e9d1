import escapeRegExp from 'lodash/escapeRegExp.js';

const REPEATS = /(\p{L}.{1,40}?)(?:[\s,-]*\1){2}/iu;

const loops = (phrase, output) =>
  output.length > 3 * phrase.length + 30 || (REPEATS.test(output) && !REPEATS.test(phrase));

// Models read 512 tokens, and silently drop the rest of a longer sentence.
const LONGEST_PHRASE = 1000;

const numbersIn = (text) => String(text.match(/\d+(?:[.,]\d+)*/g)?.sort());

/** Finds a term that a model has respelled, as "18 v" for "18V" or "2,5" for "2.5". */
function respellingOf(term) {
  const parts = term.match(/\d+|\p{L}+|\S/gu);
  const loose = parts.map((part) => (/[.,]/.test(part) ? '[.,]' : escapeRegExp(part)));
  return new RegExp(String.raw`(?<![\p{L}\d])${loose.join(String.raw`\s?`)}(?![\p{L}\d])`, 'giu');
}

/** A model's output with its terms spelled as in the phrase, or null if it cannot be trusted. */
export function checkedOutput({ phrase, terms }, output) {
  if (!/\p{L}/u.test(output) || loops(phrase, output)) return null;
  if (phrase.length > LONGEST_PHRASE) return null;
  const restored = terms.reduce((text, term) => text.replace(respellingOf(term), term), output);
  const isFaithful =
    terms.every((term) => restored.includes(term)) && numbersIn(restored) === numbersIn(phrase);
  return isFaithful ? restored.trim() : null;
}
