import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { passDays, runChore } from '../../../test/support/chores.js';
import {
  addMember,
  addProduct,
  createOperator,
  createShop,
  createUser,
} from '../../../test/support/factories.js';
import { mailsAbout, mailTo } from '../../../test/support/mail.js';
import {
  decideOn,
  lineFor,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const operator = await createOperator(server);

const restore = (shop, body) => operator.post(`/operator/shops/${shop.id}/restore`, body);

test('owners are told of a deletion, and get back their staff and requests', async () => {
  const shop = await createShop(server);
  const [partner, staff] = [
    await addMember(server, shop, 'owner'),
    await addMember(server, shop, 'staff'),
  ];
  const shopper = await createUser(server);
  const request = await requestQuote(shopper, shop, [lineFor(await addProduct(shop))]);
  await partner.delete(shop.path);

  assert.match(await mailTo(server, shop.owner), /Mere Kalo has deleted Banyan.*30 days/s);
  const orphan = await shopper.get(pathOfRequest(request));
  assert.deepEqual([orphan.businessId, orphan.contacts.shop], [null, null]);
  await assert.rejects(shop.owner.get(shop.path), { status: 403 });
  const [deleted] = (await operator.get('/operator/shops?state=deleted')).items;
  assert.equal(deleted.deletedBy.id, partner.user.id);

  await restore(shop, { email: shop.owner.user.email });
  await assert.rejects(partner.get(shop.path), { status: 403 });
  const { items } = await staff.get(`${shop.path}/quote-requests`);
  assert.deepEqual(
    items.map(({ id, state }) => [id, state]),
    [[request.id, 'cancelled']],
  );
});

test('a deletion is told to those who await an order, and not for one that 1.0.0 stored', async () => {
  const shop = await createShop(server);
  const [shopper, product] = [await createUser(server), await addProduct(shop)];
  async function order() {
    const request = await requestQuote(shopper, shop, [lineFor(product)]);
    return decideOn(shopper, await sendQuotation(shop, request), 'accept');
  }
  const [old, awaited] = [await order(), await order()];
  await server.db.rows(sql`update quote_requests set predates_marks = true where id = ${old.id}`);
  const told = async (request) => (await mailsAbout(server, shopper, request)).length;
  const before = await told(old);

  await shop.owner.delete(shop.path);
  assert.deepEqual([await told(old), await told(awaited)], [before, before + 1]);
});

test('a shop whose owner then deleted their account needs a new one', async () => {
  const shop = await createShop(server);
  await shop.owner.delete(shop.path);
  await shop.owner.delete('/me');
  const newcomer = await createUser(server, { email: shop.owner.user.email });

  await assert.rejects(restore(shop, { email: '' }), /no owner has an account/);
  await restore(shop, { email: newcomer.user.email });
  assert.equal((await newcomer.get(shop.path)).slug, shop.slug);
});

test('after 30 days a deleted shop is erased, and its slug stays taken', async () => {
  const shop = await createShop(server, { name: 'Nakamal Supplies' });
  await operator.patch(`/operator/products/${(await addProduct(shop)).id}`, { hidden: true });
  await shop.owner.delete(shop.path);
  async function isKeptAfter(days) {
    passDays(server, days);
    await runChore(server, 'deleteExpired');
    return Boolean(await server.db.row(sql`select from products where business_id = ${shop.id}`));
  }

  assert.equal(await isKeptAfter(29), true);
  assert.equal(await isKeptAfter(1), false);
  await assert.rejects(restore(shop), { status: 404 });
  assert.equal((await createShop(server, { name: shop.name })).slug, 'nakamal-supplies-2');
});
