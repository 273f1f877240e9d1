import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DEFAULT_TIMEZONE, shopDate } from '@lukluk/domain/time/shopTime';
import { mailsAbout } from '../../../test/support/mail.js';
import {
  decideOn,
  pathOfRequest,
  requestQuote,
  sendQuotation,
} from '../../../test/support/quotes.js';
import { raceFor } from '../../../test/support/races.js';
import {
  askForSlab,
  compareRoofAndSlab,
  createSlabShops,
  SLAB_ITEMS,
} from '../../../test/support/roofAndSlab.js';
import { startTestServer } from '../../../test/support/testServer.js';

const DELIVERED = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freswota 4' };

const pluck = (list, key) => list.map((item) => item[key]);
const idsAt = ({ lines }, ...positions) => positions.map((position) => lines[position].id);

describe('a list that three shops have priced', async () => {
  const server = await startTestServer();
  after(server.stop);
  const shops = await createSlabShops(server);

  let shopper, requests, comparison, path, banyan, tamtam, coral;
  async function start(fields) {
    ({ shopper, requests, comparison, path } = await compareRoofAndSlab(server, shops, fields));
    [banyan, tamtam, coral] = requests;
  }
  beforeEach(() => start());

  const accept = (body) => shopper.post(`${path}/accept`, body);
  const acceptSplit = (fields) => accept({ parts: comparison.split.parts, ...fields });
  const part = (request, ...positions) => ({
    requestId: request.id,
    revision: 1,
    lineIds: idsAt(request, ...positions),
  });
  const states = async () => pluck((await shopper.get(path)).requests, 'state');
  const edit = (...edits) => shopper.post(`${path}/row-edits`, { edits });
  const chosenInList = async () => (await shopper.get('/comparisons')).items[0].chosenRequestIds;

  it('has the split of the worked example, and makes its orders', async () => {
    assert.deepEqual(pluck(comparison.offers, 'totalVt'), [232_200, 235_279, 207_600]);
    assert.deepEqual(comparison.split, {
      totalVt: 224_641,
      savingVt: 7559,
      parts: [
        { ...part(tamtam, 0, 3), totalVt: 115_000 },
        { ...part(banyan, 1, 2), totalVt: 109_641 },
      ],
    });

    const chosen = await acceptSplit({ orderNumber: 'LPO 7' });
    assert.deepEqual(pluck(chosen.requests, 'order'), [
      { lineIds: idsAt(banyan, 1, 2), totalVt: 109_641 },
      { lineIds: idsAt(tamtam, 0, 3), totalVt: 115_000 },
      null,
    ]);
    assert.deepEqual(pluck(chosen.requests, 'orderNumber'), ['LPO 7', 'LPO 7', '']);
    assert.deepEqual(await states(), ['accepted', 'accepted', 'declined']);
    assert.deepEqual(await chosenInList(), [banyan.id, tamtam.id]);
  });

  it('keeps the words of the list, and counts a line that comes too late as missing', async () => {
    const items = SLAB_ITEMS.with(3, { qty: 30, nameEn: '4x2 timber' });
    await start({ items, neededBy: server.clock.now().toISOString().slice(0, 10) });
    assert.deepEqual(pluck(comparison.rows, 'name'), pluck(items, 'nameEn'));
    assert.equal(comparison.verdict.code, 'only_complete');
    assert.equal((await shopper.patch(path, { name: 'Hall' })).neededBy, comparison.neededBy);
    assert.equal((await shopper.patch(path, { neededBy: null })).verdict.code, 'best');
  });

  it('orders exactly the lines that an offer’s total counts', async () => {
    await shops[0].reply(banyan, { extras: [{ name: 'Roller', unitPriceVt: 900 }] });
    const { offers } = await edit(
      { type: 'setDropped', lineId: banyan.lines[0].id, dropped: true },
      { type: 'setRefused', lineId: banyan.lines[2].id, refused: true },
    );
    const { totalVt } = offers.find(({ requestId }) => requestId === banyan.id);
    const chosen = await accept({ requestId: banyan.id, revision: 2 });
    assert.deepEqual(chosen.requests[0].order, { lineIds: idsAt(banyan, 1, 3), totalVt });
  });

  it('makes no order and sends no mail unless every part can be taken', async () => {
    await shops[2].reply(coral, { allowsPart: false });
    const refusals = [
      [{ ...part(coral, 1), revision: 2 }, { code: 'part_not_allowed' }],
      [part(coral, 1), { code: 'stale_revision' }],
      [{ ...part(banyan), lineIds: idsAt(tamtam, 1) }, { status: 400 }],
      [part(tamtam, 1), { status: 400 }],
      [part(banyan, 0, 1), { code: 'already_bought' }],
    ];
    for (const [second, refusal] of refusals) {
      await assert.rejects(accept({ parts: [part(tamtam, 0), second] }), refusal);
    }
    for (const body of [{}, { parts: [] }, { ...part(banyan, 1), parts: [part(tamtam, 0)] }]) {
      await assert.rejects(accept(body), { status: 400 });
    }
    assert.deepEqual(await states(), ['quoted', 'quoted', 'quoted']);
    assert.equal((await mailsAbout(server, shops[1].owner, tamtam)).length, 1);
  });

  it('tells no shop of the list or of the others, in a reply, a timeline or a mail', async () => {
    await acceptSplit();
    for (const [index, { owner }] of shops.entries()) {
      const own = pathOfRequest(requests[index]);
      const mails = await mailsAbout(server, owner, requests[index]);
      assert.equal(mails.length, 2);
      const seen = JSON.stringify([
        await owner.get(own),
        await owner.get(`${own}/timeline`),
        mails,
      ]);
      const others = requests.toSpliced(index, 1).flatMap((r) => [r.shop.name, r.reference]);
      const secrets = ['compar', 'split', 'chosen', 'Roof and slab', '224.?641', ...others];
      assert.doesNotMatch(seen, new RegExp(secrets.join('|'), 'i'));
      await assert.rejects(owner.get(`${own}/rivals`), { status: 404 });
    }
  });

  it('has no split until a rival’s own wording is paired', async () => {
    const sent = await requestQuote(
      shopper,
      shops[1],
      [{ name: 'Ciment 20 kg', qty: 80 }],
      DELIVERED,
    );
    await sendQuotation(shops[1], sent, { lines: [{ unitPriceVt: 500 }] });
    const requestIds = pluck([...requests, sent], 'id');
    const { split, nearMatches } = await shopper.patch(path, { requestIds });
    const [row, other] = [banyan, sent].map(({ lines: [{ id, name }] }) => ({ id, name }));
    assert.deepEqual([split, nearMatches], [null, [{ row, other }]]);

    const edits = [{ type: 'pair', lineId: row.id, otherLineId: other.id }];
    const paired = await shopper.post(`${path}/row-edits`, { edits });
    assert.equal(paired.split.totalVt, 224_641 - 48_000 + 80 * 500 + 4000);
  });

  it('splits plain requests by name, and keeps the day that they were needed by', async () => {
    const lines = SLAB_ITEMS.map(({ nameEn, qty }) => ({ name: nameEn, qty }));
    const neededBy = shopDate(server.clock.now(), DEFAULT_TIMEZONE);
    const requestIds = [];
    for (const [at, shop] of shops.entries()) {
      const sent = await requestQuote(shopper, shop, lines, { ...DELIVERED, neededBy });
      const prices = lines.map((_, row) => ({ unitPriceVt: row === at ? 100 : 5000 }));
      prices[2].readyInDays = at === 2 ? 3 : 0;
      await sendQuotation(shop, sent, { allowsPart: true, lines: prices });
      requestIds.push(sent.id);
    }
    const sellersIf = async (fields) => {
      const { split } = await shopper.post('/comparisons', { requestIds, ...fields });
      return new Set(pluck(split.parts, 'requestId'));
    };
    assert.deepEqual(await sellersIf({}), new Set(requestIds.slice(0, 2)));
    assert.deepEqual(await sellersIf({ neededBy: null }), new Set(requestIds));
  });

  it('counts a multi-buy in the split and in its order', async () => {
    await shops[1].reply(tamtam, { lines: [{}, { savingVt: 9200 }] });
    const { split } = await shopper.get(path);
    assert.deepEqual(pluck(split.parts, 'totalVt'), [185_000, 36_225]);
    const { requests: closed } = await accept({ parts: split.parts });
    assert.equal(closed.find(({ id }) => id === tamtam.id).order.totalVt, 185_000);
  });

  describe('accepted from a quotation', () => {
    const rivalsOf = (request) => shopper.get(`${pathOfRequest(request)}/rivals`);

    it('can close the rest', async () => {
      assert.deepEqual(await rivalsOf(coral), {
        comparisons: [{ id: comparison.id, name: 'Roof and slab' }],
        open: { quoted: 2, submitted: 0 },
        bought: [],
      });
      await decideOn(shopper, coral, 'accept', { closeOthers: true });
      assert.deepEqual(await states(), ['declined', 'declined', 'accepted']);
    });

    it('buys the other rows freely, but a row again only once that is confirmed', async () => {
      await decideOn(shopper, coral, 'accept', { lineIds: idsAt(coral, 0) });
      const bought = [
        { lineId: tamtam.lines[0].id, ...SLAB_ITEMS[0], nameFr: null, shopName: 'Coral Builders' },
      ];
      const refusal = { status: 409, code: 'already_bought', details: { bought } };
      assert.deepEqual((await rivalsOf(tamtam)).bought, bought);
      await assert.rejects(decideOn(shopper, tamtam, 'accept', { buyTwice: false }), refusal);
      await assert.rejects(acceptSplit(), refusal);
      await assert.rejects(accept(part(tamtam, 0)), refusal);
      await assert.rejects(decideOn(shopper, tamtam, 'accept', part(tamtam, 0)), refusal);

      await accept({ parts: [part(banyan, 1, 2)], closeOthers: false });
      const chosen = await accept({ parts: [part(tamtam, 0, 3)], buyTwice: true });
      assert.deepEqual([chosen.chosenRequestId, chosen.chosenRequestIds.length], [coral.id, 3]);
    });

    it('takes a second whole quotation from a call that cannot confirm', async () => {
      for (const request of [coral, tamtam]) await decideOn(shopper, request, 'accept');
      assert.deepEqual(await states(), ['quoted', 'accepted', 'accepted']);
    });

    it('stays chosen when another shop is asked afterwards', async () => {
      await decideOn(shopper, tamtam, 'accept', { closeOthers: true });
      const itemLineIds = pluck(comparison.rows, 'id');
      await askForSlab(shopper, [shops[2]], { comparisonId: comparison.id, itemLineIds });
      const asked = await shopper.get(path);
      assert.deepEqual([asked.requests.length, asked.chosenRequestId], [4, tamtam.id]);
    });

    it('is not the choice of a later list, which can be bought afresh', async () => {
      await decideOn(shopper, tamtam, 'accept', { closeOthers: true });
      const joins = { requestIds: [tamtam.id], itemLineIds: pluck(tamtam.lines, 'id') };
      const later = await askForSlab(shopper, [shops[2]], joins);
      assert.deepEqual(await chosenInList(), []);
      const quoted = await shops[2].reply(later.requests[0]);
      await decideOn(shopper, quoted, 'accept', { buyTwice: false });
      assert.deepEqual(await chosenInList(), [quoted.id]);
    });
  });

  describe('in a race', () => {
    const correct = () => shops[0].reply(banyan, { deliveryFeeVt: 9000 });
    const acceptCoral = () => decideOn(shopper, coral, 'accept', { buyTwice: false });

    it('makes neither order when a correction of the second beats the split', async () => {
      const [, lost] = await raceFor(server, banyan, [correct, acceptSplit]);
      assert.equal(lost.code, 'stale_revision');
      assert.deepEqual(await states(), ['quoted', 'quoted', 'quoted']);
    });

    it('makes both orders once, when the split is sent twice and beats a correction', async () => {
      const [won, ...lost] = await raceFor(server, banyan, [acceptSplit, correct, acceptSplit]);
      assert.deepEqual(pluck(lost, 'code'), ['wrong_state', 'wrong_state']);
      assert.deepEqual((await shopper.get(path)).requests, won.requests);
    });

    it('buys the list once, when the split meets a rival accepted on its own', async () => {
      const [, lost] = await raceFor(server, banyan, [acceptCoral, acceptSplit]);
      assert.equal(lost.code, 'already_bought');
      assert.deepEqual(await states(), ['quoted', 'quoted', 'accepted']);
    });
  });
});
