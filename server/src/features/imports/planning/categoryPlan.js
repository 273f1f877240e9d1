import { MAX_CATEGORIES, MAX_CATEGORY_DEPTH } from '@lukluk/domain/catalog/categoryTree';
import { fold } from '@lukluk/domain/text/fold';
import memoize from 'lodash/memoize.js';
import { categoryKey, joinPath, namesInPath, pathKey } from '../categoryPaths.js';
import { rowFault } from '../refusals.js';
import { mainName, nameKey } from './keys.js';
import { movesShownBy, renamingsShownBy } from './unrecordedMoves.js';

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

/** The closer key comes first, for a shop that has both "Misc" and "Misc.". */
const keysOf = (name) => (name ? [`as ${nameKey(name)}`, `like ${categoryKey(name)}`] : []);

/** A till's "EPICERIE" finds "Épicerie", but "Pâtés" does not find "Pâtes". */
const keysThatFind = (name) => (name ? [...keysOf(name), `like ${categoryKey(fold(name))}`] : []);

/**
 * Finds the categories that entries name, in either language, and wherever the owner has put them
 * since. Those that the shop lacks gather in `added`, each with its `parent`, and no id yet.
 */
export function planCategories({ categories: stored, formerPaths }, entries, isOwnersEdit) {
  const top = { id: null, listed: true, path: [] };
  const added = [];
  const childrenByName = new Map([top, ...stored].map((category) => [category, new Map()]));

  function enter(parent, category, name) {
    const siblings = childrenByName.get(parent);
    for (const key of keysThatFind(name)) if (!siblings.has(key)) siblings.set(key, category);
  }

  function findChild(parent, level) {
    const siblings = childrenByName.get(parent);
    const named = (name) => siblings.get(keysOf(name).find((key) => siblings.has(key)));
    const inFrench = named(level.nameFr);
    return named(mainName(level)) ?? (inFrench?.nameEn ? undefined : inFrench);
  }

  function addChild(parent, level) {
    const category = { ...level, parent, listed: parent.listed, path: [...parent.path, null] };
    childrenByName.set(category, new Map());
    for (const name of Object.values(level)) enter(parent, category, name);
    added.push(category);
    return category;
  }

  const byId = new Map([top, ...stored].map((category) => [category.id, category]));
  for (const field of ['nameEn', 'nameFr']) {
    for (const category of stored) enter(byId.get(category.parentId), category, category[field]);
  }

  const moved = new Map([
    ...renamingsShownBy(entries, byId, isOwnersEdit),
    ...movesShownBy(entries, byId),
    ...formerPaths.map(({ names, categoryId }) => [pathKey(joinPath(names)), byId.get(categoryId)]),
  ]);

  /** The lowest `category` that the shop has of a path, and the levels `missing` below it. */
  function follow(levels) {
    let found = { category: top, missing: levels };
    let reached = top;
    levels.forEach((level, depth) => {
      const formerly = () => moved.get(pathKey(joinPath(levels.slice(0, depth + 1).map(mainName))));
      reached = (reached && findChild(reached, level)) ?? formerly();
      if (reached) found = { category: reached, missing: levels.slice(depth + 1) };
    });
    return found;
  }

  /** The category that some values name, if the shop has it. */
  function find(values) {
    const { category, missing } = follow(levelsOf(values));
    return missing.length === 0 ? category : undefined;
  }

  /** `{ category }`, `{ fault }`, or neither where the values name no category. */
  function place(values) {
    const { category, missing } = follow(levelsOf(values));
    if (category.path.length + missing.length > MAX_CATEGORY_DEPTH) {
      return { fault: rowFault('path_too_deep', { max: MAX_CATEGORY_DEPTH }) };
    }
    if (missing.length > 0 && stored.length + added.length + missing.length > MAX_CATEGORIES) {
      return { fault: rowFault('too_many_categories', { max: MAX_CATEGORIES }) };
    }
    const placed = missing.reduce(addChild, category);
    return placed === top ? {} : { category: placed };
  }

  const pathsOf = ({ categoryEn, categoryFr }) => `${categoryEn}\0${categoryFr}`;
  return { added, find, place: memoize(place, pathsOf), withId: (id) => byId.get(id) };
}
