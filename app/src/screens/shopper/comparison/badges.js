import { daysLeft } from '@lukluk/domain/comparisons/offers';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../../components/kit';
import { useShopTimeText } from '../../../components/quotes/hooks';
import { useShownComparison } from './ComparisonContext';

const URGENT_DAYS = ['validity.today', 'validity.tomorrow'];
const ICONS = { best: 'ribbon', chosen: 'checkmark-circle', corrected: 'create-outline' };

/** A view's marks, after any `children`, in a line that wraps. */
export function Marks({ marks, children }) {
  if (marks.length === 0) return children;
  return (
    <Row wrap gap="xs">
      {children}
      {marks.map(({ kind, tone, text }) => (
        <Badge key={kind} tone={tone} icon={ICONS[kind]} label={text} />
      ))}
    </Row>
  );
}

export function OfferBadges({ offer }) {
  return <Marks marks={useShownComparison().columnOf(offer).marks} />;
}

/** A quotation's last day and time left. `wording` is 'full', 'brief' for a card or 'cell'. */
export function Validity({ offer, wording = 'full' }) {
  const { t } = useTranslation('comparisons');
  const { choice, judgedAt } = useShownComparison();
  const timeText = useShopTimeText(offer.shop);
  const days = daysLeft(offer, judgedAt);
  const isRunning = offer.state === 'quoted' && !choice;
  const values = { lastDay: timeText(offer.quotation.validUntil, 'day'), days, context: wording };
  if (isRunning && URGENT_DAYS[days])
    return <Badge tone="warning" label={t(URGENT_DAYS[days], values)} />;
  return (
    <Text variant="small" color={wording === 'cell' ? 'ink' : 'muted'}>
      {t(isRunning ? 'validity.running' : 'validity.over', values)}
    </Text>
  );
}
