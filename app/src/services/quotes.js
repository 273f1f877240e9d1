import * as endpoints from '@lukluk/domain/quotes/endpoints';
import { useSignedIn } from '../stores/session';
import { useApiQuery } from './queries';

/** Every query of the shopper's own requests and comparisons begins with this key. */
export const QUOTES = ['quotes'];

/** How many quotations the shopper has yet to read. */
export function useUnreadQuotes() {
  const isSignedIn = useSignedIn();
  const { data } = useApiQuery(endpoints.countUnreadQuotes, {
    queryKey: [...QUOTES, 'unread'],
    enabled: isSignedIn,
  });
  return (isSignedIn && data?.count) || 0;
}
