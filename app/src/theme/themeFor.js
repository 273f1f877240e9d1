import { paletteFor } from '@lukluk/domain/branding/palette';
import { radius, space, type } from './tokens';

// The server meets every shop's colours, and each theme holds on to its style sheets.
const MOST_THEMES = 100;

const themes = new Map();

/** The same colours give the same object, so that style sheets can be cached by theme. */
export function themeFor(scheme, shop) {
  const key = [scheme, shop?.themeColor, shop?.accentColor].join();
  if (!themes.has(key)) {
    if (themes.size === MOST_THEMES) themes.clear();
    themes.set(key, { scheme, colors: paletteFor(shop, scheme), space, radius, type });
  }
  return themes.get(key);
}
