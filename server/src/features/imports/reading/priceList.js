// Decides which of a file's sheets are read, and what each of their columns holds.
import { MAX_IMPORT_ROWS } from '@lukluk/domain/imports/priceLists';
import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { readSheets } from '../../../plumbing/tables/readSheets.js';
import { tooManyRows } from '../../../plumbing/tables/refusals.js';
import { earlierEncoding, headingsKey } from '../earlierChoices.js';
import { rowFault } from '../refusals.js';
import { recogniseColumns } from './columns.js';
import { readHeading } from './headings.js';
import { kindOfField } from './languages.js';
import { programOf } from './programs.js';
import { findTable } from './table.js';

/**
 * @typedef {object} PriceList
 * @property {?string} encoding
 * @property {object[]} tables a Table of each sheet, with its `number`, `name`, `program`, the
 *   `fields` of its columns, any `fault` in those, and why it is `leftOut`
 * @property {object} main the table with the most known headings, of those that are read
 */

const KEY_FIELDS = ['sku', 'nameEn', 'nameFr'];

const hasKey = (fields) => fields.some((field) => KEY_FIELDS.includes(field));

function whyLeftOut({ isHidden, isEmpty, fields, fault }) {
  if (isHidden) return 'hidden';
  if (isEmpty) return 'empty';
  if (!hasKey(fields)) return 'no_headings';
  const hasPrices = fields.includes('priceVt') || (fault && fault.code !== 'no_price_column');
  const isStockCount = !fault && fields.includes('sku') && fields.includes('stock');
  return hasPrices || isStockCount ? null : 'no_prices';
}

function chooseSheets(tables, numbers) {
  for (const table of tables) table.leftOut = whyLeftOut(table);
  if (tables.every(({ leftOut }) => leftOut)) {
    const likeliest = maxBy(
      tables.filter(({ isHidden, isEmpty }) => !isHidden && !isEmpty),
      'likeness',
    );
    if (likeliest) likeliest.leftOut = null;
  }
  for (const table of tables) {
    const asBefore =
      table.isHidden || tables.length === 1 ? undefined : table.earlier?.sheets[table.name];
    const isRead = numbers ? numbers.includes(table.number) : asBefore;
    table.isSwitched = isRead === Boolean(table.leftOut) && !table.isEmpty;
    if (table.isSwitched) table.leftOut = isRead ? null : 'switched_off';
  }
}

function chooseColumns(table, main, { columns, sheetColumns = {} }) {
  const isLikeMain = table === main || (table.key && table.key === main.key);
  table.chosenFields = sheetColumns[table.number] ?? (isLikeMain ? columns : undefined);
  const fields = table.chosenFields ?? table.earlier?.fields;
  const kindsOf = (some) => some.map(kindOfField);
  table.switchedOff = difference(kindsOf(table.fields), kindsOf(fields ?? table.fields));
  if (fields) Object.assign(table, { fields, fault: undefined, isSettled: true });
  if (!hasKey(table.fields)) table.fault = rowFault('no_key_column');
}

export const tablesRead = ({ tables }) => tables.filter(({ leftOut }) => !leftOut);

/** @returns {Promise<PriceList>} */
export async function readPriceList(bytes, options, { shop, earlierChoices }) {
  const picked = earlierEncoding(bytes, earlierChoices);
  const { sheets, encoding } = await readSheets(bytes, {
    encoding: options.encoding,
    codePages: picked && [picked],
    isHeading: readHeading,
  });
  const tables = sheets.map((sheet, at) => {
    const table = findTable(sheet);
    const key = headingsKey(table.header.cells);
    table.program = programOf(table.header.cells);
    return Object.assign(table, recogniseColumns(table, shop), {
      number: at + 1,
      name: sheet.name,
      nameInReport: sheets.length > 1 ? sheet.name : undefined,
      isHidden: sheet.isHidden,
      isEmpty: sheet.rows.length === 0,
      key,
      earlier: earlierChoices.find((choices) => choices.key === key),
    });
  });

  chooseSheets(tables, options.sheets);
  const read = tablesRead({ tables });
  const rowCount = sumBy(read, ({ rows }) => rows.filter(({ isAbove }) => !isAbove).length);
  if (rowCount > MAX_IMPORT_ROWS) throw tooManyRows();

  const main = maxBy(read, 'likeness') ?? tables[0];
  for (const table of tables) chooseColumns(table, main, options);
  return { encoding, tables, main };
}
