const precedes = (key, tieBreak, other) =>
  key < other.key || (key === other.key && tieBreak < other.tieBreak);

/** Keeps in order the `size` lowest of the `{ key, tieBreak }` that it is given, without sorting all. */
export class Shortlist {
  entries = [];

  /** Only what comes after the position `after` has room. */
  constructor(size, after) {
    this.size = size;
    this.after = after;
  }

  hasRoomFor(key, tieBreak) {
    const { entries, size, after } = this;
    if (entries.length === size && !precedes(key, tieBreak, entries[size - 1])) return false;
    return !after || precedes(after.key, after.tieBreak, { key, tieBreak });
  }

  add(entry) {
    const { entries, size } = this;
    let at = Math.min(entries.length, size - 1);
    for (; at > 0 && precedes(entry.key, entry.tieBreak, entries[at - 1]); at--)
      entries[at] = entries[at - 1];
    entries[at] = entry;
  }
}
