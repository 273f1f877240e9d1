/** A copy of the list with one of its items at another index. */
export function movedTo(list, item, index) {
  const others = list.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}
