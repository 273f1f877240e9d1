import { useTranslation } from 'react-i18next';
import { TextField } from '../form';

/** A name or description, which says so if a machine wrote it for the saved `item`. */
export function TranslatableField({ item, name, hint, ...props }) {
  const { t } = useTranslation('inventory');
  const isByMachine = item?.machineFields?.includes(name);
  return (
    <TextField
      name={name}
      label={t(`fields.${name}`)}
      hint={isByMachine ? t('editor.byMachine') : hint}
      {...props}
    />
  );
}

/** The two names of a product, a category or a group. */
export function NameFields({ item }) {
  const { t } = useTranslation('inventory');
  return (
    <>
      <TranslatableField item={item} name="nameEn" />
      <TranslatableField item={item} name="nameFr" hint={t('editor.oneLanguage')} />
    </>
  );
}
