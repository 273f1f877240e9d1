import { hashKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useOwnTree } from '../../../../components/inventory/hooks';
import { NextPageState, useLayout, usePaging } from '../../../../components/kit';
import { jumpTo, useScrollPlace } from '../../../../components/kit/useScrollPlace';
import { scrollingUnder } from '../../../../platform/longRows';
import { space } from '../../../../theme/tokens';
import { HEAD_HEIGHT, ROW_HEIGHT, WIDTH_FOR_CATEGORY } from './columns';
import { TableHead } from './TableHead';
import { TableRow } from './TableRow';
import { useCellFocus } from './useCellFocus';

const FIRST_ROWS = 16;

const placeOfRow = (_, index) => ({
  index,
  length: ROW_HEIGHT,
  offset: HEAD_HEIGHT + index * ROW_HEIGHT,
});

export function ProductTable({
  business,
  products,
  rows,
  propsOfRow,
  selection,
  filters,
  sort,
  onSort,
}) {
  const { t } = useTranslation('inventory');
  const list = useRef(null);
  const cells = useCellFocus(rows);
  const categories = useOwnTree(business.id);
  const showsCategory = useLayout().contentWidth >= WIDTH_FOR_CATEGORY;
  // A search with no sort goes by relevance.
  const shownSort = sort ?? (filters.q ? null : 'name');
  const asked = hashKey([filters, sort]);
  useEffect(() => jumpTo(list.current, 0), [asked]);

  const nextPage = (
    <View role="row">
      <View role="cell" style={styles.nextPage}>
        <NextPageState query={products} />
      </View>
    </View>
  );
  return (
    <View role="table" aria-label={t('products.title')} style={styles.table}>
      <FlatList
        data={rows}
        renderItem={({ item }) => (
          <TableRow {...propsOfRow(item)} cells={cells} categories={showsCategory && categories} />
        )}
        getItemLayout={placeOfRow}
        initialNumToRender={FIRST_ROWS}
        windowSize={5}
        onEndReachedThreshold={3}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <TableHead {...{ business, selection, showsCategory, onSort }} sort={shownSort} />
        }
        stickyHeaderIndices={[0]}
        style={scrollingUnder(HEAD_HEIGHT)}
        ListFooterComponent={products.hasNextPage ? nextPage : null}
        {...usePaging(products)}
        {...useScrollPlace(list)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  nextPage: { padding: space.md },
});
