import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';

function subscribe(notify) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, notify),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

const isShown = () => Keyboard.isVisible();

export const useKeyboardShown = () => useSyncExternalStore(subscribe, isShown, isShown);

/** For a list's `keyboardDismissMode`. In a browser, any scroll would take the focus away. */
export const DISMISS_ON_DRAG = Platform.OS === 'web' ? 'none' : 'on-drag';
