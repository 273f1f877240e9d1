import { MAX_COMPARISON_NAME_LENGTH } from '@lukluk/domain/comparisons/limits';
import { useTranslation } from 'react-i18next';
import { Input } from '../../../components/kit';

/** The name heads the list's comparison, and its PDF. */
export function ListName({ list, onChange, ...props }) {
  const { t } = useTranslation('lists');
  return (
    <Input
      label={t('name.label')}
      placeholder={t('comparisons:namePlaceholder')}
      hint={t('name.hint')}
      maxLength={MAX_COMPARISON_NAME_LENGTH}
      value={list.name}
      onChangeText={(name) => onChange((before) => ({ ...before, name }))}
      {...props}
    />
  );
}
