import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { undo } from '../../../test/support/changes.js';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import {
  categoriesOf,
  countsOf,
  csv,
  faultsOf,
  importFile,
  productsOf,
  productTable,
  xlsx,
} from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const outlineOf = async (shop) =>
  (await categoriesOf(shop)).map(({ depth, nameEn, productCount }) => [
    depth,
    nameEn,
    productCount,
  ]);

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

    assert.deepEqual({ ...(await importFile(shop, file)), changeId: null }, preview);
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

  it('reads that one of two columns of codes which the shop has for its SKUs', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { nameEn: 'Axe', sku: '931001' });
    const list = csv('Item ID,Barcode,Name,Price', '1,931001,Axe,450 ea', '2,931002,Saw,2');
    assert.equal((await importFile(await createShop(server), list)).firstCreated[0].sku, '1');
    await importFile(shop, list);
    assert.deepEqual(await productTable(shop, 'sku', 'priceVt'), [
      ['931001', 450],
      ['931002', 2],
    ]);
  });

  it('finds 0042 by 42 only where that can mean nothing else', async () => {
    const shop = await createShop(server);
    const stored = { '0042': 'Axe', '007': 'Bolt', '07': 'Chisel', '0050': 'Drill', 9: 'Edger' };
    for (const [sku, nameEn] of Object.entries(stored)) await addProduct(shop, { sku, nameEn });
    const report = await importFile(
      shop,
      csv('sku,name,price', '42,,1', '7,,2', '50,Rice,3', '0009,,4'),
    );
    assert.deepEqual(faultsOf(report), [[3, 'ambiguous_sku']]);
    assert.deepEqual(await productTable(shop, 'sku', 'priceVt'), [
      ['0042', 1],
      ['007', 1000],
      ['07', 1000],
      ['0050', 1000],
      ['9', 4],
      ['50', 3],
    ]);
  });

  it('judges the language of names by the names, and not by their heading', async () => {
    const shop = await createShop(server);
    await importFile(shop, csv('Article;Prix', 'Garden hose;500'));
    await addProduct(shop, { sku: 'H', nameFr: 'Marteau' });
    await addProduct(shop, { sku: 'S', nameEn: 'Spade' });
    await importFile(shop, csv('Article;Prix', 'Claw hammer;1100', 'Garden hose;600'));
    await importFile(shop, csv('Réf;Désignation;Prix', 'H;Claw hammer 20 oz;1200'));
    await importFile(shop, csv('Réf;Désignation', 'S;Pelle à main'));
    assert.deepEqual(await productTable(shop, 'nameEn', 'nameFr', 'priceVt'), [
      ['Claw hammer 20 oz', 'Marteau', 1200],
      ['Garden hose', null, 600],
      ['Spade', 'Pelle à main', 1000],
    ]);
    const mixed = await importFile(shop, csv('Name,Price', 'Marteau,1200', 'Spade,1000'));
    assert.equal(mixed.unchanged, 2);
  });

  it('does not take an English lime for a French one', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { nameEn: 'File', nameFr: 'Lime' });
    await importFile(shop, csv('Name,Price', 'Lime,20'));
    assert.deepEqual(await productTable(shop, 'nameEn', 'priceVt'), [
      ['File', 1000],
      ['Lime', 20],
    ]);
  });

  it('takes 0 for a price on request, unless the product costs 0', async () => {
    const shop = await createShop(server);
    await addProduct(shop, { nameEn: 'Bag', priceVt: 0 });
    await addProduct(shop, { nameEn: 'Sand' });
    const report = await importFile(shop, csv('name,price', 'Bag,0', 'Sand,0.00', 'Tank,0'));
    assert.deepEqual(await productTable(shop, 'priceVt'), [[0], [null], [null]]);
    assert.equal(report.pricesOnRequest, 2);
  });

  it('takes the price of a row whose stock is bad, and says so', async () => {
    const shop = await createShop(server);
    for (const sku of 'ABC')
      await addProduct(shop, { sku, nameEn: sku, stock: sku === 'C' ? 0 : 5 });
    const report = await importFile(
      shop,
      csv('sku,price,stock', 'A,1,#REF!', 'B,2,yes', 'C,3,yes'),
    );
    assert.deepEqual(await productTable(shop, 'priceVt', 'stock'), [
      [1, 5],
      [2, 5],
      [3, null],
    ]);
    assert.deepEqual([report.refused, report.warnings.map(({ value }) => value)], [0, ['#REF!']]);
  });

  it('puts the largest price changes first', async () => {
    const shop = await createShop(server);
    const list = (priceOf) =>
      csv('name,price', ...Array.from({ length: 60 }, (_, at) => `Bolt ${at},${priceOf(at)}`));
    await importFile(
      shop,
      list(() => 1000),
    );
    const report = await importFile(
      shop,
      list((at) => ({ 55: 3000, 59: 10 })[at] ?? 1050),
      { dryRun: true },
    );
    assert.deepEqual(
      report.firstUpdated.slice(0, 3).map(({ name }) => name),
      ['Bolt 59', 'Bolt 55', 'Bolt 0'],
    );
    assert.equal(report.largePriceChanges, 2);
  });

  it('hides, if asked, what the file no longer has, and shows it when it is back', async () => {
    const shop = await createShop(server);
    for (const nameEn of ['Axe', 'Bolt', 'Chisel', 'Drill']) await addProduct(shop, { nameEn });
    const rows = [
      ['Name', 'Price'],
      ['Axe', 1],
      ['Bolt', 'oops'],
      ['Chisel', 3],
    ];
    const list = xlsx({ Prices: { rows, hiddenRows: [4] } });
    const drill = { count: 1, names: ['Drill'] };

    const plain = await importFile(shop, list);
    assert.deepEqual([plain.missing, plain.shoppers.hidden.count], [drill, 0]);
    assert.equal((await importFile(shop, 'Name,Price', { hideMissing: true })).missing.count, 0);
    assert.deepEqual((await importFile(shop, list, { hideMissing: true })).shoppers.hidden, drill);
    assert.deepEqual(await productTable(shop, 'visible'), [[true], [true], [true], [false]]);
    assert.deepEqual((await importFile(shop, csv('Name,Price', 'Drill,4'))).shoppers.shown, drill);
  });

  it('is one change, which an undo takes back but for what was edited since', async () => {
    const shop = await createShop(server);
    for (const nameEn of ['Axe', 'Bolt', 'Chisel']) await addProduct(shop, { nameEn });
    const list = csv(
      'Name,Size,Price,Category',
      'Axe,,1,',
      'Bolt,,2,',
      'Cap,S,3,Hats',
      'Cap,M,4,Hats',
    );
    const { changeId } = await importFile(shop, list, { hideMissing: true });
    const [change] = (await shop.owner.get(`${shop.path}/changes`)).items;
    assert.deepEqual(
      [change.id, change.details, change.productCount],
      [changeId, { fileName: 'upload' }, 5],
    );

    const [, bolt] = await productsOf(shop);
    await shop.owner.patch(`${shop.path}/products/${bolt.id}`, { priceVt: 7 });
    assert.equal((await undo(shop, change)).keptFieldCount, 1);
    assert.deepEqual(await productTable(shop, 'priceVt', 'visible'), [
      [1000, true],
      [7, true],
      [1000, true],
    ]);
    assert.deepEqual(await outlineOf(shop), []);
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
