import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { TRANSITIONS } from '@lukluk/domain/quotes/states';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../api/ApiContext';
import { useSignedIn } from '../stores/session';
import { findListed, useApiQuery, usePagedQuery } from './queries';

/** Every query of the shopper's own requests and comparisons begins with this key. */
export const QUOTES = ['quotes'];

const MY_REQUESTS = [...QUOTES, 'requests'];

const requestKey = (requestId) => [...QUOTES, 'request', requestId];

const DECISIONS = {
  accept: endpoints.acceptQuotation,
  decline: endpoints.declineQuotation,
  cancel: endpoints.cancelRequest,
};

export function useRefreshQuotes() {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({ queryKey: QUOTES }), [client]);
}

/** How many quotations the shopper has yet to read. */
export function useUnreadQuotes() {
  const isSignedIn = useSignedIn();
  const { data } = useApiQuery(endpoints.countUnreadQuotes, {
    queryKey: [...QUOTES, 'unread'],
    enabled: isSignedIn,
  });
  return (isSignedIn && data?.count) || 0;
}

export const useMyRequests = (state) =>
  usePagedQuery(endpoints.listMyRequests, { queryKey: [...MY_REQUESTS, state], query: { state } });

/** Lists hold whole requests, so one that was listed opens at once, and offline too. */
export function useRequest(requestId) {
  const client = useQueryClient();
  return useApiQuery(endpoints.getRequest, {
    queryKey: requestKey(requestId),
    params: { requestId },
    initialData: () => findListed(client, requestId, { queryKey: MY_REQUESTS }),
  });
}

/** Takes `{ key, request }`. However often one key is sent, it makes one request. */
export function useSendRequest() {
  const api = useApi();
  const client = useQueryClient();
  const refreshQuotes = useRefreshQuotes();
  return useMutation({
    mutationFn: ({ key, request }) => api.call(endpoints.sendRequest, { body: request, key }),
    onSuccess(request) {
      client.setQueryData(requestKey(request.id), request);
      refreshQuotes();
    },
    // What the server found changed is on the screen by the time that its refusal is.
    onError: ({ status }) =>
      [404, 409].includes(status) && client.invalidateQueries({ queryKey: ['catalog'] }),
  });
}

/** Takes `{ action, revision }`, the revision being the one that the shopper has before them. */
export function useDecide(requestId) {
  const api = useApi();
  const client = useQueryClient();
  const refreshQuotes = useRefreshQuotes();
  const params = { requestId };
  return useMutation({
    mutationFn: ({ action, revision }) =>
      api.call(DECISIONS[action], { params, body: { revision } }).catch((error) => {
        const wasDoneByEarlierTry = error.details?.state === TRANSITIONS[action].to;
        if (!wasDoneByEarlierTry) throw error;
        return api.call(endpoints.getRequest, { params });
      }),
    onSuccess: (request) => client.setQueryData(requestKey(requestId), request),
    onSettled() {
      refreshQuotes();
    },
  });
}

/** Takes `{ requestId, revision }`. */
export function useMarkRead() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ requestId, revision }) =>
      api.call(endpoints.markQuotationRead, { params: { requestId }, body: { revision } }),
    onSuccess: useRefreshQuotes(),
  });
}
