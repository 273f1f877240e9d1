import { withCatalog } from '@lukluk/domain/cart/groups';
import { getShop, listProductsById } from '@lukluk/domain/catalog/endpoints';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { isRefusal } from '../api/failures';
import { newIdempotencyKey } from '../api/idempotencyKey';
import { changeCartGroup, findCartGroup, removeSentFromCart, setCartDetails } from '../stores/cart';
import { currentOwner } from '../stores/session';
import { useSendRequest } from './quotes';

const CART = ['catalog', 'cart'];

// The server gives these before it looks at the key, so they say nothing of an earlier try.
const TURNED_AWAY = [401, 429];

function unlessGone(error) {
  if (error.status !== 404) throw error;
}

/** Keeps a group's copy of its shop and products current. The cart holds them, not the query. */
export function useCartRecheck(shopId) {
  const api = useApi();
  return useQuery({
    queryKey: [...CART, shopId],
    meta: { stored: false },
    async queryFn({ signal }) {
      const productIds = findCartGroup(shopId)?.lines.map(({ productId }) => productId) ?? [];
      const [shop, { items: products }] = await Promise.all([
        api.call(getShop, { params: { idOrSlug: shopId }, signal }).catch(unlessGone),
        api.call(listProductsById, { query: { ids: productIds.join() }, signal }),
      ]);
      changeCartGroup({ id: shopId }, (group) =>
        withCatalog(group, { shop, productIds, products }),
      );
      return null;
    },
  });
}

export function useRefreshCart() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: CART });
}

/**
 * Returns a function that sends a group's request. The attempt is stored first and, until the server
 * has said yes or no, is sent again as it was: a lost reply neither doubles a request nor loses it.
 */
export function useSendCartGroup() {
  const { mutateAsync: send } = useSendRequest();
  return async ({ shop, attempt: unconfirmed }, request) => {
    const owner = currentOwner();
    const attempt = unconfirmed ?? { key: newIdempotencyKey(), request };
    await setCartDetails(shop, { attempt });
    try {
      const sent = await send(attempt);
      await removeSentFromCart(sent);
      return sent;
    } catch (error) {
      const isInDoubt = !isRefusal(error) || (unconfirmed && TURNED_AWAY.includes(error.status));
      if (!isInDoubt) await setCartDetails(shop, { attempt: null }, owner);
      throw error;
    }
  };
}
