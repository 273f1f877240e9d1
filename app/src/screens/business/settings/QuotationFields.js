import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form';

/** What is printed on each of the shop's quotations. */
export function QuotationFields() {
  const { t } = useTranslation('businesses', { keyPrefix: 'settings.quotations' });
  return (
    <>
      <TextField
        name="taxNumber"
        label={t('taxNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        multiline
        name="paymentDetails"
        label={t('paymentDetails')}
        placeholder={t('paymentPlaceholder')}
      />
      <TextField multiline name="terms" label={t('terms')} placeholder={t('termsPlaceholder')} />
    </>
  );
}
