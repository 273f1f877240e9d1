import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (keyboard, pickers, the window's ground) match the app. */
export function applyAppearance(chosenScheme, { colors }) {
  Appearance.setColorScheme(chosenScheme === 'system' ? 'unspecified' : chosenScheme);
  setBackgroundColorAsync(colors.ground);
}

export function applyLanguage() {}
