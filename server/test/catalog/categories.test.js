import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import sql from 'sql-template-tag';
import { addCategory, addGroup, addProduct, createShop } from '../../../test/support/factories.js';
import { namesAt } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest } = server;

const edit = (shop, { id }, changes) => shop.owner.patch(`${shop.path}/categories/${id}`, changes);
const remove = (shop, { id }) => shop.owner.delete(`${shop.path}/categories/${id}`);

/** Categories that each hold the next. */
async function addChain(shop, names) {
  const chain = [];
  for (const nameEn of names)
    chain.push(await addCategory(shop, { nameEn, parentId: chain.at(-1)?.id }));
  return chain;
}

test('a category includes and counts the products of its descendants, after a move too', async () => {
  const shop = await createShop(server);
  const [tools, hand, saws] = await addChain(shop, ['Tools', 'Hand', 'Saws']);
  const garden = await addCategory(shop, { nameEn: 'Garden' });
  await addProduct(shop, { nameEn: 'Bow saw', categoryId: saws.id });
  await addProduct(shop, { nameEn: 'Old saw', categoryId: saws.id, visible: false });
  await addProduct(shop, { nameEn: 'Drill', categoryId: tools.id });
  const within = ({ id }, sort) =>
    namesAt(guest, `/shops/${shop.id}/products?category=${id}&sort=${sort}`);
  const counts = async (client, path) =>
    (await client.get(`${path}/categories`)).items.map(
      (each) => `${each.nameEn} ${each.productCount}`,
    );

  assert.deepEqual(await within(tools, 'name'), ['Bow saw', 'Drill']);
  assert.deepEqual(await counts(shop.owner, shop.path), [
    'Garden 0',
    'Hand 2',
    'Saws 2',
    'Tools 3',
  ]);

  await edit(shop, hand, { parentId: garden.id });
  for (const sort of ['name', 'price']) {
    assert.deepEqual(await within(tools, sort), ['Drill']);
    assert.deepEqual(await within(garden, sort), ['Bow saw']);
  }
  assert.deepEqual(await counts(guest, `/shops/${shop.id}`), [
    'Garden 1',
    'Hand 1',
    'Saws 1',
    'Tools 1',
  ]);
});

test('categories come in the order that the owner sets', async () => {
  const shop = await createShop(server);
  const paint = await addCategory(shop, { nameEn: 'Paint', sortOrder: 2 });
  const tools = await addCategory(shop, { nameEn: 'Tools', sortOrder: 1 });
  assert.deepEqual(await namesAt(guest, `/shops/${shop.id}/categories`), ['Tools', 'Paint']);
  await shop.owner.put(`${shop.path}/category-order`, { ids: [paint.id, tools.id] });
  assert.deepEqual(await namesAt(guest, `/shops/${shop.id}/categories`), ['Paint', 'Tools']);
});

test('a cycle is refused', async () => {
  const shop = await createShop(server);
  const chain = await addChain(shop, ['A', 'B', 'C']);
  for (const { id: parentId } of chain) {
    await assert.rejects(edit(shop, chain[0], { parentId }), { code: 'category_cycle' });
  }
});

test('of concurrent moves that together make a cycle, one is refused', async () => {
  const shop = await createShop(server);
  for (let round = 0; round < 5; round++) {
    const ring = await Promise.all(
      ['A', 'B', 'C'].map((name) => addCategory(shop, { nameEn: name + round })),
    );
    const moves = await Promise.allSettled(
      ring.map((category, at) => edit(shop, category, { parentId: ring.at(at - 1).id })),
    );
    assert.deepEqual(
      moves.flatMap(({ reason }) => reason?.code ?? []),
      ['category_cycle'],
    );
  }
});

test('neither a new category nor a move may pass the depth limit', async () => {
  const shop = await createShop(server);
  const chain = await addChain(shop, Array(MAX_CATEGORY_DEPTH).fill('Level'));
  const [branch] = await addChain(shop, ['Branch', 'Leaf']);
  const tooDeep = { code: 'category_too_deep' };
  await assert.rejects(addCategory(shop, { parentId: chain.at(-1).id }), tooDeep);
  await assert.rejects(edit(shop, branch, { parentId: chain.at(-2).id }), tooDeep);
  await edit(shop, branch, { parentId: chain.at(-3).id });
});

test('only an empty category can be deleted', async () => {
  const shop = await createShop(server);
  const [parent, child] = await addChain(shop, ['Parent', 'Child']);
  const product = await addProduct(shop, { categoryId: child.id, visible: false });
  for (const category of [parent, child]) {
    await assert.rejects(remove(shop, category), { status: 409, code: 'category_not_empty' });
  }
  await shop.owner.patch(`${shop.path}/products/${product.id}`, { categoryId: null });
  await remove(shop, child);
  await remove(shop, parent);
});

test('a category that is deleted can leave its products and subcategories to another', async () => {
  const shop = await createShop(server);
  const [tools, saws] = await addChain(shop, ['Tools', 'Saws']);
  const [garden] = await addChain(shop, ['Garden']);
  const [timber] = await addChain(shop, ['Timber', 'Saws']);
  const foreign = await addCategory(await createShop(server));
  const drill = await addProduct(shop, { categoryId: tools.id });
  const empty = ({ id }, moveTo) =>
    shop.owner.delete(`${shop.path}/categories/${id}?moveTo=${moveTo}`);

  await assert.rejects(empty(tools, saws.id), { code: 'category_cycle' });
  await assert.rejects(empty(tools, timber.id), { code: 'category_name_taken' });
  for (const { id } of [tools, foreign]) await assert.rejects(empty(tools, id), { status: 400 });
  await empty(tools, garden.id);
  assert.equal((await guest.get(`/products/${drill.id}`)).categoryId, garden.id);
  await empty(garden, 'none');
  assert.equal((await guest.get(`/products/${drill.id}`)).categoryId, null);
  assert.equal((await edit(shop, saws, {})).parentId, null);
});

test('what a deleted category was hiding stays hidden where it goes', async () => {
  const shop = await createShop(server);
  const [store, shelf] = await addChain(shop, ['Store room', 'Top shelf']);
  for (const { id } of [store, shelf]) await addProduct(shop, { categoryId: id });
  await edit(shop, store, { visible: false });

  await shop.owner.delete(`${shop.path}/categories/${store.id}?moveTo=none`);
  const { items, productCount } = await guest.get(`/shops/${shop.id}/categories`);
  assert.deepEqual([items, productCount], [[], 0]);
});

test('two siblings cannot get one name, by a new one, a new name or a move', async () => {
  const shop = await createShop(server);
  await addCategory(shop, { nameEn: 'Electrical', nameFr: 'Électricité' });
  const [paint, inner] = await addChain(shop, ['Paint', 'Electrical']);
  const taken = { status: 409, code: 'category_name_taken' };
  await assert.rejects(addCategory(shop, { nameEn: 'ELECTRICAL' }), taken);
  await assert.rejects(edit(shop, paint, { nameFr: 'electricite' }), taken);
  await assert.rejects(edit(shop, inner, { parentId: null }), taken);
  await edit(shop, paint, { nameEn: 'PAINT' });
});

test('twins from before that rule can be edited', async () => {
  const shop = await createShop(server);
  const [twin] = await server.db.rows(sql`
    insert into categories (business_id, name_en)
    values (${shop.id}, 'Tools'), (${shop.id}, 'Tools') returning id`);
  await edit(shop, twin, { nameEn: 'Tools', nameFr: 'Outils', parentId: null, visible: false });
  assert.equal((await edit(shop, twin, { nameEn: 'Old tools' })).nameEn, 'Old tools');
});

test("a category's tile has its owner's picture or a listed product's", async () => {
  const shop = await createShop(server);
  const [own, secret, shown] = ['a', 'b', 'c'].map((name) => `/media/${name.repeat(32)}/full.webp`);
  const [safety, gloves] = await addChain(shop, ['Safety', 'Gloves']);
  await addProduct(shop, { categoryId: safety.id, imageUrls: [secret], visible: false });
  await addProduct(shop);
  const variants = [[shown], []].map((imageUrls, at) => ({
    optionValues: [`${at}`],
    priceVt: 1,
    categoryId: gloves.id,
    imageUrls,
  }));
  await addGroup(shop, { variants });
  await edit(shop, gloves, { imageUrl: own });

  const { items, productCount } = await guest.get(`/shops/${shop.id}/categories`);
  assert.equal(productCount, 3);
  assert.deepEqual(
    items.map((tile) => [tile.productCount, tile.tileImageUrl]),
    [
      [2, own],
      [2, shown],
    ],
  );
});

test('categories come in pages when a limit is given', async () => {
  const shop = await createShop(server);
  await addChain(shop, ['Boats', 'Engines', 'Spares']);
  const names = ({ items }) => items.map(({ nameEn }) => nameEn);
  for (const path of [shop.path, `/shops/${shop.id}`]) {
    const first = await shop.owner.get(`${path}/categories?limit=2`);
    const last = await shop.owner.get(`${path}/categories?limit=2&cursor=${first.nextCursor}`);
    assert.deepEqual(
      [names(first), names(last), last.nextCursor],
      [['Boats', 'Engines'], ['Spares'], null],
    );
  }
});
