import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, makeStyles, Text, Touchable, useLayout } from '../../components/kit';
import { currentPageState } from '../../platform/ariaStates';
import { TOUCH_SIZE } from '../../theme/tokens';
import { useLinkToTab } from './useLinkToTab';

const LARGEST_COUNT = 99;

/** Memoised, since each search changes the address, and with it what the bars are given. */
const Tab = memo(function Tab({ tab, to, isActive, count }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const color = isActive ? 'brandText' : 'muted';
  const label = t(`tabs.${tab.name}`);
  const badge = count > 0 && (
    <View style={[styles.count, !isWide && styles.onIcon]}>
      <Text variant="caption" color="onBrand" maxFontSizeMultiplier={1}>
        {Math.min(count, LARGEST_COUNT)}
      </Text>
    </View>
  );
  return (
    <Touchable
      to={to}
      label={count > 0 ? `${label}, ${t(`tabCounts.${tab.name}`, { count })}` : label}
      {...currentPageState(isActive)}
      style={isWide ? styles.beside : styles.stacked}
    >
      <View>
        <Icon name={isActive ? tab.activeIcon : tab.icon} size={isWide ? 20 : 24} color={color} />
        {!isWide && badge}
      </View>
      <Text
        variant={isWide ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
      {isWide && badge}
    </Touchable>
  );
});

export function TabLink({ businessId, ...props }) {
  return <Tab to={useLinkToTab(props.tab.name, businessId)} {...props} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  stacked: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
  beside: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginLeft: space.xl,
  },
  onIcon: { position: 'absolute', top: -7, right: -11 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.brand,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
}));
