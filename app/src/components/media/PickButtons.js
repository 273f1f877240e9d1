import { useTranslation } from 'react-i18next';
import { hasSeparateCamera } from '../../platform/pictures';
import { Button } from '../kit';

/** A button for each source of pictures. `subject` tells screen readers which field they fill. */
export function PickButtons({ label, subject, disabled, onPick }) {
  const { t } = useTranslation('inventory');
  const button = (source, icon, action) => (
    <Button
      small
      needsNetwork
      variant="soft"
      icon={icon}
      label={action}
      aria-label={subject ? t('pictures.actionOn', { action, subject }) : action}
      disabled={disabled}
      onPress={() => onPick(source)}
    />
  );
  return (
    <>
      {button('library', 'images-outline', label)}
      {hasSeparateCamera && button('camera', 'camera-outline', t('pictures.take'))}
    </>
  );
}
