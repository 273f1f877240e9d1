import { MIN_OFFERS } from '@lukluk/domain/comparisons/limits';
import { partOf } from '@lukluk/domain/quotes/orders';
import { useTranslation } from 'react-i18next';
import {
  Button,
  confirm,
  ErrorNotice,
  OfflineReason,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../../components/kit';
import { RevisionChanges } from '../../../../components/quotes/RevisionChanges';
import { Totals } from '../../../../components/quotes/Totals';
import { useUpdateComparison } from '../../../../services/comparisons';
import { OfferButton } from '../actions';
import { OfferBadges, Validity } from '../badges';
import { useShownComparison } from '../ComparisonContext';
import { OfferHeadline, OfferRemarks, Shortfalls } from '../offerParts';

function TakeOut({ offer }) {
  const { t } = useTranslation('comparisons');
  const { id, offers, columnOf } = useShownComparison();
  const update = useUpdateComparison(id);
  const requestIds = offers.filter((other) => other !== offer).map(({ requestId }) => requestId);
  if (requestIds.length < MIN_OFFERS || columnOf(offer).isChosen) return null;

  async function takeOut() {
    const question = { title: t('takeOut.title', offer), message: t('takeOut.message') };
    if (await confirm({ ...question, confirmLabel: t('actions.remove'), destructive: true })) {
      update.mutate({ requestIds });
    }
  }
  return (
    <>
      <ErrorNotice error={update.error} />
      <Button
        needsNetwork
        variant="ghost"
        label={t('takeOut.action')}
        busy={update.isPending}
        onPress={takeOut}
      />
    </>
  );
}

export function OfferSheet({ offer, onClose }) {
  const { t } = useTranslation('comparisons');
  const { requestOf, chosenRequestId } = useShownComparison();
  const { requestId, shop, quotation } = offer;
  const request = requestOf(requestId);
  return (
    <Sheet title={request.reference} onClose={onClose}>
      <OfferHeadline offer={offer} />
      <Row wrap justify="space-between">
        <OfferBadges offer={offer} />
        {quotation && <Validity offer={offer} />}
      </Row>
      {request.state === 'submitted' && (
        <Text>{t('standing.shopper.submitted', { ns: 'quotes', shop: shop.name })}</Text>
      )}
      {!chosenRequestId && <RevisionChanges request={request} />}
      <Shortfalls offer={offer} />
      <Stack gap="xxs">
        <Text variant="label">{t(`delivery.${offer.deliveryMethod}`, { ns: 'quotes' })}</Text>
        <OfferRemarks offer={offer} />
      </Stack>
      {offer.totalVt !== null && (
        <Totals document={partOf(quotation, offer.lineIds)} vatSetup={shop} />
      )}
      <Stack gap="sm">
        <OfferButton offer={offer} />
        <Button
          variant="secondary"
          label={t(quotation ? 'offer.openQuotation' : 'offer.openRequest')}
          to={{ screen: 'Quote', params: { requestId } }}
          onPress={onClose}
        />
        <TakeOut offer={offer} />
        <OfflineReason />
      </Stack>
    </Sheet>
  );
}
