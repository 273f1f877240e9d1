// Groups a name's words into terms: a trade phrase, or a word by itself.
import { remembering } from './remember.js';
import { FILLERS, LINKS, mayBeLeftOut, PIECE_WORDS, SMALL_WORDS } from './smallWords.js';
import { stemOf } from './stems.js';
import { BREAK } from './tokens.js';
import { phraseFrom, phraseOf, TRADE_LANGUAGES } from './tradeWords.js';

/**
 * @typedef {object} Word
 * @property {string} text Folded.
 * @property {string} stem
 * @property {'word' | 'code' | 'pack' | 'small' | 'filler'} role A code is "B7HS", "A4" or "AA".
 *
 * @typedef {object} Term
 * @property {string} key Its stems, with spaces between them.
 * @property {Word[]} words Without small ones.
 * @property {Word} head The one that the others describe.
 * @property {'word' | 'code' | 'pack'} role
 * @property {import('./tradeWords.js').Meaning[]} meanings None for a brand or a slip.
 * @property {string | null} kind `thing` if it may name one, or else the kind of its quality.
 * @property {string} language
 * @property {number} clause Terms with no mark, measure or link between them share a clause.
 * @property {string | null} link How its clause hangs on the one before: a value of LINKS.
 */

const CODE = /\d|^(?:[a-z]|a{2,3}|dl|hb|x+[sl])$/;
const NO_MEANINGS = [];

function roleOf(text) {
  if (SMALL_WORDS.has(text)) return 'small';
  if (FILLERS.has(text)) return 'filler';
  if (PIECE_WORDS.has(text)) return 'pack';
  return CODE.test(text) ? 'code' : 'word';
}

const usualWordOf = remembering((text) => {
  const role = roleOf(text);
  return { stem: role === 'code' ? text : stemOf(text), role };
});

function wordOf(text) {
  const { stem, role } = usualWordOf(text);
  return { text, stem, role };
}

function onlyLanguageOf(phrase) {
  const { en, fr, bi } = phrase?.meaningsIn ?? {};
  if (en) return fr || bi ? undefined : 'en';
  if (fr) return bi ? undefined : 'fr';
  return bi && 'bi';
}

const isOnlyFrench = (word) => onlyLanguageOf(phraseFrom(word?.stem)) === 'fr';
const mayBeFrench = ({ stem }) => Boolean(phraseFrom(stem)?.meaningsIn.fr);

/** Settles the words that are small in one place and telling in another. */
function settleRole(word, before, after, name) {
  const endsClause = !after || after.text === BREAK;
  if (word.text === 'a' && before) {
    // "Vitamin A" and "USB A cable", but not "need a saw" or "SAC A DOS".
    const isFrench =
      /à/i.test(name) || [before, after].some(isOnlyFrench) || after?.role === 'small';
    if (endsClause || (before.role === 'word' && !isFrench)) word.role = 'code';
  } else if (word.text === 'the') {
    const isTea = endsClause || after.role === 'small' || mayBeFrench(after) || /thé/i.test(name);
    if (isTea) word.role = 'word';
  } else if ((word.text === 'd' || word.text === 'l') && before && !endsClause) {
    // "Huile d olive" has lost an apostrophe, and "pile D alcaline" has not.
    const isFrench = before.text === 'a' || isOnlyFrench(before);
    if (isFrench && /^(?!al[ck])[aeiouh]/.test(after.text)) {
      Object.assign(word, wordOf(`${word.text}'`));
    }
  }
}

/** The longest trade phrase that starts at a word, and where it ends. */
function phraseAt(words, start) {
  const found = { phrase: undefined, start, end: start + 1 };
  let phrase = phraseFrom(words[start].stem);
  for (let at = start + 1; phrase; at++) {
    if (phrase.meanings.length > 0) {
      found.phrase = phrase;
      found.end = at;
    }
    const { longer } = phrase;
    while (longer && mayBeLeftOut(words[at]?.text) && !longer.has(words[at].stem)) at++;
    phrase = longer?.get(words[at]?.stem);
  }
  return found;
}

function languageOf(words, spans, likeliest) {
  // eslint-disable-next-line no-restricted-syntax -- A tally, not wording.
  const votes = { en: 0, fr: 0, bi: 0, any: 0 };
  votes[likeliest] = 0.5;
  for (const { phrase, start, end } of spans) {
    const { text, role } = words[start];
    const isSmall = role === 'small' && end === start + 1;
    votes[(isSmall ? SMALL_WORDS.get(text) : onlyLanguageOf(phrase)) ?? 'any']++;
  }
  return TRADE_LANGUAGES.reduce((best, language) =>
    votes[language] > votes[best] ? language : best,
  );
}

/** A term for words, in the name's language if they mean something there: "raisin", "lime". */
export function termOf(words, phrase, { language, clause, link }) {
  const known = phrase?.meaningsIn;
  const own = !known || known[language] ? language : TRADE_LANGUAGES.find((other) => known[other]);
  const meanings = known?.[own] ?? NO_MEANINGS;
  return {
    key: phrase?.key ?? words[0].stem,
    words,
    head: own === 'fr' ? words[0] : words.at(-1),
    role: words[0].role,
    meanings,
    // Things are loaded before qualities.
    kind: meanings[0]?.kind ?? null,
    language: own,
    clause,
    link,
  };
}

const isTelling = ({ role }) => role !== 'small' && role !== 'filler';
const isMark = ({ text }) => text < '0';

/** The `words` and `terms` of a name's tokens, and the `language` that most of them are in. */
export function readTerms(name, tokens, likeliestLanguage) {
  const words = tokens.map(wordOf);
  words.forEach((word, at) => settleRole(word, words[at - 1], words[at + 1], name));
  const spans = [];
  for (let at = 0; at < words.length; at = spans.at(-1).end) spans.push(phraseAt(words, at));

  const place = { language: languageOf(words, spans, likeliestLanguage), clause: 0, link: null };
  const terms = [];
  for (const { phrase, start, end } of spans) {
    const word = words[start];
    if (end > start + 1) {
      const own = words.slice(start, end).filter(({ role }) => role !== 'small');
      for (const part of own) part.role = 'word';
      if (own.length > 0) terms.push(termOf(own, phrase, place));
    } else if (isTelling(word) && !isMark(word)) {
      terms.push(termOf([word], phrase, place));
    } else if (terms.length > 0 && (word.text === BREAK || LINKS.has(word.text))) {
      // The link of "with 2 batteries" outlasts its number.
      const isNew = terms.at(-1).clause === place.clause;
      place.link = LINKS.get(word.text) ?? (isNew ? 'aside' : place.link);
      place.clause++;
    }
  }
  return { words: words.filter((word) => !isMark(word)), terms, language: place.language };
}

/** Whether a term names something that comes along: "with lid", "and reel". */
export const isIncluded = ({ link }) => link === 'with' || link === 'and';

/** One word of a term, as a term by itself. */
export const termOfWord = (word, term) =>
  term.key === word.stem ? term : termOf([word], phraseOf([word.stem]), term);
