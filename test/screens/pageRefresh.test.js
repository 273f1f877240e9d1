import { InfiniteQueryObserver } from '@tanstack/react-query';
import { itemsOfPages, pagingOptions, setItemsInView } from '../../app/src/services/pageRefresh';
import { createQueryClient } from '../../app/src/services/queryClient';

const PAGE_SIZE = 3;
const queryKey = ['list'];

/** A list of the ids 10, 20 … 150, with all five pages loaded. `asked` collects the cursors sent. */
async function loadList() {
  const server = { ids: Array.from({ length: 15 }, (_, index) => (index + 1) * 10), asked: [] };
  async function fetchPage({ cursor = 0 }) {
    server.asked.push(cursor);
    const rest = server.ids.filter((id) => id > cursor).sort((a, b) => a - b);
    const items = rest.slice(0, PAGE_SIZE).map((id) => ({ id }));
    return { items, nextCursor: rest.length > PAGE_SIZE ? items.at(-1).id : null };
  }
  const client = createQueryClient();
  const observer = new InfiniteQueryObserver(client, { queryKey, ...pagingOptions(fetchPage) });
  for (let page = 0; page < 5; page++) await observer.fetchNextPage();
  server.asked = [];

  return {
    server,
    refresh: () => observer.refetch(),
    shown: () => itemsOfPages(client.getQueryData(queryKey)).map(({ id }) => id),
    async scrollTo(id) {
      setItemsInView(client, queryKey, [{ id }]);
      if (client.isFetching()) await observer.refetch({ cancelRefetch: false });
    },
  };
}

test('a refresh fetches the first page and the one in view, and each other once it is reached', async () => {
  const { server, refresh, scrollTo, shown } = await loadList();
  await scrollTo(110);
  expect(server.asked).toEqual([]);

  await refresh();
  expect(server.asked).toEqual([0, 90]);
  expect(shown()).toEqual(server.ids);

  for (const id of [80, 110, 80, 10]) await scrollTo(id);
  expect(server.asked).toEqual([0, 90, 60]);
});

test.each([
  ['an item is added', (ids) => [5, ...ids]],
  ['pages of items are added', (ids) => [1, 2, 3, 4, 5, 6, 7, ...ids]],
  ['an item is removed', (ids) => ids.slice(1)],
  ['pages of items are removed', (ids) => ids.slice(7)],
])('when %s, a reader scrolling down meets each item once', async (_, change) => {
  const { server, refresh, scrollTo, shown } = await loadList();
  server.ids = change(server.ids);
  await refresh();

  for (let place = 0; place < shown().length; place++) {
    await scrollTo(shown()[place]);
    expect(new Set(shown()).size).toBe(shown().length);
  }
  expect(shown()).toEqual(server.ids.slice(0, 15));
});
