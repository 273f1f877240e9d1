import { keyOfPart } from '@lukluk/domain/api/idempotency';
import { askShops } from '@lukluk/domain/comparisons/endpoints';
import { findStockists } from '@lukluk/domain/matching/endpoints';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { useAttempt } from '../stores/attempts';
import { removeSentFromCart, useCartGroup } from '../stores/cart';
import { attemptOfGroup } from './cart';
import { attemptNamed, sendUntilAnswered } from './once';
import { QUOTES } from './quotes';

export function useStockists({ items, askedShopIds }, includeShopIds) {
  const api = useApi();
  const body = {
    items: items.map(({ nameEn, nameFr }) => ({ nameEn, nameFr })),
    exceptShopIds: askedShopIds,
    includeShopIds,
  };
  return useQuery({
    queryKey: ['stockists', body],
    queryFn: ({ signal }) => api.call(findStockists, { body, signal }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
    // The matches must not move under the shopper's finger, nor between a try and its retry.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
    meta: { stored: false },
  });
}

/** The cart keeps its own request as an attempt too, and so cannot send a second. */
function togetherWithCart(home, { shop }) {
  const group = attemptOfGroup(shop);
  const partOf = ({ key, request }) => ({
    key: keyOfPart(key, shop.id),
    request: request.asks[0].request,
  });
  return {
    ...home,
    keep: (attempt) => Promise.all([home.keep(attempt), group.keep(partOf(attempt))]),
    drop: (key, owner) => Promise.all([home.drop(key, owner), group.drop(key, owner)]),
  };
}

/** An attempt from a cart is over once the cart has confirmed its request by itself. */
function useUnconfirmed(name, cart) {
  const attempt = useAttempt(name);
  const cartsKey = useCartGroup(cart?.shop.id)?.attempt?.key;
  const isOwn = !cart || cartsKey === keyOfPart(attempt?.key, cart.shop.id);
  return isOwn ? { unconfirmed: attempt } : { waitsForCart: Boolean(cartsKey) };
}

/**
 * Takes the body of `askShops` for a wanted list. While the mutation has an `unconfirmed` attempt,
 * it sends that again instead. It `waitsForCart` while the cart has one that was not made here.
 */
export function useAskShops({ cart, joins, askedShopIds }) {
  const api = useApi();
  const client = useQueryClient();
  const name = `ask/${JSON.stringify([joins, askedShopIds])}`;
  const { unconfirmed, waitsForCart } = useUnconfirmed(name, cart);
  const refresh = (queryName) => client.invalidateQueries({ queryKey: [queryName] });

  async function send({ key, request: body }) {
    const outcome = await api.call(askShops, { body, key });
    if (cart) await removeSentFromCart(outcome.requests[0]);
    return outcome;
  }

  const mutation = useMutation({
    mutationFn(request) {
      const home = { ...attemptNamed(name), unconfirmed };
      return sendUntilAnswered(cart ? togetherWithCart(home, cart) : home, { request }, send);
    },
    onSuccess() {
      client.invalidateQueries({ queryKey: QUOTES });
    },
    onError: ({ status }) =>
      [400, 404, 409].includes(status) && Promise.all(['stockists', 'catalog'].map(refresh)),
  });
  return { ...mutation, unconfirmed, waitsForCart };
}
