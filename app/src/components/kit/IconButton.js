import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'ink',
  secondary: 'ink',
  primary: 'onBrand',
  onBrand: 'onBrand',
  danger: 'danger',
};

/** `label` is what a screen reader says. The `onBrand` variant sits on a shop's header. */
export function IconButton({ icon, variant = 'plain', color, busy, disabled, style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const tint = color ?? ICON_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tint]} />
      ) : (
        <Icon name={icon} size={22} color={tint} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  primary: { backgroundColor: colors.brand, borderRadius: radius.md },
  onBrand: { backgroundColor: colors.brandVeil },
}));
