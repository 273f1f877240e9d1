import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** `error` is why a row had to be set aside in this run, or null. */
export const useUnreadableRow = create(() => ({ error: null }));

/** By key, whether a row's latest state is only in memory. */
export const useUnsavedRows = create(() => ({}));

/** Each version has a key of its own, so an older app, such as a tab left open, never meets a newer row. */
export const rowKey = (name, version) =>
  version === 1 ? `lukluk.${name}` : `lukluk.${name}.v${version}`;

async function findNewestRow(name, version) {
  if (version === 0) return null;
  const key = rowKey(name, version);
  const text = await AsyncStorage.getItem(key);
  return text === null ? findNewestRow(name, version - 1) : { key, text };
}

async function migrate(row, { version, migrations }) {
  if (row.version === version) return row;
  const next = row.version + 1;
  if (!migrations[next]) throw new Error(`Version ${row.version} cannot become ${version}.`);
  const state = await migrations[next](row.state);
  return migrate({ version: next, state }, { version, migrations });
}

async function setAside({ key, text }, cause) {
  await AsyncStorage.setItem(`${key}.unreadable.${Date.now()}`, text);
  await AsyncStorage.removeItem(key);
  useUnreadableRow.setState({ error: new Error(`${key} cannot be read.`, { cause }) });
}

/** The storage of one zustand store. It never writes over a row that it has not read. */
export function deviceRow(layout) {
  let isRead = false;
  let hasReadFailed = false;
  let outdatedKey = null;

  async function setItem(key, row) {
    if (!isRead) {
      if (hasReadFailed) useUnsavedRows.setState({ [key]: true });
      return;
    }
    try {
      await AsyncStorage.setItem(key, JSON.stringify(row));
      useUnsavedRows.setState({ [key]: false });
      if (outdatedKey) await AsyncStorage.removeItem(outdatedKey);
      outdatedKey = null;
    } catch {
      // With a full disk the state still lives in memory, and the next change tries again.
      useUnsavedRows.setState({ [key]: true });
    }
  }

  async function open(found) {
    try {
      return await migrate(JSON.parse(found.text), layout);
    } catch (error) {
      await setAside(found, error);
      return null;
    }
  }

  async function read(key) {
    const found = await findNewestRow(layout.name, layout.version);
    const row = found && (await open(found));
    isRead = true;
    if (row && found.key !== key) {
      outdatedKey = found.key;
      await setItem(key, row);
    }
    return row;
  }

  const getItem = (key) =>
    read(key).catch((error) => {
      hasReadFailed = true;
      throw error;
    });

  return { getItem, setItem, removeItem: AsyncStorage.removeItem };
}
