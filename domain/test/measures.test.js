import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unitPriceText } from '../src/matching/wording.js';
import { compareMeasures, keysOf, keysToFind } from '../src/names/compareMeasures.js';
import { packsCovered, packsNeeded } from '../src/names/comparePacks.js';
import { unitsIn } from '../src/names/packs.js';
import { readMeasures } from '../src/names/readMeasures.js';

test('measures keep their unit and role, however they are written', () => {
  const examples = {
    '40 kilo': 'mass 40000',
    cement40kg: 'mass 40000',
    '5,000L': 'volume 5000000',
    '1 100 litres': 'volume 1100000',
    '0,750 L': 'volume 750',
    '.5 L': 'volume 500',
    '2,5 mm': 'length 2.5',
    '1/2"': 'length 12.7',
    '1½ inch': 'length 38.1',
    '6’': 'length 1828.8',
    '4 × 6 m': 'length 4000, length 6000',
    '100x50x6m': 'length 100, length 50, length 6000',
    M12x100: 'length 12, number 100',
    D12: 'length 12',
    '2.5 m³': 'volume 2500000',
    '12 x 330 ml': 'count 12, volume 330',
    '50 mm, box of 100': 'length 50, count 100',
    '12g x 65mm': 'gauge 12, length 65',
    'tank 5000': 'number 5000',
    'per metre': 'length 1000',
    'hook n° 4': 'size 4',
    'staples 26/6': 'label 26/6',
    'A4 B7HS 10W-40': '',
  };
  for (const [text, expected] of Object.entries(examples)) {
    const measures = readMeasures(text).map(({ kind, value }) => `${kind} ${value}`);
    assert.equal(measures.join(', '), expected, text);
  }
});

test('measures are the same, equivalent in the trade, unstated or different', () => {
  const examples = [
    ['1000 g', '1 kg', 'same'],
    ['5000', '5,000L', 'same'],
    ['4x2', '100×50', 'equivalent'],
    ['10 ft', '3 m', 'equivalent'],
    ['100 mm', '4 inch', 'equivalent'],
    ['12 mm × 6 m', '12 mm', 'unstated'],
    ["6'", '6 m', 'different'],
    ['4x2', '100×100', 'different'],
    ['1/2"', '1 1/2"', 'different'],
  ];
  for (const [wanted, offered, expected] of examples) {
    const { agreement } = compareMeasures(readMeasures(wanted), readMeasures(offered));
    assert.equal(agreement, expected, `${wanted} and ${offered}`);
  }
});

test('the keys of a measure find every measure that meets it', () => {
  const measures = ['1/2', '1', '2', '4', '10', '12', '50', '100', '454', '1200', '3000'].flatMap(
    (number) =>
      ['', ' x 2', 'mm', ' x 3 m', '"', ' ft', 'g', 'kg', 'lb', 'mm2', ' pack'].flatMap((unit) =>
        readMeasures(number + unit),
      ),
  );
  for (const wanted of measures) {
    const keys = keysToFind(wanted);
    for (const offered of measures.filter((one) => compareMeasures([wanted], [one]).share > 0)) {
      assert.ok(
        keysOf(offered).some((key) => keys.includes(key)),
        `${wanted.text} and ${offered.text}`,
      );
    }
  }
});

test('a pack is priced per kg, litre, metre or piece', () => {
  const priced = (name, priceVt) =>
    unitPriceText('en', unitsIn(name), priceVt)?.replaceAll('\u00a0', ' ');
  assert.equal(priced('Cement 40 kg', 1150), '29 VT per kg');
  assert.equal(priced('Beer 12 x 330 ml', 3960), '1 000 VT per litre');
  assert.equal(priced('Rope 12 mm × 100 m', 9000), '90 VT per metre');
  assert.equal(priced('Nails 100 mm, box of 50', 500), '10 VT per piece');
  for (const name of ['Hammer', 'Tarpaulin 4 × 6 m', 'Nails 100 mm', 'Rice 0 kg']) {
    assert.equal(priced(name, 500), undefined, name);
  }
  assert.equal(priced('Rice 5 kg', null), undefined);
});

test('another pack is counted up to what is needed, and down to what it covers', () => {
  assert.equal(packsNeeded(20, 'Cement 40 kg', 'Ciment 25 kg'), 32);
  assert.equal(packsNeeded(1, 'Cement 40 kg', 'Cement 25kg bag'), 2);
  assert.equal(packsNeeded(48, 'Beer 330 ml', 'Beer 24 x 330 ml carton'), 2);
  assert.equal(packsNeeded(1, 'Rope 12 mm × 100 m', 'Rope 12 mm, per metre'), 100);
  assert.equal(packsNeeded(250, 'Screw 65 mm, each', 'Screws 65 mm, box of 100'), 3);
  assert.equal(packsNeeded(2, 'Bin bags 80 L x50', 'Bin bags 80 L x20'), 5);
  assert.equal(packsNeeded(24, 'roofing iron 10ft', 'Roofing sheet 3 m'), 24);
  assert.equal(packsCovered(4, 'Paint 10 L', 'Paint 20 L'), 2);
  assert.equal(packsCovered(1, 'Paint 10 L', 'Paint 20 L'), 0);
  assert.equal(packsCovered(49, 'Rice 1 kg', 'Rice 49 kg'), 1);
});

test('sizes that are no packs cannot be counted in one another', () => {
  const examples = [
    ['Roofing sheet 6 m', 'Roofing sheet 3 m'],
    ['Water tank 1000 L', 'Citerne 500 L'],
    ['Anchor 8 kg', 'Anchor 4 kg'],
    ['Extension lead 20 m', 'Extension lead 10 m'],
    ['Socket set 40 pc', 'Socket set 20 pc'],
    ['Paint 4 L', 'Paint 4 kg'],
    ['Cement', 'Cement 40 kg'],
    ['Screws, box', 'Screws, box of 100'],
    ['Tuna 185 g', 'Tuna 185 g carton'],
    ['Nails 100 mm 5 kg', 'Nails 50 mm 1 kg'],
  ];
  for (const [wanted, offered] of examples)
    assert.equal(packsNeeded(2, wanted, offered), null, wanted);
});
