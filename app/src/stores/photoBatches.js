// Photos on their way to products. They are kept outside any screen, so that the upload goes on
// while the user works elsewhere. They are not stored: a file can be read only until the app closes.
import { create } from 'zustand';
import { useTurnAtDevice } from './session';

/**
 * @typedef {object} PhotoBatch
 * @property {object[]} photos each a Photo of domain/src/catalog/photos/batch.js
 * @property {AbortController} [stopper] while it is being sent
 * @property {Error} [interruption] what stopped it, unless the user did
 */
const EMPTY = { photos: [] };

const useBatches = create(() => ({}));

export const useBatch = (name) => useBatches((batches) => batches[name] ?? EMPTY);

export const findBatch = (name) => useBatches.getState()[name] ?? EMPTY;

export const changeBatch = (name, changes) =>
  useBatches.setState({ [name]: { ...findBatch(name), ...changes } });

export const changePhotos = (name, change) =>
  changeBatch(name, { photos: change(findBatch(name).photos) });

useTurnAtDevice.subscribe(() => {
  for (const { stopper } of Object.values(useBatches.getState())) stopper?.abort();
  useBatches.setState({}, true);
});
