// Loads the trade words of words/, on first use, as a tree of stems.
import { onFirstUse } from './remember.js';
import { mayBeLeftOut, SMALL_WORDS } from './smallWords.js';
import { stemOf } from './stems.js';
import { hasDigit, tokensOf } from './tokens.js';
import clothing from './words/clothing.json' with { type: 'json' };
import farm from './words/farm.json' with { type: 'json' };
import grocery from './words/grocery.json' with { type: 'json' };
import hardware from './words/hardware.json' with { type: 'json' };
import household from './words/household.json' with { type: 'json' };
import marine from './words/marine.json' with { type: 'json' };
import qualities from './words/qualities.json' with { type: 'json' };
import stationery from './words/stationery.json' with { type: 'json' };

/**
 * @typedef {object} Meaning An entry of the trade words.
 * @property {string} kind `thing`, or the kind of a quality.
 * @property {string} trade The name of its file.
 * @property {Phrase[]} phrases
 * @property {Meaning[]} kinds Its narrower things, and theirs: beef and rump are meat.
 * @property {Meaning[]} close Other things that people may mean by it.
 *
 * @typedef {object} Phrase One or more words, which may only be the start of a longer phrase.
 * @property {string[]} stems
 * @property {string} key Its stems, with spaces between them.
 * @property {string} spelling Its folded words, run together.
 * @property {Meaning[]} meanings In any language.
 * @property {{ en?: Meaning[], fr?: Meaning[], bi?: Meaning[] }} meaningsIn
 * @property {Map<string, Phrase> | null} longer The phrases that go on from it, by their next stem.
 */

export const TRADE_LANGUAGES = ['en', 'fr', 'bi'];

const FILES = { hardware, grocery, household, farm, marine, clothing, stationery, qualities };

/** As the files have them: `{ en, fr, bi, kind }`. */
export const allEntries = () => Object.values(FILES).flat();

const emptyPhrase = (stems) => ({
  stems,
  key: stems.join(' '),
  spelling: '',
  meanings: [],
  meaningsIn: {},
  longer: null,
});

// Without its small words, "à l'eau" would be mere water.
const isSaid = (word, at, words) =>
  !mayBeLeftOut(word) || SMALL_WORDS.has(words[0]) || at === words.length - 1;

function addPhrase(root, words) {
  let phrase = root;
  for (const stem of words.filter(isSaid).map(stemOf)) {
    phrase.longer ??= new Map();
    if (!phrase.longer.has(stem)) phrase.longer.set(stem, emptyPhrase([...phrase.stems, stem]));
    phrase = phrase.longer.get(stem);
  }
  phrase.spelling ||= words.join('');
  return phrase;
}

function addOnce(list, item) {
  if (!list.includes(item)) list.push(item);
}

function addEntry(root, entry, trade) {
  const meaning = { kind: entry.kind ?? 'thing', trade, phrases: [], kinds: [], close: [] };
  for (const language of TRADE_LANGUAGES) {
    // A name's "2 stroke" is read as a measure, and never reaches the tree.
    for (const text of entry[language]?.filter((phrase) => !hasDigit(phrase)) ?? []) {
      const phrase = addPhrase(root, tokensOf(text));
      addOnce(phrase.meanings, meaning);
      addOnce((phrase.meaningsIn[language] ??= []), meaning);
      addOnce(meaning.phrases, phrase);
    }
  }
  return meaning;
}

/** `kinds` and `close` name other entries by their first English phrase. */
function linkEntries(meanings) {
  const things = [...meanings.keys()].filter(({ kind }) => !kind);
  const byName = new Map(things.map((entry) => [entry.en[0], entry]));
  const named = (names = []) => names.map((name) => byName.get(name));
  const kindsOf = (entry) => named(entry.kinds).flatMap((kind) => [kind, ...kindsOf(kind)]);
  for (const [entry, meaning] of meanings) {
    meaning.kinds = kindsOf(entry).map((kind) => meanings.get(kind));
    meaning.close = named(entry.close).map((other) => meanings.get(other));
  }
}

function load() {
  const root = emptyPhrase([]);
  const meanings = new Map(
    Object.entries(FILES).flatMap(([trade, entries]) =>
      entries.map((entry) => [entry, addEntry(root, entry, trade)]),
    ),
  );
  linkEntries(meanings);
  const phrases = [...new Set([...meanings.values()].flatMap((meaning) => meaning.phrases))];
  return { root, phrases, byKey: new Map(phrases.map((phrase) => [phrase.key, phrase])) };
}

const tradeWords = onFirstUse(load);

export const allPhrases = () => tradeWords().phrases;

/** The phrase that is, or begins with, a stem. */
export const phraseFrom = (stem) => tradeWords().root.longer.get(stem);

/** The trade phrase with exactly these stems, or these keys of terms. */
export const phraseOf = (stems) => tradeWords().byKey.get(stems.join(' '));
