import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { planLine } from '@lukluk/domain/lists/askPlans';
import { toLookUp } from '@lukluk/domain/lists/stockists';
import { wantedItem } from '@lukluk/domain/lists/wantedLists';
import sql from 'sql-template-tag';
import { addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, db } = server;

async function shopSelling(...products) {
  const shop = await createShop(server);
  const ids = [];
  for (const product of products) {
    const fields = typeof product === 'string' ? { nameEn: product } : product;
    ids.push((await addProduct(shop, fields)).id);
  }
  return { ...shop, ids };
}

async function matchesAt({ id }, item) {
  const { items } = await guest.post('/stockists', { items: [item], includeShopIds: [id] });
  return items.find(({ shop }) => shop.id === id).matches[0];
}

test('a near miss is suggested with what differs, and is never sure', async () => {
  const pairs = {
    'Circular saw 185 mm': 'Circular saw blade 185 mm',
    "Ladder 6'": 'Ladder 6 m',
    'Marine plywood 12 mm': 'Plywood 12 mm',
    'Nails 100 mm, box of 50': 'Nails 50 mm, box of 100',
  };
  const shop = await shopSelling(...Object.values(pairs));
  for (const [nameEn, offered] of Object.entries(pairs)) {
    const [best] = await matchesAt(shop, { nameEn });
    assert.equal(best.nameEn, offered);
    assert.notEqual(best.fit, 'sure', nameEn);
    assert.ok(best.differences.length > 0, nameEn);
  }
});

test('a size that differs in one language is not made sure by the other', async () => {
  const nameFr = 'Colle à bois';
  const shop = await shopSelling({ nameEn: 'Wood glue 250 ml', nameFr });
  const [best] = await matchesAt(shop, { nameEn: 'Wood glue 4 L', nameFr });
  assert.equal(best.fit, 'other_size');
});

test("another shop's way of writing a name comes before its lookalikes", async () => {
  const names = {
    'Sugar 1 kg': ['SUGAR 1000G', 'Sugar 2 kg', 'Sugar bowl'],
    'Padlock brass 40 mm': ['Cadenas laiton 40 mm', 'Brass hinge 40 mm'],
    'Galvanised coach screw': ['GALV COACH SCRW', 'Galvanised bucket'],
    'Nokomi black cordless phone - KXTG6700B': [
      'Nokomi KX-TG6700B 2-line telephone',
      'Nokomi KX-TG1032S black cordless phone',
    ],
    'Veltra dishwasher - LDF6920WH': ['Veltra LDF6920 dishwasher', 'Veltra LDS4821 dishwasher'],
    'Orvo DGS-1008P gigabit desktop switch': [
      'Orvo DGS 1008P switch, unmanaged',
      'Orvo DGS-1008G gigabit desktop switch',
    ],
  };
  const shop = await shopSelling(...Object.values(names).flat().reverse());
  for (const [nameEn, [right]] of Object.entries(names))
    assert.equal((await matchesAt(shop, { nameEn }))[0].nameEn, right);
});

test('a selling unit counts as much as a pack in the name', async () => {
  const rivets = { nameEn: 'Rivets 4 mm' };
  const chain = { nameEn: 'Chain 8 mm' };
  const lime = { nameEn: 'Lime 20 kg' };
  const shop = await shopSelling(
    { ...rivets, unit: 'box of 25' },
    { ...chain, unit: 'roll' },
    { ...lime, unit: 'bag' },
  );
  for (const [wanted, isSure, qty] of [
    [{ ...rivets, unit: 'box of 100' }, false, 8],
    [{ nameEn: 'Rivets 4 mm, box of 100' }, false, 8],
    [{ ...rivets, unit: 'Boîte de 25' }, true, 2],
    [{ ...chain, unit: 'MTR' }, false, undefined],
    [chain, false, undefined],
    [{ nameEn: 'Roll of chain 8 mm' }, true, 2],
    [{ ...chain, unit: 'rouleau' }, true, 2],
    [{ ...lime, unit: 'EA' }, true, 2],
    [lime, true, 2],
  ]) {
    const item = wantedItem({ ...wanted, qty: 2 }, 0);
    const [best] = await matchesAt(shop, toLookUp(item));
    const line = planLine(item, [best], { productId: best.productId });
    const found = [best.fit === 'sure', line.match && line.qty];
    assert.deepEqual(found, [isSure, qty], JSON.stringify([wanted, found]));
  }

  const other = await shopSelling({ ...rivets, unit: 'box of 100' });
  const { items } = await guest.get(`/products/${other.ids[0]}/elsewhere`);
  assert.deepEqual(
    items.map(({ fit }) => fit),
    ['other_size'],
  );
});

test('a shared size alone is no match', async () => {
  const shop = await shopSelling('Bucket 4 L', 'Outboard oil 4 L');
  assert.deepEqual(await matchesAt(shop, { nameEn: 'White paint 4 L' }), []);
});

test('another thing of the same trade is no match, and a kind of the thing is one', async () => {
  const shop = await shopSelling(
    'Roofing screws 65 mm',
    'Baguette',
    'White paint 1 L',
    'Tuna in oil',
  );
  const namesFor = async (nameEn) => (await matchesAt(shop, { nameEn })).map((one) => one.nameEn);
  assert.deepEqual(await namesFor('Roofing sheet 3 m'), []);
  assert.deepEqual(await namesFor('pain'), ['Baguette']);
  assert.deepEqual(await namesFor('tinfis'), ['Tuna in oil']);
});

test('a match by its lettering alone says what differs too', async () => {
  const shop = await shopSelling('Taskor HR2470X SDS');
  const [best] = await matchesAt(shop, { nameEn: 'Rotary hammer HR2470' });
  assert.deepEqual(best.differences, [
    { kind: 'word', wanted: 'Rotary hammer', offered: 'Taskor SDS' },
    { kind: 'size', wanted: 'HR2470', offered: 'HR2470X' },
  ]);
});

test('a product at other shops: the same first and cheapest first, then other packs', async () => {
  const own = await shopSelling('Cement 40 kg', 'Cement 40kg');
  await shopSelling({ nameEn: 'Cement 25 kg', priceVt: 100 });
  await shopSelling({ nameEn: 'CEMENT 40KG', priceVt: 900 }, 'Cement 20 kg');
  const onDeal = await shopSelling('Ciment 40 kg');
  await addDeal(onDeal, { productIds: onDeal.ids, percentOff: 20 });
  await shopSelling('Cement mixer 140 L', { nameEn: 'Cement 40 kg', stock: 0 });
  const hiding = await shopSelling({ nameEn: 'Cement 40 kg', visible: false });

  const { items } = await guest.get(`/products/${own.ids[0]}/elsewhere`);
  assert.deepEqual(
    items.map(({ nameEn, fit, payableVt }) => [nameEn, fit, payableVt]),
    [
      ['Ciment 40 kg', 'sure', 920],
      ['CEMENT 40KG', 'sure', 1035],
      ['Cement 25 kg', 'other_size', 115],
    ],
  );
  assert.deepEqual(
    items.map(({ packs }) => packs),
    [null, null, { wanted: { per: 'kg', units: 40 }, offered: { per: 'kg', units: 25 } }],
  );
  await assert.rejects(guest.get(`/products/${hiding.ids[0]}/elsewhere`), { status: 404 });
});

test('a list is bounded, and a long one counts for more against the limit', async () => {
  const ask = (length) =>
    guest.post('/stockists', { items: Array(length).fill({ nameEn: 'Saw' }) });
  await assert.rejects(ask(501), { status: 400 });
  await ask(1);
  await db.rows(sql`update rate_limits set points = 2997 where key like 'stockists:%'`);
  await ask(1);
  await assert.rejects(ask(101), { status: 429 });
});
