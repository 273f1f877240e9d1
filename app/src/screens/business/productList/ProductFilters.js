import { isId } from '@lukluk/domain/validation/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CloseMatchesHeading, Corrections } from '../../../components/catalog/SearchNotes';
import { CategoryPicker } from '../../../components/inventory/CategoryPicker';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Row,
  SearchBar,
  Stack,
  useLayout,
} from '../../../components/kit';

const FLAGS = ['hidden', 'outOfStock', 'noPhoto', 'featured'];

export const readFilters = ({ q, category, ...params }) => ({
  q,
  category: isId(category) ? category : undefined,
  ...Object.fromEntries(FLAGS.map((flag) => [flag, params[flag] === 'true' || undefined])),
});

export function ProductFilters({ businessId, filters, onFilter, products }) {
  const { t } = useTranslation('inventory');
  const { isWide } = useLayout();
  const controls = (
    <>
      <SearchBar
        value={filters.q}
        placeholder={t('filters.search')}
        onSearch={(q) => onFilter({ q: q || undefined })}
        style={isWide && styles.search}
      />
      <ChipRow>
        <CategoryPicker
          businessId={businessId}
          value={filters.category}
          onChange={(category) => onFilter({ category: category ?? undefined })}
        />
        {FLAGS.map((flag) => (
          <Chip
            key={flag}
            label={t(`filters.${flag}`)}
            selected={Boolean(filters[flag])}
            onPress={() => onFilter({ [flag]: filters[flag] ? undefined : 'true' })}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <>
      {isWide ? <Row wrap>{controls}</Row> : <Stack>{controls}</Stack>}
      <Corrections corrections={products.corrections} />
      {products.data?.[0]?.match === 'near' && <CloseMatchesHeading />}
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
      <Button label={t('filters.clear')} onPress={() => onFilter(readFilters({}))} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 260, maxWidth: 420 },
});
