// What the reader of names knows, as the questions that the reader of lists asks.
import { isCounted } from '../../names/containers.js';
import { readMeasures } from '../../names/readMeasures.js';
import { readName } from '../../names/readName.js';
import { PIECE_WORDS } from '../../names/smallWords.js';
import { stemOf } from '../../names/stems.js';
import { UNITS } from '../../names/units.js';
import { fold } from '../../text/fold.js';

const plain = (word) => fold(word).replace(/(?:\(s\))?\.?$/, '');

/** "Pcs" and the like only say that a number is a quantity. */
export const isPieceWord = (word) =>
  /^(?:pc|pce|piece|pis|unit|unite|u|ea|each|no|off|only)s?$/.test(plain(word));

/** What goods are counted in: bags, sheets, lengths, pieces. */
export const isCountWord = (word) =>
  isPieceWord(word) ||
  PIECE_WORDS.has(plain(word)) ||
  isCounted(stemOf(plain(word))) ||
  /^(?:dozen|doz|douzaine|load|truck|trak|camion|barre|bar|lif)s?$/.test(plain(word));

/** What a word measures, such as 'length' or 'mass', if it is a unit of measure. */
export function measuredBy(word) {
  const kind = UNITS.get(plain(word))?.kind;
  if (/^(?:cubic|cubes?|square|sq)$/.test(plain(word))) return 'volume';
  return kind === 'count' ? undefined : kind;
}

/** Whether a text has a word for something that shops sell. Many goods have none that is known. */
export const namesGoods = (text) =>
  readName(text).terms.some(
    ({ kind, role, key }) => kind === 'thing' && role === 'word' && !isCounted(key),
  );

export const hasMeasure = (text) =>
  readMeasures(text).some(({ kind }) => !['number', 'label'].includes(kind));
