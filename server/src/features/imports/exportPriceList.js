import { EXPORT_FIELDS, OPTION_FIELDS } from '@lukluk/domain/imports/priceLists';
import { shopDate } from '@lukluk/domain/time/shopTime';
import chunk from 'lodash/chunk.js';
import Papa from 'papaparse';
import { stringsIn } from '../../plumbing/strings.js';
import { defuseFormulas } from './formulas.js';
import { headingOf } from './reading/headings.js';
import { atOneMoment, readCatalog, readShopSettings } from './storedCatalog.js';

// As one string, a large catalog would take many times its size in memory.
const ROWS_AT_A_TIME = 1000;

// Excel in French keeps the comma for decimals.
const delimiterFor = (language) => (language === 'fr' ? ';' : ',');

function withVariantColumns(product) {
  const { group, optionValues } = product;
  if (!group) return product;
  const options = OPTION_FIELDS.flatMap(({ name, value }, at) => [
    [name, group.optionNames[at]],
    [value, optionValues[at]],
  ]);
  return { ...product, group: group.id, ...Object.fromEntries(options) };
}

/** All of a shop's products as `{ name, csv }`: the bytes of a file that imports back unchanged. */
export async function exportPriceList(db, { businessId, language, now }) {
  const { slug, timezone } = await readShopSettings(db, businessId);
  const { products } = await atOneMoment(db, (tx) => readCatalog(tx, businessId));
  const t = stringsIn(language, 'exports');
  const [yes, no] = [t('yes'), t('no')];
  const unstated = t('unstated', { returnObjects: true });
  const delimiter = delimiterFor(language);

  function toCell(value) {
    if (typeof value === 'boolean') return value ? yes : no;
    return typeof value === 'string' ? defuseFormulas(value) : value;
  }

  const toCells = (row) => EXPORT_FIELDS.map((field) => toCell(row[field] ?? unstated[field]));
  const toLines = (rows) => Buffer.from(`${Papa.unparse(rows, { delimiter })}\r\n`);

  return {
    name: `${slug}-${shopDate(now, timezone)}.csv`,
    csv: Buffer.concat([
      // Without the mark, Excel would not read the file as UTF-8.
      Buffer.from(Papa.BYTE_ORDER_MARK),
      toLines([EXPORT_FIELDS.map((field) => headingOf(language, field))]),
      ...chunk(products, ROWS_AT_A_TIME).map((some) =>
        toLines(some.map(withVariantColumns).map(toCells)),
      ),
    ]),
  };
}
