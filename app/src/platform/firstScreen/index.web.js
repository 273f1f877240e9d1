// A web page arrives with its screen drawn by the server, which lies over the app until that runs.
import { FIRST_SCREEN_IDS } from '@lukluk/domain/pages/firstScreen';
import { carryOver, findDrawing } from './carryOver';

export { keepEarlyAdds, takeEarlyAdds } from './earlyAdds';
export { describeViewer } from './viewerCookie';

/** Whether the screens are being drawn into a page, where nothing but links can be pressed. */
export const isOnServer = typeof document === 'undefined';

export const arrivedUndrawn = () => !findDrawing();

/** Props for a button that adds a product to the cart, so that a tap before the app runs counts. */
export const addsEarly = (product) => (isOnServer ? { dataSet: { adds: product.id } } : null);

const DRAWN_ROWS = 30;

/** A list's `initialNumToRender`. A drawing cannot grow, and the app must reach where it was scrolled to. */
export const rowsAtFirst = (usual, drawn = DRAWN_ROWS) =>
  isOnServer || findDrawing()?.dataset.scrolled ? drawn : usual;

/** A screenful of cards would hold up the app's script, so a drawing shows their thumbnails. */
export const sizeAtFirst = (size) => (isOnServer && size === 'card' ? 'thumb' : size);

/** `{ now, queries }`: what it was drawn from. Null on a page without a drawing. */
export const firstScreenData = () =>
  JSON.parse(document.getElementById(FIRST_SCREEN_IDS.data)?.textContent ?? null);

/** Back, or reopening a tab, can bring a page out of the browser's cache, however old it is. */
export const mayBeOld = () =>
  performance.getEntriesByType('navigation')[0]?.type === 'back_forward';

const LONGEST_PRESS_MS = 500;

const endOfPress = () =>
  new Promise((resolve) => {
    addEventListener('click', () => setTimeout(resolve), { once: true });
    setTimeout(resolve, LONGEST_PRESS_MS);
  });

export async function removeFirstScreen() {
  // A press that began on the drawing and ended on the app would reach neither.
  await (findDrawing()?.matches(':active') && endOfPress());
  const drawing = findDrawing();
  if (drawing) carryOver(drawing, document.getElementById('root'));
}
