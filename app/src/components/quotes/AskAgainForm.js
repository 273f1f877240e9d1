import { chosenDelivery, deliveryBlock } from '@lukluk/domain/cart/review';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskAgain } from '../../services/askAgain';
import { Button, ErrorNotice, OfflineReason, Stack, Text, toast } from '../kit';
import { RequestDetailsFields } from './RequestDetailsFields';
import { RequestedTotals } from './Totals';
import { awaitsConfirmation, Unconfirmed } from './Unconfirmed';

/** `shop` and `lines` are those of `request` as they are today. */
export function AskAgainForm({ request, shop, lines, onSent }) {
  const { t } = useTranslation('quotes');
  const sending = useAskAgain(request.id);
  const [details, setDetails] = useState({
    deliveryMethod: request.deliveryMethod,
    deliveryAddress: request.deliveryAddress,
    note: request.note,
  });
  const delivery = chosenDelivery(shop, details.deliveryMethod);
  const block = deliveryBlock(delivery, details.deliveryAddress);
  const document = { lines, deliveryFeeVt: delivery?.feeVt };
  const { totalVt, vatVt } = documentTotals(document, shop);

  function finish({ id, state }) {
    // An attempt may be confirmed so late that the shop has answered it.
    toast(t(state === 'submitted' ? 'cart.sentTo' : 'again.already', { shop: shop.name }));
    onSent(id);
  }

  function send() {
    sending.mutate(
      { businessId: shop.id, ...details, lines, requestedTotalVt: totalVt, requestedVatVt: vatVt },
      { onSuccess: finish },
    );
  }

  if (awaitsConfirmation(sending)) {
    return (
      <Unconfirmed
        busy={sending.isPending}
        onPress={() => sending.mutate(null, { onSuccess: finish })}
      />
    );
  }
  return (
    <Stack gap="lg">
      <Text color="muted">{t('again.intro', { count: lines.length })}</Text>
      <RequestDetailsFields
        shop={shop}
        details={details}
        block={block}
        disabled={sending.isPending}
        onChange={(changes) => setDetails({ ...details, ...changes })}
      />
      <RequestedTotals document={document} vatSetup={shop} />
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
