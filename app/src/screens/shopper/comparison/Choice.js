import { restToBuy } from '@lukluk/domain/comparisons/buyingOnce';
import { headingsOf } from '@lukluk/domain/comparisons/view/reasons';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, makeStyles, Notice, Row, Stack, Text, useLayout } from '../../../components/kit';
import { StateBadge } from '../../../components/quotes/StateBadge';
import { useShownComparison } from './ComparisonContext';
import { Missing, OrderCard, PurchaseHeadline } from './purchaseParts';

/** Rows that have no order yet, where an offer that was left open has them. */
function RestOnOffer() {
  const { t } = useTranslation('comparisons');
  const comparison = useShownComparison();
  const rest = useMemo(() => restToBuy(comparison, comparison.judgedAt), [comparison]);
  if (!rest) return null;
  const { parts, lineIds, rowsInFull: count, totalVt } = rest;
  const shops = headingsOf(parts.map(({ requestId }) => comparison.offerOf(requestId)));
  return (
    <Notice message={t('choice.rest', { count, shops, totalVt })}>
      <Button
        small
        needsNetwork
        label={t('mix.review', { count: parts.length })}
        onPress={() => comparison.open('accept', { lineIds })}
      />
    </Notice>
  );
}

function PlacedOrder({ order, style }) {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { requestId, reference } = order;
  const request = useShownComparison().requestOf(requestId);
  return (
    <OrderCard order={order} style={style}>
      <Row wrap justify="space-between" style={styles.next}>
        <StateBadge request={request} />
        <Button
          small
          variant="soft"
          label={t('choice.openOrder', { reference })}
          to={{ screen: 'Quote', params: { requestId } }}
        />
      </Row>
    </OrderCard>
  );
}

/** What was ordered, and the heading over the offers. */
export function Choice() {
  const { t } = useTranslation('comparisons');
  const styles = useStyles();
  const { isWide } = useLayout();
  const { id, view } = useShownComparison();
  const { choice } = view;
  return (
    <>
      <PurchaseHeadline purchase={choice} badge={{ tone: 'success', icon: 'checkmark-circle' }} />
      <Missing purchase={choice}>
        <Button
          small
          variant="secondary"
          label={t('choice.askMissing')}
          to={{ screen: 'List', params: { comparisonId: id, missing: '1' } }}
        />
      </Missing>
      <RestOnOffer />
      <Stack style={isWide && styles.sideBySide}>
        {choice.orders.map((order) => (
          <PlacedOrder key={order.requestId} order={order} style={isWide && styles.beside} />
        ))}
      </Stack>
      <Text variant="heading">{t('choice.asTheyStood', { day: choice.day })}</Text>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  next: { paddingBottom: space.md },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  beside: { flexGrow: 1, flexBasis: '40%' },
}));
