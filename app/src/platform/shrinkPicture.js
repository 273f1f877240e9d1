import { PICTURE_SIZES } from '@lukluk/domain/media/pictures';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { isPhotograph, PHOTO_QUALITY, refuseAsUnreadable } from './pictures';

/** The picture as a file fit to upload. All but photos become PNG, which keeps transparency. */
export async function shrinkPicture(picture) {
  const format = isPhotograph(picture) ? SaveFormat.JPEG : SaveFormat.PNG;
  const edit = ImageManipulator.manipulate(picture.uri);
  let image = await edit.renderAsync().catch(refuseAsUnreadable);
  const { width, height } = image;
  if (Math.max(width, height) > PICTURE_SIZES.full) {
    edit.resize({ [width > height ? 'width' : 'height']: PICTURE_SIZES.full });
    const whole = image;
    image = await edit.renderAsync().catch(refuseAsUnreadable);
    whole.release();
  }
  const saved = await image.saveAsync({ format, compress: PHOTO_QUALITY });
  // A cheap phone has no room for several decoded photos.
  edit.release();
  image.release();
  return { uri: saved.uri, name: `picture.${format}`, mimeType: `image/${format}` };
}
