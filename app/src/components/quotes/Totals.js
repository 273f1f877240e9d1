import { documentTotals } from '@lukluk/domain/money/pricing';
import { priceBreakdown } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../stores/preferences';
import { Footnote, Row, Stack, Text } from '../kit';

function Figure({ label, figure, isTotal }) {
  return (
    <Row role="listitem" accessible align="baseline">
      <Text variant={isTotal ? 'subheading' : 'body'} color={isTotal ? 'ink' : 'muted'} grow>
        {label}
      </Text>
      <Text variant={isTotal ? 'price' : 'body'}>{figure}</Text>
    </Row>
  );
}

/** The price breakdown of a cart group, request, quotation or order. */
export function Totals({ document, vatSetup }) {
  const { t } = useTranslation('quotes');
  const language = useLanguage();
  return (
    <Stack role="list" aria-label={t('totals.title')} gap="xs">
      {priceBreakdown(language, document, vatSetup).map(({ field, ...row }) => (
        <Figure key={field} {...row} isTotal={field === 'totalVt'} />
      ))}
    </Stack>
  );
}

/** The same for lines that the shop has not answered. It says how many of them have no price. */
export function RequestedTotals({ document, vatSetup }) {
  const { t } = useTranslation('quotes');
  const { unpricedCount } = documentTotals(document, vatSetup);
  return (
    <>
      {unpricedCount < document.lines.length && <Totals document={document} vatSetup={vatSetup} />}
      {unpricedCount > 0 && <Footnote>{t('items.unpriced', { count: unpricedCount })}</Footnote>}
    </>
  );
}
