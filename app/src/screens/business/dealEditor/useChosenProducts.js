import { MAX_DEAL_PRODUCTS } from '@lukluk/domain/deals/planner/inputs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../components/form';
import { toast } from '../../../components/kit';

/** A list's offer for a product takes the place of whatever the table had for it. */
function withOffers(values, specials) {
  const [prices, bundles] = [{ ...values.prices }, { ...values.bundles }];
  const limited = new Set(values.whileStocksLast);
  for (const { productId } of specials) {
    delete prices[productId];
    delete bundles[productId];
    limited.delete(productId);
  }
  for (const { productId, qty, priceVt, whileStocksLast } of specials) {
    if (qty === 1) prices[productId] = priceVt;
    else bundles[productId] = { qty, priceVt };
    if (whileStocksLast) limited.add(productId);
  }
  return { ...values, discount: 'prices', prices, bundles, whileStocksLast: [...limited] };
}

/** The form's products, the latest chosen first. */
export function useChosenProducts() {
  const { t } = useTranslation('planner');
  const { setValues } = useFormikContext();
  const {
    value: ids,
    error,
    onChange,
  } = useFormField('productIds', {
    label: t('products.heading'),
    show: ({ length: count }) => t('products.chosen', { count }),
    isSet: true,
  });

  /** Adds all of them and gives true or, if they do not fit, none: a part would be an arbitrary one. */
  function add(more, alsoChange = (values) => values) {
    const joinedTo = (others) => [...new Set([...more, ...others])];
    const doFit = joinedTo(ids).length <= MAX_DEAL_PRODUCTS;
    // They may have been a while on their way, and what was typed meanwhile must stay.
    if (doFit)
      setValues((values) => ({ ...alsoChange(values), productIds: joinedTo(values.productIds) }));
    else toast(t('errors.too_many_for_deal', { max: MAX_DEAL_PRODUCTS }), { failed: true });
    return doFit;
  }

  return {
    ids,
    error,
    add,
    addSpecials: (specials) =>
      add(
        specials.map(({ productId }) => productId),
        (values) => withOffers(values, specials),
      ),
    remove(unwanted) {
      const dropped = new Set(unwanted);
      onChange(ids.filter((id) => !dropped.has(id)));
    },
  };
}
