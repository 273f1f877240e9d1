import { isOpen } from '@lukluk/domain/comparisons/offers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Checkbox,
  ErrorNotice,
  Notice,
  OfflineReason,
  Sheet,
  Text,
} from '../../../../components/kit';
import { NextSteps } from '../../../../components/quotes/NextSteps';
import { RevisionChanges } from '../../../../components/quotes/RevisionChanges';
import { useAcceptOffer } from '../../../../services/comparisons';
import { useShownComparison } from '../ComparisonContext';
import { OfferHeadline, OfferTerms, Shortfalls } from '../offerParts';

function CloseOthers({ offer, ...checkbox }) {
  const { t } = useTranslation('comparisons');
  const { offers } = useShownComparison();
  const effects = ['quoted', 'submitted'].flatMap((state) => {
    const count = offers.filter((other) => other !== offer && other.state === state).length;
    return count > 0 ? t(`accept.closes.${state}`, { count }) : [];
  });
  if (effects.length === 0) return null;
  const hint = [...effects, t('accept.private')].join(' ');
  return <Checkbox label={t('accept.closeOthers')} hint={hint} {...checkbox} />;
}

/** Confirms the amount and any shortfall. Once the offer is accepted, it says what happens next. */
export function AcceptSheet({ offer, onClose }) {
  const { t } = useTranslation('comparisons');
  const { id, requestOf } = useShownComparison();
  const accept = useAcceptOffer(id);
  const [closeOthers, setCloseOthers] = useState(true);
  const { requestId, quotation } = offer;
  const request = requestOf(requestId);

  if (request.state === 'accepted') {
    const done = <Button label={t('actions.done')} onPress={onClose} />;
    return (
      <Sheet title={t('youChose', offer)} footer={done} onClose={onClose}>
        <NextSteps request={request} />
      </Sheet>
    );
  }

  const footer = isOpen(offer) ? (
    <>
      <ErrorNotice error={accept.error} namespace="quotes" />
      <OfflineReason />
      <Button
        needsNetwork
        icon="checkmark"
        label={t('accept.confirm', offer)}
        busy={accept.isPending}
        onPress={() => accept.mutate({ requestId, revision: quotation.revision, closeOthers })}
      />
    </>
  ) : (
    <Notice tone="danger" message={t('accept.tooLate')} />
  );
  return (
    <Sheet title={t('accept.title')} footer={footer} onClose={onClose}>
      <OfferHeadline offer={offer} />
      <OfferTerms offer={offer} />
      <RevisionChanges request={request} />
      <Shortfalls offer={offer} />
      <CloseOthers offer={offer} value={closeOthers} onChange={setCloseOthers} />
      <Text variant="small" color="muted">
        {t('decisions.accept.message', { ns: 'quotes', shop: offer.shop.name })}
      </Text>
    </Sheet>
  );
}
