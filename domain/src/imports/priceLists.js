export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 256;

/** What a price list's column can hold, in the order of an export. */
export const IMPORT_FIELDS = [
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
