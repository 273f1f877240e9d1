import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { askBanyan } from '../../../test/support/banyan.js';
import { addProduct, createShop, createUser } from '../../../test/support/factories.js';
import {
  decideOn,
  lineFor,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { raceFor } from '../../../test/support/races.js';
import { startTestServer } from '../../../test/support/testServer.js';

describe('changes to a request that race', async () => {
  const server = await startTestServer();
  after(server.stop);

  let shop, hammer, shopper, request;
  beforeEach(async () => {
    server.clock.stopAt('2027-01-08T00:00:00Z');
    shop = await createShop(server);
    hammer = await addProduct(shop);
    shopper = await createUser(server);
    request = await requestQuote(shopper, shop, [lineFor(hammer)]);
  });

  const race = (...calls) => raceFor(server, request, calls);
  const decide = (action) => () => decideOn(shopper, request, action);
  const quote = (fields) => sendQuotation(shop, request, fields);
  const correct = () => quote({ deliveryFeeVt: 900 });

  it('lets one of two decisions win, and tells the other the state', async () => {
    request = await quote();
    const [won, lost] = await race(decide('accept'), decide('decline'));
    assert.equal(won.state, 'accepted');
    assert.deepEqual([lost.status, lost.details.state], [409, 'accepted']);
  });

  it('never accepts a correction that the shopper has not seen', async () => {
    request = await quote();
    const [won, lost] = await race(correct, decide('accept'));
    assert.equal(won.quotation.revision, 2);
    assert.deepEqual(lost.details, { state: 'quoted', revision: 2 });
  });

  it('never corrects what was accepted', async () => {
    request = await quote();
    const [, lost] = await race(decide('accept'), correct);
    assert.deepEqual(lost.details, { state: 'accepted', revision: 1 });
  });

  describe('over part of a quotation', () => {
    beforeEach(async () => {
      const banyan = await askBanyan(server);
      ({ shop, shopper } = banyan);
      request = await banyan.quote();
    });

    const take =
      (...positions) =>
      () =>
        decideOn(shopper, request, 'accept', {
          lineIds: positions.map((at) => request.lines[at].id),
        });
    const read = (more = '') => shop.owner.get(pathOfRequest(request) + more);

    it('makes one order of two different parts', async () => {
      const [won, lost] = await race(take(1, 2), take(0));
      assert.deepEqual([won.order.totalVt, lost.code], [109_641, 'wrong_state']);
      assert.deepEqual((await read()).order, won.order);
    });

    it('takes no part once the shop has said whole only', async () => {
      const [, lost] = await race(() => quote({ allowsPart: false }), take(1, 2));
      assert.deepEqual([lost.code, (await read()).order], ['stale_revision', null]);
    });

    it('keeps the discount of a part that was taken first', async () => {
      const [, lost] = await race(take(1, 2), () => quote({ discountPercent: 0 }));
      assert.deepEqual([lost.code, (await read()).order.totalVt], ['wrong_state', 109_641]);
    });

    it('marks its order ready once', async () => {
      const markReady = () => shop.owner.post(`${pathOfRequest(request)}/ready`);
      await take(1)();
      await race(markReady, markReady);
      const kinds = (await read('/timeline')).items.map(({ kind }) => kind);
      assert.deepEqual(kinds, ['submitted', 'quoted', 'accepted', 'ready']);
    });
  });

  it('never quotes what was cancelled', async () => {
    const [, lost] = await race(decide('cancel'), quote);
    assert.equal(lost.details.state, 'cancelled');
  });

  it('numbers two quotations one after the other', async () => {
    const [first, second] = await race(quote, correct);
    assert.deepEqual([first.quotation.revision, second.quotation.revision], [1, 2]);
  });

  it('honours an accept that arrived in the last second, however long it waited', async () => {
    request = await quote({ validUntil: '2027-01-10' });
    const acceptAt = (instant) => () => {
      server.clock.stopAt(instant);
      return decideOn(shopper, request, 'accept');
    };
    const [late, inTime] = await race(
      acceptAt('2027-01-10T13:00:00Z'),
      acceptAt('2027-01-10T12:59:59Z'),
    );
    assert.equal(late.details.state, 'expired');
    assert.equal(inTime.state, 'accepted');
  });

  it('lets no request into a shop that is being deleted', async () => {
    const [, late] = await race(
      () => shop.owner.delete(shop.path),
      () => requestQuote(shopper, shop, [lineFor(hammer)]),
    );
    assert.equal(late.status, 404);
    assert.deepEqual((await shopper.get('/quote-requests?state=submitted')).items, []);
  });
});
