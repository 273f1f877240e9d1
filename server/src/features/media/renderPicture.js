import { badRequest, tooLarge } from '@lukluk/domain/api/problem';
import { MAX_PICTURE_MEGAPIXELS, PICTURE_SIZES, PREVIEW_FILE } from '@lukluk/domain/media/pictures';
import pLimit from 'p-limit';
import sharp from 'sharp';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// Holds a detailed photo to about 20 KB in a grid.
const WEBP = { quality: 70, alphaQuality: 85 };

// Each upload is read once, so libvips' cache would only hold on to memory.
sharp.cache(false);

// sharp shares Node's four worker threads with address look-ups and compression. Given all four,
// a burst of uploads would hold up every reply, and time out new database connections.
const inTurn = pLimit(2);

function refuseAsUnreadable() {
  throw badRequest('unsupported_picture', 'The file is not a whole JPEG, PNG or WebP picture.');
}

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

/** The upright pixels at full size. Raw pixels carry no metadata, such as where a photo was taken. */
async function decode(bytes) {
  if (bytes.length === 0) refuseAsUnreadable();
  // Some phones write JPEGs that draw a warning and show perfectly well.
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) refuseAsUnreadable();
  if (width * height > MAX_PICTURE_MEGAPIXELS * 1e6) {
    throw tooLarge('too_many_pixels', `The picture is over ${MAX_PICTURE_MEGAPIXELS} megapixels.`, {
      maxMegapixels: MAX_PICTURE_MEGAPIXELS,
    });
  }
  const pixels = picture.resize(within(PICTURE_SIZES.full)).raw();
  return inTurn(() => pixels.toBuffer({ resolveWithObject: true })).catch(refuseAsUnreadable);
}

/** Every file that is kept of an uploaded picture, as `[name, bytes]`. */
export async function renderPicture(bytes) {
  const { data, info } = await decode(bytes);
  const { width, height, channels } = info;
  const resized = (side) => sharp(data, { raw: { width, height, channels } }).resize(within(side));
  const files = [
    ...Object.entries(PICTURE_SIZES).map(([size, side]) => [
      `${size}.webp`,
      resized(side).webp(WEBP),
    ]),
    [PREVIEW_FILE, resized(PICTURE_SIZES.screen).flatten({ background: 'white' }).jpeg()],
  ];
  return Promise.all(
    files.map(async ([name, picture]) => [name, await inTurn(() => picture.toBuffer())]),
  );
}
