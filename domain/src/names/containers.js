import { stemsOf } from './stems.js';

const ANYTHING = ['mass', 'volume'];

// What goods come in, the kinds of amount that one of them holds, and its spellings.
const CONTAINERS = [
  ['bag', ['mass'], 'bag bg sack sac'],
  ['bottle', ANYTHING, 'bottle btl bouteille flacon botel'],
  ['box', ['mass'], 'box bx boite bokis'],
  ['bucket', ANYTHING, 'bucket pail seau baket'],
  ['bundle', [], 'bundle bunch bale bandel'],
  ['carton', [], 'carton ctn case crate caisse katen'],
  ['drum', ['volume'], 'drum fut bidon dram'],
  ['jar', ANYTHING, 'jar tub pot bocal'],
  ['pack', ['mass'], 'pack packet pk pkt paquet lot paket sachet punnet barquette'],
  ['pallet', [], 'pallet'],
  ['roll', ['length', 'mass'], 'roll coil rouleau couronne rol'],
  ['tin', ANYTHING, 'tin can boite canette pot'],
  ['tray', [], 'tray plateau'],
  ['tube', ANYTHING, 'tube'],
];

const BY_STEM = new Map();
for (const [name, holds, spellings] of CONTAINERS) {
  const container = { name, holds };
  for (const stem of stemsOf(spellings)) {
    BY_STEM.set(stem, [...(BY_STEM.get(stem) ?? []), container]);
  }
}

/** The containers that a stem may name, each `{ name, holds }`: a "boîte" is a box or a tin. */
export const containersOf = (stem) => BY_STEM.get(stem) ?? [];

export const isContainer = (stem, name) =>
  name ? containersOf(stem).some((container) => container.name === name) : BY_STEM.has(stem);

const COUNTED = new Set(
  stemsOf('sheet feuille stick tablet comprime capsule set jeu pair paire ream ramette'),
);

/** Whether a number beside this stem says how many: "box of 50", "500 sheets". */
export const isCounted = (stem) => BY_STEM.has(stem) || COUNTED.has(stem);
