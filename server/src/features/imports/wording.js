/** What an export calls its columns. */
export const HEADINGS = {
  en: {
    sku: 'SKU',
    nameEn: 'Name (English)',
    nameFr: 'Name (French)',
    priceVt: 'Price',
    stock: 'Stock',
    categoryEn: 'Category (English)',
    categoryFr: 'Category (French)',
    visible: 'Visible',
    descEn: 'Description (English)',
    descFr: 'Description (French)',
  },
  fr: {
    sku: 'Référence',
    nameEn: 'Nom (anglais)',
    nameFr: 'Nom (français)',
    priceVt: 'Prix',
    stock: 'Stock',
    categoryEn: 'Catégorie (anglais)',
    categoryFr: 'Catégorie (français)',
    visible: 'Visible',
    descEn: 'Description (anglais)',
    descFr: 'Description (français)',
  },
};
