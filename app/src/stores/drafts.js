import { privateStore } from './privateStore';

const MAX_DRAFTS = 30;

function splitByAuthor({ drafts }) {
  const byOwner = {};
  for (const { authorId, ...draft } of drafts) {
    (byOwner[authorId] ??= { drafts: [] }).drafts.push(draft);
  }
  return { byOwner };
}

/** Unsaved form edits, newest first, each a `key` and the Edit of components/form/useForm.js. */
const store = privateStore(
  { name: 'drafts', version: 2, migrations: { 2: splitByAuthor } },
  { drafts: [] },
);

export const findDraft = (authorId, key) =>
  store.getState(authorId).drafts.find((draft) => draft.key === key);

const otherDrafts = (authorId, key) =>
  store.getState(authorId).drafts.filter((draft) => draft.key !== key);

export const keepDraft = ({ authorId, ...draft }) =>
  store.setState(
    { drafts: [draft, ...otherDrafts(authorId, draft.key)].slice(0, MAX_DRAFTS) },
    authorId,
  );

export const dropDraft = (authorId, key) =>
  store.setState({ drafts: otherDrafts(authorId, key) }, authorId);
