import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { isOnServer, rowsAtFirst } from '../../platform/firstScreen';
import { DISMISS_ON_DRAG } from '../../platform/keyboard';
import { drawnOnlyInView } from '../../platform/longRows';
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
import { TileRow, TileSkeletons } from './TileRow';
import { useListPlace } from './useListPlace';
import { LEADING_PARTS, useListRows } from './useListRows';
import { useTiles } from './useTiles';

const STICKY_INDICES = [LEADING_PARTS.indexOf('pinned')];

/** A query's products, drawn in the background so that their arrival holds up no key press. */
function useDrawnProducts(query) {
  const latest = hasContent(query) ? query.data : undefined;
  const drawn = useDeferredValue(latest);
  const areOutgoing = useDeferredValue(query.isPlaceholderData);
  return { products: latest && drawn, areOutgoing, areLatest: drawn === latest };
}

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
 * An endless, virtualised list of a query's products, in the layout of `shop` if they are one
 * shop's. Above them scroll `banner`, then `renderPinned(isPinned)`, which stays at the top once the
 * banner has gone, then `header`. `indent` leaves room on the left. `subject` names what is listed.
 */
export function ProductList({
  query,
  shop,
  subject,
  banner,
  renderPinned,
  header,
  empty,
  indent = 0,
  onRefresh = query.refetch,
}) {
  const { contentWidth, gutter, height } = useLayout();
  const tiles = useTiles(shop, contentWidth - indent);
  const { products, areOutgoing, areLatest } = useDrawnProducts(query);
  const { rows, getItemLayout, measurePart, bannerHeight } = useListRows(products, tiles);
  const [isPinned, setPinned] = useState(false);
  const [hasScrolled, setScrolled] = useState(false);
  const { listRef, rememberPlace } = useListPlace(subject, bannerHeight);
  const { pullControl } = useRefresh(onRefresh);
  const paging = usePaging(query);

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

  // The server draws every row, and a slow phone must not wait to lay them all out.
  const lazyRow = isOnServer && drawnOnlyInView(tiles.height + TILE_GAP);
  const renderItem = ({ item }) =>
    Array.isArray(item) ? (
      <Content style={[column, lazyRow, areOutgoing && styles.outgoing]}>
        <TileRow products={item} tiles={tiles} />
      </Content>
    ) : (
      <View onLayout={measurePart(item)}>{parts[item]}</View>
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
      initialNumToRender={LEADING_PARTS.length + rowsAtFirst(Math.ceil(height / tiles.height) - 1)}
      maxToRenderPerBatch={4}
      // Until the shopper scrolls, few pictures are fetched ahead: data is prepaid.
      windowSize={hasScrolled ? 5 : 2}
      // Android crashes when it clips the children of a list that has a sticky one.
      removeClippedSubviews={false}
      // Few results must not pull the banner back down while the shopper types.
      contentContainerStyle={isPinned && { minHeight: bannerHeight + height }}
      ListFooterComponent={
        <Content style={[styles.footer, column]}>
          {!products && (
            <QueryPlaceholder query={query} skeleton={<TileSkeletons tiles={tiles} />} />
          )}
          {products?.length === 0 && empty}
          <NextPageState query={query} />
        </Content>
      }
      onScroll={followScroll}
      scrollEventThrottle={32}
      onViewableItemsChanged={paging.onViewableItemsChanged}
      onEndReached={() => areLatest && paging.onEndReached()}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      refreshControl={pullControl}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: TILE_GAP / 3 },
  notice: { marginBottom: TILE_GAP / 2 },
  outgoing: { opacity: 0.6 },
  footer: { paddingBottom: TILE_GAP },
});
