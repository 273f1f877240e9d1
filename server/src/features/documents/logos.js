import { pictureUrlAt } from '@lukluk/domain/media/pictures';
import sharp from 'sharp';
import { pictureFile } from '../media/pictureStore.js';

const SIDE_PIXELS = 320;

/** A shop's logo as a square JPEG in a data: URL. Null if it has none, or its file is gone. */
export async function readLogo(mediaDir, { logoUrl }) {
  if (!logoUrl) return null;
  const jpeg = await sharp(pictureFile(mediaDir, pictureUrlAt(logoUrl, 'card')))
    .resize(SIDE_PIXELS, SIDE_PIXELS, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(() => null);
  return jpeg && `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** The logos of several shops, by their `logoUrl`. */
export async function readLogos(mediaDir, shops) {
  const read = async (shop) => [shop.logoUrl, await readLogo(mediaDir, shop)];
  return Object.fromEntries(await Promise.all(shops.map(read)));
}
