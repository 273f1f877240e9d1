import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { quotationChanges } from '@lukluk/domain/quotes/revisions';
import { useTranslation } from 'react-i18next';
import { useNameOf } from '../catalog/hooks';
import { Notice, Row, Stack, Text } from '../kit';
import { useShopTimeText } from './hooks';

const SWITCHED_OFF = { available: 'withdrawn', allowsPart: 'wholeOnly' };

function Change({ change: { field, before, after }, shop }) {
  const { t } = useTranslation('quotes');
  const timeText = useShopTimeText(shop);
  const write = {
    qty: formatNumber,
    covers: formatNumber,
    readyInDays: formatNumber,
    discountPercent: String,
    unitPriceVt: formatVatu,
    savingVt: formatVatu,
    deliveryFeeVt: formatVatu,
    totalVt: formatVatu,
    validUntil: (date) => timeText(date, 'day'),
  }[field];
  const figures = write && { before: write(before), after: write(after) };
  const variant = field === 'totalVt' ? 'label' : 'small';
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant={variant}>{t(`changes.${after === false ? SWITCHED_OFF[field] : field}`)}</Text>
      {figures && (
        <Text role="img" aria-label={t('changes.fromTo', figures)} variant={variant}>
          {figures.before} → {figures.after}
        </Text>
      )}
    </Row>
  );
}

/** What a shop corrected in its quotation. For a first quotation it draws nothing. */
export function RevisionChanges({ request: { shop, quotation, previousQuotation } }) {
  const { t } = useTranslation('quotes');
  const nameOf = useNameOf();
  if (!previousQuotation) return null;

  const changes = quotationChanges(previousQuotation, quotation);
  if (changes.length === 0) return <Notice tone="neutral" message={t('changes.none')} />;

  const lines = [...quotation.lines, ...previousQuotation.lines];
  // The changes to the quotation as a whole have no line, and come last.
  const lineIds = [...new Set(changes.map(({ lineId }) => lineId))];
  return (
    <Notice tone="warning" icon="create-outline" title={t('changes.title', { shop: shop.name })}>
      <Stack gap="sm" grow>
        {lineIds.map((lineId) => (
          <Stack key={lineId ?? 'terms'} gap="xxs">
            {lineId && <Text variant="label">{nameOf(lines.find(({ id }) => id === lineId))}</Text>}
            {changes
              .filter((change) => change.lineId === lineId)
              .map((change) => (
                <Change key={change.field} change={change} shop={shop} />
              ))}
          </Stack>
        ))}
      </Stack>
    </Notice>
  );
}
