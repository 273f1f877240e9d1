// Each of these gives a wanted list as it is after one change.
import { readLastNumber } from './reading/counts.js';
import { wantedItem } from './wantedLists.js';

/** Adds what `readList` found to the end. */
export function withRead(list, { items, skipped = [] }) {
  const firstId = Math.max(-1, ...list.items.map(({ id }) => id)) + 1;
  const added = items.map(({ qty, name }, at) => ({
    ...wantedItem({ qty, nameEn: name }, firstId + at),
    otherReading: qty === 1 ? readLastNumber(name) : null,
  }));
  return {
    ...list,
    items: [...list.items, ...added],
    skipped: [...new Set([...list.skipped, ...skipped])],
  };
}

export const withoutSkipped = (list, lines) => ({
  ...list,
  skipped: list.skipped.filter((line) => !lines.includes(line)),
});

const withItem = (list, itemId, change) => ({
  ...list,
  items: list.items.map((item) => (item.id === itemId ? change(item) : item)),
});

export const withQuantity = (list, itemId, qty) =>
  withItem(list, itemId, (item) => ({ ...item, qty, otherReading: null }));

/** Under another name it is another item, so nothing that was picked or sent stands for it. */
export const withName = (list, itemId, nameEn) =>
  withItem(list, itemId, ({ qty, cartLine }) => wantedItem({ qty, nameEn, cartLine }, itemId));

/** One "12mm rod 15" becomes 15 of "12mm rod". */
export const withOtherReading = (list, { id, otherReading: { qty, name } }) =>
  withQuantity(withName(list, id, name), id, qty);

export const withoutOtherReadings = (list) => ({
  ...list,
  items: list.items.map((item) => (item.otherReading ? { ...item, otherReading: null } : item)),
});

export const withPick = (list, itemId, shopId, pick) =>
  withItem(list, itemId, (item) => ({ ...item, picks: { ...item.picks, [shopId]: pick } }));

export const withoutItem = (list, itemId) => ({
  ...list,
  items: list.items.filter(({ id }) => id !== itemId),
});

/** Undoes `withoutItem`, also where the item's id has gone to a newer one since. */
export function withItemBack(list, item) {
  const ids = list.items.map(({ id }) => id);
  const id = ids.includes(item.id) ? Math.max(...ids) + 1 : item.id;
  return { ...list, items: [...list.items, { ...item, id }].sort((a, b) => a.id - b.id) };
}

/** Takes in the reply to `askShops`. Every request has the list's lines, in order. */
export const asSent = (list, { comparisonId, requests: [request] }) => ({
  ...list,
  items: list.items.map((item, at) => ({
    ...item,
    lineId: request.lines[at]?.id ?? null,
    cartLine: null,
  })),
  sentAs: comparisonId ? { comparisonId } : { requestId: request.id },
});
