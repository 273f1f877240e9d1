import { boughtTwice, countOpen, restToBuy } from '@lukluk/domain/comparisons/buyingOnce';
import { offersAt } from '@lukluk/domain/comparisons/compare';
import { purchaseOf } from '@lukluk/domain/comparisons/purchases';
import { purchaseView } from '@lukluk/domain/comparisons/view/purchaseView';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTerms } from '../../../../components/comparisons/useListTerms';
import { Footnote } from '../../../../components/kit';
import { ConfirmOrders } from '../../../../components/quotes/ConfirmOrders';
import { RevisionChanges } from '../../../../components/quotes/RevisionChanges';
import { useBuyerFields } from '../../../../components/quotes/useBuyerFields';
import { useAcceptOffer } from '../../../../services/comparisons';
import { useLanguage } from '../../../../stores/preferences';
import { useShownComparison } from '../ComparisonContext';
import { useMix } from '../mix/MixContext';
import { Missing, OrderCard } from '../purchaseParts';
import { Sentences } from '../Verdict';
import { OrderedSheet } from './OrderedSheet';

/**
 * What accepting would do, kept fresh. It takes an offer's `requestId`, or `lineIds`, which stay the
 * same lines whatever a shop does to their prices.
 */
function useOutcome(requestId, lineIds) {
  const language = useLanguage();
  const comparison = useShownComparison();
  return useMemo(() => {
    const { choice, judgedAt, requests, requestOf } = comparison;
    const current = choice ? offersAt(comparison, judgedAt) : comparison;
    const offer = current.offers.find((each) => each.requestId === requestId);
    const purchase = purchaseOf(current, lineIds ?? offer.lineIds);
    const orders = purchase.parts.map((part) => ({ ...part, request: requestOf(part.requestId) }));
    const rivals = requests.filter((each) => !orders.some(({ request }) => request === each));
    const view = purchaseView(language, current, purchase);
    const ordered = new Set([...(choice?.lineIds ?? []), ...purchase.lineIds]);
    return {
      orders,
      view,
      open: countOpen(rivals, judgedAt),
      bought: choice ? boughtTwice(comparison, purchase.lineIds, judgedAt) : [],
      // Shops that have what this leaves out are worth keeping.
      closesAtFirst: view.missing.length === 0 || !restToBuy(comparison, judgedAt, ordered),
    };
  }, [comparison, requestId, lineIds, language]);
}

/** Shows every order under its shop's own words, makes them all at once, and says what happens next. */
export function AcceptSheet({ offer, lineIds, onClose }) {
  const { t } = useTranslation('comparisons');
  const { id, requests, choice, view: shown } = useShownComparison();
  const { forget } = useMix();
  const accepting = useAcceptOffer(id);
  const { orders, view, ...rivals } = useOutcome(offer?.requestId, lineIds);
  const terms = useListTerms({ ...rivals, error: accepting.error });
  const buyer = useBuyerFields(requests[0]);
  const [seen] = useState(orders);

  if (orders.length > 0 && orders.every(({ request }) => request.order)) {
    return <OrderedSheet requests={orders.map(({ request }) => request)} onClose={onClose} />;
  }
  const accept = (parts) =>
    accepting.mutate({ parts, ...terms.body, ...buyer.body }, { onSuccess: forget });
  return (
    <ConfirmOrders
      orders={orders}
      accepting={accepting}
      disabled={terms.isBlocked}
      onConfirm={accept}
      onClose={onClose}
    >
      {!choice && <Sentences parts={view.summary} />}
      {!choice && <Missing purchase={view} />}
      {terms.fields}
      {orders.map(
        ({ request, revision }) =>
          // A correction since the sheet opened is for <ConfirmOrders> to show.
          seen.some((then) => then.requestId === request.id && then.revision === revision) && (
            <RevisionChanges key={request.id} request={request} />
          ),
      )}
      {view.orders.map((order) => (
        <OrderCard key={order.requestId} order={order} />
      ))}
      <Footnote>{`${shown.amountsNote} ${t('accept.next', { count: orders.length })}`}</Footnote>
      {buyer.fields}
    </ConfirmOrders>
  );
}
