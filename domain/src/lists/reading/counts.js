// Finds how many are wanted in the words for one item.
import { MAX_QUANTITY } from '../../quotes/limits.js';
import { withClosingDigits, withLeadingDigits } from './numberWords.js';
import { isFirstSide, isLastSide, isSizeOf, measuresWhatFollows } from './sizes.js';
import { isCountWord, isPieceWord, measuredBy } from './vocabulary.js';

const pattern = (...parts) => new RegExp(parts.join(''), 'iu');

const QTY = String.raw`(?<qty>\d{1,3}(?:,\d{3}| 000| \d00(?= \p{L}{4}))+|\d+)(?![.,/]?\d)`;
const CROSS = '(?<cross> ?[x×*] ?)';
const WORD = String.raw`(?<word>\p{L}+(?:\(s\))?\.?)`;
const LABEL = String.raw`(?:qty|qnty|qt[ée]|quantity|quantit[ée]|nombre|nb)\.? ?[:=-]? ?`;
const GAP = String.raw`(?: ?(?:[:=;|…]|,(?!\d{1,2}\b ?\p{L})|\.{2,}|[-=]?>|→) ?| [-–—/]+ ?|(?<=\p{L}{3}|[\p{L}"](?=- ))- ?)`;
const REMARK = String.raw`(?<remark>(?:,| -) \D*| \(.*\))?$`;

// A French oven, not an English number.
const OVEN = /^four (?:[aà] |micro|[ée]lectrique|encastrable)/i;
// "Paper A4 500 sheets" and "socket set 40 pcs" say what one pack holds.
const COMES_BY_THE_PACK =
  /\b(?:set|kit|jeu|coffret|paper|papier|pad|book|cahier|ream|ramette)s?\b/i;

const ENDS_IN_NUMBER = pattern(
  String.raw`^(?<name>.*[\p{L}\d"')])(?<! (?:x|by|of|de|no|size|taille|pointure)) `,
  QTY,
  '$',
);

const lastUnitOf = (name) => /\d ?(\p{L}+|["'])$/u.exec(name)?.[1] ?? '';
const isCounting = ({ word }) => !word || isCountWord(word);

/** The ways to write a quantity, the surest first. Each has a test of what its pattern found. */
const FORMS = [
  // Tôle 3 m, qté 18
  [pattern('^(?<name>.+?)[ ,;:(–—-]+', LABEL, QTY, ` ?${WORD}?\\)?`, REMARK), () => true],
  // Qty 18: tôle
  [pattern('^', LABEL, QTY, '[ ,;:x–—-]* (?<name>.+)'), () => true],
  // 30x 4x2 timber
  [
    pattern('^', QTY, CROSS, String.raw`(?<! x(?=\p{L}))(?<name>\S.*)`),
    ({ cross, name }) => !isFirstSide(cross, name),
  ],
  // x30 timber, (30) timber, 30 - timber
  [pattern('^[x×] ?', QTY, ' (?<name>.+)'), () => true],
  [pattern(String.raw`^[(\[]`, QTY, String.raw`x?[)\]] ?(?<name>.+)`), () => true],
  [pattern('^', QTY, '(?: ?[:=,–—-] | [–—-])(?<name>.+)'), () => true],
  // 40bags cement
  [
    pattern('^', QTY, String.raw`(?<name>\p{L}+\.? .+)`),
    ({ qty, name }) => isCountWord(name.split(' ')[0]) && !measuresWhatFollows(qty, name),
  ],
  // 40 bags cement
  [
    pattern('^', QTY, String.raw` (?![x×*] ?\d)(?<name>.+)`),
    ({ qty, name }) => !measuresWhatFollows(Number(qty), name),
  ],
  // roofing iron 10ft x 24
  [
    pattern(
      String.raw`^(?<name>.*\S)(?<!\p{L}{3}(?=x))(?<!\bbo|\bhe|\bmi)`,
      CROSS,
      QTY,
      `(?: ?${WORD})?`,
      REMARK,
    ),
    ({ name, cross, word }) => (word ? isCountWord(word) : !isLastSide(name, cross)),
  ],
  // roofing iron 24x
  [pattern('^(?<name>.+) ', QTY, ' ?[x×]$'), () => true],
  // roof paint (2)
  [
    pattern(
      String.raw`^(?<name>.+?) ?[(\[](?:[x×] ?)?`,
      QTY,
      String.raw` ?(?:[x×]|${WORD})?[)\]]$`,
    ),
    isCounting,
  ],
  // nails 4" - 5 box, ciment : 40 sacs de 40 kg
  [pattern('^(?<name>.+?)', GAP, QTY, ` ?${WORD}(?<remark>[ ,].+)?$`), isCounting],
  // hammer: 2
  [pattern('^(?<name>.+?)', GAP, String.raw`(?<!\d[,:])`, QTY, REMARK), () => true],
  // cement 40 bags
  [
    pattern(String.raw`^(?<name>.+?)(?<! of| de) `, QTY, ` ?${WORD}`, REMARK),
    ({ name, word, qty }) =>
      isCountWord(word) &&
      !isCountWord(
        name
          .split(' ')
          .at(-1)
          .replace(/^(?:sheet|bar)s?$/i, ''),
      ) &&
      (qty === '1' || !/^(?:pack|pk)$/i.test(word)) &&
      !(COMES_BY_THE_PACK.test(name) && /^(?:p[ci]|sheet|feuille)/i.test(word)),
  ],
  // cement 40kg 20
  [ENDS_IN_NUMBER, ({ name }) => Boolean(measuredBy(lastUnitOf(name)))],
];

/** The name without the "pcs of" that it may start with, or loose punctuation. */
export const tidyName = (name) =>
  name
    .replace(/^(?!u |off ?cut|no\.? \d)(\S+) (?:[x×] |de |d')?(?=.*\p{L})/iu, (lead, word) =>
      isPieceWord(word) ? '' : lead,
    )
    .replace(/^of (?=.*\p{L})/iu, '')
    .replace(/^[\s,;:–—-]+|[\s,;:.!=–—-]+$/g, '');

function itemFrom({ qty: digits, word = '', name, remark = '' }) {
  const qty = Number(digits.replace(/\D/g, ''));
  const isItem = qty <= MAX_QUANTITY && /\p{L}/u.test(name);
  const countedIn = isPieceWord(word) ? '' : word;
  return isItem ? { qty, name: tidyName(`${countedIn} ${tidyName(name)}${remark}`.trim()) } : null;
}

function readByForms(text) {
  for (const [form, holds] of FORMS) {
    const found = form.exec(text)?.groups;
    const item = found && holds(found) && itemFrom(found);
    if (item) return item;
  }
  return null;
}

/** `{ qty, name }`, or null for words that do not say how many. The quantity may be 0. */
export function readCount(text) {
  const inDigits = OVEN.test(text) ? text : withLeadingDigits(text);
  const spelt = inDigits !== text && readByForms(inDigits);
  // A spelt number that turns out to be a size stays as it was written.
  if (spelt?.qty === parseInt(inDigits, 10)) return spelt;
  return readByForms(text) ?? readByForms(withClosingDigits(text));
}

/** The same, taking a bare number at the end for the quantity. Alone, it may as well be a size. */
export function readLastNumber(text) {
  const found = ENDS_IN_NUMBER.exec(text)?.groups;
  return found && !isSizeOf(found.name, Number(found.qty)) ? itemFrom(found) : null;
}
