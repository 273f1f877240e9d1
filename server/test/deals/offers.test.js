import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { priceAt } from '@lukluk/domain/deals/prices';
import sql from 'sql-template-tag';
import { editInBulk, undo } from '../../../test/support/changes.js';
import { addDeal, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);
const { guest, db, clock } = server;

const THREE_FOR_500 = { qty: 3, priceVt: 500 };

let shop, tin, bundles;

const edit = ({ id }, changes) => shop.owner.patch(`${shop.path}/deals/${id}`, changes);
const readTin = () => guest.get(`/products/${tin.id}`);
const faultIn = (field) => (error) => error.status === 400 && field in error.details.fields;

async function stockTins(priceVt) {
  const seller = await createShop(server, { pricesIncludeVat: true });
  return [seller, await addProduct(seller, { nameEn: 'Tinned mackerel', priceVt })];
}

beforeEach(async () => {
  [shop, tin] = await stockTins(200);
  bundles = { [tin.id]: THREE_FOR_500 };
});

test('seven tins at 3 for 500 cost 1 200 in the request, the quotation and the comparison', async () => {
  await addDeal(shop, { bundles });
  const shopper = await createUser(server);
  const [rival, theirs] = await stockTins(180);
  const request = await requestQuote(shopper, shop, [lineFor(tin, 7)]);
  const other = await requestQuote(shopper, rival, [lineFor(theirs, 7)]);
  assert.equal(request.requestedTotalVt, 1200);
  assert.equal((await sendQuotation(shop, request)).quotation.totalVt, 1200);

  await sendQuotation(rival, other);
  const { offers } = await shopper.post('/comparisons', { requestIds: [request.id, other.id] });
  assert.deepEqual(
    offers.map(({ totalVt }) => totalVt),
    [1200, 1260],
  );
});

test('a product that the shop offers has its multi-buy, at any quantity and at no other price', async () => {
  await addDeal(shop, { bundles });
  const request = await requestQuote(await createUser(server), shop, [{ name: 'Tinfis', qty: 4 }]);
  const totalFor = async (reply) => (await sendQuotation(shop, request, reply)).quotation.totalVt;
  const productId = tin.id;
  assert.equal(await totalFor({ lines: [{ productId, qty: 7 }] }), 1200);
  assert.equal(await totalFor({ lines: [{ qty: 9 }] }), 1500);
  assert.equal(await totalFor({ extras: [{ productId, qty: 3 }] }), 2000);
  assert.equal(await totalFor({ lines: [{ unitPriceVt: 190 }] }), 1710);
});

test("a shopper's list is told of the multi-buy", async () => {
  await addDeal(shop, { bundles });
  const list = { items: [{ nameEn: tin.nameEn }], includeShopIds: [shop.id] };
  const { items } = await guest.post('/stockists', list);
  const { matches } = items.find((stockist) => stockist.shop.id === shop.id);
  assert.deepEqual(matches[0][0].bundles, [THREE_FOR_500]);
});

test('a product can have a set price, a bundle and "while stocks last", each edited alone', async () => {
  const deal = await addDeal(shop, { bundles, whileStocksLast: [tin.id] });
  await edit(deal, { prices: { [tin.id]: 180 } });
  const { payableVt, multiBuy, whileStocksLast } = priceAt(await readTin(), shop, clock.now());
  assert.deepEqual([payableVt, multiBuy.savingVt, whileStocksLast], [180, 40, true]);
  const plain = await edit(deal, { bundles: null });
  assert.deepEqual([plain.prices, plain.bundles], [{ [tin.id]: 180 }, {}]);
});

test('a bundle is two or more, for 1 VT or more, and goes with no percentage', async () => {
  for (const [field, value] of [
    ['qty', 1],
    ['qty', 2.5],
    ['priceVt', 0],
  ]) {
    await assert.rejects(
      addDeal(shop, { bundles: { [tin.id]: { ...THREE_FOR_500, [field]: value } } }),
      faultIn(`bundles.${tin.id}.${field}`),
    );
  }
  await assert.rejects(addDeal(shop, { bundles, percentOff: 10 }), faultIn('bundles'));
});

test('a set price of 0 is refused, but a stored one lets its deal be edited', async () => {
  const prices = { [tin.id]: 0 };
  await assert.rejects(addDeal(shop, { prices }), faultIn(`prices.${tin.id}`));
  const deal = await addDeal(shop, { prices: { [tin.id]: 1 } });
  await assert.rejects(edit(deal, { prices }), faultIn(`prices.${tin.id}`));

  await db.rows(sql`update deal_products set set_price_vt = 0 where deal_id = ${deal.id}`);
  assert.deepEqual((await edit(deal, { title: 'Free tins', prices })).prices, prices);
  await assert.rejects(shop.owner.post(`${shop.path}/deals/${deal.id}/duplicate`), {
    code: 'free_price',
  });
});

test('the editor can narrow a deal to its flagged products, or to those with some words', async () => {
  const dates = { startsAt: '2098-01-01T00:00:00Z', endsAt: '2098-01-08T00:00:00Z' };
  const rice = async (kilos, fields) =>
    (await addProduct(shop, { nameEn: `Rice ${kilos} kg`, ...fields })).id;
  const [sound, dear, soldOut] = [await rice(1), await rice(2), await rice(5, { stock: 0 })];
  const [hidden] = [await rice(10, { visible: false, sku: 'R-77' }), await rice(25)];
  const prices = { [sound]: 900, [dear]: 1000, [soldOut]: 900, [hidden]: 900 };
  const ask = (route, body) => shop.owner.post(`${shop.path}/planner/${route}`, body);
  assert.deepEqual((await ask('check', { ...dates, prices })).flaggedIds, [dear, soldOut, hidden]);

  const find = async (q) => (await ask('find', { productIds: Object.keys(prices), q })).productIds;
  assert.deepEqual([await find('5KG rice'), await find('r-77')], [[soldOut], [hidden]]);
});

test('the check names each offer that takes off more than 90%', async () => {
  const { startsAt, endsAt } = await addDeal(shop);
  const cutsOf = async (terms) =>
    (
      await shop.owner.post(`${shop.path}/planner/check`, { startsAt, endsAt, ...terms })
    ).steepCuts.map(({ qty, priceVt }) => [qty, priceVt]);
  assert.deepEqual(await cutsOf({ prices: { [tin.id]: 20 }, bundles }), []);
  assert.deepEqual(
    await cutsOf({ prices: { [tin.id]: 19 }, bundles: { [tin.id]: { qty: 3, priceVt: 50 } } }),
    [
      [1, 19],
      [3, 50],
    ],
  );
});

test("a regular price cut below the deal's loses its tag, and the planner warns of it", async () => {
  await addDeal(shop, { prices: { [tin.id]: 180 } });
  await shop.owner.patch(`${shop.path}/products/${tin.id}`, { priceVt: 170 });
  assert.equal(priceAt(await readTin(), shop, clock.now()).deal, null);
  const { items } = await shop.owner.get(`${shop.path}/planner?phase=live`);
  assert.equal(items[0].warnings.notLoweredProducts, 1);
});

test('a product that is deleted and brought back has its multi-buy again', async () => {
  await addDeal(shop, { bundles });
  await undo(shop, await editInBulk(shop, [tin], { kind: 'delete' }));
  assert.deepEqual((await readTin()).deals[0].bundle, THREE_FOR_500);
});
