import { MAX_CATEGORIES, MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import { joinPath, namesInPath } from '../categoryPaths.js';
import { rowFault } from '../refusals.js';
import { mainName, nameKey } from './keys.js';

export const pathKey = (path) => nameKey(joinPath(namesInPath(path)));

/** The `{ nameEn, nameFr }` of each level of a row's category. */
function levelsOf({ categoryEn, categoryFr }) {
  const [english, french] = [categoryEn, categoryFr].map(namesInPath);
  if (english.length === 0) return french.map((nameFr) => ({ nameFr }));
  // An export fills a missing French name with the English one.
  const isTranslated = (depth) =>
    french.length === english.length && french[depth] !== english[depth];
  return english.map((nameEn, depth) => ({
    nameEn,
    nameFr: isTranslated(depth) ? french[depth] : undefined,
  }));
}

/**
 * Finds the categories that rows name, in either language. Those that the shop lacks gather in
 * `added`, each with its `parent` and `depth`, and no id until it is stored.
 */
export function planCategories(stored) {
  const top = { id: null };
  const added = [];
  const childrenByName = new Map([top, ...stored].map((category) => [category, new Map()]));

  function enter(parent, category, name) {
    const siblings = childrenByName.get(parent);
    if (name && !siblings.has(nameKey(name))) siblings.set(nameKey(name), category);
  }

  function findChild(parent, level) {
    const named = (name) => name && childrenByName.get(parent).get(nameKey(name));
    const inFrench = named(level.nameFr);
    return named(mainName(level)) ?? (inFrench?.nameEn ? undefined : inFrench);
  }

  function addChild(parent, level, depth) {
    const category = { ...level, parent, depth };
    childrenByName.set(category, new Map());
    for (const name of Object.values(level)) enter(parent, category, name);
    added.push(category);
    return category;
  }

  const byId = new Map([top, ...stored].map((category) => [category.id, category]));
  for (const field of ['nameEn', 'nameFr']) {
    for (const category of stored) enter(byId.get(category.parentId), category, category[field]);
  }

  /** `{ category }`, `{ fault }`, or neither where the row names no category. */
  function place(values) {
    const levels = levelsOf(values);
    if (levels.length === 0) return {};
    if (levels.length > MAX_CATEGORY_DEPTH) {
      return { fault: rowFault('path_too_deep', { max: MAX_CATEGORY_DEPTH }) };
    }
    let category = top;
    for (const [depth, level] of levels.entries()) {
      const child = findChild(category, level);
      if (!child && stored.length + added.length + levels.length - depth > MAX_CATEGORIES) {
        return { fault: rowFault('too_many_categories', { max: MAX_CATEGORIES }) };
      }
      category = child ?? addChild(category, level, depth);
    }
    return { category };
  }

  return { added, place };
}
