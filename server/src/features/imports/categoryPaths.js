// A price list names a category by its path: "Tools > Saws".
import { inTreeOrder } from '@lukluk/domain/catalog/categoryTree';
import { nameIn } from '@lukluk/domain/text/languages';
import trim from 'lodash/trim.js';
import { nameKey } from './planning/keys.js';

export const namesInPath = (path) =>
  (path ?? '')
    .split(/[>›]/)
    .map((name) => name.trim())
    .filter(Boolean);

export const joinPath = (names) => names.filter(Boolean).join(' > ');

const STRAY_MARKS = ' .,;:*_-–—。';

/** A category's name but for case, spacing, full-width letters and stray marks at its ends. */
export function categoryKey(name) {
  const key = nameKey(name.normalize('NFKC'));
  return trim(key, STRAY_MARKS) || key;
}

/** What two spellings of a path share. */
export const pathKey = (path, keyOf = categoryKey) => joinPath(namesInPath(path).map(keyOf));

/** Each category's `{ categoryEn, categoryFr }` paths, by its id. Null stands for none. */
export function pathsById(categories) {
  const paths = new Map([[null, { categoryEn: null, categoryFr: null }]]);
  for (const category of inTreeOrder(categories)) {
    const above = paths.get(category.parentId);
    paths.set(category.id, {
      categoryEn: joinPath([above?.categoryEn, nameIn('en', category)]),
      categoryFr: joinPath([above?.categoryFr, nameIn('fr', category)]),
    });
  }
  return paths;
}
