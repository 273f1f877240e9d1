import { formatVatu } from '@lukluk/domain/money/format';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../../../components/kit';

/** `soFar` is what `readSoFar` gives. */
export function RunningTotal({ soFar, vatSetup }) {
  const { t } = useTranslation('desk');
  return (
    <Row role="status" accessible justify="space-between">
      <Text variant="label" color="muted">
        {t(soFar.isWhole ? 'reply.total' : 'reply.totalSoFar')}
      </Text>
      <Text variant="price">{formatVatu(documentTotals(soFar, vatSetup).totalVt)}</Text>
    </Row>
  );
}
