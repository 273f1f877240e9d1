import { DIRECTIONS, SCOPES } from '@lukluk/domain/translation/jobs';
import { useTranslation } from 'react-i18next';
import { Card, Footnote, Segmented } from '../../../components/kit';

/** It is short, so that a phone shows the first samples under it. */
export function JobChoice({ choice, onChange }) {
  const { t } = useTranslation('translation');
  return (
    <Card gap="md">
      <Segmented
        label={t('direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`directions.${value}`) }))}
        value={choice.direction}
        onChange={(direction) => onChange({ ...choice, direction })}
      />
      <Segmented
        label={t('scope')}
        options={SCOPES.map((value) => ({ value, label: t(`scopes.${value}.label`) }))}
        value={choice.scope}
        onChange={(scope) => onChange({ ...choice, scope })}
      />
      <Footnote>{t(`scopes.${choice.scope}.hint`)}</Footnote>
    </Card>
  );
}
