// The catalog's rules are constraints, so that they hold under concurrent edits and in imports.
import { conflict, invalidFields, notFound } from '@lukluk/domain/api/problem';
import { MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import { NAME_MISSING } from '@lukluk/domain/catalog/inventory/inputs';

export const UNKNOWN_CATEGORY = {
  code: 'unknown_category',
  message: 'is not a category of this shop',
};

export const fieldConflict = (field, code, message) =>
  conflict(code, message, { fields: { [field]: { code, message } } });

const REFUSALS = {
  products_named: () => invalidFields({ nameEn: NAME_MISSING }),
  products_category: () => invalidFields({ categoryId: UNKNOWN_CATEGORY }),
  products_sku_key: () => fieldConflict('sku', 'sku_taken', 'Another product has this SKU.'),
  products_business_id_fkey: () => notFound('shop'),
  product_groups_named: () => invalidFields({ nameEn: NAME_MISSING }),
  product_groups_business_id_fkey: () => notFound('shop'),
  categories_named: () => invalidFields({ nameEn: NAME_MISSING }),
  categories_parent: () => invalidFields({ parentId: UNKNOWN_CATEGORY }),
  categories_acyclic: () =>
    fieldConflict('parentId', 'category_cycle', 'A category cannot go inside itself.'),
  categories_depth: () =>
    fieldConflict(
      'parentId',
      'category_too_deep',
      `Categories go at most ${MAX_CATEGORY_DEPTH} levels deep.`,
    ),
  categories_business_id_fkey: () => notFound('shop'),
};

/** Rethrows a database error, as a Problem if it comes from one of the catalog's rules. */
export function explainRefusal(error) {
  throw REFUSALS[error.constraint]?.() ?? error;
}
