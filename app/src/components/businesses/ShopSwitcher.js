import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../services/businesses';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon, makeStyles, Text, Touchable } from '../kit';

export function ShopName({ businessId }) {
  return (
    <Text variant="label" color="muted" numberOfLines={1} style={useStyles().name}>
      {useBusiness(businessId).data?.name}
    </Text>
  );
}

/** Names the shop that is being run, and leads to the user's other shops. */
export function ShopSwitcher({ businessId }) {
  const { t } = useTranslation('businesses');
  const styles = useStyles();
  const name = useBusiness(businessId).data?.name;
  if (!name) return null;
  return (
    <Touchable
      to={{ screen: 'Businesses' }}
      label={t('switcher.label', { name })}
      style={styles.pill}
    >
      <ShopName businessId={businessId} />
      <Icon name="chevron-down" size={14} color="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  // A thumb's height to press, in the room of one line of text.
  pill: {
    zIndex: 1,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.sm,
  },
  name: { flexShrink: 1 },
}));
