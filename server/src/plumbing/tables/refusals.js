import { badRequest, tooLarge } from '@lukluk/domain/api/problem';
import { MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';

/** The headings are among a sheet's first rows, and the limit on rows leaves room for those. */
export const TOP_ROWS = 30;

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
