import { chosenDelivery, deliveryBlock } from '@lukluk/domain/cart/review';
import { documentTotals } from '@lukluk/domain/money/vat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../services/quotes';
import { Button, ErrorNotice, Notice, OfflineReason, Stack, Text, toast } from '../kit';
import { RequestDetailsFields } from './RequestDetailsFields';
import { Totals } from './Totals';

/** `shop` and `lines` are those of `request` as they are today. */
export function AskAgainForm({ request, shop, lines, onSent }) {
  const { t } = useTranslation('quotes');
  const sending = useSendRequest();
  const [details, setDetails] = useState({
    deliveryMethod: request.deliveryMethod,
    deliveryAddress: request.deliveryAddress,
    note: request.note,
  });
  const delivery = chosenDelivery(shop, details.deliveryMethod);
  const block = deliveryBlock(delivery, details.deliveryAddress);
  const document = { lines, deliveryFeeVt: delivery?.feeVt };
  const unpricedCount = lines.filter(({ productId }) => !productId).length;

  function finish(requestId, isNew) {
    toast(t(isNew ? 'cart.sentTo' : 'again.already', { shop: shop.name }));
    onSent(requestId);
  }

  function send() {
    const requestedTotalVt = documentTotals(document, shop).totalVt;
    // With this key a request has one successor, whatever is lost on the way or asked twice.
    const key = `again-${request.id}`;
    sending.mutate(
      { key, request: { businessId: shop.id, ...details, lines, requestedTotalVt } },
      {
        onSuccess: ({ id, state }) => finish(id, state === 'submitted'),
        onError: (error) => error.details?.requestId && finish(error.details.requestId, false),
      },
    );
  }

  return (
    <Stack gap="lg">
      <Text color="muted">{t('again.intro', { count: lines.length })}</Text>
      <RequestDetailsFields
        shop={shop}
        details={details}
        block={block}
        onChange={(changes) => setDetails({ ...details, ...changes })}
      />
      <Totals document={document} vatSetup={shop} />
      {unpricedCount > 0 && <Notice message={t('items.unpriced', { count: unpricedCount })} />}
      <ErrorNotice error={sending.error} namespace="quotes" />
      <OfflineReason />
      <Button
        needsNetwork
        label={t('cart.request')}
        disabled={Boolean(block)}
        busy={sending.isPending}
        onPress={send}
      />
    </Stack>
  );
}
