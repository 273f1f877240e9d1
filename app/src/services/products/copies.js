// A reply may hold products at any depth. They are known by their fields, so a new kind of reply
// needs no code here.

const isObject = (value) => typeof value === 'object' && value !== null;

/** A product as the members of its shop get it, which they do while it is hidden too. */
export const isOwnCopy = (value) => 'listed' in value;

const isCopy = (value) => 'priceVt' in value && ('deals' in value || isOwnCopy(value));

export function copiesIn(data) {
  if (!isObject(data)) return [];
  return isCopy(data) ? [data] : Object.values(data).flatMap(copiesIn);
}

/** Not so a preview, nor data other than JSON, for which structural sharing is turned off. */
export const holdsRealReply = ({ meta, options }) =>
  !meta?.isPreview && options.structuralSharing !== false;

/**
 * `data` with each product put through `change`. One that `isGone` leaves its list. Whatever has not
 * changed stays the same object, so it is not drawn again.
 */
export function withCopies(data, change) {
  if (!isObject(data)) return data;
  if (isCopy(data)) return change(data);

  const parts = Object.values(data);
  const changed = parts.map((part) => withCopies(part, change));
  if (changed.every((part, index) => part === parts[index])) return data;
  if (Array.isArray(data)) return changed.filter((item) => !item?.isGone);
  return Object.fromEntries(Object.keys(data).map((key, index) => [key, changed[index]]));
}
