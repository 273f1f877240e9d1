import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery } from '../api/paging.js';
import { dealFilter, flag, oneOf, SEARCH_SORTS, searchText } from '../catalog/filters.js';
import { categoryShape, listItemShape } from '../catalog/shapes.js';
import { resultsOf } from './shapes.js';

/** `shop` is an id or a slug. `category` is an id, or a name that any shop may have used. */
export const searchProducts = endpoint('GET /search', {
  access: 'public',
  query: pageQuery({
    q: searchText,
    shop: searchText,
    category: searchText,
    deal: dealFilter,
    inStock: flag,
    grouped: flag,
    sort: oneOf(SEARCH_SORTS),
  }),
  reply: resultsOf(listItemShape),
});

/** The choices of the category filter while no shop is chosen, the most used first. */
export const listCategoryNames = endpoint('GET /search/categories', {
  access: 'public',
  query: z.object({ q: searchText }),
  reply: pageOf(categoryShape.pick({ nameEn: true, nameFr: true })),
});
