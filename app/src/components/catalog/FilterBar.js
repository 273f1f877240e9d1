import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon, OptionSheet, Row, Text, TickBox, Touchable, useLayout } from '../kit';

const SMALL_PHONE = 360;

function Tick({ label, spokenLabel, isOn, color = 'brandText', onPress }) {
  return (
    <Touchable
      role="checkbox"
      label={spokenLabel}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.control}
    >
      <TickBox isTicked={isOn} size={20} color={color} />
      <Text variant="label" color={isOn ? color : 'ink'}>
        {label}
      </Text>
    </Touchable>
  );
}

function SortButton({ sort, usualOrder, onChange }) {
  const { t } = useTranslation('storefront');
  const [isOpen, setOpen] = useState(false);
  const labelOf = (value) => t(`sort.${value ?? usualOrder}`);
  return (
    <>
      <Touchable
        label={`${t('sort.title')}: ${labelOf(sort)}`}
        onPress={() => setOpen(true)}
        style={[styles.control, styles.sort]}
      >
        <Icon name="swap-vertical" size={16} color="brandText" />
        <Text variant="label" color="brandText" numberOfLines={1} style={styles.shrinking}>
          {labelOf(sort)}
        </Text>
      </Touchable>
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

/** In stock, On deal and the order. `usualOrder` is what no sort means: 'name' or 'relevance'. */
export function FilterBar({ filters, usualOrder, offersDeals = true, onFilter }) {
  const { t } = useTranslation('storefront');
  const { width } = useLayout();
  const { inStock, deal, sort } = filters;
  return (
    <Row gap={width < SMALL_PHONE ? 'sm' : 'lg'}>
      <Tick
        label={t('stock.in')}
        spokenLabel={t('filters.inStockOnly')}
        isOn={Boolean(inStock)}
        onPress={() => onFilter({ inStock: inStock ? undefined : true })}
      />
      {offersDeals && (
        <Tick
          label={t('filters.onDeal')}
          color="dealText"
          isOn={Boolean(deal)}
          onPress={() => onFilter({ deal: deal ? undefined : 'any' })}
        />
      )}
      <SortButton
        sort={sort}
        usualOrder={usualOrder}
        onChange={(chosen) => onFilter({ sort: chosen })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 3 },
  sort: { flexShrink: 1, marginLeft: 'auto' },
  shrinking: { flexShrink: 1 },
});
