import { IMPORT_FIELDS } from '@lukluk/domain/imports/priceLists';
import { shopDate } from '@lukluk/domain/time/shopTime';
import Papa from 'papaparse';
import { defuseFormulas } from './formulas.js';
import { readCatalog, readShop } from './storedCatalog.js';
import { HEADINGS } from './wording.js';

// As Excel expects them in each language.
const CONVENTIONS = {
  en: { delimiter: ',', yes: 'yes', no: 'no' },
  fr: { delimiter: ';', yes: 'oui', no: 'non' },
};

/** All of a shop's products as `{ name, csv }`: a file that imports back with no change. */
export async function exportPriceList(db, { businessId, language, now }) {
  const { slug, timezone } = await readShop(db, businessId);
  const { products } = await readCatalog(db, businessId);
  const { delimiter, yes, no } = CONVENTIONS[language];

  function toCell(value) {
    if (typeof value === 'boolean') return value ? yes : no;
    return typeof value === 'string' ? defuseFormulas(value) : value;
  }

  const rows = [HEADINGS[language], ...products].map((row) =>
    IMPORT_FIELDS.map((field) => toCell(row[field])),
  );
  return {
    name: `${slug}-${shopDate(now, timezone)}.csv`,
    // Without the mark, Excel would not read the file as UTF-8.
    csv: `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter })}\r\n`,
  };
}
