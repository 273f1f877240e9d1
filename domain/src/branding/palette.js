import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';
import { BASE_COLORS, BLACK, BRAND_COLOR, DEAL_GRADIENT_IN_RED_SHOP, WHITE } from './colors.js';

extend([a11yPlugin, mixPlugin]);

export const TEXT_CONTRAST = 4.5;
// Enough to tell a filled button from the card under it, without turning yellow into brown.
const FILL_CONTRAST = { light: 1.3, dark: 2.4 };
const SOFT_SHARE = { light: 0.1, dark: 0.17 };
const LIGHTNESS_STEP = 0.01;
const GRADIENT_SHARE = 0.32;
const DARK_INK = BASE_COLORS.light.ink;

export const contrast = (one, other) => colord(one).contrast(other);

/** Darkens or lightens a colour, keeping its hue, until it stands out from all of `grounds`. */
function standOut(color, grounds, least) {
  const step = textOn(grounds[0]) === WHITE ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  for (let shift = 0; ; shift += step) {
    const shifted = colord(color).lighten(shift).toHex();
    if (grounds.every((ground) => contrast(shifted, ground) >= least)) return shifted;
  }
}

const textOn = (fill) => (contrast(fill, WHITE) >= contrast(fill, DARK_INK) ? WHITE : DARK_INK);

/** Part of the way to black or white. Mixing them in would turn the colour grey. */
function towards(shade, color) {
  const distance = (colord(shade).toHsl().l - colord(color).toHsl().l) / 100;
  return colord(color)
    .lighten(distance * GRADIENT_SHARE)
    .toHex();
}

/** One colour in its four uses: a fill, text on that fill, a soft ground, and text on any ground. */
function usesOf(color, scheme) {
  const { card, ground, well } = BASE_COLORS[scheme];
  const visible = standOut(color, [card], FILL_CONTRAST[scheme]);
  const onFill = textOn(visible);
  const fill = standOut(visible, [onFill], TEXT_CONTRAST);
  const soft = colord(card).mix(fill, SOFT_SHARE[scheme]).toHex();
  return { fill, onFill, soft, text: standOut(color, [card, ground, well, soft], TEXT_CONTRAST) };
}

/** From magenta through red to orange: what a deal's banner could be mistaken for. */
function isReddish(color) {
  const { h, s } = colord(color).toHsl();
  return s >= 45 && (h >= 325 || h <= 25) && contrast(color, BASE_COLORS.light.deal) < 2;
}

/**
 * Every colour of a screen, in the 'light' or 'dark' scheme, from whatever colours a shop chose.
 * Without a shop it is Lukluk's own palette. Text always keeps a contrast of 4.5.
 */
export function paletteFor(shop, scheme = 'light') {
  const brand = usesOf(shop?.themeColor ?? BRAND_COLOR, scheme);
  const accent = shop?.accentColor ? usesOf(shop.accentColor, scheme) : brand;
  // Shading away from the text's colour can only add contrast.
  const shade = brand.onFill === WHITE ? BLACK : WHITE;
  return {
    ...BASE_COLORS[scheme],
    ...(isReddish(brand.fill) && { dealGradient: DEAL_GRADIENT_IN_RED_SHOP[scheme] }),
    brand: brand.fill,
    brandGradient: [brand.fill, towards(shade, brand.fill)],
    brandVeil: colord(shade).alpha(0.24).toRgbString(),
    onBrand: brand.onFill,
    brandSoft: brand.soft,
    brandText: brand.text,
    accent: accent.fill,
    onAccent: accent.onFill,
    accentSoft: accent.soft,
    accentText: accent.text,
  };
}
