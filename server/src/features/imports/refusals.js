import { badRequest, tooLarge } from '@lukluk/domain/api/problem';
import { MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';
import truncate from 'lodash/truncate.js';

export const unreadableFile = () =>
  badRequest(
    'unreadable_file',
    'The file cannot be read. Save it as .xlsx or CSV, with no password.',
  );

export const emptyFile = () => badRequest('empty_file', 'The file has no rows.');

export const unclosedQuote = (row) =>
  badRequest('unclosed_quote', `Row ${row} opens a quotation mark and does not close it.`, { row });

export const tooManyRows = () =>
  tooLarge('too_many_rows', `The file has over ${MAX_IMPORT_ROWS} rows.`, { max: MAX_IMPORT_ROWS });

export const unpacksTooLarge = () =>
  tooLarge('unpacks_too_large', 'The spreadsheet is too large once unpacked. Save it as CSV.');

export const takesTooLong = () =>
  tooLarge('takes_too_long', 'The file takes too long to work through. Split it in two.');

const ROW_MESSAGES = {
  no_key_column: () => 'No column is known to hold the SKU or the name. Choose the columns.',
  several_prices: () => 'Several columns could hold the price. Choose the columns.',
  other_vat_mode: ({ value }) =>
    `"${value}" is not how this shop enters VAT. Change that setting, or choose the columns.`,
  shifted_cells: () =>
    'The cells do not line up with the headings. Look for a stray separator or quotation mark.',
  rounded_sku: ({ value }) => `A spreadsheet has rounded the SKU to ${value}. Format it as text.`,
  name_missing: () => 'A new product needs a name.',
  price_missing: () => 'A new product needs a price.',
  total_row: () => 'This looks like a total. If it is a product, give it a SKU and a name.',
  conflicting_rows: ({ otherRow }) =>
    `Row ${otherRow} has the same SKU or name, with other values.`,
  ambiguous_name: () => 'Several products have this name. Give each its own SKU.',
  path_too_deep: ({ max }) => `Categories go at most ${max} levels deep.`,
  too_many_categories: ({ max }) => `A shop can have ${max} categories.`,
};

export const excerpt = (text) => truncate(text, { length: 60, omission: '…' });

/** Why one row is refused. */
export const rowFault = (code, details) => ({
  code,
  message: ROW_MESSAGES[code](details),
  ...details,
});
