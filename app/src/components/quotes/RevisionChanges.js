import { formatNumber, formatVatu } from '@lukluk/domain/money/format';
import { LINE_DETAILS, mapDetails } from '@lukluk/domain/quotes/lineDetails';
import { quotationChanges } from '@lukluk/domain/quotes/revisions';
import { cannotSupply } from '@lukluk/domain/quotes/states';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Row, Stack, Text } from '../kit';
import { useLineName, useShopTimeText } from './hooks';

// A refusal has these in the API, and never showed them.
const UNSEEN_IN_REFUSAL = ['totalVt', 'validUntil', 'deliveryFeeVt', 'refusalReason'];

function wordFor({ field, after }, line) {
  if (field === 'allowsPart') return after ? 'allowsPart' : 'wholeOnly';
  if (field !== 'available') return field;
  if (line.extra) return after ? 'added' : 'removed';
  return after ? 'available' : 'withdrawn';
}

function Change({ change, line, shop }) {
  const { t, i18n } = useTranslation('quotes');
  const timeText = useShopTimeText(shop);
  const { field, before, after } = change;
  const write = {
    ...mapDetails(({ isNumber }) => (isNumber ? formatNumber : (text) => text || '–')),
    item: useLineName(),
    qty: formatNumber,
    covers: formatNumber,
    discountPercent: (percent) => percent.toLocaleString(i18n.language),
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
      <Text variant={variant} style={styles.wrapping}>
        {t(
          field in LINE_DETAILS ? `lineDetails.${field}.label` : `changes.${wordFor(change, line)}`,
        )}
      </Text>
      {figures && (
        <Text
          role="img"
          aria-label={t('changes.fromTo', figures)}
          variant={variant}
          style={styles.wrapping}
        >
          {figures.before} → {figures.after}
        </Text>
      )}
    </Row>
  );
}

/**
 * What a shop has corrected `since` an earlier revision, by default the last that the shopper read.
 * For a first quotation, and for a refusal, it draws nothing.
 */
export function RevisionChanges({ request, since = request.previousQuotation }) {
  const { t } = useTranslation('quotes');
  const nameOf = useLineName();
  const { shop, quotation } = request;
  if (!since || since.revision === quotation.revision || cannotSupply(quotation)) return null;

  const changes = quotationChanges(since, quotation).filter(
    ({ field }) => !(cannotSupply(since) && UNSEEN_IN_REFUSAL.includes(field)),
  );
  if (changes.length === 0) return <Notice tone="neutral" message={t('changes.none')} />;

  const lines = new Map([...since.lines, ...quotation.lines].map((line) => [line.id, line]));
  // The changes to the quotation as a whole have no line, and come last.
  const lineIds = [...new Set(changes.map(({ lineId }) => lineId))];
  return (
    <Notice tone="warning" icon="create-outline" title={t('changes.title', { shop: shop.name })}>
      <Stack gap="sm" grow>
        {lineIds.map((lineId) => (
          <Stack key={lineId ?? 'terms'} gap="xxs">
            {lineId && <Text variant="label">{nameOf(lines.get(lineId))}</Text>}
            {changes
              .filter((change) => change.lineId === lineId)
              .map((change) => (
                <Change key={change.field} change={change} line={lines.get(lineId)} shop={shop} />
              ))}
          </Stack>
        ))}
      </Stack>
    </Notice>
  );
}

const styles = StyleSheet.create({ wrapping: { flexShrink: 1 } });
