import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useApi } from '../api/ApiContext';

// A refresh fetches every loaded page again, which a long list should not do unasked.
const MOST_PAGES_REFRESHED_UNASKED = 4;

const isShort = ({ state }) => (state.data?.pages.length ?? 0) <= MOST_PAGES_REFRESHED_UNASKED;

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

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
