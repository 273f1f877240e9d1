import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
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
    const ring = await Promise.all([1, 2, 3].map(() => addCategory(shop)));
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
