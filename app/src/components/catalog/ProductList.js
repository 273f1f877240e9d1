import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { isOnServer, rowsAtFirst } from '../../platform/firstScreen';
import { DISMISS_ON_DRAG } from '../../platform/keyboard';
import { drawnOnlyInView } from '../../platform/longRows';
import { BAR_HEIGHT } from '../../theme/tokens';
import {
  Content,
  hasContent,
  NextPageState,
  Notice,
  QueryPlaceholder,
  RefreshFailure,
  useLayout,
  usePaging,
  useRefresh,
} from '../kit';
import { TILE_GAP } from './measures';
import { CloseMatchesHeading, Corrections } from './SearchNotes';
import { TileRow } from './TileRow';
import { useListPlace } from './useListPlace';
import { countFilling, isPart, LEADING_PARTS, useListRows } from './useListRows';
import { useTileRows } from './useTileRows';

/** Of a banner, what is pinned and the header, together. */
const LEAST_LEAD_HEIGHT = 180;

const STICKY_INDICES = [LEADING_PARTS.indexOf('pinned')];

/** A query's products, drawn in the background so that their arrival holds up no key press. */
function useDrawnProducts(query, isWaiting) {
  const latest = hasContent(query) && !isWaiting ? query.data : undefined;
  const drawn = useDeferredValue(latest);
  const areOutgoing = useDeferredValue(query.isPlaceholderData);
  return { products: latest && drawn, areOutgoing, areLatest: drawn === latest };
}

/** `usePaging` for a list of TileRows. */
function useRowPaging(query) {
  const { onViewableItemsChanged, onEndReached } = usePaging(query);
  const onViewableRowsChanged = useCallback(
    ({ viewableItems: rows }) => {
      const tiles = rows.flatMap(({ item }) => (isPart(item) ? [] : item.tiles));
      onViewableItemsChanged({ viewableItems: tiles.map(({ product }) => ({ item: product })) });
    },
    [onViewableItemsChanged],
  );
  return { onViewableRowsChanged, onEndReached };
}

const ListedRow = memo(function ListedRow({ row, maxWidth, paddingLeft, isOutgoing }) {
  // The server draws every row, and a slow phone must not wait to lay them all out.
  const lazily = isOnServer && drawnOnlyInView(row.height + row.gap);
  const look = [styles.column, { maxWidth, paddingLeft }, lazily, isOutgoing && styles.outgoing];
  return <TileRow row={row} style={look} />;
});

function PartialNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={t('offline.partial')}
      style={styles.notice}
    />
  );
}

/**
 * An endless, virtualised list of a query's products, in the `layout` of their shop if they have
 * just one. Above them scroll `banner`, then `renderPinned(isPinned)`, which stays at the top once the
 * banner has gone, then `header`. `indent` leaves room on the left. `subject` names what is listed.
 * While it `isWaiting` for the header's content, the products are drawn as loading.
 */
export function ProductList({
  query,
  isWaiting,
  layout,
  subject,
  banner,
  renderPinned,
  header,
  empty,
  indent = 0,
  onRefresh = query.refetch,
}) {
  const { contentWidth, maxWidth, gutter, height } = useLayout();
  const arrange = useTileRows({ layout, width: contentWidth - indent });
  const { products, areOutgoing, areLatest } = useDrawnProducts(query, isWaiting);
  const { rows, getItemLayout, measurePart, bannerHeight } = useListRows(products, arrange);
  const [isPinned, setPinned] = useState(false);
  const [hasScrolled, setScrolled] = useState(false);
  const { listRef, rememberPlace, onContentSizeChange } = useListPlace(subject, bannerHeight);
  const { pullControl } = useRefresh(onRefresh);
  const paging = useRowPaging(query);
  const rowsInView = countFilling(rows, height - (banner ? LEAST_LEAD_HEIGHT : 0) - BAR_HEIGHT);

  const column = { paddingLeft: gutter + indent };
  const parts = {
    banner,
    pinned: renderPinned?.(isPinned),
    header: (
      <Content style={[styles.header, column]}>
        {header}
        <RefreshFailure query={query} />
        {query.isPartial && <PartialNotice />}
        {products?.length > 0 && <Corrections corrections={query.corrections} />}
      </Content>
    ),
    closeMatches: (
      <Content style={[column, areOutgoing && styles.outgoing]}>
        <CloseMatchesHeading followsFullMatches={products?.[0]?.match === 'full'} />
      </Content>
    ),
  };

  const renderItem = ({ item }) =>
    isPart(item) ? (
      <View onLayout={measurePart(item)}>{parts[item]}</View>
    ) : (
      <ListedRow row={item} maxWidth={maxWidth} isOutgoing={areOutgoing} {...column} />
    );

  function followScroll(event) {
    const { contentOffset, layoutMeasurement } = event.nativeEvent;
    if (layoutMeasurement.height === 0) return;
    rememberPlace(event);
    setScrolled(true);
    setPinned(bannerHeight > 0 && contentOffset.y > bannerHeight - 1);
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderItem}
      keyExtractor={(_, index) => String(index)}
      getItemLayout={getItemLayout}
      stickyHeaderIndices={STICKY_INDICES}
      initialNumToRender={LEADING_PARTS.length + rowsAtFirst(rowsInView)}
      maxToRenderPerBatch={4}
      // Until the shopper scrolls, few pictures are fetched ahead: data is prepaid.
      windowSize={hasScrolled ? 5 : 2}
      // Android crashes when it clips the children of a list that has a sticky one.
      removeClippedSubviews={false}
      // Few results must not pull the banner back down while the shopper types.
      contentContainerStyle={isPinned && { minHeight: bannerHeight + height }}
      ListFooterComponent={
        <Content style={[styles.footer, column]}>
          {!products && <QueryPlaceholder query={query} />}
          {products?.length === 0 && empty}
          {products && <NextPageState query={query} />}
        </Content>
      }
      onScroll={followScroll}
      onContentSizeChange={onContentSizeChange}
      scrollEventThrottle={32}
      onViewableItemsChanged={paging.onViewableRowsChanged}
      onEndReached={() => products && areLatest && paging.onEndReached()}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      refreshControl={pullControl}
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
  header: { paddingBottom: TILE_GAP / 3 },
  notice: { marginBottom: TILE_GAP / 2 },
  outgoing: { opacity: 0.6 },
  footer: { paddingBottom: TILE_GAP },
});
