// Search answers from memory, and a shop's list by name from the database. Each edit must reach both alike.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const shop = await createShop(server);
const edit = (path, changes) => shop.owner.patch(shop.path + path, changes);
const category = await addCategory(shop);
const [small, large, huge] = [
  await addProduct(shop, { nameEn: 'Rice 1 kg', priceVt: 200, sku: 'R1', unit: 'bag' }),
  await addProduct(shop, { nameEn: 'Rice 5 kg', priceVt: 900, featured: true }),
  await addProduct(shop, { nameEn: 'Rice 25 kg', priceVt: null, categoryId: category.id }),
  await addProduct(shop, { nameEn: 'Saw', nameFr: 'Scie', stock: null, categoryId: category.id }),
].map(({ id }) => id);
let group, deal;

const EDITS = {
  async grouping() {
    const variants = [small, large, huge].map((productId) => ({
      productId,
      optionValues: [productId],
    }));
    await shop.owner.post(`${shop.path}/product-groups/batch`, {
      groups: [{ nameEn: 'Rice', optionNames: ['Size'], variants }],
    });
    ({ group } = await server.guest.get(`/products/${small}`));
  },
  'a deal on a dearer variant': async () =>
    (deal = await addDeal(shop, {
      productIds: [large],
      percentOff: null,
      prices: { [large]: 800 },
    })),
  'a multi-buy': () =>
    edit(`/deals/${deal.id}`, { bundles: { [large]: { qty: 2, priceVt: 1500 } } }),
  'a sale': () => addDeal(shop, { wholeShop: true, percentOff: 33 }),
  'a change of stock': () => edit(`/products/${small}`, { stock: 7 }),
  'a change of the shop and its VAT': () =>
    edit('', { name: 'Tamanu', vatRegistered: true, pricesIncludeVat: false }),
  'the renaming of a group': () =>
    server.db.rows(sql`update product_groups set name_fr = 'Riz' where id = ${group.id}`),
  'the hiding of a category': () => edit(`/categories/${category.id}`, { visible: false }),
  'the selling out of a variant': () => edit(`/products/${large}`, { stock: 0 }),
  'the deleting of a variant': () => shop.owner.delete(`${shop.path}/products/${large}`),
};

test('the order by price follows each edit, and a sale from its start to its end', async (t) => {
  t.after(() => server.clock.runFrom(new Date()));
  const other = await createShop(server);
  const change = (path, changes) => other.owner.patch(other.path + path, changes);
  const { id: categoryId } = await addCategory(other);
  await addProduct(other, { priceVt: 500 });
  await addProduct(other, { priceVt: 600 });
  const { id } = await addProduct(other, { priceVt: 700 });
  await addProduct(other, { priceVt: 900, categoryId });
  const cheapest = async () =>
    (await server.guest.get(`/search?shop=${other.id}&sort=price&limit=1`)).items[0].priceVt;

  assert.equal(await cheapest(), 500);
  await change(`/products/${id}`, { priceVt: 480 });
  assert.equal(await cheapest(), 480);
  const week = { startsAt: '2040-01-01T00:00:00Z', endsAt: '2040-01-08T00:00:00Z' };
  const sale = await addDeal(other, { categoryIds: [categoryId], percentOff: 10 });
  assert.equal(await cheapest(), 480);
  await change(`/deals/${sale.id}`, { percentOff: 50 });
  assert.equal(await cheapest(), 900);
  await change(`/deals/${sale.id}`, week);
  assert.equal(await cheapest(), 480);
  server.clock.stopAt(week.startsAt);
  assert.equal(await cheapest(), 900);
  server.clock.stopAt(week.endsAt);
  assert.equal(await cheapest(), 480);
});

for (const [name, makeEdit] of Object.entries(EDITS)) {
  test(`search gives the items of the shop's list after ${name}`, async () => {
    await makeEdit();
    for (const grouped of [false, true]) {
      const { items } = await server.guest.get(`/shops/${shop.id}/products?grouped=${grouped}`);
      const matches = items.map((item) => ({ ...item, match: 'full' }));
      assert.notEqual(items.length, 0);
      for (const sort of ['relevance', 'price']) {
        const found = await server.guest.get(
          `/search?shop=${shop.id}&grouped=${grouped}&sort=${sort}`,
        );
        assert.deepEqual(keyBy(found.items, 'id'), keyBy(matches, 'id'));
      }
    }
  });
}
