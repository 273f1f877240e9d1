import { createContext } from 'react';

/** What the navigator tells a <Screen>: if it is a tab, and what goes over its title and at its foot. */
export const ScreenContext = createContext({ isTab: false, eyebrow: null, tabBar: null });

/** The key of the step in the history that a screen shows. Unlike its route, it outlasts a search. */
export const StepContext = createContext(null);
