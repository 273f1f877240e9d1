import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { TRANSITIONS } from '@lukluk/domain/quotes/states';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useApi } from '../api/ApiContext';
import { useOnline } from './connection';
import { findListed, useApiMutation, useApiQuery, usePagedQuery } from './queries';
import { QUOTES } from './unreadQuotes';

export { QUOTES };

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

/** Returns a function that shows a request as the server has just given it. */
function useKeepRequest() {
  const client = useQueryClient();
  const refreshQuotes = useRefreshQuotes();
  return (request) => {
    client.setQueryData(requestKey(request.id), request);
    refreshQuotes();
  };
}

/** Takes `{ key, request }`. However often one key is sent, it makes one request. */
export function useSendRequest() {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ key, request }) => api.call(endpoints.sendRequest, { body: request, key }),
    onSuccess: useKeepRequest(),
    // What the server found changed is on the screen by the time that its refusal is.
    onError: ({ status }) =>
      [404, 409].includes(status) && client.invalidateQueries({ queryKey: ['catalog'] }),
  });
}

export const useAskAboutProduct = (productId) =>
  useApiMutation(endpoints.askAboutProduct, { params: { productId }, onSuccess: useKeepRequest() });

export const useNameBuyer = (requestId) =>
  useApiMutation(endpoints.nameBuyer, { params: { requestId }, onSuccess: useKeepRequest() });

/** Takes an `action` and its body, whose revision is the one that the shopper has before them. */
export function useDecide(requestId) {
  const api = useApi();
  const refreshQuotes = useRefreshQuotes();
  const params = { requestId };
  return useMutation({
    mutationFn: ({ action, ...body }) =>
      api.call(DECISIONS[action], { params, body }).catch((error) => {
        const wasDoneByEarlierTry = error.details?.state === TRANSITIONS[action].to;
        if (!wasDoneByEarlierTry) throw error;
        return api.call(endpoints.getRequest, { params });
      }),
    onSuccess: useKeepRequest(),
    // As above: the refusal waits for the request that explains it.
    onError: ({ status }) => status === 409 && refreshQuotes(),
  });
}

/** Marks the quotations of `requests` read, while their screen is in view. */
export function useReadReceipts(requests) {
  const api = useApi();
  const markRead = ([requestId, revision]) =>
    api.call(endpoints.markQuotationRead, { params: { requestId }, body: { revision } });
  const { mutate } = useMutation({
    mutationFn: (receipts) => Promise.all(receipts.map(markRead)),
    onSuccess: useRefreshQuotes(),
  });

  const [isFocused, isOnline] = [useIsFocused(), useOnline()];
  const unread = requests.filter((request) => isFocused && isOnline && request.unread);
  const due = JSON.stringify(unread.map(({ id, quotation }) => [id, quotation.revision]));

  useEffect(() => {
    const receipts = JSON.parse(due);
    if (receipts.length > 0) mutate(receipts);
  }, [due, mutate]);
}
