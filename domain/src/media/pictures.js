export const MAX_PICTURE_MEGABYTES = 10;

export const MAX_PICTURE_MEGAPIXELS = 64;

/** The longest side, in pixels, of each size in which a picture is stored. */
export const PICTURE_SIZES = { thumb: 160, card: 400, screen: 800, full: 1600 };

/** The other sizes, from the best stand-in for this one to the worst. */
export function sizesInPlaceOf(size) {
  const sizes = Object.keys(PICTURE_SIZES);
  const place = sizes.indexOf(size);
  return [...sizes.slice(place + 1), ...sizes.slice(0, place).reverse()];
}

/** Stored addresses are relative, so that they outlive a change of the server's own address. */
export const PICTURE_URL_PATTERN = /^\/media\/[0-9a-f]{32}\/full\.webp$/;

export const pictureUrlAt = (url, size) => url.replace(/full\.webp$/, `${size}.webp`);

export const PREVIEW_FILE = 'preview.jpg';

/** The picture as a JPEG on white, for link previews, which cannot show WebP. */
export const previewUrlOf = (url) => url.replace(/full\.webp$/, PREVIEW_FILE);
