import * as endpoints from '@lukluk/domain/quotes/blocking/endpoints';
import { businessKey } from './businesses';
import { useRefreshInbox } from './inbox';
import { itemsOf, useApiMutation, useApiQuery } from './queries';

export const useBlockedSenders = (businessId) =>
  useApiQuery(endpoints.listBlockedSenders, {
    queryKey: [...businessKey(businessId), 'blockedSenders'],
    params: { businessId },
    select: itemsOf,
  });

export const useBlockSender = ({ id: requestId, businessId }) =>
  useApiMutation(endpoints.blockSender, {
    params: { requestId },
    onSettled: useRefreshInbox(businessId),
  });

export const useUnblockSender = (businessId, blockId) =>
  useApiMutation(endpoints.unblockSender, {
    params: { businessId, blockId },
    onSettled: useRefreshInbox(businessId),
  });
