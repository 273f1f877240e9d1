import { productFieldsBut } from '../catalog/inventory/inputs.js';

export const MAX_IMPORT_MEGABYTES = 60;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 256;

/** The fields of each of a variant's options. */
export const OPTION_FIELDS = [1, 2, 3].map((place) => ({
  name: `option${place}Name`,
  value: `option${place}Value`,
}));

/** A product's fields that have one cell each. */
export const CELL_FIELDS = productFieldsBut('categoryId', 'imageUrls');

/** The exports of every release begin with these columns. */
export const FIRST_EXPORT_FIELDS = [
  'sku',
  'nameEn',
  'nameFr',
  'priceVt',
  'stock',
  'categoryEn',
  'categoryFr',
  'visible',
  'descEn',
  'descFr',
];

/** An export's columns, in order. Rows with the same `group` are variants of one product. */
export const EXPORT_FIELDS = [
  ...new Set([...FIRST_EXPORT_FIELDS, ...CELL_FIELDS]),
  'group',
  'groupEn',
  'groupFr',
  ...OPTION_FIELDS.flatMap(Object.values),
];

/** What a price list's column can hold. Other programs say some things another way. */
export const IMPORT_FIELDS = [
  ...EXPORT_FIELDS,
  'subcategory',
  'subsubcategory',
  'hidden',
  'inStock',
  'counted',
];

/** What an owner can pick where a file's letters come out wrong. */
export const ENCODINGS = ['utf-8', 'windows-1252', 'macroman', 'cp850', 'gb18030', 'big5'];

/** Rows that are left out unless the owner switches them on. */
export const OPTIONAL_ROWS = ['hidden', 'above_headings', 'section', 'note'];

/** The others hold no product. */
export const SKIPPED_ROWS = [...OPTIONAL_ROWS, 'headings', 'parent', 'total', 'no_product'];
