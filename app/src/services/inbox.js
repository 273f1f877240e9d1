import { staleVersion } from '@lukluk/domain/api/problem';
import { findProductsToOffer, listOwnMatches } from '@lukluk/domain/quotes/desk/endpoints';
import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useApi } from '../api/ApiContext';
import { businessKey } from './businesses';
import {
  findListed,
  itemsOf,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useResultsMeanwhile,
} from './queries';

// Matching a long list is slow work, and the catalog seldom changes while one reply is written.
const MATCHES_FRESH_MS = 5 * 60_000;
const SEARCH_FRESH_MS = 30_000;
const COUNTS_CHECK_MS = 60_000;

const MARK_ENDPOINTS = { ready: endpoints.markReady, handed_over: endpoints.markHandedOver };

const inboxKey = (businessId, ...rest) => [...businessKey(businessId), 'inbox', ...rest];

export const useInbox = (businessId, filters, options) =>
  usePagedQuery(endpoints.listInbox, {
    queryKey: inboxKey(businessId, 'lists', filters),
    params: { businessId },
    query: filters,
    placeholderData: useResultsMeanwhile(),
    ...options,
  });

export const useInboxCounts = (businessId, options) =>
  useApiQuery(endpoints.countInbox, {
    queryKey: inboxKey(businessId, 'counts'),
    params: { businessId },
    ...options,
  });

/** For an inbox that stays open all day. It asks only for the counts, until one of them changes. */
export function useKeepInboxCurrent(businessId) {
  const client = useQueryClient();
  const counts = useInboxCounts(businessId, { refetchInterval: COUNTS_CHECK_MS }).data;
  const earlier = useRef(counts);
  useEffect(() => {
    const queryKey = inboxKey(businessId, 'lists');
    if (earlier.current && earlier.current !== counts)
      client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    earlier.current = counts;
  }, [client, businessId, counts]);
}

/** Returns a function that refreshes the inbox, and its counts on the tab and the dashboard. */
export function useRefreshInbox(businessId) {
  const client = useQueryClient();
  return useCallback(
    () => client.invalidateQueries({ queryKey: businessKey(businessId) }),
    [client, businessId],
  );
}

export function useInboxRequest({ businessId, requestId }) {
  const client = useQueryClient();
  return useApiQuery(endpoints.getRequest, {
    queryKey: inboxKey(businessId, 'request', requestId),
    params: { requestId },
    query: { side: 'shop' },
    initialData: () => findListed(client, requestId, { queryKey: inboxKey(businessId, 'lists') }),
  });
}

export const useReplyFacts = ({ businessId, id: requestId }) =>
  useApiQuery(endpoints.getReplyFacts, {
    queryKey: inboxKey(businessId, 'facts', requestId),
    params: { requestId },
  });

/** The shop's likeliest products for each line that was asked for by name. */
export const useOwnMatches = ({ businessId, id: requestId, lines }) =>
  useApiQuery(listOwnMatches, {
    queryKey: [...businessKey(businessId), 'matches', requestId],
    params: { requestId },
    enabled: lines.some(({ productId }) => !productId),
    staleTime: MATCHES_FRESH_MS,
    select: itemsOf,
  });

/** The products that `q` finds. `searchNow(text)` is for a choice made before its results show. */
export function useProductsToOffer(businessId, q) {
  const api = useApi();
  const client = useQueryClient();
  const searchFor = (text) => ({
    queryKey: [...businessKey(businessId), 'toOffer', text],
    queryFn: () => api.call(findProductsToOffer, { params: { businessId }, query: { q: text } }),
    staleTime: SEARCH_FRESH_MS,
    meta: { stored: false },
  });
  const query = useQuery({
    ...searchFor(q),
    enabled: q !== '',
    select: itemsOf,
    placeholderData: useResultsMeanwhile(),
  });
  return { query, searchNow: (text) => client.fetchQuery(searchFor(text)).then(itemsOf) };
}

/** Options for a mutation that replies with the changed request. */
function useShowingChange({ businessId, id: requestId }) {
  const client = useQueryClient();
  const refreshInbox = useRefreshInbox(businessId);
  return {
    onSuccess: (request) =>
      client.setQueryData(inboxKey(businessId, 'request', requestId), request),
    onSettled() {
      refreshInbox();
    },
  };
}

/** To the reply form, the revision that it started from is the version of what it edits. */
export function useSendQuotation(request) {
  const api = useApi();
  const params = { requestId: request.id };
  return useMutation({
    async mutationFn({ version, ...reply }) {
      const body = { ...reply, replacesRevision: version };
      try {
        return await api.call(endpoints.sendQuotation, { params, body });
      } catch (error) {
        if (error.code !== 'stale_revision') throw error;
        const current = await api.call(endpoints.getRequest, { params, query: { side: 'shop' } });
        throw staleVersion({ ...current, version: current.quotation.revision });
      }
    },
    ...useShowingChange(request),
  });
}

const useRequestChange = (endpoint, request) =>
  useApiMutation(endpoint, { params: { requestId: request.id }, ...useShowingChange(request) });

export const useRefuseRequest = (request) => useRequestChange(endpoints.refuseRequest, request);

/** `mark` is 'ready' or 'handed_over'. */
export const useMarkOrder = (request, mark) => useRequestChange(MARK_ENDPOINTS[mark], request);
