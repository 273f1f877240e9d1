import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BY_NAME, LEFT_OUT, planAsk, toAskedShops } from '../src/comparisons/askPlans.js';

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
