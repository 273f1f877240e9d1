import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bindUnits } from '../src/text/units.js';

test('a number is bound to its unit, and to no other word', () => {
  assert.equal(bindUnits('Clamp 150 mm, 2 L'), 'Clamp 150\u00a0mm, 2\u00a0L');
  assert.equal(bindUnits('3 mèches, 2 ladders'), '3 mèches, 2 ladders');
});
