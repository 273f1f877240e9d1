import { useTranslation } from 'react-i18next';
import { SelectChip } from '../kit';
import { useCategoryOptions, useOwnTree } from './hooks';

/** The chip that filters a shop's own products by category. `value` is an id, or null for all. */
export function CategoryPicker({ businessId, value, onChange }) {
  const { t } = useTranslation('inventory');
  const tree = useOwnTree(businessId);
  const options = useCategoryOptions(tree, t('filters.allCategories'));
  if (tree.length === 0) return null;
  return (
    <SelectChip
      label={t('fields.category')}
      options={options}
      value={value ?? null}
      selected={Boolean(value)}
      onChange={onChange}
    />
  );
}
