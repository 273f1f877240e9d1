import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, OptionSheet, Row } from '../kit';

function Tick({ isOn, ...chip }) {
  return <Chip role="checkbox" aria-checked={isOn} selected={isOn} style={styles.chip} {...chip} />;
}

function SortChip({ sort, usualOrder, onChange }) {
  const { t } = useTranslation('storefront');
  const [isOpen, setOpen] = useState(false);
  const labelOf = (value) => t(`sort.${value ?? usualOrder}`);
  return (
    <>
      <Chip
        label={labelOf(sort)}
        aria-label={`${t('sort.title')}: ${labelOf(sort)}`}
        icon="swap-vertical"
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      <OptionSheet
        visible={isOpen}
        title={t('sort.title')}
        options={[undefined, 'price', '-price'].map((value) => ({ value, label: labelOf(value) }))}
        value={sort}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/**
 * In stock, On deal and the order, which wrap rather than lose a letter. `usualOrder` is what no
 * sort means: 'name' or 'relevance'.
 */
export function FilterBar({ filters, usualOrder, offersDeals = true, onFilter }) {
  const { t } = useTranslation('storefront');
  const { inStock, deal, sort } = filters;
  return (
    <Row wrap style={styles.bar}>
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
      <SortChip
        sort={sort}
        usualOrder={usualOrder}
        onChange={(chosen) => onFilter({ sort: chosen })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { maxWidth: '100%', gap: 6, paddingVertical: 8 },
  chip: { gap: 3, paddingHorizontal: 12 },
});
