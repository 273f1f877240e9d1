import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField, TextField, useFormField } from '../../../components/form';
import { usePriceHint } from '../../../components/inventory/usePriceHint';
import { Checkbox, Footnote, Row, Stack } from '../../../components/kit';

/** A number that must be typed, unless the box under it is ticked: it is then null. */
function NumberOrNone({ field: NumberBox, name, hint }) {
  const { t } = useTranslation('inventory');
  const { value, onChange } = useFormField(name);
  const { initialValues } = useFormikContext();
  const noneLabel = t(`productList:blank.${name}`);
  return (
    <Stack gap="none" grow>
      <NumberBox name={name} label={t(`fields.${name}`)} none={noneLabel} />
      <Checkbox
        label={noneLabel}
        value={value === null}
        onChange={(isNone) => onChange(isNone ? null : (initialValues[name] ?? ''))}
      />
      <Footnote>{value === null ? t(`editor.noneHint.${name}`) : hint}</Footnote>
    </Stack>
  );
}

export function SaleFields({ business }) {
  const { t } = useTranslation('inventory');
  const priceHint = usePriceHint(business, useFormField('priceVt').value);
  return (
    <>
      <Row gap="md" align="flex-start">
        <NumberOrNone field={AmountField} name="priceVt" hint={priceHint} />
        <NumberOrNone field={NumberField} name="stock" hint={t('editor.stockHint')} />
      </Row>
      <Row gap="md" align="flex-start">
        <TextField
          grow
          name="sku"
          label={t('fields.sku')}
          hint={t('editor.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          grow
          name="unit"
          label={t('fields.unit')}
          hint={t('editor.unitHint')}
          autoCapitalize="none"
        />
      </Row>
    </>
  );
}
