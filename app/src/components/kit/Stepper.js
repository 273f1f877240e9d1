import { fieldFaults } from '@lukluk/domain/validation/fieldFaults';
import { wholeNumber } from '@lukluk/domain/validation/fields';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { makeStyles } from '../../context/ThemeContext';
import { useErrorText } from '../../i18n/errorText';
import { afterKeyShows } from '../../platform/afterKey';
import { systemFont } from '../../theme/font';
import { TOUCH_SIZE } from '../../theme/tokens';
import { IconButton } from './IconButton';

const DIGIT_WIDTH = 11;
const MOST_DIGITS_SHOWN = 9;

/**
 * A whole number from `min` to `max`, stepped or typed. `onChange` only ever gets a valid one.
 * `onError` gets what is wrong with the text, or null: show it, and do not use `value` meanwhile.
 * `typedOnly` leaves out the buttons, for a long list.
 */
export function Stepper({
  label,
  value,
  onChange,
  onError,
  min = 1,
  max = 99_999,
  typedOnly,
  disabled,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const errorText = useErrorText();
  const [typed, setTyped] = useState(null);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    // A number that comes from elsewhere replaces what was typed.
    if (typed?.number !== value) setTyped(null);
  }

  const error = typed?.fault ? errorText(typed.fault) : null;
  const report = useEffectEvent(onError);
  useEffect(() => {
    if (!error) return undefined;
    report(error);
    return () => report(null);
  }, [error]);

  const passOn = useLatestCallback(onChange);
  function change(number) {
    setTyped(null);
    onChange(number);
  }
  function type(text) {
    // A blank is told the same as a zero. Under a fault, the last good number stands.
    const { data: number = typed?.number, error: refusal } = wholeNumber(min, max).safeParse(
      text.trim() || min - 1,
    );
    setTyped({ text, number, fault: refusal && fieldFaults(refusal).input });
    // Much may depend on the number, such as a cart's totals.
    if (!refusal) afterKeyShows(() => passOn(number));
  }

  const shown = typed?.text ?? String(value);
  const width = Math.max(TOUCH_SIZE, (Math.min(shown.length, MOST_DIGITS_SHOWN) + 1) * DIGIT_WIDTH);
  return (
    <View style={[styles.stepper, typedOnly && styles.field, error && styles.invalid]}>
      {!typedOnly && (
        <IconButton
          icon="remove"
          label={t('stepper.decrease', { label })}
          disabled={disabled || value <= min}
          onPress={() => change(value - 1)}
        />
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={shown}
        inputMode="numeric"
        selectTextOnFocus
        readOnly={disabled}
        onChangeText={type}
        onBlur={() => error || setTyped(null)}
        style={[styles.number, disabled && styles.disabled, { width }]}
      />
      {!typedOnly && (
        <IconButton
          icon="add"
          label={t('stepper.increase', { label })}
          disabled={disabled || value >= max}
          onPress={() => change(value + 1)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.md,
  },
  field: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.sm },
  invalid: { borderColor: colors.danger },
  number: {
    ...systemFont,
    height: TOUCH_SIZE,
    padding: 0,
    fontSize: 16,
    fontWeight: '800',
    textAlign: 'center',
    color: colors.ink,
    borderRadius: radius.sm,
  },
  disabled: { color: colors.muted },
}));
