import { useQueryClient } from '@tanstack/react-query';
import { isRefusal } from '../api/failures';
import { useViewHistory } from '../stores/viewHistory';
import { catalogKeys, useProductsById } from './catalog';

/**
 * The query of the last products viewed, newest first. Each view makes a new list, so until the
 * server has answered for it, and offline, the products are shown as they were when viewed.
 */
export function useRecentlyViewed(limit) {
  const client = useQueryClient();
  const ids = useViewHistory()
    .slice(0, limit)
    .map(({ productId }) => productId);
  const query = useProductsById(ids);
  if (query.data) return query;

  const asViewed = ids
    .map((id) => client.getQueryState(catalogKeys.product(id)))
    .filter((state) => state?.data && !isRefusal(state.error))
    .map(({ data }) => data);
  return asViewed.length > 0 || ids.length === 0 ? { ...query, data: asViewed } : query;
}
