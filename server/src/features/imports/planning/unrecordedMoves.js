// 1.0.0 kept no record of where a category was. A file's own products show it: each function here
// gives the categories that some of the file's paths have become, by path.
import { namesOf } from '@lukluk/domain/text/languages';
import countBy from 'lodash/countBy.js';
import findKey from 'lodash/findKey.js';
import groupBy from 'lodash/groupBy.js';
import { categoryKey, joinPath, namesInPath, pathKey } from '../categoryPaths.js';
import { mainName } from './keys.js';

const pathFieldOf = ({ categoryEn }) => (categoryEn ? 'categoryEn' : 'categoryFr');

const isCalled = (category, name) =>
  namesOf(category).some((own) => categoryKey(own) === categoryKey(name));

/** The products are in a category of the path's name, which is further down or hidden. */
export function movesShownBy(entries, byId) {
  const moves = new Map();
  const seen = new Set();
  for (const { values, matches, source } of entries) {
    const [path, home] = [values[pathFieldOf(values)], matches[0]?.categoryId];
    if (!path || !home || source.isExport || seen.has(`${home} ${path}`)) continue;
    seen.add(`${home} ${path}`);
    const names = namesInPath(path);
    const line = byId.get(home).path.map((id) => byId.get(id));
    names.forEach((name, depth) => {
      const place = line.findIndex((category) => isCalled(category, name));
      const isFurtherDown =
        place > depth &&
        names.slice(0, depth).every((above, at) => isCalled(line[place - depth + at], above));
      if (isFurtherDown || line[place]?.listed === false) {
        moves.set(pathKey(joinPath(names.slice(0, depth + 1))), line[place]);
      }
    });
  }
  return moves;
}

/** The id of the category in which the owner has put most of these entries' products. */
function commonHome(entries, isOwnersEdit) {
  const refiled = entries.flatMap((entry) => {
    const [product] = entry.matches;
    return isOwnersEdit(product, entry, pathFieldOf(entry.values)) ? product : [];
  });
  return findKey(countBy(refiled, 'categoryId'), (count) => count > entries.length / 2);
}

/** Most of the products are in one category, whose name the file does not have. */
export function renamingsShownBy(entries, byId, isOwnersEdit) {
  const byPath = groupBy(
    entries.filter(({ values, matches }) => matches.length === 1 && values[pathFieldOf(values)]),
    ({ values }) => values[pathFieldOf(values)],
  );
  const namesInFile = new Set(Object.keys(byPath).flatMap(namesInPath).map(categoryKey));
  const renamings = new Map();
  for (const [path, listed] of Object.entries(byPath)) {
    const names = namesInPath(path);
    let home = byId.get(commonHome(listed, isOwnersEdit));
    // Of "Roofing > Caps" and "Roofs > Caps", it is Roofing that was renamed.
    while (home && names.length > 1 && isCalled(home, names.at(-1))) {
      home = byId.get(home.parentId);
      names.pop();
    }
    if (home?.id && !namesInFile.has(categoryKey(mainName(home)))) {
      renamings.set(pathKey(joinPath(names)), home);
    }
  }
  return renamings;
}
