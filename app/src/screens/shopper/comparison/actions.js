import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { canAccept } from '@lukluk/domain/comparisons/offers';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/kit';
import { AskAgainButton } from '../../../components/quotes/AskAgainButton';
import { useShownComparison } from './ComparisonContext';

export function AskAnotherButton(props) {
  const { t } = useTranslation('comparisons');
  const { id, offers, chosenRequestId } = useShownComparison();
  if (!chosenRequestId && offers.length >= MAX_OFFERS) return null;
  return (
    <Button
      variant="secondary"
      icon={chosenRequestId ? 'repeat' : 'add'}
      label={t(chosenRequestId ? 'askAfresh' : 'askAnother')}
      to={{ screen: 'List', params: { comparisonId: id } }}
      {...props}
    />
  );
}

/** Accept while an offer is open, and Ask again once it has expired. After a choice, neither. */
export function OfferButton({ offer, brief, ...props }) {
  const { t } = useTranslation('comparisons');
  const { id, chosenRequestId, requestOf, open } = useShownComparison();
  if (chosenRequestId) return null;
  if (offer.state === 'expired') {
    return <AskAgainButton request={requestOf(offer.requestId)} comparisonId={id} {...props} />;
  }
  if (!canAccept(offer)) return null;
  const label = t(brief ? 'accept.brief' : 'accept.action');
  return (
    <Button
      needsNetwork
      label={label}
      aria-label={`${label}: ${offer.heading}`}
      onPress={() => open('accept', { requestId: offer.requestId })}
      {...props}
    />
  );
}
