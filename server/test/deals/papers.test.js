import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { formatVatu } from '@lukluk/domain/money/format';
import jsQR from 'jsqr';
import sharp from 'sharp';
import sql from 'sql-template-tag';
import { extractImages } from 'unpdf';
import { addHammers } from '../../../test/support/bulkProducts.js';
import { addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { assertInOrder, fetchPdf, pagesOf, readPdf } from '../../../test/support/pdfs.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { fileForm, plainPicture } from '../../../test/support/uploads.js';
import { pictureFile } from '../../src/features/media/pictureStore.js';

const server = await startTestServer();
after(server.stop);
const { guest, db, clock } = server;

const WEEK = { startsAt: '2030-01-14T00:00:00+11:00', endsAt: '2030-01-21T00:00:00+11:00' };

let shop, rice;

const own = (deal, paper) => `${shop.path}/deals/${deal.id}/${paper}`;
const read = (deal, paper) => pagesOf(shop.owner, own(deal, paper));

async function fetchPicture(client, path) {
  const response = await client.send('GET', path);
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  return Buffer.from(await response.arrayBuffer());
}

// pdf.js reads a page's images with this, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  return this.slice(0, length);
};

async function scan(pdf) {
  const { data, width, height, channels } = (await extractImages(new Uint8Array(pdf), 1)).at(-1);
  const rgba = await sharp(data, { raw: { width, height, channels } })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer();
  return jsQR(rgba, width, height).data;
}

beforeEach(async () => {
  clock.stopAt('2030-01-10T00:00:00Z');
  shop = await createShop(server, { name: 'Lagoon Grocer', themeColor: '#1f7a33' });
  rice = await addProduct(shop, { nameEn: 'Rice 5 kg', nameFr: 'Riz 5 kg', priceVt: 1000 });
});

test('before the start, the papers have the prices that the catalog will, under other deals too', async () => {
  const tin = await addProduct(shop, { nameEn: 'Tinned mackerel', priceVt: 200 });
  const soap = await addProduct(shop, { nameEn: 'Soap', priceVt: 2000 });
  const hidden = await addProduct(shop, { nameEn: 'Secret', visible: false });
  const deal = await addDeal(shop, {
    ...WEEK,
    prices: { [rice.id]: 800, [soap.id]: 1900, [hidden.id]: 500 },
    bundles: { [tin.id]: { qty: 3, priceVt: 500 } },
    whileStocksLast: [rice.id],
  });
  await addDeal(shop, {
    endsAt: '2030-01-16T00:00:00+11:00',
    percentOff: 30,
    productIds: [soap.id],
  });
  await addDeal(shop, { endsAt: WEEK.startsAt, percentOff: 50, wholeShop: true });

  const flyer = await fetchPdf(shop.owner, own(deal, 'flyer'));
  const [tickets] = await read(deal, 'tickets');
  clock.stopAt(WEEK.startsAt);
  const { items } = await guest.get(`/products?ids=${[rice.id, tin.id, soap.id]}`);
  const [ricePrice, tinPrice, soapPrice] = items.map(({ payableVt }) => formatVatu(payableVt));
  assert.deepEqual(
    items.map(({ payableVt }) => payableVt),
    [920, 230, 1610],
  );

  const [page] = await readPdf(flyer);
  assertInOrder(page, [
    'Lagoon Grocer Cyclone season Monday 14 to Sunday 20 January 2030',
    `−20% Rice 5 kg ${ricePrice} 1 150 VT While stocks last`,
    `Save 115 Tinned mackerel 3 for 575 VT ${tinPrice} each`,
    `−30% Soap ${soapPrice} 2 300 VT Until 15 January 2030`,
    'Scan for all 3 specials',
    'Prices include VAT',
  ]);
  assertInOrder(tickets, [
    `Rice 5 kg ${ricePrice} Was 1 150 VT Until 20 January 2030 · While stocks last`,
    `Soap ${soapPrice} Was 2 300 VT Until 15 January 2030`,
    `Tinned mackerel 3 for 575 VT Or ${tinPrice} each`,
  ]);
  assert.doesNotMatch(page + tickets, /Secret/);
  assert.equal(await scan(flyer), `http://lukluk.test/deals/${deal.id}`);
});

test('a product on request is counted only where it is printed', async () => {
  const pump = await addProduct(shop, { nameEn: 'Pump', priceVt: null });
  const productIds = [rice.id, (await addProduct(shop)).id, pump.id];
  for (const [percentOff, count] of [
    [20, 2],
    [null, 3],
  ]) {
    const deal = await addDeal(shop, { productIds, percentOff });
    assert.equal((await guest.get(`/deals/${deal.id}`)).productCount, count);
    assert.equal(
      (await guest.get(`/shops/${shop.id}/products?deal=${deal.id}`)).items.length,
      count,
    );
    for (const [page] of [
      await read(deal, 'flyer'),
      await pagesOf(guest, `/deals/${deal.id}/flyer`),
    ]) {
      assert.equal(page.includes('Pump'), !percentOff);
      assertInOrder(page, [`Scan for all ${count} specials`]);
    }
  }
});

test('beside a multi-buy, the price of one keeps its unit', async () => {
  const onions = await addProduct(shop, { nameEn: 'Onions', priceVt: 200, unit: 'kg' });
  const deal = await addDeal(shop, { bundles: { [onions.id]: { qty: 3, priceVt: 500 } } });
  for (const paper of ['flyer', 'tickets'])
    assertInOrder((await read(deal, paper))[0], ['3 for 575 VT', '230 VT per kg']);
});

test('French, long and Chinese names stay on the page, and a lost photo stops nothing', async () => {
  const png = await plainPicture('red').png().toBuffer();
  const { url } = await shop.owner.post('/media', fileForm(png));
  const names = ['珠江桥牌生抽 500 ml', 'W'.repeat(120), 'Galvanised roofing sheet '.repeat(4)];
  const others = [];
  for (const nameEn of names)
    others.push(await addProduct(shop, { nameEn, priceVt: 99_000_000, imageUrls: [url] }));
  await rm(dirname(pictureFile(server.settings.mediaDir, url)), { recursive: true });
  const productIds = [rice, ...others].map(({ id }) => id);
  const deal = await addDeal(shop, { ...WEEK, titleFr: 'Promos', percentOff: 10, productIds });
  const [page] = await read(deal, 'flyer?language=fr');
  assertInOrder(page, [
    'Promos Du lundi 14 au dimanche 20 janvier 2030',
    ...names.map((name) => `${name} 102 465 000 VT`),
    'Riz 5 kg 1 035 VT',
  ]);
  assertInOrder((await read(deal, 'tickets?language=fr'))[0], ['Au lieu de 1 150 VT', names[0]]);
});

test('200 products are all there once, a sale shows its best, and an announcement its text', async () => {
  await addHammers(db, shop, 200);
  const hammers = await db.rows(
    sql`select id from products where business_id = ${shop.id} and id <> ${rice.id}`,
  );
  const deal = await addDeal(shop, { percentOff: 10, productIds: hammers.map(({ id }) => id) });
  for (const paper of ['flyer', 'tickets']) {
    const printed = (await read(deal, paper)).join(' ').match(/Hammer \d+ 1 035 VT/g);
    assert.deepEqual([printed.length, new Set(printed).size], [200, 200]);
  }

  const sale = await addDeal(shop, { percentOff: 20, wholeShop: true });
  assertInOrder((await read(sale, 'flyer'))[0], [
    '20% off Everything in the shop',
    '920 VT',
    'all 201',
  ]);
  assertInOrder((await read(sale, 'tickets'))[0], ['Everything in the shop 20% off']);

  const news = await addDeal(shop, { title: 'Free delivery', description: 'On Efate.' });
  assertInOrder((await read(news, 'flyer'))[0], ['Lagoon Grocer', 'Free delivery', 'On Efate.']);
});

test("the picture is a square in the shop's colour", async () => {
  const deal = await addDeal(shop, { ...WEEK, prices: { [rice.id]: 800 } });
  const picture = sharp(await fetchPicture(shop.owner, own(deal, 'picture')));
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [1080, 1080]);
  [0x1f, 0x7a, 0x33].forEach((level, channel) => assert.ok(Math.abs(data[channel] - level) < 4));
});

test('a crowd shares one drawing, and sees a new price at once', async (t) => {
  const deal = await addDeal(shop, { percentOff: 10, productIds: [rice.id] });
  const turns = t.mock.method(server.workers, 'inTurn');
  const visit = () => fetchPicture(guest, `/deals/${deal.id}/picture`);
  const [first] = await Promise.all(Array.from({ length: 12 }, visit));
  clock.stopAt('2030-01-11T00:00:00Z');
  await visit();
  assert.equal(turns.mock.callCount(), 1);

  await shop.owner.patch(`${shop.path}/products/${rice.id}`, { priceVt: 2000 });
  assert.ok(!first.equals(await visit()));
  assertInOrder((await pagesOf(guest, `/deals/${deal.id}/flyer`))[0], ['2 070 VT']);
});

test("before the start shoppers get nothing, or an announced deal's title and start", async () => {
  const deal = await addDeal(shop, { ...WEEK, prices: { [rice.id]: 800 } });
  const edit = (changes) => shop.owner.patch(`${shop.path}/deals/${deal.id}`, changes);
  const picture = `/deals/${deal.id}/picture`;
  await assert.rejects(guest.get(picture), { status: 404 });

  await edit({ announced: true });
  await assert.rejects(guest.get(`/deals/${deal.id}/flyer`), { status: 404 });
  const announced = await fetchPicture(guest, picture);
  await edit({ prices: { [rice.id]: 500 }, description: 'Half', endsAt: '2030-02-01T00:00:00Z' });
  assert.ok(announced.equals(await fetchPicture(guest, picture)));
  assert.equal((await guest.get(`/deals/${deal.id}?best=3`)).bestProducts, undefined);
  assert.deepEqual((await guest.get(`/deals/${deal.id}/categories`)).items, []);
});
