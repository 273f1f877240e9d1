import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceRow, rowKey } from './deviceRow';

const stores = [];

/**
 * A zustand store that is kept on the device, for whoever holds it. What belongs to one person is a
 * `privateStore`.
 *
 * @param {object} options any others go to zustand's `persist`
 * @param {string} options.name
 * @param {number} options.version of the state's shape
 * @param {object} [options.migrations] for each version from 2, a function that makes its state
 *   from that of the version before
 */
export function persistedStore({ name, version, migrations = {}, ...options }, initializer) {
  for (let step = 2; step <= version; step++) {
    if (!migrations[step]) throw new Error(`The store ${name} needs migrations[${step}].`);
  }
  const store = create(
    persist(initializer, {
      ...options,
      name: rowKey(name, version),
      version,
      storage: deviceRow({ name, version, migrations }),
      skipHydration: true,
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
