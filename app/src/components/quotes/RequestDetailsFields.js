import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { chosenDelivery } from '@lukluk/domain/cart/review';
import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { Input } from '../kit';
import { DeliveryAddress } from './DeliveryAddress';
import { DeliveryPicker } from './DeliveryPicker';

/** A request's delivery method, address and note. A `block` shows beside the field that lifts it. */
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
      <Input
        multiline
        label={t('cart.note')}
        placeholder={t('cart.notePlaceholder')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={details.note}
        disabled={disabled}
        onChangeText={(note) => onChange({ note })}
      />
    </>
  );
}
