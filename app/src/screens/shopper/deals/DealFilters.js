import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../../components/catalog/FilterBar';
import { useNameOf } from '../../../components/catalog/hooks';
import { Chip, ChipRow, IconButton, SearchBar, Stack } from '../../../components/kit';

const FEWEST_WORTH_SEARCHING = 9;

/** Narrows a deal without leaving it. Only its categories show at first: the prices need the room. */
export function DealFilters({ deal, categories, filters, onFilter }) {
  const { t } = useTranslation('deals');
  const nameOf = useNameOf();
  const [isOpen, setOpen] = useState(Boolean(filters.q || filters.inStock || filters.sort));
  const offersSearch = !isOpen && deal.productCount >= FEWEST_WORTH_SEARCHING;
  const choices = categories.length > 1 ? [{}, ...categories] : [];
  const opener = { icon: 'search', label: t('searchAndSort'), onPress: () => setOpen(true) };
  return (
    <>
      {offersSearch && choices.length === 0 && (
        <ChipRow>
          <Chip {...opener} />
        </ChipRow>
      )}
      {choices.length > 0 && (
        <ChipRow>
          {offersSearch && <IconButton variant="secondary" {...opener} />}
          {choices.map(({ id: category, ...names }) => (
            <Chip
              key={category ?? 'all'}
              label={category ? nameOf(names) : t('all')}
              selected={category === filters.category}
              setsParams={{ category }}
              onPress={() => onFilter({ category })}
            />
          ))}
        </ChipRow>
      )}
      {isOpen && (
        <Stack gap="none">
          <SearchBar
            value={filters.q}
            aria-label={t('search')}
            placeholder={t('search')}
            onSearch={(q) => onFilter({ q })}
          />
          <FilterBar
            filters={filters}
            usualOrder={filters.q ? 'relevance' : 'name'}
            offersDeals={false}
            onFilter={onFilter}
          />
        </Stack>
      )}
    </>
  );
}
