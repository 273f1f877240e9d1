// react-query refreshes a list by asking for each loaded page again. Data is prepaid, so only the
// first page and those in view go to the server. The others catch up when they are scrolled to.
import { hashKey, onlineManager } from '@tanstack/react-query';

/**
 * @typedef {object} Progress
 * @property {Set<number>} inView the pages on screen
 * @property {Map<number, ?string>} fresh the pages fetched since the last refresh began, each with
 *   its cursor: a page is due again once the one before it ends elsewhere
 * @property {boolean} isCatchingUp the coming pass goes on with that refresh, and begins no new one
 */

/** @type {WeakMap<object, Progress>} By query, since several screens can show one list. */
const progresses = new WeakMap();

function listAt(client, queryKey) {
  const query = client.getQueryCache().get(hashKey(queryKey));
  if (query && !progresses.has(query)) {
    progresses.set(query, { inView: new Set(), fresh: new Map(), isCatchingUp: false });
  }
  return query && { ...query.state, progress: progresses.get(query) };
}

function isDue({ inView, fresh }, page, { index, cursor }) {
  // A page that has lost all of its items would never come into view.
  const isWanted = index === 0 || inView.has(index) || page.items.length === 0;
  return isWanted && fresh.get(index) !== cursor;
}

const FIRST_PLACE = { index: 0, cursor: null };

const placeAfter = ({ nextCursor }, index) =>
  nextCursor && { index: index + 1, cursor: nextCursor };

/** Options for `useInfiniteQuery`. `fetchPage({ cursor, signal, pageBefore })` asks the server. */
export const pagingOptions = (fetchPage) => ({
  initialPageParam: null,
  getNextPageParam: (page, pages) => placeAfter(page, pages.length - 1),
  async queryFn({ client, queryKey, pageParam, signal }) {
    const place = pageParam ?? FIRST_PLACE;
    const { data, progress } = listAt(client, queryKey);
    if (place.index === 0) {
      if (!progress.isCatchingUp) progress.fresh.clear();
      progress.isCatchingUp = false;
    }
    const pageBefore = data?.pages[place.index];
    if (pageBefore && !isDue(progress, pageBefore, place)) return pageBefore;

    const page = await fetchPage({ cursor: place.cursor ?? undefined, signal, pageBefore });
    progress.fresh.set(place.index, place.cursor);
    return page;
  },
});

/** Fetches the pages in view that the last refresh passed over. */
export function catchUp(client, queryKey) {
  const { data, status, fetchStatus, progress } = listAt(client, queryKey) ?? {};
  const isAtRest = status === 'success' && fetchStatus === 'idle' && progress.fresh.size > 0;
  if (!isAtRest || !onlineManager.isOnline()) return;

  const { pages } = data;
  if (
    pages.slice(1).some((page, before) => isDue(progress, page, placeAfter(pages[before], before)))
  ) {
    progress.isCatchingUp = true;
    client.refetchQueries({ queryKey, exact: true });
  }
}

export function setItemsInView(client, queryKey, items) {
  const { data, progress } = listAt(client, queryKey) ?? {};
  // On the web, a screen that is out of view sees nothing. It comes back to where it was.
  if (!data || items.length === 0) return;
  const ids = new Set(items.map(({ id }) => id));
  progress.inView = new Set(
    data.pages.flatMap((page, index) => (page.items.some(({ id }) => ids.has(id)) ? index : [])),
  );
  catchUp(client, queryKey);
}

/** Pages of different ages can both hold an item. */
export function itemsOfPages({ pages }) {
  const seen = new Set();
  return pages.flatMap(({ items }) => items).filter(({ id }) => !seen.has(id) && seen.add(id));
}
