import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import { addProduct, createShop } from '../../../test/support/factories.js';
import {
  csv,
  faultsOf,
  importFile,
  productTable,
  skippedIn,
  xlsx,
} from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const saved = (name) => readFile(new URL(`lists/${name}`, import.meta.url));

/** Imports a file into a new shop, with no choices, and holds its products and a second import. */
async function assertGives(file, fields, products) {
  const shop = await createShop(server);
  const report = await importFile(shop, file);
  assert.deepEqual(report.errors, []);
  assert.deepEqual(await productTable(shop, ...fields), products);
  const again = await importFile(shop, file);
  assert.deepEqual([again.created, again.updated, again.keptEdits], [0, 0, 0]);
  return { shop, report };
}

it('the title of a printed report is no category', async () => {
  for (const pageTop of ['Page 2', 'Stock listing - page 2']) {
    const lines = [
      'Stock as at 01/01/2027',
      'Name,Price',
      'Axe,900',
      pageTop,
      'Name,Price',
      'Saw,800',
    ];
    await assertGives(
      csv(...lines),
      ['nameEn', 'category'],
      [
        ['Axe', ''],
        ['Saw', ''],
      ],
    );
  }
});

describe('a workbook', () => {
  for (const folder of ['', 'libreoffice/']) {
    it(`is read from every visible sheet that has headings (${folder}sheets.xlsx)`, async () => {
      const { report } = await assertGives(
        await saved(`${folder}sheets.xlsx`),
        ['sku', 'priceVt', 'category'],
        [
          ['P2', 380, 'Paint'],
          ['T1', 1850, 'Tools'],
          ['T2', 2400, 'Tools'],
          ['P1', 5200, 'Paint'],
        ],
      );
      assert.deepEqual(
        report.sheets.map(({ name, leftOut }) => [name, leftOut]),
        [
          ['2026', 'hidden'],
          ['Tools', null],
          ['Paint', null],
          ['Notes', 'no_headings'],
        ],
      );
    });

    it(`is read as it is shown (${folder}as-shown.xlsx)`, async () => {
      const shop = await createShop(server);
      await addProduct(shop, { sku: '0077', nameEn: 'Chisel 20 mm' });
      const { errors } = await importFile(shop, await saved(`${folder}as-shown.xlsx`));
      assert.deepEqual(
        errors.map(({ row, value }) => [row, value]),
        [[4, '#N/A']],
      );
      assert.deepEqual(await productTable(shop, 'sku', 'priceVt', 'category'), [
        ['0077', 1000, ''],
        ['0042', 112, 'Fixings'],
        ['0043', 1438, 'Fixings'],
      ]);
    });
  }

  it('may have a chart', async () => {
    await assertGives(await saved('with-chart.xlsx'), ['sku', 'category'], [['R1', '']]);
  });

  it('keeps all of a code’s digits, and rounds what formulas give', async () => {
    const number = (v, z, f) => ({ t: 'n', v, z, f });
    const rows = [
      ['Code', 'Item', 'Price'],
      [number(9310072000282, '0.00E+00'), 'Axe', number(417.375, 'General', '397.5*1.05')],
      [number(10.25, '0'), 'Bolt', number(1249.5, '"VT" #,##0')],
    ];
    const { report } = await assertGives(
      xlsx({ Sheet1: rows }),
      ['sku', 'priceVt'],
      [
        ['9310072000282', 417],
        ['10.25', 1250],
      ],
    );
    assert.equal(report.roundedPrices, 2);
  });

  it('refuses a price that is a date, a percentage or a formula with no result', async () => {
    const prices = [
      { t: 'n', v: 46_000, z: 'd-mmm' },
      { t: 'n', v: 5, z: '0%' },
      { t: 'n', f: 'D4*2' },
    ];
    const rows = [['Item', 'Price'], ...prices.map((price, at) => [`Bolt ${at}`, price])];
    const report = await importFile(await createShop(server), xlsx({ Sheet1: rows }));
    assert.deepEqual(
      faultsOf(report),
      [2, 3, 4].map((row) => [row, 'not_a_number']),
    );
  });

  it('leaves out what is hidden or not a price list, until it is switched on', async () => {
    const book = xlsx({
      Tools: {
        rows: [
          ['Item', 'Price', 'Price'],
          ['Axe', 1, 10],
          ['Bolt', 2, 20],
        ],
        hiddenRows: [3],
        hiddenColumns: [2],
      },
      Paint: [
        ['Item', 'Amount'],
        ['Primer', 30],
      ],
      Garden: {
        rows: [
          ['Item', 'Price'],
          ['Rake', 40],
        ],
        isHidden: true,
      },
    });
    const { shop, report } = await assertGives(book, ['nameEn', 'priceVt'], [['Axe', 10]]);
    assert.deepEqual(skippedIn(report), [['hidden', 3]]);
    assert.equal(report.columns[1].reason, 'hidden');

    await importFile(shop, book, {
      sheets: '1,2,3',
      includeRows: 'hidden',
      sheetColumns: '2:nameEn,priceVt',
    });
    assert.deepEqual(await productTable(shop, 'priceVt', 'category'), [
      [10, 'Tools'],
      [20, 'Tools'],
      [30, 'Paint'],
      [40, 'Garden'],
    ]);
    const { sheets } = await importFile(shop, book);
    assert.deepEqual(
      sheets.map(({ leftOut }) => leftOut),
      [null, null, 'hidden'],
    );
  });

  it('joins a sheet of prices to one of stock, and makes no category of such names', async () => {
    const book = xlsx({
      'Prices Jan 2027': [
        ['SKU', 'Item', 'Price'],
        ['A', 'Axe', 10],
      ],
      Stock: [
        ['SKU', 'Qty'],
        ['A', 4],
      ],
    });
    await assertGives(book, ['priceVt', 'stock', 'category'], [[10, 4, '']]);
  });
});

describe('a list laid out by hand', () => {
  it('has its sections for categories', async () => {
    const { report } = await assertGives(
      await saved('sections.csv'),
      ['priceVt', 'stock', 'category'],
      [
        [1900, null, 'Roofing'],
        [3450, null, 'Roofing'],
        [2600, null, 'Timber'],
      ],
    );
    assert.deepEqual(skippedIn(report), [['section', 2, 6]]);
  });

  it('may have a title, two levels of sections and a note', async () => {
    const list = csv(
      'Our prices',
      'Item,Price',
      'PVC PIPES,',
      'Bends,',
      'A 1,1',
      'Tees,',
      'B 1,2',
      'PAINT,',
      'C 1,3',
      '',
      'Delivery is free in town.',
    );
    const { report } = await assertGives(
      list,
      ['category'],
      [['PVC pipes > Bends'], ['PVC pipes > Tees'], ['Paint']],
    );
    assert.deepEqual(skippedIn(report), [
      ['above_headings', 1],
      ['section', 3, 4, 6, 8],
      ['note', 11],
    ]);
  });

  it('may give each section its own headings, in any order', async () => {
    const list = csv(
      'Tools',
      'Item,Price,Stock',
      'Axe,900,2',
      'Paint',
      'Product,Qty,Price',
      'Primer,3,500',
    );
    await assertGives(
      list,
      ['priceVt', 'stock', 'category'],
      [
        [900, 2, 'Tools'],
        [500, 3, 'Paint'],
      ],
    );
  });

  it('does not have a product with no price, or a section’s total, taken for something else', async () => {
    const shop = await createShop(server);
    const report = await importFile(
      shop,
      csv('Item,Price', 'TOOLS,', 'Axe,900', 'Hoe,', 'Saw,100', 'Total tools,1000'),
    );
    assert.deepEqual(faultsOf(report), [
      [4, 'price_missing'],
      [6, 'total_row'],
    ]);
    assert.deepEqual(await productTable(shop, 'category'), [['Tools'], ['Tools']]);
  });

  it('has no section in a name that is merely in capitals, and has one beside a remark', async () => {
    const plain = csv('Item,Price', 'Axe,900', 'MILO,', 'Saw,100');
    assert.deepEqual(faultsOf(await importFile(await createShop(server), plain)), [
      [3, 'price_missing'],
    ]);
    await assertGives(
      csv('Item,Price,Remarks', 'AISLE 2,,checked', ',,checked', 'Axe,900,'),
      ['category'],
      [['Aisle 2']],
    );
  });

  it('may have stray quotation marks', async () => {
    await assertGives(
      await saved('quotes.csv'),
      ['nameEn'],
      [['"Best" laundry soap'], ['Nail 3" box'], ['Salt & pepper set']],
    );
    await assertGives(csv('"Name","Price"', '"Nail 3" box","5"'), ['nameEn'], [['Nail 3" box']]);
  });

  it('may write a unit beside the price, and sizes under one name', async () => {
    const list = csv('Item,Size,Price', 'Pipe <50 mm>,,450/m', 'Boot,8,100', ',9,200');
    await assertGives(
      list,
      ['nameEn', 'groupName', 'unit'],
      [
        ['Boot 8', 'Boot', null],
        ['Boot 9', 'Boot', null],
        ['Pipe <50 mm>', null, 'm'],
      ],
    );
  });
});

describe('the export of', () => {
  it('a till', async () => {
    const { report } = await assertGives(
      await saved('till.csv'),
      ['sku', 'priceVt', 'stock', 'unit', 'category'],
      [
        ['1002', 417, 12, 'm', 'Hardware > Chain'],
        ['1004', null, null, 'm3', 'Building > Aggregates'],
        ['1005', 5400, 0, 'each', 'Hardware > Gas'],
        ['1001', 890, 0, 'bag', 'Grocery > Rice'],
        ['1003', 190, 12, 'each', 'Grocery > Baking'],
      ],
    );
    assert.deepEqual([report.columns[5].reason, report.roundedPrices], ['cost', 1]);
  });

  it('a French till', async () => {
    const list = csv(
      'Réf.;Désignation;Famille;Sous-famille;PA HT;PV HT;PV TTC;Qté',
      '001;Marteau de charpentier;Outillage;Marteaux;800,00;1 304,35;1 500,00;12,000',
    );
    await assertGives(
      list,
      ['nameFr', 'priceVt', 'stock', 'category'],
      [['Marteau de charpentier', 1304, 12, 'Outillage > Marteaux']],
    );
  });

  it('Shopify', async () => {
    const shirt = ['Island shirt', 'Cotton & linen.\n\nMade on Efate.', 'Shirts', []];
    const fields = [
      'optionValues',
      'priceVt',
      'stock',
      'groupName',
      'descEn',
      'category',
      'imageUrls',
    ];
    const { report } = await assertGives(await saved('web-shop.csv'), fields, [
      [['L'], 3700, 0, ...shirt],
      [['M'], 3500, 4, ...shirt],
      [null, 2200, 9, null, 'Pandanus.', 'Bags', []],
    ]);
    assert.deepEqual(skippedIn(report), [['no_product', 4]]);
  });

  it('Shopify, with its newer headings and no SKUs', async () => {
    const list = csv(
      'Title,URL handle,Product category,Type,Published on online store,Status,SKU,Option1 name,Option1 value,Price,Price / International,Compare-at price,Cost per item,Inventory tracker,Inventory quantity',
      'Cap,cap,Clothing > Hats,,TRUE,Draft,,Color,Red,900.00,12,950,400,shopify,0',
      ',cap,,,,,,,Tan,950.00,12,,400,,0',
    );
    await assertGives(
      list,
      ['nameEn', 'priceVt', 'stock', 'visible', 'category'],
      [
        ['Cap Red', 900, 0, false, 'Clothing > Hats'],
        ['Cap Tan', 950, null, false, 'Clothing > Hats'],
      ],
    );
  });

  it('WooCommerce', async () => {
    await assertGives(
      await saved('in-stock.csv'),
      ['nameEn', 'stock'],
      [
        ['Rain coat', 0],
        ['Sun hat', null],
      ],
    );
    const list = csv(
      'ID,Type,SKU,Name,Published,Is featured?,Visibility in catalog,Short description,Description,In stock?,Stock,Sale price,Regular price,Categories,Parent,Attribute 1 name,Attribute 1 value(s)',
      '8,variation,,Mat - L,1,0,visible,,,1,parent,,2000,,id:7,Size,L',
      '7,variable,,Mat,1,1,visible,,<b>Woven</b>\\nBy hand,1,,,,"Gifts, Home > Mats\\, rugs",,Size,"S, L"',
      '9,variation,,Mat - S,1,0,visible,,,0,,800,1000,,id:7,Size,S',
      "10,simple,F,Fan,'-1,0,visible,Light,,1,3,,300,Uncategorized,,Size,S",
    );
    const mat = ['Mat', 'Woven\nBy hand', 'Home > Mats, rugs', true, true];
    await assertGives(
      list,
      ['priceVt', 'stock', 'groupName', 'descEn', 'category', 'visible', 'featured'],
      [
        [300, 3, null, 'Light', '', false, false],
        [2000, null, ...mat],
        [1000, 0, ...mat],
      ],
    );
  });

  it('Loyverse', async () => {
    const list = csv(
      'Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Cost,Barcode,SKU of included item,Quantity of included item,Track stock,Available for sale [Vila],Price [Vila],In stock [Vila],Low stock [Vila]',
      'kava,10001,Kava,Drinks,N,Size,Big,40,,,,Y,Y,200.00,12.000,2',
      'kava,10002,,,N,,Small,20,,,,Y,N,100.00,-1.000,2',
      'fish,10003,Fish,Food,Y,,,0,,,,N,Y,variable,0.000,',
      'pack,10004,Pack,Food,N,,,0,,10001,1,N,Y,,,',
      'pack,,,,,,,,,10002,2,,,,,',
    );
    await assertGives(
      list,
      ['nameEn', 'priceVt', 'stock', 'unit', 'category', 'visible'],
      [
        ['Fish', null, null, 'kg', 'Food', true],
        ['Kava Big', 200, 12, null, 'Drinks', true],
        ['Kava Small', 100, 0, null, 'Drinks', false],
        ['Pack', null, null, null, 'Food', true],
      ],
    );
  });

  it('Xero', async () => {
    const list = csv(
      '*ItemCode,ItemName,Quantity,PurchasesDescription,PurchasesUnitPrice,PurchasesAccount,SalesDescription,SalesUnitPrice,SalesAccount,SalesTaxRate,Status,InventoryType',
      'A,Axe,4.0000,From Fiji,500.0000,300,Steel head,900.0000,200,VAT on Income,Active,Tracked',
      'B,,0,,,,Key cutting,350.0000,200,VAT on Income,Archived,Untracked',
    );
    await assertGives(
      list,
      ['nameEn', 'descEn', 'priceVt', 'stock', 'visible'],
      [
        ['Axe', 'Steel head', 900, 4, true],
        ['Key cutting', null, 350, null, false],
      ],
    );
  });

  it('MYOB', async () => {
    const list = (hasVat) =>
      csv(
        '{}',
        'Item Number,Item Name,Buy,Sell,Inventory,Description,Supplier Item Number,Buy Unit Measure,Selling Price,Sell Unit Measure,Sell Price Inclusive,No. Items/Sell Unit,"Price Level A, Qty Break 1",Inactive Item,Standard Cost',
        `A,Axe,B,S,I,,X9,ctn,"$1,250.00",ea,${hasVat},1,$900.00,N,$600.00`,
        'B,Bolt,B,S,I,,,,$20.00,,,1,$0.00,Y,$5.00',
        'C,Copy paper,B,,,,,,$0.00,,,1,$0.00,N,$700.00',
      );
    const { shop } = await assertGives(
      list('N'),
      ['priceVt', 'stock', 'unit', 'visible'],
      [
        [1250, null, 'ea', true],
        [20, null, null, false],
        [null, null, null, false],
      ],
    );
    assert.deepEqual(faultsOf(await importFile(shop, list('Y'))), [[2, 'other_vat_mode']]);
  });
});
