import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from '../src/accounts/contact.js';
import { normalizePhone } from '../src/accounts/phone.js';

test('numbers default to Vanuatu, however they are typed', () => {
  const spellings = ['5551234', '555 1234', '+678 555-1234', '(678) 555.1234', '00678 5551234'];
  for (const typed of spellings) assert.equal(normalizePhone(typed), '+6785551234', typed);
  assert.equal(normalizePhone('22345'), '+67822345');
  assert.equal(normalizePhone('+61 412 345 678'), '+61412345678');
});

test('a number in a range that is not known yet is taken if its length is possible', () => {
  assert.equal(normalizePhone('1234567'), '+6781234567');
});

test('what cannot be a number is refused', () => {
  for (const typed of ['123', '555123456789', 'call me']) {
    assert.throws(() => normalizePhone(typed), { status: 400 }, typed);
  }
});

test('a number is shown in a form that reads back the same', () => {
  const shown = {
    '+6785551234': '+678 555 1234',
    '+67822345': '+678 22345',
    '+61412345678': '+61412345678',
  };
  for (const [stored, written] of Object.entries(shown)) {
    assert.equal(formatPhone(stored), written);
    assert.equal(normalizePhone(written), stored);
  }
});
