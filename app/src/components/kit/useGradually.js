import { startTransition, useEffect, useState } from 'react';

// More than any window shows, so that nothing in view moves as the rest are added.
const ROWS_AT_ONCE = 25;

/**
 * The rows to draw of a long list that cannot be virtualised. The first show at once, and the others
 * follow in batches that give way to taps and keys. Once all are drawn, so is any that is added.
 * `needsAll` draws the rest at once.
 */
export function useGradually(rows, { needsAll } = {}) {
  const [limit, setLimit] = useState(ROWS_AT_ONCE);
  if ((needsAll || limit >= rows.length) && limit < Infinity) setLimit(Infinity);
  useEffect(() => {
    if (limit < Infinity) startTransition(() => setLimit(limit + ROWS_AT_ONCE));
  }, [limit]);
  return rows.slice(0, limit);
}
