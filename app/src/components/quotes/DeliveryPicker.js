import { offeredDelivery } from '@lukluk/domain/businesses/delivery';
import { formatVatu } from '@lukluk/domain/money/format';
import { addsVat } from '@lukluk/domain/money/vat';
import { useTranslation } from 'react-i18next';
import { Notice, RadioGroup } from '../kit';

/** The methods that a shop offers, with their fees as the totals count them. */
export function DeliveryPicker({ shop, method, ...props }) {
  const { t } = useTranslation('quotes');
  const offered = offeredDelivery(shop);
  const addsVatToFees = addsVat(shop) && offered.some(({ feeVt }) => feeVt > 0);
  const options = offered.map(({ method: value, feeVt, note }) => ({
    value,
    label: t(`delivery.${value}`),
    hint: note,
    detail: feeVt > 0 ? formatVatu(feeVt) : t('delivery.free'),
  }));
  if (options.length === 0) return <Notice tone="warning" message={t('delivery.noneOffered')} />;
  return (
    <RadioGroup
      label={t('delivery.method')}
      hint={addsVatToFees && t('delivery.feesBeforeVat')}
      options={options}
      value={method}
      {...props}
    />
  );
}
