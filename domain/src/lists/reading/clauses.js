// Parts the items of a line that has several: "10 bags cement, 5 sheets iron and 2 hammers".
import { MAX_ITEM_NAME_LENGTH } from '../../quotes/limits.js';
import { isInstruction, opensAsTalk, withoutChatter } from './chatter.js';
import { readCount } from './counts.js';
import { withLeadingDigits } from './numberWords.js';
import { isCountWord, namesGoods } from './vocabulary.js';

const JOINT =
  /((?:,? (?:and|et|mo|plus|&|\+)| ?[;:!?]|,|(?<=\p{L}{4}|\d\p{L}*|\))\.) |(?<=\p{L})[,;](?=[\p{L}\d]))/iu;
const LEAST_IN_A_BARE_SERIES = 3;

/** What some words would be if they stood alone. */
function weigh(words) {
  if (words.length > MAX_ITEM_NAME_LENGTH) return {};
  const { text, isTalk, isWanted } = withoutChatter(words);
  const counted = readCount(text);
  const name = counted?.name ?? text;
  const isGoods = namesGoods(name);
  // "30 lengths" and "2 tins white" only go on about the item before them.
  const isCounted = counted
    ? isGoods || !isCountWord(name.split(' ')[0])
    : isGoods && /^\d/.test(withLeadingDigits(text));
  const isAside = !text || isInstruction(text) || (isTalk && !isWanted && !counted);
  return { isGoods, isCounted, isAside, hasCount: Boolean(counted) };
}

function standApart(before, joint, after, isSeries) {
  const [left, right] = [weigh(before), weigh(after)];
  if (isInstruction(before + joint))
    return !joint.includes(':') && right.isCounted && right.isGoods;
  if (left.isAside || right.isAside || opensAsTalk(after)) return true;
  if (right.isCounted && right.isGoods)
    return left.isCounted || !/\p{L}|&/u.test(joint) || /^\d/.test(withLeadingDigits(after));
  if (right.hasCount) return left.hasCount;
  return right.isGoods && (isSeries || (left.isCounted && !/\p{L}|&/u.test(joint)));
}

export function clausesOf(text) {
  const [first, ...rest] = text.split(JOINT);
  if (rest.length === 0) return [first];
  const goods = [first, ...rest].filter((part, at) => at % 2 === 0 && weigh(part).isGoods);
  const isSeries = goods.length >= LEAST_IN_A_BARE_SERIES;

  const clauses = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [joint, next] = [rest[at], rest[at + 1]];
    const last = clauses.pop();
    if (!standApart(last, joint, next, isSeries)) clauses.push(last + joint + next);
    // A colon stays, to show that what it ends is a heading.
    else clauses.push(joint.includes(':') ? `${last}:` : last, next);
  }
  return clauses;
}
