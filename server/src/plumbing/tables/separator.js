import countBy from 'lodash/countBy.js';
import maxBy from 'lodash/maxBy.js';
import { TOP_ROWS } from './refusals.js';

// A tie goes to the one that is least likely to be part of a cell.
const SEPARATORS = ['\t', ';', '|', ','];
const DECLARED = /^"?sep=([\t;|,])/i;

const mostHeadingsInALine = (lines, separator, isHeading) =>
  Math.max(
    0,
    ...lines
      .filter((line) => line.includes(separator))
      .map((line) => line.split(separator).filter(isHeading).length),
  );

function mostLinesAlike(lines, separator) {
  const widths = lines.map((line) => line.replace(/"[^"]*"/g, '').split(separator).length);
  return Math.max(0, ...Object.values(countBy(widths.filter((width) => width > 1))));
}

/** The separator that parts the headings or, with none, cuts the most lines to one width. */
export function separatorOf(start, isHeading = () => false) {
  const lines = start
    .split(/[\r\n]+/)
    .filter((line) => /[^\s,;|]/.test(line))
    .slice(0, TOP_ROWS);
  const fit = (separator) =>
    TOP_ROWS * mostHeadingsInALine(lines, separator, isHeading) + mostLinesAlike(lines, separator);
  return DECLARED.exec(start)?.[1] ?? maxBy(SEPARATORS, fit);
}
