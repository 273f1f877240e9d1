import { IMPORT_FIELDS } from '@lukluk/domain/imports/priceLists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Icon,
  Notice,
  OfflineReason,
  Row,
  Section,
  Select,
  Sheet,
  Text,
} from '../../../components/kit';
import { useErrorText } from '../../../i18n/errorText';

const isUsed = ({ heading, example }) => heading || example;

/** Choices are gathered and sent together, since each new preview uploads the file again. */
function ColumnsSheet({ columns, onChoose, onClose }) {
  const { t } = useTranslation('imports');
  const [fields, setFields] = useState(columns.map(({ field }) => field));
  const options = [null, ...IMPORT_FIELDS].map((value) => ({
    value,
    label: t(`fields.${value ?? 'none'}`),
  }));

  // A field has one column, so it leaves the one that had it.
  function assign(field, place) {
    const freed = fields.map((other) => (other === field ? null : other));
    setFields(freed.map((other, index) => (index === place ? field : other)));
  }

  const footer = (
    <>
      <OfflineReason />
      <Button needsNetwork label={t('columns.apply')} onPress={() => onChoose(fields)} />
    </>
  );
  return (
    <Sheet title={t('columns.question')} onClose={onClose} footer={footer}>
      {columns.filter(isUsed).map(({ place, title, example }) => (
        <Select
          key={place}
          label={title}
          hint={example && t('columns.example', { example })}
          options={options}
          value={fields[place]}
          onChange={(field) => assign(field, place)}
        />
      ))}
    </Sheet>
  );
}

/** How each of the file's columns is read. `onChoose` gets the field of each, once corrected. */
export function ColumnsCard({
  report: { columns: found, needsColumns, errors },
  disabled,
  onChoose,
}) {
  const { t } = useTranslation('imports');
  const errorText = useErrorText('imports');
  const [isChoosing, setChoosing] = useState(false);
  const columns = found.map((column, place) => ({
    ...column,
    place,
    title: column.heading || t('columns.untitled', { number: place + 1 }),
  }));
  return (
    <Card>
      <Section title={t('columns.title')} gap="sm">
        {columns.filter(isUsed).map(({ place, title, field }) => (
          <Row key={place}>
            <Text variant="small" grow>
              {title}
            </Text>
            <Icon name="arrow-forward" size={14} color="muted" />
            <Text variant={field ? 'label' : 'small'} color={field ? 'brandText' : 'muted'} grow>
              {t(`fields.${field ?? 'none'}`)}
            </Text>
          </Row>
        ))}
      </Section>
      {needsColumns && <Notice tone="warning" message={errorText(errors[0])} />}
      <Button
        small
        variant={needsColumns ? 'primary' : 'soft'}
        label={t('columns.choose')}
        disabled={disabled}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <ColumnsSheet columns={columns} onChoose={onChoose} onClose={() => setChoosing(false)} />
      )}
    </Card>
  );
}
