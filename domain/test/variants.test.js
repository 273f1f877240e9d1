import assert from 'node:assert/strict';
import { test } from 'node:test';
import { standAloneNames } from '../src/catalog/variants/names.js';
import { optionsOf } from '../src/catalog/variants/optionValues.js';
import { pickersFor, picturesOf } from '../src/catalog/variants/pickers.js';
import { familyOf, proposalFor, suggestionFor } from '../src/catalog/variants/proposals.js';
import { optionLabel, optionsText } from '../src/catalog/variants/wording.js';

const productsNamed = (names) =>
  names.split(' | ').map((nameEn, id) => ({ id: String(id), nameEn, nameFr: null }));

const describe = ({ nameEn, optionNames, variants }) =>
  `${nameEn}: ${[optionNames, ...variants.map(({ optionValues }) => optionValues)].join(' | ')}`;

const SUGGESTED = {
  'ACRYLIC LOW SHEEN WHT 4L | Acrylic low sheen White 500ml | ACRYLIC LOW SHEEN Dark Blue 4 LTR':
    'ACRYLIC LOW SHEEN: Size,Colour | 500ml,WHT | 4L,Dark Blue | 4L,WHT',
  'Anchor bolt M12 x 100 galv | Anchor bolt M8x65 galv':
    'Anchor bolt galv: Size | M8x65 | M12 x 100',
  'Safety boot (size 10) | Safety boot (size 9)': 'Safety boot: Size | 9 | 10',
  'T-shirt - XL, Navy blue | T-shirt - S, Red': 'T-shirt: Size,Colour | S,Red | XL,Navy blue',
  'Ball valve 1 1/4" | Ball valve 3/4" | Ball valve 1"': 'Ball valve: Size | 3/4" | 1" | 1 1/4"',
  'LED bulb 9W 240V B22 | LED bulb 12W 240V B22': 'LED bulb 240V B22: Size | 9W | 12W',
  'Orange juice 1,5 L | Orange juice 250 ml': 'Orange juice: Size | 250 ml | 1,5 L',
  'Water tank 5 000 L | Water tank 500 L': 'Water tank: Size | 500 L | 5 000 L',
  'Pine 50×25 2.4 m | Pine 50×25 3 m | Pine 100×50 3 m':
    'Pine: Size,Length | 50×25,2.4 m | 50×25,3 m | 100×50,3 m',
  'Gloss enamel Cream 1L | Gloss enamel White 4L':
    'Gloss enamel: Size,Colour | 1L,Cream | 4L,White',
  'Hand cream 50 ml | Hand cream 200 ml': 'Hand cream: Size | 50 ml | 200 ml',
  'Screw No. 14 150 mm | Screw No. 14 50 mm | Screw No. 8 50 mm':
    'Screw: Size,Length | No. 8,50 mm | No. 14,50 mm | No. 14,150 mm',
  'Hi-vis vest Orange | Hi-vis vest Yellow': 'Hi-vis vest: Colour | Orange | Yellow',
};

for (const [names, expected] of Object.entries(SUGGESTED)) {
  test(`${names} are suggested as a group`, () => {
    const products = productsNamed(names);
    assert.equal(new Set(products.map(familyOf)).size, 1);
    assert.equal(describe(suggestionFor(products)), expected);
  });
}

test('goods that differ by more than a size or a colour are no family', () => {
  const pairs = [
    'Brown sugar 1kg | White sugar 1kg',
    'Ice cream 2 L | Ice blue 2 L',
    'Charcoal 4 kg | Cream 1 kg',
    'Canon 545 | Canon 546',
    'L bracket | S bracket',
    'Spark plug B7HS | Spark plug B8HS',
    'Gloss paint 4L | Matt paint 1L',
  ];
  for (const pair of pairs) {
    const [one, other] = productsNamed(pair).map(familyOf);
    assert.ok(!one || one !== other, pair);
  }
  assert.equal(suggestionFor(productsNamed('Rice 1kg | Rice 1000 g')), undefined);
});

test('chosen rows may differ by any words', () => {
  const proposed = (names) => describe(proposalFor(productsNamed(names)));
  assert.equal(
    proposed('Paint Mist Green 4L | Paint Cream 1L'),
    'Paint: Size,Colour | 1L,Cream | 4L,Mist Green',
  );
  assert.equal(
    proposed('Paint Gloss White | Paint Matt White | Paint Gloss Red'),
    'Paint: Colour,Type | Red,Gloss | White,Gloss | White,Matt',
  );
  assert.equal(proposed('Noodles beef | Noodles'), 'Noodles: Type |  | beef');
});

test("an option's values go by size", () => {
  for (const values of [
    ['XS', 'M', 'Large', '2XL'],
    ['250 ml', '1 L', '10 L'],
    ['8', '8.5', '10'],
  ]) {
    const variants = values.toReversed().map((value) => ({ optionValues: [value] }));
    assert.deepEqual(
      optionsOf(['Size'], variants)[0].values.map(({ value }) => value),
      values,
    );
  }
});

test("a shop's own name for a variant follows a changed option", () => {
  const before = { groupName: 'Paint', optionValues: ['4L', 'Red'] };
  const variants = [{ name: 'RED roof paint (4L)', optionValues: ['5L', 'Red'], before }];
  assert.deepEqual(standAloneNames('Paint', variants), ['RED roof paint (5L)']);
});

test('a card counts the options that vary, in either language', () => {
  const groupOf = (counts) => ({
    variantCount: 9,
    options: Object.entries(counts).map(([name, count]) => ({ name, count })),
  });
  assert.equal(
    optionsText('en', groupOf({ Taille: 5, color: 2, Brand: 1 })),
    '5 sizes · 2 colours',
  );
  assert.equal(optionsText('fr', groupOf({ Size: 5, Thread: 2 })), '9 choix');
  assert.deepEqual(
    [optionLabel('fr', 'Colour'), optionLabel('fr', 'Thread')],
    ['Couleur', 'Thread'],
  );
});

test('pickers tell what is sold out or comes only in another colour, and photos go by colour', () => {
  const card = { id: '1', options: [{ name: 'Size' }, { name: 'Colour' }], imageUrl: 'brown' };
  const variants = [
    ['8', 'Black', 4],
    ['8', 'Brown', null, 'brown'],
    ['9', 'Black', 0, 'black'],
    ['9', 'Brown', 2],
    ['12', 'Brown', 1],
  ].map(([size, colour, stock, ...imageUrls]) => ({
    group: card,
    optionValues: [size, colour],
    stock,
    imageUrls,
  }));
  const group = { id: '1', options: optionsOf(['Size', 'Colour'], variants), variants };
  const [sizes] = pickersFor(group, variants[0]);
  assert.deepEqual(
    sizes.values.map((size) => [size.variant, size.isChosen, size.isSoldOut, size.changesOthers]),
    [
      [variants[0], true, false, false],
      [variants[2], false, true, false],
      [variants[4], false, false, true],
    ],
  );
  const dealValues = (chosen) =>
    pickersFor(group, chosen, (variant) => variant === variants[3])
      .flatMap(({ values }) => values.filter(({ leadsToDeal }) => leadsToDeal))
      .map(({ value }) => value);
  assert.deepEqual([dealValues(variants[0]), dealValues(variants[3])], [['9', 'Brown'], []]);
  assert.deepEqual(
    [picturesOf(variants[0], group), picturesOf(variants[0])],
    [['black'], ['brown']],
  );
});
