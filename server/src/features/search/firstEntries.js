// Filters and orders products, and picks the first few after a position.
import sortBy from 'lodash/sortBy.js';
import sortedIndex from 'lodash/sortedIndex.js';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import { ON_REQUEST } from '../catalog/lists/orders.js';
import { isInSight } from './engine/lookUp.js';
import { Shortlist } from './engine/shortlist.js';
import { groupLeaders } from './groupLeaders.js';
import { shuffled } from './index/catalogIndex.js';
import { pricesAt } from './pricesAt.js';

const MOST_RUNS_A_SHELF = 16;

export const directionOf = (sort) => (sort === '-price' ? -1 : 1);

/** Keys rise in either direction, and a price on request comes last. */
export const priceKey = (price, direction) => (price === ON_REQUEST ? price : direction * price);

/** What a search makes of a shelf, and of a slot. */
function rulesOf(index, search, matches) {
  const { products } = index;
  const { sight, shelves, ids, inStock, featured, deal, grouped, sort, now } = search;
  const { payableVt, isOnDeal } = pricesAt(now, index);
  const [byPrice, direction] = [sort !== 'relevance', directionOf(sort)];

  const groupOf = (slot) => grouped && products.group[slot];
  const cardIdOf = (slot) => groupOf(slot)?.id ?? products.id[slot];
  const tieBreakOf = (slot) => (byPrice ? direction * cardIdOf(slot) : shuffled(cardIdOf(slot)));
  const { scoreOf = (slot) => -shuffled(products.group[slot]?.id ?? products.id[slot]) } = matches;

  return {
    looksOn: (shelf) => isInSight(shelf, sight) && (!shelves || shelves.has(shelf)),
    passes: (slot) =>
      (!inStock || products.inStock[slot]) &&
      (!featured || products.featured[slot]) &&
      (!ids || ids.has(products.id[slot])) &&
      (!deal || isOnDeal(slot, deal)),
    keyOf: (slot) => (byPrice ? priceKey(payableVt(slot), direction) : -scoreOf(slot)),
    tieBreakOf,
    /** Returns `leaderOf(slot)`: which of those that `passes` is shown on the slot's card. */
    leadersAmong(passes) {
      const leaderOf = groupLeaders(products, matches, { passes, payableVt, byPrice });
      return (slot) => (groupOf(slot) ? leaderOf(groupOf(slot)) : { slot });
    },
  };
}

/**
 * A run is the `slots` that a shelf by itself would show, in order, and their `keys`. A group with
 * variants on several shelves is in the run of each, so its leader is chosen again among them.
 */
function runOf({ slots }, { passes, keyOf, leadersAmong }) {
  const leaderOf = leadersAmong((slot) => slots.has(slot) && passes(slot));
  const shown = [...slots].filter((slot) => passes(slot) && leaderOf(slot).slot === slot);
  const inOrder = Int32Array.from(sortBy(shown, keyOf));
  return { slots: inOrder, keys: inOrder.map(keyOf) };
}

/** With no text, a shelf keeps its run until its products change, or a deal starts or ends. */
function runsOf(index, { sight, sort, grouped, inStock, featured, deal, now }, rules) {
  const runs = [];
  for (const shop of index.shelves.shops.values()) {
    const lacksDeal = deal && deal !== 'any' && !shop.deals.has(deal);
    if (lacksDeal || (sight.shopId && sight.shopId !== shop.id)) continue;
    const dealChangesSoFar = sortedLastIndex(shop.dealsChangeAt, +now);
    const name = [sort, !!grouped, !!inStock, !!featured, deal, dealChangesSoFar].join();
    for (const shelf of shop.shelves.values()) {
      if (shelf.slots.size === 0 || !rules.looksOn(shelf)) continue;
      if (!shelf.runs.has(name)) {
        if (shelf.runs.size === MOST_RUNS_A_SHELF) shelf.runs.clear();
        shelf.runs.set(name, runOf(shelf, rules));
      }
      runs.push(shelf.runs.get(name));
    }
  }
  return runs;
}

/**
 * The first `size` of the matches' `slots`, or of all products, that pass and follow `after`.
 *
 * @param {import('./resultPage.js').Search} search
 */
export function pickFirstEntries(index, search, matches, { size, after }) {
  const rules = rulesOf(index, search, matches);
  const passes = (slot) => rules.looksOn(index.products.shelf[slot]) && rules.passes(slot);
  const leaderOf = rules.leadersAmong(passes);
  const first = new Shortlist(size, after);

  function consider(slot, key) {
    if (key > first.lastKey) return;
    const tieBreak = rules.tieBreakOf(slot);
    if (!first.hasRoomFor(key, tieBreak) || !passes(slot)) return;
    const { slot: leader, standsForGroup } = leaderOf(slot);
    if (leader === slot) first.add({ key, tieBreak, slot, match: matches.match, standsForGroup });
  }

  function considerRun({ slots, keys }) {
    let at = after ? sortedIndex(keys, after.key) : 0;
    for (; at < keys.length && keys[at] <= first.lastKey; at++) consider(slots[at], keys[at]);
  }

  if (matches.slots) for (const slot of matches.slots) consider(slot, rules.keyOf(slot));
  else runsOf(index, search, rules).forEach(considerRun);
  return first.entries;
}
