import { addsVat, withVat } from '@lukluk/domain/money/vat';
import { amount } from '@lukluk/domain/validation/fields';
import { useTranslation } from 'react-i18next';
import { AmountField, NumberField, TextField, useFormField } from '../../../components/form';
import { Row } from '../../../components/kit';

function usePriceHint(business) {
  const { t } = useTranslation('inventory');
  const { data: priceVt } = amount.safeParse(useFormField('priceVt').value);
  if (!business.vatRegistered) return undefined;
  if (!addsVat(business)) return t('editor.withVat');
  if (priceVt === undefined) return t('editor.beforeVat');
  return t('editor.payable', { payableVt: withVat(priceVt, business) });
}

export function SaleFields({ business }) {
  const { t } = useTranslation('inventory');
  return (
    <>
      <Row gap="md" align="flex-start">
        <AmountField
          grow
          name="priceVt"
          label={t('fields.priceVt')}
          hint={usePriceHint(business)}
        />
        <NumberField grow name="stock" label={t('fields.stock')} hint={t('editor.stockHint')} />
      </Row>
      <TextField
        name="sku"
        label={t('fields.sku')}
        hint={t('editor.skuHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
