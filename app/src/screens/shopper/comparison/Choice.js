import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text } from '../../../components/kit';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useShownComparison } from './ComparisonContext';
import { OfferHeadline, Shortfalls } from './offerParts';

/** The accepted offer, and the heading over the others. */
export function Choice() {
  const { t } = useTranslation('comparisons');
  const { id, chosenRequestId: requestId, offerOf, requestOf, open } = useShownComparison();
  const offer = offerOf(requestId);
  const { reference, closedAt } = requestOf(requestId);
  const timeText = useShopTimeText(offer.shop);
  return (
    <>
      <Card highlighted>
        <Row wrap justify="space-between">
          <Badge tone="success" icon="checkmark-circle" label={t('choice.badge')} />
          <Text variant="label">{t('choice.reference', { reference })}</Text>
        </Row>
        <OfferHeadline offer={offer} />
        <Shortfalls offer={offer} />
        <Row wrap>
          <Button
            grow
            label={t('next.title', { ns: 'quotes' })}
            onPress={() => open('accept', { requestId })}
          />
          {!offer.complete && (
            <Button
              grow
              variant="soft"
              label={t('choice.askMissing')}
              to={{ screen: 'AskOtherShops', params: { comparisonId: id } }}
            />
          )}
        </Row>
      </Card>
      <Text variant="heading">{t('choice.asTheyStood', { day: timeText(closedAt, 'day') })}</Text>
    </>
  );
}
