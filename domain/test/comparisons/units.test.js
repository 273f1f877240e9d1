import assert from 'node:assert/strict';
import { test } from 'node:test';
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

test('a unit that adds no size keeps namesakes in one row', () => {
  const name = 'Roofing screws, box of 25';
  const units = ['box of 25', 'each', null];
  const requests = units.map((unit, index) => screws(index + 1, unit, 1500, name));
  assert.deepEqual(pluck(compare(requests).rows, 'name'), [name]);
});
