import { getShop, listProductsById } from '@lukluk/domain/catalog/endpoints';
import { linesToAskAgain } from '@lukluk/domain/quotes/askAgain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useAttempt } from '../stores/attempts';
import { serverNow } from '../stores/serverClock';
import { attemptNamed, sendUntilAnswered } from './once';
import { useSendRequest } from './quotes';

/** An old request's shop and lines as they are today: `{ shop, lines }`. */
export function useRequestToday(request) {
  const api = useApi();
  const ids = request.lines.flatMap(({ productId }) => productId ?? []).join();
  return useQuery({
    queryKey: ['catalog', 'askAgain', request.id],
    meta: { stored: false },
    gcTime: 0,
    async queryFn({ signal }) {
      const [shop, { items }] = await Promise.all([
        api.call(getShop, { params: { idOrSlug: request.shop.id }, signal }),
        ids ? api.call(listProductsById, { query: { ids }, signal }) : { items: [] },
      ]);
      return { shop, lines: linesToAskAgain(request, items, serverNow()) };
    },
  });
}

/**
 * Takes the body of the request that follows an old one. While the mutation has an `unconfirmed`
 * attempt, it sends that again instead.
 */
export function useAskAgain(oldRequestId) {
  const { mutateAsync: send } = useSendRequest();
  const name = `again/${oldRequestId}`;
  const mutation = useMutation({
    mutationFn: (request) => sendUntilAnswered(attemptNamed(name), { request }, send),
  });
  return { ...mutation, unconfirmed: useAttempt(name) };
}
