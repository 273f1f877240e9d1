// Translates a phrase that is, as a whole, one of the trade words or its plural.
import { SMALL_WORDS } from '@lukluk/domain/names/smallWords';
import { stemOf } from '@lukluk/domain/names/stems';
import { allEntries } from '@lukluk/domain/names/tradeWords';
import { fold, wordsOf } from '@lukluk/domain/text/fold';
import { languagesOf } from '@lukluk/domain/translation/jobs';
import memoize from 'lodash/memoize.js';
import { isOrdinaryWord } from './dictionary.js';

// eslint-disable-next-line no-restricted-syntax -- Grammar, not wording.
const PLURAL_ENDINGS = {
  en: [
    [/fe?$/, 'ves'],
    [/y$/, 'ies'],
    [/$/, 'es'],
    [/$/, 's'],
  ],
  fr: [
    [/al$/, 'aux'],
    [/$/, 'x'],
    [/$/, 's'],
  ],
};

function pluralOfWord(word, language) {
  const plural = PLURAL_ENDINGS[language]
    .filter(([ending]) => ending.test(word))
    .map((change) => word.replace(...change))
    .find((form) => isOrdinaryWord(form, language) && stemOf(fold(form)) === stemOf(fold(word)));
  return plural ?? (/[sxz]$/.test(word) ? word : undefined);
}

/** Undefined where it is in doubt: "tôles ondulées" has two plurals, but "clés Allen" one. */
function pluralOf(phrase, language) {
  const words = phrase.split(' ');
  const link = words.findIndex((word) => SMALL_WORDS.has(fold(word).replace(/'.*/, "'")));
  const head = (link < 0 ? words.length : link) - 1;
  if (head < 0 || (language === 'fr' && head > 0)) return undefined;
  const plural = pluralOfWord(words[head], language);
  return plural && words.with(head, plural).join(' ');
}

const keyOf = (phrase) => wordsOf(phrase).join(' ');

/** By key. A phrase with two meanings has null, and is left to the model. */
function sureTranslations(pairs) {
  const translations = new Map();
  for (const [phrase, translation] of pairs) {
    const key = keyOf(phrase);
    const isInDoubt = translations.has(key) && translations.get(key) !== translation;
    translations.set(key, isInDoubt ? null : translation);
  }
  return translations;
}

const glossaryFor = memoize((direction) => {
  const { source, target } = languagesOf(direction);
  const pairsOf = (entries) =>
    entries.flatMap((entry) => entry[source].map((phrase) => [phrase, entry[target][0]]));
  const plurals = pairsOf(allEntries().filter(({ kind }) => !kind))
    .map(([phrase, translation]) => [pluralOf(phrase, source), pluralOf(translation, target)])
    .filter(([phrase]) => phrase);
  return new Map([...sureTranslations(plurals), ...sureTranslations(pairsOf(allEntries()))]);
});

export const tradeTranslation = (phrase, direction) =>
  glossaryFor(direction).get(keyOf(phrase)) ?? undefined;
