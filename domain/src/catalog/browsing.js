// What a catalog offers a shopper from where they are in it.
import { childrenOf, inTreeOrder, pathTo } from './categoryTree.js';

export const MOST_CATEGORY_CHIPS = 20;
const LARGEST_UNFOLDED_TREE = 14;

/** Deal banners make way once the shopper has said what they are looking for. */
export const leadsWithDeals = ({ q, category }) => !q && !category;

/**
 * One level of the drill-down: the categories inside the current one or, where it has none, those
 * beside it. `trail` leads down to their `parent`.
 */
export function categoryLevel(categories, categoryId) {
  const parentIds = new Set(categories.map(({ parentId }) => parentId));
  const trail = pathTo(categories, categoryId).filter(({ id }) => parentIds.has(id));
  const parent = trail.at(-1);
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
