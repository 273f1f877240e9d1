// The colours that an owner can choose with a tap.
import { colord } from 'colord';
import { BRAND_COLOR } from './colors.js';

export const PRESETS = {
  lagoon: { themeColor: BRAND_COLOR, accentColor: null },
  ocean: { themeColor: '#1d4fb8', accentColor: '#f5a623' },
  forest: { themeColor: '#1f6b3a', accentColor: '#a3c93a' },
  sunshine: { themeColor: '#ffc928', accentColor: '#1f3a5f' },
  papaya: { themeColor: '#c8500f', accentColor: '#2f7d4f' },
  hibiscus: { themeColor: '#a81762', accentColor: '#f7b733' },
  taro: { themeColor: '#6234b8', accentColor: '#18b7a6' },
  kava: { themeColor: '#6b4423', accentColor: '#7d9a3b' },
  sand: { themeColor: '#ead7b0', accentColor: '#0e7490' },
  volcano: { themeColor: '#23272b', accentColor: '#ff7a29' },
};

const VIVID = 78;
const GREY_BELOW = 15;
const HUE_ANGLES = {
  red: 0,
  orange: 24,
  yellow: 48,
  lime: 85,
  green: 140,
  teal: 180,
  blue: 218,
  purple: 268,
  pink: 325,
};
const LIGHTNESS = { darkest: 18, dark: 30, medium: 44, light: 60, lightest: 80 };

export const HUES = [...Object.keys(HUE_ANGLES), 'grey'];
export const SHADES = Object.keys(LIGHTNESS);

export const swatchOf = (hue, shade = 'medium') =>
  colord({ h: HUE_ANGLES[hue] ?? 0, s: hue === 'grey' ? 0 : VIVID, l: LIGHTNESS[shade] }).toHex();

/** Which of HUES any colour is closest to. */
export function nearestHue(color) {
  const { h, s } = colord(color).toHsl();
  if (s < GREY_BELOW) return 'grey';
  const distanceTo = (hue) => 180 - Math.abs(180 - Math.abs(h - HUE_ANGLES[hue]));
  return Object.keys(HUE_ANGLES).sort((a, b) => distanceTo(a) - distanceTo(b))[0];
}
