// Which categories a shopper is offered from the one that they are in.
import { childrenOf, inTreeOrder, pathTo } from './categoryTree.js';

export const MOST_CATEGORY_CHIPS = 20;
const LARGEST_UNFOLDED_TREE = 14;

/**
 * One level of the drill-down: the categories inside the current one or, where it has none, those
 * beside it. `parent` holds them, and `trail` leads down to the current one.
 */
export function categoryLevel(categories, categoryId) {
  const trail = pathTo(categories, categoryId);
  const parentIds = new Set(categories.map(({ parentId }) => parentId));
  const parent = trail.findLast(({ id }) => parentIds.has(id));
  const choices = childrenOf(categories, parent?.id).map((category) => ({
    ...category,
    hasChildren: parentIds.has(category.id),
  }));
  return { trail, parent, choices };
}

/** The rows of the category tree. A large one unfolds only along the way to the current category. */
export function unfoldedTree(categories, categoryId) {
  if (categories.length <= LARGEST_UNFOLDED_TREE) return inTreeOrder(categories);
  const unfolded = new Set([null, ...pathTo(categories, categoryId).map(({ id }) => id)]);
  return inTreeOrder(categories.filter(({ parentId }) => unfolded.has(parentId)));
}
