import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addCategory, addMember, addProduct, createShop } from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

const faultIn =
  (field, code) =>
  ({ details }) =>
    details.fields[field].code === code;

test('a name in one language and a price make a product', async () => {
  const { owner, path } = await createShop(server);
  const product = await owner.post(`${path}/products`, { nameFr: 'Marteau', priceVt: '1 250' });
  assert.deepEqual(await owner.get(`${path}/products/${product.id}`), product);
  assert.deepEqual(
    [product.nameEn, product.priceVt, product.stock, product.listed],
    [null, 1250, 0, true],
  );

  const nameless = faultIn('nameEn', 'required');
  await assert.rejects(owner.post(`${path}/products`, { nameEn: ' ', priceVt: 1 }), nameless);
  await assert.rejects(owner.patch(`${path}/products/${product.id}`, { nameFr: '' }), nameless);
});

test('staff change only the fields given, and a stale version is refused', async () => {
  const shop = await createShop(server);
  const staff = await addMember(server, shop, 'staff');
  const { id, version } = await addProduct(shop);
  const path = `${shop.path}/products/${id}`;

  const edited = await staff.patch(path, { stock: 7, version });
  assert.deepEqual([edited.nameEn, edited.stock], ['Claw hammer', 7]);
  await assert.rejects(staff.patch(path, { stock: 8, version }), {
    code: 'stale_version',
    details: { current: edited },
  });
  await staff.delete(path);
  await assert.rejects(server.guest.get(`/products/${id}`), { status: 404 });
});

test('a SKU is text, and unique in its shop whatever its case', async () => {
  const [shop, other] = [await createShop(server), await createShop(server)];
  assert.equal((await addProduct(shop, { sku: '0042' })).sku, '0042');
  await addProduct(shop, { sku: '42' });
  await addProduct(shop, { sku: 'Clé-1' });
  await assert.rejects(addProduct(shop, { sku: 'CLÉ-1' }), { status: 409, code: 'sku_taken' });
  await addProduct(other, { sku: 'CLÉ-1' });
});

test("another shop's products and categories are out of reach", async () => {
  const [shop, other] = [await createShop(server), await createShop(server)];
  const category = await addCategory(other);
  const product = await addProduct(other, { categoryId: category.id });

  for (const path of [`products/${product.id}`, `categories/${category.id}`]) {
    await assert.rejects(shop.owner.patch(`${shop.path}/${path}`, {}), { status: 404 });
    await assert.rejects(shop.owner.delete(`${shop.path}/${path}`), { status: 404 });
    await assert.rejects(shop.owner.delete(`${other.path}/${path}`), { status: 403 });
  }
  for (const query of [`ids=${product.id}`, `category=${category.id}`, 'q=hammer']) {
    assert.deepEqual(await namesAt(shop.owner, `${shop.path}/products?${query}`), []);
  }
  await assert.rejects(
    addProduct(shop, { categoryId: category.id }),
    faultIn('categoryId', 'unknown_category'),
  );
  await assert.rejects(
    addCategory(shop, { parentId: category.id }),
    faultIn('parentId', 'unknown_category'),
  );
  await assert.rejects(shop.owner.put(`${shop.path}/category-order`, { ids: [category.id] }), {
    status: 404,
  });
});

test("the owner's list filters and searches hidden products too", async () => {
  const shop = await createShop(server);
  const { id: categoryId } = await addCategory(shop, { visible: false });
  await addProduct(shop, { nameEn: 'Axe', visible: false });
  await addProduct(shop, { nameEn: 'Bucket', stock: 0 });
  const chisel = await addProduct(shop, { nameEn: 'Chisel', categoryId });
  const list = (query) => namesAt(shop.owner, `${shop.path}/products?${query}`);

  assert.deepEqual(await list('hidden=false'), ['Axe', 'Bucket', 'Chisel']);
  assert.deepEqual(await list('hidden=true'), ['Axe', 'Chisel']);
  assert.deepEqual(await list('outOfStock=true'), ['Bucket']);
  for (const query of [`category=${categoryId}`, `ids=${chisel.id}`, 'q=chis', 'q=chizel']) {
    assert.deepEqual(await list(query), ['Chisel']);
  }
});

test('a SKU is taken in either case of a letter that has no accent to split off', async () => {
  const shop = await createShop(server);
  const add = (sku) =>
    shop.owner.post(`${shop.path}/products`, { nameFr: 'Œufs', priceVt: 600, sku });
  await add('ŒUF-12');
  await assert.rejects(add('œuf-12'), { code: 'sku_taken' });
});
