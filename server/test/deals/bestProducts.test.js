import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import range from 'lodash/range.js';
import sql from 'sql-template-tag';
import { addHammers } from '../../../test/support/bulkProducts.js';
import {
  addCategory,
  addDeal,
  addGroup,
  addProduct,
  createShop,
} from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { guest, db } = server;

let shop, rice;

beforeEach(async () => {
  shop = await createShop(server);
  rice = await addProduct(shop, { nameEn: 'Rice' });
});

const bestOf = async ({ id }, most) => (await guest.get(`/deals/${id}?best=${most}`)).bestProducts;

test("a deal's best products are in stock and save most, and its categories are theirs", async () => {
  const [food] = await Promise.all(
    ['Food', 'Tools'].map((nameEn) => addCategory(shop, { nameEn })),
  );
  const tins = await addCategory(shop, { nameEn: 'Tins', parentId: food.id });
  const tin = await addProduct(shop, { priceVt: 200, categoryId: tins.id });
  const soldOut = await addProduct(shop, { stock: 0 });
  const deal = await addDeal(shop, {
    prices: { [rice.id]: 900, [soldOut.id]: 200 },
    bundles: { [tin.id]: { qty: 3, priceVt: 500 } },
  });
  const { items } = await guest.get(`/deals?shop=${shop.id}&best=3`);
  assert.deepEqual(
    items[0].bestProducts.map(({ id }) => id),
    [tin.id, rice.id, soldOut.id],
  );
  const categories = await guest.get(`/deals/${deal.id}/categories`);
  assert.deepEqual(
    categories.items.map(({ nameEn }) => nameEn),
    ['Food'],
  );
});

test("a large sale leads with the shop's picks, and offers its stocked categories", async () => {
  await addHammers(db, shop, 600);
  const [tools] = await Promise.all(
    ['Tools', 'Empty'].map((nameEn) => addCategory(shop, { nameEn })),
  );
  const pick = await addProduct(shop, { featured: true, categoryId: tools.id });
  const deal = await addDeal(shop, { percentOff: 20, wholeShop: true });
  assert.equal((await bestOf(deal, 1))[0].id, pick.id);
  assert.deepEqual(
    (await guest.get(`/deals/${deal.id}/categories`)).items.map(({ nameEn }) => nameEn),
    ['Tools'],
  );
});

test('a large deal leads with its greatest saving, while that is in stock', async () => {
  await addHammers(db, shop, 600);
  const hammers = await db.rows(sql`select id from products where business_id = ${shop.id}`);
  const last = await addProduct(shop, { priceVt: 1000 });
  const prices = { ...Object.fromEntries(hammers.map(({ id }) => [id, 900])), [last.id]: 100 };
  const deal = await addDeal(shop, { prices });
  const bestId = async () => (await bestOf(deal, 1))[0].id;
  assert.equal(await bestId(), last.id);
  await shop.owner.patch(`${shop.path}/products/${last.id}`, { stock: 0 });
  assert.notEqual(await bestId(), last.id);
});

test('a sale leads with what is in stock, behind any number that are sold out', async () => {
  const tools = await addCategory(shop);
  await addHammers(db, shop, 100);
  await db.rows(
    sql`update products set stock = 0, category_id = ${tools.id} where business_id = ${shop.id}`,
  );
  const saw = await addProduct(shop);
  const sale = await addDeal(shop, { percentOff: 20, wholeShop: true });
  assert.equal((await bestOf(sale, 1))[0].id, saw.id);
});

test("a category's sale leads with its own photo and pick, however many the shop has", async () => {
  const tools = await addCategory(shop);
  await addHammers(db, shop, 100);
  await db.rows(sql`update products set category_id = ${tools.id} where business_id = ${shop.id}`);
  await addHammers(db, shop, 100);
  const pick = await addProduct(shop, { categoryId: tools.id, featured: true });
  const pictured = await addProduct(shop, { categoryId: tools.id });
  await db.rows(sql`
    update products set image_urls = '{/media/photo}', featured = category_id is null
    where business_id = ${shop.id} and (category_id is null or id = ${pictured.id})`);
  const sale = await addDeal(shop, { percentOff: 20, categoryIds: [tools.id] });
  assert.deepEqual(
    (await bestOf(sale, 2)).map(({ id }) => id),
    [pictured.id, pick.id],
  );
});

test('a product in many sizes takes one place, in a sale and in a deal that names them', async () => {
  const variants = range(48).map((size) => ({
    optionValues: [`${size}`],
    priceVt: 2000,
    stock: 5,
  }));
  for (const nameEn of ['Shirt', 'Shorts', 'Sandals']) await addGroup(shop, { nameEn, variants });
  await shop.owner.delete(`${shop.path}/products/${rice.id}`);
  const { ids } = await shop.owner.get(`${shop.path}/product-count?withIds=true`);
  for (const reach of [{ wholeShop: true }, { productIds: ids }]) {
    const best = await bestOf(await addDeal(shop, { percentOff: 20, ...reach }), 3);
    assert.deepEqual(
      best.map(({ group }) => group.nameEn),
      ['Shirt', 'Shorts', 'Sandals'],
    );
  }
});
