import { createContext, useContext, useLayoutEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { applyAppearance } from '../platform/appearance';
import { ViewerContext } from '../platform/ViewerContext';
import { usePreferences } from '../stores/preferences';
import { themeFor } from '../theme/themeFor';

const ThemeContext = createContext(themeFor('light'));

/** `{ colors, scheme, space, radius, type }` */
export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }) {
  const chosen = usePreferences(({ colorScheme }) => colorScheme);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const viewer = useContext(ViewerContext);
  const theme = themeFor(viewer?.scheme ?? (chosen === 'system' ? deviceScheme : chosen));

  useLayoutEffect(() => applyAppearance(chosen, theme), [chosen, theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Puts a shop's colours in the brand's place. With no shop yet, the colours are Lukluk's. */
export function ShopTheme({ shop, scheme, children }) {
  const outer = useTheme();
  return <ThemeContext value={themeFor(scheme ?? outer.scheme, shop)}>{children}</ThemeContext>;
}

/** A browser must compile each style into rules, and a screen uses few of a part's variants. */
function sheetOnDemand(styles) {
  const sheet = {};
  for (const [name, style] of Object.entries(styles)) {
    let made;
    const get = () => (made ??= StyleSheet.create({ style }).style);
    Object.defineProperty(sheet, name, { get, enumerable: true });
  }
  return sheet;
}

/** Turns `(theme) => styles` into a hook. Each theme's sheet is made once. */
export function makeStyles(describe) {
  const sheets = new WeakMap();
  const sheetOf = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, sheetOnDemand(describe(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
