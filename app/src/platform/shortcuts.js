import { Platform } from 'react-native';

/** Whether arrows and shortcuts reach the app. They do only in a browser. */
const HAS_KEYS = Platform.OS === 'web';

const ARROW_STEPS = { ArrowUp: -1, ArrowDown: 1 };

/** An input's `onKeyPress` that calls `move` with -1 for the up arrow and 1 for the down arrow. */
export const onUpOrDown = (move) => (event) => {
  const step = ARROW_STEPS[event.nativeEvent.key];
  if (!step) return;
  event.preventDefault();
  move(step);
};

/** Props for a view in which Ctrl+Enter, or ⌘+Enter, calls `act` in place of what Enter does. */
export const onCtrlEnter = (act) =>
  HAS_KEYS && {
    onKeyDownCapture(event) {
      if (event.key !== 'Enter' || !(event.ctrlKey || event.metaKey)) return;
      // React also sends here the keys of a dialog that was opened from within.
      if (!event.currentTarget.contains(event.target)) return;
      event.preventDefault();
      event.stopPropagation();
      // Held down, the keys would go on to whatever takes the focus next.
      if (!event.repeat) act();
    },
  };
