import { categoryLevel, MOST_CATEGORY_CHIPS } from '@lukluk/domain/catalog/browsing';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, SelectChip } from '../kit';
import { useNameOf } from './hooks';

/** One level of a shop's categories. A chip with a chevron leads to the level inside it. */
export function CategoryChips({ categories, categoryId, onChoose }) {
  const { t } = useTranslation('storefront');
  const nameOf = useNameOf();
  const { parent, choices } = categoryLevel(categories, categoryId);
  const others = choices.slice(MOST_CATEGORY_CHIPS);
  if (choices.length === 0) return null;
  return (
    <ChipRow key={parent?.id}>
      <Chip
        label={t('categories.all')}
        selected={categoryId === parent?.id}
        setsParams={{ category: parent?.id }}
        onPress={() => onChoose(parent?.id)}
      />
      {choices.slice(0, MOST_CATEGORY_CHIPS).map((category) => (
        <Chip
          key={category.id}
          label={nameOf(category)}
          trailingIcon={category.hasChildren ? 'chevron-forward' : undefined}
          selected={categoryId === category.id}
          setsParams={{ category: category.id }}
          onPress={() => onChoose(category.id)}
        />
      ))}
      {others.length > 0 && (
        <SelectChip
          label={t('categories.more')}
          options={others.map((category) => ({ value: category.id, label: nameOf(category) }))}
          value={categoryId}
          selected={others.some(({ id }) => id === categoryId)}
          onChange={onChoose}
        />
      )}
    </ChipRow>
  );
}
