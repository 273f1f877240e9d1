import { countUnreadQuotes } from '@lukluk/domain/quotes/unread';
import { useSignedIn } from '../stores/session';
import { useApiQuery } from './queries';

/** Every query of the shopper's own requests and comparisons begins with this key. */
export const QUOTES = ['quotes'];

/** How many quotations and messages the shopper has yet to read. */
export function useUnreadQuotes() {
  const isSignedIn = useSignedIn();
  const { data } = useApiQuery(countUnreadQuotes, {
    queryKey: [...QUOTES, 'unread'],
    enabled: isSignedIn,
  });
  return isSignedIn && data ? data.count + data.messages : 0;
}
