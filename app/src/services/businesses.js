import * as endpoints from '@lukluk/domain/businesses/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';
import { isPublicQuery } from './queryClient';

/** The user's shops and invitations are both under this key. */
export const MEMBERSHIPS = ['memberships'];

/** Every private query of a shop begins with this key. */
export const businessKey = (businessId) => ['business', businessId];

export const useBusinesses = () =>
  usePagedQuery(endpoints.listMyBusinesses, { queryKey: [...MEMBERSHIPS, 'businesses'] });

export const useBusiness = (businessId) =>
  useApiQuery(endpoints.getBusiness, { queryKey: businessKey(businessId), params: { businessId } });

export const useDashboard = (businessId) =>
  useApiQuery(endpoints.getDashboard, {
    queryKey: [...businessKey(businessId), 'dashboard'],
    params: { businessId },
  });

/** A shop's name, colours, VAT and members show on many screens, the shoppers' included. */
export function refreshBusiness(client, businessId) {
  client.invalidateQueries({ queryKey: MEMBERSHIPS });
  client.invalidateQueries({ predicate: isPublicQuery });
  return client.invalidateQueries({ queryKey: businessKey(businessId) });
}

function useSaveBusiness(endpoint, params) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params,
    onSuccess(business) {
      client.setQueryData(businessKey(business.id), business);
      refreshBusiness(client, business.id);
    },
  });
}

export const useCreateBusiness = () => useSaveBusiness(endpoints.createBusiness);

export const useUpdateBusiness = (businessId) =>
  useSaveBusiness(endpoints.updateBusiness, { businessId });

export function useSetDeliveryOptions(businessId) {
  const client = useQueryClient();
  return useApiMutation(endpoints.setDeliveryOptions, {
    params: { businessId },
    onSuccess: () => refreshBusiness(client, businessId),
  });
}

export function useDeleteBusiness(businessId, onDeleted) {
  const client = useQueryClient();
  return useApiMutation(endpoints.deleteBusiness, {
    params: { businessId },
    onSuccess() {
      onDeleted();
      refreshBusiness(client, businessId);
    },
  });
}
