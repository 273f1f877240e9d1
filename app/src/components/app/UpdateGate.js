import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateApp } from '../../platform/updateApp';
import { useUpdateRequired } from '../../stores/appUpdate';
import { Button } from '../kit';
import { StopScreen } from './StopScreen';

function UpdateScreen() {
  const { t } = useTranslation();
  const update = useMutation({ mutationFn: updateApp });
  return (
    <StopScreen
      icon="download-outline"
      title={t('update.title')}
      message={t(update.isError ? 'update.noStore' : 'update.message')}
    >
      <Button label={t('update.action')} onPress={() => update.mutate()} />
    </StopScreen>
  );
}

export const UpdateGate = ({ children }) => (useUpdateRequired() ? <UpdateScreen /> : children);
