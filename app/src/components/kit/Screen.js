import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../../context/ScreenContext';
import { makeStyles } from '../../context/ThemeContext';
import { Content, ContentWidthContext } from './layout';
import { QueryPlaceholder } from './QueryState';
import { ScreenHeader } from './ScreenHeader';
import { useRefresh } from './useRefresh';
import { useScrollPlace } from './useScrollPlace';

function ScrollingBody({ onRefresh, scrollRef, children }) {
  const styles = useStyles();
  const { pullControl } = useRefresh(onRefresh);
  const ownRef = useRef(null);
  const place = useScrollPlace(scrollRef ?? ownRef);
  return (
    <ScrollView {...place} keyboardShouldPersistTaps="handled" refreshControl={pullControl}>
      <Content style={styles.column}>{children}</Content>
    </ScrollView>
  );
}

/**
 * The frame of every screen: header, a centred column that scrolls, and a footer that stays put.
 *
 * `title` is also the page's title. `header` replaces the standard one (null for none), and must
 * then keep clear of the status bar itself. Turn `scroll` off for a list that scrolls by itself.
 */
export function Screen({
  width = 'regular',
  scroll = true,
  scrollRef,
  header,
  footer,
  children,
  ...heading
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isTab, tabBar } = useContext(ScreenContext);
  const { title, onRefresh } = heading;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ContentWidthContext value={width}>
      <View style={[styles.screen, !isTab && !tabBar && { paddingBottom: insets.bottom }]}>
        <View role="main" style={styles.main}>
          {header === undefined ? <ScreenHeader {...heading} /> : header}
          {scroll ? (
            <ScrollingBody onRefresh={onRefresh} scrollRef={scrollRef}>
              {children}
            </ScrollingBody>
          ) : (
            <View style={styles.main}>{children}</View>
          )}
          {footer ? (
            <View style={styles.footer}>
              <Content style={styles.footerColumn}>{footer}</Content>
            </View>
          ) : null}
        </View>
        {tabBar}
      </View>
    </ContentWidthContext>
  );
}

/** Stands in for a screen whose query has nothing to show. Other props go to <Screen>. */
export function PlaceholderScreen({ query, notFound, ...screen }) {
  return (
    <Screen {...screen}>
      <QueryPlaceholder query={query} notFound={notFound} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  main: { flex: 1 },
  column: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  footerColumn: { gap: space.sm, paddingVertical: space.md },
}));
