import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { inTreeOrder } from '@lukluk/domain/catalog/categoryTree';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import { csv, faultsOf, importFile, productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const countsOf = ({ created, updated, unchanged }) => ({ created, updated, unchanged });

async function outlineOf(shop) {
  const { items } = await shop.owner.get(`${shop.path}/categories`);
  return inTreeOrder(items).map(({ depth, nameEn, productCount }) => [depth, nameEn, productCount]);
}

describe('merging a price list into a catalog', async () => {
  const server = await startTestServer();
  after(server.stop);

  it('previews exactly what it then does, and changes nothing the second time', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { sku: 'h-1' });
    const file = csv(
      'sku,name,price,category',
      'H-1,,1200,',
      'S-1,Saw,900,Tools',
      'S-2,,5,',
      ',Axe,,',
    );

    const preview = await importFile(shop, file, { dryRun: true });
    assert.deepEqual(preview.firstUpdated[0].changes, [{ field: 'priceVt', from: 1000, to: 1200 }]);
    assert.deepEqual(faultsOf(preview), [
      [4, 'name_missing'],
      [5, 'price_missing'],
    ]);
    assert.deepEqual([await productTable(shop, 'priceVt'), await outlineOf(shop)], [[[1000]], []]);

    assert.deepEqual(await importFile(shop, file), preview);
    assert.deepEqual(countsOf(await importFile(shop, file)), {
      created: 0,
      updated: 0,
      unchanged: 2,
    });
    assert.deepEqual(await productTable(shop, 'sku', 'priceVt', 'version'), [
      ['h-1', 1200, 2],
      ['S-1', 900, 1],
    ]);
    const { items } = await server.guest.get(`/search?q=saw&shop=${shop.id}`);
    assert.equal(items[0].payableVt, 1035);
  });

  it('erases nothing for a blank cell, an absent column or an absent row', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { sku: 'A', descEn: 'Steel', visible: false });
    await addProduct(shop, { sku: 'B', nameEn: 'Saw' });
    await importFile(shop, csv('sku,name,price,stock,visible', 'A,,1100,,'), { defaultStock: 7 });
    assert.deepEqual(await productTable(shop, 'nameEn', 'priceVt', 'stock', 'descEn', 'visible'), [
      ['Claw hammer', 1100, 50, 'Steel', false],
      ['Saw', 1000, 50, null, true],
    ]);
  });

  it('gives new products the stock that was asked for', async () => {
    const shop = await createShop(server);
    const report = await importFile(shop, csv('name,price', 'Saw,900'), { defaultStock: 7 });
    assert.deepEqual([report.createdWithoutStock, await productTable(shop, 'stock')], [1, [[7]]]);
  });

  it('matches by name where the row or the product has no SKU', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { nameEn: 'Axe', sku: 'A' });
    await addProduct(shop, { nameEn: 'Nail', sku: '0042' });
    await addProduct(shop, { nameEn: 'Pâtes' });
    await addProduct(shop, { nameEn: 'Saw' });
    await importFile(shop, csv('sku,name,price', ',AXE,1', '42,Nail,2', ',Pâtés,3', 'S,Saw,4'));
    assert.deepEqual(await productTable(shop, 'sku', 'nameEn', 'priceVt'), [
      ['A', 'Axe', 1],
      ['0042', 'Nail', 2],
      [null, 'Pâtes', 1000],
      [null, 'Pâtés', 3],
      ['S', 'Saw', 4],
    ]);
  });

  it('counts a repeated row once, and refuses rows that disagree or fit several products', async () => {
    const shop = await createShop(server);
    await Promise.all([addProduct(shop), addProduct(shop)]);
    const report = await importFile(
      shop,
      csv('sku,name,price', 'A,Axe,1', 'a,Axe,1', 'S,Saw,2', 's,Saw,3', ',Claw hammer,4'),
    );
    assert.deepEqual(countsOf(report), { created: 1, updated: 0, unchanged: 1 });
    assert.deepEqual(faultsOf(report), [
      [4, 'conflicting_rows'],
      [5, 'conflicting_rows'],
      [6, 'ambiguous_name'],
    ]);
  });

  it('finds categories in either language, and creates the rest for valid rows only', async () => {
    const shop = await createShop(server);
    await addCategory(shop, { nameEn: 'Tools', nameFr: 'Outils' });
    const report = await importFile(
      shop,
      csv(
        'name,price,category',
        'A,1,Paint',
        'B,1,tools > Saws',
        'C,1,Outils>SAWS',
        'D,free,Garden',
        `E,1,${'Deep > '.repeat(9)}`,
      ),
    );
    assert.deepEqual(faultsOf(report), [
      [5, 'not_a_number'],
      [6, 'path_too_deep'],
    ]);
    assert.deepEqual(await outlineOf(shop), [
      [0, 'Tools', 2],
      [1, 'Saws', 2],
      [0, 'Paint', 1],
    ]);
  });

  it('doubles nothing when two imports race, and leaves other shops alone', async () => {
    const [shop, other] = [await createShop(server), await createShop(server)];
    await addProduct(other, { nameEn: 'Saw' });
    const file = csv('name,price,category', 'Saw,900,Tools');
    await Promise.all([importFile(shop, file), importFile(shop, file)]);
    assert.deepEqual(await outlineOf(shop), [[0, 'Tools', 1]]);
    assert.deepEqual(await productTable(other, 'priceVt'), [[1000]]);
  });
});
