import { MAX_DEAL_PRODUCTS } from '@lukluk/domain/deals/planner/inputs';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../components/form';
import { toast } from '../../../components/kit';

/** The form's products, the latest chosen first. */
export function useChosenProducts() {
  const { t } = useTranslation('planner');
  const {
    value: ids,
    error,
    onChange,
  } = useFormField('productIds', {
    label: t('products.heading'),
    show: ({ length: count }) => t('products.chosen', { count }),
    isSet: true,
  });
  return {
    ids,
    error,
    /** Adds all of them or, if they do not fit, none: a part would be an arbitrary one. */
    add(more) {
      const all = [...new Set([...more, ...ids])];
      if (all.length <= MAX_DEAL_PRODUCTS) onChange(all);
      else toast(t('errors.too_many_for_deal', { max: MAX_DEAL_PRODUCTS }), { failed: true });
    },
    remove(unwanted) {
      const dropped = new Set(unwanted);
      onChange(ids.filter((id) => !dropped.has(id)));
    },
  };
}
