import intersection from 'lodash/intersection.js';
import { readShopsPage } from '../catalog/shops.js';
import { readClues } from './engine/clues.js';
import { addGuesses } from './engine/guesses.js';

/** The shops whose names have every word of the text, or what it may be a mistake for. */
function shopIdsLike({ vocabulary, shelves }, text) {
  const shopIdsOf = ({ keys, meets }) => (meets ? shelves.shopIdsWith(keys) : []);
  const isSold = (reading) => shopIdsOf(reading).length > 0;
  const clues = readClues(text, { vocabulary }).filter(({ isRequired }) => isRequired);
  const misspelt = clues.filter(({ readings }) => !readings.some(isSold));
  addGuesses(text, clues, misspelt, { vocabulary, isSold });
  return intersection(...clues.map(({ readings }) => readings.flatMap(shopIdsOf)));
}

/** The page of `readShopsPage`. If no name holds `q` as it was typed, mistakes in it are forgiven. */
export async function searchShops({ db, searchIndex }, query, now) {
  const asTyped = await readShopsPage(db, query, now);
  if (!query.q || asTyped.items.length > 0) return asTyped;
  const ids = shopIdsLike(await searchIndex.currentShelves(), query.q);
  return readShopsPage(db, { ...query, q: '', ids }, now);
}
