import { z } from 'zod/v3';
import {
  amount,
  changesTo,
  fault,
  id,
  nullableName,
  nullableText,
  pictureUrl,
  refinedAtOnce,
  wholeNumber,
} from '../../validation/fields.js';

export const MAX_PRODUCT_PICTURES = 8;
export const MAX_NAME_LENGTH = 300;
export const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_SKU_LENGTH = 64;
const MAX_UNIT_LENGTH = 40;
const MAX_STOCK = 1_000_000_000;
export const MAX_CATEGORY_NAME_LENGTH = 120;
const MAX_SORT_ORDER = 1_000_000;

/** All that a shop says of a product. Its form, price lists and variants go by this one list. */
export const productFields = {
  nameEn: nullableName(MAX_NAME_LENGTH),
  nameFr: nullableName(MAX_NAME_LENGTH),
  descEn: nullableText(MAX_DESCRIPTION_LENGTH),
  descFr: nullableText(MAX_DESCRIPTION_LENGTH),
  // A null price is on request, and a null stock is not counted. A blank is neither.
  priceVt: amount.nullable(),
  sku: nullableText(MAX_SKU_LENGTH),
  stock: wholeNumber(0, MAX_STOCK).nullable(),
  unit: nullableName(MAX_UNIT_LENGTH),
  featured: z.boolean(),
  categoryId: id.nullable(),
  imageUrls: z.array(pictureUrl).max(MAX_PRODUCT_PICTURES),
  visible: z.boolean(),
};

/** What a new product has unless it is given. Its other fields are blank. */
export const PRODUCT_DEFAULTS = { categoryId: null, imageUrls: [], visible: true, featured: false };

export const productFieldsBut = (...leftOut) =>
  Object.keys(productFields).filter((field) => !leftOut.includes(field));

const categoryFields = {
  nameEn: nullableName(MAX_CATEGORY_NAME_LENGTH),
  nameFr: nullableName(MAX_CATEGORY_NAME_LENGTH),
  parentId: id.nullable(),
  imageUrl: pictureUrl.nullable(),
  sortOrder: wholeNumber(-MAX_SORT_ORDER, MAX_SORT_ORDER),
  visible: z.boolean(),
};

export const NAME_MISSING = { code: 'required', message: 'is required in English or French' };

const hasAName = ({ nameEn, nameFr }) =>
  [nameEn, nameFr].some((name) => (typeof name === 'string' ? name.trim() : name));

export const withAName = (schema) =>
  refinedAtOnce(schema, hasAName, {
    path: ['nameEn'],
    ...fault(NAME_MISSING.code, NAME_MISSING.message),
  });

export const newProduct = withAName(
  z.object(productFields).partial().extend({ priceVt: productFields.priceVt }),
);

export const productChanges = changesTo(productFields);

export const newCategory = withAName(z.object(categoryFields).partial());

export const categoryChanges = changesTo(categoryFields);
