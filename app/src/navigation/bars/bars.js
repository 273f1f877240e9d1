import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Content,
  makeStyles,
  Row,
  Stack,
  Touchable,
  useLayout,
  Wordmark,
} from '../../components/kit';
import { useKeyboardShown } from '../../platform/keyboard';
import { useSignedIn } from '../../stores/session';
import { BAR_HEIGHT, TOUCH_SIZE } from '../../theme/tokens';
import { deferred } from '../deferred/load';
import { routeNamed } from '../routes';
import { TAB_SETS, tabAbove, tabSetOf } from '../tabs';
import { ShoppingTabLinks } from './ShoppingTabLinks';
import { useLinkToTab } from './useLinkToTab';

const BusinessTabLinks = deferred('BusinessTabLinks', () => null);
const ShopSwitcher = deferred('ShopSwitcher', () => null);

/** The tabs that go with a screen: a shop's own while running it, and otherwise the shopper's. */
const useTabSet = (screen) => (useSignedIn() ? tabSetOf(tabAbove(screen.name)) : 'Shopping');

function TabLinks({ screen }) {
  const activeTab = tabAbove(screen.name);
  const tabSet = useTabSet(screen);
  const tabs = TAB_SETS[tabSet];
  return tabSet === 'Business' ? (
    <BusinessTabLinks
      tabs={tabs.map((tab) => ({ ...tab, access: routeNamed(tab.name).access }))}
      activeTab={activeTab}
      businessId={screen.params.businessId}
    />
  ) : (
    <ShoppingTabLinks tabs={tabs} activeTab={activeTab} />
  );
}

/** The tabs of a phone. They make way for the keyboard. */
export function BottomBar(props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { isWide } = useLayout();
  if (useKeyboardShown() || isWide) return null;
  return (
    <View
      role="navigation"
      aria-label={t('menu')}
      style={[styles.bottom, { paddingBottom: bottom }]}
    >
      <View style={styles.bottomLinks}>
        <TabLinks {...props} />
      </View>
    </View>
  );
}

export function TopBar({ screen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isRunningShop = useTabSet(screen) === 'Business';
  return (
    <View role="navigation" aria-label={t('menu')} style={[styles.top, { paddingTop: top }]}>
      <Content style={styles.topLinks}>
        <Touchable to={useLinkToTab('Home')} label="Lukluk" style={styles.home}>
          <Wordmark />
        </Touchable>
        {isRunningShop && (
          <Stack grow style={styles.shop}>
            <ShopSwitcher businessId={screen.params.businessId} />
          </Stack>
        )}
        <Row gap="xs">
          <TabLinks screen={screen} />
        </Row>
      </Content>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bottom: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  bottomLinks: { height: BAR_HEIGHT, flexDirection: 'row' },
  top: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  topLinks: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  shop: { paddingLeft: space.xl, paddingRight: space.sm },
  home: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
