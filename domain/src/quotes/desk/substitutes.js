// What the reply form proposes when the shop answers a requested line with another item.
import { compareMeasures } from '../../names/compareMeasures.js';
import { packsCovered, packsNeeded } from '../../names/comparePacks.js';
import { readMeasures } from '../../names/readMeasures.js';
import { asSold } from '../../names/unitPacks.js';
import { isSameItem } from '../items.js';
import { MAX_QUANTITY } from '../limits.js';

function isAnotherSize(item, requested) {
  const [wanted, offered] = [requested, item].map((line) => readMeasures(asSold(line).name));
  const { missing, extra } = compareMeasures(wanted, offered);
  return missing.length > 0 && extra.length > 0;
}

/** A product that answers a line asked for by name is what was meant, unless its size is another. */
export function isSubstitute(item, requested) {
  if (isSameItem(item, requested)) return false;
  return Boolean(requested.productId) || !item.productId || isAnotherSize(item, requested);
}

/** How many of a substitute make up the requested line: 2 × 20 L takes 4 × 10 L. */
export function proposeQty(item, requested) {
  const needed = packsNeeded(requested.qty, asSold(requested).name, asSold(item).name);
  return Math.min(needed ?? requested.qty, MAX_QUANTITY);
}

/** How much of the requested line `qty` of a substitute cover, or null if the sizes do not tell. */
export function proposeCovers(item, qty, requested) {
  const covered = packsCovered(qty, asSold(item).name, asSold(requested).name);
  return covered === null ? null : Math.min(covered, requested.qty);
}
