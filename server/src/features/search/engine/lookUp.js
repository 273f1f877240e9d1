import { PLACE, placeOf, slotOf } from '../index/postings.js';

/**
 * @typedef {object} Sight What a search can see, before any filter.
 * @property {string} [shopId]
 * @property {boolean} [withUnlisted] for a shop's own members
 * @property {boolean} [isStrict] only names, SKUs and categories count, and nothing is guessed
 */

/** @param {Sight} sight */
export const isInSight = (shelf, { shopId, withUnlisted }) =>
  shelf !== null && (shelf.listed || withUnlisted === true) && (!shopId || shelf.shopId === shopId);

const postingsOf = (index, { source, keys }) =>
  source === 'skus' ? index.skus.withPart(keys[0]) : index[source].withAll(keys);

function shelvesOf({ shelves }, { source, keys, lowestPlace }, sight) {
  if (source !== 'words' || lowestPlace > PLACE.surroundings) return [];
  const ofShops = sight.isStrict ? [] : shelves.shopIdsWith(keys).flatMap(shelves.ofShop);
  return [...shelves.inCategoriesWith(keys), ...ofShops].filter((shelf) => isInSight(shelf, sight));
}

/** Where a reading is found: in products' own `postings`, and on whole `shelves`. */
export const lookUp = (index, reading, sight) => ({
  postings: postingsOf(index, reading),
  shelves: shelvesOf(index, reading, sight),
  lowestPlace: Math.max(reading.lowestPlace, sight.isStrict ? PLACE.surroundings : 0),
});

export const isSold = (index, reading, sight) =>
  postingsOf(index, reading).some(
    (posting) =>
      placeOf(posting) >= reading.lowestPlace &&
      isInSight(index.products.shelf[slotOf(posting)], sight),
  ) || shelvesOf(index, reading, sight).some(({ slots }) => slots.size > 0);
