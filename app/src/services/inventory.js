import { pathOf } from '@lukluk/domain/api/endpoint';
import * as endpoints from '@lukluk/domain/catalog/inventory/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { businessKey, refreshBusiness } from './businesses';
import {
  findListed,
  itemsOf,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useResultsMeanwhile,
} from './queries';
import { isPublicQuery } from './queryClient';

const PRODUCTS = 'products';

const productListsKey = (businessId) => [...businessKey(businessId), PRODUCTS, 'lists'];
const productKey = (businessId, productId) => [...businessKey(businessId), PRODUCTS, productId];
const categoriesKey = (businessId) => [...businessKey(businessId), 'categories'];

export const useOwnProducts = (businessId, filters, options) =>
  usePagedQuery(endpoints.listOwnProducts, {
    queryKey: [...productListsKey(businessId), filters],
    params: { businessId },
    query: filters,
    placeholderData: useResultsMeanwhile(),
    ...options,
  });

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

/** The reply itself corrects the product in the shop's lists, where it so keeps its place. */
function refreshAroundProduct(client, { businessId }) {
  client.invalidateQueries({ predicate: isPublicQuery });
  client.invalidateQueries({
    queryKey: businessKey(businessId),
    predicate: ({ queryKey }) => !queryKey.includes(PRODUCTS),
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

function useEdit(endpoint, params, updateCache, options) {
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
  useEdit(endpoints.createProduct, { businessId }, refreshAll);

export const useUpdateProduct = (businessId, productId) =>
  useEdit(endpoints.updateProduct, { businessId, productId }, refreshAroundProduct);

export const useDeleteProduct = (businessId, productId) =>
  useEdit(endpoints.deleteProduct, { businessId, productId }, refreshAroundProduct);

export const useCreateCategory = (businessId) =>
  useEdit(endpoints.createCategory, { businessId }, refreshTree);

export const useUpdateCategory = (businessId, categoryId) =>
  useEdit(endpoints.updateCategory, { businessId, categoryId }, refreshTree);

export const useDeleteCategory = (businessId, categoryId) =>
  useEdit(endpoints.deleteCategory, { businessId, categoryId }, refreshAll);

/** Shows the new order of siblings at once, so that a category can be moved several places. */
export function useOrderCategories(businessId) {
  const client = useQueryClient();
  const queryKey = categoriesKey(businessId);
  return useEdit(endpoints.orderCategories, { businessId }, null, {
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
