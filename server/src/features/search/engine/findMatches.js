// The engine's one entry, for shoppers' and owners' searches and for matching.
import maxBy from 'lodash/maxBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod/v3';
import { slotOf } from '../index/postings.js';
import { MAX_CLUES, readClues } from './clues.js';
import { addGuesses } from './guesses.js';
import { isSold, lookUp } from './lookUp.js';
import { scoreProducts } from './scoring.js';

/**
 * All that scores take from other products: each clue's weight, and, if guesses were made, which
 * clues were misspelt. A cursor carries it, so that edits between two pages move no other product.
 */
export const basisSchema = z.object({
  weights: z.array(z.number().int().min(1).max(1000)).max(MAX_CLUES),
  misspelt: z.array(z.number().int().safe()).max(MAX_CLUES).optional(),
});

/** The corrections that one product was found by. */
function correctionsFor(slot, index, clues, sight) {
  function isFound(reading) {
    const { postings, shelves } = lookUp(index, reading, sight);
    return (
      shelves.includes(index.products.shelf[slot]) || postings.some((at) => slotOf(at) === slot)
    );
  }
  const corrections = clues
    .filter(({ readings }) => readings.some(({ correction }) => correction))
    .map(({ readings }) => readings.filter((reading) => reading.meets && isFound(reading)))
    .flatMap((found) => maxBy(found, 'credit')?.correction ?? []);
  return uniqBy(corrections, 'typed');
}

/**
 * The products in sight that match a text, as scoring.js' `Matches`. Mistakes are guessed
 * at if nothing matches in full. Filters are no part of that: sold-out rice is still spelt right.
 *
 * @param {import('./lookUp.js').Sight} sight
 * @param {{ basis?: object, alwaysGuess?: boolean }} [options]
 */
export function findMatches(index, text, sight, { basis, alwaysGuess } = {}) {
  const clues = readClues(text, index);
  function score(misspelt) {
    const { weights, ...matches } = scoreProducts(index, { ...basis, text, clues }, sight);
    return {
      ...matches,
      basis: { weights, misspelt },
      correctionsFor: (slot) => correctionsFor(slot, index, clues, sight),
    };
  }

  if (!alwaysGuess && !basis?.misspelt) {
    const asTyped = score();
    if (basis || sight.isStrict || asTyped.full.length > 0) return asTyped;
  }

  const known = { ...index, isSold: (reading) => isSold(index, reading, sight) };
  // A trade word is spelt right even if no one sells it: rice must not turn into dice.
  const isMisspelt = ({ kind, isTradeWord, readings }) =>
    kind === 'word' && !isTradeWord && !readings.some(known.isSold);
  const misspelt = clues.filter((clue, at) => basis?.misspelt.includes(at) ?? isMisspelt(clue));
  addGuesses(text, clues, misspelt, known);
  return score(misspelt.map((clue) => clues.indexOf(clue)));
}
