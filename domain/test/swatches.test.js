import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HUES, nearestHue, SHADES, swatchOf } from '../src/branding/swatches.js';
import { readColor } from '../src/businesses/schemas.js';

test('choosing a shade keeps its hue chosen', () => {
  for (const hue of HUES) {
    for (const shade of SHADES) assert.equal(nearestHue(swatchOf(hue, shade)), hue);
  }
});

test('a typed colour finds its hue, across the join of the colour wheel too', () => {
  assert.deepEqual(['#ff0011', '#1d4fb8', '#ffffff'].map(nearestHue), ['red', 'blue', 'grey']);
});

test('a colour is read as people paste it', () => {
  assert.deepEqual([' #1d4fb8 ', '1d4fb8', '#fc0'].map(readColor), [
    '#1d4fb8',
    '#1d4fb8',
    '#ffcc00',
  ]);
  for (const typed of ['', '#1d4f', 'blue', '#1d4fb8;']) assert.equal(readColor(typed), undefined);
});
