import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { lineAt, nextMultiBuy, priceAt, priceUnderDeal } from '../src/deals/prices.js';
import { lineAmount } from '../src/money/pricing.js';

const ADDS_VAT = { vatRegistered: true, vatRate: 15, pricesIncludeVat: false };
const NOW = new Date('2027-01-08T00:00:00Z');
const END = '2027-01-10T13:00:00Z';

const deal = (terms) => ({
  percentOff: null,
  setPriceVt: null,
  endsAt: END,
  hasDiscount: Object.keys(terms).length > 0,
  ...terms,
});
const priceWith = (deals, now = NOW) => priceAt({ priceVt: 1000, deals }, ADDS_VAT, now);

describe('a deal price', () => {
  it('takes a percentage from the entered price, and then adds VAT', () => {
    const twentyOff = deal({ percentOff: 20 });
    assert.deepEqual(priceWith([twentyOff]), {
      deal: twentyOff,
      dealPriceVt: 800,
      unitPriceVt: 800,
      payableVt: 920,
      regularPayableVt: 1150,
      multiBuy: null,
      whileStocksLast: false,
    });
  });

  it('rounds the resulting price half up, not the discount', () => {
    assert.equal(priceUnderDeal(105, { percentOff: 10 }), 95);
    assert.equal(priceUnderDeal(106, { percentOff: 10 }), 95);
  });

  it('is the lowest of overlapping deals, which never stack', () => {
    const deals = [deal({ percentOff: 10 }), deal({ setPriceVt: 750 }), deal({ percentOff: 20 })];
    assert.equal(priceWith(deals).unitPriceVt, 750);
    assert.equal(priceWith(deals).deal, deals[1]);
  });

  it('is absent under an announcement or a set price that is no lower', () => {
    for (const terms of [{}, { setPriceVt: 1000 }, { setPriceVt: 1200 }]) {
      const { dealPriceVt, unitPriceVt } = priceWith([deal(terms)]);
      assert.deepEqual([dealPriceVt, unitPriceVt], [null, 1000]);
    }
  });

  it('earns a tag only where it is lower, or where the deal has no discount at all', () => {
    const isTagged = (terms) => priceWith([deal(terms)]).deal !== null;
    const tagged = [{}, { setPriceVt: 999 }, { bundle: { qty: 2, priceVt: 1999 } }];
    const plain = [
      { hasDiscount: true },
      { setPriceVt: 1000 },
      { bundle: { qty: 2, priceVt: 2000 } },
    ];
    assert.deepEqual([...tagged, ...plain].filter(isTagged), tagged);
  });

  it('can be nothing at all', () => {
    assert.equal(priceWith([deal({ setPriceVt: 0 })]).dealPriceVt, 0);
  });

  it('gives way to the next best at the instant of its end', () => {
    const deals = [deal({ percentOff: 50 }), deal({ percentOff: 10, endsAt: '2027-02-01T00:00Z' })];
    assert.equal(priceWith(deals, new Date(Date.parse(END) - 1)).unitPriceVt, 500);
    assert.equal(priceWith(deals, new Date(END)).unitPriceVt, 900);
  });

  it('is never raised by one more deal', () => {
    const anyAmount = fc.nat(1_000_000_000);
    const anyDeal = fc
      .oneof(
        fc.record({ percentOff: fc.integer({ min: 1, max: 90 }) }),
        fc.record({ setPriceVt: anyAmount }),
      )
      .map(deal);
    const holds = (priceVt, deals, another) => {
      const under = (some) => priceAt({ priceVt, deals: some }, ADDS_VAT, NOW).unitPriceVt;
      return under([...deals, another]) <= under(deals) && under(deals) <= priceVt;
    };
    fc.assert(fc.property(anyAmount, fc.array(anyDeal), anyDeal, holds), { seed: 5 });
  });
});

describe('a multi-buy', () => {
  const threeFor500 = deal({ bundle: { qty: 3, priceVt: 500 } });
  const sevenWith = (...deals) => lineAmount(lineAt({ priceVt: 200, deals }, 7, NOW));

  it('prices whole bundles where they are cheaper, and the rest at the best single price', () => {
    assert.equal(sevenWith(threeFor500), 1200);
    assert.equal(sevenWith(threeFor500, deal({ percentOff: 10 })), 1180);
    assert.equal(sevenWith(threeFor500, deal({ percentOff: 20 })), 1120);
  });

  it('gives way to one that makes the amount lower', () => {
    assert.equal(sevenWith(threeFor500, deal({ bundle: { qty: 7, priceVt: 1190 } })), 1190);
  });

  it('is shown with VAT, beside the price of one', () => {
    const { payableVt, multiBuy } = priceAt({ priceVt: 200, deals: [threeFor500] }, ADDS_VAT, NOW);
    assert.deepEqual([payableVt, multiBuy.payableVt, multiBuy.savingVt], [230, 575, 115]);
  });

  it('says how many would complete the nearest bundle', () => {
    const product = {
      priceVt: 200,
      deals: [threeFor500, deal({ bundle: { qty: 8, priceVt: 1200 } })],
    };
    const nextAfter = (qty) => nextMultiBuy(product, qty, NOW)?.qty;
    assert.deepEqual([1, 2, 7, 24].map(nextAfter), [3, 3, 8, undefined]);
  });

  it('leaves a price on request as it is', () => {
    const { unitPriceVt, bundle } = lineAt({ priceVt: null, deals: [threeFor500] }, 7, NOW);
    assert.deepEqual([unitPriceVt, bundle], [null, null]);
  });
});
