import { MAX_QUANTITY } from '@lukluk/domain/quotes/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button, Field, Row, Stack, Stepper, Text } from '../../../components/kit';
import { addsEarly } from '../../../platform/firstScreen';
import { addToCart, useCartQuantity } from '../../../stores/cart';

export function AddToCart({ product }) {
  const { t } = useTranslation('storefront');
  const [qty, setQty] = useState(1);
  const [error, setError] = useState(null);
  const inCart = useCartQuantity(product.id);
  const isSoldOut = product.stock === 0;
  const exceedsStock = product.stock > 0 && Math.max(qty, inCart) > product.stock;

  function add() {
    addToCart(product, qty);
    setQty(1);
    AccessibilityInfo.announceForAccessibility(t('product.inCart', { count: inCart + qty }));
  }

  return (
    <Stack gap="sm" aria-live="polite">
      {exceedsStock && (
        <Text variant="small" color="warning">
          {t('product.exceedsStock', { count: product.stock })}
        </Text>
      )}
      {inCart > 0 && (
        <Button
          small
          variant="soft"
          icon="checkmark-circle"
          label={t('product.inCart', { count: inCart })}
          to={{ screen: 'Cart' }}
        />
      )}
      <Field error={error}>
        <Row>
          <Stepper
            label={t('product.quantity')}
            value={qty}
            max={MAX_QUANTITY}
            onChange={setQty}
            onError={setError}
            disabled={isSoldOut}
          />
          <Button
            grow
            label={t('product.add')}
            disabled={isSoldOut || Boolean(error)}
            onPress={add}
            {...addsEarly(product)}
          />
        </Row>
      </Field>
    </Stack>
  );
}
