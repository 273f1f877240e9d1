import { useTranslation } from 'react-i18next';
import { Card, Section, Toggle } from '../../../../components/kit';
import { toggled } from '../../../../utils/lists';

export function SheetsCard({ report: { sheets }, disabled, onChoose }) {
  const { t } = useTranslation('imports');
  const read = sheets.filter(({ leftOut }) => !leftOut).map(({ number }) => number);
  if (sheets.length === 1 && read.length === 1) return null;
  return (
    <Card>
      <Section title={t('sheets.title')} gap="sm">
        {sheets.map(({ number, name, leftOut, rowCount }) => (
          <Toggle
            key={number}
            label={name}
            hint={leftOut ? t(`sheets.leftOut.${leftOut}`) : t('sheets.rows', { count: rowCount })}
            value={!leftOut}
            disabled={disabled || (leftOut ? leftOut === 'empty' : read.length === 1)}
            onChange={() => onChoose({ sheets: toggled(read, number) })}
          />
        ))}
      </Section>
    </Card>
  );
}
