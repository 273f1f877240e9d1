import { paletteFor } from '@lukluk/domain/branding/palette';
import { radius, space, type } from './tokens';

const themes = new Map();

/** The same colours always give the same object, so that style sheets can be cached by theme. */
export function themeFor(scheme, shop) {
  const key = [scheme, shop?.themeColor, shop?.accentColor].join();
  if (!themes.has(key)) {
    themes.set(key, { scheme, colors: paletteFor(shop, scheme), space, radius, type });
  }
  return themes.get(key);
}
