import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/query-core';
import { MAX_STORED_CHARACTERS, persistOptions } from '../../app/src/services/storedQueries';
import { signIn, signOut } from '../../app/src/stores/session';

const { persister, dehydrateOptions } = persistOptions;

/** Stores `[queryKey, data]` pairs, oldest first. */
async function store(entries) {
  const client = new QueryClient();
  entries.forEach(([key, data], index) => client.setQueryData(key, data, { updatedAt: index + 1 }));
  await persister.persistClient({ clientState: dehydrate(client, dehydrateOptions) });
}

const restore = async () => (await persister.restoreClient()).clientState.queries;
const restoredKeys = async () => (await restore()).map(({ queryKey }) => queryKey.join('/'));

test('the stored cache is bounded, and keeps what was seen last', async () => {
  const third = 'x'.repeat(MAX_STORED_CHARACTERS / 3);
  await store([1, 2, 3, 4].map((number) => [['catalog', number], third]));

  expect(await restoredKeys()).toEqual(['catalog/4', 'catalog/3']);
  expect((await AsyncStorage.getItem('lukluk.queries')).length).toBeLessThan(MAX_STORED_CHARACTERS);
});

test('a long list is stored as its first pages', async () => {
  const pageParams = Array.from({ length: 80 }, (_, index) => index);
  await store([
    [['catalog'], { pageParams, pages: pageParams.map((id) => ({ items: [{ id }] })) }],
  ]);

  const [{ state }] = await restore();
  expect(state.data.pageParams).toEqual([0, 1, 2, 3]);
  expect(state.data.pages).toHaveLength(4);
});

test('private replies come back only for the user who fetched them', async () => {
  await signIn({ token: 'first', user: { id: '1' } });
  await store([
    [['catalog'], 'shops'],
    [['quotes'], 'mine'],
  ]);
  expect(await restoredKeys()).toEqual(['quotes', 'catalog']);

  await signOut();
  expect(await restoredKeys()).toEqual(['catalog']);

  await signIn({ token: 'second', user: { id: '2' } });
  expect(await restoredKeys()).toEqual(['catalog']);
});
