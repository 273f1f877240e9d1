import assert from 'node:assert/strict';
import { test } from 'node:test';
import { impersonalSearch } from '../src/figures/activity.js';

test('a search for a product is kept, in one spelling', () => {
  assert.equal(impersonalSearch('  Chain   SAW '), 'chain saw');
  for (const text of ['tank 5000 l', 'ply 2400x1200', 'street light', 'tôle 3 m', '酱油']) {
    assert.equal(impersonalSearch(text), text);
  }
});

test('a phone number, an address or a message is dropped', () => {
  const personal = [
    '22345',
    'mere 555 1234',
    'tel +678 55-51-234',
    'ph ５５５１２３４',
    'mere@example',
    'mere at gmail',
    'www.example.vu',
    '12 Wharf Road',
    'PO Box 12',
    'rue Higginson',
    'Mele village',
    'please bring it to my mother on Friday',
  ];
  assert.deepEqual(personal.filter(impersonalSearch), []);
});
