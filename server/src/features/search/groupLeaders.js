// Which variant stands for its group in a grouped search.
import { onFirstUse } from '@lukluk/domain/names/remember';
import max from 'lodash/max.js';

// A longer name costs a match less than this. Having the size or the SKU that was typed gains more.
const AS_GOOD = 0.08;

function lookUpOf({ id }, slots = []) {
  const table = onFirstUse(() => {
    const isThere = new Uint8Array(id.length);
    for (const slot of slots) isThere[slot] = 1;
    return isThere;
  });
  return (slot) => table()[slot] === 1;
}

/**
 * Returns `leaderOf(group)`, which gives `{ slot, standsForGroup }`. Where the text fits all of the
 * variants that pass, the cheapest stands for them. Otherwise the best match stands for itself.
 *
 * @param {number[] | undefined} matches.slots those that match, or undefined for all
 * @param {number[]} matches.better those of an earlier rank, whose groups have been given there
 */
export function groupLeaders(products, { slots, better, scoreOf }, { passes, payableVt, byPrice }) {
  const [isMatch, isBetter] = [lookUpOf(products, slots), lookUpOf(products, better)];
  const { id, inStock } = products;
  const cheaper = (a, b) =>
    (payableVt(a) - payableVt(b) || inStock[b] - inStock[a] || id[a] - id[b]) < 0 ? a : b;

  function choose(group) {
    const passing = group.slots.filter(passes);
    if (!slots) return { slot: passing.reduce(cheaper), standsForGroup: true };
    if (passing.some(isBetter)) return {};
    const matching = passing.filter(isMatch);
    const scores = matching.map(scoreOf);
    const best = max(scores);
    // Not all need be as good: a paint in Cream scores less, since it might be a cream.
    const asGood = scores.filter((score) => best - score < AS_GOOD);
    const standsForGroup = matching.length === passing.length && asGood.length > scores.length / 2;
    const rivals =
      standsForGroup || byPrice ? matching : matching.filter((_, at) => scores[at] === best);
    return { slot: rivals.reduce(cheaper), standsForGroup };
  }

  const leaders = new Map();
  return (group) => {
    if (!leaders.has(group)) leaders.set(group, choose(group));
    return leaders.get(group);
  };
}
