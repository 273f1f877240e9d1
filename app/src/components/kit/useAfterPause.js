import { useEffect, useState } from 'react';

/** `text` as it was when it last stayed the same for `pauseMs`. */
export function useAfterPause(text, pauseMs) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), pauseMs);
    return () => clearTimeout(timer);
  }, [text, pauseMs]);
  return settled;
}
