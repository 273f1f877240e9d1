import { useTranslation } from 'react-i18next';
import { confirm, toast } from '../../../components/kit';
import { useDecide } from '../../../services/quotes';

/** `close(action)` confirms, then declines or cancels the revision that is on the screen. */
export function useClosing({ id, shop, quotation }, onSettled) {
  const { t } = useTranslation('quotes');
  const { mutate, isPending, error } = useDecide(id);

  async function close(action) {
    const isSure = await confirm({
      title: t(`decisions.${action}.title`),
      message: t(`decisions.${action}.message`, { shop: shop.name }),
      confirmLabel: t(`decisions.${action}.confirm`),
      cancelLabel: t('decisions.notNow'),
      destructive: true,
    });
    const onSuccess = () => toast(t(`decisions.${action}.done`));
    if (isSure) mutate({ action, revision: quotation?.revision }, { onSuccess, onSettled });
  }

  return { close, error, isPending };
}
