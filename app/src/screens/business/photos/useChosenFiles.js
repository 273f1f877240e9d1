import { newPhotos } from '@lukluk/domain/catalog/photos/batch';
import { isPhotoName } from '@lukluk/domain/catalog/photos/fileNames';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptState } from '../../../components/form/useKeptState';
import { toast } from '../../../components/kit';
import { usePhotoBatch } from '../../../services/photos/batch';
import { useMatchPhotos } from '../../../services/photos/matching';

// What outlives a reload, after which the user must choose the files again.
const NOTHING_KEPT = { isUnfinished: false, placedByHand: {} };

/** The batch of a shop's chosen files. `take` adds a promise of more, matched by their names. */
export function useChosenFiles(businessId) {
  const { t } = useTranslation('photos');
  const batch = usePhotoBatch(businessId, 'files');
  const [kept, keep, forget] = useKeptState(`photos/${businessId}`, NOTHING_KEPT);

  const asLeft = (photo) => {
    const product = kept.placedByHand[photo.id];
    return product && !photo.isAdded ? { ...photo, product } : photo;
  };
  const matching = useMatchPhotos(businessId, (photos) => {
    batch.add(photos.map(asLeft));
    keep({ isUnfinished: true });
  });

  const isFinished = batch.photos.length > 0 && batch.photos.every(({ isAdded }) => isAdded);
  useEffect(() => {
    if (isFinished && kept.isUnfinished) forget();
  });

  async function take(choice) {
    const files = await choice.catch(() => toast(t('unreadable'), { failed: true }));
    if (!files?.length) return;
    const pictures = files.filter(({ name }) => isPhotoName(name));
    const others = files.length - pictures.length;
    if (others > 0) toast(t('notPhotos', { count: others }), { failed: pictures.length === 0 });
    const photos = newPhotos(batch.photos, pictures);
    if (photos.length > 0) matching.mutate(photos);
  }

  return {
    ...batch,
    matching,
    take,
    isFinished,
    wasInterrupted: kept.isUnfinished && batch.photos.length === 0,
    place(photo, { id, nameEn, nameFr, sku, imageUrls }) {
      const product = { id, nameEn, nameFr, sku, imageUrls };
      batch.place(photo, product);
      keep({ placedByHand: { ...kept.placedByHand, [photo.id]: product } });
    },
    clear() {
      batch.clear();
      forget();
    },
  };
}
