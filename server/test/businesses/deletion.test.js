import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import {
  addCategory,
  addDeal,
  addMember,
  addProduct,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { lineFor, requestQuote, sendQuotation } from '../../../test/support/quotes.js';
import { raceBehind } from '../../../test/support/races.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

/** A stocked shop, and a shopper with one request quoted and a later one still waiting. */
async function tradingPair() {
  const shop = await createShop(server);
  const tools = await addCategory(shop);
  const saws = await addCategory(shop, { nameEn: 'Saws', parentId: tools.id });
  const product = await addProduct(shop, { categoryId: saws.id });
  await addDeal(shop, { productIds: [product.id] });
  const shopper = await createUser(server);
  await sendQuotation(shop, await requestQuote(shopper, shop, [lineFor(product, 2)]));
  await requestQuote(shopper, shop, [lineFor(product, 1)]);
  return { shop, shopper, product };
}

test('deleting a shop closes its requests, and leaves shoppers their documents', async () => {
  const { shop, shopper, product } = await tradingPair();
  await shop.owner.delete(shop.path);

  const [waiting, quoted] = (await shopper.get('/quote-requests')).items;
  assert.deepEqual([waiting.state, quoted.state], ['cancelled', 'expired']);
  assert.deepEqual([quoted.shop.name, quoted.quotation.totalVt], ['Banyan Hardware', 2300]);
  await assert.rejects(server.guest.get(`/products/${product.id}`), { status: 404 });
  assert.deepEqual((await shop.owner.get('/me/businesses')).items, []);
});

test('a deleted shop’s address never opens another shop', async () => {
  const [owner, stranger] = [await createUser(server), await createUser(server)];
  const closed = await owner.post('/businesses', { name: 'Nakamal Supplies' });
  await owner.delete(`/businesses/${closed.id}`);

  const namesake = await stranger.post('/businesses', { name: closed.name });
  assert.equal(namesake.slug, 'nakamal-supplies-2');
  await assert.rejects(server.guest.get(`/shops/${closed.slug}`), { status: 404 });
});

test('what is started in a shop while it is being deleted gets 404', async () => {
  const { shop, shopper, product } = await tradingPair();
  const deletion = sql`delete from businesses where id = ${shop.id}`;
  const [job, request] = await raceBehind(server, deletion, [
    () => shop.owner.post('/translation-jobs', { businessId: shop.id, direction: 'en-fr' }),
    () => requestQuote(shopper, shop, [lineFor(product)]),
  ]);
  assert.deepEqual([job.status, request.status], [404, 404]);
});

test('deleting an account closes its requests, ends its sessions and frees its address', async () => {
  const { shop, shopper } = await tradingPair();
  await shopper.delete('/me');

  const { items } = await shop.owner.get(`${shop.path}/quote-requests`);
  assert.deepEqual(
    items.map(({ state }) => state),
    ['cancelled', 'declined'],
  );
  await assert.rejects(shopper.get('/me'), { status: 401, details: { accountDeleted: true } });
  const newcomer = await createUser(server, { email: shopper.user.email });
  assert.deepEqual((await newcomer.get('/quote-requests')).items, []);
});

test('a shop’s last owner keeps their account, and their place in other shops', async () => {
  const employer = await createShop(server);
  const owner = await addMember(server, employer, 'staff');
  const own = await createShop(server, { owner, name: 'Coral Builders' });

  await assert.rejects(owner.delete('/me'), {
    code: 'last_owner',
    details: { shopName: 'Coral Builders' },
  });
  assert.equal((await owner.get('/me/businesses')).items.length, 2);

  await owner.delete(own.path);
  await owner.delete('/me');
  assert.equal((await employer.owner.get(`${employer.path}/members`)).items.length, 1);
});
