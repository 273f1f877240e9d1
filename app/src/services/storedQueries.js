// What was seen stays readable offline, after a restart too.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { isRefusal } from '../api/failures';
import { useSession } from '../stores/session';
import { CACHE_LIFETIME_MS, isPublicQuery } from './queryClient';

/** Raise this when the shape of a reply changes: stored replies are not parsed again. */
const CACHE_VERSION = '2';

// Android reads at most 2 MB a row and holds 6 MB in all, so the cart always has room.
export const MAX_STORED_CHARACTERS = 900_000;
const MAX_STORED_PAGES = 4;

/** A list keeps its first pages, and a failed refresh keeps the data from before it. */
function trimmed({ state, ...query }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pageParams
    ? { pages: pages.slice(0, MAX_STORED_PAGES), pageParams: pageParams.slice(0, MAX_STORED_PAGES) }
    : state.data;
  const settled = { status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, ...settled, data } };
}

function newestThatFit(queries) {
  const kept = [];
  let room = MAX_STORED_CHARACTERS;
  const newestFirst = [...queries].sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst.map(trimmed)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    room -= size;
    kept.push(query);
  }
  return kept;
}

function serialize({ clientState, ...stamp }) {
  const { userId } = useSession.getState();
  return JSON.stringify({ ...stamp, userId, queries: newestThatFit(clientState.queries) });
}

function deserialize(row) {
  const { userId, queries, ...stamp } = JSON.parse(row);
  const session = useSession.getState();
  const isSameUser = session.token !== null && session.userId === userId;
  const readable = isSameUser ? queries : queries.filter(isPublicQuery);
  return { ...stamp, clientState: { mutations: [], queries: readable } };
}

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'lukluk.queries',
    serialize,
    deserialize,
  }),
  buster: CACHE_VERSION,
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isRefusal(state.error) && meta?.stored !== false,
  },
};
