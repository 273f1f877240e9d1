import { Platform, Pressable, Switch, View } from 'react-native';
import { makeStyles, useTheme } from '../../context/ThemeContext';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Field } from './Field';
import { Icon } from './Icon';
import { Stack } from './layout';
import { Footnote, Text } from './Text';
import { Touchable } from './Touchable';

function Caption({ label, hint }) {
  return (
    <Stack gap="xxs" grow>
      <Text variant="label">{label}</Text>
      {hint ? <Footnote>{hint}</Footnote> : null}
    </Stack>
  );
}

/** The platform's switch. A tap anywhere on its row flips it. */
export function Toggle({ label, hideLabel, hint, value, onChange, disabled }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {!hideLabel && <Caption label={label} hint={hint} />}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.wholeRow}
      />
      <Switch
        aria-label={label}
        accessibilityLabel={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.brand }}
        thumbColor={colors.white}
        {...(Platform.OS === 'web' && { activeThumbColor: colors.white, style: styles.webSwitch })}
      />
    </View>
  );
}

/** The box alone, for a row or a card that is the checkbox. 'mixed' means that some of it is ticked. */
export function TickBox({ isTicked, size = 24, color = 'brandText' }) {
  const tick = isTicked === 'mixed' ? 'remove-circle' : 'checkbox';
  return (
    <Icon
      name={isTicked ? tick : 'square-outline'}
      size={size}
      color={isTicked ? color : 'muted'}
    />
  );
}

export function Checkbox({ label, hideLabel, hint, value, onChange, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value === 'mixed' ? value : Boolean(value)}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      {...props}
    >
      <TickBox isTicked={value} />
      {!hideLabel && <Caption label={label} hint={hint} />}
    </Touchable>
  );
}

/** The mark alone, for a row or a card that is the radio button. */
export function RadioMark({ isChosen, size = 22 }) {
  return (
    <Icon
      name={isChosen ? 'radio-button-on' : 'radio-button-off'}
      size={size}
      color={isChosen ? 'brandText' : 'muted'}
    />
  );
}

export function RadioOption({ option, isChosen, disabled, onPress }) {
  const { space } = useTheme();
  const styles = useStyles();
  const indent = { marginLeft: (option.depth ?? 0) * space.lg };
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      disabled={disabled || option.disabled}
      onPress={onPress}
      style={[styles.row, styles.option, isChosen && styles.chosen, indent]}
    >
      <RadioMark isChosen={isChosen} />
      <Caption label={option.label} hint={option.hint} />
      {option.detail ? <Text variant="label">{option.detail}</Text> : null}
    </Touchable>
  );
}

/** One of `options`, each `{ value, label, hint, detail, depth, disabled }`. */
export function RadioGroup({ options, value, onChange, disabled, ...field }) {
  return (
    <Field {...field}>
      <Stack role="radiogroup" aria-label={field.label} gap="sm">
        {options.map((option) => (
          <RadioOption
            key={String(option.value)}
            option={option}
            isChosen={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  row: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  wholeRow: { position: 'absolute', inset: 0 },
  webSwitch: { height: 24 },
  option: { padding: space.md, borderWidth: 1, borderColor: colors.line, borderRadius: radius.md },
  chosen: { backgroundColor: colors.brandSoft, borderColor: colors.brandText },
}));
