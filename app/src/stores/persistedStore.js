import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];

const deviceStorage = createJSONStorage(() => ({
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  // With a full or blocked disk the state still lives in memory, and the next change tries again.
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => {}),
}));

/**
 * A zustand store that is kept on the device, in a row of its own. Raise `version` when its shape
 * changes: an older row then goes through `migrate(state, version)`, or is dropped without one.
 */
export function persistedStore({ name, version, ...options }, initializer) {
  const store = create(
    persist(initializer, {
      name: `lukluk.${name}`,
      version,
      storage: deviceStorage,
      skipHydration: true,
      migrate: () => ({}),
      ...options,
    }),
  );
  stores.push(store);
  return store;
}

/** Reads the stores that have not been read yet. No screen is drawn before this ends. */
export const hydrateStores = () =>
  Promise.all(
    stores
      .filter((store) => !store.persist.hasHydrated())
      .map(({ persist }) => persist.rehydrate()),
  );

/** Reads one row again, after another of the browser's tabs has written it. */
export const rehydrateStore = (key) =>
  stores.find((store) => store.persist.getOptions().name === key)?.persist.rehydrate();
