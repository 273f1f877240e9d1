import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import { csv, importFile, productTable, skippedIn } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

it('a till’s totals can be left out in place of being refused, but not a product of that name', async () => {
  const shop = await createShop(server);
  const file = csv('Code,Name,Price,Stock', 'A1,Axe,900,2', ',Subtotal,900,2', 'TOTAL,,,2');
  const report = await importFile(shop, file, { skipTotals: true });
  assert.deepEqual([report.created, report.refused, skippedIn(report)], [1, 0, [['total', 3, 4]]]);

  await addProduct(shop, { sku: 'TOTAL', stock: 9 });
  const again = await importFile(shop, file, { skipTotals: true });
  assert.deepEqual([again.updated, skippedIn(again)], [1, [['total', 3]]]);
});

describe('a category that is spelt with a stray mark or in full-width letters', () => {
  const listed = (...categories) =>
    csv(
      'SKU,Name,Price,Category',
      ...categories.map((name, at) => `A${at},Item ${at},100,${name}`),
    );

  it('is the same category, also once the owner has renamed it', async () => {
    const spellings = ['Grocery', 'Grocery.', 'Ｇｒｏｃｅｒｙ', '*GROCERY :'];
    const shop = await createShop(server);
    assert.equal((await importFile(shop, listed(...spellings))).newCategories, 1);
    const { items } = await shop.owner.get(`${shop.path}/categories`);
    await shop.owner.patch(`${shop.path}/categories/${items[0].id}`, { nameEn: 'Food' });
    const report = await importFile(shop, listed(...spellings, 'Grocery.'));
    assert.deepEqual([report.created, report.updated, report.newCategories], [1, 0, 0]);
  });

  it('is found without its accents, but not under other ones', async () => {
    const shop = await createShop(server);
    for (const nameEn of ['Épicerie', 'Pâtes']) await addCategory(shop, { nameEn });
    await importFile(shop, listed('EPICERIE.', 'Pâtés'));
    assert.deepEqual((await productTable(shop, 'category')).flat(), ['Épicerie', 'Pâtés']);
  });

  it('stays apart where the shop has both, and where the mark says something', async () => {
    const shop = await createShop(server);
    for (const nameEn of ['Misc', 'Misc.']) await addCategory(shop, { nameEn });
    for (const names of [
      ['Misc', 'Misc.', 'Age 3', 'Age 3+'],
      ['Misc.', 'Misc', '*', '**'],
    ]) {
      await importFile(shop, listed(...names));
      assert.deepEqual((await productTable(shop, 'category')).flat(), names);
    }
  });
});
