import { MAX_ORDER_NUMBER_LENGTH, MAX_ORGANISATION_LENGTH } from '@lukluk/domain/quotes/limits';
import { useTranslation } from 'react-i18next';
import { Input } from '../kit';

/** Whom a quotation is made out to. `onChange` gets the field that changed. */
export function BuyerFields({ buyer, autoFocus, onChange, ...props }) {
  const { t } = useTranslation('quotes');
  return (
    <>
      <Input
        autoFocus={autoFocus}
        label={t('buyer.organisation')}
        hint={t('buyer.organisationHint')}
        autoComplete="organization"
        maxLength={MAX_ORGANISATION_LENGTH}
        value={buyer.organisation}
        onChangeText={(organisation) => onChange({ organisation })}
        {...props}
      />
      <Input
        label={t('buyer.orderNumber')}
        autoCapitalize="characters"
        maxLength={MAX_ORDER_NUMBER_LENGTH}
        value={buyer.orderNumber}
        onChangeText={(orderNumber) => onChange({ orderNumber })}
        {...props}
      />
    </>
  );
}
