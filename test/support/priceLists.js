import writeWorkbook from 'write-excel-file/node';
import { fileForm } from './uploads.js';

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** A workbook of the given sheets, each an array of rows. */
export const xlsx = (...sheets) => writeWorkbook(sheets.map((data) => ({ data }))).toBuffer();

export const importFile = (shop, content, query) =>
  shop.owner.post(`${shop.path}/imports?${new URLSearchParams(query)}`, fileForm(content));

export const faultsOf = ({ errors }) => errors.map(({ row, code }) => [row, code]);

/** The given fields of each of a small shop's products, in order of name. */
export async function productTable(shop, ...fields) {
  const { items } = await shop.owner.get(`${shop.path}/products?limit=100`);
  return items.map((product) => fields.map((field) => product[field]));
}
