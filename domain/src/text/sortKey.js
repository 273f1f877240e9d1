// The database repeats this as sort_key_of, and a property test holds them equal.
import { fold } from './fold.js';

const LONGEST_KEY = 120;

const THOUSANDS = /([1-9]\d*)(?:,(\d{3})| (000|\d00(?= ?l)))(?!\d)/g;
const NUMBER = /(?:(\d{1,2})[ -])?(1?[13579])\/(2|4|8|16|32|64)(?!\d) ?|(\d+(?:[.,]\d+)?) ?/g;

/** The count of its digits goes first, which puts 8 before 20. */
function numberKey(_, units = 0, numerator, denominator, decimal) {
  const written = decimal ?? String(Number(units) + numerator / denominator);
  const [whole, fraction = ''] = written.replace(/^0+(?=\d)/, '').split(/[.,]/);
  return `${Math.min(whole.length, 9)}${whole}${`.${fraction}`.replace(/\.?0*$/, '')} `;
}

/** What names are ordered by: no case or accents, and numbers by value, so 1/2", 2.5, 8, 1 000. */
export function sortKeyOf(text) {
  const key = fold(text.replace(/(\d)([¼-¾⅛-⅞])/g, '$1 $2'))
    .replaceAll('⁄', '/')
    .replace(THOUSANDS, '$1$2$3')
    .replace(NUMBER, numberKey);
  return key.length > LONGEST_KEY ? [...key].slice(0, LONGEST_KEY).join('') : key;
}

export const compareKeys = (a, b) => (a > b) - (a < b);
