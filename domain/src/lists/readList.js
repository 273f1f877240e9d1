// Reads a list as people write one: a message in English, French or Bislama, or spreadsheet rows.
import { MAX_ITEM_NAME_LENGTH } from '../quotes/limits.js';
import { readCount, tidyName } from './reading/counts.js';
import { readLine, splitNumbered, withoutNumbering, withPlainCharacters } from './reading/lines.js';
import { readMessage } from './reading/message.js';
import { readTable, withWholeRows } from './reading/table.js';

// Room for a hundred items in one sentence.
const LONGEST_LINE = 4000;

/** Callers refuse a longer text unread. It has room for 500 wide rows of a spreadsheet. */
export const MAX_LIST_TEXT_LENGTH = 100_000;

/**
 * A size is never taken for a quantity: "12mm ply" is one of "12mm ply".
 * @returns {{ items: { qty: number, name: string }[], skipped: string[] }} `skipped` has the lines,
 *   and parts of lines, that were taken for no item
 */
export function readList(text) {
  const rows = withWholeRows(withPlainCharacters(text))
    .split('\n')
    .flatMap(splitNumbered)
    .filter((row) => /[\p{L}\d]/u.test(row));
  const tableItems = readTable(rows);
  const lines = rows.map((row, at) =>
    tableItems[at] === undefined && row.length <= LONGEST_LINE
      ? readLine(row)
      : { written: row.trim(), text: '', item: tableItems[at] },
  );
  const read = readMessage(withoutNumbering(lines));
  return {
    items: read.flatMap(({ items }) => items),
    skipped: read.flatMap(({ skipped }) => skipped),
  };
}

/** The item in a line that is known to be one, since it was typed or put back. */
export function readItem(written) {
  const { text, written: line } = readLine(
    withPlainCharacters(written.slice(0, MAX_ITEM_NAME_LENGTH)),
  );
  const counted = readCount(text);
  return counted?.qty > 0 ? counted : { qty: 1, name: tidyName(text) || line };
}
