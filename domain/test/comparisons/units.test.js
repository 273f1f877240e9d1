import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pairingOf } from '../../src/comparisons/packs.js';
import { compare, offer, pluck } from './offers.js';

function screws(number, unit, priceVt, name = 'Roofing screws 25 mm') {
  const request = offer(number, [[name, 2, priceVt, { unit }]]);
  return { ...request, lines: [{ ...request.lines[0], unit }] };
}

test('a box of 25 is not taken for a box of 100 with the same name', () => {
  const requests = [screws(1, 'box of 100', 4000), screws(2, 'BX of 25', 1500)];
  assert.deepEqual(pluck(compare(requests).rows, 'name'), [
    'Roofing screws 25 mm, box of 100',
    'Roofing screws 25 mm, box of 25',
  ]);
  const [{ cells }] = compare(requests, { type: 'pair', lineId: '100', otherLineId: '200' }).rows;
  assert.deepEqual(pluck(cells, 'supply').sort(), ['full', 'short']);
  assert.deepEqual(pluck(cells, 'wantedQty').sort(), [2, 8]);
});

test('pairing asks how many only where sizes cannot be compared, however unlike the words', () => {
  function needsQty(...names) {
    const { rows } = compare(names.map((name, at) => offer(at + 1, [[name, 2, 1000]])));
    return pairingOf(...rows).needsQty;
  }
  assert.equal(needsQty('Roofing sheet 3 m', 'Roofing sheet 2.4 m'), true);
  assert.equal(needsQty('Roof paint 20 L', 'Sealing membrane 12 kg'), true);
  assert.equal(needsQty('Roof paint 20 L', 'Sealing membrane 10 L'), false);
  assert.equal(needsQty('Roof paint 20 L', 'Sealing membrane'), false);
});

test('a unit that adds no size keeps namesakes in one row', () => {
  const name = 'Roofing screws, box of 25';
  const units = ['box of 25', 'each', null];
  const requests = units.map((unit, index) => screws(index + 1, unit, 1500, name));
  assert.deepEqual(pluck(compare(requests).rows, 'name'), [name]);
});
