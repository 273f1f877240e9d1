import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { addCategory, addProduct, createShop } from '../../../test/support/factories.js';
import { fullMatches, namesAt } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest } = server;

const banyan = await createShop(server, { name: 'Banyan Hardware' });
const lagoon = await createShop(server, { name: 'Épicerie du Lagon' });
const tools = await addCategory(banyan, { nameEn: 'Tools', nameFr: 'Outillage' });
const striking = await addCategory(banyan, { nameEn: 'Hammers', parentId: tools.id });
const kitchen = await addCategory(lagoon, { nameEn: 'tools' });

const STOCK = [
  [banyan, { nameEn: 'Claw hammer', nameFr: 'Marteau arrache-clou', sku: 'BH-0042-XL' }],
  [banyan, { nameEn: 'Mallet', categoryId: striking.id }],
  [banyan, { nameEn: 'Hammerite paint' }],
  [banyan, { nameEn: 'Hammer' }],
  [banyan, { nameEn: 'Nail gun', sku: 'HAMMER' }],
  [banyan, { nameEn: 'Cement 40 kg' }],
  [banyan, { nameEn: 'Cement 400kg' }],
  [banyan, { nameEn: 'Cable 2.5mm' }],
  [banyan, { nameEn: 'AA batteries' }],
  [lagoon, { nameEn: 'Bush knife', categoryId: kitchen.id }],
  [lagoon, { nameFr: 'Bœuf séché' }],
  [lagoon, { nameFr: 'Huile d’olive en bocal' }],
  [lagoon, { nameEn: "Kellogg's corn flakes" }],
  [lagoon, { nameEn: "L'Oréal shampoo" }],
  [lagoon, { nameEn: 'T-shirt' }],
  [lagoon, { nameEn: 'Toothbrush' }],
  [lagoon, { nameEn: 'Rice', stock: 0 }],
  [lagoon, { nameEn: 'Dice' }],
];
for (const [shop, fields] of STOCK) await addProduct(shop, { nameEn: null, ...fields });

const search = (q, filters) => fullMatches(guest, { q, ...filters });

const SPELLINGS = {
  'either language, in any order': {
    'Claw hammer': ['hammer claw', 'arrache clou', 'claw marteau'],
  },
  'case, accents and ligatures': { 'Bœuf séché': ['BOEUF SECHE', 'bœuf', 'sèche'] },
  apostrophes: {
    'Huile d’olive en bocal': ["huile d'olive", 'huile olive', "l'huile de l'olive"],
    "Kellogg's corn flakes": ['kelloggs', 'kellogg’s', 'kellogg'],
    "L'Oréal shampoo": ['loreal', "l'oreal", 'oreal'],
  },
  plurals: {
    'AA batteries': ['battery'],
    'Bush knife': ['knives'],
    'Claw hammer': ['claw hammers', 'marteaux arrache'],
    'Huile d’olive en bocal': ['bocaux'],
    Toothbrush: ['toothbrushes'],
  },
  'word beginnings': { 'Claw hammer': ['cla', 'claw h', 'mart arr'] },
  'parts of a SKU': {
    'Claw hammer': ['bh-0042-xl', 'BH0042XL', '0042', '042-x', 'xl', 'claw 0042'],
  },
  'numbers with their units': {
    'Cement 40 kg': ['cement 40kg', '40 kg'],
    'Cement 400kg': ['400 kg'],
    'Cable 2.5mm': ['2,5 mm', 'cable 2.5'],
  },
  'words joined or parted': {
    'T-shirt': ['tshirt', 't shirt'],
    Toothbrush: ['tooth brush'],
    'Bush knife': ['bushknife'],
  },
  'one slip of a finger': {
    'Claw hammer': ['claw hamer', 'claw hammmer', 'claw hanmer', 'calw hammer', 'narteau arrache'],
    'Nail gun': ['nail gnu', 'nail gunn'],
    Mallet: ['malets', 'outilage mallet'],
  },
  'category and shop': {
    Mallet: ['banyan outillage mallet', 'banyan tools mallet'],
    'Bush knife': ['epicerie knife'],
  },
};

for (const [kind, products] of Object.entries(SPELLINGS)) {
  test(`search understands ${kind}`, async () => {
    for (const [name, texts] of Object.entries(products)) {
      for (const text of texts) assert.deepEqual(await search(text), [name], text);
    }
  });
}

test('an exact SKU comes first, then matches in the name, then the rest', async () => {
  assert.deepEqual(await search('hammer'), [
    'Nail gun',
    'Hammer',
    'Claw hammer',
    'Hammerite paint',
    'Mallet',
  ]);
});

test('sold-out rice leaves an in-stock search, and does not turn into dice', async () => {
  assert.deepEqual(await search('rice'), ['Rice']);
  assert.deepEqual(await search('rice', { inStock: true }), []);
});

test('a category is chosen by id in a shop, and by name across shops', async () => {
  assert.deepEqual(await search('', { shop: banyan.id, category: tools.id }), ['Mallet']);
  assert.deepEqual((await search('', { category: 'Tools' })).sort(), ['Bush knife', 'Mallet']);
  assert.deepEqual(await search('', { category: 'Tools', shop: lagoon.slug }), ['Bush knife']);
  assert.deepEqual(await search('', { shop: 'nowhere' }), []);
  assert.deepEqual(await namesAt(guest, '/search/categories'), ['Tools', 'Hammers']);
  assert.deepEqual(await namesAt(guest, '/search/categories?q=outil'), ['Tools']);
});

test("a category's name in one language finds the shops that use the other", async () => {
  const names = [
    { nameEn: 'Roofing', nameFr: 'Toiture' },
    { nameEn: 'Roofing' },
    { nameEn: null, nameFr: 'Toitures' },
  ];
  for (const fields of names) {
    const shop = await createShop(server, { name: 'Yasur' });
    await addProduct(shop, { nameEn: 'Gutter', categoryId: (await addCategory(shop, fields)).id });
  }
  for (const category of ['Toiture', 'Roofing'])
    assert.equal((await search('', { category })).length, 3, category);
});

test("a deleted category's names stop standing for each other", async () => {
  const shop = await createShop(server, { name: 'Yasur' });
  const boating = await addCategory(shop, { nameEn: 'Boating' });
  await addProduct(shop, { nameEn: 'Oar', categoryId: boating.id });
  const mistaken = await addCategory(shop, {
    nameEn: 'Boating',
    nameFr: 'Jouets',
    parentId: (await addCategory(shop, { nameEn: 'Leisure' })).id,
  });
  assert.deepEqual(await search('', { category: 'Jouets' }), ['Oar']);
  await shop.owner.delete(`${shop.path}/categories/${mistaken.id}`);
  assert.deepEqual(await search('', { category: 'Jouets' }), []);
});

test('a category may be named with digits', async () => {
  const shop = await createShop(server, { name: 'Yasur' });
  const { id } = await addCategory(shop, { nameEn: '2027' });
  await addProduct(shop, { nameEn: 'Diary', categoryId: id });
  for (const filters of [
    { category: '2027' },
    { category: '2027', shop: shop.id },
    { category: id },
  ])
    assert.deepEqual(await search('', filters), ['Diary']);
});

test('a mistyped name finds its shop, and nonsense finds none', async () => {
  const shopsAt = async (q) =>
    (await guest.get(`/shops?${new URLSearchParams({ q })}`)).items.map(({ name }) => name);
  for (const typed of ['banyon', 'banian hardwear', 'hardware banyan', 'ban yan', 'banyanhardware'])
    assert.deepEqual(await shopsAt(typed), ['Banyan Hardware'], typed);
  assert.deepEqual(await shopsAt('epicerie lagoon'), ['Épicerie du Lagon']);
  for (const typed of ['qwzx', 'banyan cement', '?']) assert.deepEqual(await shopsAt(typed), []);
});

const oddTexts = (maxLength) =>
  fc.string({
    unit: fc.constantFrom(...'ab d1.,-\'"\\:*&|!()<>%_#~=@/é酱ﷺ😀'),
    maxLength,
    size: 'max',
  });

test('no text causes an error', () =>
  fc.assert(
    fc.asyncProperty(oddTexts(250), async (text) => {
      await search(`${text}\0`, { category: text.slice(0, 50) });
    }),
    { seed: 3, numRuns: 100 },
  ));

test('any name and any SKU find their product', async () => {
  const shop = await createShop(server);
  const texts = fc.oneof(oddTexts(4), oddTexts(30)).filter((text) => text.trim() !== '');
  const findsBy = (field) => async (text) => {
    const { id, nameEn } = await addProduct(shop, { [field]: text });
    const found = await search(text, { shop: shop.id });
    await shop.owner.delete(`${shop.path}/products/${id}`);
    assert.deepEqual(found, [nameEn]);
  };
  const runs = { seed: 3, numRuns: 60 };
  await fc.assert(fc.asyncProperty(texts, findsBy('sku')), runs);
  await fc.assert(
    fc.asyncProperty(
      texts.map((text) => `${text} x`),
      findsBy('nameEn'),
    ),
    runs,
  );
});
