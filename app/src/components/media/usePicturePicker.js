import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPictures } from '../../platform/pictures';
import { toast } from '../kit';

/** `pick(source, limit)` gives the chosen pictures. `deniedSource` is one that was not allowed. */
export function usePicturePicker() {
  const { t } = useTranslation('inventory');
  const [deniedSource, setDeniedSource] = useState(null);

  async function pick(source, limit) {
    const { isDenied, pictures } = await pickPictures(source, limit).catch(() => {
      toast(t('errors.unsupported_picture'), { failed: true });
      return { pictures: [] };
    });
    setDeniedSource(isDenied ? source : null);
    // A browser's file chooser knows no limit.
    if (pictures.length > limit) toast(t('pictures.noRoom', { count: limit }), { failed: true });
    return pictures.slice(0, limit);
  }

  return { pick, deniedSource };
}
