import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareKeys, sortKeyOf } from '../src/text/sortKey.js';

test('numbers in names go by their value', () => {
  const sizes = [
    '3/8"',
    '1/2"',
    '0,750 L',
    '1"',
    '1 1/4"',
    '1½"',
    '2m',
    '2.25',
    '2,5',
    '8',
    '020',
    '100',
    '1 000 L',
    '2,500',
  ];
  const names = [
    'Pipe',
    ...sizes.map((size) => `Pipe ${size}`),
    'Pipe M8x100',
    'pipe M10x20',
    'Pipe M10x100',
  ];
  assert.deepEqual(
    names.toReversed().sort((a, b) => compareKeys(sortKeyOf(a), sortKeyOf(b))),
    names,
  );
});
