import assert from 'node:assert/strict';
import { test } from 'node:test';
import { equivalentsOf, soundAlikes } from '../src/names/meanings.js';
import { readName } from '../src/names/readName.js';
import { soundOf } from '../src/names/sounds.js';
import { stemOf } from '../src/names/stems.js';

const pairsOf = (list) => list.split(',').map((pair) => pair.trim().split(' '));

test('the thing itself is found in English, French and till order', () => {
  const namesByThing = {
    blade: ['Saw blade', 'Blade for saw', 'SAW BLADE 185MM', 'BLADE SAW 185MM', 'Blade, saw'],
    lame: ['Lame de scie'],
    mesh: ['mesh for slab'],
    paint: ['Paint, white', 'PAINT ROOF BLUE 20L', '20L roof paint blue', 'Paint Dulux 4 L'],
    cement: ['bag of cement', 'bags cement 40kg', 'Cement bag 40 kg', 'cheap cement price'],
    bag: ['School bag', 'Bag for cement', 'bag'],
    cracker: ['Rice crackers', 'RICE CRACKERS 100G', 'Salt and vinegar crackers'],
    preservative: ['Timber preservative 5 L'],
    beer: ['Tusker beer bottle 330 ml'],
    pick: ['Pick with handle'],
  };
  for (const [thing, names] of Object.entries(namesByThing)) {
    for (const name of names) assert.equal(readName(name).thing.head.stem, thing, name);
  }
});

test('each word has its role, and measures are no words', () => {
  const { words } = readName('Plis, cheap boxes of NGK B7HS plugs, 14 mm');
  assert.deepEqual(words.map(({ stem, role }) => `${stem} ${role}`).slice(1), [
    'cheap filler',
    'box pack',
    'of small',
    'ngk word',
    'b7hs code',
    'plug word',
  ]);
  assert.equal(words[0].role, 'filler');
});

test('a singular and its plural have one stem', () => {
  const forms = `box boxes, brush brushes, battery batteries, batterie batteries, hose hoses,
    tomato tomatoes, shoe shoes, knife knives, glass glasses, tasse tasses, planche planches,
    tuyau tuyaux, marteau marteaux, bocal bocaux, clou clous, chou choux, tie ties, axe axes`;
  for (const [one, many] of pairsOf(forms)) assert.equal(stemOf(one), stemOf(many));
});

test('Bislama spellings sound like their English words, and unlike others', () => {
  const alike = `simen cement, raes rice, tinfis tinfish, hama hammer, pen paint, nil nail,
    tarpolin tarpaulin, wilbaro wheelbarrow, plaewud plywood, jenso chainsaw, waea wire`;
  for (const [said, written] of pairsOf(alike)) assert.equal(soundOf(said), soundOf(written));
  for (const [a, b] of pairsOf('kapa kava, raes rose, hama ham, pen pan')) {
    assert.notEqual(soundOf(a), soundOf(b));
  }
  assert.ok(soundAlikes('tarpolin').some(([stem]) => stem === 'tarpaulin'));
});

test('a word with two meanings does not make those the same', () => {
  const equivalents = (...stems) => equivalentsOf(stems).map((phrase) => phrase.join(' '));
  assert.ok(['candle', 'spark plug'].every((one) => equivalents(stemOf('bougie')).includes(one)));
  assert.ok(!equivalents('spark', 'plug').includes('candle'));
});
