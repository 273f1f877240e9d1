import { useTranslation } from 'react-i18next';
import { canOpenSettings, openSettings } from '../../platform/otherApps';
import { Button, Notice } from '../kit';

/** Says that the camera is not allowed, and leads to where it can be. */
export function DeniedNotice({ message }) {
  const { t } = useTranslation('inventory');
  return (
    <Notice tone="warning" title={t('pictures.denied.camera')} message={message}>
      {canOpenSettings && (
        <Button
          small
          variant="secondary"
          label={t('pictures.openSettings')}
          onPress={openSettings}
        />
      )}
    </Notice>
  );
}
