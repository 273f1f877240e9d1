import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { compareNames, readNames } from '../src/names/compareNames.js';
import { packRatio } from '../src/names/comparePacks.js';
import { differenceShape } from '../src/names/shapes.js';

function read(names) {
  const [nameEn, nameFr] = names.split(' // ');
  return readNames({ nameEn, nameFr });
}

const compare = (wanted, offered) => compareNames(read(wanted), read(offered));
const isSure = ([wanted, offered]) => compare(wanted, offered)?.fit === 'sure';

/** The pairs of a table, each both ways round. */
function pairsIn(table) {
  const text = readFileSync(new URL(`names/${table}.tsv`, import.meta.url), 'utf8');
  const pairs = text
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));
  return [...pairs, ...pairs.map(([a, b]) => [b, a])];
}

test('the same thing in other words, order, case, units or language is sure', () => {
  assert.deepEqual(
    pairsIn('same').filter((pair) => !isSure(pair)),
    [],
  );
});

test('no near miss is sure', () => {
  assert.deepEqual(pairsIn('near-misses').filter(isSure), []);
});

test('what differs is said in the language of the wanted name', () => {
  const { differences } = compare('gloves', 'Rubber work gloves // Gants de travail en caoutchouc');
  assert.deepEqual(differences, [{ kind: 'word', wanted: null, offered: 'Rubber work' }]);
});

test('a verdict says what differs, in the words of each name', () => {
  const examples = [
    ['White paint 4 L', 'Green paint 4 L', 'likely', 'word', 'White', 'Green'],
    ['Bolt M12', 'Boulon galvanisé M12', 'likely', 'word', null, 'galvanisé'],
    ['Rice 25 kg', 'SunRice rice 25KG', 'likely', 'word', null, 'SunRice'],
    ['Drill bit 1/2"', 'Drill bit 12 mm', 'likely', 'size', '1/2"', '12 mm'],
    ['Circular saw', 'Circular saw blade', 'possible', 'thing', 'Circular saw', 'blade'],
    ['Generator', 'Generator cover', 'possible', 'thing', 'Generator', 'cover'],
    ['Cement', 'Cement 40 kg', 'possible', 'pack', null, '40 kg'],
    ['Beer 330 ml', 'Beer 24 x 330 ml', 'possible', 'pack', '330 ml', '330 ml × 24'],
    ['Screws, box', 'Screw, each', 'possible', 'pack', 'box', null],
    ['Cement 20 kg', 'Cement 40kg', 'other_size', 'pack', '20 kg', '40 kg'],
    ['Glue 4 L // Colle', 'Glue 250 ml // Colle', 'other_size', 'pack', '4 L', '250 ml'],
    ['Tank 500 L', 'Tank 5,000L', 'other_size', 'size', '500 L', '5,000 L'],
    ["Ladder 6'", 'Ladder 6 m', 'other_size', 'size', '6 ft', '6 m'],
    ['Battery AA', 'Battery AAA', 'other_size', 'size', 'AA', 'AAA'],
    ['Gloves large', 'Gloves S', 'other_size', 'size', 'large', 'S'],
  ];
  for (const [wantedName, offeredName, expectedFit, kind, wanted, offered] of examples) {
    const { fit, differences } = compare(wantedName, offeredName);
    assert.deepEqual([fit, differences], [expectedFit, [{ kind, wanted, offered }]]);
  }
});

test('the thing itself scores above its other sizes and its accessories', () => {
  const offers = ['RICE 5KG', 'Jasmine rice 5 kg', 'Rice 10 kg', 'Rice cooker 1.8 L'];
  const scores = offers.map((offer) => compare('Rice 5 kg', offer).score);
  assert.ok(
    scores.every((score, at) => at === 0 || score < scores[at - 1]),
    String(scores),
  );
});

test('a size alone makes no match', () => {
  assert.equal(compare('Rice 25 kg', 'Cement 25 kg'), undefined);
});

test('names with different amounts are never a close fit', () => {
  const text = fc.string({ unit: 'grapheme' });
  const amounts = fc.uniqueArray(fc.integer({ min: 2, max: 999 }), { minLength: 2, maxLength: 2 });
  const unit = fc.constantFrom(' kg', 'mm', ' L', '"', ' pack', '');
  const property = fc.property(text, amounts, unit, (noise, numbers, spelling) => {
    const found = compare(...numbers.map((number) => `Rope ${number}${spelling}, ${noise}`));
    assert.equal(found.fit, 'other_size');
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('no jumble of words breaks the verdict, and each is sure of itself', () => {
  const words =
    `bag box of de à l' for with and & the a x per no. size paint saw blade tôle pair sheet
    white cheap each plain Acme M12 A4 0 1/2 2,5 100 m kg " ' , ( /kg - + % # ½ 米`.split(/\s+/);
  const jumble = fc
    .array(fc.tuple(fc.constantFrom(...words), fc.constantFrom(' ', ' ', '')), { maxLength: 7 })
    .map((parts) => parts.flat().join(''));
  const property = fc.property(jumble, jumble, (wanted, offered) => {
    differenceShape.array().optional().parse(compare(wanted, offered)?.differences);
    assert.ok(Number.isFinite(packRatio(wanted, offered) ?? 1));
    assert.ok(isSure([`Rope ${wanted}`, `Rope ${wanted}`.toUpperCase()]));
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
