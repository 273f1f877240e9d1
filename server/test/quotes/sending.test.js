import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MAX_QUANTITY, MAX_REQUEST_LINES } from '@lukluk/domain/quotes/limits';
import { addDeal, addProduct, createShop, createUser } from '../../../test/support/factories.js';
import { lineFor, requestQuote } from '../../../test/support/quotes.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { REQUESTS_PER_SHOPPER } from '../../src/features/quotes/sending.js';

const DELIVERED = { deliveryMethod: 'business_delivery', deliveryAddress: 'Freswota 4' };

const deliveryFor = (feeVt) => [
  { method: 'collection', enabled: true },
  { method: 'business_delivery', enabled: true, feeVt, note: 'Port Vila only' },
];

const server = await startTestServer();
after(server.stop);

let shop, hammer, shopper;

async function openShop() {
  server.clock.stopAt('2027-01-08T00:00:00Z');
  shop = await createShop(server, { deliveryOptions: deliveryFor(500) });
  hammer = await addProduct(shop, { nameFr: 'Marteau' });
  shopper = await createUser(server);
}

const send = (lines, fields) => requestQuote(shopper, shop, lines, fields);
const edit = (product, changes) => shop.owner.patch(`${shop.path}/products/${product.id}`, changes);
const countRequests = async () => (await shopper.get('/quote-requests')).items.length;

describe('sending a request', () => {
  beforeEach(openShop);

  it('adds VAT to the goods and the delivery fee together', async () => {
    const request = await send([lineFor(hammer, 2)], DELIVERED);
    assert.equal(request.state, 'submitted');
    assert.match(request.reference, /^Q-\d{4,}$/);
    assert.equal(request.quotation, null);
    assert.equal(request.requestedTotalVt, 2875);
  });

  it('keeps its snapshot through later edits and deletions', async () => {
    const request = await send([lineFor(hammer, 2)], { ...DELIVERED, note: 'By Friday' });
    assert.equal(request.lines[0].nameFr, 'Marteau');
    assert.equal(request.shopper.phone, '+6785551234');

    await shop.owner.delete(`${shop.path}/products/${hammer.id}`);
    await shop.owner.patch(shop.path, { name: 'Renamed', vatRegistered: false });
    await shop.owner.put(`${shop.path}/delivery-options`, { items: deliveryFor(900) });
    await shopper.patch('/me', { name: 'Someone Else' });
    const later = await shopper.get(`/quote-requests/${request.id}`);
    assert.deepEqual({ ...later, contacts: request.contacts }, request);
  });

  it('needs the price that the shopper saw, where a product has one', async () => {
    const line = { productId: hammer.id, qty: 1 };
    await assert.rejects(send([line]), { status: 400, message: /unitPriceVt/ });
    await assert.rejects(send([{ ...line, unitPriceVt: null }]), { code: 'request_changed' });
  });

  it('takes an item by name, unpriced', async () => {
    const { lines, requestedTotalVt } = await send([lineFor(hammer), { name: 'Nails', qty: 3 }]);
    assert.deepEqual(
      [lines[1].name, lines[1].productId, lines[1].unitPriceVt],
      ['Nails', null, null],
    );
    assert.equal(requestedTotalVt, 1150);
  });

  it('takes more than is in stock, past 2^31 VT, and leaves the stock alone', async () => {
    const truck = await addProduct(shop, { priceVt: 9_000_000, stock: 1 });
    assert.equal((await send([lineFor(truck, 1000)])).requestedTotalVt, 10_350_000_000);
    assert.equal((await server.guest.get(`/products/${truck.id}`)).stock, 1);
  });

  it('keeps the deal price, and says once the deal has ended', async () => {
    const endsAt = '2027-01-10T13:00:00Z';
    const deal = await addDeal(shop, { percentOff: 20, productIds: [hammer.id], endsAt });
    const request = await send([{ ...lineFor(hammer), unitPriceVt: 800 }]);
    const [line] = request.lines;
    assert.deepEqual([line.dealId, line.regularPriceVt, line.dealEnded], [deal.id, 1000, false]);

    server.clock.stopAt(endsAt);
    const later = await shop.owner.get(`/quote-requests/${request.id}`);
    assert.deepEqual(later.lines, [{ ...line, dealEnded: true }]);
  });

  it('needs a name and a phone number', async () => {
    shopper = await createUser(server, { phone: '' });
    await assert.rejects(send([lineFor(hammer)]), { status: 400, code: 'contact_required' });
  });

  it('needs an address for a delivery, and keeps none for collection', async () => {
    await assert.rejects(send([lineFor(hammer)], { ...DELIVERED, deliveryAddress: ' ' }), {
      status: 400,
      message: /deliveryAddress/,
    });
    assert.equal((await send([lineFor(hammer)], { deliveryAddress: 'Home' })).deliveryAddress, '');
  });
});

describe('the recheck on sending', () => {
  beforeEach(openShop);

  it('names every changed line, and creates nothing', async () => {
    const [soldOut, hidden, same] = await Promise.all([1, 2, 3].map(() => addProduct(shop)));
    const foreign = await addProduct(await createShop(server));
    await edit(hammer, { priceVt: 1100 });
    await edit(soldOut, { stock: 0 });
    await edit(hidden, { visible: false });

    const lines = [hammer, soldOut, hidden, same, foreign].map((product) => lineFor(product));
    await assert.rejects(send(lines), {
      status: 409,
      code: 'request_changed',
      details: {
        changedLines: [
          { productId: hammer.id, reason: 'price_changed', unitPriceVt: 1100 },
          { productId: soldOut.id, reason: 'out_of_stock', unitPriceVt: 1000 },
          { productId: hidden.id, reason: 'unlisted', unitPriceVt: null },
          { productId: foreign.id, reason: 'unlisted', unitPriceVt: null },
        ],
      },
    });
    assert.equal(await countRequests(), 0);
  });

  it('refuses a deal price from the second that the deal ends', async () => {
    const endsAt = '2027-01-10T13:00:00Z';
    await addDeal(shop, { percentOff: 20, productIds: [hammer.id], endsAt });
    server.clock.stopAt(endsAt);
    await assert.rejects(send([{ ...lineFor(hammer), unitPriceVt: 800 }]), { status: 409 });
  });

  it('refuses a total that a new fee or VAT rate has moved', async () => {
    await shop.owner.put(`${shop.path}/delivery-options`, { items: deliveryFor(700) });
    await assert.rejects(send([lineFor(hammer, 2)], { ...DELIVERED, requestedTotalVt: 2875 }), {
      details: { changedLines: [], deliveryFeeVt: 700, totalVt: 3105 },
    });
    await shop.owner.patch(shop.path, { vatRate: 12.5 });
    await assert.rejects(send([lineFor(hammer, 2)], { requestedTotalVt: 2300 }), { status: 409 });
  });

  it('refuses a change of the VAT that an unchanged total includes', async () => {
    await shop.owner.patch(shop.path, { pricesIncludeVat: true });
    const sendAsSeen = () =>
      send([lineFor(hammer)], { requestedTotalVt: 1000, requestedVatVt: 130 });
    await sendAsSeen();
    await shop.owner.patch(shop.path, { vatRegistered: false });
    await assert.rejects(sendAsSeen(), { code: 'request_changed' });
  });

  it('refuses a delivery method that the shop does not offer', async () => {
    const fields = { ...DELIVERED, deliveryMethod: 'subcontractor' };
    await assert.rejects(send([lineFor(hammer)], fields), { code: 'delivery_not_offered' });
  });
});

describe('an Idempotency-Key', () => {
  beforeEach(openShop);
  const keyed = { idempotencyKey: 'one' };

  it('returns the first request, even once its price has moved', async () => {
    const first = await send([lineFor(hammer)], keyed);
    await edit(hammer, { priceVt: 1100, stock: 0 });
    assert.deepEqual(await send([lineFor(hammer)], keyed), first);
  });

  it('makes one request of many tries at once', async () => {
    const tries = await Promise.all(
      Array.from({ length: 8 }, () => send([lineFor(hammer)], keyed)),
    );
    assert.equal(new Set(tries.map(({ id }) => id)).size, 1);
    assert.equal(await countRequests(), 1);
  });

  it('is refused with other lines', async () => {
    const first = await send([lineFor(hammer)], keyed);
    await assert.rejects(send([lineFor(hammer, 2)], keyed), {
      status: 409,
      details: { requestId: first.id },
    });
  });

  it('belongs to one shopper', async () => {
    const mine = await send([lineFor(hammer)], keyed);
    const theirs = await requestQuote(await createUser(server), shop, [lineFor(hammer)], keyed);
    assert.notEqual(theirs.id, mine.id);
  });
});

describe('the limits of a request', () => {
  beforeEach(openShop);
  const named = (length) => Array.from({ length }, (_, index) => ({ name: `${index}`, qty: 1 }));

  it('keeps the longest request in order, and refuses one line more', async () => {
    const { lines } = await send(named(MAX_REQUEST_LINES));
    assert.ok(lines.every(({ name }, index) => name === `${index}`));
    await assert.rejects(send(named(MAX_REQUEST_LINES + 1)), { status: 400 });
  });

  it('refuses a subtotal too large to stay exact', async () => {
    const line = lineFor(await addProduct(shop, { priceVt: 1_000_000_000 }), MAX_QUANTITY);
    assert.equal((await send([line])).requestedTotalVt, 1_150_000_000_000_000);
    await assert.rejects(send([line, line]), { status: 400, code: 'total_too_large' });
  });

  it('slows one shopper down, and not their neighbour', async () => {
    const spend = () => server.rateLimits.spend(REQUESTS_PER_SHOPPER, shopper.user.id);
    await Promise.all(Array.from({ length: REQUESTS_PER_SHOPPER.times }, spend));
    await assert.rejects(send([lineFor(hammer)]), { status: 429 });
    await requestQuote(await createUser(server), shop, [lineFor(hammer)]);
  });
});
