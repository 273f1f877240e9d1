import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { useOnline } from '../../services/connection';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'onBrand',
  secondary: 'ink',
  soft: 'brandText',
  ghost: 'brandText',
  danger: 'danger',
};

/** `needsNetwork` disables the button while offline. Put an <OfflineReason> beside it. */
export function Button({
  label,
  icon,
  variant = 'primary',
  small,
  grow,
  busy,
  disabled,
  needsNetwork,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isCutOff = !useOnline() && needsNetwork;
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      accessibilityHint={isCutOff ? t('offline.reason') : undefined}
      disabled={Boolean(disabled || busy || isCutOff)}
      style={[styles.button, styles[variant], small && styles.small, grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && <Icon name={icon} size={small ? 16 : 20} color={color} />}
      <Text variant={small ? 'label' : 'strong'} color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  button: {
    minHeight: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  small: { minHeight: TOUCH_SIZE, gap: 6, paddingHorizontal: 14, borderRadius: radius.lg },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.line },
  soft: { backgroundColor: colors.brandSoft },
  danger: { backgroundColor: colors.dangerSoft },
}));
