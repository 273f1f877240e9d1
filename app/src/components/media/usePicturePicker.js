import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickPictures } from '../../platform/pictures';
import { rememberWhile, useRecoveredPictures } from '../../stores/openPicker';
import { toast } from '../kit';

/**
 * `pick(source, limit, subject)` gives the chosen pictures. If the app is restarted meanwhile, they
 * come to `onRecovered(pictures, subject)` of the same screen's picker for the same `field`.
 */
export function usePicturePicker(field, onRecovered) {
  const { t } = useTranslation('inventory');
  const { name, params } = useRoute();
  const [isCameraDenied, setCameraDenied] = useState(false);

  const { found } = useRecoveredPictures();
  useEffect(() => {
    if (found?.route.name !== name || found.field !== field) return;
    useRecoveredPictures.setState({ found: null });
    onRecovered(found.pictures, found.subject);
  });

  async function pick(source, limit, subject) {
    const purpose = { route: { name, params }, field, subject };
    const picking = rememberWhile(purpose, () => pickPictures(source, limit));
    const { isDenied = false, pictures } = await picking.catch(() => {
      toast(t('errors.unsupported_picture'), { failed: true });
      return { pictures: [] };
    });
    setCameraDenied(isDenied);
    // A browser's file chooser knows no limit.
    if (pictures.length > limit) toast(t('pictures.noRoom', { count: limit }), { failed: true });
    return pictures.slice(0, limit);
  }

  return { pick, isCameraDenied };
}
