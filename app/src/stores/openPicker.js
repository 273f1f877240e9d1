import { create } from 'zustand';
import { canLosePictures, findLostPictures } from '../platform/lostPictures';
import { privateStore } from './privateStore';

/**
 * @typedef {object} Purpose what the camera or picker was opened for
 * @property {{ name: string, params: object }} route
 * @property {string} field which of that screen's pickers
 * @property {*} [subject] whatever else that screen needs to place a picture
 */
const openPicker = privateStore({ name: 'openPicker', version: 1 }, { purpose: null });

/** `found` is a Purpose with its `pictures`, until its screen has taken them. */
export const useRecoveredPictures = create(() => ({ found: null }));

/** Keeps the `purpose` on the device while `pick()` runs, in case the app does not live to its end. */
export async function rememberWhile(purpose, pick) {
  if (!canLosePictures) return pick();
  await openPicker.setState({ purpose });
  return pick().finally(() => openPicker.setState({ purpose: null }));
}

/** At start. If the app was restarted under the camera, opens the screen that asked for the photo. */
export async function recoverPictures(navigation) {
  const { purpose } = openPicker.getState();
  if (!purpose) return;
  openPicker.setState({ purpose: null });
  const pictures = await findLostPictures();
  if (pictures.length > 0) useRecoveredPictures.setState({ found: { ...purpose, pictures } });
  navigation.navigate(purpose.route.name, purpose.route.params);
}
