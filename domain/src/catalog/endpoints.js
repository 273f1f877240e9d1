import { z } from 'zod/v3';
import { endpoint } from '../api/endpoint.js';
import { pageOf, pageQuery, wholeListQuery } from '../api/paging.js';
import { catalogQuery, idList, searchText } from './filters.js';
import {
  countedCategoryShape,
  groupDetailShape,
  listedShopShape,
  listItemShape,
  productDetailShape,
  productShape,
} from './shapes.js';

export const listShops = endpoint('GET /shops', {
  access: 'public',
  query: pageQuery({ q: searchText, town: searchText }),
  reply: pageOf(listedShopShape),
});

export const listTowns = endpoint('GET /towns', {
  access: 'public',
  reply: pageOf(z.object({ name: z.string() })),
});

export const getShop = endpoint('GET /shops/:idOrSlug', {
  access: 'public',
  reply: listedShopShape,
});

/** The counts beside `items` are those of the whole shop. */
export const listShopCategories = endpoint('GET /shops/:shopId/categories', {
  access: 'public',
  query: wholeListQuery,
  reply: pageOf(countedCategoryShape).extend({ productCount: z.number() }),
});

export const listShopProducts = endpoint('GET /shops/:shopId/products', {
  access: 'public',
  query: catalogQuery,
  reply: pageOf(listItemShape),
});

export const listProductsById = endpoint('GET /products', {
  access: 'public',
  query: z.object({ ids: idList }),
  reply: pageOf(productShape),
});

export const getProduct = endpoint('GET /products/:productId', {
  access: 'public',
  reply: productDetailShape,
});

export const getGroup = endpoint('GET /product-groups/:groupId', {
  access: 'public',
  reply: groupDetailShape,
});
