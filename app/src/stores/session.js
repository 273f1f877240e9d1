import { readToken, writeToken } from '../platform/tokenStorage';
import { dropAllDrafts } from './drafts';
import { persistedStore } from './persistedStore';

const GUEST = { token: null, userId: null, hasExpired: false };

// The token has a safer home than the other stored state.
export const useSession = persistedStore(
  { name: 'session', version: 1, partialize: ({ userId }) => ({ userId }) },
  () => GUEST,
);

export const useSignedIn = () => useSession(({ token }) => token !== null);

export const currentToken = () => useSession.getState().token;

export async function restoreSession() {
  const token = await readToken().catch(() => null);
  useSession.setState(token ? { token } : GUEST);
}

async function changeSession(session) {
  useSession.setState({ ...GUEST, ...session });
  // Where the token cannot be stored, the session lasts until the app is closed.
  await writeToken(session.token).catch(() => {});
}

export const signIn = ({ token, user }) => changeSession({ token, userId: user.id });

/** Forgets the user and their drafts. The query cache follows the session by itself. */
export async function signOut() {
  await changeSession(GUEST);
  await dropAllDrafts();
}

/** The server no longer knows this token. The cart and the drafts wait for the next sign-in. */
export async function expireSession(refusedToken) {
  if (refusedToken === currentToken()) await changeSession({ hasExpired: true });
}
