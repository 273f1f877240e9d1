import { compareOffers } from '@lukluk/domain/comparisons/compare';
import { comparisonView } from '@lukluk/domain/comparisons/view/comparisonView';
import { createContext, useContext, useMemo } from 'react';
import { useServerNow } from '../../../services/clock';
import { useLanguage } from '../../../stores/preferences';

const HOUR_MS = 3_600_000;

export const ComparisonContext = createContext(null);

/** The comparison on the screen, as `useJudged` gives it. */
export const useShownComparison = () => useContext(ComparisonContext);

/**
 * A stored comparison with all that `compareOffers` makes of it, and its `view`. It is judged again
 * as each offer expires. `open(sheet, props)` opens one of the screen's sheets.
 */
export function useJudged(stored, open) {
  const language = useLanguage();
  const expiries = stored.requests.map(({ expiresAt }) => Date.parse(expiresAt));
  const now = useServerNow(expiries);
  // As good as now, since only days and expiries matter, and the same from one render to the next.
  const instant = Math.max(now - (now % HOUR_MS), ...expiries.filter((time) => time <= now));

  return useMemo(() => {
    const judgedAt = new Date(instant);
    const judged = { ...stored, ...compareOffers(stored, judgedAt) };
    const view = comparisonView(language, judged);
    return {
      ...judged,
      judgedAt,
      view,
      open,
      requestOf: (requestId) => judged.requests.find(({ id }) => id === requestId),
      offerOf: (requestId) => judged.offers.find((offer) => offer.requestId === requestId),
      rowOf: (lineId) => judged.rows.find(({ lineIds }) => lineIds.includes(lineId)),
      columnOf: (offer) => view.columns[judged.offers.indexOf(offer)],
      viewOfRow: (row) => view.rows[judged.rows.indexOf(row)],
    };
  }, [stored, instant, language, open]);
}
