import { useTranslation } from 'react-i18next';
import { TextField } from '../form';

/** The two names of a product or a category. */
export function NameFields() {
  const { t } = useTranslation('inventory');
  return (
    <>
      <TextField name="nameEn" label={t('fields.nameEn')} />
      <TextField name="nameFr" label={t('fields.nameFr')} hint={t('editor.oneLanguage')} />
    </>
  );
}
