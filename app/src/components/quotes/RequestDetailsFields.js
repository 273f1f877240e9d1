import { needsAddress } from '@lukluk/domain/businesses/delivery';
import { chosenDelivery } from '@lukluk/domain/cart/review';
import { MAX_MESSAGE_LENGTH } from '@lukluk/domain/quotes/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Input, Row } from '../kit';
import { DeliveryAddress } from './DeliveryAddress';
import { DeliveryPicker } from './DeliveryPicker';

/** Most requests have no note, so its field takes no room until it is wanted. */
function Note({ value, disabled, onChangeText }) {
  const { t } = useTranslation('quotes');
  const [isWanted, setWanted] = useState(false);
  const open = () => setWanted(true);
  if (!value && !isWanted) {
    return (
      <Row>
        <Button
          small
          variant="secondary"
          icon="chatbubble-outline"
          label={t('cart.addNote')}
          disabled={disabled}
          onPress={open}
        />
      </Row>
    );
  }
  return (
    <Input
      multiline
      autoFocus={isWanted}
      label={t('cart.note')}
      placeholder={t('cart.notePlaceholder')}
      maxLength={MAX_MESSAGE_LENGTH}
      value={value}
      disabled={disabled}
      onFocus={open}
      onChangeText={onChangeText}
    />
  );
}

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
      <Note value={details.note} disabled={disabled} onChangeText={(note) => onChange({ note })} />
    </>
  );
}
