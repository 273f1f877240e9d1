import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { watchForeground } from '../services/foreground';
import { createQueryClient, forgetPrivateQueries } from '../services/queryClient';
import { persistOptions } from '../services/storedQueries';
import { useSession } from '../stores/session';

export function QueryProvider({ children }) {
  const [client] = useState(createQueryClient);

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
      {children}
    </PersistQueryClientProvider>
  );
}
