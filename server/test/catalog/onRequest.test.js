// A price on request and a stock that is not counted, on their way from a shop to a request.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { listOfRequest } from '@lukluk/domain/lists/wantedLists';
import { addDeal, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { lineFor, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest } = server;

const [shop, shopper] = [await createShop(server), await createUser(server)];
const sand = await addProduct(shop, {
  nameEn: 'Washed sand',
  priceVt: null,
  stock: null,
  unit: 'per m³',
});
const hammer = await addProduct(shop);

test('only a null says so: a new product needs a price, and has no stock unless given', async () => {
  for (const priceVt of [undefined, ''])
    await assert.rejects(addProduct(shop, { priceVt }), { status: 400 });
  const { stock, unit, featured, group } = await addProduct(shop, {
    nameEn: 'Saw',
    stock: undefined,
  });
  assert.deepEqual([stock, unit, featured, group], [0, null, false, null]);
  assert.deepEqual(await namesAt(shop.owner, `${shop.path}/products?outOfStock=true`), ['Saw']);
  assert.equal((await shop.owner.get(`${shop.path}/dashboard`)).activeListings, 3);
});

test('no deal gives it a price', async () => {
  await addDeal(shop, { productIds: [sand.id], percentOff: 10 });
  await addDeal(shop, { prices: { [sand.id]: 5 } });
  const { dealPriceVt, payableVt, unit } = await guest.get(`/products/${sand.id}`);
  assert.deepEqual([dealPriceVt, payableVt, unit], [null, null, 'per m³']);
  assert.equal((await namesAt(guest, '/search?sort=price')).at(-1), 'Washed sand');
});

test('matching finds it', async () => {
  const { items } = await guest.post('/stockists', { items: [{ nameEn: 'washed sand' }] });
  const [[match]] = items[0].matches;
  assert.deepEqual([match.productId, match.unitPriceVt], [sand.id, null]);
});

test('it is requested as an unpriced line, again too, until it has a price', async () => {
  const lines = [{ productId: sand.id, qty: 3, unitPriceVt: null }, lineFor(hammer)];
  const request = await requestQuote(shopper, shop, lines);
  assert.deepEqual([request.lines[0].unitPriceVt, request.requestedTotalVt], [null, 1150]);

  assert.deepEqual(listOfRequest(request).items[0].productIds, [sand.id]);

  await shop.owner.patch(`${shop.path}/products/${sand.id}`, { priceVt: 4000 });
  await assert.rejects(requestQuote(shopper, shop, lines), { code: 'request_changed' });
});
