import { listProductsById } from '@lukluk/domain/catalog/endpoints';
import { useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useApi } from '../api/ApiContext';
import {
  firstScreenData,
  keepEarlyAdds,
  mayBeOld,
  removeFirstScreen,
  takeEarlyAdds,
} from '../platform/firstScreen';
import { addToCart } from '../stores/cart';
import { syncServerClock } from '../stores/serverClock';
import { reportCrash } from './crashReports';
import { factsIn } from './products/knownProducts';
import { productsOnDevice } from './products/onDevice';

/** Starts the app from what the server drew, so that it takes over with nothing left to load. */
export function seedFirstScreen(client) {
  const drawn = firstScreenData();
  if (!drawn) return;
  // What the device has kept since an old page was drawn outranks it: the clock and any reply.
  const isOld = mayBeOld();
  if (!isOld) {
    syncServerClock(Date.parse(drawn.now), performance.now());
    client.knownProducts.learn(factsIn(drawn.queries));
  }
  const age = { updatedAt: isOld ? 0 : Date.now() };
  for (const { queryKey, data } of drawn.queries) client.setQueryData(queryKey, data, age);
}

/** Puts into the cart what was added before the app ran, on this page or an earlier one. */
async function finishEarlyAdds(api, client) {
  const waiting = takeEarlyAdds();
  function add(product) {
    addToCart(product, waiting[product.id]);
    delete waiting[product.id];
  }

  productsOnDevice(client, ({ id }) => id in waiting).forEach(add);
  const ids = Object.keys(waiting).join();
  if (!ids) return;
  await api.call(listProductsById, { query: { ids } }).then(
    ({ items }) => items.forEach(add),
    () => keepEarlyAdds(waiting),
  );
}

/** Whichever screen the app starts on: Back may have left the drawn one while the script loaded. */
export function useTakeOverFirstScreen() {
  const api = useApi();
  const client = useQueryClient();
  useLayoutEffect(() => {
    removeFirstScreen()
      .then(() => finishEarlyAdds(api, client))
      .catch(reportCrash);
  }, [api, client]);
}
