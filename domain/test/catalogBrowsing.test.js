import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readCatalogFilters, readSearchFilters } from '../src/catalog/addresses.js';
import { categoryLevel, tilesAndRest, unfoldedTree } from '../src/catalog/browsing.js';

const category = (id, parentId = null) => ({ id, parentId });
const idsOf = (categories) => categories.map(({ id }) => id);
const withoutBlanks = (filters) => JSON.parse(JSON.stringify(filters));

const TREE = [
  category('tools'),
  category('paint'),
  category('saws', 'tools'),
  category('drills', 'tools'),
  category('brushes', 'paint'),
];

it("drills into a category's children, and stays among the siblings of one that has none", () => {
  assert.deepEqual(idsOf(categoryLevel(TREE).choices), ['tools', 'paint']);
  assert.deepEqual(idsOf(categoryLevel(TREE, 'tools').choices), ['saws', 'drills']);
  assert.deepEqual(idsOf(categoryLevel(TREE, 'saws').choices), ['saws', 'drills']);
  assert.deepEqual(idsOf(categoryLevel(TREE, 'deleted').choices), ['tools', 'paint']);
});

it('gives the chosen category a tile, however late it comes', () => {
  const split = (chosenId, most) => Object.values(tilesAndRest(TREE, chosenId, most)).map(idsOf);
  assert.deepEqual(split('brushes', 5), [idsOf(TREE), []]);
  assert.deepEqual(split('paint', 3), [
    ['tools', 'paint'],
    ['saws', 'drills', 'brushes'],
  ]);
  assert.deepEqual(split('drills', 3), [
    ['tools', 'drills'],
    ['paint', 'saws', 'brushes'],
  ]);
});

it('unfolds a small tree whole, and a large one along the way to the current category', () => {
  assert.deepEqual(idsOf(unfoldedTree(TREE)), ['tools', 'saws', 'drills', 'paint', 'brushes']);
  const large = [...TREE, ...Array.from({ length: 20 }, (_, n) => category(`saw ${n}`, 'saws'))];
  assert.deepEqual(idsOf(unfoldedTree(large, 'brushes')), ['tools', 'paint', 'brushes']);
});

it('keeps the filters of an address that can be read, and drops the rest', () => {
  const params = { q: ' rice ', category: 'Food', deal: '', inStock: 'true', sort: 'sideways' };
  assert.deepEqual(withoutBlanks(readCatalogFilters(params)), { q: 'rice', inStock: true });
  assert.equal(readSearchFilters(params).category, 'Food');
  assert.deepEqual(withoutBlanks(readCatalogFilters({ inStock: 'false' })), {});
});
