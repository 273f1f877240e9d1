import * as endpoints from '@lukluk/domain/operator/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery, useResultsMeanwhile } from './queries';

// Other people's addresses and numbers are not kept on the operator's device.
const optionsFor = (endpoint, input) => ({
  queryKey: ['operator', endpoint.path, input],
  meta: { stored: false },
  staleTime: 0,
  ...input,
});

export const useContactEmail = () =>
  useApiQuery(endpoints.getContact, { queryKey: ['contact'], select: ({ email }) => email });

export const useSendReport = () => useApiMutation(endpoints.sendReport);

export const useWorkload = () =>
  useApiQuery(endpoints.getWorkload, optionsFor(endpoints.getWorkload));

export const useShopFile = (shopId) =>
  useApiQuery(endpoints.getShopFile, optionsFor(endpoints.getShopFile, { params: { shopId } }));

export const useOperatorList = (endpoint, input) =>
  usePagedQuery(endpoint, {
    ...optionsFor(endpoint, input),
    placeholderData: useResultsMeanwhile(),
  });

/** An act can change anything that is on screen. */
export function useAct(endpoint, params) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params,
    onSuccess() {
      client.invalidateQueries();
    },
  });
}
