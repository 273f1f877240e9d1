import { newPhotos } from '@lukluk/domain/catalog/photos/batch';
import { isPhotoName } from '@lukluk/domain/catalog/photos/fileNames';
import { useTranslation } from 'react-i18next';
import { toast } from '../../../components/kit';
import { usePhotoBatch, useResumption } from '../../../services/photos/batch';
import { useMatchPhotos } from '../../../services/photos/matching';

/** The batch of a shop's chosen files. `take` adds a promise of more, matched by their names. */
export function useChosenFiles(businessId) {
  const { t } = useTranslation('photos');
  const batch = usePhotoBatch(businessId, 'files');
  const matching = useMatchPhotos(businessId, batch.add);
  const areFilesLost = useResumption(batch, matching.mutate);

  async function take(choice) {
    const files = await choice.catch(() => toast(t('unreadable'), { failed: true }));
    if (!files?.length) return;
    const pictures = files.filter(({ name }) => isPhotoName(name));
    const others = files.length - pictures.length;
    if (others > 0) toast(t('notPhotos', { count: others }), { failed: pictures.length === 0 });
    const photos = newPhotos(batch.photos, pictures);
    if (photos.length > 0) matching.mutate(photos);
  }

  return { ...batch, matching, take, areFilesLost };
}
