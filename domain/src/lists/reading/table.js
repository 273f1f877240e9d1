// Reads rows that were copied from a spreadsheet, a CSV file or a table in a message.
import { MAX_ITEM_NAME_LENGTH, MAX_QUANTITY } from '../../quotes/limits.js';
import { readWholeNumber } from '../../validation/typedNumbers.js';
import { isInstruction } from './chatter.js';
import { amountIn, findColumns, isHeadingRow } from './columns.js';
import { readCount, tidyName } from './counts.js';
import { isPieceWord } from './vocabulary.js';

const SEPARATORS = ['\t', '|', ';', ','];
// A word processor puts a tab after each bullet and number.
const LIST_MARK = /^\s*(?:[^\p{L}\d\s#]|\w{1,3}[.)])\t(?=[^\t]*$)/u;

/** A quote opens a cell only where another closes it, since most are inch marks: nails 4". */
function cellsOf(row, separator) {
  const cell = new RegExp(
    `[${separator}](?: *"((?:[^"]|"")*)" *(?=[${separator}]|$)|([^${separator}]*))`,
    'g',
  );
  return [...(separator + row.replace(LIST_MARK, '')).matchAll(cell)].map(([, quoted, bare]) =>
    (quoted?.replaceAll('""', '"') ?? bare).replace(/\s+/g, ' ').trim(),
  );
}

const isFilled = (cells) =>
  cells.filter(Boolean).length > 1 && cells.every(({ length }) => length <= MAX_ITEM_NAME_LENGTH);

/** Sentences have commas too, so those must part every row alike, with a number on its own. */
function isTable(rows, separator) {
  const filled = rows.filter(isFilled);
  if (separator === '\t' || filled.length === 0) return filled.length > 0;
  if (filled.length < 2) return false;
  if (isHeadingRow(filled[0]) && filled[0].every((cell) => cell.split(' ').length <= 3))
    return true;
  const hasDecimalComma = (cells) => /\d,\d\d? ?[a-z]{1,2}\d?\b/i.test(cells.join(separator));
  return filled.every(
    (cells) =>
      cells.length === filled[0].length &&
      cells.some((cell) => /^\d+$/.test(cell)) &&
      !hasDecimalComma(cells),
  );
}

function itemIn(cells, columns) {
  const cellAt = (at) => cells[at] ?? '';
  if (!/\p{L}/u.test(cellAt(columns.name)) || isInstruction(cellAt(columns.name))) return null;
  const name = [columns.name, ...columns.details]
    .sort((a, b) => a - b)
    .map(cellAt)
    .filter(Boolean)
    .join(' ');
  const written = cellAt(columns.qty);
  if (!written) return (columns.qty === undefined && readCount(name)) || { qty: 1, name };

  const { digits = written, unit: ownUnit } = amountIn(written) ?? {};
  const unit = ownUnit || cellAt(columns.unit);
  const counted = tidyName(isPieceWord(unit) ? name : `${unit} ${name}`);
  const { value: qty } = readWholeNumber(digits);
  if (qty <= MAX_QUANTITY) return { qty, name: counted };
  // Such as 2.5 m³, which the shop reads with the name.
  const inWords = tidyName(`${digits} ${counted}`);
  return readCount(inWords) ?? { qty: 1, name: inWords };
}

/**
 * For each of `rows`: its item, null if it is a row that has none, or undefined if it is no row of a
 * table. Each row of headings starts a table of its own.
 */
export function readTable(rows) {
  const table = SEPARATORS.map((separator) => rows.map((row) => cellsOf(row, separator))).find(
    (cells, at) => isTable(cells, SEPARATORS[at]),
  );
  if (!table) return [];

  const parts = [{ body: [] }];
  for (const cells of table) {
    if (isFilled(cells) && isHeadingRow(cells)) parts.push({ headings: cells, body: [] });
    else parts.at(-1).body.push(cells);
  }
  return parts.flatMap(({ headings, body }) => {
    const isAboveHeadings = !headings && parts.length > 1;
    const columns = findColumns(body.filter(isFilled), headings);
    const items = body.map((cells) => {
      // Above a table are its title and date, or a message with items of its own.
      if (isAboveHeadings) return isFilled(cells) || !/\d/.test(cells.join()) ? null : undefined;
      if (!columns || !isFilled(cells)) return undefined;
      const item = itemIn(cells, columns);
      return item?.qty > 0 && item.name.length <= MAX_ITEM_NAME_LENGTH ? item : null;
    });
    return headings ? [null, ...items] : items;
  });
}

/** A spreadsheet puts quotes round a cell that has line breaks. This puts it on one line. */
export const withWholeRows = (text) =>
  text.replace(/(?<=^|\t)"(?:[^"\t]|""){1,600}"(?=\t|$)/gm, (cell) => cell.replaceAll('\n', ' '));
