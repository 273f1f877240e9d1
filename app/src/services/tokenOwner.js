import { getMe } from '@lukluk/domain/accounts/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../api/ApiContext';
import { signIn, useSession } from '../stores/session';

/** An iPhone keeps the token when the app is reinstalled, but not whose it is. The server knows. */
export function useTokenOwnerLookup(client) {
  const api = useApi();
  const token = useSession((session) => (session.userId ? null : session.token));
  useQuery(
    {
      queryKey: ['tokenOwner'],
      enabled: token !== null,
      meta: { stored: false },
      async queryFn() {
        await signIn({ token, user: await api.call(getMe) });
        return null;
      },
    },
    client,
  );
}
