// The photos that a user has chosen, and where each of them stands.
import { compareKeys } from '../../text/sortKey.js';
import { MAX_PRODUCT_PICTURES } from '../inventory/inputs.js';
import { photoOrderKey } from './fileNames.js';

/**
 * @typedef {object} Photo
 * @property {string} id
 * @property {object} file
 * @property {string} [fileKey] by which the server knows the file again
 * @property {object | null} product `{ id, nameEn, nameFr, sku, imageUrls }`
 * @property {object[]} candidates products that it may be of
 * @property {boolean} [isPlacedByHand]
 * @property {boolean} [isReopened] it was chosen before the app restarted
 * @property {boolean} [isSending]
 * @property {boolean} [isAdded]
 * @property {Error} [error] why it was refused
 */

/** Photos for those of `files` that are not among `photos` yet, in the order to add them. */
export function newPhotos(photos, files) {
  const known = new Set(photos.map(({ id }) => id));
  return files
    .map((file) => {
      const fileKey = `${file.size} ${file.name}`;
      return { id: `${file.folder ?? ''}/${fileKey}`, file, fileKey, order: photoOrderKey(file) };
    })
    .filter(({ id }) => !known.has(id) && known.add(id))
    .sort((a, b) => compareKeys(a.order, b.order));
}

export const withPhoto = (photos, { id }, changes) =>
  photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo));

/** Once `added` is on the product `saved`, whose other photos so learn how much room is left. */
export const withAdded = (photos, added, saved) =>
  withPhoto(photos, added, { isAdded: true, isSending: false }).map((photo) =>
    photo.product?.id === saved.id
      ? { ...photo, product: { ...photo.product, imageUrls: saved.imageUrls } }
      : photo,
  );

/** The photos by where they stand. A product's room goes to the first that wait for it. */
export function byStanding(photos) {
  const standings = { failed: [], unplaced: [], noRoom: [], ready: [], added: [] };
  const counts = new Map();
  function standingOf({ product, isAdded, error }) {
    if (isAdded) return 'added';
    if (error) return 'failed';
    if (!product) return 'unplaced';
    counts.set(product.id, (counts.get(product.id) ?? product.imageUrls.length) + 1);
    return counts.get(product.id) > MAX_PRODUCT_PICTURES ? 'noRoom' : 'ready';
  }
  for (const photo of photos) standings[standingOf(photo)].push(photo);
  return standings;
}

/** One product's photos go one after the other, which keeps their order. */
export function nextToSend(photos) {
  const busyIds = photos.filter(({ isSending }) => isSending).map(({ product }) => product.id);
  return byStanding(photos).ready.find(({ product }) => !busyIds.includes(product.id));
}
