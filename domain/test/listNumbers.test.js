import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { numberReader, priceReader } from '../src/imports/numbers.js';

const readAll = (reader, column) => column.map(reader(column)).map((n) => n.fault ?? n.value);

describe('a column of prices', () => {
  const DOUBT = 'ambiguous_number';
  const COLUMNS = {
    '1,250 | 1 250 VT | VUV 1250.00 | １２５０ | 1’250': [1250, 1250, 1250, 1250, 1250],
    '417.39 | 1437.5 | .5 | 1,437.49 | 6.00E+02': [417, 1438, 1, 1437, 600],
    '1.250 | 900': [DOUBT, 900],
    '1.250 | 2.400,50': [1250, 2401],
    '1.250 | 1.250.000': [1250, 1_250_000],
    '950 | 1.250 | 2.400 | 12.500': [950, 1250, 2400, 12_500],
    '417.375 | 112.35': [417, 112],
    '890.000 | 190.000 | 5400.000': [890, 190, 5400],
    '1.250 | 2.400 | 12.5': [DOUBT, DOUBT, 13],
    '1.250 | 12.50 | 12,50 | 1,250': [DOUBT, 13, 13, 1250],
    '417,375 | 112,35 | 1 437,5': [417, 112, 1438],
    '1,250 | 12,50': [DOUBT, 13],
    '-5 | (5) | $12 | 1.25E+06 | #N/A': ['negative', 'negative', ...Array(3).fill('not_a_number')],
    [`99999999999 | ${'9'.repeat(30)}`]: ['too_big', 'too_big'],
  };
  for (const [column, prices] of Object.entries(COLUMNS)) {
    it(column, () => assert.deepEqual(readAll(priceReader, column.split(' | ')), prices));
  }

  it('leaves no doubt about the number that a workbook holds', () => {
    assert.deepEqual(priceReader([])(417.375), { value: 417, isRounded: true });
  });
});

it('reads counts with their sign and decimals', () => {
  const column = ['-2', '12.5', '12.000', '(3)', '4-'];
  assert.deepEqual(readAll(numberReader, column), [-2, 12.5, 12, -3, -4]);
});
