import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/vat';
import { vatLabel } from '@lukluk/domain/quotes/wording';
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

/** The price breakdown of a cart group, request or quotation: `{ lines, deliveryFeeVt }`. */
export function Totals({ document, vatSetup }) {
  const { t } = useTranslation('quotes');
  const language = useLanguage();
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
      <Figure label={vatLabel(language, vatSetup)} amountVt={vatVt} />
      <Figure label={t('totals.total')} amountVt={totalVt} isTotal />
    </Stack>
  );
}
