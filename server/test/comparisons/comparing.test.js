import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { createUser } from '../../../test/support/factories.js';
import { decideOn, requestQuote } from '../../../test/support/quotes.js';
import { raceFor } from '../../../test/support/races.js';
import { compareRoofRepair, createRoofShops, roofLines } from '../../../test/support/roofRepair.js';
import { startTestServer } from '../../../test/support/testServer.js';

const validUntil = '2027-01-10';
const LAST_SECOND = '2027-01-10T12:59:59Z';
const EXPIRY = '2027-01-10T13:00:00Z';

const pluck = (list, key) => list.map((item) => item[key]);

describe('a comparison', async () => {
  const server = await startTestServer();
  after(server.stop);
  server.clock.stopAt('2027-01-08T00:00:00Z');
  const shops = await createRoofShops(server);

  let shopper, requests, comparison, path;
  async function start(options) {
    server.clock.stopAt('2027-01-08T00:00:00Z');
    const made = await compareRoofRepair(server, shops, { validUntil, ...options });
    ({ shopper, requests, comparison, path } = made);
  }
  beforeEach(() => start());

  const accept = (index, fields) =>
    shopper.post(`${path}/accept`, { requestId: requests[index].id, revision: 1, ...fields });
  const correct = (index) => shops[index].reply(requests[index], { deliveryFeeVt: 0, validUntil });
  const states = async () => pluck((await shopper.get(path)).requests, 'state');
  const edit = (...edits) => shopper.post(`${path}/row-edits`, { edits });

  it('gives the figures of the worked example', () => {
    assert.deepEqual(comparison.bestRequestIds, [requests[0].id]);
    assert.deepEqual(
      comparison.offers.map(({ complete, totalVt, sameGoodsVt }) => [
        complete,
        totalVt,
        sameGoodsVt,
      ]),
      [
        [true, 196_900, 111_900],
        [true, 201_710, 114_885],
        [false, 153_870, 115_920],
        [false, 170_200, 115_200],
      ],
    );
  });

  it('takes 2 to 8 different requests, all the shopper’s own', async () => {
    const [first, second] = pluck(requests, 'id');
    for (const requestIds of [[first], [first, first], [...'123456789']]) {
      await assert.rejects(shopper.post('/comparisons', { requestIds }), { status: 400 });
    }
    const foreign = await requestQuote(await createUser(server), shops[0], roofLines(shops[0]));
    const requestIds = [second, foreign.id];
    await assert.rejects(shopper.post('/comparisons', { requestIds }), { status: 404 });
    await assert.rejects(shopper.patch(path, { requestIds }), { status: 404 });
    await assert.rejects(accept(0, { requestId: foreign.id }), { status: 404 });
  });

  it('is named, listed, renamed and deleted, leaving its requests', async () => {
    await shopper.post('/comparisons', { requestIds: pluck(requests, 'id').slice(2) });
    await shopper.patch(path, { name: 'Church roof', version: 1 });
    await assert.rejects(shopper.patch(path, { name: 'Hall', version: 1 }), {
      code: 'stale_version',
    });

    const first = await shopper.get('/comparisons?limit=1');
    const second = await shopper.get(`/comparisons?cursor=${first.nextCursor}`);
    assert.deepEqual(pluck([...first.items, ...second.items], 'name'), [
      'Roofing sheet 3 m and 2 more',
      'Church roof',
    ]);

    await shopper.delete(path);
    await assert.rejects(shopper.get(path), { status: 404 });
    assert.equal((await shopper.get('/quote-requests')).items.length, 4);
  });

  it('keeps both of two edits that arrive together', async () => {
    const drop = (row) =>
      edit({ type: 'setDropped', lineId: comparison.rows[row].id, dropped: true });
    await Promise.all([drop(0), drop(2)]);
    const { rows, bestRequestIds } = await shopper.get(path);
    assert.deepEqual(pluck(rows, 'dropped'), [true, false, true]);
    assert.deepEqual(bestRequestIds, [requests[2].id]);
  });

  it('gives a request that is asked again the places of the old one', async () => {
    await edit({ type: 'unpair', lineId: requests[0].lines[1].id });
    const again = await requestQuote(shopper, shops[0], roofLines(shops[0]));
    const { rows } = await shopper.patch(path, {
      requestIds: pluck([again, ...requests.slice(1)], 'id'),
    });
    assert.deepEqual(
      rows.map(({ lineIds }) => lineIds.length),
      [4, 3, 4, 1],
    );
  });

  it('declines the quoted and cancels the waiting on accepting, and stays as it stood', async () => {
    await start({ replies: 3 });
    await accept(1);
    assert.deepEqual(await states(), ['declined', 'accepted', 'declined', 'cancelled']);

    server.clock.stopAt(EXPIRY);
    const { offers, chosenRequestId } = await shopper.get(path);
    assert.deepEqual([offers, chosenRequestId], [comparison.offers, requests[1].id]);
  });

  it('can leave the others open, and ignores what they send afterwards', async () => {
    await accept(0, { closeOthers: false });
    server.clock.stopAt('2027-01-09T00:00:00Z');
    await correct(1);
    assert.deepEqual(await states(), ['accepted', 'quoted', 'quoted', 'quoted']);
    assert.deepEqual((await shopper.get(path)).offers, comparison.offers);
  });

  it('counts a quotation accepted on its own screen as the choice', async () => {
    await decideOn(shopper, requests[3], 'accept');
    assert.equal((await shopper.get(path)).chosenRequestId, requests[3].id);
  });

  it('tells no shop of itself, nor of the other shops', async () => {
    await accept(0);
    for (const shop of shops) {
      const inbox = JSON.stringify(await shop.owner.get(`${shop.path}/quote-requests`));
      const others = pluck(
        shops.filter((other) => other !== shop),
        'name',
      );
      assert.doesNotMatch(inbox, new RegExp(['compar', 'Roof repair', ...others].join('|'), 'i'));
    }
  });

  it('lets one of two accepts win', async () => {
    const [won, lost] = await raceFor(server, requests[0], [() => accept(1), () => accept(0)]);
    assert.equal(won.chosenRequestId, requests[1].id);
    assert.deepEqual([lost.status, lost.details.state], [409, 'declined']);
    assert.deepEqual(await states(), ['declined', 'accepted', 'declined', 'declined']);
  });

  it('closes nothing when a correction beats the accept', async () => {
    const [, lost] = await raceFor(server, requests[0], [() => correct(0), () => accept(0)]);
    assert.deepEqual([lost.status, lost.code], [409, 'stale_revision']);
    assert.deepEqual(await states(), Array(4).fill('quoted'));
  });

  it('keeps the accepted total when the accept beats a correction', async () => {
    const [won, lost] = await raceFor(server, requests[0], [() => accept(0), () => correct(0)]);
    assert.deepEqual([won.offers[0].totalVt, lost.details.state], [196_900, 'accepted']);
  });

  it('honours an accept that arrived in the last second, and none after it', async () => {
    const acceptAt = (instant, index) => () => {
      server.clock.stopAt(instant);
      return accept(index, { closeOthers: false });
    };
    const calls = [acceptAt(LAST_SECOND, 0), acceptAt(EXPIRY, 1)];
    const [, late] = await raceFor(server, requests[0], calls);
    assert.deepEqual([late.status, late.details.state], [409, 'expired']);
    assert.deepEqual(await states(), ['accepted', 'expired', 'expired', 'expired']);
  });
});
