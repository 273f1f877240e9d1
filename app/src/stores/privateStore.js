// Phones are shared. Here alone is it decided whose state a screen sees, and what becomes of it.
import { persistedStore } from './persistedStore';
import { currentOwner, GUEST, isDeletedUser, useOwner, useSession } from './session';

/**
 * A store with a state for each user of the device, and one for guests. Screens see only that of
 * whoever is signed in. It waits for them after they sign out, and is erased with their account.
 *
 * @param {object} options `name`, `version` and `migrations` are as for `persistedStore`. A
 *   migration gets and gives everyone's states, as `{ byOwner }`.
 * @param {Function} [options.takeOver] `(own, guests, userId)`: the state of a user who signs in
 *   after using the app as a guest, whose state then starts afresh. Needed if guests use the store.
 * @param {Function} [options.leaveOnExpiry] `(own, userId)`: the guest's state after a session has
 *   ended by itself
 * @param {object} initialState
 * @returns a hook that takes a selector, with `getState`, `setState` and `getOwners`
 */
export function privateStore({ takeOver, leaveOnExpiry, ...options }, initialState) {
  const useOwners = persistedStore(options, () => ({ byOwner: {} }));
  const stateOf = ({ byOwner }, owner) => byOwner[owner] ?? initialState;
  const getState = (owner = currentOwner()) => stateOf(useOwners.getState(), owner);
  const getOwners = () => Object.keys(useOwners.getState().byOwner);

  /** Merges as zustand does. The promise resolves once the state is stored. */
  function setState(change, owner = currentOwner()) {
    const before = getState(owner);
    const state = { ...before, ...(typeof change === 'function' ? change(before) : change) };
    return useOwners.setState(({ byOwner }) => ({ byOwner: { ...byOwner, [owner]: state } }));
  }

  function settleOwners() {
    const owner = currentOwner();
    const { byOwner } = useOwners.getState();
    const isTakenOver = takeOver && owner !== GUEST && GUEST in byOwner;
    const isGone = (id) => (id === GUEST ? isTakenOver : isDeletedUser(id));
    if (!Object.keys(byOwner).some(isGone)) return;

    const staying = Object.fromEntries(Object.entries(byOwner).filter(([id]) => !isGone(id)));
    if (isTakenOver) staying[owner] = takeOver(getState(owner), byOwner[GUEST], owner);
    useOwners.setState({ byOwner: staying });
  }

  // A store of a later script catches up when it is first read. Later reads follow another tab.
  const stopWaiting = useOwners.persist.onFinishHydration(() => {
    stopWaiting();
    settleOwners();
  });

  useSession.subscribe(({ hasExpired }, { userId: formerId }) => {
    if (hasExpired && formerId && leaveOnExpiry) {
      setState(leaveOnExpiry(getState(formerId), formerId), GUEST);
    }
    settleOwners();
  });

  function useOwnState(selector) {
    const owner = useOwner();
    return useOwners((owners) => selector(stateOf(owners, owner)));
  }
  return Object.assign(useOwnState, { getState, setState, getOwners });
}
