import { IMPORT_FIELDS } from '@lukluk/domain/imports/priceLists';
import { shopDate } from '@lukluk/domain/time/shopTime';
import Papa from 'papaparse';
import { stringsIn } from '../../plumbing/strings.js';
import { defuseFormulas } from './formulas.js';
import { readCatalog, readShop } from './storedCatalog.js';

// Excel in French keeps the comma for decimals.
const delimiterFor = (language) => (language === 'fr' ? ';' : ',');

/** All of a shop's products as `{ name, csv }`: a file that imports back with no change. */
export async function exportPriceList(db, { businessId, language, now }) {
  const { slug, timezone } = await readShop(db, businessId);
  const { products } = await readCatalog(db, businessId);
  const t = stringsIn(language, 'exports');
  const [yes, no] = [t('yes'), t('no')];
  const unstated = t('unstated', { returnObjects: true });
  const delimiter = delimiterFor(language);

  function toCell(value) {
    if (typeof value === 'boolean') return value ? yes : no;
    return typeof value === 'string' ? defuseFormulas(value) : value;
  }

  const rows = [t('headings', { returnObjects: true }), ...products].map((row) =>
    IMPORT_FIELDS.map((field) => toCell(row[field] ?? unstated[field])),
  );
  return {
    name: `${slug}-${shopDate(now, timezone)}.csv`,
    // Without the mark, Excel would not read the file as UTF-8.
    csv: `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter })}\r\n`,
  };
}
