// Lines of one row may be packs of different sizes, whose quantities cannot be compared as they are.
import { compareMeasures } from '../names/compareMeasures.js';
import { judgeNames, readNames } from '../names/compareNames.js';
import { packRatio, packsNeeded } from '../names/comparePacks.js';
import { readMeasures } from '../names/readMeasures.js';
import { onceForEach } from '../names/remember.js';
import { withPackInName } from '../names/unitPacks.js';
import { MAX_QUANTITY } from '../quotes/limits.js';

const measuresOf = onceForEach(({ name }) => readMeasures(name));

/** Most names do, which is much quicker to tell than how their packs compare. */
function measuresAlike(wanted, name) {
  const { missing, extra } = compareMeasures(measuresOf(wanted), readMeasures(name));
  return missing.length + extra.length === 0;
}

/** How many of a line's packs make up what is wanted. Null unless its name gives another size. */
export function otherPacksFor(wanted, line) {
  const { name, wantedQty } = wanted;
  const own = withPackInName(line).name;
  const ratio = own === name || measuresAlike(wanted, own) ? 1 : packRatio(name, own);
  if (!ratio || ratio === 1) return null;
  return Math.min(packsNeeded(wantedQty, name, own), MAX_QUANTITY);
}

/** Two rows that are being paired: first the one that gives the name and the pack size. */
export const keptFirst = (row, other) => (other.item && !row.item ? [other, row] : [row, other]);

export const pairEdit = (row, other) => ({ type: 'pair', lineId: row.id, otherLineId: other.id });

/**
 * How to join two rows of `compareOffers`. If `needsQty`, their sizes differ and cannot be compared,
 * so `edits` takes how many of `joining` make up `kept`.
 */
export function pairingOf(row, other) {
  const [kept, joining] = keptFirst(row, other);
  const isOtherSize = judgeNames(readNames(kept), readNames(joining)).fit === 'other_size';
  const packEdits = (qty) =>
    joining.lineIds.map((lineId) => ({ type: 'setPacksNeeded', lineId, qty }));
  return {
    kept,
    joining,
    needsQty: isOtherSize && packRatio(kept.name, joining.name) === null,
    edits: (qty) => [pairEdit(kept, joining), ...(qty ? packEdits(qty) : [])],
  };
}
