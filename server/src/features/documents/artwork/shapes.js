// Artwork is a page laid out to the point, as a list of shapes. The same list makes a PDF or a JPEG.

/** @typedef {{ x: number, y: number, width: number, height: number }} Frame */

export const A4 = { x: 0, y: 0, width: 595.28, height: 841.89 };

/** A line's height, as a share of its letters' size. */
export const LEADING = 1.2;

/** `look` may have `fill`, `stroke`, `radius` and `isDashed`. */
export const box = (frame, look) => ({ kind: 'box', ...frame, ...look });

/** A stored picture, whole and on white. */
export const photo = (frame, url) => ({ kind: 'image', ...frame, url });

export const qrCode = (frame, link) => ({ kind: 'image', ...frame, link });

/** `look` has `size` and `color`, and may have `bold`. */
export const line = (frame, words, look) => ({ kind: 'line', ...frame, words, ...look });

export const inset = ({ x, y, width, height }, sideways, upright = sideways) => ({
  x: x + sideways,
  y: y + upright,
  width: width - 2 * sideways,
  height: height - 2 * upright,
});

/** A frame's top `height`, and what is left under it. */
export const cutTop = (frame, height, gap = 0) => [
  { ...frame, height },
  { ...frame, y: frame.y + height + gap, height: frame.height - height - gap },
];

/** What is left of a frame, and its bottom `height`. */
export const cutBottom = (frame, height, gap = 0) =>
  cutTop(frame, frame.height - height - gap, gap);

/** A frame's left `width`, and what is left beside it. */
export const cutLeft = (frame, width, gap = 0) => [
  { ...frame, width },
  { ...frame, x: frame.x + width + gap, width: frame.width - width - gap },
];
