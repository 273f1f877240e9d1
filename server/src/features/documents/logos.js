import { pictureUrlAt } from '@lukluk/domain/media/pictures';
import sharp from 'sharp';
import { pictureFile } from '../media/pictureStore.js';

/** A shop's logo as a PNG, since a PDF cannot hold WebP. Null if it has none, or its file is gone. */
export async function readLogo(mediaDir, { logoUrl }) {
  if (!logoUrl) return null;
  const file = pictureFile(mediaDir, pictureUrlAt(logoUrl, 'card'));
  return sharp(file)
    .png()
    .toBuffer()
    .catch(() => null);
}
