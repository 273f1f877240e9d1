import { shortLines } from '@lukluk/domain/quotes/lines';
import { partOf } from '@lukluk/domain/quotes/orders';
import { useTranslation } from 'react-i18next';
import { useListTerms } from '../../../components/comparisons/useListTerms';
import { Notice, Text, toast } from '../../../components/kit';
import { ConfirmOrders } from '../../../components/quotes/ConfirmOrders';
import { Totals } from '../../../components/quotes/Totals';
import { useBuyerFields } from '../../../components/quotes/useBuyerFields';
import { useRivals } from '../../../services/comparisons';
import { useDecide } from '../../../services/quotes';

const NO_RIVALS = { open: { quoted: 0, submitted: 0 }, bought: [] };

/** How an order falls short of the request, or goes beyond it. */
function Cautions({ request, lines }) {
  const { t } = useTranslation('quotes');
  const counts = {
    'decisions.shortfall': shortLines(request).length,
    'confirm.substitutes': lines.filter(({ instead }) => instead).length,
    'confirm.extras': lines.filter(({ extra }) => extra).length,
    'confirm.wait': Math.max(...lines.map(({ readyInDays }) => readyInDays)),
  };
  const cautions = Object.entries(counts).flatMap(([key, count]) =>
    count > 0 ? t(key, { count }) : [],
  );
  return cautions.length > 0 && <Notice tone="warning" message={cautions.join(' ')} />;
}

/** Confirms the order that `choice`, from `useLineChoice`, makes of a quotation. */
export function AcceptQuotation({ request, choice, onAccepted, onClose }) {
  const { t } = useTranslation('quotes');
  const { shop, quotation } = request;
  const accepting = useDecide(request.id);
  const buyer = useBuyerFields(request);
  const { data: rivals = NO_RIVALS, isLoading } = useRivals(request.id);
  const terms = useListTerms({
    open: rivals.open,
    bought: rivals.bought.filter(({ lineId }) => choice.lineIds.includes(lineId)),
    error: accepting.error,
    closesAtFirst: !choice.isPart && shortLines(request).length === 0,
  });
  const order = partOf(quotation, choice.lineIds);

  function finish(accepted) {
    toast(t('decisions.accept.done', { total: accepted.order.totalVt }));
    onAccepted();
    onClose();
  }

  const accept = ([{ revision, lineIds }]) =>
    accepting.mutate(
      { action: 'accept', revision, lineIds, ...terms.body, ...buyer.body },
      { onSuccess: finish },
    );

  return (
    <ConfirmOrders
      orders={[{ request, lineIds: choice.lineIds }]}
      accepting={accepting}
      confirmLabel={choice.isPart ? undefined : t('decisions.accept.confirm')}
      disabled={isLoading || terms.isBlocked}
      onConfirm={accept}
      onClose={onClose}
    >
      {choice.isPart && (
        <Text variant="strong">
          {t('confirm.part', { count: order.lines.length, offered: choice.offeredCount })}
        </Text>
      )}
      {terms.fields}
      <Totals document={order} vatSetup={shop} />
      <Cautions request={request} lines={order.lines} />
      <Text color="muted">{t('decisions.accept.message', { shop: shop.name })}</Text>
      {buyer.fields}
    </ConfirmOrders>
  );
}
