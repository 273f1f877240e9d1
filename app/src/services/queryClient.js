import { QueryClient } from '@tanstack/react-query';
import { isOnServer } from '../platform/firstScreen';
import { createKnownProducts } from './products/knownProducts';

/** Queries whose keys begin with these are the same for everyone. All others are the user's own. */
const PUBLIC_KEYS = ['catalog', 'deals'];

// A refusal would only be repeated, and after a timeout the user has waited long enough.
const PASSING_FAILURES = ['unreachable', 'unavailable'];

export const CACHE_LIFETIME_MS = 14 * 24 * 3600 * 1000;

export const isPublicReply = ({ queryKey }) => PUBLIC_KEYS.includes(queryKey[0]);

export const isPublicQuery = (query) => isPublicReply(query) || query.queryKey[0] === 'script';

export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        // On the server, a timer would keep each visitor's replies in memory.
        gcTime: isOnServer ? Infinity : CACHE_LIFETIME_MS,
        retry: (failures, { code }) => failures === 0 && PASSING_FAILURES.includes(code),
      },
      // An edit fails at once when offline, rather than being sent later behind the user's back.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return Object.assign(client, { knownProducts: createKnownProducts(client.getQueryCache()) });
}

export const forgetPrivateQueries = (client) =>
  client.removeQueries({ predicate: (query) => !isPublicQuery(query) });
