import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { catchUpServerClock, markServerClock } from '../stores/serverClock';

/** Brings the clock and the queries up to date when the app comes back. Returns how to stop. */
export function watchForeground() {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') catchUpServerClock();
    else if (focusManager.isFocused()) markServerClock();
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}
