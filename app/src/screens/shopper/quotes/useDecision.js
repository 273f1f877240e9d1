import { shortLines } from '@lukluk/domain/quotes/lines';
import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../components/kit';
import { useDecide } from '../../../services/quotes';

/** `decide(action)` confirms, then accepts, declines or cancels the revision that is on the screen. */
export function useDecision(request, onSettled) {
  const { t } = useTranslation('quotes');
  const { mutate, isPending, variables, error } = useDecide(request.id);
  const { shop, quotation } = request;

  function question(action) {
    const facts = { shop: shop.name, total: quotation?.totalVt };
    const count = action === 'accept' ? shortLines(request).length : 0;
    const warnings = count > 0 ? [t('decisions.shortfall', { count })] : [];
    return {
      title: t(`decisions.${action}.title`, facts),
      message: [...warnings, t(`decisions.${action}.message`, facts)].join(' '),
      confirmLabel: t(`decisions.${action}.confirm`),
      cancelLabel: t('decisions.notNow'),
      destructive: action !== 'accept',
    };
  }

  async function decide(action) {
    if (!(await confirm(question(action)))) return;
    const onSuccess = () => toast(t(`decisions.${action}.done`));
    mutate({ action, revision: quotation?.revision }, { onSuccess, onSettled });
  }

  return { decide, error, pendingAction: isPending ? variables.action : null };
}
