import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useApi } from '../api/ApiContext';
import { useOnline } from './connection';

// A refresh fetches every loaded page again, which a long list should not do unasked.
const MOST_PAGES_REFRESHED_UNASKED = 4;

const isShort = ({ state }) => (state.data?.pages.length ?? 0) <= MOST_PAGES_REFRESHED_UNASKED;

export const itemsOf = ({ items }) => items;
const allItems = ({ pages }) => pages.flatMap(itemsOf);

/** `useQuery` for one endpoint. Other options go to react-query. */
export function useApiQuery(endpoint, { params, query, ...options }) {
  const api = useApi();
  return useQuery({
    queryFn: ({ signal }) => api.call(endpoint, { params, query, signal }),
    ...options,
  });
}

/** `useInfiniteQuery` for a list of `{ items, nextCursor }`. Its `data` is the items so far. */
export function usePagedQuery(endpoint, { params, query, ...options }) {
  const api = useApi();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      api.call(endpoint, { params, query: { ...query, cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems,
    refetchOnWindowFocus: isShort,
    refetchOnReconnect: isShort,
    ...options,
  });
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
