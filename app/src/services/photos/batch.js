import { byStanding, withPhoto } from '@lukluk/domain/catalog/photos/batch';
import uniqBy from 'lodash/uniqBy';
import { changeBatch, changePhotos, useBatch } from '../../stores/photoBatches';
import { usePhotoSending } from './sending';

/** A shop's photos from one `source`, 'files' or 'camera', and all that can be done with them. */
export function usePhotoBatch(businessId, source) {
  const name = `${businessId}/${source}`;
  const { photos, stopper, interruption } = useBatch(name);
  const { send, stop } = usePhotoSending(businessId, name);
  return {
    photos,
    standings: byStanding(photos),
    isSending: Boolean(stopper),
    interruption,
    send,
    stop,
    add: (more) => changePhotos(name, (all) => uniqBy([...all, ...more], 'id')),
    place: (photo, product) =>
      changePhotos(name, (all) => withPhoto(all, photo, { product, error: undefined })),
    remove: (photo) => changePhotos(name, (all) => all.filter(({ id }) => id !== photo.id)),
    clear() {
      stop();
      changeBatch(name, { photos: [], interruption: undefined });
    },
  };
}
