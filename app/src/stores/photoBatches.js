// Photos on their way to products. They are kept outside any screen, so that the upload goes on
// while the user works elsewhere. Those still to be added are also stored, to outlive a restart.
import noop from 'lodash/noop';
import { create } from 'zustand';
import { dropFiles, keepFiles, reopenFile } from '../platform/keptFiles';
import { privateStore } from './privateStore';
import { useTurnAtDevice } from './session';

/**
 * @typedef {object} PhotoBatch
 * @property {object[]} photos each a Photo of domain/src/catalog/photos/batch.js
 * @property {string} [key] by which the server makes one change of them
 * @property {string} [changeId] of that change
 * @property {AbortController} [stopper] while it is being sent
 * @property {Error} [interruption] what stopped it, unless the user did
 */
const EMPTY = { photos: [] };

const useBatches = create(() => ({}));

/** By name, a batch's `key` and the `photos` that it has yet to add. */
const useUnfinished = privateStore({ name: 'photoBatches', version: 1 }, {});

export const useBatch = (name) => useBatches((batches) => batches[name] ?? EMPTY);

export const findBatch = (name) => useBatches.getState()[name] ?? EMPTY;

const findUnfinished = (name) => useUnfinished.getState()[name] ?? EMPTY;

export const useIsUnfinished = (name) => useUnfinished((batches) => Boolean(batches[name]));

export const changeBatch = (name, changes) =>
  useBatches.setState({ [name]: { ...findBatch(name), ...changes } });

export const changePhotos = (name, change) =>
  changeBatch(name, { photos: change(findBatch(name).photos) });

// A product that its name leads to is found again.
const asStored = ({ id, file, fileKey, product, isPlacedByHand }) => ({
  id,
  file,
  fileKey,
  ...(isPlacedByHand && { product, isPlacedByHand }),
});

export function storeBatch(name) {
  const { key, photos: all } = findBatch(name);
  const photos = all.filter(({ isAdded }) => !isAdded).map(asStored);
  useUnfinished.setState({ [name]: photos.length > 0 ? { key, photos } : undefined });
  if (photos.length === 0) dropFiles(name).catch(noop);
}

/** One that was placed by hand before a restart goes where it was put. */
export function addToBatch(name, photos) {
  const [batch, unfinished] = [findBatch(name), findUnfinished(name)];
  const isNew = ({ id }) => !batch.photos.some((photo) => photo.id === id);
  function asLeft(photo) {
    const product = unfinished.photos.find(({ id }) => id === photo.id)?.product;
    return product && !photo.isAdded ? { ...photo, product, isPlacedByHand: true } : photo;
  }
  changeBatch(name, {
    key: batch.key ?? unfinished.key ?? String(Date.now()),
    photos: [...batch.photos, ...photos.filter(isNew).map(asLeft)],
  });
  storeBatch(name);
  const unkept = photos.filter(({ isAdded, isReopened }) => !isAdded && !isReopened);
  // Without room for copies, the user is asked to choose the files again.
  keepFiles(name, unkept).catch(noop);
}

/** The photos that a restart cut off, or none unless all of their files can still be read. */
export async function reopenBatch(name) {
  const reopen = async (photo) => ({
    ...photo,
    file: await reopenFile(name, photo).catch(noop),
    isReopened: true,
  });
  const photos = await Promise.all(findUnfinished(name).photos.map(reopen));
  return photos.every(({ file }) => file) ? photos : [];
}

export function clearBatch(name) {
  findBatch(name).stopper?.abort();
  useBatches.setState({ [name]: EMPTY });
  storeBatch(name);
}

export function clearUndoneBatch(changeId) {
  for (const [name, batch] of Object.entries(useBatches.getState())) {
    if (batch.changeId === changeId) clearBatch(name);
  }
}

useTurnAtDevice.subscribe(() => {
  for (const [name, { stopper }] of Object.entries(useBatches.getState())) {
    stopper?.abort();
    dropFiles(name).catch(noop);
  }
  useBatches.setState({}, true);
});
