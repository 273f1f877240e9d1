import { addsVat, withVat } from '@lukluk/domain/money/vat';
import { amount } from '@lukluk/domain/validation/fields';
import { useTranslation } from 'react-i18next';

/** Says whether the shop's prices include VAT or, of a `typed` one, what shoppers will pay. */
export function usePriceHint(business, typed) {
  const { t } = useTranslation('inventory');
  const { data: priceVt } = amount.safeParse(typed);
  if (!business.vatRegistered) return undefined;
  if (!addsVat(business)) return t('editor.withVat');
  if (priceVt === undefined) return t('editor.beforeVat');
  return t('editor.payable', { payableVt: withVat(priceVt, business) });
}
