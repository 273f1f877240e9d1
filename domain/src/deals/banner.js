// The measures of a row of deal banners, for the app and for the server's first screen.
import { TILE_GAP } from '../catalog/layout.js';

/** `peek` is how much of the next banner shows, to say that the row scrolls. */
export const DEAL_BANNER = { height: 128, art: 96, titleSize: 19, titleLine: 23, peek: 24 };

/** In a window up to `maxWindow` wide, the picture and the letters give way to the title's words. */
export const SMALL_BANNER = { maxWindow: 359, art: 76, titleSize: 16 };

export const bannersInView = (isWide) => (isWide ? 2 : 1);

/** A banner is `share` of its row's width, less `inset`. */
export function bannerSpan(dealCount, isWide) {
  const inView = Math.min(dealCount, bannersInView(isWide));
  const peek = dealCount > inView && !isWide ? DEAL_BANNER.peek : 0;
  return { share: 1 / inView, inset: ((inView - 1) * TILE_GAP + peek) / inView };
}
