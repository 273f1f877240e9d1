import { useCallback, useSyncExternalStore } from 'react';
import { onServerClockSet, serverNow } from '../stores/serverClock';

// A longer delay overflows, and the timer fires at once.
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** Calls `notify` at each of `times` on the server's clock, and whenever that clock is set. */
function watchTimes(times, notify) {
  let timer;
  function check() {
    clearTimeout(timer);
    const now = serverNow().getTime();
    const next = Math.min(...times.filter((time) => time > now));
    if (next < Infinity) timer = setTimeout(check, Math.min(next - now, LONGEST_DELAY_MS));
    notify();
  }
  check();
  const unsubscribe = onServerClockSet(check);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * The server's time at this render, as a Date. The component renders again as each of `instants`
 * (Dates, ISO text or milliseconds; blanks are skipped) passes, and at no other time.
 */
export function useServerNow(instants = []) {
  const times = [...new Set(instants.filter(Boolean).map((at) => new Date(at).getTime()))];
  const timesKey = JSON.stringify(times);
  const subscribe = useCallback((notify) => watchTimes(JSON.parse(timesKey), notify), [timesKey]);
  function countPassed() {
    const now = serverNow().getTime();
    return times.filter((time) => time <= now).length;
  }
  useSyncExternalStore(subscribe, countPassed, countPassed);
  return serverNow();
}
