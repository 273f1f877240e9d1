import { comparisonDocument, quotationDocument } from '@lukluk/domain/documents/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { saveDocument } from '../platform/saveDocument';
import { useApiMutation, useApiQuery } from './queries';

/** Saves what a `documentEndpoint` draws, in any language that is given to `mutate`. */
export function useSaveDocument(endpoint, params, query) {
  const api = useApi();
  return useMutation({
    mutationFn: (language) =>
      saveDocument(api, endpoint, { params, query: { ...query, language } }),
  });
}

// In all that follows, `params` is `{ requestId }` or `{ comparisonId }`.
const endpointsOf = ({ requestId }) => (requestId ? quotationDocument : comparisonDocument);

export const useSavePdf = (params, query) =>
  useSaveDocument(endpointsOf(params).getPdf, params, query);

/** The query for a read-only `link`, and the mutations that `make` and `withdraw` it. */
export function useReadOnlyLink(params) {
  const client = useQueryClient();
  const { getLink, makeLink, withdrawLink } = endpointsOf(params);
  const queryKey = ['readOnlyLink', params];
  async function onSuccess(link) {
    await client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, link);
  }
  return {
    link: useApiQuery(getLink, { queryKey, params, staleTime: 0 }),
    make: useApiMutation(makeLink, { params, onSuccess }),
    withdraw: useApiMutation(withdrawLink, { params, onSuccess }),
  };
}
