import { synonymsOf } from '@lukluk/domain/names/meanings';
import { readName } from '@lukluk/domain/names/readName';
import { isId } from '@lukluk/domain/validation/fields';
import { nameKey } from './index/shelves.js';

const under = (shelves, isWanted) =>
  new Set(shelves.filter(({ categories }) => categories.some(isWanted)));

/** The shelves of one of a shop's categories, and of those below it. */
export const shelvesUnder = (index, shopId, categoryId) =>
  under(index.shelves.ofShop(shopId), ({ id }) => id === categoryId);

/** A name stands for its translations too: the trade's, and those that any shop has paired it with. */
function shelvesNamed(shelves, name) {
  const { terms, measures } = readName(name);
  const synonyms = terms.length === 1 && measures.length === 0 ? synonymsOf(terms[0]) : [];
  const typed = nameKey(name);
  const wanted = new Set([typed, ...synonyms.map((stems) => stems.join(' '))]);
  for (const { categories } of shelves) {
    const keys = categories.at(-1)?.nameKeys;
    if (keys?.includes(typed)) keys.forEach((key) => wanted.add(key));
  }
  return under(shelves, ({ nameKeys }) => nameKeys.some((key) => wanted.has(key)));
}

/**
 * The shelves of a category that is given by id or by name. Digits may be either. They are the id of
 * one of the chosen shop's categories, or else a name if any shop uses it, or else any shop's id.
 */
export function shelvesOfCategory(index, category, shopId) {
  const inShop = shelvesUnder(index, shopId, category);
  if (inShop.size > 0) return inShop;
  const listed = index.shelves.all().filter((shelf) => shelf.listed);
  const named = shelvesNamed(listed, category);
  return named.size > 0 || !isId(category) ? named : under(listed, ({ id }) => id === category);
}
