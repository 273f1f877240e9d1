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

/**
 * Props for an input whose text is replaced by what is typed. react-native-web selects it only after
 * a timer, and a quick typist would get in before that.
 */
export function selectingOnFocus(onFocus) {
  if (Platform.OS !== 'web') return { selectTextOnFocus: true, onFocus };
  return {
    onFocus(event) {
      event.target.select();
      onFocus(event);
    },
  };
}
