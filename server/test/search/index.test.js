// Each server holds the index in memory, so these tests look for ways to leave it behind.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { apiClient } from '../../../dev/apiClient.js';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { fullMatches } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteOldChanges, markBulkWrite } from '../../src/features/search/index/changeLog.js';
import { followCatalogs } from '../../src/features/search/index/follower.js';
import { startServer } from '../../src/server.js';

const server = await startTestServer();
const { db, settings, logger, mailer, translator, searchIndex } = server;
const second = await startServer({ settings, logger, mailer, translator });
after(async () => {
  await second.stop({ graceMs: 200 });
  await server.stop();
});

// Edits go to one server, and searches to the other.
const guest = apiClient(`http://127.0.0.1:${second.port}`);
const search = (q, filters) => fullMatches(guest, { q, ...filters });

const insert = (into, shop, name) =>
  into.rows(
    sql`insert into products (business_id, name_en, price_vt) values (${shop.id}, ${name}, 1)`,
  );

test('the next search follows the renaming of a product, a category above it and its shop', async () => {
  const shop = await createShop(server, { name: 'Yasur' });
  const top = await addCategory(shop, { nameEn: 'Camping' });
  const shelf = await addCategory(shop, { nameEn: 'Shelter', parentId: top.id });
  const product = await addProduct(shop, { nameEn: 'Tent', categoryId: shelf.id });
  const renamings = [
    [`/products/${product.id}`, { nameEn: 'Tarpaulin' }, 'tent'],
    [`/categories/${top.id}`, { nameEn: 'Outdoors' }, 'camping'],
    ['', { name: 'Volcano' }, 'yasur'],
  ];
  for (const [path, changes, oldName] of renamings) {
    assert.equal((await search(oldName)).length, 1);
    await shop.owner.patch(shop.path + path, changes);
    assert.deepEqual(await search(changes.nameEn ?? changes.name), ['Tarpaulin']);
    assert.deepEqual(await search(oldName), []);
  }
});

test('the next search follows prices, deals, stock, hiding and deleting', async () => {
  const shop = await createShop(server);
  const { owner, path } = shop;
  const category = await addCategory(shop, { visible: false });
  await addProduct(shop, { nameEn: 'Red kayak', priceVt: 900 });
  const { id } = await addProduct(shop, { nameEn: 'Blue kayak', categoryId: category.id });
  async function assertCheapest(name) {
    assert.deepEqual(await search('kayak', { sort: 'price', inStock: true, limit: 1 }), [name]);
  }

  const deal = await addDeal(shop, { productIds: [id], percentOff: 50 });
  await assertCheapest('Red kayak');
  const steps = [
    [() => owner.patch(`${path}/categories/${category.id}`, { visible: true }), 'Blue kayak'],
    [() => owner.patch(`${path}/deals/${deal.id}`, { percentOff: 5 }), 'Red kayak'],
    [() => owner.patch(`${path}/products/${id}`, { priceVt: 910 }), 'Blue kayak'],
    [() => owner.delete(`${path}/deals/${deal.id}`), 'Red kayak'],
    [() => addDeal(shop, { productIds: [id], percentOff: 50 }), 'Blue kayak'],
    [() => owner.patch(`${path}/products/${id}`, { stock: 0 }), 'Red kayak'],
    [() => owner.patch(`${path}/products/${id}`, { stock: 1 }), 'Blue kayak'],
    [() => owner.delete(`${path}/products/${id}`), 'Red kayak'],
  ];
  for (const [edit, cheapest] of steps) {
    await edit();
    await assertCheapest(cheapest);
  }
});

test('a transaction that commits after a later one is not missed', async () => {
  const shop = await createShop(server);
  await db.transaction(async (tx) => {
    await insert(tx, shop, 'Slow anchor');
    await insert(db, shop, 'Quick anchor');
    assert.deepEqual(await search('anchor'), ['Quick anchor']);
  });
  assert.deepEqual((await search('anchor')).sort(), ['Quick anchor', 'Slow anchor']);
});

test('each of many writers at once finds what it wrote', async () => {
  const shop = await createShop(server);
  async function writeAndFind(writer) {
    for (let round = 0; round < 5; round++) {
      const name = `Buoy ${100 + 10 * writer + round}`;
      await insert(db, shop, name);
      assert.deepEqual(await search(name), [name]);
    }
  }
  await Promise.all([0, 1, 2, 3, 4, 5].map(writeAndFind));
});

test('renaming a shop, and renaming or moving a category, neither write nor wait for products', async () => {
  const shop = await createShop(server);
  const [top, moved] = [await addCategory(shop), await addCategory(shop, { nameEn: 'Saws' })];
  const { id } = await addProduct(shop, { nameEn: 'Fretsaw', categoryId: moved.id });
  await db.transaction(async (tx) => {
    await tx.rows(sql`update products set stock = 0 where id = ${id}`);
    await tx.rows(sql`lock products, product_index, deal_prices in exclusive mode`);
    await shop.owner.patch(shop.path, { name: 'Ambrym' });
    await shop.owner.patch(`${shop.path}/categories/${top.id}`, { nameEn: 'Carving' });
    await shop.owner.patch(`${shop.path}/categories/${moved.id}`, { parentId: top.id });
  });
  assert.deepEqual(await search('ambrym carving'), ['Fretsaw']);
});

test('a bulk write is found whole once it is answered, and other edits are found meanwhile', async () => {
  const shop = await createShop(server);
  const here = (q) => fullMatches(server.guest, { q });
  await searchIndex.absorb(async (bulkWriteId) => {
    await db.transaction(async (tx) => {
      await markBulkWrite(tx, bulkWriteId);
      await addHammers(tx, shop, 900);
    });
    await addProduct(shop, { nameEn: 'Adze' });
    assert.deepEqual(await here('adze'), ['Adze']);
  });
  for (const find of [here, search]) assert.deepEqual(await find('hammer 900'), ['Hammer 900']);
});

test('a change that could not be read is read by the next search', async () => {
  let failure;
  const catchUp = followCatalogs({
    ...db,
    rows: (statement) => (failure ? Promise.reject(failure) : db.rows(statement)),
  });
  const before = (await catchUp()).countProducts();
  await addProduct(await createShop(server));
  failure = new Error('The line dropped.');
  await assert.rejects(catchUp(), failure);
  failure = undefined;
  assert.equal((await catchUp()).countProducts(), before + 1);
});

test('a server that was cut off until the log was swept reads everything again', async () => {
  let lookedAt = '2027-01-01T00:00:00Z';
  const catchUp = followCatalogs({
    ...db,
    row: async (statement) => ({ ...(await db.row(statement)), lookedAt }),
  });
  const before = (await catchUp()).countProducts();
  await addProduct(await createShop(server));
  await db.rows(sql`update search_changes set logged_at = logged_at - interval '2 days'`);
  await deleteOldChanges(db);
  assert.deepEqual(await db.rows(sql`table search_changes`), []);
  lookedAt = '2027-01-03T00:00:00Z';
  assert.equal((await catchUp()).countProducts(), before + 1);
});

test('what a transaction wrote and rolled back is never found', async () => {
  const shop = await createShop(server);
  const { id } = await addProduct(shop, { nameEn: 'Gaff' });
  const failing = db.transaction(async (tx) => {
    await tx.rows(sql`update products set name_en = 'Rowlock' where id = ${id}`);
    assert.deepEqual(await search('rowlock'), []);
    throw new RangeError();
  });
  await assert.rejects(failing, RangeError);
  assert.deepEqual([await search('gaff'), await search('rowlock')], [['Gaff'], []]);
});

test('a server that ran through a restore reads everything again', async () => {
  const shop = await createShop(server);
  assert.deepEqual(await search('sextant'), []);
  // The order of pg_restore: the rows, and then the triggers.
  const { trigger } = await db.row(sql`
    select pg_get_triggerdef(oid) as trigger from pg_trigger
    where tgrelid = 'products'::regclass and tgname = 'log_inserts'`);
  await db.rows(sql`drop trigger log_inserts on products`);
  await insert(db, shop, 'Sextant');
  await db.rows(raw(trigger));
  assert.deepEqual(await search('sextant'), ['Sextant']);
});
