import { create } from 'zustand';
import { readToken, writeToken } from '../platform/tokenStorage';
import { persistedStore } from './persistedStore';

const SIGNED_OUT = { token: null, userId: null, hasExpired: false };

// The token has a safer home than this row.
const stored = persistedStore({ name: 'session', version: 1 }, () => ({
  userId: null,
  deletedUserIds: [],
}));

export const useSession = create(() => SIGNED_OUT);

export const useSignedIn = () => useSession(({ token }) => token !== null);

export const currentToken = () => useSession.getState().token;

/** The owner of private state while nobody is signed in. Any other owner is a user's id. */
export const GUEST = 'guest';

const ownerOf = ({ userId }) => userId ?? GUEST;

export const useOwner = () => useSession(ownerOf);

export const currentOwner = () => ownerOf(useSession.getState());

/** Rises each time that a user leaves. What a screen holds in memory lasts for one such turn. */
export const useTurnAtDevice = create(() => 0);

useSession.subscribe(({ userId }, before) => {
  if (before.userId && userId !== before.userId) useTurnAtDevice.setState((turn) => turn + 1);
});

export const isDeletedUser = (userId) => stored.getState().deletedUserIds.includes(userId);

export async function restoreSession() {
  const token = await readToken().catch(() => null);
  const { userId } = stored.getState();
  useSession.setState({ ...SIGNED_OUT, ...(token && { token, userId }) });
}

async function changeSession(changes) {
  const session = { ...SIGNED_OUT, ...changes };
  useSession.setState(session);
  // Other tabs follow the token, so its user is stored first.
  await stored.setState({ userId: session.userId });
  // Where the token cannot be stored, the session lasts until the app is closed.
  await writeToken(session.token).catch(() => {});
}

export const signIn = ({ token, user }) => changeSession({ token, userId: user.id });

/** Private stores and the query cache follow the session by themselves. */
export const signOut = () => changeSession(SIGNED_OUT);

/** Signs out, and erases what the device holds of this user. */
export function forgetDeletedUser() {
  stored.setState(({ userId, deletedUserIds }) => ({
    deletedUserIds: [...deletedUserIds, userId],
  }));
  return signOut();
}

/** The server has refused this token. Its account may have been deleted from another device. */
export async function expireSession(refusedToken, { accountDeleted } = {}) {
  if (refusedToken !== currentToken()) return;
  await (accountDeleted ? forgetDeletedUser() : changeSession({ hasExpired: true }));
}
