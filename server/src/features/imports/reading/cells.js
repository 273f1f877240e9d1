// Reads one cell as its field. A reader gives `{ value }`, `{ fault }`, or neither for no value.
import { MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NAME_LENGTH,
  PRODUCT_DEFAULTS,
  productFields,
} from '@lukluk/domain/catalog/inventory/inputs';
import { MAX_OPTION_LENGTH } from '@lukluk/domain/catalog/variants/inputs';
import { numberReader, priceReader } from '@lukluk/domain/imports/numbers';
import { CELL_FIELDS, OPTION_FIELDS } from '@lukluk/domain/imports/priceLists';
import { MAX_AMOUNT_VT } from '@lukluk/domain/money/amounts';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { fault, NUMBER_FAULTS, text } from '@lukluk/domain/validation/fields';
import memoize from 'lodash/memoize.js';
import { namesInPath } from '../categoryPaths.js';
import { asCode, asOneLine, asParagraphs } from './text.js';
import {
  isInStock,
  isNotCounted,
  isOnRequest,
  isSoldOut,
  isSpreadsheetError,
  saysNothing,
  yesOrNo,
} from './words.js';

const PER_UNIT = / ?(?:\/ ?| per | par | (?=ea(?:ch)?$))(\p{L}{1,12}[23²³]?)$/iu;
const PIECES = / ?(\+|pcs?|pi[eè]ces?|ea|each|unit[eé]?s?)$/i;

const failing = (code, message, more) => ({ fault: { code, message, ...more } });

const badNumber = (code) =>
  code === 'too_big'
    ? failing(code, 'is too large', { max: MAX_AMOUNT_VT })
    : failing(code, NUMBER_FAULTS[code]);

function checked(schema, input) {
  if (input === '') return {};
  const { data, error } = schema.safeParse(input);
  return error ? { fault: fieldFaults(error).input } : { value: data ?? undefined };
}

const categoryPath = text(2 * MAX_CATEGORY_DEPTH * MAX_CATEGORY_NAME_LENGTH).refine(
  (path) => namesInPath(path).every((name) => name.length <= MAX_CATEGORY_NAME_LENGTH),
  fault('too_long', 'has a name that is too long', { max: MAX_CATEGORY_NAME_LENGTH }),
);

function readFlag(cell) {
  const value = yesOrNo(cell);
  return value === undefined ? failing('not_yes_or_no', 'must be yes or no') : { value };
}

/** Under "Inactive", the word "inactive" is a yes. */
function readHidden(cell) {
  const isState = cell.length > 'false'.length;
  const read = readFlag(cell);
  return isState && !read.fault ? { value: !read.value } : read;
}

function readAvailability(cell) {
  if (isInStock(cell) || isSoldOut(cell)) return { value: isInStock(cell) };
  return /backorder/i.test(cell) ? { value: true } : readFlag(cell);
}

function priceCells(column) {
  const readPrice = priceReader(column);
  return (cell, number) => {
    if (isOnRequest(cell)) return { value: null };
    const read = readPrice(number ?? cell.replace(PER_UNIT, ''));
    return read.fault ? badNumber(read.fault) : { ...read, unit: PER_UNIT.exec(cell)?.[1] };
  };
}

function stockCells(column, prices) {
  // A till that writes every price as 890.00 means twelve by 12.000, and a French one by 12,000.
  const amounts = prices.filter((price) => /\d/.test(price));
  const haveDecimals = amounts.every((price) => /[.,]\d\d(\d\d)?$/.test(price));
  const readCount = numberReader(column, {
    decimalMark: haveDecimals && amounts[0]?.match(/[.,]/g).at(-1),
  });
  return (cell, number) => {
    if (isNotCounted(cell)) return { value: null };
    if (isSoldOut(cell)) return { value: 0 };
    if (isInStock(cell)) return { isInStock: true };
    if (saysNothing(cell)) return {};
    const { value, fault: code } = readCount(number ?? cell.replace(PIECES, ''));
    return code ? badNumber(code) : checked(productFields.stock, Math.max(0, Math.floor(value)));
  };
}

/**
 * The reader of each field, which takes a cell's text and any number that it holds. `prices` and
 * `stocks` are the texts of those columns. Text that `isExact` is not tidied.
 */
export function cellReaders({ prices, stocks, isExact }) {
  const textOf =
    (schema, tidy = asOneLine) =>
    (cell) => {
      if (isExact) return checked(schema, cell);
      return isSpreadsheetError(cell)
        ? failing('spreadsheet_error', 'is an error of the spreadsheet')
        : checked(schema, tidy(cell));
    };
  const name = textOf(productFields.nameEn);
  const description = textOf(productFields.descEn, asParagraphs);
  // These come again on row after row.
  const category = memoize(textOf(categoryPath));
  const option = memoize(textOf(text(MAX_OPTION_LENGTH)));
  const usualReader = (field) =>
    typeof PRODUCT_DEFAULTS[field] === 'boolean' ? readFlag : textOf(productFields[field]);
  return {
    ...Object.fromEntries(CELL_FIELDS.map((field) => [field, usualReader(field)])),
    sku: textOf(productFields.sku, asCode),
    descEn: description,
    descFr: description,
    priceVt: priceCells(prices),
    stock: stockCells(stocks, prices),
    inStock: readAvailability,
    counted: readFlag,
    unit: memoize(textOf(productFields.unit)),
    categoryEn: category,
    categoryFr: category,
    subcategory: category,
    subsubcategory: category,
    hidden: readHidden,
    group: textOf(text(MAX_NAME_LENGTH), asCode),
    groupEn: name,
    groupFr: name,
    ...Object.fromEntries(OPTION_FIELDS.flatMap(Object.values).map((field) => [field, option])),
  };
}
