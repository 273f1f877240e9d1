import { staleVersion } from '@lukluk/domain/api/problem';
import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../api/ApiContext';
import { businessKey } from './businesses';
import { findListed, useApiQuery, usePagedQuery } from './queries';

const inboxKey = (businessId) => [...businessKey(businessId), 'inbox'];

const requestKey = (businessId, requestId) => [...businessKey(businessId), 'request', requestId];

export const useInbox = (businessId, state) =>
  usePagedQuery(endpoints.listInbox, {
    queryKey: [...inboxKey(businessId), state],
    params: { businessId },
    query: { state },
  });

/** Returns a function that refreshes the inbox, and its count on the tab. */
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
    queryKey: requestKey(businessId, requestId),
    params: { requestId },
    initialData: () => findListed(client, requestId, { queryKey: inboxKey(businessId) }),
  });
}

/** To the reply form, the revision that it started from is the version of what it edits. */
export function useSendQuotation({ businessId, id: requestId }) {
  const api = useApi();
  const client = useQueryClient();
  const refreshInbox = useRefreshInbox(businessId);
  return useMutation({
    async mutationFn({ version, ...reply }) {
      const body = { ...reply, replacesRevision: version };
      try {
        return await api.call(endpoints.sendQuotation, { params: { requestId }, body });
      } catch (error) {
        if (error.code !== 'stale_revision') throw error;
        const current = await api.call(endpoints.getRequest, { params: { requestId } });
        throw staleVersion({ ...current, version: current.quotation.revision });
      }
    },
    onSuccess: (request) => client.setQueryData(requestKey(businessId, requestId), request),
    onSettled() {
      refreshInbox();
    },
  });
}
