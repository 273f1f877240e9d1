import { useFocusEffect } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useApi } from '../api/ApiContext';
import { useOnline } from './connection';
import { catchUp, itemsOfPages, pagingOptions, setItemsInView } from './pageRefresh';
import { askAboutDropped } from './products/learning';

export const itemsOf = ({ items }) => items;

/** Options for a reply that is neither kept once it is off screen, nor written to the device. */
export const UNCACHED = { gcTime: 0, meta: { stored: false } };

/** `useQuery` for one endpoint. Other options go to react-query. */
export function useApiQuery(endpoint, { params, query, body, isSlow, meta, ...options }) {
  const api = useApi();
  return useQuery({
    queryFn: ({ signal }) => api.call(endpoint, { params, query, body, isSlow, signal }),
    meta: { ...meta, isPreview: endpoint.isPreview },
    ...options,
  });
}

/**
 * `useInfiniteQuery` for a list of `{ items, nextCursor }`, which refreshes when the user comes back
 * to it. Its `data` is the items so far. `setItemsInView` says which of them are on screen.
 */
export function usePagedQuery(endpoint, { params, query, meta, ...options }) {
  const api = useApi();
  const client = useQueryClient();
  const { queryKey } = options;

  async function fetchPage({ cursor, signal, pageBefore }) {
    const page = await api.call(endpoint, { params, query: { ...query, cursor }, signal });
    askAboutDropped(api, pageBefore, page);
    return page;
  }

  const list = useInfiniteQuery({
    ...pagingOptions(fetchPage),
    select: itemsOfPages,
    meta: { ...meta, isPreview: endpoint.isPreview },
    ...options,
  });
  useRefreshOnFocus(list);
  // The user may have scrolled on while the last pages were being fetched.
  useEffect(() => catchUp(client, queryKey), [client, queryKey, list.isFetching]);
  return { ...list, setItemsInView: (items) => setItemsInView(client, queryKey, items) };
}

/** `useMutation` that sends its input as an endpoint's body. Other options go to react-query. */
export function useApiMutation(endpoint, { params, ...options } = {}) {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.call(endpoint, { params, body }), ...options });
}

/** The last results stay while the next load. Offline they would pass for the answer, so they go. */
export const useResultsMeanwhile = () => (useOnline() ? keepPreviousData : undefined);

/** The newest copy of an item in the loaded pages of the lists that match any of `filters`. */
export const findListed = (client, itemId, ...filters) =>
  filters
    .flatMap((filter) => client.getQueryCache().findAll(filter))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => state.data?.pages ?? [])
    .flatMap(itemsOf)
    .find(({ id }) => id === itemId);

/** Refetches a query each time that the user comes back to the screen. */
export function useRefreshOnFocus({ refetch, isEnabled }) {
  const wasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasLeft.current && isEnabled) refetch({ cancelRefetch: false });
      return () => {
        wasLeft.current = true;
      };
    }, [refetch, isEnabled]),
  );
}
