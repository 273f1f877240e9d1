import { DIRECTIONS, SCOPES } from '@lukluk/domain/translation/jobs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  confirm,
  ErrorNotice,
  OfflineReason,
  RadioGroup,
  Text,
} from '../../../components/kit';
import { useStartTranslation } from '../../../services/translation';

export function NewJob({ businessId }) {
  const { t } = useTranslation('translation');
  const [direction, setDirection] = useState('en-fr');
  const [scope, setScope] = useState('missing');
  const start = useStartTranslation();

  const confirmOverwrite = () =>
    confirm({
      title: t(`overwrite.${direction}`),
      message: t('overwrite.message'),
      confirmLabel: t('overwrite.confirm'),
      destructive: true,
    });

  async function translate() {
    if (scope === 'missing' || (await confirmOverwrite())) {
      start.mutate({ businessId, direction, scope });
    }
  }

  return (
    <Card gap="lg">
      <RadioGroup
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <RadioGroup
        label={t('scope')}
        options={SCOPES.map((value) => ({
          value,
          label: t(`scopes.${value}.label`),
          hint: t(`scopes.${value}.hint`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <Text variant="small" color="muted">
        {t('howItWorks')}
      </Text>
      <ErrorNotice error={start.error} />
      <Button
        needsNetwork
        icon="language"
        label={t('start')}
        busy={start.isPending}
        onPress={translate}
      />
      <OfflineReason />
    </Card>
  );
}
