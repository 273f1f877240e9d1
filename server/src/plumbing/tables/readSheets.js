// From the bytes of a CSV file or a workbook to rows of cells. Run it in a worker thread.
import { readCsv } from './csv.js';
import { emptyFile } from './refusals.js';
import { isZip, readWorkbook } from './xlsx.js';

/**
 * @typedef {object} Row one that is not blank
 * @property {number} row the number that a spreadsheet shows beside it
 * @property {string[]} cells as they are shown, trimmed
 * @property {number[]} [numbers] by column, what a workbook's cells of plain numbers hold
 * @property {boolean} [isHidden]
 * @property {boolean} [spansColumns] it has a cell that is merged across some
 * @property {boolean} [hasStrayQuote] a quotation mark may have swallowed a separator
 *
 * @typedef {object} Sheet
 * @property {string} name empty for a CSV file
 * @property {boolean} isHidden
 * @property {number[]} hiddenColumns
 * @property {Row[]} rows
 */

/**
 * @param {Uint8Array} bytes
 * @param {object} [options] all are for text
 * @param {string} [options.encoding] one of ENCODINGS, where the user has chosen it
 * @param {string[]} [options.codePages] what the file may be in besides Unicode: Western, unless given
 * @param {(cell: string) => *} [options.isHeading] a row of headings tells the separator for sure
 * @returns {Promise<{ sheets: Sheet[], encoding: string | null }>}
 */
export async function readSheets(bytes, options = {}) {
  if (bytes.length === 0) throw emptyFile();
  const file = isZip(bytes) ? readWorkbook(bytes) : await readCsv(bytes, options);
  if (file.sheets.every(({ rows }) => rows.length === 0)) throw emptyFile();
  return file;
}
