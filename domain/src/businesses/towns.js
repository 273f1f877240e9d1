import { wordsOf } from '../text/fold.js';

const TOWNS = [
  'Port Vila',
  'Luganville',
  'Lenakel',
  'Lakatoro',
  'Isangel',
  'Norsup',
  'Port Olry',
  'Saratamata',
  'Sola',
  'Mele',
];

const lettersOf = (town) => wordsOf(town).join('');

/**
 * A typed town in the spelling that is already known, so that "port-vila" and "Port Vila" are one
 * choice in the shoppers' filter. `inUse` holds the towns of other shops.
 */
export const knownSpelling = (typed, inUse = []) =>
  [...TOWNS, ...inUse].find((town) => lettersOf(town) === lettersOf(typed)) ??
  typed.replace(/\s+/g, ' ');

export const suggestedTowns = (typed) =>
  TOWNS.filter((town) => town !== typed && lettersOf(town).includes(lettersOf(typed)));
