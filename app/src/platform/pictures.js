import { badRequest } from '@lukluk/domain/api/problem';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

export const PHOTO_QUALITY = 0.8;

export const isPhotograph = ({ mimeType }) => /jpe?g|hei[cf]/.test(mimeType);

export function refuseAsUnreadable() {
  throw badRequest('unsupported_picture', 'This device cannot open the picture.');
}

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
