import { PICTURE_SIZES, pictureUrlAt } from '@lukluk/domain/media/pictures';
import sharp from 'sharp';
import { pictureFile } from '../../media/pictureStore.js';
import { qrCodePng } from '../../sharing/qrCode.js';

// At this quality white stays quite white, and a photo shows no edge on its card.
const QUALITY = 75;

const dataUrl = (type, bytes) => `data:image/${type};base64,${bytes.toString('base64')}`;

function photoJpeg({ url, ...frame }, { mediaDir, pixelsPerPoint }) {
  const [width, height] = [frame.width, frame.height].map((it) => Math.ceil(it * pixelsPerPoint));
  const isEnough = (size) => PICTURE_SIZES[size] >= Math.max(width, height);
  const size = Object.keys(PICTURE_SIZES).find(isEnough) ?? 'full';
  return sharp(pictureFile(mediaDir, pictureUrlAt(url, size)))
    .flatten({ background: 'white' })
    .resize(width, height, { fit: 'contain', background: 'white' })
    .jpeg({ quality: QUALITY })
    .toBuffer();
}

/** The same for an image that many pages show, so that a file holds it once. */
export const imageName = ({ url, link, width, height }) => `${url ?? link} ${width} ${height}`;

/** The images among `shapes` as data: URLs, by name. One at a time, since uploads need sharp too. */
export async function readImages(shapes, setting) {
  const images = {};
  for (const shape of shapes.filter(({ kind }) => kind === 'image')) {
    images[imageName(shape)] ??= shape.link
      ? dataUrl('png', await qrCodePng(shape.link))
      : dataUrl('jpeg', await photoJpeg(shape, setting));
  }
  return images;
}
