import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { addCategory, addGroup, addProduct, createShop } from '../../../test/support/factories.js';
import { importFile, productTable } from '../../../test/support/priceLists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const FIELDS = [
  'sku',
  'nameEn',
  'nameFr',
  'descEn',
  'priceVt',
  'stock',
  'visible',
  'unit',
  'featured',
  'groupName',
  'optionValues',
];

const awkwardText = fc
  .string({ unit: fc.constantFrom(...`=+-@'",;|\t\n aé0>`), minLength: 1 })
  .filter((text) => text.trim() !== '');

describe('an export', async () => {
  const server = await startTestServer();
  after(server.stop);
  const shop = await createShop(server);

  const tools = await addCategory(shop, { nameEn: '=Tools', nameFr: 'Outils' });
  const wide = await addCategory(shop, { nameEn: 'Pipes > 50 mm', parentId: tools.id });
  const products = [
    { sku: '0042', nameEn: '=HYPERLINK("x")', nameFr: 'Thé', categoryId: wide.id, visible: false },
    { nameEn: 'Aggregate', priceVt: null, stock: null, unit: 'm³', featured: true },
    { sku: '100.0', nameEn: 'Tag  <b> &amp; #N/A', descEn: '<p>As typed</p>' },
    { nameEn: 'Boot, small' },
    { nameEn: 'Gumboot', nameFr: 'Botte' },
    ...fc
      .sample(awkwardText, { seed: 6, numRuns: 60 })
      .map((text, index) => ({ sku: `-${index}`, nameEn: text, descEn: text })),
  ];
  const ids = [];
  for (const fields of products) ids.push((await addProduct(shop, fields)).id);
  await addGroup(shop, {
    nameEn: 'Boot',
    optionNames: ['Size', '+Finish'],
    variants: [
      { productId: ids[3], optionValues: ['8', 'Matt'] },
      { productId: ids[4], optionValues: ['9', '=Gloss'] },
    ],
  });

  async function exported({ owner, path }, language) {
    const response = await owner.send('GET', `${path}/export?language=${language}`);
    assert.match(
      response.headers.get('content-disposition'),
      /^attachment; .*banyan-hardware.*\.csv/,
    );
    return Buffer.from(await response.arrayBuffer());
  }

  for (const language of ['en', 'fr']) {
    it(`imports back unchanged, and rebuilds the products in another shop (${language})`, async () => {
      const file = await exported(shop, language);
      assert.equal((await importFile(shop, file)).unchanged, products.length);
      const copy = await createShop(server);
      await importFile(copy, file);
      assert.deepEqual(await productTable(copy, ...FIELDS), await productTable(shop, ...FIELDS));
    });

    it(`has no cell that runs as a formula (${language})`, async () => {
      const { data } = Papa.parse(String(await exported(shop, language)), { skipEmptyLines: true });
      assert.equal(data.length, products.length + 1);
      assert.deepEqual(
        data.flat().filter((cell) => /^\s*[=+\-@]/.test(cell)),
        [],
      );
    });
  }

  it('is the owner’s own word on a group, and on what a till called a product', async () => {
    const other = await createShop(server);
    const till = 'SKU,Name,Size,Price\nA,Cap,S,1\nB,Cap,M,2';
    await importFile(other, till);
    const edited = String(await exported(other, 'en'))
      .replaceAll('Cap', 'Hat')
      .replaceAll('Size', 'Fit');
    assert.equal((await importFile(other, edited)).updated, 2);
    assert.equal((await importFile(other, till)).unchanged, 2);
    assert.equal(String(await exported(other, 'en')), edited);
  });

  it('takes a price and a count away only where it says so', async () => {
    const other = await createShop(server);
    for (const nameEn of ['Sand', 'Saw']) await addProduct(other, { nameEn });
    await importFile(other, 'Name,Price,Stock\nSand,ON REQUEST,\nSaw,,non compte');
    const { items } = await other.owner.get(`${other.path}/products`);
    assert.deepEqual(
      items.map(({ priceVt, stock }) => [priceVt, stock]),
      [
        [null, 50],
        [1000, null],
      ],
    );
  });

  it('imports back unchanged when products share a name, cost 0 or look like mistakes', async () => {
    const untidy = await createShop(server);
    await addProduct(untidy, { priceVt: 1, descEn: 'One\r\nTwo' });
    await addProduct(untidy, { priceVt: 2 });
    await addProduct(untidy, { priceVt: 3, sku: 'H' });
    await addProduct(untidy, { priceVt: 0, nameEn: 'Total' });
    await addProduct(untidy, { sku: '9E+12' });
    assert.equal((await importFile(untidy, await exported(untidy, 'en'))).unchanged, 5);
  });
});
