import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { undo } from '../../../test/support/changes.js';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import {
  categoriesOf,
  csv,
  importFile,
  productsOf,
  productTable,
} from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const till = (...more) =>
  csv('Name,Price,Category,Active', 'Ridge cap,100,Roofing > Caps,Y', ...more);
const GROWN = till('Screw,5,Roofing > Fixings,Y');

describe('importing a till’s list again', async () => {
  const server = await startTestServer();
  after(server.stop);

  async function imported(list = till()) {
    const shop = await createShop(server);
    await importFile(shop, list);
    const [[roofing], [first]] = [await categoriesOf(shop), await productsOf(shop)];
    const edit = (path, changes) => shop.owner.patch(`${shop.path}/${path}`, changes);
    return { shop, roofing, first, edit };
  }

  it('follows a category that was moved under a hidden one, and renamed', async () => {
    const { shop, roofing, edit } = await imported();
    const building = await addCategory(shop, { nameEn: 'Building', visible: false });
    await edit(`categories/${roofing.id}`, { parentId: building.id });
    await edit(`categories/${roofing.id}`, { nameEn: 'Roofs' });
    const { shoppers, keptEdits } = await importFile(shop, GROWN);
    assert.deepEqual(await productTable(shop, 'category', 'listed'), [
      ['Building > Roofs > Caps', false],
      ['Building > Roofs > Fixings', false],
    ]);
    assert.deepEqual([shoppers.added.count, shoppers.shown.count, keptEdits], [0, 0, 0]);
  });

  it('follows a move that is not on record, as one made under 1.0.0', async () => {
    const shop = await createShop(server);
    let parentId = null;
    for (const nameEn of ['Building', 'Roofing', 'Caps']) {
      parentId = (await addCategory(shop, { nameEn, parentId })).id;
    }
    await addProduct(shop, { nameEn: 'Ridge cap', categoryId: parentId });
    await importFile(shop, GROWN);
    assert.deepEqual(await productTable(shop, 'category'), [
      ['Building > Roofing > Caps'],
      ['Building > Roofing > Fixings'],
    ]);
  });

  it('follows a category that was emptied into another', async () => {
    const { shop, roofing } = await imported();
    const building = await addCategory(shop, { nameEn: 'Building' });
    await shop.owner.delete(`${shop.path}/categories/${roofing.id}?moveTo=${building.id}`);
    await importFile(shop, GROWN);
    assert.deepEqual(await productTable(shop, 'category'), [
      ['Building > Caps'],
      ['Building > Fixings'],
    ]);
  });

  it('keeps a product as the owner moved, renamed and hid it, unless told not to', async () => {
    const { shop, first, edit } = await imported();
    const { id: categoryId } = await addCategory(shop);
    await edit(`products/${first.id}`, { nameEn: 'Apex', categoryId, visible: false });
    const dearer = till().replace('100', '120');
    const table = () => productTable(shop, 'nameEn', 'category', 'visible', 'priceVt');

    assert.equal((await importFile(shop, dearer)).keptEdits, 1);
    assert.deepEqual(await table(), [['Apex', 'Tools', false, 120]]);
    const { shoppers } = await importFile(shop, dearer, { overwriteEdits: true });
    assert.deepEqual(await table(), [['Ridge cap', 'Roofing > Caps', true, 120]]);
    assert.deepEqual(shoppers.shown, { count: 1, names: ['Apex'] });
  });

  it('keeps the edits of a product made by hand, and takes what is new to it', async () => {
    const shop = await createShop(server);
    const [tools, sale] = [await addCategory(shop), await addCategory(shop, { nameEn: 'Sale' })];
    for (const sku of 'AB') {
      const { id } = await addProduct(shop, { sku, nameEn: 'Axe', categoryId: tools.id });
      const edits = { nameEn: 'Hatchet', categoryId: sale.id, visible: false };
      await shop.owner.patch(`${shop.path}/products/${id}`, edits);
    }
    const list = csv('SKU,Name,Price,Category,Active', 'A,AXE,1,TOOLS,Y', 'B,Pick,2,Garden,Y');
    await importFile(shop, list);
    assert.equal((await importFile(shop, list)).unchanged, 2);
    assert.deepEqual(await productTable(shop, 'nameEn', 'category', 'visible', 'priceVt'), [
      ['Hatchet', 'Sale', false, 1],
      ['Pick', 'Garden', false, 2],
    ]);
  });

  it('takes what the till has changed, says what that shows, and forgets it after an undo', async () => {
    const { shop, roofing, edit } = await imported();
    await edit(`categories/${roofing.id}`, { visible: false });
    const moved = till().replace('Roofing > Caps', 'Steel');
    const { changeId, shoppers } = await importFile(shop, moved);
    assert.deepEqual(shoppers.shown.names, ['Ridge cap']);
    await undo(shop, { id: changeId });
    assert.equal((await importFile(shop, moved)).updated, 1);
    assert.deepEqual((await importFile(shop, till())).shoppers.hidden.names, ['Ridge cap']);
  });

  it('moves nothing for the sections of a short list', async () => {
    const { shop } = await imported();
    await importFile(shop, csv('Item,Price', 'CHEAPER,', 'Ridge cap,90'));
    assert.deepEqual(await productTable(shop, 'category', 'priceVt'), [['Roofing > Caps', 90]]);
  });

  const sizes = (...some) =>
    csv('Handle,Name,Size,Price', ...some.map((size) => `b,Boot,${size},100`));

  it('adds a size to its group, and keeps those that the list leaves out', async () => {
    const { shop } = await imported(sizes(7, 8));
    assert.equal((await importFile(shop, sizes(7))).unchanged, 1);
    await importFile(shop, sizes(8, 9));
    await importFile(shop, sizes(10));
    const products = await productsOf(shop);
    assert.deepEqual(
      products.map(({ nameEn }) => nameEn),
      ['Boot 7', 'Boot 8', 'Boot 9', 'Boot 10'],
    );
    assert.equal(new Set(products.map(({ group }) => group.id)).size, 1);
  });

  it('makes a group once a product has a second size', async () => {
    const { shop } = await imported(sizes(7));
    assert.equal((await importFile(shop, sizes(7, 8))).keptEdits, 0);
    assert.deepEqual(await productTable(shop, 'nameEn', 'groupName'), [
      ['Boot 7', 'Boot'],
      ['Boot 8', 'Boot'],
    ]);
  });

  it('leaves apart what the owner has ungrouped', async () => {
    const { shop, first } = await imported(sizes(7, 8));
    await shop.owner.delete(`${shop.path}/product-groups/${first.group.id}`);
    assert.equal((await importFile(shop, sizes(7, 8))).unchanged, 2);
  });

  it('imports variants that no picker could tell apart, and says that they are not grouped', async () => {
    const shop = await createShop(server);
    const report = await importFile(
      shop,
      csv('Handle,SKU,Name,Size,Price', 'b,A,Boot,7,1', 'b,B,,7,2'),
    );
    assert.deepEqual(
      [report.created, report.newGroups, report.warnings[0].code],
      [2, 0, 'not_grouped'],
    );
  });
});
