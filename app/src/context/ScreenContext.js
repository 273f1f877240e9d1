import { createContext } from 'react';

/** What the navigator tells a <Screen>: whether it is a tab, and any tab bar to draw at its foot. */
export const ScreenContext = createContext({ isTab: false, tabBar: null });
