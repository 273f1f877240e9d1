import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { withVat } from '@lukluk/domain/money/vat';
import fc from 'fast-check';

const excluded = { vatRegistered: true, vatRate: 15, pricesIncludeVat: false };
const included = { ...excluded, pricesIncludeVat: true };
const line = (qty, unitPriceVt) => ({ qty, unitPriceVt });

function vatAndTotal(lines, vatSetup, deliveryFeeVt) {
  const { vatVt, totalVt } = documentTotals({ lines, deliveryFeeVt }, vatSetup);
  return [vatVt, totalVt];
}

describe('document totals', () => {
  it('adds VAT to prices that exclude it', () => {
    assert.deepEqual(vatAndTotal([line(2, 1000)], excluded), [300, 2300]);
  });

  it('rounds VAT once a document, half up', () => {
    assert.deepEqual(vatAndTotal([line(1, 110), line(1, 110), line(1, 110)], excluded), [50, 380]);
    assert.deepEqual(vatAndTotal([line(1, 110)], excluded), [17, 127]);
  });

  it("taxes the delivery fee in the shop's VAT mode", () => {
    assert.deepEqual(vatAndTotal([line(1, 2000)], excluded, 500), [375, 2875]);
    assert.deepEqual(vatAndTotal([line(1, 2300)], included, 500), [365, 2800]);
  });

  it('adds nothing for a shop that is not registered', () => {
    const unregistered = { ...excluded, vatRegistered: false };
    assert.deepEqual(vatAndTotal([line(2, 1000)], unregistered, 500), [0, 2500]);
  });

  it('counts unavailable and unpriced lines for nothing', () => {
    const lines = [line(1, 1000), { ...line(5, 900), available: false }, line(3, null)];
    assert.deepEqual(vatAndTotal(lines, excluded), [150, 1150]);
    assert.equal(documentTotals({ lines }, excluded).unpricedCount, 1);
  });

  it("takes off a line's saving, but never below nothing", () => {
    const lines = [
      { ...line(7, 200), savingVt: 200 },
      { ...line(1, 100), savingVt: 500 },
    ];
    assert.equal(documentTotals({ lines }, excluded).goodsVt, 1200);
  });

  it('rounds the discount once, half up, and spares the delivery', () => {
    const lines = [line(1, 105), line(1, 105), line(1, 105)];
    assert.deepEqual(documentTotals({ lines, discountPercent: 10, deliveryFeeVt: 500 }, excluded), {
      goodsVt: 315,
      discountVt: 32,
      deliveryFeeVt: 500,
      subtotalVt: 783,
      vatVt: 117,
      totalVt: 900,
      unpricedCount: 0,
    });
  });

  it('is exact for a rate with two decimals, where floating point rounds down', () => {
    assert.deepEqual(vatAndTotal([line(1, 1000)], { ...excluded, vatRate: 16.15 }), [162, 1162]);
  });

  it('is exact far past 2^31', () => {
    assert.deepEqual(
      vatAndTotal([line(999_999, 999_999_999)], excluded),
      [149_999_849_850_000, 1_149_998_848_850_001],
    );
  });

  it('finds in a total the VAT that was added to it, within one Vatu', () => {
    const rates = fc.integer({ min: 0, max: 10_000 }).map((hundredths) => hundredths / 100);
    const property = fc.property(fc.nat(1e9), rates, (priceVt, vatRate) => {
      const [added, totalVt] = vatAndTotal([line(1, priceVt)], { ...excluded, vatRate });
      const [found] = vatAndTotal([line(1, totalVt)], { ...included, vatRate });
      assert.ok(Math.abs(found - added) <= 1);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('payable prices', () => {
  it('puts 1 100 incl. VAT below 1 000 excl. VAT', () => {
    assert.deepEqual([withVat(1100, included), withVat(1000, excluded)], [1100, 1150]);
  });

  it('are written with no-break spaces', () => {
    assert.deepEqual(
      [0, 999, 1250, 12_345_678].map(formatVatu),
      ['0 VT', '999 VT', '1 250 VT', '12 345 678 VT'].map((text) => text.replaceAll(' ', '\u00a0')),
    );
  });
});
