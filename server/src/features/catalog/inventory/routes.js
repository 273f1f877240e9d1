import * as endpoints from '@lukluk/domain/catalog/inventory/endpoints';
import { slicePage, wholeList } from '../../../plumbing/db/paging.js';
import { route } from '../../../plumbing/http/route.js';
import {
  createCategory,
  deleteCategory,
  orderCategories,
  readOwnCategories,
  updateCategory,
} from './categories.js';
import { countOwnProducts, findOwnProductIds } from './productFilters.js';
import { readOwnProducts } from './productList.js';
import { createProduct, deleteProduct, readOwnProduct, updateProduct } from './products.js';

export const inventoryRoutes = ({ db, searchIndex }) => [
  route(endpoints.listOwnProducts, ({ params, query, now }) =>
    readOwnProducts({ db, searchIndex }, params.businessId, query, now),
  ),
  route(endpoints.countOwnProducts, async ({ params, query }) => {
    const services = { db, searchIndex };
    if (!query.withIds)
      return { count: await countOwnProducts(services, params.businessId, query) };
    const ids = await findOwnProductIds(services, params.businessId, query);
    return { count: ids.length, ids };
  }),
  route(endpoints.getOwnProduct, ({ params }) => readOwnProduct(db, params)),
  route(endpoints.createProduct, ({ tx, params, body, now }) =>
    createProduct(tx, params.businessId, body, now),
  ),
  route(endpoints.updateProduct, ({ params, body, now }) => updateProduct(db, params, body, now)),
  route(endpoints.deleteProduct, ({ params }) => deleteProduct(db, params)),

  route(endpoints.listOwnCategories, async ({ params, query }) =>
    slicePage(await readOwnCategories(db, params.businessId), query),
  ),
  route(endpoints.createCategory, ({ tx, params, body }) =>
    createCategory(tx, params.businessId, body),
  ),
  route(endpoints.updateCategory, ({ params, body }) => updateCategory(db, params, body)),
  route(endpoints.deleteCategory, ({ params, query, now }) =>
    deleteCategory(db, params, query, now),
  ),
  route(endpoints.orderCategories, async ({ params, body }) =>
    wholeList(await orderCategories(db, params.businessId, body.ids)),
  ),
];
