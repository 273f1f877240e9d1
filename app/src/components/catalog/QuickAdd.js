import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addsEarly } from '../../platform/firstScreen';
import { addToCart, useCartQuantity } from '../../stores/cart';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon, makeStyles, Text, Touchable } from '../kit';
import { useNameOf } from './hooks';

const LARGEST_SHOWN = 999;

/** Adds one to the cart, and shows how many are there already. */
export function QuickAdd({ product, style }) {
  const { t } = useTranslation('storefront');
  const styles = useStyles();
  const name = useNameOf()(product);
  const count = useCartQuantity(product.id);
  return (
    <Touchable
      label={count > 0 ? t('quickAdd.another', { name, count }) : t('quickAdd.first', { name })}
      disabled={product.stock === 0}
      onPress={() => addToCart(product)}
      {...addsEarly(product)}
      style={[styles.button, style]}
    >
      <Icon name="add" size={24} color="onAccent" />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color="card" allowFontScaling={false}>
            {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** What a preview shows in its place. */
export function QuickAddLook({ product, style }) {
  const styles = useStyles();
  if (product.stock === 0) return null;
  return (
    <View style={[styles.button, style]}>
      <Icon name="add" size={24} color="onAccent" />
    </View>
  );
}

/** What a group shows in its place. A tap goes through it, to the link that it lies on. */
export function ChooseMark({ style }) {
  const styles = useStyles();
  return (
    <View style={[styles.button, styles.choose, style]}>
      <Icon name="chevron-forward" color="accentText" />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.md,
  },
  choose: { backgroundColor: colors.accentSoft, pointerEvents: 'none' },
  count: {
    position: 'absolute',
    top: -7,
    right: -6,
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    backgroundColor: colors.ink,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
  },
}));
