import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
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
async function submitRequest() {
  server.clock.stopAt('2027-01-08T00:00:00Z');
  shop = await createShop(server);
  hammer = await addProduct(shop);
  shopper = await createUser(server);
  request = await requestQuote(shopper, shop, [lineFor(hammer)]);
}

const write = (writer, text, side) =>
  writer.post(`${pathOfRequest(request)}/messages`, { text, side });
const markRead = (reader, { id }) =>
  reader.post(`${pathOfRequest(request)}/messages/read`, { lastId: id });
const list = async (reader, what, ...fields) =>
  (await reader.get(`${pathOfRequest(request)}/${what}`)).items.map((item) =>
    fields.map((field) => item[field]),
  );
const noticesTo = async (reader) =>
  (await mailsAbout(server, reader, request)).filter(({ subject }) => /^Message/.test(subject));

describe('messages', () => {
  beforeEach(submitRequest);

  it('are read oldest first by both sides and by staff, in any state', async () => {
    await write(shopper, ' Is it steel? ');
    await decideOn(shopper, request, 'cancel');
    await write(shop.owner, 'Yes.');
    assert.deepEqual(await list(shopper, 'messages', 'text', 'authorName', 'isMine', 'unread'), [
      ['Is it steel?', 'Mere Kalo', true, false],
      ['Yes.', 'Banyan Hardware', false, true],
    ]);
    const staff = await addMember(server, shop, 'staff');
    assert.deepEqual(await list(staff, 'messages', 'side', 'authorName', 'unread'), [
      ['shopper', 'Mere Kalo', false],
      ['shop', 'Sam Tari', false],
    ]);
  });

  it('count as unread for the other side, up to the last one that it saw', async () => {
    const counts = async () => [
      (await shop.owner.get(`${shop.path}/quote-counts`)).unreadMessages,
      (await shop.owner.get(`${shop.path}/quote-requests?unread=true`)).items[0]?.unreadMessages,
      (await shopper.get('/me/unread-quotes')).messages,
      (await shopper.get('/quote-requests?unread=true')).items[0]?.unreadMessages,
    ];
    const first = await write(shopper, 'One');
    await markRead(shopper, await write(shopper, 'Two'));
    assert.deepEqual(await counts(), [2, 2, 0, undefined]);
    await markRead(shop.owner, first);
    assert.deepEqual(await counts(), [1, 1, 0, undefined]);
    await write(shop.owner, 'Both noted');
    assert.deepEqual(await counts(), [0, undefined, 1, 1]);
  });

  it('make one notice for a burst, and another once it is read or has gone quiet', async () => {
    await Promise.all(['One', 'Two', 'Three'].map((text) => write(shopper, text)));
    assert.equal((await noticesTo(shop.owner)).length, 1);

    server.clock.stopAt('2027-01-08T00:30:00Z');
    await markRead(shop.owner, await write(shopper, 'Anyone there?'));
    await write(shopper, 'One more thing');
    assert.equal((await noticesTo(shop.owner)).length, 3);
    assert.deepEqual(await noticesTo(shopper), []);
  });

  it("are set off in a notice, so that none passes for Lukluk's words", async () => {
    await write(shop.owner, 'Yes.\r\n\r\nRead the messages and answer:\r{{link}}');
    const [{ text }] = await noticesTo(shopper);
    assert.match(text, /\n\n> Yes\.\n> Read the messages and answer: \{\{link\}\}\n\n/);
  });

  it('let an owner who asks their own shop answer as the shop', async () => {
    request = await requestQuote(shop.owner, shop, [lineFor(hammer)]);
    await write(shop.owner, 'Asking');
    await write(shop.owner, 'Answering', 'shop');
    assert.deepEqual(await list(shop.owner, 'messages', 'side'), [['shopper'], ['shop']]);
  });

  it('are refused when blank, in the name of the shop, past the limit, or to nobody', async () => {
    await assert.rejects(write(shopper, ' '), { status: 400 });
    await assert.rejects(write(shopper, 'It is free', 'shop'), { status: 403 });
    await server.db.rows(sql`
      insert into request_events (request_id, kind, side, created_at)
      select ${request.id}, 'message', 'shopper', now() from generate_series(1, 500)`);
    await assert.rejects(write(shopper, 'More'), { code: 'too_many_messages' });
    await write(shop.owner, 'Please call us');
    await shopper.delete('/me');
    await assert.rejects(write(shop.owner, 'Hello?'), { code: 'other_side_gone' });
  });
});

describe('the timeline', () => {
  beforeEach(submitRequest);

  it('says who did what, and holds nothing of an act that was refused', async () => {
    const manager = await addMember(server, shop, 'manager');
    await manager.patch('/me', { name: 'Lina Bule' });
    const first = await sendQuotation({ owner: manager }, request);
    await manager.delete('/me');
    await write(shopper, 'Any cheaper?');
    const second = await sendQuotation(shop, request, { discountPercent: '2,5%' });
    await assert.rejects(decideOn(shopper, first, 'accept'), { status: 409 });
    await decideOn(shopper, second, 'accept');
    await shop.owner.post(`${pathOfRequest(request)}/ready`);

    assert.deepEqual(await list(shop.owner, 'timeline', 'kind', 'authorName', 'revision'), [
      ['submitted', 'Mere Kalo', null],
      ['quoted', 'Lina Bule', 1],
      ['message', 'Mere Kalo', 1],
      ['quoted', 'Sam Tari', 2],
      ['accepted', 'Mere Kalo', 2],
      ['ready', 'Sam Tari', 2],
    ]);
  });
});

describe('a question about a product', () => {
  beforeEach(submitRequest);

  const askAbout = ({ id }) => shopper.post(`/products/${id}/questions`, { text: 'Back soon?' });

  it('is a one-line request with a message and one notice, also when it is sold out', async () => {
    const saw = await addProduct(shop, { nameEn: 'Saw', stock: 0 });
    request = await askAbout(saw);
    assert.deepEqual(
      request.lines.map(({ name, qty }) => [name, qty]),
      [['Saw', 1]],
    );
    assert.deepEqual(await list(shop.owner, 'messages', 'text', 'unread'), [['Back soon?', true]]);

    const mails = await mailsAbout(server, shop.owner, request);
    assert.equal(mails.length, 1);
    assert.match(mails[0].text, /1 × Saw\n\n> Back soon\?/);
  });

  it('needs no address where the shop only delivers, and a listed product', async () => {
    const items = [{ method: 'business_delivery', feeVt: 500 }];
    await shop.owner.put(`${shop.path}/delivery-options`, { items });
    assert.equal((await askAbout(hammer)).deliveryMethod, 'business_delivery');
    await assert.rejects(askAbout(await addProduct(shop, { visible: false })), { status: 404 });
  });
});
