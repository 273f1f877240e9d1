// A till may give a stock number and a barcode. Reading the one that the shop does not use for its
// SKUs would double every product.
import maxBy from 'lodash/maxBy.js';
import { readHeading } from './headings.js';

/** A table's fields, with the SKU in that column of codes which finds most of the shop's products. */
export function fieldsByCodes({ fields, header, rows }, known) {
  const surest = fields.indexOf('sku');
  const name = fields.findIndex((field) => field?.startsWith('name'));
  const others = header.cells.flatMap((heading, at) =>
    !fields[at] && readHeading(heading)?.kind === 'sku' ? at : [],
  );
  if (surest < 0 || others.length === 0) return fields;

  const foundBy = (column) =>
    rows.filter(({ cells }) => known.isSkuOf(cells[column] ?? '', cells[name] ?? '')).length;
  return fields.with(surest, null).with(maxBy([surest, ...others], foundBy), 'sku');
}
