import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { eventually } from '../../../test/support/eventually.js';
import { createShop, createUser } from '../../../test/support/factories.js';
import { noticesTo, queuedMail } from '../../../test/support/mail.js';
import { pathOfRequest, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { REQUESTS_PER_SHOPPER } from '../../src/features/quotes/sending.js';
import { queueMail } from '../../src/plumbing/mail/mailQueue.js';
import { deleteOldNotices } from '../../src/plumbing/notices.js';

const server = await startTestServer();
after(() => server.stop());

const ask = (shopper, shop) => requestQuote(shopper, shop, [{ name: 'Kava', qty: 1 }]);

async function flood(shopper, shop, count) {
  for (let sent = 0; sent < count; sent++) await ask(shopper, shop);
}

async function startAfresh(shopper) {
  await shopper.delete('/me');
  return createUser(server, { email: shopper.user.email.replace('@', '+again@') });
}

test('one sender causes a shop 60 e-mails a day, also with a new account', async () => {
  const [shop, pest] = [await createShop(server), await createUser(server)];
  await flood(pest, shop, 40);
  await flood(await startAfresh(pest), shop, 2);
  assert.equal((await noticesTo(server, shop.owner.user.email)).length, 60);

  await ask(await createUser(server), shop);
  assert.equal((await noticesTo(server, shop.owner.user.email)).length, 61);
});

test('deleting the account does not reset the limit on requests', async () => {
  const [shop, pest] = [await createShop(server), await createUser(server)];
  await server.rateLimits.spendAsSender(REQUESTS_PER_SHOPPER, pest.user, 999);
  await ask(pest, shop);
  await assert.rejects(ask(await startAfresh(pest), shop), { status: 429 });
});

test('someone else’s e-mail overtakes a flood', async (t) => {
  const [shop, other] = [await createShop(server), await createShop(server)];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { mock } = t.mock.method(server.mailer, 'send', () => held);
  await flood(await createUser(server), shop, 30);
  await ask(await createUser(server), other);
  release();

  await eventually(() => mock.callCount() === 31);
  const place = mock.calls.findIndex((call) => call.arguments[0].to === other.owner.user.email);
  assert.ok(place < 15, `it was sent after ${place} others`);
});

test('an e-mail that has had its last try is deleted', async (t) => {
  t.mock.method(server.mailer, 'send', () => Promise.reject(new Error('SMTP is down')));
  const message = { to: 'gone@example.com', subject: 'Hello', text: 'Mere Kalo' };
  await queueMail(server.db, message, { maxAttempts: 1 });
  await eventually(() =>
    server.db.row(sql`select from graphile_worker.jobs where last_error is not null`),
  );
  await deleteOldNotices(server.db);
  assert.deepEqual(await queuedMail(server), []);
});

test('a block refuses what waits and all that follows, until it is lifted', async () => {
  const [shop, pest] = [await createShop(server), await createUser(server)];
  await ask(await createUser(server), shop);
  await flood(pest, shop, 12);
  const path = pathOfRequest(await ask(pest, shop));
  const block = await shop.owner.post(`${path}/block`);
  assert.equal((await pest.get(path)).quotation.lines[0].available, false);
  await eventually(async () => (await shop.owner.get(`${shop.path}/quote-counts`)).submitted === 1);

  const refusal = { status: 409, code: 'sender_blocked' };
  await assert.rejects(ask(pest, shop), refusal);
  await assert.rejects(pest.post(`${path}/messages`, { text: 'Hello?' }), refusal);
  const again = await startAfresh(pest);
  await assert.rejects(ask(again, shop), refusal);
  assert.ok(await ask(again, await createShop(server)));

  await shop.owner.delete(`${shop.path}/blocked-senders/${block.id}`);
  assert.ok(await ask(again, shop));
});
