import { inTreeOrder, pathTo } from '@lukluk/domain/catalog/categoryTree';
import { utils, write } from '@e965/xlsx';
import { fileForm } from './uploads.js';

export const csv = (...lines) => `${lines.join('\n')}\n`;

/**
 * A workbook of sheets by name. Each is its rows, or `{ rows, isHidden, hiddenRows, hiddenColumns }`.
 * A cell is a value, or one of SheetJS's, such as `{ t: 'n', v: 42, z: '0000' }`.
 */
export function xlsx(sheets) {
  const book = utils.book_new();
  const hiding = (numbers = []) =>
    Array.from({ length: Math.max(0, ...numbers) }, (_, at) => ({
      hidden: numbers.includes(at + 1),
    }));
  for (const [name, given] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(given.rows ?? given);
    Object.assign(sheet, {
      '!rows': hiding(given.hiddenRows),
      '!cols': hiding(given.hiddenColumns),
    });
    utils.book_append_sheet(book, sheet, name);
    if (given.isHidden) utils.book_set_sheet_visibility(book, name, 1);
  }
  return write(book, { type: 'buffer', bookType: 'xlsx' });
}

export const importFile = (shop, content, query) =>
  shop.owner.post(`${shop.path}/imports?${new URLSearchParams(query)}`, fileForm(content));

export const faultsOf = ({ errors }) => errors.map(({ row, code }) => [row, code]);

export const countsOf = ({ created, updated, unchanged }) => ({ created, updated, unchanged });

export const productsOf = async (shop) =>
  (await shop.owner.get(`${shop.path}/products?limit=100`)).items;

export const categoriesOf = async (shop) =>
  inTreeOrder((await shop.owner.get(`${shop.path}/categories`)).items);

/** The given fields of each of a small shop's products, in order of name. `category` is a path. */
export async function productTable(shop, ...fields) {
  const categories = fields.includes('category') ? await categoriesOf(shop) : [];
  return (await productsOf(shop)).map((product) => {
    const names = pathTo(categories, product.categoryId).map((one) => one.nameEn ?? one.nameFr);
    const more = { category: names.join(' > '), groupName: product.group?.nameEn ?? null };
    return fields.map((field) => ({ ...product, ...more })[field]);
  });
}

export const skippedIn = ({ skipped }) =>
  skipped.map(({ reason, rows }) => [reason, ...rows.map(({ row }) => row)]);
