import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold, wordsOf } from '../src/text/fold.js';

test('folding removes capitals, accents and ligatures', () => {
  assert.equal(fold('BŒUF Séché, ﬁlet Ø12 Straße™'), 'boeuf seche, filet o12 strasse');
});

test('numbers part from their units and keep their decimals', () => {
  assert.deepEqual(wordsOf('Riz 2,5kg (x12).'), ['riz', '2.5', 'kg', 'x', '12']);
  assert.deepEqual(wordsOf('酱油 500ml'), ['酱油', '500', 'ml']);
  assert.deepEqual(wordsOf(' & '), []);
});
