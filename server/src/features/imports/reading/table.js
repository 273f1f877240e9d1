// Finds the headings of a sheet, and lines its rows up under them.
import { amount } from '@lukluk/domain/validation/fields';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import { TOP_ROWS } from '../../../plumbing/tables/refusals.js';
import { headingKey, readHeading } from './headings.js';

/**
 * @typedef {object} Table
 * @property {{ row: number, cells: string[] }} header
 * @property {number} likeness how surely the header is one: the kinds of heading in it, and a fraction
 * @property {number[]} hiddenColumns
 * @property {object[]} rows the sheet's others. One may also be `isAbove` the header, `isHeadings`
 *   again, or `isShifted` to the wrong columns.
 */

const kindOf = (cell) => readHeading(cell)?.kind;
const kindsIn = (cells) => new Set(cells.flatMap((cell) => kindOf(cell) ?? []));

/** A product may well be "active", or sold by the "unit". */
const looksLikeProduct = (cells) =>
  cells.some((cell) => amount.safeParse(cell).success) &&
  !cells.some((cell) => ['sku', 'name', 'desc', 'priceVt'].includes(kindOf(cell)));

/** Known headings count most. Where none is known, the first of the fullest rows wins. */
function likenessToHeader({ cells, isHidden }) {
  const filled = cells.filter(Boolean).length;
  if (filled < 2 || isHidden) return 0;
  return (looksLikeProduct(cells) ? 0 : kindsIn(cells).size) + filled / (filled + 1);
}

/** A list that starts with its first product gets blank headings. */
const headerAt = ({ row, cells }) =>
  looksLikeProduct(cells) ? { row: row - 1, cells: cells.map(() => '') } : { row, cells };

/** A printed report repeats its headings on every page, and a second table has its own. */
function isHeadingsAgain(cells, header) {
  if (isEqual(cells, header.cells)) return true;
  if (cells.some((cell) => /^\d/.test(cell))) return false;
  const kinds = kindsIn(cells);
  return kinds.size > 1 && kinds.has('priceVt');
}

/** For each of the header's columns, its place under later headings. Null if they are the same. */
function placesUnder(headings, header) {
  const meaning = (cell) => readHeading(cell) && `${kindOf(cell)} ${readHeading(cell).hasVat}`;
  const placeBy = (key, cell) =>
    headings.findIndex((other) => key(cell) && key(other) === key(cell));
  const places = header.cells.map((cell, column) => {
    if (headingKey(cell) === headingKey(headings[column] ?? '')) return column;
    const place = [headingKey, meaning].map((key) => placeBy(key, cell)).find((at) => at >= 0);
    // A second line of headings may have some only.
    return place ?? (headings[column] ? -1 : column);
  });
  return places.every((place, column) => place === column) ? null : places;
}

function lineUp(rows, header) {
  let places = null;
  for (const row of rows) {
    if (isHeadingsAgain(row.cells, header)) {
      row.isHeadings = true;
      places = placesUnder(row.cells, header);
    } else if (places) {
      row.cells = places.map((place) => row.cells[place] ?? '');
      row.numbers &&= places.map((place) => row.numbers[place]);
    }
  }
}

/** Marks rows whose cells may be under the wrong headings, as after an unquoted 1,250. */
function markShifted(rows, width) {
  // Some tills end every row but the headings with a separator.
  const paddedWidth = min(rows.map(({ cells }) => cells.length).filter((count) => count >= width));
  const isPadding = (cells) => cells.length === paddedWidth && !cells.slice(width).some(Boolean);
  for (const row of rows) {
    const { cells, hasStrayQuote } = row;
    if (cells.length > width ? !isPadding(cells) : hasStrayQuote && cells.length < width) {
      row.isShifted = true;
    }
  }
}

/** @returns {Table} */
export function findTable({ rows: all, hiddenColumns }) {
  const best = maxBy(all.slice(0, TOP_ROWS), likenessToHeader) ?? { row: 1, cells: [] };
  const header = headerAt(best);
  const rows = all.filter(({ cells }) => cells !== header.cells);
  const body = rows.filter(({ row }) => row > header.row);
  for (const row of rows.slice(0, rows.length - body.length)) row.isAbove = true;
  lineUp(body, header);
  markShifted(body, header.cells.length);
  return { header, likeness: likenessToHeader(best), hiddenColumns, rows };
}

export const isBodyRow = ({ isAbove, isHeadings, isHidden }) =>
  !(isAbove || isHeadings || isHidden);

/** The cells under a heading, without the blank ones. */
export function cellsUnder({ rows }, column) {
  const found = [];
  for (const row of rows) if (row.cells[column] && isBodyRow(row)) found.push(row.cells[column]);
  return found;
}
