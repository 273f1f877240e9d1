import { useTranslation } from 'react-i18next';
import {
  Button,
  confirm,
  ErrorNotice,
  FooterActions,
  Notice,
  OfflineReason,
} from '../../../components/kit';
import { useStartTranslation } from '../../../services/translation';

/** It waits for the samples, so that no job starts before its work can be seen. */
export function StartButton({ input, hasModel, samples, onStarted }) {
  const { t } = useTranslation('translation');
  const start = useStartTranslation();

  const confirmOverwrite = () =>
    confirm({
      title: t(`overwrite.${input.direction}`),
      message: t('overwrite.message'),
      confirmLabel: t('overwrite.confirm'),
      destructive: true,
    });

  async function translate() {
    if (input.scope === 'all' && !(await confirmOverwrite())) return;
    start.mutate(input);
    onStarted();
  }

  return (
    <FooterActions>
      {!hasModel && <Notice tone="warning" message={t('errors.model_missing')} />}
      <ErrorNotice error={start.error} />
      <Button
        needsNetwork
        icon="language"
        label={t('start')}
        disabled={!hasModel || samples.isLoading || samples.data?.length === 0}
        busy={start.isPending}
        onPress={translate}
      />
      <OfflineReason />
    </FooterActions>
  );
}
