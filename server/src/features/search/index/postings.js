// For each key, the products that have it. A posting is one number: a product's slot and a place.

/** Where a product has a word. Its surroundings are its SKU, its categories and its shop. */
export const PLACE = { description: 0, surroundings: 1, name: 2, thing: 3 };

const postingOf = (slot, place) => (slot << 2) | place;
export const slotOf = (posting) => posting >> 2;
export const placeOf = (posting) => posting & 3;

/** A phrase counts where its lowest word is, and is the thing if one of its words in a name is. */
const placeOfBoth = (one, other) =>
  Math.min(one, other) >= PLACE.name ? Math.max(one, other) : Math.min(one, other);

function intersect(fewer, more) {
  const shared = new Int32Array(fewer.length);
  const stride = Math.ceil(Math.sqrt(more.length / (fewer.length || 1)));
  let count = 0;
  for (let own = 0, at = 0; own < fewer.length; own++) {
    const slot = slotOf(fewer[own]);
    while (at + stride < more.length && slotOf(more[at + stride]) <= slot) at += stride;
    while (at + 1 < more.length && slotOf(more[at]) < slot) at++;
    if (slotOf(more[at]) !== slot) continue;
    shared[count++] = postingOf(slot, placeOfBoth(placeOf(fewer[own]), placeOf(more[at])));
  }
  return shared.subarray(0, count);
}

const NONE = new Int32Array(0);

/** Postings are most of the index, and a typed array holds them in half the memory of a plain one. */
class PostingList {
  #room = NONE;
  #length = 0;
  #last = -1;

  /** Slots must come in rising order. One that comes again keeps the better of its places. */
  post(slot, place) {
    const posting = postingOf(slot, place);
    if (posting <= this.#last) return;
    if (slotOf(this.#last) !== slot && ++this.#length > this.#room.length) {
      const full = this.#room;
      this.#room = new Int32Array(Math.ceil(1.4 * this.#length) + 6);
      this.#room.set(full);
    }
    this.#room[this.#length - 1] = this.#last = posting;
  }

  get postings() {
    return this.#room.subarray(0, this.#length);
  }
}

export function createPostings() {
  const lists = new Map();
  return {
    listOf: (key) => lists.get(key) ?? lists.set(key, new PostingList()).get(key),
    withAll(keys) {
      if (!keys.every((key) => lists.has(key))) return NONE;
      return keys
        .map((key) => lists.get(key).postings)
        .sort((a, b) => a.length - b.length)
        .reduce(intersect);
    },
  };
}
