import { useQuery } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { unreachable } from '../../api/failures';
import { QueryState, Screen } from '../../components/kit';
import { hydrateStores } from '../../stores/persistedStore';

async function loadParts() {
  const parts = await import('./parts').catch((error) => {
    throw error.name === 'AsyncRequireError' ? unreachable() : error;
  });
  parts.addDeferredStrings();
  await hydrateStores();
  return parts;
}

// Fetched as a query, the script has the same loading, offline and retry states as any data.
const PARTS_QUERY = {
  queryKey: ['script'],
  queryFn: loadParts,
  networkMode: 'offlineFirst',
  staleTime: 'static',
  structuralSharing: false,
  meta: { stored: false },
};

function LoadingScreen({ query }) {
  // A new release may have replaced the script, so trying again starts from the page.
  const refetch = () => reloadAppAsync();
  return (
    <Screen>
      <QueryState query={{ ...query, refetch }} />
    </Screen>
  );
}

/** Stands in for the component that parts.js exports as `name`, and fetches it when first drawn. */
export function deferred(name, Placeholder = LoadingScreen) {
  return function Deferred(props) {
    const query = useQuery(PARTS_QUERY);
    if (!query.data) return <Placeholder query={query} />;
    const Part = query.data[name];
    return <Part {...props} />;
  };
}
