// Turns a text into clues, one for each word and measure, and widens each to what it may stand for.
import { keysToFind } from '@lukluk/domain/names/compareMeasures';
import { containersOf } from '@lukluk/domain/names/containers';
import { isNamedAfterAnother } from '@lukluk/domain/names/goods';
import { readName } from '@lukluk/domain/names/readName';
import { SMALL_WORDS } from '@lukluk/domain/names/smallWords';
import { stemOf, stemsOf } from '@lukluk/domain/names/stems';
import { termOfWord } from '@lukluk/domain/names/terms';
import { phraseOf } from '@lukluk/domain/names/tradeWords';
import { wordsOf } from '@lukluk/domain/text/fold';
import union from 'lodash/union.js';
import { isTelling, LENGTH, SEVERAL, withRepeatsMarked } from '../index/catalogIndex.js';
import { PLACE } from '../index/postings.js';
import { isLongNumber, isModelCode, keyIn } from '../index/spellings.js';
import { reading, relatedReadings, synonymReadings } from './readings.js';

/**
 * @typedef {object} Clue
 * @property {string} text
 * @property {'word' | 'measure' | 'hint'} kind a hint is implied by the text, and only helps to rank
 * @property {number} importance beside its rarity
 * @property {number} length how much of a name it accounts for
 * @property {boolean} isRequired whether a full match must meet it
 * @property {boolean} [isThing] whether it says what is wanted, and not what that is like
 * @property {boolean} [isTheRealThing] whether a namesake will not do: peanut butter for "butter"
 * @property {boolean} [isTradeWord]
 * @property {import('./readings.js').Reading[]} readings
 */

const MAX_WORDS = 20;
const MAX_MEASURES = 6;
const MAX_IMPLIED = 2;
export const MAX_CLUES = MAX_WORDS + MAX_MEASURES + MAX_IMPLIED;

const CREDIT = { respaced: 0.97, otherUnit: 0.9, beginning: 0.68, digits: 0.6 };
const IMPORTANCE = { modelCode: 4, thing: 1.25, word: 1, measure: 0.7, hint: 0.5, optional: 0.1 };
// Fewer letters begin too many words to mean much.
const SHORTEST_BEGINNING = 3;
// "With" and "pour" are in too many texts to be worth looking up, but "taille" is not.
const LONGEST_IGNORED = 4;

const asSkuPart = (text) => reading([text], 1, { source: 'skus', suffices: false });

/** A size that may be meant. It only helps to rank. */
const hintOfSize = (key) =>
  reading([key], CREDIT.digits, { source: 'measures', meets: false, suffices: false });

/** Some codes are sizes in a trade: the 16 mm of "N16 reo", and the 5000 L of a "5k tank". */
function sizesInCode(text) {
  const [, digits, thousands] = /^[a-z]{0,2}(\d+)(k?)$/.exec(text) ?? [];
  return digits ? [hintOfSize(`written:${thousands ? 1000 * digits : digits}`)] : [];
}

const hintClue = (text, readings) => ({
  text,
  kind: 'hint',
  importance: IMPORTANCE.hint,
  length: 0,
  isRequired: false,
  readings,
});

// The grade and diameter by which builders ask for a reinforcing bar. A Y12 may be a phone too.
const BAR_CODE = /\b(?:[dny]|h[ad])(6|8|10|12|16|20|24|25|32)\b/i;

/** Makes reinforcing bars close matches for such a code, and puts that size first. */
function addBars(text, clues) {
  const [code, diameter] = BAR_CODE.exec(text) ?? [];
  if (!code) return;
  const stems = stemsOf('rebar');
  const bars = [reading(stems, 1), ...synonymReadings(stems)].map(({ keys }) =>
    reading(keys, CREDIT.digits, { meets: false, lowestPlace: PLACE.thing }),
  );
  clues.find((clue) => clue.text === code.toLowerCase())?.readings.push(...bars);
  clues.push(hintClue('rebar', bars), hintClue(diameter, [hintOfSize(`length:${diameter}`)]));
}

/** A carton or a tray holds several, though a name may only say how many: "24 × 330 ml". */
const holdsSeveral = ({ role, stem }) =>
  role === 'pack' && containersOf(stem).some(({ holds }) => holds.length === 0);

function beginnings({ text, stem }, isLast, vocabulary) {
  const isLong = text.length >= SHORTEST_BEGINNING;
  if (!isLong && !isLast) return [];
  const stems = new Set(vocabulary.beginningWith(text).map(vocabulary.learn));
  stems.delete(stem);
  const limits = { suffices: isLong, lowestPlace: isLong ? PLACE.surroundings : PLACE.name };
  return [...stems].map((longer) => reading([longer], CREDIT.beginning, limits));
}

/** "Gri" has the stem of "gris", but is as likely the start of "grinder". */
const isCutShort = ({ text }, { key, language }) =>
  language === 'fr' && phraseOf([key])?.spelling === `${text}s`;

/** A shop may sell a "hammer" and no "claw hammer", so a word has synonyms beside its phrase's. */
const synonymsOf = (word, term) =>
  union([term, termOfWord(word, term)]).flatMap((meant) =>
    synonymReadings(meant.key.split(' '), isCutShort(word, meant) ? [] : meant.meanings),
  );

function asTyped({ text }, term) {
  const isSmallElsewhere = SMALL_WORDS.has(text) && term?.meanings.length > 0;
  const key = isSmallElsewhere ? keyIn(term.language, text) : stemOf(text);
  return reading([key], 1, { suffices: text.length > 1 });
}

function wordClue(word, { name, isRequired, isLast, vocabulary }) {
  const term = name.terms.find(({ words }) => words.includes(word));
  const parts = wordsOf(word.text);
  const role = word === name.thing?.head ? 'thing' : 'word';
  const readings = [
    asTyped(word, term),
    ...(parts.length > 1 ? [reading(parts.map(stemOf), CREDIT.respaced)] : []),
    ...(term ? synonymsOf(word, term) : []),
    ...(term && term === name.thing ? relatedReadings(term) : []),
    ...beginnings(word, isLast, vocabulary),
    ...sizesInCode(word.text),
    ...(holdsSeveral(word) ? [hintOfSize(SEVERAL)] : []),
    asSkuPart(word.text),
  ];
  const lesserRole = holdsSeveral(word) ? 'hint' : 'optional';
  return {
    text: word.text,
    kind: 'word',
    importance: IMPORTANCE[isRequired ? role : lesserRole],
    length: isRequired ? LENGTH.word : 0,
    isRequired,
    isThing: role === 'thing',
    isTheRealThing: role === 'thing' && term?.kind === 'thing' && !isNamedAfterAnother(term),
    isTradeWord: term?.meanings.length > 0,
    readings,
  };
}

function measureClue({ kind, number, unit, text: written }, [exact, ...equivalents]) {
  const isBare = kind === 'number';
  const text = isBare ? written : String(number);
  const asMeasure = { source: 'measures', suffices: false };
  // Descriptions, categories and codes are not read for measures, but their digits are indexed.
  const asWritten = wordsOf(`${text} ${unit ?? ''}`).map(stemOf);
  return {
    text,
    kind: 'measure',
    importance: IMPORTANCE.measure,
    length: LENGTH.measure,
    isRequired: true,
    readings: [
      reading([exact], 1, asMeasure),
      ...equivalents.map((key) => reading([key], CREDIT.otherUnit, asMeasure)),
      reading(asWritten, CREDIT.digits, { meets: isBare, suffices: false }),
      // French builders count in centimetres: "agglo de 20".
      ...(isBare ? [asSkuPart(text), hintOfSize(`length:${10 * number}`)] : []),
    ],
  };
}

/**
 * What may be one word elsewhere: "wi-fi", "tooth brush", "KX-TG6700". Each is given as it was
 * `typed` and `joined`, with the `clues` that it would meet.
 */
export function joinings(text, clues) {
  const pieces = text.split(/\s+/, MAX_CLUES).map(wordsOf);
  const neighbours = pieces.slice(1).map((piece, at) => [...pieces[at], ...piece]);
  const cluesParts = clues.map((clue) => wordsOf(clue.text));
  return [...pieces, ...neighbours]
    .filter((parts) => parts.length > 1)
    .map((parts) => ({
      typed: parts.join(' '),
      joined: parts.join(''),
      isOnePiece: pieces.includes(parts),
      clues: clues.filter((_, at) => cluesParts[at].every((part) => parts.includes(part))),
    }))
    .filter(
      (joining) =>
        joining.clues.some(({ kind }) => kind === 'word') || isLongNumber(joining.joined),
    );
}

function requiredWords({ text, words, measures }) {
  const telling = words.filter(isTelling);
  if (telling.length + measures.length > 0) return telling;
  // "de" or "best" alone is all that there is to go by, and may be half typed.
  return words.length > 0
    ? words
    : wordsOf(text).map((word) => ({ text: word, stem: stemOf(word) }));
}

/** @returns {Clue[]} with the readings that take the text to be spelt right */
export function readClues(text, { vocabulary }) {
  const name = readName(text);
  const required = requiredWords(name);
  const lastTyped = wordsOf(text).at(-1);
  const optional = name.words.filter(
    ({ role, text: word }) => role !== 'small' || word.length > LONGEST_IGNORED,
  );
  const measures = name.measures.slice(0, MAX_MEASURES);
  const measureKeys = withRepeatsMarked(measures.map(keysToFind));
  const clues = [
    ...union(required, optional)
      .slice(0, MAX_WORDS)
      .map((word) => {
        const [isRequired, isLast] = [required.includes(word), word.text === lastTyped];
        return wordClue(word, { name, isRequired, isLast, vocabulary });
      }),
    ...measures.map((measure, at) => measureClue(measure, measureKeys[at])),
  ];
  for (const { joined, isOnePiece, clues: met } of joinings(text, clues)) {
    const stems = [stemOf(joined)];
    const readings = [reading(stems, CREDIT.respaced), ...synonymReadings(stems)];
    for (const clue of met) {
      clue.readings.push(...readings);
      if (isOnePiece && isModelCode(joined)) clue.importance = IMPORTANCE.modelCode / met.length;
    }
  }
  addBars(text, clues);
  return clues;
}
