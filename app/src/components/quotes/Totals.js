import { priceBreakdown } from '@lukluk/domain/quotes/wording';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../stores/preferences';
import { Row, Stack, Text } from '../kit';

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
