import { listShops } from '@lukluk/domain/catalog/endpoints';
import * as endpoints from '@lukluk/domain/search/endpoints';
import { route } from '../../plumbing/http/route.js';
import { readCategoryNames } from './categoryNames.js';
import { searchProducts } from './search.js';
import { searchShops } from './shopNames.js';

export const searchRoutes = (services) => [
  route(endpoints.searchProducts, ({ query, now }) => searchProducts(services, query, now)),
  route(endpoints.listCategoryNames, ({ query }) => readCategoryNames(services.db, query)),
  route(listShops, ({ query, now }) => searchShops(services, query, now)),
];
