// A shop's categories travel as one flat list, with siblings in their sort order.
import { groupedBy } from '../collections/groupedBy.js';
import { fold } from '../text/fold.js';
import { nameIn } from '../text/languages.js';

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
  const families = groupedBy(categories, (category) => category.parentId);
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

/**
 * The name fields of a category that would show it as a sibling's twin, in either language. A name
 * that it had `before`, in the same place, is not taken.
 */
export function takenNames(categories, category, before) {
  const siblings = childrenOf(categories, category.parentId).filter(({ id }) => id !== category.id);
  const shownAs = (language, named) => fold(nameIn(language, named)).replace(/\s+/g, ' ');
  function isTaken(language) {
    const isTwin = (other) => shownAs(language, other) === shownAs(language, category);
    const isAsBefore = before?.parentId === category.parentId && isTwin(before);
    return !isAsBefore && siblings.some(isTwin);
  }
  return [
    isTaken('en') && (category.nameEn ? 'nameEn' : 'nameFr'),
    isTaken('fr') && (category.nameFr ? 'nameFr' : 'nameEn'),
  ].filter(Boolean);
}
