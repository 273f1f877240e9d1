import AsyncStorage from '@react-native-async-storage/async-storage';
import { writeToken } from '../../app/src/platform/tokenStorage';
import { findCartGroup } from '../../app/src/stores/cart';
import { useUnreadableRow, useUnsavedRows } from '../../app/src/stores/deviceRow';
import { findDraft } from '../../app/src/stores/drafts';
import { hydrateStores, persistedStore } from '../../app/src/stores/persistedStore';
import { usePreferences } from '../../app/src/stores/preferences';
import { privateStore } from '../../app/src/stores/privateStore';
import { forgetDeletedUser, signIn, signOut } from '../../app/src/stores/session';
import releasedRows from '../releases/1.0.0/device.json';

const row = (version, state) => JSON.stringify({ state, version });
const signInAs = (id) => signIn({ token: `token-${id}`, user: { id } });

async function rowsOf(name) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(name));
  return Object.fromEntries(await AsyncStorage.multiGet(keys));
}

/** Declares a store and reads it, as a start of the app does. */
async function open(options) {
  const store = persistedStore({ name: 'notes', ...options }, () => ({ notes: [] }));
  await store.persist.rehydrate();
  return store;
}

const adding =
  (note) =>
  ({ notes }) => ({ notes: [...notes, note] });

test('the rows of 1.0.0 come through whole, for their owner alone', async () => {
  const released = (name) => JSON.parse(releasedRows[`lukluk.${name}`]).state;
  const { userId } = released('session');
  const { groups } = released('cart');
  await AsyncStorage.multiSet(Object.entries(releasedRows));
  await writeToken(releasedRows['lukluk.token']);
  await hydrateStores();
  await signInAs(userId);

  expect(groups.map(({ shop }) => findCartGroup(shop.id))).toMatchObject(groups);
  for (const { authorId, ...draft } of released('drafts').drafts) {
    expect(findDraft(authorId, draft.key)).toMatchObject(draft);
    expect(findDraft('another', draft.key)).toBeUndefined();
  }
  expect(usePreferences.getState()).toMatchObject({ language: 'fr', colorScheme: 'dark' });
  await signOut();
  expect(findCartGroup(groups[0].shop.id)).toBeUndefined();
});

describe('a stored row', () => {
  it('cannot rise in version without a migration', async () => {
    await expect(open({ version: 3, migrations: { 3: adding('three') } })).rejects.toThrow(
      'needs migrations[2]',
    );
  });

  it('goes through each migration in turn, once', async () => {
    const layout = { version: 3, migrations: { 2: adding('two'), 3: adding('three') } };
    await AsyncStorage.setItem('lukluk.notes', row(1, { notes: ['one'] }));
    await open(layout);

    expect((await open(layout)).getState().notes).toEqual(['one', 'two', 'three']);
    expect(Object.keys(await rowsOf('notes'))).toEqual(['lukluk.notes.v3']);
  });

  it('stays while a full disk cannot take its migrated copy', async () => {
    const older = row(1, { notes: ['one'] });
    await AsyncStorage.setItem('lukluk.notes', older);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
    const store = await open({ version: 2, migrations: { 2: adding('two') } });

    expect(store.getState().notes).toEqual(['one', 'two']);
    expect(await rowsOf('notes')).toEqual({ 'lukluk.notes': older });
  });

  it('is left alone by an older app', async () => {
    const newer = { version: 2, migrations: { 2: adding('two') } };
    await (await open(newer)).setState(adding('new'));
    await (await open({ version: 1 })).setState(adding('old'));
    expect((await open(newer)).getState().notes).toEqual(['new']);
  });

  it.each([
    ['is cut short', '{"state":{"notes":["on'],
    ['fails its migration', row(1, { notes: 7 })],
    ['has an unknown version', row(9, { notes: [] })],
  ])('is set aside and reported if it %s', async (_, text) => {
    await AsyncStorage.setItem('lukluk.notes', text);
    const store = await open({ version: 2, migrations: { 2: adding('two') } });
    await store.setState(adding('fresh'));

    expect(Object.values(await rowsOf('notes'))).toEqual([text, row(2, { notes: ['fresh'] })]);
    expect(useUnreadableRow.getState().error.message).toBe('lukluk.notes cannot be read.');
  });

  it('is not written over after a failure to read it, and counts as unsaved', async () => {
    await AsyncStorage.setItem('lukluk.notes', row(1, { notes: ['one'] }));
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('The disk is busy.'));
    await (await open({ version: 1 })).setState(adding('two'));
    expect(useUnsavedRows.getState()['lukluk.notes']).toBe(true);
    expect((await open({ version: 1 })).getState().notes).toEqual(['one']);
  });
});

describe('a private store', () => {
  async function openPrivate(name) {
    const takeOver = (own, guests) => ({ notes: [...own.notes, ...guests.notes] });
    const store = privateStore({ name, version: 1, takeOver }, { notes: [] });
    await hydrateStores();
    return store;
  }

  it('hands a guest’s state to who signs in, and then shows it to nobody else', async () => {
    const store = await openPrivate('diary');
    await store.setState(adding('as a guest'));
    await signInAs('1');
    await store.setState(adding('signed in'));

    await signOut();
    expect(store.getState().notes).toEqual([]);
    await signInAs('2');
    expect(store.getState().notes).toEqual([]);
    await signInAs('1');
    expect(store.getState().notes).toEqual(['as a guest', 'signed in']);
  });

  it('is erased with its owner’s account, even if its script loads later', async () => {
    const byOwner = { 1: { notes: ['stays'] }, 2: { notes: ['goes'] } };
    for (const name of ['early', 'late']) {
      await AsyncStorage.setItem(`lukluk.${name}`, row(1, { byOwner }));
    }
    await openPrivate('early');
    await signInAs('2');
    await forgetDeletedUser();
    await openPrivate('late');

    for (const name of ['early', 'late']) {
      expect(await AsyncStorage.getItem(`lukluk.${name}`)).toBe(
        row(1, { byOwner: { 1: byOwner[1] } }),
      );
    }
  });
});
