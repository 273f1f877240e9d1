import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { businessKey } from './businesses';
import { itemsOf, useApiMutation, useApiQuery, useRefreshOnFocus } from './queries';
import { QUOTES } from './quotes';

/** Whatever refreshes a side's requests and badges refreshes its timelines too. */
const keyOfSide = ({ businessId }, side) =>
  side === 'shop' ? [...businessKey(businessId), 'inbox'] : QUOTES;

/** A request's events and messages, oldest first, as its 'shopper' or its 'shop' reads them. */
export function useTimeline(request, side) {
  const timeline = useApiQuery(endpoints.getTimeline, {
    queryKey: [...keyOfSide(request, side), 'timeline', request.id],
    params: { requestId: request.id },
    query: { side },
    select: itemsOf,
  });
  useRefreshOnFocus(timeline);
  return timeline;
}

function useTimelineMutation(endpoint, request, side) {
  const client = useQueryClient();
  return useApiMutation(endpoint, {
    params: { requestId: request.id },
    onSuccess() {
      client.invalidateQueries({ queryKey: keyOfSide(request, side) });
    },
  });
}

/** Takes `{ side, text }`. */
export const useSendMessage = (request, side) =>
  useTimelineMutation(endpoints.sendMessage, request, side);

/** Takes `{ side, lastId }`. */
export const useMarkMessagesRead = (request, side) =>
  useTimelineMutation(endpoints.markMessagesRead, request, side);
