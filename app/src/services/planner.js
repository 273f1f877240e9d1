import * as endpoints from '@lukluk/domain/deals/planner/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useLanguage } from '../stores/preferences';
import { businessKey, refreshBusiness } from './businesses';
import {
  itemsOf,
  UNCACHED,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
  useResultsMeanwhile,
} from './queries';

const plannerKey = (businessId, ...more) => [...businessKey(businessId), 'planner', ...more];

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

/** Asks about the deal in the editor, whenever there is a `body` to ask with. */
function useQuestion(endpoint, businessId, body) {
  return useApiQuery(endpoint, {
    queryKey: plannerKey(businessId, endpoint.path, body),
    params: { businessId },
    body,
    enabled: Boolean(body),
    placeholderData: useResultsMeanwhile(),
    ...UNCACHED,
  });
}

export const useDealCheck = (businessId, outline) =>
  useQuestion(endpoints.checkDeal, businessId, outline);

export const useFoundAmong = (businessId, productIds, q) =>
  useQuestion(endpoints.findAmongChosen, businessId, q && { productIds, q });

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

function useDealEdit(endpoint, { businessId, id: dealId }) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params: { businessId, dealId },
    onSuccess(saved) {
      if (saved) client.setQueryData(plannerKey(businessId, 'deal', saved.id), saved);
      refreshBusiness(client, businessId);
    },
  });
}

export const useSaveDeal = (deal) =>
  useDealEdit(deal.id ? endpoints.updateDeal : endpoints.createDeal, deal);

export const useEndDeal = (deal) => useDealEdit(endpoints.endDeal, deal);

export const useDeleteDeal = (deal) => useDealEdit(endpoints.deleteDeal, deal);

export const useDuplicateDeal = (deal) => useDealEdit(endpoints.duplicateDeal, deal);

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
