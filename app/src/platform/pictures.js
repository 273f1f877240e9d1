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

const LAUNCHERS = {
  library: ImagePicker.launchImageLibraryAsync,
  camera: ImagePicker.launchCameraAsync,
};

/** Lets the user choose up to `limit` pictures from the 'library' or the 'camera'. */
export async function pickPictures(source, limit) {
  // The system's photo picker needs no permission: it hands over only what the user chooses.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { isDenied: true, pictures: [] };
  }
  const { assets } = await LAUNCHERS[source]({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    orderedSelection: true,
    selectionLimit: limit,
  });
  return { isDenied: false, pictures: assets ?? [] };
}
