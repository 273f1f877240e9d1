import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import {
  addCategory,
  addDeal,
  addProduct,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { decideOn, requestQuote } from '../../../test/support/quotes.js';
import { createRoofShops, ITEMS, roofLines } from '../../../test/support/roofRepair.js';
import { startTestServer } from '../../../test/support/testServer.js';

const askOf = (shop, lines = roofLines(shop), items = [0, 1, 2]) => ({
  request: { businessId: shop.id, deliveryMethod: 'collection', lines },
  matches: items.map((item) => ({ item })),
});

describe('asking other shops', async () => {
  const server = await startTestServer();
  after(server.stop);
  const [tamtam, reef, banyan, coral] = await createRoofShops(server, {
    'Reef Supplies': ['Roof sheets 300cm', 'Vis de toiture, boîte', 'Pine timber 50 x 100mm'],
    'Coral Builders': ['Roofing sheet 2.4 m', 'Roof screws (box)', 'Timber 100×100'],
  });

  let shopper;
  beforeEach(async () => {
    shopper = await createUser(server);
  });

  const stockists = async (names, fields) =>
    (await shopper.post('/stockists', { items: names.map((nameEn) => ({ nameEn })), ...fields }))
      .items;
  const ask = (asks, fields, key = 'one') =>
    shopper.post(
      '/comparisons/ask',
      { asks, itemLineIds: [null, null, null], ...fields },
      { 'idempotency-key': key },
    );
  const rowSizes = async (comparisonId) =>
    (await shopper.get(`/comparisons/${comparisonId}`)).rows.map(({ lineIds }) => lineIds.length);
  const requestCount = async () => (await shopper.get('/quote-requests')).items.length;

  it('lists shops by how many of the items they seem to stock', async () => {
    const found = await stockists(ITEMS, { exceptShopIds: [tamtam.id] });
    assert.deepEqual(
      found.map(({ shop, matches }) => [shop.id, ...matches.map(([best]) => best.fit)]),
      [
        [banyan.id, 'sure', 'sure', 'sure'],
        [reef.id, 'sure', 'sure', 'likely'],
        [coral.id, 'other_size', 'sure', 'other_size'],
      ],
    );
  });

  it('suggests only what is listed and in stock, at its deal price', async () => {
    const shop = await createShop(server, { name: 'Tool Shed' });
    const hidden = await addCategory(shop, { visible: false });
    for (const fields of [{ visible: false }, { stock: 0 }, { categoryId: hidden.id }]) {
      await addProduct(shop, fields);
    }
    assert.deepEqual(await stockists(['Claw hammer']), []);

    const { id } = await addProduct(shop);
    await addDeal(shop, { productIds: [id], percentOff: 20 });
    const [{ matches }] = await stockists(['Claw hammer']);
    assert.deepEqual(
      matches[0].map((match) => [match.productId, match.unitPriceVt]),
      [[id, 800]],
    );
  });

  it('includes a shop that was named, whatever the items are called', async () => {
    const odd = [
      '',
      '40 kg',
      "a' & !b:* \\",
      '米 🍚',
      '9'.repeat(300),
      'w'.repeat(300),
      '0/0 x 1/0',
    ];
    const found = await stockists(odd, { includeShopIds: [reef.id, '999999'] });
    assert.deepEqual(
      found.map(({ shop, matches }) => [shop.id, matches.flat()]),
      [[reef.id, []]],
    );
  });

  it('makes the comparison at once, with lines paired whatever their names', async () => {
    const byName = askOf(coral, [{ name: 'Four by two', qty: 20 }], [2]);
    const { comparisonId } = await ask([askOf(tamtam), askOf(reef), byName]);
    assert.deepEqual(await rowSizes(comparisonId), [2, 2, 3]);
    const { verdict } = await shopper.get(`/comparisons/${comparisonId}`);
    assert.deepEqual([verdict.code, verdict.waitingCount], ['waiting', 3]);
  });

  it('makes one comparison and one request a shop, however often it is retried', async () => {
    const tries = await Promise.all([1, 2, 3].map(() => ask([askOf(tamtam), askOf(reef)])));
    assert.equal(new Set(tries.map(({ comparisonId }) => comparisonId)).size, 1);
    assert.equal(await requestCount(), 2);
    assert.deepEqual(await rowSizes(tries[0].comparisonId), [2, 2, 2]);
  });

  it('sends nothing if one shop’s price has changed, and says whose', async () => {
    const stale = roofLines(reef).with(1, { ...roofLines(reef)[1], unitPriceVt: 1 });
    const changedLines = [
      { productId: stale[1].productId, reason: 'price_changed', unitPriceVt: 1900 },
    ];
    await assert.rejects(ask([askOf(tamtam), askOf(reef, stale)]), {
      status: 409,
      details: { businessId: reef.id, changedLines },
    });
    assert.equal(await requestCount(), 0);
  });

  it('starts from a request, and adds to a comparison', async () => {
    const {
      comparisonId: none,
      requests: [first],
    } = await ask([askOf(tamtam)]);
    assert.equal(none, null);
    const itemLineIds = first.lines.map(({ id }) => id);
    const { comparisonId } = await ask([askOf(reef)], { itemLineIds, requestIds: [first.id] });
    await ask([askOf(coral)], { itemLineIds, comparisonId });
    assert.deepEqual(await rowSizes(comparisonId), [3, 3, 3]);
  });

  it('leads an item’s matches with the product that it came from, unless that is sold out', async () => {
    const shop = await createShop(server, { name: 'Rope Shed' });
    const ropes = [];
    for (const stock of [5, 5, 5, 5, 0])
      ropes.push(await addProduct(shop, { nameEn: 'Rope', stock }));
    const items = ropes.slice(3).map(({ id }) => ({ nameEn: 'Rope', productIds: [id] }));
    const [{ matches }] = (await shopper.post('/stockists', { items })).items;
    assert.deepEqual([matches[0][0].productId, matches[0][0].fit], [ropes[3].id, 'sure']);
    assert.ok(matches[1].every(({ productId }) => productId !== ropes[4].id));
  });

  it('asks no shop twice from a stale screen, while its request is open', async () => {
    const first = await requestQuote(shopper, tamtam, roofLines(tamtam));
    const from = { itemLineIds: first.lines.map(({ id }) => id), requestIds: [first.id] };
    const [one, two] = await Promise.all(['a', 'b'].map((key) => ask([askOf(reef)], from, key)));
    assert.deepEqual(
      [two.comparisonId, two.requests[0].id],
      [one.comparisonId, one.requests[0].id],
    );

    const changed = [askOf(coral), askOf(reef, [{ name: 'Four by two', qty: 20 }], [2])];
    const askNew = () => ask(changed, { ...from, onlyNewShops: true }, 'c');
    const details = { businessId: reef.id, requestId: one.requests[0].id };
    await assert.rejects(askNew(), { code: 'already_asked', details });
    assert.equal(await requestCount(), 2);

    await decideOn(shopper, one.requests[0], 'cancel');
    await askNew();
    assert.equal(await requestCount(), 4);
  });

  it('puts a new request in the place of a lapsed one, and tells its shop the day', async () => {
    const { comparisonId, requests } = await ask([askOf(tamtam), askOf(reef)]);
    await decideOn(shopper, requests[0], 'cancel');
    const again = askOf(tamtam);
    again.request.neededBy = '2099-01-20';
    const itemLineIds = requests[0].lines.map(({ id }) => id);
    const renew = () =>
      ask([again], { comparisonId, itemLineIds, replacesRequestIds: [requests[0].id] }, 'two');
    await renew();
    await renew();
    assert.deepEqual(await rowSizes(comparisonId), [2, 2, 2]);
    const [received] = (await tamtam.owner.get(`${tamtam.path}/quote-requests`)).items;
    assert.equal(received.neededBy, '2099-01-20');
  });

  it('asks no ninth shop', async () => {
    const eight = Array.from({ length: 8 }, () => requestQuote(shopper, tamtam, roofLines(tamtam)));
    const requestIds = (await Promise.all(eight)).map(({ id }) => id);
    await assert.rejects(ask([askOf(reef)], { requestIds }), { code: 'too_many_offers' });
    assert.equal(await requestCount(), 8);
  });
});
