// An entry is one row of a price list, as `{ row, values }` or `{ row, fault }`.
// A blank cell gives no value, which is why it never erases one.
import { MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import { MAX_CATEGORY_NAME_LENGTH, productFields } from '@lukluk/domain/catalog/inventory/inputs';
import { fold } from '@lukluk/domain/text/fold';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { fault, text } from '@lukluk/domain/validation/fields';
import { z } from 'zod/v3';
import { stringsIn } from '../../../plumbing/strings.js';
import { namesInPath } from '../categoryPaths.js';
import { plainText } from '../formulas.js';
import { excerpt, rowFault } from '../refusals.js';

const TICKS = ['x', '✓', '✔'];
const YES = [
  ...TICKS,
  'yes',
  'y',
  'true',
  'on',
  'visible',
  'active',
  'oui',
  'o',
  'vrai',
  'actif',
  '1',
];
const NO = [
  'no',
  'n',
  'false',
  'off',
  'hidden',
  'inactive',
  'non',
  'faux',
  'masque',
  'inactif',
  '0',
];

// What Excel saves of a barcode that it took for a number: 9.31007E+12.
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;

// How an export spells a price on request and a stock that is not counted.
const UNSTATED = LANGUAGES.map((language) =>
  stringsIn(language, 'exports')('unstated', { returnObjects: true }),
);
const isUnstated = (field, cell) =>
  UNSTATED.some((words) => field in words && fold(words[field]) === fold(cell));

const yesOrNo = z
  .string()
  .transform(fold)
  .refine(
    (word) => YES.includes(word) || NO.includes(word),
    fault('not_yes_or_no', 'must be yes or no'),
  )
  .transform((word) => YES.includes(word));

const categoryPath = text(2 * MAX_CATEGORY_DEPTH * MAX_CATEGORY_NAME_LENGTH).refine(
  (path) => namesInPath(path).every((name) => name.length <= MAX_CATEGORY_NAME_LENGTH),
  fault('too_long', 'has a name that is too long', { max: MAX_CATEGORY_NAME_LENGTH }),
);

const rowValues = z
  .object({
    ...productFields,
    visible: yesOrNo,
    categoryEn: categoryPath,
    categoryFr: categoryPath,
  })
  .partial();

function cellFault(error, given) {
  const [[field, found]] = Object.entries(fieldFaults(error));
  const value = excerpt(given[field]);
  const heading = stringsIn('en', 'exports')(`headings.${field}`);
  return { ...found, field, value, message: `${heading} "${value}": ${found.message}.` };
}

function readEntry({ row, cells, isShifted }, fields) {
  if (isShifted) return { row, fault: rowFault('shifted_cells') };
  const given = {};
  fields.forEach((field, column) => {
    const cell = field && plainText(cells[column] ?? '').trim();
    if (cell) given[field] = isUnstated(field, cell) ? null : cell;
  });
  if (ROUNDED_NUMBER.test(given.sku)) {
    return { row, fault: rowFault('rounded_sku', { value: excerpt(given.sku) }) };
  }
  const { data, error } = rowValues.safeParse(given);
  return error ? { row, fault: cellFault(error, given) } : { row, values: data };
}

/** The entries of a table's rows, given the field of each column. */
export const readEntries = (rows, fields) =>
  rows
    .map((row) => readEntry(row, fields))
    .filter((entry) => entry.fault || Object.keys(entry.values).length > 0);

/** In a column of nothing but ticks, a new product that has none is meant to be hidden. */
export function isVisibleByDefault(rows, fields) {
  const column = fields.indexOf('visible');
  const marks = rows.map(({ cells }) => cells[column]).filter(Boolean);
  return marks.length === 0 || !marks.every((mark) => TICKS.includes(fold(mark)));
}
