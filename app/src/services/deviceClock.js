// Open and Closed go by the device's clock, and change only as a minute begins.
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function watchMinutes(notify) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, currentMinute() + MINUTE_MS - Date.now());
    notify();
  }
  tick();
  // Timers stand still while a phone sleeps.
  const unsubscribe = focusManager.subscribe(tick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** The start of this minute, in milliseconds. The component renders again at the next. */
export const useDeviceMinute = () =>
  useSyncExternalStore(watchMinutes, currentMinute, currentMinute);
