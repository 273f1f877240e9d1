import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Dimensions, FlatList, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { rowsAtFirst } from '../../platform/firstScreen';
import { DISMISS_ON_DRAG } from '../../platform/keyboard';
import { Button } from './Button';
import { ErrorNotice } from './ErrorState';
import { Content } from './layout';
import { Notice } from './Notice';
import { hasContent, QueryPlaceholder, RefreshFailure } from './QueryState';
import { useRefresh } from './useRefresh';
import { onScreenScroll, useScrollPlace } from './useScrollPlace';

const FIRST_ROWS = 10;

/** Waits for a refresh that is under way, which it would otherwise cancel. */
async function fetchNextPage(query) {
  if (query.fetchStatus !== 'idle') await query.refetch({ cancelRefetch: false });
  query.fetchNextPage();
}

/** Asks for the next page, unless it is on its way or waits for the user's retry. */
export function fetchMore(query) {
  const isIdle = !query.isFetchingNextPage && !query.isFetchNextPageError;
  if (query.hasNextPage && isIdle) fetchNextPage(query);
}

/**
 * Props for the FlatList of a query, which page it and tell it what is on screen. A row is an item,
 * or an array of them.
 */
export function usePaging(query) {
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });
  // FlatList refuses a change of this function.
  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const items = viewableItems.flatMap(({ item }) => item);
    latest.current.setItemsInView?.(items);
    // The web's list misses its end after a jump there, when the last row is drawn only afterwards.
    const lastId = latest.current.hasNextPage && latest.current.data?.at(-1)?.id;
    if (lastId && items.some(({ id }) => id === lastId)) fetchMore(latest.current);
  }, []);
  return { onViewableItemsChanged, onEndReached: () => fetchMore(query) };
}

export function NextPageState({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!query.hasNextPage || !hasContent(query)) return null;
  if (query.isPaused) {
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('offline.moreLater')} />;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  }
  // It is mostly far out of view, where turning would still cost work at each frame.
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      animating={query.isFetching}
      color={colors.brandText}
    />
  );
}

/** Lies unseen over a list that is drawn whole, and tells its query which part is on screen. */
function PartInView({ query: { data: items, setItemsInView } }) {
  const styles = useStyles();
  const cover = useRef(null);
  useEffect(() => {
    const report = () =>
      cover.current?.measureInWindow((left, top, width, height) => {
        if (!items || !height) return;
        // Rows differ in height, so a screenful on either side counts too.
        const screenful = Dimensions.get('window').height;
        const indexAt = (y) => Math.max(0, Math.round(((y - top) / height) * items.length));
        setItemsInView(items.slice(indexAt(-screenful), indexAt(2 * screenful)));
      });
    report();
    return onScreenScroll(report);
  });
  return <View ref={cover} collapsable={false} style={styles.cover} />;
}

/** Pages a list that is drawn whole, in the same section. Other props go to the button. */
export function NextPageButton({ query, ...props }) {
  return (
    <>
      <PartInView query={query} />
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          needsNetwork
          busy={query.isFetchingNextPage}
          onPress={() => fetchNextPage(query)}
          {...props}
        />
      )}
    </>
  );
}

/**
 * The virtualised list of a query, with all of its states. It fetches the next page near the end.
 *
 * `items` replaces the query's own, to group or filter them. `header` scrolls with the list, in the
 * screen's column; `banner` goes above it, from edge to edge. Other props go to FlatList.
 */
export function PagedList({
  query,
  items = query.data,
  renderItem,
  banner,
  header,
  footer,
  empty,
  skeleton,
  onRefresh = query.refetch,
  ...props
}) {
  const styles = useStyles();
  const { pullControl } = useRefresh(onRefresh);
  const place = useScrollPlace(useRef(null));
  const paging = usePaging(query);
  const isLoaded = hasContent(query);

  return (
    <FlatList
      data={isLoaded ? items : []}
      renderItem={(row) => <Content style={styles.row}>{renderItem(row)}</Content>}
      ListHeaderComponent={
        <>
          {banner}
          <Content style={[styles.header, header && styles.row]}>
            {header}
            <RefreshFailure query={query} />
          </Content>
        </>
      }
      ListEmptyComponent={
        <Content>
          {isLoaded ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        </Content>
      }
      ListFooterComponent={
        <Content style={styles.footer}>
          <NextPageState query={query} />
          {footer}
        </Content>
      }
      {...paging}
      onEndReachedThreshold={1}
      windowSize={7}
      initialNumToRender={rowsAtFirst(FIRST_ROWS)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      refreshControl={pullControl}
      {...place}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  cover: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  header: { gap: space.md, paddingTop: space.xs },
  row: { paddingBottom: space.md },
  footer: { gap: space.md, paddingBottom: space.lg },
}));
