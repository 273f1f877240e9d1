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
  const shared = [];
  const stride = Math.ceil(Math.sqrt(more.length / fewer.length));
  let at = 0;
  for (const posting of fewer) {
    const slot = slotOf(posting);
    while (at + stride < more.length && slotOf(more[at + stride]) <= slot) at += stride;
    while (at + 1 < more.length && slotOf(more[at]) < slot) at++;
    if (slotOf(more[at]) !== slot) continue;
    shared.push(postingOf(slot, placeOfBoth(placeOf(posting), placeOf(more[at]))));
  }
  return shared;
}

/** Slots must come in rising order. One that comes again keeps the better of its places. */
export function post(list, slot, place) {
  const last = list.length - 1;
  if (last < 0 || slotOf(list[last]) !== slot) list.push(postingOf(slot, place));
  else if (placeOf(list[last]) < place) list[last] = postingOf(slot, place);
}

export function createPostings() {
  const lists = new Map();
  return {
    listOf: (key) => lists.get(key) ?? lists.set(key, []).get(key),
    withAll: (keys) =>
      keys
        .map((key) => lists.get(key) ?? [])
        .sort((a, b) => a.length - b.length)
        .reduce(intersect),
  };
}
