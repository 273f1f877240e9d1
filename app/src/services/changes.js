import { applyBulkEdit, previewBulkEdit } from '@lukluk/domain/catalog/bulk/endpoints';
import { createGroups, proposeGroup } from '@lukluk/domain/catalog/variants/endpoints';
import { listChanges, undoChange } from '@lukluk/domain/changes/endpoints';
import { keepPreviousData, useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { clearUndoneBatch } from '../stores/photoBatches';
import { businessKey, refreshBusiness } from './businesses';
import { UNCACHED, useApiQuery, usePagedQuery } from './queries';

export const useRecentChanges = (businessId) =>
  usePagedQuery(listChanges, {
    queryKey: [...businessKey(businessId), 'changes'],
    params: { businessId },
  });

/** A mutation that may write every product of the shop. `callOf` turns its input into the call. */
function useChange(endpoint, businessId, callOf = (body) => ({ params: { businessId }, body })) {
  const api = useApi();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input) => api.call(endpoint, { ...callOf(input), isSlow: true }),
    onSuccess({ id, undoneAt }) {
      if (undoneAt) clearUndoneBatch(id);
      refreshBusiness(client, businessId);
    },
  });
}

export const useBulkEdit = (businessId) => useChange(applyBulkEdit, businessId);

export const useCreateGroups = (businessId) => useChange(createGroups, businessId);

export const useUndoChange = (businessId) =>
  useChange(undoChange, businessId, (changeId) => ({ params: { businessId, changeId } }));

/** It is never kept, and never changes by itself while the user reads it. */
function usePreview(endpoint, businessId, body, options) {
  return useApiQuery(endpoint, {
    queryKey: [...businessKey(businessId), endpoint.path, body],
    params: { businessId },
    body,
    staleTime: 'static',
    ...UNCACHED,
    ...options,
  });
}

export const useBulkPreview = (businessId, body) =>
  usePreview(previewBulkEdit, businessId, body, {
    enabled: Boolean(body.edit),
    placeholderData: keepPreviousData,
  });

export const useGroupProposal = (businessId, productIds) =>
  usePreview(proposeGroup, businessId, { productIds });
