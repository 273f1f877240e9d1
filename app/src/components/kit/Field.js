import { makeStyles } from '../../context/ThemeContext';
import { systemFont } from '../../theme/font';
import { Stack } from './layout';
import { Text } from './Text';

/** The label above a control, and its error or hint below. The control labels itself for ARIA. */
export function Field({ label, hideLabel, hint, error, grow, style, children }) {
  return (
    <Stack gap="xs" grow={grow} style={style}>
      {label && !hideLabel ? (
        <Text variant="label" importantForAccessibility="no">
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box that inputs, selects and date pickers share. */
export const useControlStyles = makeStyles(({ colors, radius, space }) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
  },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.well, borderColor: colors.line },
  // Below 16 px, Safari on a phone zooms in on the field.
  text: {
    ...systemFont,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
