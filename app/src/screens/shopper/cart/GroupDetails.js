import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { chosenDelivery } from '@lukluk/domain/cart/review';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { DeliveryAddress } from '../../../components/quotes/DeliveryAddress';
import { DeliveryPicker } from '../../../components/quotes/DeliveryPicker';
import { OptionalDetails } from '../../../components/quotes/OptionalDetails';
import { setCartDetails } from '../../../stores/cart';

/** A request's delivery, note and buyer. A `block` shows beside the field that lifts it. */
export const GroupDetails = memo(function GroupDetails({ shop, block, disabled, ...details }) {
  const { t } = useTranslation('quotes');
  const method = chosenDelivery(shop, details.deliveryMethod)?.method;
  const errorFor = (ownBlock) => (block === ownBlock ? t(`cart.blocks.${block}`) : undefined);
  const onChange = (changed) => setCartDetails(shop, changed);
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
});
