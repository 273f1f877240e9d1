// The server draws a shop's or product's first screen into the page, to be read until the app runs.
import { FIRST_SCREEN_IDS } from '@lukluk/domain/catalog/layout';

const LONGEST_HANDOVER_MS = 300;

const drawing = () => document.getElementById(FIRST_SCREEN_IDS.drawing);

/** The replies that it was drawn from, or null on a page without one. */
export const firstScreenData = () =>
  JSON.parse(document.getElementById(FIRST_SCREEN_IDS.data)?.textContent ?? null);

/** How far the reader has scrolled it. */
export const firstScreenOffset = () => drawing()?.querySelector('main').scrollTop ?? 0;

/** It lies over the app until the app's copies of its pictures are ready, or they would blink. */
export async function removeFirstScreen() {
  const leaving = drawing();
  if (!leaving) return;
  leaving.inert = true;
  leaving.style.zIndex = 1;

  const shown = [...leaving.querySelectorAll('img')].filter(({ complete }) => complete);
  const copies = [...document.querySelectorAll('#root img')].filter((copy) =>
    shown.some(({ src }) => src === copy.src),
  );
  await Promise.race([
    Promise.allSettled(copies.map((copy) => copy.decode())),
    new Promise((resolve) => setTimeout(resolve, LONGEST_HANDOVER_MS)),
  ]);
  leaving.remove();
}
