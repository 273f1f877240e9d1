import { CODE_MINUTES } from '@lukluk/domain/accounts/schemas';
import { persistedStore } from './persistedStore';

const NONE = { sent: null };

const isAlive = (sent) => sent && Date.now() - sent.at < CODE_MINUTES * 60_000;

// A browser may reload the page while its user fetches the code from their mail. The address is
// read back only for as long as the code works.
const useStore = persistedStore(
  {
    name: 'sentCode',
    version: 1,
    merge: (stored) => (isAlive(stored?.sent) ? stored : NONE),
  },
  () => NONE,
);

/** The sign-in code that is awaited, as `{ method, address }`, or null. */
export const useSentCode = () => useStore(({ sent }) => sent);

export const rememberSentCode = (sent) => useStore.setState({ sent: { ...sent, at: Date.now() } });

export const forgetSentCode = () => useStore.setState(NONE);
