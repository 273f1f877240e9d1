import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { chosenDelivery } from '@lukluk/domain/cart/review';
import { useTranslation } from 'react-i18next';
import { DeliveryAddress } from '../../../components/quotes/DeliveryAddress';
import { DeliveryPicker } from '../../../components/quotes/DeliveryPicker';
import { OptionalDetails } from '../../../components/quotes/OptionalDetails';

/** A request's delivery, note and buyer. A `block` shows beside the field that lifts it. */
export function RequestDetailsFields({ shop, details, block, disabled, onChange }) {
  const { t } = useTranslation('quotes');
  const method = chosenDelivery(shop, details.deliveryMethod)?.method;
  const errorFor = (ownBlock) => (block === ownBlock ? t(`cart.blocks.${block}`) : undefined);
  return (
    <>
      <DeliveryPicker
        shop={shop}
        method={method}
        error={errorFor('no_delivery')}
        disabled={disabled}
        onChange={(deliveryMethod) => onChange({ deliveryMethod })}
      />
      {method && needsAddress(method) && (
        <DeliveryAddress
          value={details.deliveryAddress}
          error={errorFor('no_address')}
          disabled={disabled}
          onChange={(deliveryAddress) => onChange({ deliveryAddress })}
        />
      )}
      <OptionalDetails details={details} disabled={disabled} onChange={onChange} />
    </>
  );
}
