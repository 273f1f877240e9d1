import { pathOf } from '@lukluk/domain/api/endpoint';
import * as endpoints from '@lukluk/domain/catalog/inventory/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { businessKey, refreshBusiness } from './businesses';
import { useProductList } from './catalog';
import { factsIn } from './products/knownProducts';
import { findListed, itemsOf, useApiMutation, useApiQuery, useRefreshOnFocus } from './queries';
import { isPublicQuery } from './queryClient';

const PRODUCTS = 'products';

const productListsKey = (businessId) => [...businessKey(businessId), PRODUCTS, 'lists'];
const productKey = (businessId, productId) => [...businessKey(businessId), PRODUCTS, productId];
const categoriesKey = (businessId) => [...businessKey(businessId), 'categories'];

export const useOwnProducts = (businessId, filters, options) =>
  useProductList(endpoints.listOwnProducts, {
    queryKey: [...productListsKey(businessId), filters],
    params: { businessId },
    query: filters,
    ...options,
  });

/** How many products "Select all" reaches. */
export function useMatchCount(businessId, filters) {
  const query = useApiQuery(endpoints.countOwnProducts, {
    queryKey: [...businessKey(businessId), 'matchCount', filters],
    params: { businessId },
    query: filters,
  });
  useRefreshOnFocus(query);
  return query;
}

/** A mutation that takes filters, and gives the `ids` of those products. */
export function useMatchingIds(businessId) {
  const api = useApi();
  return useMutation({
    mutationFn: (filters) =>
      api.call(endpoints.countOwnProducts, {
        params: { businessId },
        query: { ...filters, withIds: true },
      }),
  });
}

/** Starts from a list's copy, so that the form opens at once, and offline too. */
export function useOwnProduct(businessId, productId) {
  const client = useQueryClient();
  return useApiQuery(endpoints.getOwnProduct, {
    queryKey: productKey(businessId, productId),
    params: { businessId, productId },
    initialData: () =>
      findListed(client, productId, { queryKey: productListsKey(businessId), type: 'active' }),
  });
}

export const useOwnCategories = (businessId) =>
  useApiQuery(endpoints.listOwnCategories, {
    queryKey: categoriesKey(businessId),
    params: { businessId },
    select: itemsOf,
  });

/**
 * The reply itself corrects the product in the shop's lists, where it so keeps its place. Only a
 * group's totals must be read again.
 */
export function refreshAroundProduct(client, { businessId }, saved) {
  client.invalidateQueries({ predicate: isPublicQuery });
  client.invalidateQueries({
    queryKey: businessKey(businessId),
    predicate: ({ queryKey }) => Boolean(saved?.group) || !queryKey.includes(PRODUCTS),
  });
}

function refreshAll(client, { businessId }) {
  refreshBusiness(client, businessId);
}

/** The edit stays pending until the tree shows it. */
function refreshTree(client, { businessId }) {
  refreshBusiness(client, businessId);
  return client.refetchQueries({ queryKey: categoriesKey(businessId) }, { cancelRefetch: false });
}

export function useCatalogEdit(endpoint, params, updateCache = refreshAll, options) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params,
    // Two quick edits of one thing reach the server in the order that they were made.
    scope: { id: pathOf(endpoint, params) },
    onSuccess: (saved) => updateCache?.(client, params, saved),
    ...options,
  });
}

export const useCreateProduct = (businessId) =>
  useCatalogEdit(endpoints.createProduct, { businessId });

export const useUpdateProduct = (businessId, productId) =>
  useCatalogEdit(endpoints.updateProduct, { businessId, productId }, refreshAroundProduct);

/** Gives `save(product, field, value)`, which is refused if someone has just changed that field. */
export function useSaveProductField() {
  const api = useApi();
  const client = useQueryClient();
  return async function save(product, field, value) {
    const params = { businessId: product.businessId, productId: product.id };
    const body = { [field]: value, version: product.version };
    try {
      const saved = await api.call(endpoints.updateProduct, { params, body });
      refreshAroundProduct(client, params, saved);
      return saved;
    } catch (error) {
      if (error.code !== 'stale_version') throw error;
      const { current } = error.details;
      client.knownProducts.learn(factsIn(current));
      if (![product[field], value].includes(current[field])) throw error;
      return save(current, field, value);
    }
  };
}

export const useDeleteProduct = (businessId, productId) =>
  useCatalogEdit(endpoints.deleteProduct, { businessId, productId });

export const useCreateCategory = (businessId) =>
  useCatalogEdit(endpoints.createCategory, { businessId }, refreshTree);

export const useUpdateCategory = (businessId, categoryId) =>
  useCatalogEdit(endpoints.updateCategory, { businessId, categoryId }, refreshTree);

/** One that is not empty needs `{ moveTo }`. */
export function useDeleteCategory(businessId, categoryId) {
  const api = useApi();
  const params = { businessId, categoryId };
  return useCatalogEdit(endpoints.deleteCategory, params, refreshAll, {
    mutationFn: (query) => api.call(endpoints.deleteCategory, { params, query }),
  });
}

/** Shows the new order of siblings at once, so that a category can be moved several places. */
export function useOrderCategories(businessId) {
  const client = useQueryClient();
  const queryKey = categoriesKey(businessId);
  return useCatalogEdit(endpoints.orderCategories, { businessId }, null, {
    mutationKey: queryKey,
    async onMutate({ ids }) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, (list) => ({
        ...list,
        items: [...list.items].sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)),
      }));
    },
    onSettled() {
      const isLastMove = client.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastMove) refreshBusiness(client, businessId);
    },
  });
}
