import { sumOf } from '@lukluk/domain/money/amounts';
import { documentTotals } from '@lukluk/domain/money/pricing';
import { partOf } from '@lukluk/domain/quotes/orders';
import { allows } from '@lukluk/domain/quotes/states';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../services/clock';
import { Button, Checkbox, ErrorNotice, Notice, OfflineReason, Sheet } from '../kit';
import { RevisionChanges } from './RevisionChanges';

const partsOf = (orders) =>
  orders.map(({ request: { id, quotation }, lineIds }) => ({
    requestId: id,
    revision: quotation.revision,
    lineIds,
  }));

/** Equal for two sets of orders only if they are the same lines of the same revisions. */
const termsOf = (orders) => JSON.stringify(partsOf(orders));

const totalOf = (orders) =>
  sumOf(
    orders.map(
      ({ request, lineIds }) =>
        documentTotals(partOf(request.quotation, lineIds), request.shop).totalVt,
    ),
  );

function WhatChanged({ opened, orders }) {
  const { t } = useTranslation('quotes');
  const [before, after] = [opened, orders].map(totalOf);
  const quotationThen = ({ id }) =>
    opened.find(({ request }) => request.id === id)?.request.quotation;
  return (
    <>
      <Notice
        tone="danger"
        title={t('confirm.changed')}
        message={t(before === after ? 'confirm.sameTotal' : 'confirm.newTotal', { before, after })}
      />
      {orders.map(({ request }) => (
        <RevisionChanges key={request.id} request={request} since={quotationThen(request)} />
      ))}
    </>
  );
}

/**
 * The last step before buying. If the orders change while it is open, it shows how, and its button
 * stays off until the new amount is ticked: no number of taps in one place buys at a price unseen.
 *
 * @param {{ request: object, lineIds: string[] }[]} props.orders as they stand, kept fresh by the caller
 * @param {object} props.accepting the mutation. After a refusal it stays pending until `orders` are fresh.
 * @param {Function} props.onConfirm takes the parts, each `{ requestId, revision, lineIds }`
 * @param {string} [props.confirmLabel] for as long as nothing has changed
 */
export function ConfirmOrders({
  orders,
  accepting,
  confirmLabel,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation('quotes');
  const now = useServerNow(orders.map(({ request }) => request.expiresAt));
  const [opened] = useState(orders);
  const [agreedTerms, setAgreedTerms] = useState(termsOf(opened));
  const [terms, total] = [termsOf(orders), totalOf(orders)];
  const hasChanged = terms !== termsOf(opened);
  const isOnOffer =
    orders.length > 0 &&
    orders.every(({ request, lineIds }) => lineIds.length > 0 && allows(request, 'accept', now));

  if (!isOnOffer) {
    // Its own acceptance may be what closed the offer.
    if (accepting.isPending || accepting.isSuccess) return null;
    const close = <Button variant="secondary" label={t('confirm.lookAgain')} onPress={onClose} />;
    return (
      <Sheet title={t('confirm.changedTitle')} footer={close} onClose={onClose}>
        <Notice tone="danger" message={t('confirm.tooLate')} />
      </Sheet>
    );
  }

  const isExplained = hasChanged && accepting.error?.code === 'stale_revision';
  const footer = (
    <>
      {!isExplained && <ErrorNotice error={accepting.error} namespace="quotes" />}
      {hasChanged && (
        <Checkbox
          label={t('confirm.agree', { total })}
          value={agreedTerms === terms}
          onChange={(isTicked) => setAgreedTerms(isTicked ? terms : termsOf(opened))}
        />
      )}
      <OfflineReason />
      <Button
        needsNetwork
        label={(!hasChanged && confirmLabel) || t('confirm.acceptFor', { total })}
        busy={accepting.isPending}
        disabled={disabled || agreedTerms !== terms}
        onPress={() => onConfirm(partsOf(orders))}
      />
      {/* The second tap of a double tap on the screen's own Accept lands here. */}
      <Button variant="secondary" label={t('decisions.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={t(hasChanged ? 'confirm.changedTitle' : 'decisions.accept.title', { total })}
      footer={footer}
      onClose={onClose}
    >
      {hasChanged && <WhatChanged opened={opened} orders={orders} />}
      {children}
    </Sheet>
  );
}
