import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../stores/preferences';
import { Row, Stack, Text } from '../kit';

function Figure({ label, amountVt, isTotal }) {
  return (
    <Row role="listitem" accessible align="baseline">
      <Text variant={isTotal ? 'subheading' : 'body'} color={isTotal ? 'ink' : 'muted'} grow>
        {label}
      </Text>
      <Text variant={isTotal ? 'price' : 'body'}>{formatVatu(amountVt)}</Text>
    </Row>
  );
}

function useVatLabel({ vatRegistered, vatRate, pricesIncludeVat }) {
  const { t } = useTranslation('quotes');
  const rate = vatRate.toLocaleString(useLanguage());
  if (!vatRegistered) return t('totals.notRegistered');
  return t(pricesIncludeVat ? 'totals.vatIncluded' : 'totals.vat', { rate });
}

/** The price breakdown of a cart group, request or quotation: `{ lines, deliveryFeeVt }`. */
export function Totals({ document, vatSetup }) {
  const { t } = useTranslation('quotes');
  const { goodsVt, deliveryFeeVt, subtotalVt, vatVt, totalVt } = documentTotals(document, vatSetup);
  return (
    <Stack role="list" aria-label={t('totals.title')} gap="xs">
      {deliveryFeeVt > 0 && (
        <>
          <Figure label={t('items.title')} amountVt={goodsVt} />
          <Figure label={t('totals.deliveryFee')} amountVt={deliveryFeeVt} />
        </>
      )}
      <Figure label={t('totals.subtotal')} amountVt={subtotalVt} />
      <Figure label={useVatLabel(vatSetup)} amountVt={vatVt} />
      <Figure label={t('totals.total')} amountVt={totalVt} isTotal />
    </Stack>
  );
}
