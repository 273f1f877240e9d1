// Reads the lines of a message, each in the light of those around it.
import { MAX_ITEM_NAME_LENGTH } from '../../quotes/limits.js';
import { fold } from '../../text/fold.js';
import { isInstruction, isSentence, isSignOff, withoutChatter } from './chatter.js';
import { clausesOf } from './clauses.js';
import { readCount, readLastNumber, tidyName } from './counts.js';
import { hasMeasure, namesGoods } from './vocabulary.js';

const MOST_WORDS_OF_UNKNOWN_GOODS = 5;
const MOST_WORDS_OF_UNSIZED_GOODS = 9;

const SECTION =
  /^(?:(?:for|pour|blong) .*|roof(?:ing)?|walls?|floor(?:ing)?|slab|foundations?|ceiling|framing|plumbing|electrical|painting|hardware|tools|kitchen|bathroom|stationery|groceries|food|cleaning|misc|others?|extras?|toiture|murs?|dalle|fondations?|plomberie|electricite|outillage|outils|cuisine|divers|ruf)$/;
const TITLE =
  /\b(?:list|liste|materials|materiaux|materiel|supplies|stationery|fournitures|order|commande|project|projet|chantier|quote|quotation|devis|request|demande)\b|\b(?:house|haos)$|^(?:maison|haos) /;

const isInCapitals = (text) => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

/** Whether words with no quantity are a title over the items, and not one of them. */
function isHeading(text, line, next) {
  if (text.endsWith(':')) return true;
  if (line.isListed || hasMeasure(text) || !next) return false;
  if (line.isStressed || SECTION.test(fold(text)) || TITLE.test(fold(text))) return true;
  if (isInCapitals(text) && !/\d/.test(text) && !isInCapitals(next.text)) return true;
  return next.isListed;
}

function mayBeGoods({ text, isTalk, isWanted }, line, isOutsideList) {
  if (isTalk && !isWanted) return false;
  if (line.isListed || hasMeasure(text)) return true;
  if (isSentence(text)) return false;
  const wordCount = text.split(' ').length;
  if (namesGoods(text)) return wordCount <= MOST_WORDS_OF_UNSIZED_GOODS;
  return !isTalk && !isOutsideList && wordCount <= MOST_WORDS_OF_UNKNOWN_GOODS;
}

function readClause(written) {
  if (written.length > MAX_ITEM_NAME_LENGTH) return { written, text: written, isAside: true };
  const clause = withoutChatter(written);
  const isAside = !/\p{L}/u.test(clause.text) || isInstruction(clause.text);
  return { ...clause, written, isAside, counted: isAside ? null : readCount(clause.text) };
}

/** Where most items end in a bare number and few start with one, that number is how many. */
function countByLastNumbers(clauses) {
  const candidates = clauses.filter(({ text, isAside, isTalk }) => text && !isAside && !isTalk);
  const startingWithOne = candidates.filter(({ text, counted }) => counted && /^\d/.test(text));
  const endingInOne = candidates.filter(({ text }) => !/^\d+ /.test(text) && readLastNumber(text));
  const least = Math.max(2, candidates.length / 2, startingWithOne.length * 4);
  if (endingInOne.length < least) return;
  for (const clause of candidates) clause.counted ??= readLastNumber(clause.text);
}

/**
 * @param {import('./lines.js').Line[]} lines
 * @returns {{ items: object[], skipped: string[] }[]} what each line holds
 */
export function readMessage(lines) {
  const clausesByLine = lines.map(({ text, item }) =>
    item ? [{ text, counted: item }] : clausesOf(text).map(readClause),
  );
  countByLastNumbers(clausesByLine.flat());

  const isCounted = clausesByLine.map((clauses) => clauses.some(({ counted }) => counted));
  const [firstCounted, lastCounted] = [isCounted.indexOf(true), isCounted.lastIndexOf(true)];
  const signOff = lines.findLastIndex(
    ({ text }, at) => at > Math.max(0, lastCounted) && isSignOff(text) && !text.endsWith(':'),
  );

  function itemOf(clause, at) {
    const { text, counted, isAside } = clause;
    if (isAside) return null;
    if (counted) return counted.qty > 0 ? counted : null;
    const isSignature =
      signOff > 0 && at >= signOff && !lines[at].isListed && !clause.isWanted && !hasMeasure(text);
    const isAroundList = firstCounted >= 0 && (at < firstCounted || at > lastCounted);
    if (isAroundList && clause.isPurpose && !hasMeasure(text)) return null;
    if (isSignature || isHeading(text, lines[at], lines[at + 1])) return null;
    return mayBeGoods(clause, lines[at], at < firstCounted)
      ? { qty: 1, name: tidyName(text) }
      : null;
  }

  return clausesByLine.map((clauses, at) => {
    const found = clauses.map((clause) => itemOf(clause, at));
    const items = found.filter(Boolean);
    if (items.length === 0) return { items, skipped: [lines[at].written] };
    const unread = clauses.filter(({ text }, place) => text && !found[place]);
    return { items, skipped: unread.map(({ written }) => written) };
  });
}
