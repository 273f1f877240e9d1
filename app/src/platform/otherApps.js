import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// A tablet may have no dialler. The number is on the screen, so there is nothing to add.
const open = (url) => Linking.openURL(url).catch(() => {});

export const phoneUrl = (phone) => `tel:${phone.replace(/[^+\d]/g, '')}`;

export const callPhone = (phone) => open(phoneUrl(phone));

const IN_NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

/** Props that make a Touchable lead out of the app. On the web it is a plain link. */
export function linkOutTo(url, onFollow) {
  if (Platform.OS === 'web') {
    const hrefAttrs = url.startsWith('http') ? IN_NEW_TAB : undefined;
    return { role: 'link', href: url, hrefAttrs, onPress: onFollow };
  }
  function onPress() {
    onFollow?.();
    open(url);
  }
  return { role: 'link', onPress };
}

export const writeEmail = (address) => open(`mailto:${address}`);

/** A web page cannot open the browser's settings. */
export const canOpenSettings = Platform.OS !== 'web';

export const openSettings = () => Linking.openSettings();
