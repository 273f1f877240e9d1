import { useTranslation } from 'react-i18next';
import { CategoryPicker } from '../../../components/inventory/CategoryPicker';
import { Button, Chip, ChipRow, EmptyState, SearchBar } from '../../../components/kit';

const FLAGS = ['hidden', 'outOfStock'];

const NO_FILTERS = { q: undefined, category: undefined, hidden: undefined, outOfStock: undefined };

export function ProductFilters({ businessId, filters, onFilter }) {
  const { t } = useTranslation('inventory');
  return (
    <>
      <SearchBar
        value={filters.q}
        placeholder={t('filters.search')}
        onSearch={(q) => onFilter({ q: q || undefined })}
      />
      <ChipRow>
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            label={t(`filters.${flag}`)}
            selected={Boolean(filters[flag])}
            onPress={() => onFilter({ [flag]: filters[flag] ? undefined : 'true' })}
          />
        ))}
        <CategoryPicker
          businessId={businessId}
          value={filters.category}
          onChange={(category) => onFilter({ category: category ?? undefined })}
        />
      </ChipRow>
    </>
  );
}

export function NoneMatch({ onFilter }) {
  const { t } = useTranslation('inventory');
  return (
    <EmptyState
      icon="search-outline"
      title={t('products.noMatchTitle')}
      message={t('products.noMatchMessage')}
    >
      <Button label={t('filters.clear')} onPress={() => onFilter(NO_FILTERS)} />
    </EmptyState>
  );
}
