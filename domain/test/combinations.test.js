import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readValues, withValue } from '../src/catalog/variants/combinations.js';

it('reads an option’s values, and keeps a decimal comma', () => {
  assert.deepEqual(readValues(' S,M , L;'), ['S', 'M', 'L']);
  assert.deepEqual(readValues('8,9,10'), ['8', '9', '10']);
  assert.deepEqual(readValues('0,5 L, 2,5 L,4 L'), ['0,5 L', '2,5 L', '4 L']);
});

it('makes each combination of the values once', () => {
  const makeLike = ({ priceVt }, optionValues) => ({ priceVt, optionValues });
  const add = (variants, at, values) =>
    values.reduce((made, value) => withValue(made, at, value, makeLike), variants);
  const [small, large] = add([{ id: 1, priceVt: 900, optionValues: ['', ''] }], 0, ['1 L', '4 L']);
  assert.deepEqual(add([small, { ...large, priceVt: 3000 }], 1, ['Red', 'Blue', 'red']), [
    { id: 1, priceVt: 900, optionValues: ['1 L', 'Red'] },
    { priceVt: 3000, optionValues: ['4 L', 'Red'] },
    { priceVt: 900, optionValues: ['1 L', 'Blue'] },
    { priceVt: 3000, optionValues: ['4 L', 'Blue'] },
  ]);
});
