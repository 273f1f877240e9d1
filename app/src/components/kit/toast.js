import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles } from '../../context/ThemeContext';
import { useErrorText } from '../../i18n/errorText';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BRIEF_MS = 3500;
const LONG_MS = 7000;
// Above the tab bar and a screen's main button.
const CLEARANCE = 144;

const useToast = create(() => ({ shown: null }));

const hide = () => useToast.setState({ shown: null });

/** Says that something happened. Options: `failed`, and an `action` of `{ label, onPress }`. */
export function toast(message, options) {
  useToast.setState({ shown: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Returns a function that tells of an error in a toast. `namespace` is as for `useErrorText`. */
export function useErrorToast(namespace) {
  const errorText = useErrorText(namespace);
  return (error) => toast(errorText(error), { failed: true });
}

function ToastAction({ label, onPress }) {
  const styles = useStyles();
  function act() {
    hide();
    onPress();
  }
  return (
    <Touchable onPress={act} style={styles.action}>
      <Text variant="strong" color="card" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Toast() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { shown } = useToast();

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(hide, shown.failed || shown.action ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View aria-live="polite" style={[styles.area, { bottom: bottom + CLEARANCE }]}>
      {shown && (
        <Row style={styles.toast}>
          <Row style={styles.words}>
            <Icon name={shown.failed ? 'alert-circle' : 'checkmark-circle'} color="card" />
            <Text variant="label" color="card" style={styles.message}>
              {shown.message}
            </Text>
          </Row>
          {shown.action && <ToastAction {...shown.action} />}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  area: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: 520,
    paddingHorizontal: space.lg,
    backgroundColor: colors.ink,
    borderRadius: radius.md,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  message: { flexShrink: 1 },
  // A long label wraps, and so leaves the message its room.
  action: {
    minHeight: TOUCH_SIZE,
    maxWidth: 160,
    paddingVertical: space.sm,
    justifyContent: 'center',
    paddingLeft: space.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
