// Numbers as a column of a list spells them. Alone, "1.250" could be 1250 or one and a quarter.
import { MAX_AMOUNT_VT } from '../money/amounts.js';
import { numberParts, withoutCurrency } from '../validation/typedNumbers.js';

const LONGEST_NUMBER = 40;
const NEGATIVE = /^[-−–] ?(.+)$|^\((.+)\)$|^(.*\d)-$/;
const DOUBTFUL = /^[1-9]\d{0,2}([.,])\d{3}$/;
const DECIMALS = /([.,])(\d+)$/;
const MILLIONS = /([.,])\d{3}\1\d{3}/;
const EXPONENT = /^\d\.(\d+)E\+(\d\d)$/i;
const FEWEST_TO_SHOW_A_HABIT = 3;

const tidy = (cell) => withoutCurrency(cell.slice(0, LONGEST_NUMBER).normalize('NFKC'));

/** How a column uses one mark: the numbers that leave it in doubt, and those that do not. */
function usesOf(mark, numbers) {
  const uses = { doubtful: [], decimals: [], hasMillions: false };
  for (const number of numbers) {
    const [, last, digits] = DECIMALS.exec(number) ?? [];
    if (MILLIONS.exec(number)?.[1] === mark) uses.hasMillions = true;
    else if (last === mark && DOUBTFUL.test(number)) uses.doubtful.push(number);
    else if (last === mark) uses.decimals.push(digits);
  }
  return uses;
}

/** "950, 1.250, 2.400, 12.500": a list with three decimals would have written 950.000. */
function alwaysGroupsWithDots({ doubtful }, numbers) {
  const bare = numbers.filter((number) => /^[1-9][\d ]*$/.test(number));
  return (
    doubtful.filter((number) => number.endsWith('0')).length >= FEWEST_TO_SHOW_A_HABIT &&
    bare.length > 0 &&
    bare.every((number) => number.length <= 3)
  );
}

/** What each mark stands for before three digits: 'thousands', 'decimals', or nothing sure. */
function meaningsOfMarks(numbers) {
  const [dot, comma] = [usesOf('.', numbers), usesOf(',', numbers)];
  const groups = (one, other) => one.hasMillions || other.decimals.length > 0;
  // One slip of the hand must not make a whole list a thousand times cheaper.
  const isDecimal = (one, other, outnumbers) =>
    !groups(one, other) && (outnumbers || one.decimals.some((digits) => digits.length >= 3));

  function ofDot() {
    if (isDecimal(dot, comma, dot.decimals.length >= dot.doubtful.length)) return 'decimals';
    const isSettled = groups(dot, comma) || alwaysGroupsWithDots(dot, numbers);
    return isSettled && dot.decimals.length === 0 ? 'thousands' : undefined;
  }

  // In Vanuatu "1,250" is a thousand and more, unless the column gives cause for doubt.
  function ofComma() {
    if (isDecimal(comma, dot, comma.decimals.length > comma.doubtful.length)) return 'decimals';
    const isRare = comma.decimals.length * 10 < comma.doubtful.length;
    return groups(comma, dot) || isRare ? 'thousands' : undefined;
  }

  return { '.': ofDot(), ',': ofComma() };
}

/**
 * Given the texts of a column, returns the reader of its cells. That takes a text, or the number
 * that a workbook holds, and gives `{ value }` with its sign and decimals, or `{ fault }`.
 * `decimalMark` is for a caller that knows it from elsewhere.
 */
export function numberReader(column, { decimalMark } = {}) {
  const meanings = decimalMark
    ? { '.': 'thousands', ',': 'thousands', [decimalMark]: 'decimals' }
    : meaningsOfMarks(column.map(tidy).filter(numberParts));

  function readUnsigned(text) {
    // 6.00E+02 has all of its digits, but 1.25E+06 may have lost some.
    const [, digits, power] = EXPONENT.exec(text) ?? [];
    if (digits?.length >= Number(power)) return { value: Number(text) };
    const mark = DOUBTFUL.exec(text)?.[1];
    if (mark && !meanings[mark]) return { fault: 'ambiguous_number' };
    if (mark)
      return { value: Number(text.replace(mark, meanings[mark] === 'decimals' ? '.' : '')) };
    const parts = numberParts(text.replace(/^(?=[.,]\d)/, '0'));
    return parts
      ? { value: Number(`${parts.whole}.${parts.decimals}`) }
      : { fault: 'not_a_number' };
  }

  return (cell) => {
    if (typeof cell === 'number') return { value: cell };
    if (cell.length > LONGEST_NUMBER) return { fault: 'not_a_number' };
    const text = tidy(cell);
    const negated = NEGATIVE.exec(text)?.slice(1).find(Boolean);
    const { value, fault } = readUnsigned(negated ? withoutCurrency(negated) : text);
    if (fault || Number.isNaN(value)) return { fault: fault ?? 'too_big' };
    return { value: negated ? 0 - value : value };
  };
}

/** Like `numberReader`, for prices. Its `value` is whole Vatu, with `isRounded` if it was not. */
export function priceReader(column) {
  const readNumber = numberReader(column);
  return (cell) => {
    const { value, fault } = readNumber(cell);
    if (fault) return { fault };
    if (value < 0) return { fault: 'negative' };
    if (value > MAX_AMOUNT_VT) return { fault: 'too_big' };
    return { value: Math.round(value), isRounded: !Number.isInteger(value) };
  };
}
