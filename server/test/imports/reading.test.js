import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { promisify } from 'node:util';
import { MEGABYTE } from '@lukluk/domain/api/uploads';
import { MAX_IMPORT_MEGABYTES } from '@lukluk/domain/imports/priceLists';
import { zip, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { createShop } from '../../../test/support/factories.js';
import { csv, faultsOf, importFile, productTable, xlsx } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { MAX_UNPACKED_MEGABYTES } from '../../src/plumbing/tables/xlsx.js';

const HEADINGS = ['SKU', 'Name', 'Price', 'Stock', 'Visible'];
const PRODUCTS = [
  ['0042', 'Crème fraîche', 1250, 3, true],
  ['9310072000282', 'Thé glacé à la pêche', 350, 1200, false],
];
const joined = (separator) => csv(...[HEADINGS, ...PRODUCTS].map((row) => row.join(separator)));

const SAVED_AS = {
  commas: joined(','),
  'semicolons, after a byte order mark': `\ufeff${joined(';')}`,
  bars: joined('|'),
  'UTF-16 with tabs': iconv.encode(joined('\t'), 'utf-16'),
  'Windows-1252': iconv.encode(joined(';').replaceAll('\n', '\r\n'), 'windows-1252'),
  'Mac Roman': iconv.encode(joined(',').replaceAll('\n', '\r'), 'macroman'),
  'MS-DOS': iconv.encode(joined(','), 'cp850'),
  'a sep= line': `sep=;\n${joined(';')}`,
  'a title and empty rows': `Price list, 2027\nStock\n;;;;\n\n${joined(' ; ')};;;;\n\n`,
  'a report of two pages': joined(',') + joined(','),
  "a till's own words": csv(
    'ITEM CODE,DESCRIPTION,COST PRICE,RETAIL PRICE (VT),QTY ON HAND,ACTIVE',
    '="0042",Crème fraîche,900,"VT 1,250",3.00,x,',
    '9310072000282,Thé glacé à la pêche,200,350.00,"1,200",,',
  ),
  '.xlsx, with numbers and a cover sheet': xlsx({
    Cover: [['Made by', 'Sam']],
    Prices: [
      ['Price list'],
      [],
      HEADINGS,
      PRODUCTS[0],
      [9310072000282, PRODUCTS[1][1], 349.99999999999994, 1200, false],
    ],
  }),
};

describe('reading a price list', async () => {
  const server = await startTestServer();
  after(server.stop);
  const bare = await createShop(server);
  const preview = (content, query) => importFile(bare, content, { dryRun: true, ...query });
  const fieldsOf = async (headings) =>
    (await preview(csv(headings))).columns.map(({ field }) => field).join();

  for (const [way, content] of Object.entries(SAVED_AS)) {
    it(`gives the same products from ${way}`, async () => {
      const shop = await createShop(server);
      assert.deepEqual((await importFile(shop, content)).errors, []);
      assert.deepEqual(
        await productTable(shop, 'sku', 'nameEn', 'priceVt', 'stock', 'visible'),
        PRODUCTS,
      );
    });
  }

  it('recognises English and French headings', async () => {
    assert.equal(
      await fieldsOf('Réf.;Désignation;Prix de vente;Qté;Rayon;Description;Publié'),
      'sku,nameFr,priceVt,stock,categoryFr,descFr,visible',
    );
    assert.equal(await fieldsOf('nameEn,name_fr,priceVt,descFr'), 'nameEn,nameFr,priceVt,descFr');
    assert.equal(await fieldsOf('Barcode,SKU,French name,Supplier'), ',sku,nameFr,');
  });

  it('tells a heading of two meanings by its cells and its neighbours', async () => {
    assert.equal(
      await fieldsOf('Item,Description,Unit,Price,Status\nA-1,Saw,12,9,Active'),
      'sku,nameEn,,priceVt,visible',
    );
    assert.equal(
      await fieldsOf('Item,Category,Department,Sub category'),
      'nameEn,subcategory,categoryEn,subsubcategory',
    );
    assert.equal(await fieldsOf('条码,商品名称,进价,零售价,库存'), 'sku,nameEn,,priceVt,stock');
  });

  it('reads prices as people write them, and refuses the rest with row and reason', async () => {
    const report = await preview(
      csv(
        'name,price',
        'A,"1,250"',
        'B,1 250 VT',
        'C,1250.00',
        '',
        'D,"12,50"',
        'E,1.250',
        'F,-5',
        'G,1.25E+06',
      ),
    );
    assert.deepEqual(
      report.firstCreated.map(({ priceVt }) => priceVt),
      [1250, 1250, 1250, 13],
    );
    assert.deepEqual(faultsOf(report), [
      [7, 'ambiguous_number'],
      [8, 'negative'],
      [9, 'not_a_number'],
    ]);
    assert.equal(
      report.errors[0].message,
      'Price "1.250": has a dot that could mark thousands or decimals: write it as 1250.',
    );
  });

  it('refuses rows that a spreadsheet or a till has spoiled', async () => {
    const report = await preview(
      csv(
        'sku,name,price,stock',
        'A1,Pipe 1/2" PVC,980,',
        'A2,Saw,1,250,',
        'A3,Axe,2,500,4',
        '9.31E+12,Tea,350,1',
        ',Total,4830,5',
      ),
    );
    assert.deepEqual(
      report.firstCreated.map(({ name }) => name),
      ['Pipe 1/2" PVC'],
    );
    assert.deepEqual(faultsOf(report), [
      [3, 'shifted_cells'],
      [4, 'shifted_cells'],
      [5, 'rounded_sku'],
      [6, 'total_row'],
    ]);
  });

  it('refuses a file in which a quotation mark would swallow the next rows', async () => {
    await assert.rejects(preview(csv('name,price', '"Best rice,300', '"Tea",400')), {
      code: 'unclosed_quote',
      details: { row: 2 },
    });
  });

  it("takes the price column in the shop's VAT mode, and never guesses", async () => {
    assert.equal(await fieldsOf('Nom;Prix TTC;Prix HT'), 'nameFr,,priceVt');
    const withVat = await preview(csv('Name,Price incl. VAT', 'Saw,1150'));
    assert.deepEqual([withVat.created, faultsOf(withVat)], [0, [[1, 'other_vat_mode']]]);
    const two = await preview(csv('Name,Price,Retail price', 'Saw,800,1000'));
    assert.deepEqual([two.created, faultsOf(two)], [0, [[1, 'several_prices']]]);
  });

  it('reads a file with unknown headings, or none, once its columns are chosen', async () => {
    for (const content of [csv('Samting;Wea;Praes', 'Saw;A;1000'), csv('Saw;A;1000')]) {
      assert.equal((await preview(content)).needsColumns, true);
      const { created, errors } = await preview(content, { columns: 'nameEn,,priceVt' });
      assert.deepEqual([created, errors], [1, []]);
    }
    await assert.rejects(preview('a,b', { columns: 'sku,sku' }), { code: 'invalid_input' });
  });

  it('offers the columns that could be the price, and never the cost', async () => {
    const offered = async (...lines) =>
      (await preview(csv(...lines))).sheets[0].question.priceColumns;
    assert.deepEqual(await offered('Name,Cost Ex,Sell Inc', 'Saw,600,900'), [2]);
    assert.deepEqual(await offered('Name,Price,New price', 'Saw,800,900'), [1, 2]);
    assert.deepEqual(await offered('Name,Cost,Amount', 'Saw,600,900'), [2]);
  });

  it('asks where no column is the price, or another looks like it', async () => {
    const questionOf = async (...lines) => (await preview(csv(...lines))).sheets[0].question?.code;
    assert.equal(await questionOf('Name,Price,New price', 'Saw,800,900'), 'several_prices');
    assert.equal(await questionOf('Name,Old price,New price', 'Saw,800,900'), 'likely_price');
    assert.equal(await questionOf('Name,Cost,Stock', 'Saw,800,9'), 'no_price_column');
    assert.equal(await questionOf('SKU,Bin,Stock', 'S1,Shed,9'), undefined);
    assert.equal(await questionOf('Name,Sale price', 'Saw,800'), undefined);
    assert.equal(await questionOf('Name,Price 1,Price 2,Trade price', 'Saw,9,8,7'), undefined);
  });

  it('uses a shop’s choices again for the same headings, once it has imported with them', async () => {
    const shop = await createShop(server);
    const list = (price) => iconv.encode(csv('Name,Price,New price', `酱油,1,${price}`), 'gbk');
    const choices = { columns: 'nameEn,,priceVt', encoding: 'gb18030' };
    await importFile(shop, list(200), { ...choices, dryRun: true });
    assert.equal((await importFile(shop, list(200))).needsColumns, true);

    assert.equal((await importFile(shop, list(200), choices)).encodingExample, '酱油');
    assert.equal((await importFile(shop, list(300))).usesEarlierChoices, true);
    await importFile(shop, csv('NAME;PRICE;NEW PRICE', 'Thé;1;400'));
    assert.deepEqual(await productTable(shop, 'nameEn', 'priceVt'), [
      ['Thé', 400],
      ['酱油', 300],
    ]);
    assert.equal((await preview(list(200))).needsColumns, true);
  });

  it('reads text in the encoding that the owner picks', async () => {
    const list = iconv.encode(csv('Name,Price', 'Men’s shirt,900'), 'windows-1252');
    const { firstCreated } = await preview(list, { encoding: 'windows-1252' });
    assert.equal(firstCreated[0].name, 'Men’s shirt');
  });

  it('numbers rows as a spreadsheet does, past any number of blank ones', async () => {
    const list = `Name,Price\r\n"Two\r\nlines",1\r\n${'\r\n,,,\r\n'.repeat(100_000)}Saw,x\r\n`;
    assert.deepEqual(faultsOf(await preview(list)), [[200_003, 'not_a_number']]);
  });

  it('refuses what is not a price list', async () => {
    await assert.rejects(preview(''), { status: 400, code: 'empty_file' });
    await assert.rejects(preview('\n\n'), { status: 400, code: 'empty_file' });
    const workbook = xlsx({ Prices: [HEADINGS] });
    const others = [
      '%PDF-1.7',
      zipSync({ 'content.xml': Buffer.from('<a/>') }),
      workbook.subarray(0, 500),
    ];
    for (const content of others) {
      await assert.rejects(preview(content), { status: 400, code: 'unreadable_file' });
    }
  });

  it('limits bytes, rows and unpacked size', async () => {
    const tooLarge = (content, code) => assert.rejects(preview(content), { status: 413, code });
    await tooLarge(Buffer.alloc(MAX_IMPORT_MEGABYTES * MEGABYTE + 1, 'a'), 'file_too_large');
    await tooLarge(`name,price\n${'Saw,1\n'.repeat(100_001)}`, 'too_many_rows');
    const sheet = new Uint8Array(MAX_UNPACKED_MEGABYTES * MEGABYTE + 1);
    // Packed off this thread, which the server shares.
    const packed = await promisify(zip)({ 'xl/sheet1.xml': sheet }, { level: 1 });
    await tooLarge(packed, 'unpacks_too_large');
  });
});
