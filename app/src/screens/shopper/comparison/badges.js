import { daysLeft } from '@lukluk/domain/comparisons/offers';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Text } from '../../../components/kit';
import { StateBadge } from '../../../components/quotes/StateBadge';
import { useServerNow } from '../../../services/clock';
import { useShownComparison } from './ComparisonContext';
import { useOfferWords } from './useOfferWords';

const URGENT_DAYS = ['validity.today', 'validity.tomorrow'];

/** How an offer stands among the others and, unless it awaits an answer, what became of it. */
export function OfferBadges({ offer, ...props }) {
  const { t } = useTranslation('comparisons');
  const { isBest, requestOf, chosenRequestId } = useShownComparison();
  const { briefLack } = useOfferWords(offer);
  const request = requestOf(offer.requestId);
  const look = {
    best: { tone: 'brand', icon: 'ribbon', label: t('offer.best') },
    complete: { tone: 'success', label: t('offer.complete') },
    incomplete: { tone: 'warning', label: briefLack },
  }[isBest(offer) ? 'best' : offer.standing];
  const isUndecided = look && !chosenRequestId;
  return (
    <Row wrap gap="xs" {...props}>
      {look && <Badge {...look} />}
      {!isUndecided && <StateBadge request={request} />}
      {isUndecided && request.previousQuotation && (
        <Badge icon="create-outline" label={t('offer.corrected')} />
      )}
    </Row>
  );
}

/** A quotation's last day and time left. `wording` is 'full', 'brief' for a card or 'cell'. */
export function Validity({ offer, wording = 'full' }) {
  const { t } = useTranslation('comparisons');
  const { chosenRequestId } = useShownComparison();
  const { lastDay } = useOfferWords(offer);
  const days = daysLeft(offer, useServerNow());
  const isRunning = offer.state === 'quoted' && !chosenRequestId;
  const values = { lastDay, days, context: wording };
  if (isRunning && URGENT_DAYS[days])
    return <Badge tone="warning" label={t(URGENT_DAYS[days], values)} />;
  return (
    <Text variant="small" color={wording === 'cell' ? 'ink' : 'muted'}>
      {t(isRunning ? 'validity.running' : 'validity.over', values)}
    </Text>
  );
}

/** What there is to remark on one shop's answer for one item. */
export function CellBadges({ row, cell }) {
  const { t } = useTranslation('comparisons');
  const { supply, suppliedQty, wantedQty, sameAmount, lowest } = cell;
  if (row.dropped) return suppliedQty > 0 && <Badge label={t('cell.extra')} />;
  return (
    <>
      {supply === 'full' && (sameAmount || suppliedQty > wantedQty) && (
        <Badge label={t(sameAmount ? 'cell.otherPack' : 'cell.more', cell)} />
      )}
      {supply !== 'full' && <Badge tone="warning" label={t(`cell.${supply}`, cell)} />}
      {lowest && <Badge tone="success" label={t('cell.lowest')} />}
    </>
  );
}
