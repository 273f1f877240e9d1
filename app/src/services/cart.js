import { withShop } from '@lukluk/domain/cart/groups';
import { getShop, listProductsById } from '@lukluk/domain/catalog/endpoints';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { unlessGone } from '../api/failures';
import { changeCartGroup, findCartGroup, removeSentFromCart, setCartDetails } from '../stores/cart';
import { sendUntilAnswered } from './once';
import { useSendRequest } from './quotes';

const CART = ['catalog', 'cart'];

/** Keeps a group's copy of its shop and products current. The cart holds them, not the query. */
export function useCartRecheck(shopId) {
  const api = useApi();
  return useQuery({
    queryKey: [...CART, shopId],
    meta: { stored: false },
    async queryFn({ signal }) {
      const productIds = findCartGroup(shopId)?.lines.map(({ productId }) => productId) ?? [];
      const [shop] = await Promise.all([
        api.call(getShop, { params: { idOrSlug: shopId }, signal }).catch(unlessGone),
        // Like any reply about products, this one reaches the cart by itself.
        api.call(listProductsById, { query: { ids: productIds.join() }, signal }),
      ]);
      if (shop) changeCartGroup(shop, (group) => withShop(group, shop));
      return null;
    },
  });
}

export function useRefreshCart() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: CART });
}

/** A group is the home of its own attempt, and is locked for as long as it has one. */
export const attemptOfGroup = (shop) => ({
  unconfirmed: findCartGroup(shop.id)?.attempt,
  keep: (attempt) => setCartDetails(shop, { attempt }),
  drop: (key, owner) => setCartDetails(shop, { attempt: null }, owner),
});

/** Returns a function that sends a group's request, or the one that is still unconfirmed. */
export function useSendCartGroup() {
  const { mutateAsync: send } = useSendRequest();
  return ({ shop }, request) =>
    sendUntilAnswered(attemptOfGroup(shop), { request }, async (attempt) => {
      const sent = await send(attempt);
      await removeSentFromCart(sent);
      return sent;
    });
}
