import { priceEdit } from '@lukluk/domain/catalog/bulk/inputs';
import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Input, Segmented } from '../../../../components/kit';
import { useErrorText } from '../../../../i18n/errorText';
import { EditSheet } from './EditSheet';

const ROUNDINGS = [1, 5, 10, 50, 100].map((value) => ({ value, label: String(value) }));

const FIELDS = {
  percent: { inputMode: 'decimal', suffix: '%' },
  amountVt: { inputMode: 'numeric', suffix: 'VT' },
};

export function PricesSheet(props) {
  const { t } = useTranslation('productList');
  const errorText = useErrorText();
  const [terms, setTerms] = useState({
    direction: 'raise',
    by: 'percent',
    typed: '',
    roundToVt: 1,
  });
  const { by, typed } = terms;
  const { data: edit, error } = priceEdit.safeParse({ kind: 'prices', ...terms, [by]: typed });

  const set = (name) => (value) => setTerms({ ...terms, [name]: value });
  const choice = (name) => ({
    label: t(`prices.${name}`),
    value: terms[name],
    onChange: set(name),
  });
  const optionsOf = (values) =>
    values.map((value) => ({ value, label: t(`prices.options.${value}`) }));

  return (
    <EditSheet edit={edit} {...props}>
      <Segmented {...choice('direction')} options={optionsOf(['raise', 'lower'])} />
      <Segmented {...choice('by')} options={optionsOf(Object.keys(FIELDS))} />
      <Input
        autoFocus
        label={t(`prices.${by}`)}
        value={typed}
        error={typed && error ? errorText(fieldFaults(error)[by]) : undefined}
        onChangeText={set('typed')}
        {...FIELDS[by]}
      />
      <Field label={t('prices.roundToVt')}>
        <Segmented {...choice('roundToVt')} options={ROUNDINGS} />
      </Field>
    </EditSheet>
  );
}
