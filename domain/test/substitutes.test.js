import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSubstitute, proposeCovers, proposeQty } from '../src/quotes/desk/substitutes.js';

const product = (name, productId = '2') => ({ productId, name });
const typed = (name) => ({ productId: null, name });
const paint = { ...product('Roof paint 20 L', '1'), qty: 2 };

test('anything but the requested product is a substitute', () => {
  assert.equal(isSubstitute(paint, paint), false);
  assert.equal(isSubstitute(product('Roof paint 20 L'), paint), true);
  assert.equal(isSubstitute(typed('Resene roof paint 20 L'), paint), true);
});

test('a product answers a line asked for by name, unless its size is another', () => {
  assert.equal(isSubstitute(product('Cement 40 kg'), typed('cement')), false);
  assert.equal(isSubstitute(product('Roofing sheet 3 m'), typed('roofing iron 10ft')), false);
  assert.equal(isSubstitute(product('Cement 25 kg'), typed('cement 40kg')), true);
  assert.equal(isSubstitute(typed('Lime'), typed('cement')), true);
});

test('another pack is proposed in the quantity that covers the line', () => {
  const tins = product('Roof paint 10 L');
  assert.equal(proposeQty(tins, paint), 4);
  assert.deepEqual(
    [1, 3, 4, 9].map((qty) => proposeCovers(tins, qty, paint)),
    [0, 1, 2, 2],
  );
  assert.equal(proposeQty(product('Roof paint 15 L'), paint), 3);
});

test('a pack may be told by its selling unit alone', () => {
  const screws = (unit, productId) => ({ ...product('Roofing screws 65 mm', productId), unit });
  const [small, large] = [screws('box of 25'), { ...screws('box of 100', '1'), qty: 2 }];
  assert.equal(proposeQty(small, large), 8);
  assert.equal(proposeCovers(small, 4, large), 1);
  assert.equal(isSubstitute(small, typed('roofing screws 65mm box of 100')), true);
});

test('where the sizes cannot be compared, the shop must say what is covered', () => {
  const sheets = { ...product('Roofing sheet 3 m', '1'), qty: 24 };
  const longer = product('Roofing sheet 6 m');
  assert.equal(proposeQty(longer, sheets), 24);
  assert.equal(proposeCovers(longer, 12, sheets), null);
  const rope = { ...product('Rope 12 mm', '1'), unit: 'metre', qty: 50 };
  assert.equal(proposeCovers({ ...product('Rope 12 mm'), unit: 'roll' }, 1, rope), null);
});
