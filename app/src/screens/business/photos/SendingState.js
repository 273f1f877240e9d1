import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { Footnote, ProgressBar, Stack, Text } from '../../../components/kit';
import { useOnline } from '../../../services/connection';

/** How far a batch has got, while it is being sent. A device that slept would stop it. */
export function SendingState({ batch: { standings } }) {
  const { t } = useTranslation('photos');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const done = standings.added.length;
  const total = done + standings.ready.length;
  const progress = t('sending.progress', { done, total });
  return (
    <Stack gap="xs" grow>
      <Text variant="label">{progress}</Text>
      <ProgressBar label={progress} value={done} max={total} />
      <Footnote role="status">{t(useOnline() ? 'sending.keepOpen' : 'sending.offline')}</Footnote>
    </Stack>
  );
}
