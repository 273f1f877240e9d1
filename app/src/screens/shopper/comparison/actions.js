import { MAX_OFFERS } from '@lukluk/domain/comparisons/limits';
import { canAccept } from '@lukluk/domain/comparisons/offers';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '../../../components/kit';
import { AskAgainButton } from '../../../components/quotes/AskAgainButton';
import { useErrorText } from '../../../i18n/errorText';
import { useUpdateComparison } from '../../../services/comparisons';
import { useShownComparison } from './ComparisonContext';

export function AskAnotherButton(props) {
  const { t } = useTranslation('comparisons');
  const { id, offers, chosenRequestId } = useShownComparison();
  if (chosenRequestId || offers.length >= MAX_OFFERS) return null;
  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('askAnother')}
      to={{ screen: 'AskOtherShops', params: { comparisonId: id } }}
      {...props}
    />
  );
}

/** The new request takes the place of the expired one. */
function RenewButton({ offer, ...props }) {
  const { id, requests, requestOf } = useShownComparison();
  const errorText = useErrorText();
  const update = useUpdateComparison(id);

  function replaceWith(newId) {
    const ids = requests.map((request) => (request.id === offer.requestId ? newId : request.id));
    const onError = (error) => toast(errorText(error), { failed: true });
    update.mutate({ requestIds: [...new Set(ids)] }, { onError });
  }
  return <AskAgainButton request={requestOf(offer.requestId)} onSent={replaceWith} {...props} />;
}

/** Accept while an offer is open, and Ask again once it has expired. After a choice, neither. */
export function OfferButton({ offer, brief, ...props }) {
  const { t } = useTranslation('comparisons');
  const { chosenRequestId, open } = useShownComparison();
  if (chosenRequestId) return null;
  if (offer.state === 'expired') return <RenewButton offer={offer} {...props} />;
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
