import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createOperator, createShop, createUser } from '../../../test/support/factories.js';
import { mailTo } from '../../../test/support/mail.js';
import { decideOn, pathOfRequest, requestQuote } from '../../../test/support/quotes.js';
import { compareRoofAndSlab, createSlabShops } from '../../../test/support/roofAndSlab.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { eraseDeletedShops } from '../../src/features/businesses/deletion.js';
import { refuseBlockedRequests } from '../../src/features/quotes/blocking/blockSender.js';

const server = await startTestServer();
after(() => server.stop());
const operator = await createOperator(server);

const REFUSED = { status: 409, code: 'shop_suspended' };

/** The worked example, about the shop that has its best offer. */
async function bestOffer() {
  const shops = await createSlabShops(server);
  const { requests, ...compared } = await compareRoofAndSlab(server, shops);
  const suspend = (suspended) => operator.patch(`/operator/shops/${shops[1].id}`, { suspended });
  return { ...compared, shop: shops[1], request: requests[1], suspend };
}

test('nothing passes between a suspended shop and its shoppers until it is let back', async () => {
  const { shop, shopper, request, suspend } = await bestOffer();
  const path = pathOfRequest(request);
  await suspend(true);

  await assert.rejects(shop.reply(request, { discountPercent: 50 }), REFUSED);
  for (const side of [shop.owner, shopper])
    await assert.rejects(side.post(`${path}/messages`, { text: 'The deposit' }), REFUSED);
  await assert.rejects(decideOn(shopper, request, 'accept'), REFUSED);
  assert.equal((await shopper.get(path)).shopSuspended, true);
  assert.match(await mailTo(server, shopper), /suspended Tamtam Traders.*Do not pay/);

  await suspend(false);
  assert.match(await mailTo(server, shopper), /lifted the suspension of Tamtam Traders/);
  assert.equal((await decideOn(shopper, request, 'accept')).state, 'accepted');
});

test('its payment details are withheld until it is let back', async () => {
  const { shop, shopper, request, suspend } = await bestOffer();
  await shop.owner.patch(shop.path, { paymentDetails: 'NBV 0012345' });
  await shop.reply(request, { discountPercent: 5 });
  const shown = async () => (await shopper.get(pathOfRequest(request))).quotation.paymentDetails;

  await suspend(true);
  assert.equal(await shown(), '');
  await suspend(false);
  assert.equal(await shown(), 'NBV 0012345');
});

test('its offer is neither the best nor part of a split, and can be declined', async () => {
  const { shopper, request, path, comparison, suspend } = await bestOffer();
  assert.deepEqual(comparison.bestRequestIds, [request.id]);
  await suspend(true);

  const { bestRequestIds, offers, split } = await shopper.get(path);
  assert.ok(!bestRequestIds.includes(request.id));
  assert.equal(offers.find(({ requestId }) => requestId === request.id).standing, 'closed');
  const isIn = (purchase) => JSON.stringify(purchase).includes(`"requestId":"${request.id}"`);
  assert.deepEqual([isIn(comparison.split), isIn(split)], [true, false]);
  assert.equal((await decideOn(shopper, request, 'decline')).state, 'declined');
});

test('an order that it already has stays on record, and takes no mark', async () => {
  const { shop, shopper, request, path, suspend } = await bestOffer();
  await decideOn(shopper, request, 'accept');
  await suspend(true);

  await assert.rejects(shop.owner.post(`${pathOfRequest(request)}/ready`), REFUSED);
  const { chosenRequestId, bestRequestIds } = await shopper.get(path);
  assert.deepEqual([chosenRequestId, bestRequestIds], [request.id, [request.id]]);
});

test('deleting the shop brings back no payment details, and its shoppers are still warned', async () => {
  const { shop, shopper, request, suspend } = await bestOffer();
  await shop.owner.patch(shop.path, { paymentDetails: 'NBV 0012345' });
  await decideOn(shopper, await shop.reply(request, { discountPercent: 5 }), 'accept');
  await suspend(true);
  async function assertWarned() {
    const { quotation, shopSuspended } = await shopper.get(pathOfRequest(request));
    assert.deepEqual([quotation.paymentDetails, shopSuspended], ['', true]);
  }

  await shop.owner.delete(shop.path);
  await assertWarned();
  await eraseDeletedShops(server.db, new Date('2098-01-01T00:00:00Z'));
  await assertWarned();
});

test('a sender whom it blocks is refused once it is let back, and holds up no other shop’s', async () => {
  const [shop, shopper] = [await createShop(server), await createUser(server)];
  const suspend = (suspended) => operator.patch(`/operator/shops/${shop.id}`, { suspended });
  const path = pathOfRequest(await requestQuote(shopper, shop, [{ name: 'Sand', qty: 1 }]));
  async function stateAfterChore() {
    await refuseBlockedRequests(server.services, server.clock.now());
    return (await shopper.get(path)).state;
  }

  await suspend(true);
  await shop.owner.post(`${path}/block`);
  assert.equal(await stateAfterChore(), 'submitted');
  await suspend(false);
  assert.equal(await stateAfterChore(), 'quoted');
});
