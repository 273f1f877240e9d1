import { tooLarge } from '@lukluk/domain/api/problem';
import truncate from 'lodash/truncate.js';

export const takesTooLong = () =>
  tooLarge('takes_too_long', 'The file takes too long to work through. Split it in two.');

const ROW_MESSAGES = {
  no_key_column: () => 'No column is known to hold the SKU or the name. Choose the columns.',
  no_price_column: () => 'No column is known to hold the price. Choose the columns.',
  likely_price: ({ value }) => `"${value}" may be the price. Choose the columns.`,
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
  ambiguous_sku: () => 'Several products have this SKU but for its zeros. Write it in full.',
  not_grouped: ({ max }) =>
    `It is not grouped: a group has up to ${max} variants, each with its own value of every option.`,
  path_too_deep: ({ max }) => `Categories go at most ${max} levels deep.`,
  too_many_categories: ({ max }) => `A shop can have ${max} categories.`,
};

/** A cell as a report quotes it. A report may be stored, so a NUL cannot stay. */
export const excerpt = (text) =>
  truncate(text, { length: 60, omission: '…' }).replaceAll('\0', '\ufffd').toWellFormed();

/** Why one row is refused. */
export const rowFault = (code, details) => ({
  code,
  message: ROW_MESSAGES[code](details),
  ...details,
});
