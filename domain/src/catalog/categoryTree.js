// A shop's categories travel as one flat list, with siblings in their sort order.

export const MAX_CATEGORIES = 5000;
export const MAX_CATEGORY_DEPTH = 8;

/** The categories directly under one, or the top-level ones. */
export const childrenOf = (categories, parentId = null) =>
  categories.filter((category) => category.parentId === parentId);

/** The categories from the top level down to this one; none if it is not in the list. */
export function pathTo(categories, categoryId) {
  const category = categories.find(({ id }) => id === categoryId);
  return category ? [...pathTo(categories, category.parentId), category] : [];
}

/** All that is under `parentId`, each category followed by its own, with a `depth` from 0. */
export function inTreeOrder(categories, parentId = null) {
  const families = new Map();
  for (const category of categories) {
    if (!families.has(category.parentId)) families.set(category.parentId, []);
    families.get(category.parentId).push(category);
  }
  const under = (id, depth) =>
    (families.get(id) ?? []).flatMap((child) => [
      { ...child, depth },
      ...under(child.id, depth + 1),
    ]);
  return under(parentId, 0);
}

/** Where a category may go, in tree order: not under itself, nor too deep. No id means a new one. */
export function possibleParents(categories, categoryId) {
  const descendants = categoryId ? inTreeOrder(categories, categoryId) : [];
  const moved = new Set([categoryId, ...descendants.map(({ id }) => id)]);
  const levelsMoved = Math.max(1, ...descendants.map(({ depth }) => depth + 2));
  return inTreeOrder(categories).filter(
    ({ id, depth }) => !moved.has(id) && depth + levelsMoved < MAX_CATEGORY_DEPTH,
  );
}
