import { byStanding, withPhoto } from '@lukluk/domain/catalog/photos/batch';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  addToBatch,
  changePhotos,
  clearBatch,
  reopenBatch,
  storeBatch,
  useBatch,
  useIsUnfinished,
} from '../../stores/photoBatches';
import { usePhotoSending } from './sending';

/** A shop's photos from one `source`, 'files' or 'camera', and all that can be done with them. */
export function usePhotoBatch(businessId, source) {
  const name = `${businessId}/${source}`;
  const { photos, changeId, stopper, interruption } = useBatch(name);
  const { send, stop } = usePhotoSending(businessId, name);

  function edit(change) {
    changePhotos(name, change);
    storeBatch(name);
  }

  return {
    name,
    photos,
    changeId,
    standings: byStanding(photos),
    isSending: Boolean(stopper),
    isFinished: photos.length > 0 && photos.every(({ isAdded }) => isAdded),
    interruption,
    send,
    stop,
    add: (more) => addToBatch(name, more),
    place: (photo, product) =>
      edit((all) => withPhoto(all, photo, { product, isPlacedByHand: true, error: undefined })),
    remove: (photo) => edit((all) => all.filter(({ id }) => id !== photo.id)),
    clear: () => clearBatch(name),
  };
}

/** Hands `onFound` the photos of a batch that a restart cut off. True if their files are lost. */
export function useResumption({ name, photos }, onFound) {
  const isCutOff = useIsUnfinished(name) && photos.length === 0;
  const [areFilesLost, setFilesLost] = useState(false);
  const resume = useEffectEvent((found) =>
    found.length > 0 ? onFound(found) : setFilesLost(true),
  );
  useEffect(() => {
    if (isCutOff) reopenBatch(name).then((found) => resume(found));
  }, [isCutOff, name]);
  return isCutOff && areFilesLost;
}
