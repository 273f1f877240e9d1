import { TOUCH_SIZE } from '../theme/tokens';

/** A phone or a tablet, in the app or in its browser. */
export const IS_TOUCH = globalThis.matchMedia?.('(pointer: coarse)').matches ?? true;

/** The size of a control in a dense table: `forMouse`, or on a tablet enough for a thumb. */
export const targetSize = (forMouse) => (IS_TOUCH ? TOUCH_SIZE : forMouse);
