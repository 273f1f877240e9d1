import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// A tablet may have no dialler. The number is on the screen, so there is nothing to add.
const open = (url) => Linking.openURL(url).catch(() => {});

export const callPhone = (phone) => open(`tel:${phone.replace(/[^+\d]/g, '')}`);

export const writeEmail = (address) => open(`mailto:${address}`);

/** A web page cannot open the browser's settings. */
export const canOpenSettings = Platform.OS !== 'web';

export const openSettings = () => Linking.openSettings();
