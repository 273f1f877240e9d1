import { keyForShop } from '@lukluk/domain/comparisons/askPlans';
import { askShops } from '@lukluk/domain/comparisons/endpoints';
import { findStockists } from '@lukluk/domain/matching/endpoints';
import { IDEMPOTENCY_HEADER } from '@lukluk/domain/quotes/inputs';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api/ApiContext';
import { newIdempotencyKey } from '../api/idempotencyKey';
import { removeSentFromCart, setCartDetails } from '../stores/cart';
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

/**
 * Takes the body of `askShops`. Every try of one screen has the same key, so each shop gets one
 * request. The `cart` group keeps its own as an attempt, and so cannot send a second either.
 */
export function useAskShops(cart) {
  const api = useApi();
  const client = useQueryClient();
  const [key] = useState(newIdempotencyKey);
  const refresh = (name) => client.invalidateQueries({ queryKey: [name] });
  const setAttempt = (attempt) => setCartDetails(cart.shop, { attempt });

  return useMutation({
    async mutationFn(body) {
      if (cart) await setAttempt({ key: keyForShop(key, cart.shop.id), request: cart.request });
      return api.call(askShops, { body, headers: { [IDEMPOTENCY_HEADER]: key } });
    },
    onSuccess({ requests: [first] }) {
      if (cart) removeSentFromCart(first);
      client.invalidateQueries({ queryKey: QUOTES });
    },
    async onError({ status, code }) {
      const wasNeverSent = [400, 404, 409].includes(status) && code !== 'idempotency_key_reused';
      if (!wasNeverSent) return;
      if (cart) await setAttempt(null);
      await Promise.all(['stockists', 'catalog'].map(refresh));
    },
  });
}
