import { useEffect, useState } from 'react';

const DISMISSAL_MS = 120;

let freeAt = 0;

/** Whether a modal may be shown yet. iOS drops one that is presented while another is leaving. */
export function useModalTurn() {
  const [isDue, setDue] = useState(false);

  useEffect(() => {
    const show = () => setDue(true);
    const waitMs = freeAt - performance.now();
    const timer = waitMs > 0 ? setTimeout(show, waitMs) : show();
    return () => {
      clearTimeout(timer);
      freeAt = performance.now() + DISMISSAL_MS;
    };
  }, []);

  return isDue;
}
