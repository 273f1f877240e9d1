import { useLayoutEffect } from 'react';
import { firstScreenData, removeFirstScreen } from '../platform/firstScreen';
import { syncServerClock } from '../stores/serverClock';
import { catalogKeys } from './catalog';
import { dealKeys } from './deals';
import { factsIn } from './products/knownProducts';

const asFirstPage = (page) => ({ pages: [page], pageParams: [null] });

/** Starts the app from what the server drew, so that it takes over with nothing left to load. */
export function seedFirstScreen(client) {
  const data = firstScreenData();
  if (!data) return;
  const { now, shop, product, catalog } = data;
  syncServerClock(Date.parse(now), performance.now());
  client.knownProducts.learn(factsIn(data));
  client.setQueryData(catalogKeys.shop(shop.slug), shop);
  if (product) client.setQueryData(catalogKeys.product(product.id), product);
  if (catalog) {
    client.setQueryData(catalogKeys.categories(shop.id), catalog.categories);
    client.setQueryData(dealKeys.list({ shop: shop.id }), asFirstPage(catalog.deals));
    client.setQueryData(
      catalogKeys.shopProducts(shop.id, catalog.filters),
      asFirstPage(catalog.products),
    );
  }
}

/** Whichever screen the app starts on: Back may have left the drawn one while the script loaded. */
export function useTakeOverFirstScreen() {
  useLayoutEffect(() => {
    removeFirstScreen();
  }, []);
}
