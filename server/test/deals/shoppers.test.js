import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { addCategory, addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const { guest, clock, db } = server;
const NEXT_WEEK = { startsAt: '2027-01-11T00:00:00+11:00', endsAt: '2027-01-18T00:00:00+11:00' };

let shop, hammer;

const titlesAt = async (path) => (await guest.get(path)).items.map(({ title }) => title);

async function startAfresh() {
  await db.rows(sql`delete from deals`);
  clock.stopAt('2027-01-08T00:00:00Z');
  shop = await createShop(server, { town: 'Port Vila' });
  hammer = await addProduct(shop);
}

describe('a deal that starts on 2027-01-11 at 00:00 shop time', () => {
  let deal;
  beforeEach(async () => {
    await startAfresh();
    const terms = { percentOff: 20, productIds: [hammer.id] };
    deal = await addDeal(shop, {
      title: 'Paint week',
      description: 'Big tins',
      ...terms,
      ...NEXT_WEEK,
    });
  });

  it('is nowhere to be found a second before', async () => {
    clock.stopAt('2027-01-10T12:59:59Z');
    assert.deepEqual(await titlesAt('/deals'), []);
    await assert.rejects(guest.get(`/deals/${deal.id}`), { status: 404 });
    assert.deepEqual((await guest.get(`/products/${hammer.id}`)).deals, []);
    assert.deepEqual((await guest.get(`/shops/${shop.id}/products?deal=${deal.id}`)).items, []);
  });

  it('once announced, gives its title and start at its link, and nothing anywhere else', async () => {
    await shop.owner.patch(`${shop.path}/deals/${deal.id}`, { announced: true });
    const { shop: seller, ...told } = await guest.get(`/deals/${deal.id}`);
    const { id, title, titleFr, startsAt } = deal;
    assert.deepEqual(told, { phase: 'scheduled', id, title, titleFr, startsAt });
    assert.equal(seller.id, shop.id);
    assert.deepEqual(await titlesAt('/deals'), []);
    assert.deepEqual((await guest.get(`/products/${hammer.id}`)).deals, []);
  });

  it('is listed, and lowers the price, at 13:00:00Z', async () => {
    clock.stopAt('2027-01-10T13:00:00Z');
    assert.deepEqual(await titlesAt('/deals'), ['Paint week']);
    const { phase, description, productCount } = await guest.get(`/deals/${deal.id}`);
    assert.deepEqual([phase, description, productCount], ['live', 'Big tins', 1]);
    assert.equal((await guest.get(`/products/${hammer.id}`)).dealPriceVt, 800);
  });

  it('says that it has ended, and names its shop, from its end on', async () => {
    clock.stopAt('2027-01-17T13:00:00Z');
    assert.deepEqual(await titlesAt('/deals'), []);
    const ended = await guest.get(`/deals/${deal.id}`);
    assert.deepEqual(
      [ended.phase, ended.shop.slug, ended.percentOff],
      ['ended', shop.slug, undefined],
    );
    assert.equal((await guest.get(`/products/${hammer.id}`)).dealPriceVt, null);
  });

  it('tells open screens when to look again, and nothing more', async () => {
    const before = await guest.get('/deal-schedule');
    assert.equal(before.nextChangeAt, '2027-01-10T13:00:00.000Z');
    await shop.owner.patch(`${shop.path}/deals/${deal.id}`, { percentOff: 30 });
    assert.deepEqual(await guest.get('/deal-schedule'), before);

    clock.stopAt(before.nextChangeAt);
    const during = await guest.get('/deal-schedule');
    assert.equal(during.nextChangeAt, '2027-01-17T13:00:00.000Z');
    assert.notEqual(during.fingerprint, before.fingerprint);

    await shop.owner.patch(`${shop.path}/deals/${deal.id}`, { percentOff: 40 });
    assert.notEqual((await guest.get('/deal-schedule')).fingerprint, during.fingerprint);
  });
});

describe('the list of deals', () => {
  beforeEach(startAfresh);

  it('puts those ending soonest first, and pages through ties', async () => {
    await addDeal(shop, { title: 'Last' });
    for (const title of ['A', 'B', 'C']) await addDeal(shop, { title, endsAt: NEXT_WEEK.endsAt });
    const { nextCursor } = await guest.get('/deals?limit=2');
    assert.deepEqual(await titlesAt('/deals?limit=2'), ['A', 'B']);
    assert.deepEqual(await titlesAt(`/deals?cursor=${nextCursor}`), ['C', 'Last']);
  });

  it('narrows to a shop or a town', async () => {
    await addDeal(shop, { title: 'In Vila' });
    await addDeal(await createShop(server, { town: 'Luganville' }), { title: 'On Santo' });
    assert.deepEqual(await titlesAt(`/deals?shop=${shop.id}`), ['In Vila']);
    assert.deepEqual(await titlesAt(`/deals?shop=${shop.slug}`), ['In Vila']);
    assert.deepEqual(await titlesAt('/deals?town=luganville'), ['On Santo']);
  });

  it('counts only listed products', async () => {
    const hidden = await addProduct(shop, { visible: false });
    const backRoom = await addCategory(shop, { nameEn: 'Back room', visible: false });
    const shelved = await addProduct(shop, { categoryId: backRoom.id });
    await addDeal(shop, { productIds: [hammer.id, hidden.id, shelved.id] });
    assert.equal((await guest.get('/deals')).items[0].productCount, 1);
  });

  it('leaves out a discount whose products are hidden or deleted, and warns its manager', async () => {
    const saw = await addProduct(shop);
    const { id } = await addDeal(shop, { percentOff: 30, productIds: [hammer.id] });
    const priced = await addDeal(shop, { prices: { [saw.id]: 500 } });
    await addDeal(shop, { title: 'New in', productIds: [hammer.id] });
    await shop.owner.patch(`${shop.path}/products/${hammer.id}`, { visible: false });
    await shop.owner.delete(`${shop.path}/products/${saw.id}`);
    await shop.owner.patch(`${shop.path}/deals/${priced.id}`, { title: 'Saws' });

    assert.deepEqual(await titlesAt('/deals'), ['New in']);
    assert.equal((await guest.get(`/shops/${shop.id}`)).activeDeals, 1);
    await assert.rejects(guest.get(`/deals/${id}`), { status: 404 });
    const { items } = await shop.owner.get(`${shop.path}/planner?phase=live`);
    assert.deepEqual(
      items.map(({ warnings }) => warnings.notShown),
      [true, true, false],
    );
  });

  it('leaves out a shop that has no enabled owner', async () => {
    const deal = await addDeal(shop);
    await db.rows(sql`update memberships set enabled = false where business_id = ${shop.id}`);
    assert.deepEqual(await titlesAt('/deals'), []);
    await assert.rejects(guest.get(`/deals/${deal.id}`), { status: 404 });
  });
});
