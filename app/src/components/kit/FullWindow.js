import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useModalTurn } from '../../platform/useModalTurn';

/** The open windows, lowest first, each as `{ id, close }`. The browser's Back closes them in turn. */
export const useOpenWindows = create(() => ({ windows: [] }));

/** Returns whether another window lies over this one. */
function useListedAsOpen(isListed, onClose) {
  const id = useId();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isListed) return undefined;
    const opened = { id, close: () => close() };
    useOpenWindows.setState(({ windows }) => ({ windows: [...windows, opened] }));
    return () =>
      useOpenWindows.setState(({ windows }) => ({
        windows: windows.filter((other) => other !== opened),
      }));
  }, [id, isListed]);
  return useOpenWindows(({ windows }) => windows.slice(0, -1).some((open) => open.id === id));
}

/**
 * A modal over the whole window, which Back closes. Its children get the window's own safe-area
 * insets. `isStep` says that `useStep` opened it, and so has put it in the history already.
 */
export function FullWindow({ title, transparent, isStep = false, onClose, children }) {
  const isCovered = useListedAsOpen(!isStep, onClose);

  // A keyboard that is up already would cover the modal, which never hears of it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={useModalTurn()}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // While a modal fades, iOS ignores calls to open or close another, and the screen freezes.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
    </Modal>
  );
}
