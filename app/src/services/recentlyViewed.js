import { useQueryClient } from '@tanstack/react-query';
import { useViewHistory } from '../stores/viewHistory';
import { useProductsById } from './catalog';
import { productsOnDevice } from './products/onDevice';
import { useRefreshOnFocus } from './queries';

/**
 * The query of the last products viewed, newest first. Each view makes a new list, so until the
 * server has answered for it, and offline, the products are shown as the device has them.
 */
export function useRecentlyViewed(limit) {
  const client = useQueryClient();
  const ids = useViewHistory()
    .slice(0, limit)
    .map(({ productId }) => productId);
  const query = useProductsById(ids);
  useRefreshOnFocus(query);
  if (query.data) return query;
  if (ids.length === 0) return { ...query, data: [] };

  const held = productsOnDevice(client, ({ id }) => ids.includes(id));
  held.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return held.length > 0 ? { ...query, data: held } : query;
}
