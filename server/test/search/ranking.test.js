import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addProduct, createShop } from '../../../test/support/factories.js';
import { readAllPages } from '../../../test/support/lists.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { findMatches } from '../../src/features/search/engine/findMatches.js';

const server = await startTestServer();
after(() => server.stop());

// Model-labelled: what is typed, the product that must come first, and those that could pass for it.
const SEARCHES = {
  'bag of cement': ['Cement 40 kg', 'Cement mixer 140 L'],
  'cement 40 kilo': ['Cement 40 kg', 'Cement 20 kg'],
  'cheap cement price': ['Cement 40 kg', 'Cement mixer 140 L'],
  simen: ['Cement 40 kg'],
  rice: ['Rice 5 kg', 'Rice crackers', 'Rice cooker 1.8 L', 'Rice flour 500 g'],
  riz: ['Rice 5 kg', 'Rice cooker 1.8 L'],
  raes: ['Rice 5 kg'],
  tinfis: ['Tinned mackerel 425 g', 'Fish hook no. 4'],
  paint: ['White paint 4 L', 'Paint brush 50 mm', 'Paint roller tray'],
  'paint 4 ltr': ['White paint 4 L', 'White paint 20 L'],
  'white paint 4 litre': ['White paint 4 L', 'Red paint 4 L'],
  '1/2 inch valve': ['Ball valve 1/2"', 'Ball valve 1 1/2"', 'Ball valve 2"'],
  'tank 5000': ['Water tank 5,000L', 'Water tank 500 L'],
  'timber 100x50': ['Timber 100×50', 'Timber 150×50'],
  '4x2 timber': ['Timber 100×50', 'Timber 100×100'],
  M12x100: ['Galvanised bolt M12 × 100', 'Galvanised bolt M10 × 120'],
  '4 inch nails': ['Nails 100 mm', 'Nails 40 mm'],
  'roofing iron 10ft': ['Roofing sheet 3 m', 'Roofing sheet 6 m', 'Steam iron'],
  kapa: ['Roofing sheet 3 m', 'Kava 1 kg'],
  'D12 rebar': ['Reinforcing bar 12 mm', 'Reinforcing bar 16 mm'],
  flashlight: ['LED torch'],
  handsaw: ['Hand saw 550 mm'],
  tarpolin: ['Tarpaulin 4 × 6 m'],
  hammer: ['Stanley fibreglass claw hammer 20 oz', 'Hammer handle', 'Hammer drill'],
  'lame de scie': ['Saw blade 185 mm', 'Razor blade'],
  'kx-tg6700b': ['Cordless phone KXTG6700B', 'Cordless phone KXTG6702B'],
  ciman: ['Cement 40 kg', 'Cement mixer 140 L'],
  'tin fis': ['Tinned mackerel 425 g', 'Fish hook no. 4'],
  'milk chocolate': ['Milk chocolate', 'Chocolate milk'],
  'chocolate milk': ['Chocolate milk', 'Milk chocolate'],
  dscw150: ['Camera DSC-W150', 'Camera DSC-W170'],
  meat: ['Beef rump per kg', 'Meat cleaver', 'MEAT MINCER'],
  viande: ['Beef rump per kg', 'Meat cleaver'],
  pain: ['Baguette', 'Bread knife', 'White paint 4 L'],
  lock: ['Brass padlock 40 mm', 'Lock nut M10'],
  'colorbond roofing': ['Colorbond roofing sheet 2.4 m', 'Colorbond roofing screws'],
  'steel rod 12mm': ['Reinforcing bar 12 mm', 'Fishing rod 2.1 m'],
  butter: ['Anchor salted butter 250 g', 'Peanut butter'],
  'light globe': ['LED bulb 9 W', 'Desk globe'],
  'soft drink': ['Cola 330 ml', 'Caustic soda 500 g'],
  gri: ['Angle grinder', 'Grey mop'],
  'electric wire': ['Twin and earth 2.5 mm', 'Chicken wire'],
  'N16 reo': ['Reinforcing bar 16 mm', 'Reinforcing bar 12 mm'],
  '5k litre tank': ['Water tank 5,000L', 'Water tank 500 L'],
  'parpaing de 15': ['Concrete block 150 mm', 'Concrete block 100 mm', 'Concrete block 200 mm'],
  'six pack beer': ['Beer 6 x 330 ml', 'Beer 330 ml'],
  'inch and a half valve': ['Ball valve 1 1/2"', 'Ball valve 1/2"', 'Ball valve 2"'],
  Y12: ['Reinforcing bar 12 mm', 'Reinforcing bar 16 mm', 'Plywood 12 mm'],
  d12: ['Reinforcing bar 12 mm', 'Plywood 12 mm'],
  y16: ['Orvo Y16 phone', 'Reinforcing bar 16 mm'],
  'carton of beer': ['Beer 6 x 330 ml', 'Beer 330 ml', 'Ginger beer'],
  'carton of noodles': ['Instant chicken noodles 85 g, carton of 40', 'Noodles 85 g'],
  soda: ['Cola 330 ml', 'Caustic soda 500 g', 'Baking soda'],
  'ice cream': ['Island vanilla ice cream 2 L', 'Ice cream scoop'],
  'generator 2500w': ['Petrol generator 2.5 kVA', 'Generator 5 kVA', 'Kettle 2500 W'],
  'four inch nails': ['Nails 100 mm', 'Nails 40 mm'],
};

const shop = await createShop(server);
for (const nameEn of new Set(Object.values(SEARCHES).flat())) await addProduct(shop, { nameEn });
await addProduct(shop, { nameEn: 'Float', descEn: 'Gives stucco a smooth finish.', priceVt: 5 });
await addProduct(shop, { nameEn: 'Stucco mesh' });

const pathOf = (q, filters) => `/search?${new URLSearchParams({ q, ...filters })}`;
const search = (q, filters) => server.guest.get(pathOf(q, filters));
const labelled = (items) => items.map(({ nameEn, match }) => `${match}: ${nameEn}`);

for (const [typed, names] of Object.entries(SEARCHES)) {
  test(`"${typed}" gives ${names[0]} first`, async () => {
    // Another search's product may tie with it, as red paint does with white for "paint".
    const best = (await search(typed, { limit: 3 })).items.map(({ nameEn }) => nameEn);
    assert.equal(
      best.find((name) => names.includes(name)),
      names[0],
    );
  });
}

test('near matches follow the full ones, and a size alone makes none', async () => {
  assert.deepEqual(
    labelled(await readAllPages(server.guest, pathOf('cement 20kg', { limit: 1 }))),
    ['full: Cement 20 kg', 'near: Cement 40 kg', 'near: Cement mixer 140 L'],
  );
});

test('a broad word finds its kinds in full, and what is only close to it as near', async () => {
  const names = ['Pork chops', 'Beef noodles', 'Tuna in oil 185 g', 'Tinned peaches', 'Shovel'];
  const store = await createShop(server);
  for (const nameEn of names) await addProduct(store, { nameEn });
  const found = async (q) => labelled((await search(q, { shop: store.id })).items);
  assert.deepEqual(await found('meat'), ['full: Pork chops']);
  assert.deepEqual(await found('meat pie'), []);
  assert.deepEqual(await found('tinned fish'), ['near: Tuna in oil 185 g', 'near: Tinned peaches']);
  assert.deepEqual(await found('spade'), ['near: Shovel']);
});

test('by price, near matches are given only when there is no full one', async () => {
  const byPrice = async (q) =>
    labelled(await readAllPages(server.guest, pathOf(q, { sort: 'price', limit: 1 })));
  assert.deepEqual(await byPrice('nails 40 mm'), ['full: Nails 40 mm']);
  assert.deepEqual(await byPrice('nails 75 mm'), ['near: Nails 100 mm', 'near: Nails 40 mm']);
});

test("an owner's search is as forgiving, and says when a match is only near", async () => {
  const own = async (q) => labelled((await shop.owner.get(`${shop.path}/products?q=${q}`)).items);
  assert.deepEqual(await own('nials+40mm'), ['full: Nails 40 mm']);
  assert.deepEqual(await own('large+torch'), ['near: LED torch']);
});

test('a corrected word is told, and one that was understood as typed is not', async () => {
  const correctionsOf = async (q) => (await search(q)).corrections;
  assert.deepEqual(await correctionsOf('Cemant mixer'), [{ typed: 'cemant', meant: 'cement' }]);
  assert.deepEqual(await correctionsOf('stuccomesh'), [
    { typed: 'stuccomesh', meant: 'stucco mesh' },
  ]);
  for (const q of ['cement', 'cem', 'riz', '']) assert.deepEqual(await correctionsOf(q), [], q);
});

test('a slip for a trade word is not also taken for a less likely word', async () => {
  const store = await createShop(server);
  for (const nameEn of ['Sugar', 'Super tape']) await addProduct(store, { nameEn });
  const { items } = await search('suger', { shop: store.id });
  assert.deepEqual(labelled(items), ['full: Sugar', 'near: Super tape']);
});

test('a description counts, below any name', async () => {
  assert.deepEqual(labelled((await search('stucco')).items), ['full: Stucco mesh', 'full: Float']);
});

test('a translation is sought only in its own language', async () => {
  const names = ['Thé vert', 'Green tea', 'The big atlas', 'Pain complet', 'Back pain tablets'];
  const grocer = await createShop(server, { name: 'The Corner' });
  for (const nameEn of names) await addProduct(grocer, { nameEn });
  const found = async (q) => labelled((await search(q, { shop: grocer.id })).items);
  assert.deepEqual(await found('tea'), ['full: Green tea', 'full: Thé vert']);
  assert.deepEqual(await found('thé'), ['full: Thé vert', 'full: Green tea']);
  assert.deepEqual(await found('bread'), ['full: Pain complet']);
});

test('a strict search, as a bulk edit needs, takes only names, SKUs and categories as typed', async () => {
  const index = await server.searchIndex.current(shop.id);
  const count = (text) => findMatches(index, text, { shopId: shop.id, isStrict: true }).full.length;
  assert.deepEqual(['stucco', 'stuco', 'banyan', 'stucco trowel'].map(count), [1, 0, 0, 0]);
});

test('an extra word never empties the page, and nonsense alone does', async () => {
  assert.equal(labelled((await search('torch zzqxv')).items)[0], 'near: LED torch');
  for (const q of [
    'zzqxv',
    'asdfgh',
    'xyzzy plugh',
    'qqq w',
    'zzzz',
    'zzzzzz',
    'blorptastic 40',
    '???',
  ])
    assert.deepEqual(labelled((await search(q)).items), [], q);
});
