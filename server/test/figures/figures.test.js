import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import {
  addDeal,
  addMember,
  addProduct,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { decideOn, lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { deleteOldCounts } from '../../src/features/figures/counting.js';

const server = await startTestServer();
after(server.stop);
const { guest, db, clock } = server;

let shop, hammer;

const at = (wallClock) => clock.stopAt(`2030-03-${wallClock}+11:00`);
const act = (kind, subject) => ({ shopId: shop.id, kind, subject });
const report = (acts, headers) => guest.post('/activity', { acts }, headers);
const figures = (days = 7) => shop.owner.get(`${shop.path}/figures?days=${days}`);
const totalsOf = ({ visits, calls, requests, acceptedVt }) => [visits, calls, requests, acceptedVt];

async function buy(shopper, product) {
  const request = await requestQuote(shopper, shop, [lineFor(product)]);
  await decideOn(shopper, await sendQuotation(shop, request), 'accept');
}

beforeEach(async () => {
  at('01T12:00');
  shop = await createShop(server, { pricesIncludeVat: true });
  hammer = await addProduct(shop);
});

test("7 and 30 days are the shop's own days, today included", async () => {
  const shopper = await createUser(server);
  for (const moment of ['03T23:59', '04T00:00', '10T08:00', '10T09:00']) {
    at(moment);
    await report([act('visit'), act('visit'), act('call'), act('product_view', hammer.id)]);
    await buy(shopper, hammer);
  }
  const [week, month] = [await figures(7), await figures(30)];
  assert.deepEqual(
    [totalsOf(week), totalsOf(month)],
    [
      [3, 3, 3, 3000],
      [4, 4, 4, 4000],
    ],
  );
  assert.deepEqual(
    week.days.map(({ visits }) => visits),
    [1, 0, 0, 0, 0, 0, 2],
  );
  assert.deepEqual([month.days.length, month.days.at(-1).date], [30, '2030-03-10']);
  assert.deepEqual(week.products, [
    { id: hammer.id, nameEn: 'Claw hammer', nameFr: null, views: 3 },
  ]);
});

test('a deal has its own visits, calls, requests and products', async () => {
  const saw = await addProduct(shop, { nameEn: 'Saw' });
  const deal = await addDeal(shop, { prices: { [hammer.id]: 800 } });
  const other = await addDeal(shop);
  const shopper = await createUser(server);
  await report([act('visit'), act('deal_visit', deal.id), act('deal_call', deal.id)]);
  await report([
    act('deal_visit', other.id),
    act('product_view', saw.id),
    act('product_view', hammer.id),
  ]);
  const onDeal = await guest.get(`/products/${hammer.id}`);
  await buy(shopper, onDeal);
  await buy(shopper, saw);
  await requestQuote(shopper, shop, [lineFor(onDeal, 2)]);

  const ofDeal = await shop.owner.get(`${shop.path}/deals/${deal.id}/figures`);
  assert.deepEqual(totalsOf(ofDeal), [1, 1, 2, 800]);
  assert.deepEqual(
    ofDeal.products.map(({ id }) => id),
    [hammer.id],
  );
});

test("a shop's members and crawlers are left out, but not other shops' members or the phone app", async () => {
  const acts = [act('visit')];
  const staff = await addMember(server, shop, 'staff');
  await staff.post('/me/activity', { acts });
  await buy(staff, hammer);
  const googlebot = 'Mozilla/5.0 (compatible; Googlebot/2.1; +http://www.google.com/bot.html)';
  await report(acts, { origin: 'http://lukluk.test', 'user-agent': googlebot });
  assert.deepEqual(totalsOf(await figures()), [0, 0, 0, 0]);

  await (await createShop(server)).owner.post('/me/activity', { acts });
  await report(acts, { 'user-agent': 'okhttp/4.12.0' });
  assert.equal((await figures()).visits, 2);
});

test("no row holds a personal search or another shop's product, and searches go after 90 days", async () => {
  const theirs = await addProduct(await createShop(server));
  const searches = ['Chain  Saw', 'call me 555 1234', 'mere@example.com', '12 Wharf Road'];
  await report([
    ...searches.map((text) => act('missed_search', text)),
    act('product_view', theirs.id),
  ]);
  await report([
    act('missed_search', 'chain saw'),
    act('deal_visit', 'Mere'),
    act('visit', 'Mere'),
  ]);
  const stored = await db.rows(
    sql`select subject from daily_counts where business_id = ${shop.id} order by 1`,
  );
  assert.deepEqual(
    stored.map(({ subject }) => subject),
    ['', 'chain saw'],
  );
  assert.deepEqual((await figures()).missedSearches, [{ text: 'chain saw', count: 2 }]);

  await deleteOldCounts(db, new Date('2030-06-01'));
  const { visits, missedSearches } = await figures();
  assert.deepEqual([visits, missedSearches], [1, []]);
});
