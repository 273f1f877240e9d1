// Finds what each product has of each clue. It runs for every posting, so it works on plain numbers.
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import { PLACE, placeOf, slotOf } from '../index/postings.js';
import { isInSight, lookUp } from './lookUp.js';

/**
 * @typedef {object} Matches Valid until the next search, so read them before any `await`.
 * @property {number[]} full the slots of the products in sight that meet all of the text
 * @property {(leastShare?: number) => number[]} near the slots of those that meet some of it, but
 *   not of those with only its common words, if these weigh less than `leastShare` of it
 * @property {(slot: number) => number} scoreOf 1 for the very name, and more for the SKU
 * @property {number[]} weights
 */

const CREDIT_BY_PLACE = [0.35, 0.5, 1, 1];
// "Saw chain" asks for a chain, where a chain saw has its words. The most that a product can get is
// less than the step from a word's beginning up to a whole word.
const BONUS = { thing: 0.2, thingAsOtherWord: 0.15, wholeName: 0.2 };
const SKU_SCORES = { exact: 1.2, whole: 1.1, part: 0.33 };
// A word is common once this many products have it.
const COMMON_FROM = 1000;

// A hit is a product's best find for one clue. Its bits: meets, suffices, credit in 1/1000, place.
const MEETS = 1 << 13;
const SUFFICES = 1 << 12;
const hitOf = ({ meets, suffices, credit }, place) =>
  (meets && MEETS) |
  (suffices && SUFFICES) |
  ((credit * CREDIT_BY_PLACE[place] * 1000) << 2) |
  place;
const creditOf = (hit) => (hit & (SUFFICES - 1)) >> 2;

// Clearing a table of hits is far quicker than making one, so all searches share these.
const tables = [];

function emptyTable(number, slots) {
  if (!(tables[number]?.length >= slots)) tables[number] = new Uint16Array(Math.ceil(1.2 * slots));
  return tables[number].fill(0, 0, slots);
}

function note(found, slot, hit) {
  const before = found.hits[slot];
  if (before >= hit) return;
  if (before === 0) found.slots.push(slot);
  if (before < MEETS && hit >= MEETS) found.meeting++;
  found.hits[slot] = hit;
}

function notePostings(found, postings, hitAt) {
  for (let at = 0; at < postings.length; at++)
    note(found, slotOf(postings[at]), hitAt[placeOf(postings[at])]);
}

function noteShelf(found, { slots }, hit) {
  for (const slot of slots) note(found, slot, hit);
}

/** A clue's `hits` by slot, the `slots` that have one, and how many of those are `meeting` it. */
function findHits(index, clue, sight, hits) {
  const { readings, isRequired, isThing, isTheRealThing, length } = clue;
  const found = { hits, slots: [], meeting: 0, isRequired, isThing, isTheRealThing, length };
  for (const reading of readings) {
    const { postings, shelves, lowestPlace } = lookUp(index, reading, sight);
    const hitAt = CREDIT_BY_PLACE.map((_, place) =>
      place < lowestPlace ? 0 : hitOf(reading, place),
    );
    notePostings(found, postings, hitAt);
    for (const shelf of shelves) noteShelf(found, shelf, hitAt[PLACE.surroundings]);
  }
  return found;
}

const rarityOf = ({ meeting, slots }, products) =>
  Math.log(2 + products / (meeting || slots.length || 1));

function meetsAll(required, slot) {
  for (let at = 0; at < required.length; at++) if (required[at].hits[slot] < MEETS) return false;
  return required.length > 0;
}

function findFull(required, shelf, sight) {
  const full = [];
  for (const slot of minBy(required, ({ slots }) => slots.length)?.slots ?? [])
    if (meetsAll(required, slot) && isInSight(shelf[slot], sight)) full.push(slot);
  return full;
}

/** Without the commonest finds that together weigh under `least`. The thing's is always kept. */
function withoutCommonest(finds, weights, least) {
  let dropped = 0;
  return sortBy(finds, ({ slots }) => -slots.length).filter((find) => {
    if (!find.isRequired || find.isThing || find.slots.length < COMMON_FROM) return find.isRequired;
    dropped += weights[finds.indexOf(find)];
    return dropped >= least;
  });
}

function findNear(required, full, shelf, sight, isTaken) {
  const near = [];
  for (const slot of full) isTaken[slot] = 1;
  for (const { hits, slots } of required) {
    for (const slot of slots) {
      if (isTaken[slot] || !(hits[slot] & SUFFICES) || !isInSight(shelf[slot], sight)) continue;
      isTaken[slot] = 1;
      near.push(slot);
    }
  }
  return near;
}

/** How much of the text a product has. It counts for more if that is the thing, or all of its name. */
function pointsOf(slot, finds, weights, nameLength, isNamesake) {
  let points = 0;
  let nameMet = 0;
  let bonus = 0;
  for (let at = 0; at < finds.length; at++) {
    const hit = finds[at].hits[slot];
    points += weights[at] * creditOf(hit);
    if (hit < MEETS || placeOf(hit) < PLACE.name || !finds[at].isRequired) continue;
    if (isNamesake && finds[at].isTheRealThing) continue;
    nameMet += finds[at].length;
    if (placeOf(hit) === PLACE.thing)
      bonus = Math.max(bonus, finds[at].isThing ? BONUS.thing : BONUS.thingAsOtherWord);
  }
  return points * (1 + bonus + BONUS.wholeName * Math.min(1, nameMet / nameLength));
}

/**
 * A score depends only on the product, the clues and their `weights`, which go by rarity unless given.
 *
 * @returns {Matches}
 */
export function scoreProducts(index, { text, clues, weights: given }, sight) {
  const { shelf, nameLength, isNamesake } = index.products;
  const finds = clues.map((clue, at) => findHits(index, clue, sight, emptyTable(at, shelf.length)));
  const required = finds.filter(({ isRequired }) => isRequired);
  const weights = clues.map(
    ({ importance }, at) =>
      given?.[at] ?? Math.ceil(10 * importance * rarityOf(finds[at], index.countProducts())),
  );
  const mostPoints = 1000 * sum(weights) * (1 + BONUS.thing + BONUS.wholeName) || 1;

  const full = findFull(required, shelf, sight);
  const bySku = new Map();
  for (const { slot, extent } of index.skus.holding(text)) {
    bySku.set(slot, SKU_SCORES[extent]);
    if (!meetsAll(required, slot) && isInSight(shelf[slot], sight)) full.push(slot);
  }

  return {
    full,
    near(leastShare = 0) {
      const telling = withoutCommonest(finds, weights, leastShare * sum(weights));
      return findNear(telling, full, shelf, sight, emptyTable(clues.length, shelf.length));
    },
    scoreOf(slot) {
      const score = pointsOf(slot, finds, weights, nameLength[slot], isNamesake[slot]) / mostPoints;
      return bySku.size === 0 ? score : Math.max(score, bySku.get(slot) ?? 0);
    },
    weights,
  };
}
