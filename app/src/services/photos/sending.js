import { Problem } from '@lukluk/domain/api/problem';
import { nextToSend, withAdded, withPhoto } from '@lukluk/domain/catalog/photos/batch';
import { addProductPhoto } from '@lukluk/domain/catalog/photos/endpoints';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/ApiContext';
import { isRefusal } from '../../api/failures';
import { changeBatch, changePhotos, findBatch, storeBatch } from '../../stores/photoBatches';
import { refreshAroundProduct } from '../inventory';
import { pictureForm } from '../media';

const SENT_AT_ONCE = 3;
const RETRIES = 4;

// Any other failure would meet the next photo too.
const FAULTS_OF_ONE_PHOTO = [400, 404, 409, 413];

const isAboutPhoto = (error) =>
  !(error instanceof Problem) ||
  (FAULTS_OF_ONE_PHOTO.includes(error.status) && error.code !== 'pictures_full');

/** It waits out a lost connection. Sending again is safe, since the server adds a photo once. */
function useAddPhoto(businessId) {
  const api = useApi();
  return useMutation({
    async mutationFn({ photo: { file, fileKey, product }, batch, signal }) {
      if (signal.aborted) return null;
      const params = { businessId, productId: product.id };
      const body = await pictureForm(file);
      return api.call(addProductPhoto, { params, query: { fileKey, batch }, body, signal });
    },
    networkMode: 'online',
    retry: (failures, error) => failures < RETRIES && !isAboutPhoto(error) && !isRefusal(error),
  }).mutateAsync;
}

/** `send()` uploads the photos of a batch that are ready, until none is left or `stop()` is called. */
export function usePhotoSending(businessId, name) {
  const client = useQueryClient();
  const addPhoto = useAddPhoto(businessId);
  const mark = (photo, changes) => changePhotos(name, (all) => withPhoto(all, photo, changes));

  function stop(interruption) {
    const { stopper, photos } = findBatch(name);
    if (!stopper) return;
    stopper.abort();
    const atRest = photos.map((photo) =>
      photo.isSending ? { ...photo, isSending: false } : photo,
    );
    changeBatch(name, { photos: atRest, stopper: undefined, interruption });
    storeBatch(name);
    refreshAroundProduct(client, { businessId });
  }

  async function sendOne(photo, signal) {
    mark(photo, { isSending: true });
    try {
      const saved = await addPhoto({ photo, batch: findBatch(name).key, signal });
      if (signal.aborted) return;
      const photos = withAdded(findBatch(name).photos, photo, saved);
      changeBatch(name, { photos, changeId: saved.changeId });
    } catch (error) {
      if (signal.aborted) return;
      if (isAboutPhoto(error)) mark(photo, { isSending: false, error });
      else stop(error);
    }
    if (!signal.aborted) sendMore(signal);
  }

  function sendMore(signal) {
    const { photos } = findBatch(name);
    const underWay = photos.filter(({ isSending }) => isSending).length;
    const next = nextToSend(photos);
    if (!next && underWay === 0) stop();
    if (!next || underWay >= SENT_AT_ONCE) return;
    sendOne(next, signal);
    sendMore(signal);
  }

  function send() {
    const stopper = findBatch(name).stopper ?? new AbortController();
    changeBatch(name, { stopper, interruption: undefined });
    sendMore(stopper.signal);
  }

  return { send, stop: () => stop() };
}
