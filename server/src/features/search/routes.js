import * as endpoints from '@lukluk/domain/search/endpoints';
import { route } from '../../plumbing/http/route.js';
import { readCategoryNames } from './categoryNames.js';
import { searchProducts } from './search.js';

export const searchRoutes = ({ db }) => [
  route(endpoints.searchProducts, ({ query, now }) => searchProducts(db, query, now)),
  route(endpoints.listCategoryNames, ({ query }) => readCategoryNames(db, query)),
];
