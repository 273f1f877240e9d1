import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { guest, db } = server;

let shop, paint, tools, primer, saw;

const edit = (path, changes) => shop.owner.patch(`${shop.path}${path}`, changes);
const dealPrices = (...products) =>
  Promise.all(products.map(async ({ id }) => (await guest.get(`/products/${id}`)).dealPriceVt));
const faultIn = (field) => (error) => error.status === 400 && field in error.details.fields;

beforeEach(async () => {
  shop = await createShop(server);
  [paint, tools] = [await addCategory(shop, { nameEn: 'Paint' }), await addCategory(shop)];
  primer = await addProduct(shop, { nameEn: 'Primer', categoryId: paint.id });
  saw = await addProduct(shop, { nameEn: 'Saw', priceVt: 600, categoryId: tools.id });
});

test('a sale on a category covers whatever is in it, also what comes later', async () => {
  const sale = await addDeal(shop, { percentOff: 50, categoryIds: [paint.id] });
  const brush = await addProduct(shop, { nameEn: 'Brush', priceVt: 800, categoryId: paint.id });
  assert.deepEqual(await dealPrices(primer, brush, saw), [500, 400, null]);

  await edit(`/categories/${tools.id}`, { parentId: paint.id });
  await edit(`/products/${primer.id}`, { categoryId: null });
  assert.deepEqual(await dealPrices(primer, brush, saw), [null, 400, 300]);
  for (const list of [`/shops/${shop.id}/products?`, `/search?shop=${shop.id}&`])
    assert.deepEqual(await namesAt(guest, `${list}deal=any&sort=price`), ['Saw', 'Brush']);
  assert.ok((await namesAt(guest, `/deals/${sale.id}/categories`)).includes('Tools'));
});

test('a sale on the whole shop has no limit, and passes over a price on request', async () => {
  await addHammers(db, shop, 5000);
  const boat = await addProduct(shop, { nameEn: 'Boat', priceVt: null });
  const { id } = await addDeal(shop, { percentOff: 10, wholeShop: true });
  assert.equal((await guest.get(`/deals/${id}`)).productCount, 5002);
  assert.deepEqual(await dealPrices(saw), [540]);
  assert.deepEqual((await guest.get(`/products/${boat.id}`)).deals, []);
});

test('a list by price goes on from its cursor when a sale starts, and when it ends', async () => {
  await addProduct(shop, { nameEn: 'Ladder', priceVt: 9000 });
  const page = (cursor) =>
    guest.get(`/shops/${shop.id}/products?sort=price&limit=1${cursor ? `&cursor=${cursor}` : ''}`);
  const first = await page();
  const { id } = await addDeal(shop, { percentOff: 10, categoryIds: [tools.id] });
  const second = await page(first.nextCursor);
  await shop.owner.post(`${shop.path}/deals/${id}/end`);
  const third = await page(second.nextCursor);
  assert.deepEqual(
    [first, second, third].map(({ items }) => items[0].nameEn),
    ['Saw', 'Primer', 'Ladder'],
  );
});

test('a sale and chosen products replace each other, in search too', async () => {
  const onDeal = () => namesAt(guest, `/search?shop=${shop.id}&deal=any`);
  const { id } = await addDeal(shop, { percentOff: 10, productIds: [saw.id] });
  await edit(`/deals/${id}`, { categoryIds: [paint.id] });
  assert.deepEqual(await onDeal(), ['Primer']);
  await edit(`/deals/${id}`, { prices: { [saw.id]: 500 } });
  assert.deepEqual(await onDeal(), ['Saw']);
});

test("a sale needs a percentage, and takes neither products nor another shop's category", async () => {
  const sale = { percentOff: 10, wholeShop: true };
  await assert.rejects(addDeal(shop, { wholeShop: true }), faultIn('percentOff'));
  await assert.rejects(addDeal(shop, { ...sale, productIds: [saw.id] }), faultIn('wholeShop'));
  const { id } = await addDeal(shop, sale);
  await assert.rejects(edit(`/deals/${id}`, { percentOff: null }), faultIn('percentOff'));
  await assert.rejects(
    addDeal(await createShop(server), { percentOff: 10, categoryIds: [paint.id] }),
    faultIn('categoryIds'),
  );
});

test('the planner counts the products of a sale, and what it shares with other deals', async () => {
  await addDeal(shop, { title: 'All', percentOff: 5, wholeShop: true });
  await addDeal(shop, { title: 'Paint', percentOff: 20, categoryIds: [paint.id] });
  await addDeal(shop, { title: 'Saws', prices: { [saw.id]: 500 } });
  const { items } = await shop.owner.get(`${shop.path}/planner?phase=live`);
  assert.deepEqual(
    items.map(({ productCount, warnings }) => [
      productCount,
      ...warnings.overlaps.map(({ title }) => title),
    ]),
    [
      [2, 'Paint', 'Saws'],
      [1, 'All'],
      [1, 'All'],
    ],
  );
});
