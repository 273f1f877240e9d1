import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { addMember, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { mailsAbout } from '../../../test/support/mail.js';
import {
  decideOn,
  lineFor,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(server.stop);

let shop, hammer, shopper, request;

const ask = (lines = [lineFor(hammer, 2)]) => requestQuote(shopper, shop, lines);
const quote = (fields) => sendQuotation(shop, request, fields);
const read = (reader = shopper, { id } = request) => reader.get(`/quote-requests/${id}`);
const markRead = (revision) => shopper.post(`/quote-requests/${request.id}/read`, { revision });
const countUnread = async () => (await shopper.get('/me/unread-quotes')).count;
const idsAt = async (reader, path) => (await reader.get(path)).items.map(({ id }) => id);
const inbox = (state) => idsAt(shop.owner, `${shop.path}/quote-requests?state=${state}`);

async function submitRequest() {
  server.clock.stopAt('2027-01-08T00:00:00Z');
  shop = await createShop(server);
  hammer = await addProduct(shop);
  shopper = await createUser(server);
  request = await ask();
}

describe('a quotation', () => {
  beforeEach(submitRequest);

  it("is totalled by the server, with its own fee and the request's VAT set-up", async () => {
    await shop.owner.patch(shop.path, { vatRegistered: false });
    const { state, quotation } = await quote({ deliveryFeeVt: '500 VT', totalVt: 1 });
    assert.equal(state, 'quoted');
    assert.deepEqual(
      [quotation.revision, quotation.subtotalVt, quotation.vatVt, quotation.totalVt],
      [1, 2500, 375, 2875],
    );
  });

  it('counts an unavailable line for nothing, and needs a price for one asked by name', async () => {
    request = await ask([lineFor(hammer), { name: 'Nails', qty: 3 }]);
    await assert.rejects(quote(), { status: 400, message: /lines\.1\.unitPriceVt/ });
    const { quotation } = await quote({ lines: [{ available: false }, { unitPriceVt: 110 }] });
    assert.deepEqual([quotation.vatVt, quotation.totalVt], [50, 380]);
  });

  it("answers each of the request's lines once, and no other", async () => {
    const [foreign] = request.lines;
    request = await ask([lineFor(hammer), lineFor(await addProduct(shop))]);
    const [first] = request.lines;
    for (const id of [foreign.id, first.id]) {
      await assert.rejects(quote({ lines: [{}, { id }] }), { status: 400 });
    }
    await assert.rejects(sendQuotation(shop, { ...request, lines: [first] }), { status: 400 });
  });

  it('cannot be accepted when nothing is available', async () => {
    const quoted = await quote({ lines: [{ available: false }] });
    await assert.rejects(decideOn(shopper, quoted, 'accept'), { code: 'cannot_supply' });
  });

  it("may end today in the shop's zone, but not yesterday", async () => {
    server.clock.stopAt('2027-01-10T13:00:00Z');
    await assert.rejects(quote({ validUntil: '2027-01-10' }), { message: /validUntil/ });
    assert.equal((await quote({ validUntil: '2027-01-11' })).state, 'quoted');
  });
});

describe('a correction', () => {
  beforeEach(submitRequest);

  it('makes the earlier revision impossible to accept', async () => {
    const first = await quote();
    const second = await quote({ lines: [{ unitPriceVt: 1200 }] });
    await assert.rejects(decideOn(shopper, first, 'accept'), {
      status: 409,
      code: 'stale_revision',
      details: { state: 'quoted', revision: 2 },
    });
    assert.equal((await decideOn(shopper, second, 'accept')).quotation.totalVt, 2760);
    await assert.rejects(quote(), { status: 409, code: 'wrong_state' });
  });

  it('is unread again, and set against the revision that the shopper last read', async () => {
    const first = await quote();
    assert.equal(await countUnread(), 1);
    await markRead(1);
    assert.equal(await countUnread(), 0);

    await quote({ lines: [{ unitPriceVt: 1200 }] });
    await quote({ lines: [{ unitPriceVt: 1200 }], message: 'Ready on Friday' });
    await markRead(1);
    const { unread, previousQuotation } = await read();
    assert.equal(unread, true);
    assert.deepEqual(previousQuotation, first.quotation);
    assert.equal((await read(shop.owner)).unread, false);
  });

  it("is stored once when retried, and never overwrites a colleague's unseen", async () => {
    await quote({ replacesRevision: 0 });
    assert.equal((await quote({ replacesRevision: 0 })).quotation.revision, 1);
    await assert.rejects(quote({ replacesRevision: 0, deliveryFeeVt: 1 }), {
      code: 'stale_revision',
    });
  });
});

describe('a decision', () => {
  beforeEach(submitRequest);

  for (const [action, state] of [
    ['accept', 'accepted'],
    ['decline', 'declined'],
  ]) {
    it(`to ${action} shows on both sides, and is final`, async () => {
      const quoted = await quote();
      await decideOn(shopper, quoted, action);
      assert.equal((await read()).state, state);
      assert.deepEqual(await inbox(state), [request.id]);
      await assert.rejects(decideOn(shopper, quoted, 'accept'), {
        details: { state, revision: 1 },
      });
    });
  }

  it('to cancel is possible only before the quotation', async () => {
    await assert.rejects(decideOn(shopper, await quote(), 'cancel'), { code: 'wrong_state' });
    request = await ask();
    await assert.rejects(decideOn(shopper, request, 'decline'), { code: 'wrong_state' });
    assert.equal((await decideOn(shopper, request, 'cancel')).state, 'cancelled');
    await assert.rejects(quote(), { code: 'wrong_state' });
  });
});

describe('expiry', () => {
  beforeEach(submitRequest);

  it('leaves the whole last day, and spares what was accepted', async () => {
    const quoted = await quote({ validUntil: '2027-01-10' });
    server.clock.stopAt('2027-01-10T12:59:59Z');
    await decideOn(shopper, quoted, 'accept');
    server.clock.stopAt('2027-02-01T00:00:00Z');
    assert.equal((await read()).state, 'accepted');
  });

  it('follows the clock in reads, filters, counts and writes', async () => {
    const quoted = await quote({ validUntil: '2027-01-10' });
    assert.deepEqual([await inbox('quoted'), await inbox('expired')], [[request.id], []]);

    server.clock.stopAt('2027-01-10T13:00:00Z');
    assert.equal((await read()).state, 'expired');
    assert.deepEqual([await inbox('quoted'), await inbox('expired')], [[], [request.id]]);
    assert.equal(await countUnread(), 0);
    const refusal = { status: 409, details: { state: 'expired', revision: 1 } };
    await assert.rejects(decideOn(shopper, quoted, 'accept'), refusal);
    await assert.rejects(quote(), refusal);
  });
});

describe('who may see and change a request', () => {
  beforeEach(submitRequest);

  it('lets staff read, managers reply, and neither decide', async () => {
    const staff = await addMember(server, shop, 'staff');
    const manager = await addMember(server, shop, 'manager');
    assert.equal((await read(staff)).shopper.name, 'Mere Kalo');
    await assert.rejects(sendQuotation({ owner: staff }, request), { status: 403 });
    const quoted = await sendQuotation({ owner: manager }, request);
    await assert.rejects(decideOn(manager, quoted, 'accept'), { status: 404 });
  });

  it('shows another shop nothing', async () => {
    const rival = await createShop(server);
    await assert.rejects(read(rival.owner), { status: 403 });
    await assert.rejects(read(server.guest), { status: 401 });
    await assert.rejects(sendQuotation(rival, request), { status: 403 });
    await assert.rejects(decideOn(rival.owner, request, 'cancel'), { status: 404 });
    await assert.rejects(rival.owner.get(`${shop.path}/quote-requests`), { status: 403 });
    assert.deepEqual(await idsAt(rival.owner, `${rival.path}/quote-requests`), []);
    assert.deepEqual(await idsAt(rival.owner, '/quote-requests'), []);
  });

  it('pages newest first, undisturbed by a request that arrives meanwhile', async () => {
    const [second, third] = [await ask(), await ask()];
    const { items, nextCursor } = await shopper.get('/quote-requests?limit=2');
    await ask();
    assert.deepEqual(items, [third, second]);
    assert.deepEqual(await idsAt(shopper, `/quote-requests?cursor=${nextCursor}`), [request.id]);
  });
});

describe('deleting', () => {
  beforeEach(submitRequest);

  /** Submitted, quoted and accepted; then two on which nobody waits: refused and handed over. */
  async function oneOfEach() {
    const answer = async (fields) => sendQuotation(shop, await ask(), fields);
    const order = async () => decideOn(shopper, await answer(), 'accept');
    return [
      request,
      await answer(),
      await order(),
      await answer({ lines: [{ available: false }] }),
      await shop.owner.post(`${pathOfRequest(await order())}/handed-over`),
    ];
  }
  const statesOf = (reader, requests) =>
    Promise.all(requests.map(async (each) => (await read(reader, each)).state));

  async function assertToldOfLeaving(reader, requests) {
    const noticeOn = async (each) =>
      (await mailsAbout(server, reader, each)).find(({ subject }) => /has left/.test(subject));
    const [submitted, quoted, order, ...settled] = await Promise.all(requests.map(noticeOn));
    for (const { subject } of [submitted, quoted]) assert.match(subject, /is closed/);
    assert.match(order.text, /order of 2\s300\sVT/);
    assert.deepEqual(settled, [undefined, undefined]);
    const { items } = await reader.get(`${pathOfRequest(requests[2])}/timeline`);
    assert.equal(items.at(-1).kind, 'left');
  }

  it('a shop closes its requests, tells its shoppers and leaves them their documents', async () => {
    const requests = await oneOfEach();
    await shop.owner.delete(shop.path);
    assert.deepEqual(await statesOf(shopper, requests), [
      'cancelled',
      'expired',
      'accepted',
      'expired',
      'accepted',
    ]);
    const { shop: ofItsDay, contacts } = await read();
    assert.deepEqual([ofItsDay, contacts.shop], [request.shop, null]);
    await assertToldOfLeaving(shopper, requests);
  });

  it('an account closes its requests, tells the shops and leaves them their orders', async () => {
    const requests = await oneOfEach();
    await shopper.delete('/me');
    assert.deepEqual(await statesOf(shop.owner, requests), [
      'cancelled',
      'declined',
      'accepted',
      'declined',
      'accepted',
    ]);
    assert.equal((await read(shop.owner)).contacts.shopper, null);
    await assertToldOfLeaving(shop.owner, requests);
  });
});
