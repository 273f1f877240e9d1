// What a catalog offers a shopper from where they are in it.
import { childrenOf, inTreeOrder, pathTo } from './categoryTree.js';

const LARGEST_UNFOLDED_TREE = 14;

/** Deals, top-level categories and picks make way once the shopper has said what they want. */
export const isFront = ({ q, category, featured, deal = 'any' }) =>
  !q && !category && !featured && deal === 'any';

/**
 * One level of the drill-down: the categories inside the current one or, where it has none, those
 * beside it. `trail` leads down to their parent.
 */
export function categoryLevel(categories, categoryId) {
  const parentIds = new Set(categories.map(({ parentId }) => parentId));
  const trail = pathTo(categories, categoryId).filter(({ id }) => parentIds.has(id));
  return { trail, choices: childrenOf(categories, trail.at(-1)?.id) };
}

/** Of `most` tiles, the last leads to the `rest` if there are more. The chosen one always has a tile. */
export function tilesAndRest(choices, chosenId, most) {
  if (choices.length <= most) return { tiles: choices, rest: [] };
  const isLate = choices.findIndex(({ id }) => id === chosenId) >= most - 1;
  const hasTile = ({ id }, at) => id === chosenId || at < most - (isLate ? 2 : 1);
  return {
    tiles: choices.filter(hasTile),
    rest: choices.filter((choice, at) => !hasTile(choice, at)),
  };
}

/** The rows of the category tree. A large one unfolds only along the way to the current category. */
export function unfoldedTree(categories, categoryId) {
  if (categories.length <= LARGEST_UNFOLDED_TREE) return inTreeOrder(categories);
  const unfolded = new Set([null, ...pathTo(categories, categoryId).map(({ id }) => id)]);
  return inTreeOrder(categories.filter(({ parentId }) => unfolded.has(parentId)));
}
