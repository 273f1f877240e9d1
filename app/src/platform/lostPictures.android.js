import { getPendingResultAsync } from 'expo-image-picker';

export const canLosePictures = true;

/** What the camera or picker gave back after Android had restarted the app to free its memory. */
export const findLostPictures = async () =>
  (await getPendingResultAsync().catch(() => null))?.assets ?? [];
