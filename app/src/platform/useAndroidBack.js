import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call `onBack` instead of leaving the screen. */
export function useAndroidBack(onBack) {
  const isFocused = useIsFocused();
  const goBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isFocused]);
}
