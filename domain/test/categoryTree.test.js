import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  childrenOf,
  inTreeOrder,
  MAX_CATEGORY_DEPTH,
  pathTo,
  possibleParents,
} from '../src/catalog/categoryTree.js';

const categories = [
  { id: 'saws', parentId: 'hand' },
  { id: 'tools', parentId: null },
  { id: 'paint', parentId: null },
  { id: 'hand', parentId: 'tools' },
];
const idsOf = (list) => list.map(({ id }) => id);

test('the tree is read from a flat list', () => {
  assert.deepEqual(idsOf(childrenOf(categories)), ['tools', 'paint']);
  assert.deepEqual(idsOf(pathTo(categories, 'saws')), ['tools', 'hand', 'saws']);
  assert.deepEqual(pathTo(categories, 'unknown'), []);
  assert.deepEqual(
    inTreeOrder(categories).map(({ id, depth }) => `${depth} ${id}`),
    ['0 tools', '1 hand', '2 saws', '0 paint'],
  );
});

test('a category cannot go under itself or its descendants', () => {
  assert.deepEqual(idsOf(possibleParents(categories, 'hand')), ['tools', 'paint']);
});

test('a category cannot go where its descendants would be too deep', () => {
  const chain = Array.from({ length: MAX_CATEGORY_DEPTH }, (_, depth) => ({
    id: `level ${depth + 1}`,
    parentId: depth === 0 ? null : `level ${depth}`,
  }));
  const deepestFor = (id) => possibleParents([...categories, ...chain], id).at(-1).id;
  assert.equal(deepestFor(undefined), `level ${MAX_CATEGORY_DEPTH - 1}`);
  assert.equal(deepestFor('tools'), `level ${MAX_CATEGORY_DEPTH - 3}`);
});
