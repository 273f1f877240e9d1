import { getProduct, listProductsById, listShopProducts } from '@lukluk/domain/catalog/endpoints';
import * as inventory from '@lukluk/domain/catalog/inventory/endpoints';
import { previewProducts } from '@lukluk/domain/deals/planner/endpoints';
import { dehydrate, hydrate } from '@tanstack/react-query';
import { learningApi } from '../../app/src/services/products/learning';
import { createQueryClient } from '../../app/src/services/queryClient';
import { addToCart, findCartGroup } from '../../app/src/stores/cart';
import { createMemoryApi } from '../memoryApi';

const HAMMER = { params: { businessId: '1', shopId: '1', productId: '1' } };

/** A device that has loaded the first shop's catalog and its owner's list. */
async function openDevice(server = createMemoryApi()) {
  const client = createQueryClient();
  const api = learningApi(server, client);
  client.setQueryData(['catalog'], await api.call(listShopProducts, HAMMER));
  client.setQueryData(['own'], await api.call(inventory.listOwnProducts, HAMMER));
  const itemsIn = (name) => client.getQueryData([name]).items;
  return { server, client, api, itemsIn, hammer: server.data.products[0] };
}

/** Starts a read that the server answers at once. The reply arrives when the result is called. */
async function startSlowRead({ server, client }, endpoint) {
  const reply = await server.call(endpoint, HAMMER);
  let deliver;
  const call = () => new Promise((resolve) => (deliver = resolve));
  const read = learningApi({ call }, client).call(endpoint, HAMMER);
  return () => {
    deliver(reply);
    return read;
  };
}

test('a new kind of reply teaches and learns at any depth, and keeps its own fields', async () => {
  const { client, itemsIn } = await openDevice();
  const [hammer, ladder] = itemsIn('catalog');
  const pick = { ...hammer, match: 'near', shop: { ...hammer.shop, rank: 3 } };
  client.setQueryData(['picks'], { rows: [{ best: pick }] });

  const found = { ...hammer, priceVt: 2000, stock: 2, match: 'full' };
  const api = learningApi({ call: async () => ({ elsewhere: [found] }) }, client);
  await api.call({ method: 'GET', path: '/elsewhere' });

  expect(client.getQueryData(['picks']).rows[0].best).toEqual({ ...pick, priceVt: 2000, stock: 2 });
  expect(itemsIn('catalog')[0]).toEqual({ ...hammer, priceVt: 2000, stock: 2 });
  expect(itemsIn('catalog')[1]).toBe(ladder);
  expect(itemsIn('own')[0]).toMatchObject({ priceVt: 2000, stock: 2 });
});

test('a slow reply does not undo what a later question found', async () => {
  const device = await openDevice();
  const arrive = await startSlowRead(device, listShopProducts);
  device.hammer.priceVt = 2000;
  await device.api.call(getProduct, HAMMER);
  device.client.setQueryData(['slow'], await arrive());

  expect(device.itemsIn('slow')[0].priceVt).toBe(2000);
  expect(device.itemsIn('catalog')[0].priceVt).toBe(2000);
});

test("an owner's edits reach the catalog and the cart, where a hidden price stays unseen", async () => {
  const { api, itemsIn } = await openDevice();
  const edit = (body) => api.call(inventory.updateProduct, { ...HAMMER, body });
  const line = () => findCartGroup('1').lines[0];
  await addToCart(itemsIn('catalog')[0]);

  await edit({ nameEn: 'Mallet', priceVt: 2000 });
  expect(itemsIn('catalog')[0]).toMatchObject({ nameEn: 'Mallet', priceVt: 2000, deals: [] });
  expect(line()).toMatchObject({ priceVtSnapshot: 1000, product: { priceVt: 2000 } });

  await edit({ visible: false, priceVt: 3000 });
  expect(itemsIn('catalog').map(({ nameEn }) => nameEn)).toEqual(['Ladder']);
  expect(itemsIn('own')[0]).toMatchObject({ visible: false, priceVt: 3000 });
  expect(line()).toMatchObject({ listed: false, product: { priceVt: 2000 } });

  await edit({ visible: true });
  expect(line()).toMatchObject({ listed: true, product: { priceVt: 3000 } });
});

test("a product that shoppers miss stays in its owner's list until it is deleted", async () => {
  const { server, api, itemsIn, hammer } = await openDevice();
  hammer.visible = false;
  await api.call(listProductsById, { query: { ids: '1,2' } });
  expect([itemsIn('catalog').length, itemsIn('own').length]).toEqual([1, 2]);

  server.handle(inventory.deleteProduct, () => {});
  await api.call(inventory.deleteProduct, HAMMER);
  expect(itemsIn('own').map(({ nameEn }) => nameEn)).toEqual(['Ladder']);
});

test('replies read back from storage give way to what is known, and stay stale', async () => {
  const { server, client: before, hammer } = await openDevice();
  await before.invalidateQueries();
  hammer.priceVt = 2000;

  const client = createQueryClient();
  await learningApi(server, client).call(getProduct, HAMMER);
  hydrate(client, dehydrate(before));

  const { data, isInvalidated } = client.getQueryState(['catalog']);
  expect([data.items[0].priceVt, isInvalidated]).toEqual([2000, true]);
  expect(before.getQueryData(['catalog']).items[0].priceVt).toBe(1000);
});

test('a preview neither teaches nor learns', async () => {
  const { server, client, api, itemsIn, hammer } = await openDevice();
  const deals = [{ id: '1', percentOff: 20, setPriceVt: null, endsAt: '2099-01-08T00:00:00Z' }];
  server.handle(previewProducts, () => ({ items: [{ ...hammer, deals }], nextCursor: null }));
  await client.fetchQuery({
    queryKey: ['preview'],
    queryFn: () => api.call(previewProducts, { ...HAMMER, query: { at: '2099-01-01T00:00:00Z' } }),
    meta: { isPreview: true },
  });
  expect(itemsIn('catalog')[0].deals).toEqual([]);

  await api.call(getProduct, HAMMER);
  expect(itemsIn('preview')[0].deals).toMatchObject(deals);
});
