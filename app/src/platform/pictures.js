import { badRequest } from '@lukluk/domain/api/problem';
import { PICTURE_SIZES } from '@lukluk/domain/media/pictures';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const PHOTO_TYPES = /jpe?g|hei[cf]/;
const PHOTO_QUALITY = 0.8;

/** A browser's file chooser offers the camera by itself. */
export const hasSeparateCamera = Platform.OS !== 'web';

const SOURCES = {
  library: {
    askPermission: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    askPermission: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
  },
};

/** Lets the user choose up to `limit` pictures from the 'library' or the 'camera'. */
export async function pickPictures(source, limit) {
  const { askPermission, launch } = SOURCES[source];
  const { granted } = await askPermission();
  if (!granted) return { isDenied: true, pictures: [] };
  const { assets } = await launch({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    orderedSelection: true,
    selectionLimit: limit,
  });
  return { isDenied: false, pictures: assets ?? [] };
}

/** The picture as a file fit to upload. All but photos become PNG, which keeps transparency. */
export async function shrinkPicture({ uri, width, height, mimeType }) {
  const format = PHOTO_TYPES.test(mimeType) ? SaveFormat.JPEG : SaveFormat.PNG;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PICTURE_SIZES.full) {
    edit.resize({ [width > height ? 'width' : 'height']: PICTURE_SIZES.full });
  }
  const image = await edit.renderAsync().catch(() => {
    throw badRequest('unsupported_picture', 'This device cannot open the picture.');
  });
  const saved = await image.saveAsync({ format, compress: PHOTO_QUALITY });
  // A cheap phone has no room for several decoded photos.
  edit.release();
  image.release();
  return { uri: saved.uri, name: `picture.${format}`, mimeType: `image/${format}` };
}
