// Cuts pasted text into lines, and takes off what a chat or a word processor puts around them.

/**
 * @typedef {object} Line
 * @property {string} written as it was pasted
 * @property {string} text without its bullet, number, time stamp or emoji
 * @property {boolean} isListed whether it had a bullet or a number
 * @property {boolean} isStressed whether it was set off like a title: *Roof*, --- Roof ---
 * @property {?object} [item] for a row of a table, which has no `text` left to read
 */

const INVISIBLE = /(?![\t\n\r])[\p{Cc}\p{Cf}\p{Cs}]|\ufe0f/gu;
const EMOJI = /[\u{1f000}-\u{1faff}\u2600-\u27bf]/gu;
const TIME_STAMP =
  /^(?:\[[\d/.,: -]{5,}(?:[ap]m)?[\d/., ]*\]|[\d/.]{6,10},? [\d:]{4,8}(?: ?[ap]m)? -) [^:]{1,40}: /i;
const STRESS = /^(?:([*_]{1,2})([^*_]+)\1:?|[=*_~-]{2,} ?([^=*_~-]+?) ?[=*_~-]{2,}|#+ (.+))$/;
const BULLET =
  /^(?:(?:[-–—*+>•·●○◦▪■□▸►‣→\uf0b7]|[\u2600-\u27bf\u{1f000}-\u{1faff}]|\[[ x]?\]|\d\u20e3|\(?[a-z]\)|[a-z]\. ) ?)+/iu;
const NUMBERING = /^(?:#\d{1,3}[.:)]? |\d{1,3} ?(?:\.?\)|\.-|\.(?!\d)|\/ ) ?)/;
// These may as well be quantities, unless they count up from line to line.
const DOUBTFUL_NUMBERING =
  /^(?:\((\d{1,3})\) ?|(\d{1,3})(?: ?[:,–—-] ?(?!\d+\/)| (?=\d+ ?\p{L})))/u;

export const withPlainCharacters = (text) =>
  text
    .normalize()
    .replace(/\r\n?|[\v\u2028\u2029]/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[^\S\t\n]/g, ' ')
    .replace(/[“”″]|''/g, '"')
    .replace(/[‘’′]/g, "'");

/** A numbered list that has lost its line breaks gets them back: "1. cement 2. sand". */
export const splitNumbered = (row) =>
  /(?:^| )1[.)] .* 2[.)] /.test(row) ? row.split(/ (?=\d{1,3}[.)] )/) : row;

/** @returns {Line} */
export function readLine(written) {
  const message = written.replace(/\s+/g, ' ').trim().replace(TIME_STAMP, '');
  const stressed = STRESS.exec(message)?.slice(2).find(Boolean);
  const marked = stressed ?? message;
  const text = marked.replace(BULLET, '').replace(NUMBERING, '');
  return {
    written: written.trim(),
    text: text
      .replace(EMOJI, '')
      .replace(/(?<!\S)\*+(\S[^*]*)\*+(?!\w)/g, '$1')
      .trim(),
    isListed: text !== marked,
    isStressed: Boolean(stressed),
  };
}

/** The lines without the numbers that count them: "1 - cement", "2 - sand", "3 - nails". */
export function withoutNumbering(lines) {
  const numbered = lines.filter(({ text, isListed }) => !isListed && DOUBTFUL_NUMBERING.test(text));
  const numbers = numbered.map(({ text }) => Number(/\d+/.exec(text)[0]));
  const countsUp =
    numbers[1] === 2 &&
    numbers.every((number, at) => number === 1 || number === numbers[at - 1] + 1);
  const counted = new Set(countsUp ? numbered : []);
  return lines.map((line) =>
    counted.has(line)
      ? { ...line, text: line.text.replace(DOUBTFUL_NUMBERING, ''), isListed: true }
      : line,
  );
}
