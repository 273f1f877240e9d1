import { notFound } from '@lukluk/domain/api/problem';
import { useRefreshOnFocus } from '../../services/queries';
import { ErrorState, hasContent, QueryState, Screen } from '../kit';

/**
 * Draws its children once the request has loaded, and keeps it fresh. One user can be both a shopper
 * and a member of shops, so `belongs(request)` says whether this is the screen for it.
 */
export function RequestGate({ query, title, belongs, children }) {
  useRefreshOnFocus(query);
  if (hasContent(query) && belongs(query.data)) return children;
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => <ErrorState error={notFound('request')} />}</QueryState>
    </Screen>
  );
}
