import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  emptyGroup,
  withoutSent,
  withProduct,
  withProductFacts,
  withShop,
  withDetails,
} from '../src/cart/groups.js';
import { goodsLeftBy, withGuestCart } from '../src/cart/handover.js';
import { flagOf, reviewGroup } from '../src/cart/review.js';
import { payableWhenAdded } from '../src/cart/terms.js';
import { newRequest } from '../src/quotes/inputs.js';
import { buildRequest } from '../src/quotes/requests.js';

const NOW = new Date('2027-01-08T00:00:00Z');
const DEAL_END = new Date('2027-01-10T13:00:00Z');

const COLLECTION = { method: 'collection', enabled: true, feeVt: 0, note: '' };
const DELIVERY = { method: 'business_delivery', enabled: true, feeVt: 500, note: '' };
const DELIVERED = { deliveryMethod: DELIVERY.method, deliveryAddress: 'Freswota 4' };

const banyan = {
  id: '1',
  slug: 'banyan',
  name: 'Banyan Hardware',
  tagline: '',
  town: '',
  address: '',
  phone: '',
  logoUrl: null,
  themeColor: '#1d4fb8',
  accentColor: null,
  timezone: 'Pacific/Efate',
  hours: [],
  vatRegistered: true,
  vatRate: 15,
  pricesIncludeVat: false,
  deliveryOptions: [COLLECTION, DELIVERY],
};

const product = (id, fields) => ({
  id,
  businessId: banyan.id,
  shop: banyan,
  priceVt: 1000,
  stock: 5,
  imageUrls: [],
  deals: [],
  ...fields,
});

const dealOf = (percentOff) => ({ id: '7', percentOff, endsAt: DEAL_END.toISOString() });

const groupOf = (products, qty = 2) =>
  products.reduce((group, each) => withProduct(group, each, qty, NOW), emptyGroup(banyan));

const totalsOf = (group) => {
  const { subtotalVt, vatVt, totalVt } = reviewGroup(group, NOW).totals;
  return [subtotalVt, vatVt, totalVt];
};

describe('a cart group', () => {
  const hammer = product('1');

  it('adds a product that it already holds to the same line', () => {
    assert.deepEqual(
      groupOf([hammer, product('2'), hammer]).lines.map(({ qty }) => qty),
      [4, 2],
    );
  });

  it("counts the delivery fee in the shop's VAT mode", () => {
    assert.deepEqual(totalsOf(groupOf([hammer])), [2000, 300, 2300]);
    assert.deepEqual(totalsOf({ ...groupOf([hammer]), ...DELIVERED }), [2500, 375, 2875]);
    const inclusive = product('1', { priceVt: 1150, shop: { ...banyan, pricesIncludeVat: true } });
    assert.deepEqual(totalsOf({ ...groupOf([inclusive]), ...DELIVERED }), [2800, 365, 2800]);
  });

  it('is blocked until it has a delivery method, and an address where one is needed', () => {
    const blockWith = (details) => reviewGroup({ ...groupOf([hammer], 99), ...details }, NOW).block;
    assert.equal(blockWith({}), 'no_delivery');
    assert.equal(blockWith({ deliveryMethod: 'subcontractor' }), 'no_delivery');
    assert.equal(blockWith({ ...DELIVERED, deliveryAddress: ' ' }), 'no_address');
    assert.equal(blockWith(DELIVERED), null);
    assert.equal(blockWith({ shop: { ...banyan, deliveryOptions: [COLLECTION] } }), null);
  });

  it('flags what the catalog has changed, and leaves the lines that it said nothing of', () => {
    const facts = { 1: { priceVt: 1100 }, 2: { stock: 0 }, 3: { isGone: true } };
    const group = withProductFacts(
      groupOf(['1', '2', '3', '4'].map((id) => product(id))),
      new Map(Object.entries(facts)),
    );
    assert.deepEqual(
      group.lines.map((line) => flagOf(line, NOW)),
      ['price_changed', 'out_of_stock', 'unlisted', null],
    );
    assert.equal(reviewGroup({ ...group, ...DELIVERED }, NOW).block, 'unavailable_lines');
  });

  it("shows a deal's saving, and loses the deal at its end with no word from the server", () => {
    const group = groupOf([product('1', { deals: [dealOf(20)] })]);
    assert.equal(reviewGroup(group, NOW).savingVt, 460);
    assert.equal(flagOf(group.lines[0], NOW), null);
    assert.equal(reviewGroup(group, DEAL_END).totals.totalVt, 2300);
    assert.equal(flagOf(group.lines[0], DEAL_END), 'deal_ended');
  });

  it('flags new VAT and fees by what is paid, whichever way the entered price moved', () => {
    const inclusive = { ...banyan, pricesIncludeVat: true };
    const added = withProduct(
      emptyGroup(inclusive),
      product('1', { priceVt: 1150, shop: inclusive }),
      1,
      NOW,
    );
    const today = { ...banyan, deliveryOptions: [COLLECTION, { ...DELIVERY, feeVt: 480 }] };
    const reopenedAt = (priceVt) =>
      withProductFacts(
        withShop(withDetails(added, DELIVERED), today),
        new Map([['1', { priceVt, shop: today }]]),
      );

    assert.equal(flagOf(reopenedAt(1000).lines[0], NOW), null);
    assert.equal(flagOf(reopenedAt(1150).lines[0], NOW), 'price_changed');
    assert.equal(payableWhenAdded(reopenedAt(1100).lines[0]), 1150);
    assert.deepEqual(reviewGroup(reopenedAt(1100), NOW).changes, [
      { flag: 'vat_changed' },
      { flag: 'fee_changed', before: 500, after: 552 },
    ]);
    assert.equal(reviewGroup(withDetails(reopenedAt(1100), DELIVERED), NOW).changes.length, 1);
  });

  it('keeps what was added while its request was on the way', () => {
    const { request } = reviewGroup(groupOf([hammer, product('2')]), NOW);
    const { lines } = withoutSent(groupOf([hammer, product('2'), hammer]), request.lines);
    assert.deepEqual(
      lines.map(({ productId, qty }) => [productId, qty]),
      [['1', 2]],
    );
  });

  it('sends a product whose price is on request as an unpriced line', () => {
    const products = [product('1', { priceVt: null })];
    const [{ shop }] = products;
    const lines = [{ productId: '1', qty: 2 }];
    const asked = newRequest.parse({ businessId: shop.id, ...DELIVERED, lines });
    const shopper = { name: 'Mere Kalo', email: null, phone: '+6785551234' };
    const [line] = buildRequest(asked, { shopper, shop, products, now: NOW }).lines;
    assert.deepEqual([line.productId, line.unitPriceVt], ['1', null]);
  });

  it('shows the total that the server stores', () => {
    const vatSetups = fc.record({
      vatRegistered: fc.boolean(),
      vatRate: fc.nat(10_000).map((hundredths) => hundredths / 100),
      pricesIncludeVat: fc.boolean(),
    });
    const prices = fc.array(fc.tuple(fc.nat(5_000_000), fc.integer({ min: 1, max: 90 })), {
      minLength: 1,
    });
    const agrees = fc.property(vatSetups, prices, (vatSetup, entries) => {
      const shop = { ...banyan, ...vatSetup };
      const products = entries.map(([priceVt, percentOff], index) =>
        product(`${index + 1}`, { shop, priceVt, deals: [dealOf(percentOff)] }),
      );
      const { request, totals } = reviewGroup({ ...groupOf(products, 7), ...DELIVERED }, NOW);
      const shopper = { name: 'Mere Kalo', email: 'mere@example.com', phone: '+6785551234' };
      const stored = buildRequest(newRequest.parse(request), { shopper, shop, products, now: NOW });
      assert.equal(stored.requestedTotalVt, totals.totalVt);
    });
    fc.assert(agrees, { seed: 678 });
  });
});

describe('a cart on signing in', () => {
  const DETAILS = { ...DELIVERED, note: 'Blue gate', attempt: { key: 'first try' } };
  const EMPTY = { groups: [] };

  /** `quantities` is by product id. */
  const added = (group, quantities) =>
    Object.entries(quantities).reduce(
      (sofar, [id, qty]) => withProduct(sofar, product(id), qty, NOW),
      group,
    );
  const cartOf = (quantities, details) => ({
    groups: [added({ ...emptyGroup(banyan), ...details }, quantities)],
  });
  const meres = cartOf({ 1: 2, 2: 5 }, DETAILS);
  const left = goodsLeftBy(meres, 'mere');

  it('takes the guest’s quantities and details, and keeps its own attempt', () => {
    assert.deepEqual(
      withGuestCart(meres, cartOf({ 2: 3, 3: 1 }, { note: 'By Friday' }), 'mere'),
      cartOf({ 1: 2, 2: 3, 3: 1 }, { ...DETAILS, note: 'By Friday' }),
    );
  });

  it('is whole again for the user whose session ended, and empty for anyone else', () => {
    assert.doesNotMatch(JSON.stringify(left), /Freswota|Blue gate|first try/);
    assert.deepEqual(withGuestCart(meres, left, 'mere'), meres);
    assert.deepEqual(withGuestCart(EMPTY, left, 'noel'), EMPTY);
  });

  it('keeps what was changed in between', () => {
    const changed = { ...left, groups: cartOf({ 2: 5, 3: 1 }).groups };
    assert.deepEqual(withGuestCart(meres, changed, 'mere'), cartOf({ 2: 5, 3: 1 }, DETAILS));
    assert.deepEqual(withGuestCart(EMPTY, changed, 'noel'), cartOf({ 3: 1 }));
  });
});
