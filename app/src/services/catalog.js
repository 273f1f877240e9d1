import { MAX_PAGE_SIZE } from '@lukluk/domain/api/paging';
import { notFound } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/catalog/endpoints';
import { listElsewhere } from '@lukluk/domain/matching/endpoints';
import { listCategoryNames, searchProducts } from '@lukluk/domain/search/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { useLanguage } from '../stores/preferences';
import { itemsOfPages } from './pageRefresh';
import { productsOnDevice, useOrOnDevice } from './products/onDevice';
import {
  itemsOf,
  useApiQuery,
  usePagedQuery,
  useRefreshOnFocus,
  useResultsMeanwhile,
} from './queries';
import { isPublicQuery } from './queryClient';

const catalogKeys = {
  shop: (idOrSlug) => ['catalog', 'shop', idOrSlug],
  categories: (shopId) => ['catalog', 'categories', shopId],
  shopProducts: (shopId, query) => ['catalog', 'shopProducts', shopId, query],
  product: (productId) => ['catalog', 'product', productId],
};

export const PICKS_QUERY = { featured: true, grouped: true, limit: 10 };

export const useShops = (filters = {}) =>
  usePagedQuery(endpoints.listShops, {
    queryKey: ['catalog', 'shops', filters],
    query: { ...filters, limit: MAX_PAGE_SIZE },
    placeholderData: useResultsMeanwhile(),
  });

export const useTowns = () =>
  useApiQuery(endpoints.listTowns, { queryKey: ['catalog', 'towns'], select: itemsOf });

export const useShop = (idOrSlug) =>
  useApiQuery(endpoints.getShop, {
    queryKey: catalogKeys.shop(idOrSlug),
    params: { idOrSlug },
    enabled: Boolean(idOrSlug),
  });

/** Returns a function that hands a listed shop on to its own screen, which then opens at once. */
export function useRememberShop() {
  const client = useQueryClient();
  return (shop) => client.setQueryData(catalogKeys.shop(shop.slug), shop);
}

const withoutEmpty = ({ items, productCount }) => ({
  items: items.filter((category) => category.productCount > 0),
  productCount,
});

/** The categories in which a shop lists products. The query also has the shop's `productCount`. */
export function useShopCategories(shopId) {
  const { data, ...query } = useApiQuery(endpoints.listShopCategories, {
    queryKey: catalogKeys.categories(shopId),
    params: { shopId },
    select: withoutEmpty,
    enabled: Boolean(shopId),
  });
  return { ...query, data: data?.items, productCount: data?.productCount };
}

const withCorrections = (list) => ({
  items: itemsOfPages(list),
  corrections: list.pages[0].corrections,
});

/** A paged query of products that also has, for a search, the `corrections` to what was typed. */
export function useProductList(endpoint, options) {
  const { data, ...list } = usePagedQuery(endpoint, {
    ...options,
    select: withCorrections,
    placeholderData: useResultsMeanwhile(),
  });
  return { ...list, data: data?.items, corrections: data?.corrections };
}

/** A shop's catalog or, with `q`, a search of it. Like Search, it has one item for each group. */
export function useShopProducts(shopId, chosen) {
  const filters = { ...chosen, grouped: true };
  const query = { ...filters, language: useLanguage() };
  const list = useProductList(filters.q ? searchProducts : endpoints.listShopProducts, {
    queryKey: catalogKeys.shopProducts(shopId, query),
    params: { shopId },
    query: filters.q ? { ...filters, shop: shopId } : query,
  });
  return useOrOnDevice(list, { ...filters, shop: shopId });
}

/** The first of what a shop features. */
export function usePicks(shopId, options) {
  const query = useApiQuery(endpoints.listShopProducts, {
    queryKey: ['catalog', 'picks', shopId],
    params: { shopId },
    query: PICKS_QUERY,
    select: itemsOf,
    ...options,
  });
  useRefreshOnFocus(query);
  return query;
}

export function useSearch(chosen) {
  const filters = { ...chosen, grouped: true };
  const list = useProductList(searchProducts, {
    queryKey: ['catalog', 'search', filters],
    query: filters,
  });
  return useOrOnDevice(list, filters);
}

export const useCategoryNames = (q = '', options) =>
  useApiQuery(listCategoryNames, {
    queryKey: ['catalog', 'categoryNames', q],
    query: { q },
    select: itemsOf,
    placeholderData: useResultsMeanwhile(),
    ...options,
  });

/** A product that was in a list opens at once, and offline too. Its description follows. */
export function useProduct(productId) {
  const client = useQueryClient();
  const query = useApiQuery(endpoints.getProduct, {
    queryKey: catalogKeys.product(productId),
    params: { productId },
    initialData: () => productsOnDevice(client, ({ id }) => id === productId)[0],
  });
  useRefreshOnFocus(query);
  return query.data?.isGone ? { ...query, error: notFound('product') } : query;
}

/** A group with its listed variants. */
export function useGroup(groupId) {
  const query = useApiQuery(endpoints.getGroup, {
    queryKey: ['catalog', 'group', groupId],
    params: { groupId },
    enabled: Boolean(groupId),
  });
  useRefreshOnFocus(query);
  return query;
}

/** Each other shop's best match for a product. */
export const useElsewhere = (productId) =>
  useApiQuery(listElsewhere, {
    queryKey: ['catalog', 'elsewhere', productId],
    params: { productId },
    select: itemsOf,
  });

/** Those of `ids` that are still listed, in the same order. */
export const useProductsById = (ids) =>
  useApiQuery(endpoints.listProductsById, {
    queryKey: ['catalog', 'productsById', ids],
    query: { ids: ids.join() },
    select: itemsOf,
    enabled: ids.length > 0,
  });

/** Returns a function that refreshes the shops, products and deals on show. */
export function useRefreshCatalog() {
  const client = useQueryClient();
  return () => client.refetchQueries({ type: 'active', predicate: isPublicQuery });
}
