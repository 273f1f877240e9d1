import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { BY_NAME, LEFT_OUT, planAsk, toAskedShops } from '../src/comparisons/askPlans.js';
import { likeness, readNames } from '../src/matching/likeness.js';

const compare = (...names) => likeness(...names.map((nameEn) => readNames({ nameEn })));

const EXAMPLES = {
  sure: [
    ['Oil 1 L', 'OIL 1000ML'],
    ['Rice 2.5 kg', 'Riz 2,5kg'],
    ['Tank 5000 L', 'Tank 5,000 litres'],
    ['Timber 100×50', 'Timber 50 x 100mm'],
    ['Pipe 1 1/2"', 'Pipe 1½ inch'],
    ['Paint brush 50 mm', 'Paintbrush 5cm'],
  ],
  likely: [
    ['Rice 1 kg', 'Rice flour 1 kg'],
    ['White paint 4 L', 'Green paint 4 L'],
  ],
  possible: [
    ['Cement 40 kg', 'Cement'],
    ['Cement', 'Cement 40 kg'],
    ['Beer 330 ml', 'Beer 24 x 330 ml'],
  ],
  other_size: [
    ['Cement 20 kg', 'Cement 40 kg'],
    ['Paint 4 L', 'Paint 4 kg'],
    ['Pipe 1/2"', 'Pipe 1 1/2"'],
    ['Paper A4', 'Paper A3'],
    ['Battery AA', 'Battery AAA'],
    ['Gloves XL', 'Gloves M'],
    ['Gloves large', 'Gloves small'],
    ['Gloves large', 'Gloves extra large'],
    ['Water .5 L', 'Water 5 L'],
  ],
};

for (const [fit, pairs] of Object.entries(EXAMPLES)) {
  for (const [wanted, offered] of pairs) {
    test(`${offered} for ${wanted}: ${fit}`, () => assert.equal(compare(wanted, offered).fit, fit));
  }
}

test('a size alone makes no match', () => {
  assert.equal(compare('Rice 25 kg', 'Cement 25 kg'), undefined);
});

test('no text breaks the matcher, and names with different amounts are never a close fit', () => {
  const text = fc.string({ unit: 'grapheme' });
  const amounts = fc.uniqueArray(fc.integer({ min: 1, max: 999 }), { minLength: 2, maxLength: 2 });
  const unit = fc.constantFrom(' kg', 'mm', ' L', '"', ' pack', '');
  const property = fc.property(text, amounts, unit, (noise, numbers, spelling) => {
    const found = compare(...numbers.map((number) => `Rope ${number}${spelling}, ${noise}`));
    assert.equal(found.fit, 'other_size');
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a plan takes sure matches, asks for the rest by name, and follows the picks', () => {
  const shop = {
    id: '7',
    vatRegistered: true,
    vatRate: 15,
    pricesIncludeVat: false,
    deliveryOptions: [
      { method: 'collection', enabled: true, feeVt: 0 },
      { method: 'subcontractor', enabled: true, feeVt: 400 },
    ],
  };
  const fits = ['sure', 'likely', 'other_size', 'sure', 'sure'];
  const matches = fits.map((fit, item) => [{ productId: `${item + 1}`, unitPriceVt: 100, fit }]);
  const items = fits.map(() => ({ nameEn: 'Rice', nameFr: 'Riz', qty: 2, lineId: null }));
  const list = { items, deliveryMethod: 'business_delivery' };
  const picks = { 2: { choice: '3', qty: 4 }, 3: { choice: LEFT_OUT }, 4: { choice: BY_NAME } };

  const plan = planAsk({ shop, matches }, list, { picks });
  const [ask] = toAskedShops(list, [plan], { language: 'fr' }).asks;
  assert.deepEqual(ask.request.lines, [
    { productId: '1', unitPriceVt: 100, qty: 2 },
    { name: 'Riz', qty: 2 },
    { productId: '3', unitPriceVt: 100, qty: 4 },
    { name: 'Riz', qty: 2 },
  ]);
  assert.deepEqual(ask.matches.slice(2), [
    { item: 2, sameAmount: true },
    { item: 4, sameAmount: false },
  ]);
  assert.deepEqual([ask.request.deliveryMethod, plan.totalVt], ['subcontractor', 1150]);
});
