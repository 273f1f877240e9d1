import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bindUnits, keepTogether } from '../src/text/units.js';

test('a number is bound to its unit, and to no other word', () => {
  assert.equal(bindUnits('Clamp 150 mm, 2 L'), 'Clamp 150\u00a0mm, 2\u00a0L');
  assert.equal(bindUnits('3 mèches, 2 ladders'), '3 mèches, 2 ladders');
});

test('no line begins with a French colon or exclamation mark', () => {
  assert.equal(keepTogether('Saison : 20 % !'), 'Saison\u00a0: 20\u00a0%\u00a0!');
});
