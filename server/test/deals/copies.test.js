import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { addDeal, addProduct, createShop } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

const THIS_WEEK = { startsAt: '2027-01-04T00:00:00Z', endsAt: '2027-01-11T00:00:00Z' };
const FOUR_WEEKS = ['01-04 to 01-11', '01-11 to 01-18', '01-18 to 01-25', '01-25 to 02-01'];
const WEEKLY = { every: 'week', times: 4 };

let shop, tin, specials;

const pathOf = ({ id }) => `${shop.path}/deals/${id}`;
const duplicate = (deal) => shop.owner.post(`${pathOf(deal)}/duplicate`);
const allDeals = async () => (await shop.owner.get(`${shop.path}/deals`)).items.reverse();
const daysOf = ({ startsAt, endsAt }) => `${startsAt.slice(5, 10)} to ${endsAt.slice(5, 10)}`;
const calendar = async () => (await allDeals()).map(daysOf);

beforeEach(async () => {
  server.clock.stopAt('2027-01-08T00:00:00Z');
  shop = await createShop(server, { timezone: 'UTC' });
  tin = await addProduct(shop, { priceVt: 200 });
  const bundles = { [tin.id]: { qty: 3, priceVt: 500 } };
  specials = { bundles, whileStocksLast: [tin.id], ...THIS_WEEK };
});

test('a repeat makes whole deals, each of which is edited alone', async () => {
  await addDeal(shop, { ...specials, repeat: WEEKLY });
  assert.deepEqual(await calendar(), FOUR_WEEKS);
  await shop.owner.patch(pathOf((await allDeals())[1]), { percentOff: 10 });
  assert.deepEqual(
    (await allDeals()).map(({ bundles, whileStocksLast }) => [
      bundles[tin.id]?.qty,
      ...whileStocksLast,
    ]),
    [3, undefined, 3, 3].map((qty) => [qty, tin.id]),
  );
});

test('repeating a deal again fills only the weeks that have no copy', async () => {
  const deal = await addDeal(shop, { ...specials, repeat: { ...WEEKLY, times: 2 } });
  await shop.owner.patch(pathOf(deal), { repeat: WEEKLY });
  assert.deepEqual(await calendar(), FOUR_WEEKS);
});

test('where the repeats do not all fit, the deal is not made either', async () => {
  await server.db.rows(sql`
    insert into deals (business_id, title, starts_at, ends_at)
    select ${shop.id}, 'Other', '2028-01-01', '2028-01-02' from generate_series(1, 997)`);
  await assert.rejects(addDeal(shop, { ...specials, repeat: WEEKLY }), { code: 'too_many_deals' });
  assert.equal((await allDeals()).at(-1).title, 'Other');
});

test('Duplicate, pressed three times at once, fills three weeks', async () => {
  const deal = await addDeal(shop, specials);
  await Promise.all([deal, deal, deal].map(duplicate));
  assert.deepEqual(await calendar(), FOUR_WEEKS);
});

test('a deal that was ended early is copied at its planned length', async () => {
  const deal = await addDeal(shop, specials);
  await shop.owner.post(`${pathOf(deal)}/end`);
  await shop.owner.patch(pathOf(deal), { title: 'Renamed' });
  assert.equal(daysOf(await duplicate(deal)), '01-11 to 01-18');
});

test('a new time zone keeps live and scheduled deals at their hours', async () => {
  await addDeal(shop, { startsAt: '2026-12-01T00:00:00Z', endsAt: '2026-12-02T00:00:00Z' });
  await addDeal(shop, { ...specials, repeat: { ...WEEKLY, times: 2 } });
  await shop.owner.patch(shop.path, { timezone: 'Pacific/Efate' });
  assert.deepEqual(
    (await allDeals()).map(({ startsAt, endsAt }) =>
      [startsAt, endsAt].map((at) => at.slice(5, 16)),
    ),
    [
      ['12-01T00:00', '12-02T00:00'],
      ['01-03T13:00', '01-10T13:00'],
      ['01-10T13:00', '01-17T13:00'],
    ],
  );
});
