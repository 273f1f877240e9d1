import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState } from 'react';
import { ApiContext, useApi } from '../api/ApiContext';
import { seedFirstScreen } from '../services/firstScreen';
import { watchForeground } from '../services/foreground';
import { learningApi } from '../services/products/learning';
import { createQueryClient, forgetPrivateQueries } from '../services/queryClient';
import { persistOptions } from '../services/storedQueries';
import { useTokenOwnerLookup } from '../services/tokenOwner';
import { useSession } from '../stores/session';

function createSeededClient() {
  const client = createQueryClient();
  seedFirstScreen(client);
  return client;
}

export function QueryProvider({ children }) {
  const [client] = useState(createSeededClient);
  const plainApi = useApi();
  const api = useMemo(() => learningApi(plainApi, client), [plainApi, client]);

  useTokenOwnerLookup(client);
  useEffect(() => watchForeground(), []);

  useEffect(
    () =>
      useSession.subscribe((session, before) => {
        if (session.token !== before.token) forgetPrivateQueries(client);
      }),
    [client],
  );

  // Stored replies are shown at once, and never taken as fresh.
  const markStale = () => client.invalidateQueries({ refetchType: 'none' });

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={markStale}
    >
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}
