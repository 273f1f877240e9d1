// On the web, expo-image-manipulator resizes in script and keeps a copy of each picture for good.
import { PICTURE_SIZES } from '@lukluk/domain/media/pictures';
import { isPhotograph, PHOTO_QUALITY, refuseAsUnreadable } from './pictures';

const AS_PHOTO = ['image/jpeg', PHOTO_QUALITY];
// It keeps transparency. A browser that cannot write it writes PNG.
const AS_DRAWING = ['image/webp', 0.95];

export async function shrinkPicture(picture) {
  const bitmap = await createImageBitmap(picture.file).catch(refuseAsUnreadable);
  const scale = Math.min(1, PICTURE_SIZES.full / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.ceil(side * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const format = isPhotograph(picture) ? AS_PHOTO : AS_DRAWING;
  return { file: await new Promise((keep) => canvas.toBlob(keep, ...format)), name: 'picture' };
}
