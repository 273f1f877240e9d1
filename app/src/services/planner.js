import * as endpoints from '@lukluk/domain/deals/planner/endpoints';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useLanguage } from '../stores/preferences';
import { businessKey, refreshBusiness } from './businesses';
import {
  itemsOf,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useResultsMeanwhile,
} from './queries';

const plannerKey = (businessId, ...more) => [...businessKey(businessId), 'planner', ...more];

// Neither kept in memory once it is off screen, nor written to the device.
const UNCACHED = { gcTime: 0, meta: { stored: false } };

export const usePlannedDeals = (businessId, phase) =>
  usePagedQuery(endpoints.listPlannedDeals, {
    queryKey: plannerKey(businessId, phase),
    params: { businessId },
    query: { phase },
  });

/** `period` is `{ from, until }`. */
export const useDealTimeline = (businessId, period) =>
  useApiQuery(endpoints.getDealTimeline, {
    queryKey: plannerKey(businessId, 'timeline', period),
    params: { businessId },
    query: period,
  });

export const useOwnDeal = (businessId, dealId) =>
  useApiQuery(endpoints.getOwnDeal, {
    queryKey: plannerKey(businessId, 'deal', dealId),
    params: { businessId, dealId },
  });

export function useDealCheck(businessId, outline) {
  const api = useApi();
  return useQuery({
    queryKey: plannerKey(businessId, 'check', outline),
    queryFn: ({ signal }) =>
      api.call(endpoints.checkDeal, { params: { businessId }, body: outline, signal }),
    enabled: Boolean(outline),
    placeholderData: useResultsMeanwhile(),
    ...UNCACHED,
  });
}

export const useCheckDealNow = (businessId) =>
  useApiMutation(endpoints.checkDeal, { params: { businessId } });

/** A mutation that takes a category's id, or none for the whole shop. */
export function usePickableIds(businessId) {
  const api = useApi();
  return useMutation({
    mutationFn: (category) =>
      api.call(endpoints.listPickableIds, { params: { businessId }, query: { category } }),
  });
}

/** `edit(call, input)` makes its calls with `call(endpoint, body)`. */
function useDealEdit({ businessId, id: dealId }, edit) {
  const api = useApi();
  const client = useQueryClient();
  const call = (endpoint, body) => api.call(endpoint, { params: { businessId, dealId }, body });
  return useMutation({
    mutationFn: (input) => edit(call, input),
    onSuccess(saved) {
      if (saved) client.setQueryData(plannerKey(businessId, 'deal', saved.id), saved);
      refreshBusiness(client, businessId);
    },
  });
}

export const useSaveDeal = (deal) =>
  useDealEdit(deal, (call, body) =>
    call(deal.id ? endpoints.updateDeal : endpoints.createDeal, body),
  );

export const useEndDeal = (deal) => useDealEdit(deal, (call) => call(endpoints.endDeal));

export const useDeleteDeal = (deal) => useDealEdit(deal, (call) => call(endpoints.deleteDeal));

export const useDuplicateDeal = (deal) =>
  useDealEdit(deal, (call) => call(endpoints.duplicateDeal));

export const useChosenAsOf = (businessId, at, ids) =>
  useApiQuery(endpoints.previewChosenProducts, {
    queryKey: plannerKey(businessId, 'chosen', at, ids),
    params: { businessId },
    query: { at, ids: ids.join() },
    select: itemsOf,
    enabled: ids.length > 0,
    placeholderData: useResultsMeanwhile(),
    meta: { stored: false },
  });

const usePreview = (endpoint, businessId, query) =>
  usePagedQuery(endpoint, {
    queryKey: plannerKey(businessId, endpoint.path, query),
    params: { businessId },
    query,
    ...UNCACHED,
  });

export const usePreviewDeals = (businessId, at) =>
  usePreview(endpoints.previewDeals, businessId, { at });

export const usePreviewProducts = (businessId, at, filters) =>
  usePreview(endpoints.previewProducts, businessId, {
    ...filters,
    grouped: true,
    at,
    language: useLanguage(),
  });
