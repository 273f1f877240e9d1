/** A copy of the list with one of its items at another index. */
export function movedTo(list, item, index) {
  const others = list.filter((other) => other !== item);
  return [...others.slice(0, index), item, ...others.slice(index)];
}

/** A copy of the list without the item if it has it, and else with it at the end. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
