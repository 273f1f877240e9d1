// The filters in the address of a catalog or a search. Links get cut and retyped, so a filter that
// cannot be read is dropped, and the page still opens.
import { z } from 'zod/v3';
import { id } from '../validation/fields.js';
import { CATALOG_SORTS, dealFilter, flag, SEARCH_SORTS, searchText } from './filters.js';

const ifReadable = (schema) =>
  schema
    .optional()
    .catch(undefined)
    .transform((value) => value || undefined);

const listFilters = z.object({
  q: ifReadable(searchText),
  category: ifReadable(id),
  deal: ifReadable(dealFilter),
  inStock: ifReadable(flag),
  sort: ifReadable(z.enum(CATALOG_SORTS.filter((sort) => SEARCH_SORTS.includes(sort)))),
});

const catalogFilters = listFilters.extend({ featured: ifReadable(flag) });

const searchFilters = listFilters.extend({
  shop: ifReadable(searchText),
  category: ifReadable(searchText),
});

/** `{ q, category, featured, deal, inStock, sort }`. No `sort` is by name, or by relevance. */
export const readCatalogFilters = (params = {}) => catalogFilters.parse(params);

export const readSearchFilters = (params = {}) => searchFilters.parse(params);
