// Reads a table's rows. A blank cell gives no value, which is why it never erases one.
import mapValues from 'lodash/mapValues.js';
import { joinPath } from '../categoryPaths.js';
import { textOfCell } from '../formulas.js';
import { mainName } from '../planning/keys.js';
import { excerpt, rowFault } from '../refusals.js';
import { isTotal } from '../totalRows.js';
import { cellReaders } from './cells.js';
import { headingOf } from './headings.js';
import { columnsInAnyLanguage, fieldIn, kindOfField, languageOf } from './languages.js';
import { findSections } from './sections.js';
import { cellsUnder } from './table.js';
import { gatherVariants } from './variants.js';
import { isTick } from './words.js';

/**
 * @typedef {object} Entry what one row says of a product
 * @property {Source} source
 * @property {number} row
 * @property {object} values by field, those that could be read
 * @property {object} [ifNew] values that only a new product takes
 * @property {string} [section] the path that its sheet and section give it
 * @property {import('./variants.js').Variant} [variant]
 * @property {boolean} [isInStock] though the row gives no count
 * @property {boolean} [isRounded] its price
 * @property {object} [fault] why it is refused
 * @property {object} [warning] about a cell that is passed over
 *
 * @typedef {object} Source what the entries of one table share
 * @property {string} [sheet]
 * @property {string} language
 * @property {object} inAnyLanguage has the kinds of text whose language the file does not state
 * @property {boolean} isExport
 */

// A row is worth having without these.
const DISPENSABLE = ['stock', 'inStock', 'counted', 'unit', 'featured'];

// A web shop gives each further picture a row, with only the product's handle.
const hasProduct = (texts) => Object.keys(texts).some((field) => field !== 'group');

function cellFault(fault, field, cell) {
  const value = excerpt(cell);
  const heading = headingOf('en', field);
  return { ...fault, field, value, message: `${heading} "${value}": ${fault.message}.` };
}

/** Returns a function that gives a row's `texts` by field, as the file's program means them. */
function textsReader(table) {
  const { fields, program } = table;
  const used = fields.flatMap((field, column) => (field ? { field, column } : []));
  const fieldsByKind = Object.fromEntries(used.map(({ field }) => [kindOfField(field), field]));
  return ({ cells }) => {
    const texts = {};
    for (const { field, column } of used) {
      if (cells[column]) texts[field] = textOfCell(cells[column]).trim();
    }
    if (!program.mend || !hasProduct(texts)) return { texts };

    const { role, ...mended } = program.mend(
      mapValues(fieldsByKind, (field) => texts[field]),
      mapValues(program.helpers, (column) => (column < 0 ? undefined : (cells[column] ?? ''))),
    );
    for (const [kind, text] of Object.entries(mended)) {
      const field = fieldsByKind[kind] ?? fieldIn(languageOf(table), kind);
      if (!table.switchedOff.includes(kind)) texts[field] = text;
    }
    return { texts, role };
  };
}

/** Puts what other programs spread over several columns into the product's own fields. */
function combine(read, language) {
  const { subcategory, subsubcategory, hidden, counted, inStock, ...values } = read;
  if (subcategory || subsubcategory) {
    const given = ['categoryEn', 'categoryFr'].filter((field) => values[field]);
    for (const field of given.length > 0 ? given : [fieldIn(language, 'category')]) {
      values[field] = joinPath([...new Set([values[field], subcategory, subsubcategory])]);
    }
  }
  if (hidden !== undefined) values.visible = !hidden && values.visible !== false;
  if (inStock === false && values.stock === undefined) values.stock = 0;
  if (counted === false) values.stock = null;
  return values;
}

function readEntry({ row, numbers, isShifted }, texts, { readers, source, fields, ifNew }) {
  const entry = { source, row, values: {}, ifNew };
  if (isShifted) entry.fault = rowFault('shifted_cells');
  for (const [field, text] of Object.entries(texts)) {
    if (!text) continue;
    const { value, fault, unit, ...marks } = readers[field](text, numbers?.[fields.indexOf(field)]);
    if (fault)
      entry[DISPENSABLE.includes(field) ? 'warning' : 'fault'] ??= cellFault(fault, field, text);
    if (value !== undefined) entry.values[field] = value;
    if (unit) entry.values.unit ??= unit;
    Object.assign(entry, marks);
  }
  if (entry.values.inStock) entry.isInStock = true;
  entry.values = combine(entry.values, source.language);
  return entry;
}

/** In a column of nothing but ticks, a new product that has none is meant to be hidden. */
function isTicked(table) {
  const marks = cellsUnder(table, table.fields.indexOf('visible'));
  return marks.length > 0 && marks.every(isTick);
}

function readingOf(table, textsOf) {
  const { fields, program, rows } = table;
  const typed = { priceVt: [], stock: [] };
  for (const row of rows.filter(({ isAbove }) => !isAbove)) {
    const { texts } = textsOf(row);
    for (const [field, column] of Object.entries(typed)) {
      const isTyped = texts[field] && row.numbers?.[fields.indexOf(field)] === undefined;
      if (isTyped) column.push(texts[field]);
    }
  }
  const isExport = Boolean(program.isOurs);
  return {
    fields,
    readers: cellReaders({ prices: typed.priceVt, stocks: typed.stock, isExact: isExport }),
    ifNew: isTicked(table) ? { visible: false } : undefined,
    source: {
      sheet: table.nameInReport,
      language: languageOf(table),
      inAnyLanguage: columnsInAnyLanguage(table),
      isExport,
    },
  };
}

const isOnlyATotal = (entry, known) =>
  isTotal(entry) && !known.isProduct(entry.values.sku ?? mainName(entry.values));

function whySkipped(row, sections) {
  if (row.isHeadings) return 'headings';
  if (row.isHidden) return 'hidden';
  return sections.roles.get(row) ?? (row.isAbove ? 'above_headings' : undefined);
}

/**
 * A table's `entries`, and its `skipped` rows, each with its `reason`. The entries of hidden rows
 * are `unread`: they only show that the file still has their products.
 */
export function readEntries(table, { known, sheetPath, skipTotals, includeRows = [] }) {
  const textsOf = textsReader(table);
  const reading = readingOf(table, textsOf);
  const sections = findSections(table, known);
  const [entries, unread, skipped] = [[], [], []];
  const roles = new Map();

  for (const row of table.rows) {
    const { texts, role } = textsOf(row);
    const entry = readEntry(row, texts, reading);
    if (role) roles.set(entry, role);
    if (role?.ifNew) entry.ifNew = { ...entry.ifNew, ...role.ifNew };
    // What was taken for a heading has no price.
    if (sections.roles.has(row)) entry.ifNew = { ...entry.ifNew, priceVt: null };
    const sectionPath = includeRows.includes('section') ? undefined : sections.paths.get(row);
    if (sectionPath || sheetPath.length > 0)
      entry.section = joinPath([...new Set([...sheetPath, ...(sectionPath ?? [])])]);

    const reason = [
      whySkipped(row, sections),
      role?.parentOf && 'parent',
      skipTotals && isOnlyATotal(entry, known) && 'total',
      !row.isShifted && !hasProduct(texts) && 'no_product',
    ].find((one) => one && !includeRows.includes(one));
    if (reason === 'hidden') unread.push(entry);
    if (reason) skipped.push({ source: reading.source, row: row.row, cells: row.cells, reason });
    else entries.push(entry);
  }
  gatherVariants(entries, roles, table);
  return { entries, unread, skipped };
}
