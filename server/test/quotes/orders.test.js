import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { askBanyan } from '../../../test/support/banyan.js';
import { mailsAbout } from '../../../test/support/mail.js';
import { decideOn, pathOfRequest } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe('an order', async () => {
  const server = await startTestServer();
  after(server.stop);

  let shop, shopper, request, quote, cement, sheets, paint, timber;
  beforeEach(async () => {
    ({ shop, shopper, request, quote } = await askBanyan(server));
    [cement, sheets, paint, timber] = request.lines.map(({ id }) => id);
  });

  const accept = (quoted, fields) => decideOn(shopper, quoted, 'accept', fields);
  const mark = (step) => shop.owner.post(`${pathOfRequest(request)}/${step}`);
  const mailsTo = async (reader, topic) =>
    (await mailsAbout(server, reader, request)).filter(({ subject }) => topic.test(subject));

  it('of two lines comes to 109 641 VT in the worked example, on both sides', async () => {
    const order = { lineIds: [sheets, paint], totalVt: 109_641 };
    const accepted = await accept(await quote(), { lineIds: [paint, sheets, paint] });
    assert.deepEqual([accepted.order, accepted.quotation.totalVt], [order, 235_279]);
    assert.deepEqual(await shopper.get(pathOfRequest(request)), accepted);
    assert.deepEqual((await shop.owner.get(pathOfRequest(request))).order, order);

    const [{ text }] = await mailsTo(shop.owner, /accepted part/);
    assert.match(text, /for 109\s641\sVT/);
    assert.match(text, /4 × Roof paint 10 L .+ Instead of Roof paint 20 L: covers 2 of 2/);
    assert.doesNotMatch(text, /Cement|235\s279/);
  });

  it('has every available line unless some are named, and never another', async () => {
    const extras = [{ name: 'Nails', unitPriceVt: 900 }];
    const quoted = await quote({ lines: [{ available: false }], extras });
    for (const lineIds of [[], [cement], [sheets, '999999']]) {
      await assert.rejects(accept(quoted, { lineIds }), { status: 400, message: /lineIds/ });
    }
    assert.deepEqual((await accept(quoted)).order, {
      lineIds: [sheets, paint, timber, quoted.quotation.lines[4].id],
      totalVt: quoted.quotation.totalVt,
    });
  });

  it('is whole where the shop allows no part', async () => {
    const quoted = await quote({ allowsPart: false });
    await assert.rejects(accept(quoted, { lineIds: [sheets, sheets, paint, paint] }), {
      status: 409,
      code: 'part_not_allowed',
    });
    const { order } = await accept(quoted, { lineIds: [timber, paint, sheets, cement] });
    assert.equal(order.totalVt, 235_279);
  });

  it('is marked ready, then handed over, and the shopper is told of each once', async () => {
    const quoted = await quote();
    await assert.rejects(mark('ready'), { status: 409, code: 'wrong_state' });
    await accept(quoted, { lineIds: [sheets, paint] });

    const ready = await mark('ready');
    assert.deepEqual(await mark('ready'), ready);
    const { state, readyAt, handedOverAt } = await mark('handed-over');
    assert.deepEqual([state, readyAt], ['accepted', ready.readyAt]);
    assert.ok(handedOverAt >= readyAt);

    const mails = await mailsTo(shopper, /ready|handed over/);
    assert.equal(mails.length, 2);
    for (const { text } of mails) assert.match(text, /109\s641\sVT/);
  });

  it('may be handed over at once, and is then never called ready', async () => {
    await accept(await quote());
    assert.equal((await mark('handed-over')).readyAt, null);
    await assert.rejects(mark('ready'), { code: 'wrong_state' });
  });

  it("is arranged with today's contacts, while its document keeps those of its day", async () => {
    const quoted = await quote();
    await shopper.patch('/me', { phone: '777 0001' });
    await shop.owner.patch(shop.path, { phone: '22345', address: 'Wharf Road' });
    const accepted = await accept(quoted);
    await mark('ready');

    assert.deepEqual([accepted.shopper, accepted.shop], [request.shopper, request.shop]);
    assert.equal(accepted.contacts.shopper.phone, '+6787770001');
    assert.equal(accepted.contacts.shop.address, 'Wharf Road');
    assert.match((await mailsTo(shop.owner, /accepted/))[0].text, /Call \+678 777 0001/);
    assert.match((await mailsTo(shopper, /ready/))[0].text, /Wharf Road\s+\+678 22345/);
  });

  it("carries the buyer's organisation and order number", async () => {
    await shopper.patch(pathOfRequest(request), { organisation: 'Seaside School' });
    await accept(await quote(), { orderNumber: 'LPO 118' });
    const { organisation, orderNumber } = await shop.owner.get(pathOfRequest(request));
    assert.deepEqual([organisation, orderNumber], ['Seaside School', 'LPO 118']);
    assert.match((await mailsTo(shop.owner, /Seaside School/))[0].text, /order number: LPO 118/);
  });
});
