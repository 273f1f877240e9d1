import { privateStore } from './privateStore';

/**
 * @typedef {object} KeptList a WantedList of domain/src/lists, with:
 * @property {string} id
 * @property {?string} source what it was made from, so that the same way in leads back to it
 * @property {boolean} isTouched whether the shopper has done anything with it
 * @property {boolean} isEdited whether its items are no longer those of its source
 * @property {boolean} [wasHeldUp] whether signing in interrupted its sending
 */

// These live on in My Quotes.
const MOST_SENT_LISTS = 20;

/** The most recently changed comes first. */
const useStore = privateStore(
  {
    name: 'lists',
    version: 1,
    takeOver: (own, guests) => ({ lists: [...guests.lists, ...own.lists] }),
  },
  { lists: [] },
);

export const useLists = () => useStore(({ lists }) => lists);

export const useList = (listId) => useStore(({ lists }) => lists.find(({ id }) => id === listId));

/** Keeps a new list, unless there is one to go on with from the same `source`. Returns the one kept. */
export function startList(list, source = null) {
  const { lists } = useStore.getState();
  const touched = lists.filter(({ isTouched }) => isTouched);
  const earlier = source && touched.find((other) => other.source === source);
  if (earlier) return earlier;

  const outdated = touched
    .filter(({ sentAs, isEdited }) => sentAs && !isEdited)
    .slice(MOST_SENT_LISTS);
  const started = {
    ...list,
    id: Date.now().toString(36),
    source,
    isTouched: !source,
    isEdited: false,
  };
  useStore.setState({ lists: [started, ...touched.filter((other) => !outdated.includes(other))] });
  return started;
}

export function changeList(listId, change) {
  useStore.setState(({ lists }) => {
    const before = lists.find(({ id }) => id === listId);
    if (!before) return {};
    const after = change(before);
    const isEdited = before.isEdited || after.items !== before.items;
    return {
      lists: [{ ...after, isTouched: true, isEdited }, ...lists.filter((list) => list !== before)],
    };
  });
}

/** It takes the place of any other list of the same comparison. */
export function keepSentList(list, owner) {
  const { comparisonId } = list.sentAs;
  const isReplaced = ({ id, sentAs }) =>
    id === list.id || (comparisonId && sentAs?.comparisonId === comparisonId);
  const sent = {
    ...list,
    source: list.isEdited ? null : list.source,
    isTouched: true,
    isEdited: false,
    wasHeldUp: false,
  };
  return useStore.setState(
    ({ lists }) => ({ lists: [sent, ...lists.filter((other) => !isReplaced(other))] }),
    owner,
  );
}

export const deleteList = (listId) =>
  useStore.setState(({ lists }) => ({ lists: lists.filter(({ id }) => id !== listId) }));
