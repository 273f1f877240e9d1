import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  addCategory,
  addDeal,
  addMember,
  addProduct,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('a name is enough to open a shop, which its creator owns', async () => {
  const owner = await createUser(server);
  const shop = await owner.post('/businesses', { name: 'Lagoon Grocer', ownerId: '999' });

  assert.deepEqual(
    [shop.slug, shop.role, shop.ownerId, shop.vatRate, shop.timezone],
    ['lagoon-grocer', 'owner', owner.user.id, 15, 'Pacific/Efate'],
  );
  assert.equal((await server.guest.get('/shops/lagoon-grocer')).id, shop.id);
});

test('any name gives a slug that cannot be taken for an id', async () => {
  const slugs = {
    'Café d’Éfaté & Sœurs': 'cafe-defate-soeurs',
    2027: 'shop-2027',
    '24/7': 'shop-24-7',
    中国商店: 'shop',
    '🌴': 'shop-2',
  };
  for (const [name, slug] of Object.entries(slugs)) {
    assert.equal((await createShop(server, { name })).slug, slug);
  }
});

test('shops that are opened at once under one name get different slugs', async () => {
  const names = ['Reef', 'Reef', 'Reef 2', 'reef', 'Reef', 'Reef 2'];
  const shops = await Promise.all(names.map((name) => createShop(server, { name })));
  assert.equal(new Set(shops.map(({ slug }) => slug)).size, names.length);
});

test('an edit changes only the fields given, and never the slug or the owner', async () => {
  const { owner, path, ...before } = await createShop(server, { phone: '22345', vatRate: '12,5' });
  const edited = await owner.patch(path, { name: 'Renamed', slug: 'renamed', ownerId: '999' });
  assert.deepEqual(edited, { ...before, name: 'Renamed', version: 2 });
});

test('of two edits from one version, the second is refused', async () => {
  const { owner, path, version } = await createShop(server);
  const outcomes = await Promise.allSettled(
    ['One', 'Two'].map((name) => owner.patch(path, { name, version })),
  );
  const { value: saved } = outcomes.find(({ value }) => value);
  const { reason } = outcomes.find(({ value }) => !value);
  assert.equal(reason.code, 'stale_version');
  assert.deepEqual(reason.details.current, saved);
});

test('a town typed another way takes the spelling that is known', async () => {
  assert.equal((await createShop(server, { town: ' port-VILA ' })).town, 'Port Vila');

  const pioneer = await createShop(server, { town: 'white  sands' });
  const corrected = await pioneer.owner.patch(pioneer.path, { town: 'White Sands' });
  assert.equal(corrected.town, 'White Sands');
  assert.equal((await createShop(server, { town: 'WHITESANDS' })).town, 'White Sands');
});

test('delivery options are replaced whole, and a method left out is switched off', async () => {
  const { owner, path } = await createShop(server);
  const save = (items) => owner.put(`${path}/delivery-options`, { items });

  const { items } = await save([{ method: 'subcontractor', feeVt: '1 250 VT' }]);
  assert.deepEqual(
    items.map(({ method, enabled, feeVt }) => [method, enabled, feeVt]),
    [
      ['collection', false, 0],
      ['business_delivery', false, 0],
      ['subcontractor', true, 1250],
    ],
  );
  assert.deepEqual((await owner.get(path)).deliveryOptions, items);
  await assert.rejects(save([{ method: 'collection' }, { method: 'collection' }]), { status: 400 });
});

test('one account lists its own shops, page by page', async () => {
  const owner = await createUser(server);
  for (const name of ['A', 'B', 'C']) await createShop(server, { owner, name });

  const first = await owner.get('/me/businesses?limit=2');
  const second = await owner.get(`/me/businesses?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ name }) => name),
    ['A', 'B', 'C'],
  );
  assert.equal(second.nextCursor, null);
});

test('the dashboard counts what this shop has now', async () => {
  await addProduct(await createShop(server));
  const shop = await createShop(server);
  const hidden = await addCategory(shop, { visible: false });
  const inHidden = await addCategory(shop, { nameEn: 'Saws', parentId: hidden.id });
  const hammer = await addProduct(shop);
  await addProduct(shop, { stock: 0 });
  await addProduct(shop, { visible: false });
  await addProduct(shop, { categoryId: inHidden.id });
  await addDeal(shop);
  await addDeal(shop, { startsAt: '2098-01-01T00:00:00Z' });
  await addMember(server, shop, 'staff');
  await shop.owner.post(`${shop.path}/members`, { inviteEmail: 'not.yet@example.com' });
  const shopper = await createUser(server);
  await requestQuote(shopper, shop, [lineFor(hammer, 1)]);
  await sendQuotation(shop, await requestQuote(shopper, shop, [lineFor(hammer, 2)]));

  assert.deepEqual(await shop.owner.get(`${shop.path}/dashboard`), {
    totalProducts: 4,
    activeListings: 2,
    categories: 2,
    staff: 2,
    activeDeals: 1,
    newQuotes: 1,
    stepsLeft: ['logo', 'hours', 'delivery'],
  });
});

test('each set-up step leaves the dashboard once it is taken', async () => {
  const shop = await createShop(server, {
    logoUrl: `/media/${'a'.repeat(32)}/full.webp`,
    hours: [{ weekday: 1, opens: '08:00', closes: '17:00' }],
    deliveryOptions: [{ method: 'collection' }],
  });
  assert.deepEqual((await shop.owner.get(`${shop.path}/dashboard`)).stepsLeft, ['product']);
});
