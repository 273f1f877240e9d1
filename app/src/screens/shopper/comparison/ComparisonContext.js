import { compareOffers } from '@lukluk/domain/comparisons/compare';
import { createContext, useContext, useMemo } from 'react';
import { useServerNow } from '../../../services/clock';

export const ComparisonContext = createContext(null);

/** The comparison on the screen, as `useJudged` gives it. */
export const useShownComparison = () => useContext(ComparisonContext);

/**
 * A stored comparison with all that `compareOffers` makes of it, judged again as each offer
 * expires. `open(sheet, props)` opens one of the screen's sheets.
 */
export function useJudged(stored, open) {
  const expiries = stored.requests.map(({ expiresAt }) => Date.parse(expiresAt));
  const now = useServerNow(expiries);
  const lastExpiry = Math.max(0, ...expiries.filter((time) => time <= now));

  return useMemo(() => {
    const judged = { ...stored, ...compareOffers(stored, new Date(lastExpiry)) };
    return {
      ...judged,
      open,
      requestOf: (requestId) => judged.requests.find(({ id }) => id === requestId),
      offerOf: (requestId) => judged.offers.find((offer) => offer.requestId === requestId),
      rowOf: (lineId) => judged.rows.find(({ lineIds }) => lineIds.includes(lineId)),
      isBest: ({ requestId }) => judged.bestRequestIds.includes(requestId),
    };
  }, [stored, lastExpiry, open]);
}
