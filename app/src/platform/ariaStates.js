// Phones call "selected" what ARIA has several words for.
import { Platform } from 'react-native';

const isWeb = Platform.OS === 'web';

export const pressedState = (isOn) => ({ [isWeb ? 'aria-pressed' : 'aria-selected']: isOn });

export const currentPageState = (isCurrent) =>
  isWeb ? { 'aria-current': isCurrent && 'page' } : { 'aria-selected': isCurrent };
