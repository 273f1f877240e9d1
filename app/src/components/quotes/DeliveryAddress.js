import { MAX_ADDRESS_LENGTH } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { Input } from '../kit';

export function DeliveryAddress({ onChange, ...props }) {
  const { t } = useTranslation('quotes');
  return (
    <Input
      label={t('delivery.address')}
      hint={t('delivery.addressHint')}
      autoComplete="street-address"
      maxLength={MAX_ADDRESS_LENGTH}
      onChangeText={onChange}
      {...props}
    />
  );
}
