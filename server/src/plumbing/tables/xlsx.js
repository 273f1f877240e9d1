import { MEGABYTE } from '@lukluk/domain/api/uploads';
import { MAX_IMPORT_COLUMNS } from '@lukluk/domain/imports/priceLists';
import { read, utils } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import attempt from 'lodash/attempt.js';
import { unpacksTooLarge, unreadableFile } from './refusals.js';

export const MAX_UNPACKED_MEGABYTES = 150;

// Excel shows 15 digits, so that its 1149.9999999999998 is 1150 to whoever made the file.
const SHOWN_DIGITS = 15;

export const isZip = (bytes) => Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

/** The archive without its pictures, and unpacked by fflate, which gives no more than is listed. */
function unpackedWithinLimit(bytes) {
  let total = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (name.startsWith('xl/media/')) return false;
      total += Math.max(size, originalSize);
      if (total > MAX_UNPACKED_MEGABYTES * MEGABYTE) throw unpacksTooLarge();
      return true;
    },
  });
  if (!parts['xl/workbook.xml']) throw unreadableFile();
  return Buffer.from(zipSync(parts, { level: 0 }).buffer);
}

/** Not a date, a time or a percentage. Quoted, escaped and bracketed parts of a format are labels. */
const isPlainFormat = (format) => !/[dmyhs%]/i.test(format.replace(/"[^"]*"|[\\_*].|\[.*?]/g, ''));

const digitsOf = (text) => text.replace(/\D/g, '');

/** A cell's `text`, and its `number` if it is a plain one. */
function readCell(cell) {
  const { t: type, v: value, z: format = 'General', f: formula } = cell;
  // SheetJS has no value for the newest errors, such as #SPILL!.
  if (type === 'e') return { text: value === undefined ? '#VALUE!' : utils.format_cell(cell) };
  // A program that writes formulas may leave it to Excel to work them out.
  if (type === 'z' || value === undefined) return { text: formula ? `=${formula}` : '' };
  if (type !== 'n') return { text: String(value).replace(/\r\n?/g, '\n').trim() };

  const number = Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS));
  const held = String(number);
  if (format === 'General') return { text: held, number };
  const shown = utils.format_cell(cell).trim();
  if (!isPlainFormat(format)) return { text: shown };
  const isFraction = format.includes('?/');
  const showsAll = !/E[+-]/.test(shown) && digitsOf(shown).includes(digitsOf(held));
  return { text: showsAll || isFraction ? shown : held, number };
}

/** A cell merged down several rows is shown beside each of them. */
function fillMerged(grid, merges) {
  for (const { s: first, e: last } of merges) {
    for (const cells of grid.slice(first.r + 1, last.r + 1).filter(Boolean)) {
      cells[first.c] = grid[first.r]?.[first.c];
    }
  }
}

function rowsOf({ '!data': grid = [], '!merges': merges = [], '!rows': looks = [] }) {
  fillMerged(grid, merges);
  const spanning = new Set(
    merges.flatMap(({ s: first, e: last }) => (last.c > first.c ? first.r : [])),
  );
  const rows = grid.flatMap((stored, at) => {
    const row = { row: at + 1, cells: [], numbers: [], isHidden: Boolean(looks[at]?.hidden) };
    if (spanning.has(at)) row.spansColumns = true;
    stored.slice(0, MAX_IMPORT_COLUMNS).forEach((cell, column) => {
      const { text, number } = cell ? readCell(cell) : {};
      if (text) row.cells[column] = text;
      if (number !== undefined) row.numbers[column] = number;
    });
    return row.cells.length > 0 ? row : [];
  });
  const length = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  for (const row of rows) row.cells = Array.from({ length }, (_, at) => row.cells[at] ?? '');
  return rows;
}

export function readWorkbook(bytes) {
  // Hidden rows and columns come only with the styles.
  const options = { dense: true, cellStyles: true, cellNF: true, cellText: false, cellHTML: false };
  const book = attempt(() => read(unpackedWithinLimit(bytes), options));
  if (book.code === 'unpacks_too_large') throw book;
  const isWhole = book.SheetNames?.every((name) => book.Sheets[name]);
  if (!isWhole) throw unreadableFile();

  const sheets = book.SheetNames.map((name, at) => ({
    name,
    isHidden: book.Workbook.Sheets[at].Hidden > 0,
    hiddenColumns: (book.Sheets[name]['!cols'] ?? []).flatMap(({ hidden }, column) =>
      hidden ? column : [],
    ),
    rows: book.Sheets[name]['!type'] === 'chart' ? [] : rowsOf(book.Sheets[name]),
  }));
  return { sheets, encoding: null };
}
