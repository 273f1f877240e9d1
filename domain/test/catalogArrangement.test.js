import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { rowsByPhotos } from '../src/catalog/arrangement.js';
import { labelOf } from '../src/catalog/labels.js';
import { unitText } from '../src/catalog/sellingUnits.js';

/** "#" is a product with a photo, and "." one without. */
const listOf = (photos) =>
  [...photos].map((mark, id) => ({ id, mark, imageUrls: mark === '#' ? ['photo'] : [] }));

/** Rows of pictures are in brackets. */
const drawn = (photos, columns) =>
  rowsByPhotos(listOf(photos), columns)
    .map(({ isPictured, products }) => {
      const marks = products.map(({ mark }) => mark).join('');
      return isPictured ? `[${marks}]` : marks;
    })
    .join('');

it('gives pictures where most products have a photo, and lines where few do', () => {
  assert.equal(drawn('...', 2), '...');
  assert.equal(drawn('#....#....', 2), '#....#....');
  assert.equal(drawn('#.###', 2), '[#.][##][#]');
  assert.equal(drawn('########......#.######', 2), '[##][##][##][##]......#.[##][##][##]');
  assert.ok(rowsByPhotos([{ imageUrls: [], group: { imageUrl: 'photo' } }], 2)[0].isPictured);
});

it('never fills a grid with stand-ins, and a next page changes only the last rows', () => {
  const run = fc.tuple(fc.constantFrom('#', '.'), fc.integer({ min: 1, max: 15 }));
  const lists = fc.array(run).map((runs) => runs.map(([mark, n]) => mark.repeat(n)).join(''));
  const property = fc.property(lists, fc.integer({ min: 1, max: 6 }), (photos, columns) => {
    const placed = (list) =>
      rowsByPhotos(list, columns).flatMap(({ isPictured, products }) =>
        products.map((product) => ({ ...product, isPictured })),
      );
    const whole = placed(listOf(photos));
    assert.equal(whole.map(({ mark }) => mark).join(''), photos);
    const inGrids = whole.map(({ mark, isPictured }) => (isPictured ? mark : ' ')).join('');
    assert.ok(!inGrids.includes('.'.repeat(columns + 5)));
    assert.deepEqual(placed(listOf(photos).slice(0, 24)).slice(0, 18), whole.slice(0, 18));
  });
  fc.assert(property, { seed: 17 });
});

it("labels a group's item with the group's name and stock, and one variant with its own", () => {
  const options = [{ name: 'Size', count: 4 }];
  const group = { nameEn: 'Rope', options, variantCount: 4, inStock: true, pricesVary: true };
  const variant = { nameEn: 'Rope 6 mm', unit: 'm', stock: 0, group };
  assert.deepEqual(labelOf('en', { ...variant, standsForGroup: true }), {
    name: 'Rope',
    detail: '4 sizes · per metre',
    stock: Infinity,
    isFromPrice: true,
  });
  assert.deepEqual(labelOf('fr', variant), {
    name: 'Rope 6 mm',
    detail: 'le mètre',
    stock: 0,
    isFromPrice: false,
  });
});

it('says "from" where a deal may lower only one of several equal prices', () => {
  const group = { nameEn: 'Gloves', options: [], variantCount: 2, pricesVary: false };
  const isFrom = (deals) => labelOf('en', { group, standsForGroup: true, deals }).isFromPrice;
  assert.deepEqual([isFrom([]), isFrom([{ hasDiscount: true }])], [false, true]);
});

it("words the usual units in the reader's language, and leaves the others as typed", () => {
  const UNITS = [
    ['EA', 'each', 'l’unité'],
    ['MTR', 'per metre', 'le mètre'],
    ['le mètre', 'per metre', 'le mètre'],
    ['/kg', 'per kg', 'le kg'],
    ['per m³', 'per m³', 'le m³'],
    ['Boîte de 25', 'box of 25', 'boîte de 25'],
    ['bag of 25 kg', 'bag of 25 kg', 'bag of 25 kg'],
    ['roll of 50', 'roll of 50', 'roll of 50'],
    ['Truck load', 'Truck load', 'Truck load'],
    [null, '', ''],
  ];
  for (const [typed, ...worded] of UNITS) {
    assert.deepEqual([unitText('en', typed), unitText('fr', typed)], worded);
  }
});
