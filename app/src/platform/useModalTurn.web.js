import { useEffect, useState } from 'react';

let openCount = 0;

/**
 * Whether a modal may be shown yet. One that leaves gives the focus back to the page, and would take
 * it from the field of one that replaces it.
 */
export function useModalTurn() {
  const [isDue, setDue] = useState(openCount === 0);

  useEffect(() => {
    openCount += 1;
    const timer = setTimeout(() => setDue(true));
    return () => {
      clearTimeout(timer);
      openCount -= 1;
    };
  }, []);

  return isDue;
}
