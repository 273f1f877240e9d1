import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { namesAt, readAllPages } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db } = server;

const SWITCHES = {
  'its own switch': ({ shop, product }, visible) =>
    shop.owner.patch(`${shop.path}/products/${product.id}`, { visible }),
  'a category above it': ({ shop, top }, visible) =>
    shop.owner.patch(`${shop.path}/categories/${top.id}`, { visible }),
  "its shop's last owner": ({ shop }, enabled) =>
    db.rows(sql`update memberships set enabled = ${enabled} where business_id = ${shop.id}`),
};

async function isShownAt(path) {
  const response = await guest.send('GET', path);
  assert.ok([200, 404].includes(response.status));
  return (await response.text()).includes('Claw hammer');
}

for (const [name, turn] of Object.entries(SWITCHES)) {
  test(`a product leaves and rejoins every list with ${name}`, async () => {
    const shop = await createShop(server);
    const top = await addCategory(shop);
    const { id: categoryId } = await addCategory(shop, { parentId: top.id });
    const product = await addProduct(shop, { categoryId });
    await addDeal(shop, { productIds: [product.id], percentOff: 10 });
    const paths = [
      `/products/${product.id}`,
      `/products?ids=${product.id}`,
      ...['', 'sort=price', `category=${categoryId}`, 'deal=any'].map(
        (query) => `/shops/${shop.id}/products?${query}`,
      ),
      ...['', 'hammer', 'hamer'].map((q) => `/search?shop=${shop.id}&q=${q}`),
    ];

    for (const isOn of [false, true]) {
      await turn({ shop, top, product }, isOn);
      for (const path of paths) assert.equal(await isShownAt(path), isOn, path);
    }
  });
}

test('a category that is made or moved under a hidden one is hidden too', async () => {
  const shop = await createShop(server);
  const hidden = await addCategory(shop, { visible: false });
  const moved = await addCategory(shop, { nameEn: 'Paint' });
  await addCategory(shop, { parentId: hidden.id });
  await shop.owner.patch(`${shop.path}/categories/${moved.id}`, { parentId: hidden.id });
  assert.deepEqual(await namesAt(guest, `/shops/${shop.id}/categories`), []);
});

test('shops are listed by name, and found by town, name, id and slug', async () => {
  const shops = [];
  for (const name of ['Zen', 'Épicerie', 'atoll'])
    shops.push(await createShop(server, { name, town: 'Luganville' }));
  for (const shop of shops) await addProduct(shop);
  await addDeal(shops[0]);
  await addDeal(shops[0], { startsAt: '2098-01-01T00:00:00Z' });
  const found = async (query) =>
    (await readAllPages(guest, `/shops?limit=2&${query}`)).map(({ name }) => name);

  assert.deepEqual(await found('town=luganville'), ['atoll', 'Épicerie', 'Zen']);
  assert.deepEqual(await found('q=epic'), ['Épicerie']);
  assert.deepEqual((await guest.get('/towns')).items, [{ name: 'Luganville' }]);
  const zen = await guest.get(`/shops/${shops[0].slug}`);
  assert.deepEqual(await guest.get(`/shops/${zen.id}`), zen);
  assert.equal(zen.activeDeals, 1);
});

test('a shop joins the shops and towns once it lists a product, and its link works before', async () => {
  const shop = await createShop(server, { name: 'Newcomer', town: 'Lenakel' });
  const product = await addProduct(shop, { visible: false });
  const places = async () => [
    (await namesAt(guest, '/shops')).includes('Newcomer'),
    (await namesAt(guest, '/towns')).includes('Lenakel'),
  ];
  assert.deepEqual(await places(), [false, false]);
  assert.equal((await guest.get(`/shops/${shop.slug}`)).id, shop.id);
  await shop.owner.patch(`${shop.path}/products/${product.id}`, { visible: true });
  assert.deepEqual(await places(), [true, true]);
});

test('in turns, one shop’s deals cannot fill the first page, and none is lost', async () => {
  const town = 'Sola';
  const [loud, quiet] = [await createShop(server, { town }), await createShop(server, { town })];
  for (const day of '1234567')
    await addDeal(loud, { title: day, endsAt: `2098-01-0${day}T00:00:00Z` });
  await addDeal(quiet, { title: 'Q' });
  const order = async (query) =>
    (await readAllPages(guest, `/deals?town=${town}&limit=2&${query}`))
      .map(({ title }) => title)
      .join('');
  assert.equal(await order('inTurns=true'), '123Q4567');
  assert.equal(await order(''), '1234567Q');
});

test('an unknown shop is not an empty one', async () => {
  for (const path of ['/shops/nowhere', '/shops/999999/products', '/shops/999999/categories']) {
    await assert.rejects(guest.get(path), { status: 404 });
  }
});

test("shoppers get a shop's WhatsApp and Facebook page in one spelling", async () => {
  const shop = await createShop(server, {
    whatsapp: '771 2345',
    facebook: 'fb.com/banyan?ref=share',
  });
  await assert.rejects(shop.owner.patch(shop.path, { facebook: 'https://example.com' }), {
    status: 400,
  });
  const { whatsapp, facebook } = await guest.get(`/shops/${shop.id}`);
  assert.deepEqual([whatsapp, facebook], ['+6787712345', 'https://www.facebook.com/banyan']);
});
