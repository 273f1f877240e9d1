import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { headlineTotal } from '@lukluk/domain/quotes/lines';
import { useTranslation } from 'react-i18next';
import { Footnote, Text } from '../kit';

/** The figure that stands for a request, and how many lines it leaves out. Other props go to Text. */
export function HeadlineTotal({ request, ...props }) {
  const { t } = useTranslation('quotes');
  const totalVt = headlineTotal(request);
  if (totalVt === null) return null;
  const lines = request.quotation ? 0 : documentTotals(request, request.shop).unpricedCount;
  return (
    <Text {...props}>
      {formatVatu(totalVt)}
      {lines > 0 && <Footnote>{` ${t('items.plusUnpriced', { lines })}`}</Footnote>}
    </Text>
  );
}
