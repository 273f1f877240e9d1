import { startTransition, useEffect, useState } from 'react';

// More than any window shows, so that nothing in view moves as the rest are added.
const FIRST_ROWS = 25;
// A key makes React start a batch again, so one must fit between two keys.
const ROWS_A_BATCH = 5;

/**
 * The rows to draw of a long list that cannot be virtualised. The first show at once, and the others
 * follow in batches that give way to taps and keys. Once all are drawn, so is any that is added.
 * `needsAll` draws the rest at once.
 */
export function useGradually(rows, { needsAll } = {}) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  if ((needsAll || limit >= rows.length) && limit < Infinity) setLimit(Infinity);
  useEffect(() => {
    if (limit < Infinity) startTransition(() => setLimit(limit + ROWS_A_BATCH));
  }, [limit]);
  return rows.slice(0, limit);
}
