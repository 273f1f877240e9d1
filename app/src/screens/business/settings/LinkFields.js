import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form';

/** Where else shoppers reach the shop. */
export function LinkFields() {
  const { t } = useTranslation('businesses', { keyPrefix: 'details' });
  return (
    <>
      <TextField name="whatsapp" label={t('whatsapp')} hint={t('linkHint')} inputMode="tel" />
      <TextField
        name="facebook"
        label={t('facebook')}
        hint={t('linkHint')}
        placeholder={t('facebookExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
