// Lines of one row may be packs of different sizes, whose quantities cannot be compared as they are.
import { compareNames, readNames } from '../names/compareNames.js';
import { packRatio, packsNeeded } from '../names/comparePacks.js';
import { MAX_QUANTITY } from '../quotes/limits.js';

/** How many of a line's packs make up what is wanted. Null unless its name gives another size. */
export function otherPacksFor({ name, wantedQty }, line) {
  const ratio = line.name === name ? 1 : packRatio(name, line.name);
  if (!ratio || ratio === 1) return null;
  return Math.min(packsNeeded(wantedQty, name, line.name), MAX_QUANTITY);
}

/**
 * How to join two rows of `compareOffers`: the one `kept` gives the name and quantity. If `needsQty`,
 * their sizes differ and cannot be compared, so `edits` takes how many of `joining` make up `kept`.
 */
export function pairingOf(row, other) {
  const [kept, joining] = other.item && !row.item ? [other, row] : [row, other];
  const isOtherSize = compareNames(readNames(kept), readNames(joining))?.fit === 'other_size';

  const packEdits = (givenQty) =>
    joining.cells.flatMap(({ line }) => {
      const qty = line && (otherPacksFor(kept, line) ?? givenQty);
      return qty ? { type: 'setPacksNeeded', lineId: line.id, qty } : [];
    });
  return {
    kept,
    joining,
    needsQty: isOtherSize && packRatio(kept.name, joining.name) === null,
    edits: (qty) => [{ type: 'pair', lineId: kept.id, otherLineId: joining.id }, ...packEdits(qty)],
  };
}
