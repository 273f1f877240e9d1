import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MAX_DEAL_PRODUCTS } from '@lukluk/domain/deals/planner/inputs';
import { MOST_BARS } from '@lukluk/domain/deals/planner/timeline';
import sql from 'sql-template-tag';
import {
  addCategory,
  addDeal,
  addProduct,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { lineFor, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const NOW = '2027-01-08T00:00:00.000Z';
const january = (first, end) => ({
  startsAt: new Date(Date.UTC(2027, 0, first)).toISOString(),
  endsAt: new Date(Date.UTC(2027, 0, end)).toISOString(),
});

let shop, hammer, saw;

const read = (path) => shop.owner.get(`${shop.path}${path}`);
const edit = ({ id }, changes) => shop.owner.patch(`${shop.path}/deals/${id}`, changes);
const end = ({ id }) => shop.owner.post(`${shop.path}/deals/${id}/end`);
const planned = async (phase) => (await read(`/planner?phase=${phase}`)).items;
const termsOf = ({ productIds, percentOff, prices }) => [productIds, percentOff, prices];
const faultIn = (field) => (error) => error.status === 400 && field in error.details.fields;

async function openShop() {
  server.clock.stopAt(NOW);
  shop = await createShop(server);
  hammer = await addProduct(shop);
  saw = await addProduct(shop, { nameEn: 'Hand saw', priceVt: 3000 });
}

describe('saving a deal', () => {
  beforeEach(openShop);

  it('links the products that are given a price, and drops the price of one removed', async () => {
    const deal = await addDeal(shop, { prices: { [hammer.id]: 900, [saw.id]: '2 500 VT' } });
    assert.deepEqual(deal.productIds, [hammer.id, saw.id]);
    const narrowed = await edit(deal, { productIds: [saw.id, saw.id] });
    assert.deepEqual(termsOf(narrowed), [[saw.id], null, { [saw.id]: 2500 }]);
  });

  it('changes only what is given', async () => {
    const deal = await addDeal(shop, { titleFr: 'Cyclones', prices: { [saw.id]: 2500 } });
    await edit(deal, { title: 'Saws' });
    assert.deepEqual((await read('/deals')).items, [{ ...deal, title: 'Saws', version: 2 }]);
  });

  it('replaces one kind of discount with the other, and refuses both at once', async () => {
    const prices = { [saw.id]: 2500 };
    const deal = await addDeal(shop, { prices });
    assert.deepEqual(termsOf(await edit(deal, { percentOff: 10 })), [[saw.id], 10, {}]);
    assert.deepEqual(termsOf(await edit(deal, { prices })), [[saw.id], null, prices]);
    assert.deepEqual(termsOf(await edit(deal, { prices: null })), [[saw.id], null, {}]);
    await assert.rejects(edit(deal, { prices, percentOff: 10 }), faultIn('prices'));
  });

  it('takes from 1 to 90 percent', async () => {
    for (const percentOff of [0, 91, 12.5]) {
      await assert.rejects(addDeal(shop, { percentOff }), faultIn('percentOff'));
    }
  });

  it('refuses an end that is not after the start, also when only one of them changes', async () => {
    await assert.rejects(addDeal(shop, january(11, 11)), faultIn('endsAt'));
    const deal = await addDeal(shop, january(11, 18));
    await assert.rejects(edit(deal, { startsAt: deal.endsAt }), faultIn('endsAt'));
    await assert.rejects(edit(deal, { endsAt: NOW }), faultIn('endsAt'));
  });

  it('keeps each shop to its own products and deals', async () => {
    const other = await createShop(server);
    await assert.rejects(addDeal(other, { productIds: [saw.id] }), faultIn('productIds'));
    await assert.rejects(addDeal(other, { prices: { [saw.id]: 1 } }), faultIn('productIds'));
    const theirs = await addDeal(other);
    await assert.rejects(edit(theirs, { title: 'Mine' }), { status: 404 });
    await assert.rejects(end(theirs), { status: 404 });
    await assert.rejects(shop.owner.delete(`${shop.path}/deals/${theirs.id}`), { status: 404 });
  });

  it('lets one of two edits of the same version through', async () => {
    const deal = await addDeal(shop);
    const edits = await Promise.allSettled(
      ['A', 'B'].map((title) => edit(deal, { title, version: 1 })),
    );
    assert.deepEqual(
      edits.flatMap(({ reason }) => reason?.code ?? []),
      ['stale_version'],
    );
  });

  it('takes a whole category of 5,000 products, and not one more', async () => {
    const tools = await addCategory(shop);
    const nails = await addCategory(shop, { nameEn: 'Nails', parentId: tools.id });
    await server.db.rows(sql`
      insert into products (business_id, category_id, name_en, price_vt)
      select ${shop.id}, ${nails.id}, 'Nail', 10 from generate_series(1, ${MAX_DEAL_PRODUCTS})`);
    const { productIds } = await read(`/planner/product-ids?category=${tools.id}`);
    const deal = await addDeal(shop, { productIds, percentOff: 10 });
    assert.equal(deal.productIds.length, MAX_DEAL_PRODUCTS);
    await assert.rejects(edit(deal, { prices: { [saw.id]: 1 } }), faultIn('productIds'));
    await assert.rejects(read('/planner/product-ids'), { code: 'too_many_for_deal' });
  });
});

describe('End now', () => {
  beforeEach(openShop);

  it("ends a deal by the server's clock, and a retry does not move that end", async () => {
    const deal = await addDeal(shop, { startsAt: NOW, percentOff: 20, productIds: [saw.id] });
    assert.equal((await end(deal)).endsAt, NOW);
    assert.equal((await server.guest.get(`/products/${saw.id}`)).dealPriceVt, null);
    server.clock.stopAt('2027-01-09T00:00:00Z');
    assert.equal((await end(deal)).endsAt, NOW);
  });

  it('refuses a deal that has not started', async () => {
    await assert.rejects(end(await addDeal(shop, january(11, 18))), { code: 'deal_not_started' });
  });
});

describe('the planner', () => {
  beforeEach(openShop);

  it('pages each phase from what is nearest to now', async () => {
    const periods = {
      old: [1, 2],
      recent: [2, 8],
      long: [1, 31],
      short: [8, 9],
      late: [20, 21],
      soon: [9, 30],
    };
    for (const [title, days] of Object.entries(periods))
      await addDeal(shop, { title, ...january(...days) });
    async function titlesOf(phase) {
      const first = await read(`/planner?phase=${phase}&limit=1`);
      const rest = await read(`/planner?phase=${phase}&cursor=${first.nextCursor}`);
      return [...first.items, ...rest.items].map(({ title }) => title);
    }
    assert.deepEqual(await titlesOf('live'), ['short', 'long']);
    assert.deepEqual(await titlesOf('scheduled'), ['soon', 'late']);
    assert.deepEqual(await titlesOf('ended'), ['recent', 'old']);
  });

  it('warns of overlaps and of hidden and sold-out products, before saving and after', async () => {
    const backRoom = await addCategory(shop, { nameEn: 'Back room', visible: false });
    const hidden = await addProduct(shop, { categoryId: backRoom.id });
    const soldOut = await addProduct(shop, { stock: 0 });
    const rival = await addDeal(shop, { title: 'Saws', productIds: [saw.id], ...january(17, 20) });
    await addDeal(shop, { title: 'Back to back', productIds: [saw.id], ...january(4, 11) });
    await addDeal(shop, { title: 'Other goods', productIds: [hammer.id], ...january(12, 18) });

    const outline = { productIds: [saw.id, hidden.id, soldOut.id], ...january(11, 18) };
    const check = (dealId) => shop.owner.post(`${shop.path}/planner/check`, { ...outline, dealId });
    const overlaps = [{ id: rival.id, title: 'Saws', titleFr: null, sharedProducts: 1 }];
    const warnings = {
      hiddenProducts: 1,
      soldOutProducts: 1,
      notLoweredProducts: 0,
      notShown: false,
      overlaps,
    };
    const checked = {
      ...warnings,
      productCount: 3,
      steepCuts: [],
      flaggedIds: [hidden.id, soldOut.id],
    };
    assert.deepEqual(await check(), checked);
    const deal = await addDeal(shop, outline);
    assert.deepEqual(await check(deal.id), checked);
    assert.deepEqual((await planned('scheduled'))[0].warnings, warnings);
  });

  it('lays out any weeks, however many deals come before them, and ended ones last', async () => {
    const weekly = { ...january(1, 2), repeat: { every: 'week', times: 30 } };
    for (let count = 0; count < MOST_BARS; count++) await addDeal(shop, january(2, 3));
    await addDeal(shop, { title: 'Fridays', ...weekly });
    const timeline = ({ startsAt, endsAt }) =>
      read(`/planner/timeline?from=${startsAt}&until=${endsAt}`);

    assert.equal((await timeline(january(190, 211))).items.length, 3);
    const { items, total } = await timeline(january(2, 29));
    assert.equal(total, MOST_BARS + 3);
    assert.equal(items.filter(({ title }) => title === 'Fridays').length, 3);
  });

  it("counts once each request that had a deal's products while it ran", async () => {
    const shopper = await createUser(server);
    const ask = (...products) =>
      requestQuote(
        shopper,
        shop,
        products.map((product) => lineFor(product, 1)),
      );
    await addDeal(shop, { productIds: [hammer.id, saw.id], ...january(11, 18) });
    await ask(hammer);
    server.clock.stopAt('2027-01-12T00:00:00Z');
    await ask(hammer, saw);
    await ask(saw);
    await ask(await addProduct(shop, { nameEn: 'Rope' }));
    server.clock.stopAt('2027-01-18T00:00:00Z');
    await ask(hammer);
    assert.equal((await planned('ended'))[0].requestCount, 2);
  });

  it('counts requests as its figures do: under a better deal too, and none from a member', async () => {
    await addDeal(shop, { productIds: [hammer.id], percentOff: 10 });
    await addDeal(shop, { productIds: [hammer.id], percentOff: 30 });
    const lines = [lineFor(await server.guest.get(`/products/${hammer.id}`), 1)];
    for (const sender of [await createUser(server), shop.owner])
      await requestQuote(sender, shop, lines);

    const counts = [];
    for (const { id, requestCount } of await planned('live')) {
      const { requests } = await shop.owner.get(`${shop.path}/deals/${id}/figures`);
      counts.push(requestCount, requests);
    }
    assert.deepEqual(counts, [1, 1, 1, 1]);
  });
});

describe('the catalog on another day', () => {
  beforeEach(openShop);

  it("has that day's deals, prices and order, and may not be cached", async () => {
    const { id, startsAt: at } = await addDeal(shop, {
      prices: { [saw.id]: 500 },
      ...january(11, 18),
    });
    const pricesAt = async (query) =>
      (await read(`/preview/products?${query}`)).items.map(({ payableVt }) => payableVt);

    assert.equal((await read(`/preview/deals?at=${at}`)).items[0].id, id);
    assert.deepEqual(await pricesAt(`at=${NOW}&sort=price`), [1150, 3450]);
    assert.deepEqual(await pricesAt(`at=${at}&sort=price`), [575, 1150]);
    assert.deepEqual(await pricesAt(`at=${at}&q=saw`), [575]);
    const reply = await shop.owner.send('GET', `${shop.path}/preview/products?at=${at}`);
    assert.equal(reply.headers.get('cache-control'), 'no-store');
  });
});
