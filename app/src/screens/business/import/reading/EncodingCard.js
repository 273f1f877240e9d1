import { ENCODINGS } from '@lukluk/domain/imports/priceLists';
import { useTranslation } from 'react-i18next';
import { Card, Select } from '../../../../components/kit';

/** Only the older encodings can be mistaken for one another. */
export function EncodingCard({
  report: { encoding, encodingExample },
  choices,
  disabled,
  onChoose,
}) {
  const { t } = useTranslation('imports');
  if (!choices.encoding && (!encodingExample || encoding.startsWith('utf'))) return null;
  return (
    <Card>
      <Select
        label={t('encoding.label')}
        hint={t('encoding.hint', { example: encodingExample })}
        options={ENCODINGS.map((value) => ({ value, label: t(`encoding.names.${value}`) }))}
        value={encoding}
        disabled={disabled}
        onChange={(chosen) => onChoose({ encoding: chosen })}
      />
    </Card>
  );
}
