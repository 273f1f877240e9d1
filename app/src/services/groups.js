import * as endpoints from '@lukluk/domain/catalog/variants/endpoints';
import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { businessKey, refreshBusiness } from './businesses';
import { useApiMutation, useApiQuery } from './queries';

const groupQuery = (api, businessId, groupId) => ({
  queryKey: [...businessKey(businessId), 'groups', groupId],
  queryFn: ({ signal }) =>
    api.call(endpoints.getOwnGroup, { params: { businessId, groupId }, signal }),
});

export const useOwnGroup = (businessId, groupId) =>
  useQuery(groupQuery(useApi(), businessId, groupId));

const dataOfEach = (queries) => queries.map(({ data }) => data);

/** Each is undefined until it has loaded. */
export function useOwnGroups(businessId, groupIds) {
  const api = useApi();
  return useQueries({
    queries: groupIds.map((groupId) => groupQuery(api, businessId, groupId)),
    combine: dataOfEach,
  });
}

/** One page: as many as can be confirmed at once. The server reads every name to find them. */
export const useGroupSuggestions = (businessId, cursor) =>
  useApiQuery(endpoints.listGroupSuggestions, {
    queryKey: [...businessKey(businessId), 'groupSuggestions', cursor],
    params: { businessId },
    query: { cursor },
    refetchOnWindowFocus: false,
    gcTime: 0,
    meta: { stored: false },
  });

function useGroupEdit(endpoint, params) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params,
    onSuccess() {
      refreshBusiness(client, params.businessId);
    },
  });
}

export const useCreateGroup = (businessId) => useGroupEdit(endpoints.createGroup, { businessId });

export const useUpdateGroup = (businessId, groupId) =>
  useGroupEdit(endpoints.updateGroup, { businessId, groupId });

export const useDissolveGroup = (businessId, groupId) =>
  useGroupEdit(endpoints.dissolveGroup, { businessId, groupId });
