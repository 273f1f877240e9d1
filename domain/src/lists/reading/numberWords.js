// Numbers as they are spelt in English, French and Bislama.
import { fold } from '../../text/fold.js';

const SPELLINGS = {
  1: 'one a an un une wan',
  2: 'two deux tu tufala',
  3: 'three trois tri trifala',
  4: 'four quatre fo fofala',
  5: 'five cinq faef faev',
  6: 'six sikis siks',
  7: 'seven sept',
  8: 'eight huit eit eid',
  9: 'nine neuf naen',
  10: 'ten dix',
  11: 'eleven onze leven',
  12: 'twelve douze twelef twelf',
  13: 'thirteen treize tetin',
  14: 'fourteen quatorze fotin',
  15: 'fifteen quinze fiftin',
  16: 'sixteen seize sikistin',
  17: 'seventeen seventin',
  18: 'eighteen eitin',
  19: 'nineteen naentin',
  20: 'twenty vingt vingts twante twanti',
  30: 'thirty trente teti',
  40: 'forty quarante foti',
  50: 'fifty cinquante fifti',
  60: 'sixty soixante sikisti',
  70: 'seventy seventi',
  80: 'eighty eiti',
  90: 'ninety naenti',
  100: 'hundred cent cents handred',
  1000: 'thousand mille taosen',
};

const VALUES = new Map(
  Object.entries(SPELLINGS).flatMap(([value, words]) =>
    words.split(' ').map((word) => [word, Number(value)]),
  ),
);

const WORD = `(?:${[...VALUES.keys()].join('|')})`;
const SPELT = `${WORD}(?:[ -](?:(?:and|et)[ -])?(?!an? )${WORD})*`;
const AT_THE_START = new RegExp(`^${SPELT}(?= )`, 'i');
// After a name, these words are seldom numbers: "vis à bois", "pneu neuf", "plat à four".
const AT_THE_END = new RegExp(`(?<= )(?!an? |an?$|neuf$|four$)${SPELT}(?=(?: \\S+)?$)`, 'i');

/** A word adds to a larger one before it, and multiplies a smaller: "vingt-quatre", "quatre-vingts". */
function join(sofar, value) {
  const multiplier = value === 20 || value >= 100 ? sofar % value : 0;
  return multiplier > 0 ? sofar - multiplier + multiplier * value : sofar + value;
}

function inDigits(spelt) {
  const numbers = [];
  for (const value of fold(spelt)
    .split(/[ -]/)
    .flatMap((word) => VALUES.get(word) ?? [])) {
    // "Two four inch brushes" has two numbers.
    const isAnother = numbers.length === 0 || (value < 20 && numbers.at(-1) % 10 !== 0);
    numbers.push(isAnother ? value : join(numbers.pop(), value));
  }
  return numbers.join(' ');
}

/** "deux brouettes" gives "2 brouettes". */
export const withLeadingDigits = (text) => text.replace(AT_THE_START, inDigits);

/** "ciment deux sacs" gives "ciment 2 sacs". */
export const withClosingDigits = (text) => text.replace(AT_THE_END, inDigits);
