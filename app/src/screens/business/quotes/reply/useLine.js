import { dotted } from '@lukluk/domain/catalog/wording';
import { lineAmount } from '@lukluk/domain/money/pricing';
import { quantity } from '@lukluk/domain/quotes/inputs';
import { LINE_DETAILS } from '@lukluk/domain/quotes/lineDetails';
import mapValues from 'lodash/mapValues';
import { useTranslation } from 'react-i18next';
import { useLineName } from '../../../../components/quotes/hooks';
import { useErrorText } from '../../../../i18n/errorText';
import { isInstead, readLine } from './lineValues';

const fallsShort = (stock, { qty }) =>
  stock !== null && stock < (quantity.safeParse(qty).data ?? 1);

/** What a row of the table and a phone's card both make of a ReplyRow. */
export function useLine(row) {
  const { index, values, requested, product, daysToSpare, faults, actions, inputs } = row;
  const { t } = useTranslation('desk');
  const errorText = useErrorText('quotes');
  const nameOf = useLineName();
  const { item = requested, available, savingVt } = values;
  const name = nameOf(requested ?? item);
  const figures = available ? readLine(values) : undefined;
  const stock = product?.stock ?? null;
  const listPriceVt = product?.priceVt ?? null;
  const titleOf = (field) =>
    t(field in LINE_DETAILS ? `quotes:lineDetails.${field}.label` : `line.${field}`);
  const labelOf = (field) => t('line.ofItem', { field: titleOf(field), item: name });
  const set = (field) => (value) => actions.edit(index, { [field]: value }, product);
  const mark = isInstead(values) ? 'instead' : !requested && 'extra';

  return {
    name,
    offeredName: nameOf(item),
    isUnmatched: available && !values.item && !requested.productId,
    badge: mark && { label: t(`line.${mark}`), tone: mark === 'extra' ? 'info' : 'warning' },
    facts: dotted(
      item.sku,
      listPriceVt !== null &&
        listPriceVt !== figures?.unitPriceVt &&
        t('line.listPrice', { price: listPriceVt }),
      savingVt && t('quotes:remarks.saving', { saving: savingVt }),
    ),
    stock,
    isShort: fallsShort(stock, values),
    isLate: available && Number(values.readyInDays) > daysToSpare,
    amountVt: figures && lineAmount(figures),
    endedDeal: available &&
      !values.item &&
      requested.dealEnded && {
        message: t('line.dealEnded', { price: requested.regularPriceVt }),
        isDropped: figures?.unitPriceVt === requested.regularPriceVt && !savingVt,
        drop: () =>
          actions.edit(index, { unitPriceVt: String(requested.regularPriceVt), savingVt: 0 }),
      },
    errors: mapValues(faults, (fault, field) =>
      field === 'covers' ? t('line.badCovers', { count: requested.qty }) : errorText(fault),
    ),
    titleOf,
    labelOf,
    set,
    numberInput: (field) => ({
      ref: (input) => inputs.register(index, field, input),
      'aria-label': labelOf(field),
      inputMode: 'numeric',
      selectTextOnFocus: true,
      value: values[field] ?? '',
      onChangeText: set(field),
      onBlur: () => inputs.leave(index, field),
    }),
  };
}
