import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useModalTurn } from '../../platform/useModalTurn';

/** A modal over the whole window. Its children get the window's own safe-area insets. */
export function FullWindow({ title, transparent, onClose, children }) {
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
      onRequestClose={onClose}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
    </Modal>
  );
}
