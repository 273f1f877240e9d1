// A sheet has `firstRows(limit)`, which gives rows that are not blank as `{ row, cells }`:
// the number that a spreadsheet shows beside the row, and the text of each cell.
import { MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';
import { amount } from '@lukluk/domain/validation/fields';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import { emptyFile, tooManyRows, unclosedQuote } from '../refusals.js';
import { csvSheets } from './csv.js';
import { readHeading } from './headings.js';
import { isZip, xlsxSheets } from './xlsx.js';

const ROWS_SEARCHED = 30;

/** Known headings count most. Where none is known, the first of the fullest rows wins. */
function likenessToHeader({ cells }) {
  const kinds = new Set(cells.flatMap((cell) => readHeading(cell)?.kind ?? []));
  const filled = cells.filter(Boolean).length;
  return filled > 1 ? kinds.size + filled / (filled + 1) : 0;
}

/** A list that starts with its first product gets blank headings. */
function headerAt({ row, cells }) {
  const isProduct =
    !cells.some(readHeading) && cells.some((cell) => amount.safeParse(cell).success);
  return isProduct ? { row: row - 1, cells: cells.map(() => '') } : { row, cells };
}

/** Marks rows whose cells may be under the wrong headings, as after an unquoted 1,250. */
function markShifted(rows, width) {
  // Some tills end every row but the headings with a separator.
  const paddedWidth = min(rows.map(({ cells }) => cells.length).filter((count) => count >= width));
  const isPadding = (cells) => cells.length === paddedWidth && !cells.slice(width).some(Boolean);
  return rows.map(({ row, cells, hasStrayQuote }) => ({
    row,
    cells,
    isShifted: cells.length > width ? !isPadding(cells) : hasStrayQuote && cells.length < width,
  }));
}

/** Finds the table of products in a file, past any title and on whichever sheet it is. */
export async function readTable(bytes) {
  if (bytes.length === 0) throw emptyFile();
  const sheets = isZip(bytes) ? await xlsxSheets(bytes) : csvSheets(bytes);
  const topRows = sheets.flatMap((sheet) =>
    sheet.firstRows(ROWS_SEARCHED).map((row) => ({ ...row, sheet })),
  );
  const best = maxBy(topRows, likenessToHeader);
  if (!best) throw emptyFile();

  const header = headerAt(best);
  const rows = best.sheet.firstRows(ROWS_SEARCHED + MAX_IMPORT_ROWS + 1);
  const runOn = rows.find(({ cells, hasStrayQuote }) => hasStrayQuote && /\n/.test(cells.join()));
  if (runOn) throw unclosedQuote(runOn.row);

  const body = rows.filter(({ row }) => row > header.row);
  if (body.length > MAX_IMPORT_ROWS) throw tooManyRows();
  // A printed report repeats its headings on every page.
  const products = body.filter(({ cells }) => !isEqual(cells, header.cells));
  return { header, rows: markShifted(products, header.cells.length) };
}
