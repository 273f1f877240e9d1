import { z } from 'zod/v3';
import { endpoint } from '../../api/endpoint.js';
import { pageOf, pageQuery, wholeListQuery } from '../../api/paging.js';
import { resultsOf } from '../../search/shapes.js';
import { LANGUAGES } from '../../text/languages.js';
import { id } from '../../validation/fields.js';
import { MAX_CATEGORIES } from '../categoryTree.js';
import { flag, idList, oneOf, optionalId, searchText, unlessBlank } from '../filters.js';
import { categoryChanges, newCategory, newProduct, productChanges } from './inputs.js';
import { ownCategoryShape, ownListItemShape, ownProductShape } from './shapes.js';

const access = 'editCatalog';

export const OWN_COLUMNS = ['name', 'sku', 'category', 'price', 'stock', 'visible'];

export const OWN_SORTS = OWN_COLUMNS.flatMap((column) => [column, `-${column}`]);

export const ownProductFilters = {
  q: searchText,
  category: optionalId,
  hidden: flag,
  outOfStock: flag,
  noPhoto: flag,
  featured: flag,
  ids: idList.optional(),
};

export const listOwnProducts = endpoint('GET /businesses/:businessId/products', {
  access,
  query: pageQuery({
    ...ownProductFilters,
    grouped: flag,
    sort: unlessBlank(z.enum(OWN_SORTS).optional()),
    language: oneOf(LANGUAGES),
  }),
  reply: resultsOf(ownListItemShape),
});

/** How many products "all that match" is. A text counts only its full, uncorrected matches. */
export const countOwnProducts = endpoint('GET /businesses/:businessId/product-count', {
  access,
  query: z.object({ ...ownProductFilters, withIds: flag }),
  reply: z.object({ count: z.number(), ids: z.array(z.string()).optional() }),
});

export const getOwnProduct = endpoint('GET /businesses/:businessId/products/:productId', {
  access,
  reply: ownProductShape,
});

export const updateProduct = endpoint('PATCH /businesses/:businessId/products/:productId', {
  access,
  body: productChanges,
  reply: ownProductShape,
});

export const createProduct = endpoint('POST /businesses/:businessId/products', {
  access,
  creates: true,
  amendedBy: updateProduct,
  body: newProduct,
  reply: ownProductShape,
  status: 201,
});

export const deleteProduct = endpoint('DELETE /businesses/:businessId/products/:productId', {
  access,
});

export const listOwnCategories = endpoint('GET /businesses/:businessId/categories', {
  access,
  query: wholeListQuery,
  reply: pageOf(ownCategoryShape),
});

export const updateCategory = endpoint('PATCH /businesses/:businessId/categories/:categoryId', {
  access,
  body: categoryChanges,
  reply: ownCategoryShape,
});

export const createCategory = endpoint('POST /businesses/:businessId/categories', {
  access,
  creates: true,
  amendedBy: updateCategory,
  body: newCategory,
  reply: ownCategoryShape,
  status: 201,
});

/** `moveTo` is where its products and subcategories go: a category, or 'none' for the top level. */
export const deleteCategory = endpoint('DELETE /businesses/:businessId/categories/:categoryId', {
  access,
  query: z.object({ moveTo: unlessBlank(z.union([z.literal('none'), id]).optional()) }),
});

/** Numbers these categories in the order given, and returns all of the shop's. */
export const orderCategories = endpoint('PUT /businesses/:businessId/category-order', {
  access,
  body: z.object({ ids: z.array(id).max(MAX_CATEGORIES) }),
  reply: pageOf(ownCategoryShape),
});
