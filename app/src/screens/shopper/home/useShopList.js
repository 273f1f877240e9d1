import { openingStatus } from '@lukluk/domain/time/openingHours';
import { useEffect, useMemo } from 'react';
import { fetchMore } from '../../../components/kit';
import { useShops } from '../../../services/catalog';
import { useDeviceMinute } from '../../../services/deviceClock';

/** The shops of a town or of all towns. Only the device knows which are open: see deviceClock. */
export function useShopList({ town, openOnly }) {
  const query = useShops({ town });
  const minute = useDeviceMinute();

  // A page with no open shop leaves nothing to scroll, so the list would never ask for the next.
  useEffect(() => {
    if (openOnly) fetchMore(query);
  }, [openOnly, query]);

  const shops = useMemo(
    () =>
      (query.data ?? []).filter(
        (shop) => !openOnly || openingStatus(shop, minute).state === 'open',
      ),
    [query.data, openOnly, minute],
  );
  return { query, shops };
}
