import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { mailsAbout } from '../../../test/support/mail.js';
import {
  decideOn,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { followUpRequests } from '../../src/features/quotes/followUps.js';
import { refreshReplyTimes } from '../../src/features/quotes/replyTimes.js';

const server = await startTestServer();
after(() => server.stop());
const { clock, guest } = server;
clock.stopAt(Date.now());

const pass = (hours) => clock.stopAt(clock.now().getTime() + hours * 3600 * 1000);
const ask = (shopper, shop) => requestQuote(shopper, shop, [{ name: 'Kava', qty: 1 }]);
const quote = (shop, request) => sendQuotation(shop, request, { lines: [{ unitPriceVt: 500 }] });

async function followUpAfter(hours) {
  pass(hours);
  // As two servers would.
  await Promise.all([server, server].map((one) => followUpRequests(one, clock.now())));
}

async function replyMinutesOf(shop) {
  await refreshReplyTimes(server, clock.now());
  return (await guest.get(`/shops/${shop.id}`)).replyMinutes;
}

test('the shop is reminded once after a day, and the shopper is told once after five', async () => {
  const [shop, shopper] = [await createShop(server), await createUser(server)];
  const request = await ask(shopper, shop);
  const count = async (reader) => (await mailsAbout(server, reader, request)).length;
  async function mailsAfter(hours) {
    await followUpAfter(hours);
    return { shop: await count(shop.owner), shopper: await count(shopper) };
  }

  assert.deepEqual(await mailsAfter(23), { shop: 1, shopper: 0 });
  assert.deepEqual(await mailsAfter(1), { shop: 2, shopper: 0 });
  assert.deepEqual(await mailsAfter(95), { shop: 2, shopper: 0 });
  assert.deepEqual(await mailsAfter(1), { shop: 2, shopper: 1 });
  assert.deepEqual(await mailsAfter(200), { shop: 2, shopper: 1 });
  assert.match((await mailsAbout(server, shopper, request))[0].text, /other shops/);
});

test('a request that was quoted, answered in words or cancelled is not followed up', async () => {
  const [shop, shopper] = [await createShop(server), await createUser(server)];
  const requests = [await ask(shopper, shop), await ask(shopper, shop), await ask(shopper, shop)];
  await quote(shop, requests[0]);
  await shop.owner.post(`${pathOfRequest(requests[1])}/messages`, { text: 'Which kind?' });
  await decideOn(shopper, requests[2], 'cancel');
  await mailsAbout(server, shopper, requests[0]);
  const sent = server.mailer.messages.length;

  await followUpAfter(200);
  await mailsAbout(server, shopper, requests[0]);
  assert.equal(server.mailer.messages.length, sent);
});

test('the usual reply time shows from five replies, and counts the requests that were ignored', async () => {
  const [shop, shopper] = [await createShop(server), await createUser(server)];
  await addProduct(shop);
  async function replyAfter(hours, sender = shopper) {
    const request = await ask(sender, shop);
    pass(hours);
    await quote(shop, request);
  }
  for (const hours of [1, 1, 2, 40]) await replyAfter(hours);
  await replyAfter(0, shop.owner);
  assert.equal(await replyMinutesOf(shop), null);

  await replyAfter(3);
  assert.equal(await replyMinutesOf(shop), 120);
  const { items } = await guest.post('/stockists', { items: [{ nameEn: 'Claw hammer' }] });
  assert.equal(items[0].shop.replyMinutes, 120);

  for (let ignored = 0; ignored < 6; ignored++) await ask(shopper, shop);
  pass(120);
  assert.equal(await replyMinutesOf(shop), null);
});
