const precedes = (key, tieBreak, other) =>
  key < other.key || (key === other.key && tieBreak < other.tieBreak);

const follows = (key, tieBreak, other) =>
  key > other.key || (key === other.key && tieBreak > other.tieBreak);

/** Keeps in order the `size` lowest of the `{ key, tieBreak }` that it is given, without sorting all. */
export class Shortlist {
  entries = [];
  /** No higher key has room. */
  lastKey = Infinity;

  /** Only what comes after the position `after` has room. */
  constructor(size, after) {
    this.size = size;
    this.after = after;
  }

  hasRoomFor(key, tieBreak) {
    const { entries, size, after, lastKey } = this;
    if (key > lastKey || (key === lastKey && tieBreak >= entries[size - 1].tieBreak)) return false;
    return !after || follows(key, tieBreak, after);
  }

  add(entry) {
    const { entries, size } = this;
    let at = Math.min(entries.length, size - 1);
    for (; at > 0 && precedes(entry.key, entry.tieBreak, entries[at - 1]); at--)
      entries[at] = entries[at - 1];
    entries[at] = entry;
    if (entries.length === size) this.lastKey = entries[size - 1].key;
  }
}
