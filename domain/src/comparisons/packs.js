// Lines of one row may be packs of different sizes, whose quantities cannot be compared as they are.
import { packRatio, packsNeeded } from '../names/comparePacks.js';

/** How many of a line's packs make up what is wanted. Null unless its name gives another size. */
export function otherPacksFor({ name, wantedQty }, line) {
  const ratio = line.name === name ? 1 : packRatio(name, line.name);
  return ratio && ratio !== 1 ? packsNeeded(wantedQty, name, line.name) : null;
}

/** The edits that join two rows of `compareOffers`, and work out the quantities of unlike packs. */
export function pairingEdits(row, other) {
  const [kept, joining] = other.item && !row.item ? [other, row] : [row, other];
  const packEdits = joining.cells.flatMap(({ line }) => {
    const qty = line && otherPacksFor(kept, line);
    return qty ? { type: 'setPacksNeeded', lineId: line.id, qty } : [];
  });
  return [{ type: 'pair', lineId: kept.id, otherLineId: joining.id }, ...packEdits];
}
