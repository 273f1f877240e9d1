import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, Row, SelectChip } from '../kit';

const SORTS = [undefined, 'price', '-price'];

function Tick({ isOn, ...chip }) {
  return <Chip role="checkbox" aria-checked={isOn} selected={isOn} style={styles.chip} {...chip} />;
}

/** In stock, On deal and the order. `usualOrder` is what no sort means: 'name' or 'relevance'. */
export function FilterChips({ filters, usualOrder, offersDeals = true, onFilter }) {
  const { t } = useTranslation('storefront');
  const { inStock, deal, sort } = filters;
  return (
    <>
      <Tick
        label={t('stock.in')}
        aria-label={t('filters.inStockOnly')}
        isOn={Boolean(inStock)}
        onPress={() => onFilter({ inStock: inStock ? undefined : true })}
      />
      {offersDeals && (
        <Tick
          label={t('filters.onDeal')}
          isOn={Boolean(deal)}
          onPress={() => onFilter({ deal: deal ? undefined : 'any' })}
        />
      )}
      <SelectChip
        label={t('sort.title')}
        icon="swap-vertical"
        trailingIcon={null}
        options={SORTS.map((value) => ({ value, label: t(`sort.${value ?? usualOrder}`) }))}
        value={sort}
        onChange={(chosen) => onFilter({ sort: chosen })}
        style={styles.chip}
      />
    </>
  );
}

/** The same chips in a row of their own, which wraps rather than lose a letter. */
export function FilterBar(chips) {
  return (
    <Row wrap style={styles.bar}>
      <FilterChips {...chips} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: '100%', gap: 6, paddingVertical: 8 },
  chip: { gap: 3, paddingHorizontal: 10 },
});
