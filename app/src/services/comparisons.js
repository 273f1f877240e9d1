import * as endpoints from '@lukluk/domain/comparisons/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';
import { QUOTES, useRefreshQuotes } from './quotes';

const COMPARISONS = [...QUOTES, 'comparisons'];
const COMPARISONS_PER_PAGE = 4;

const comparisonKey = (comparisonId) => [...QUOTES, 'comparison', comparisonId];

export const useComparisons = () =>
  usePagedQuery(endpoints.listComparisons, {
    queryKey: COMPARISONS,
    query: { limit: COMPARISONS_PER_PAGE },
  });

export const useComparison = (comparisonId) =>
  useApiQuery(endpoints.getComparison, {
    queryKey: comparisonKey(comparisonId),
    params: { comparisonId },
  });

export const useRivals = (requestId) =>
  useApiQuery(endpoints.getRivals, {
    queryKey: [...COMPARISONS, 'rivals', requestId],
    params: { requestId },
  });

/** A mutation that takes an endpoint's body, and stores the comparison that it answers with. */
function useComparisonChange(endpoint, comparisonId, options) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params: { comparisonId },
    async onSuccess(comparison) {
      await client.cancelQueries({ queryKey: comparisonKey(comparison.id) });
      client.setQueryData(comparisonKey(comparison.id), comparison);
      client.invalidateQueries({ queryKey: COMPARISONS });
    },
    ...options,
  });
}

export const useCreateComparison = () => useComparisonChange(endpoints.createComparison);

export const useUpdateComparison = (comparisonId) =>
  useComparisonChange(endpoints.updateComparison, comparisonId);

export const useRearrange = (comparisonId) =>
  useComparisonChange(endpoints.rearrangeComparison, comparisonId);

/** What the server found changed is on the screen by the time that its refusal is. */
export function useAcceptOffer(comparisonId) {
  const refreshQuotes = useRefreshQuotes();
  return useComparisonChange(endpoints.acceptOffer, comparisonId, { onSettled: refreshQuotes });
}

export function useDeleteComparison(comparisonId) {
  const client = useQueryClient();
  return useApiMutation(endpoints.deleteComparison, {
    params: { comparisonId },
    onSuccess: () => client.invalidateQueries({ queryKey: COMPARISONS }),
  });
}
