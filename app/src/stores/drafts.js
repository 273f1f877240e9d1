import { persistedStore } from './persistedStore';

const MAX_DRAFTS = 30;

/** Unsaved form edits, newest first, as `{ authorId, key, values, version }`. */
const store = persistedStore({ name: 'drafts', version: 1 }, () => ({ drafts: [] }));

export const findDraft = (authorId, key) =>
  store.getState().drafts.find((draft) => draft.authorId === authorId && draft.key === key);

function otherDrafts(authorId, key) {
  const found = findDraft(authorId, key);
  return store.getState().drafts.filter((draft) => draft !== found);
}

export const keepDraft = (draft) =>
  store.setState({
    drafts: [draft, ...otherDrafts(draft.authorId, draft.key)].slice(0, MAX_DRAFTS),
  });

export const dropDraft = (authorId, key) => store.setState({ drafts: otherDrafts(authorId, key) });

export const dropAllDrafts = () => store.setState({ drafts: [] });
