// The server draws a shop's or product's first screen into the page, to be read until the app runs.
import { FIRST_SCREEN_IDS } from '@lukluk/domain/catalog/layout';

const drawing = () => document.getElementById(FIRST_SCREEN_IDS.drawing);

/** The replies that it was drawn from, or null on a page without one. */
export const firstScreenData = () =>
  JSON.parse(document.getElementById(FIRST_SCREEN_IDS.data)?.textContent ?? null);

/** How far the reader has scrolled it. */
export const firstScreenOffset = () => drawing()?.querySelector('main').scrollTop ?? 0;

export function removeFirstScreen() {
  drawing()?.remove();
}
