import * as endpoints from '@lukluk/domain/catalog/variants/endpoints';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { businessKey } from './businesses';
import { useCatalogEdit } from './inventory';
import { UNCACHED, useApiQuery } from './queries';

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
    ...UNCACHED,
  });

export const useCreateGroup = (businessId) => useCatalogEdit(endpoints.createGroup, { businessId });

export const useUpdateGroup = (businessId, groupId) =>
  useCatalogEdit(endpoints.updateGroup, { businessId, groupId });

export const useDissolveGroup = (businessId, groupId) =>
  useCatalogEdit(endpoints.dissolveGroup, { businessId, groupId });
