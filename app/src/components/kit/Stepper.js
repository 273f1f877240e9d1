import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { systemFont } from '../../theme/font';
import { TOUCH_SIZE } from '../../theme/tokens';
import { IconButton } from './IconButton';

const DIGIT_WIDTH = 11;

/** A whole number from `min` to `max`, stepped or typed. `onChange` only ever gets a valid one. */
export function Stepper({ label, value, onChange, min = 1, max = 99_999, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isBlank, setBlank] = useState(false);

  function change(number) {
    setBlank(false);
    onChange(Math.min(max, Math.max(min, number)));
  }
  function type(text) {
    const digits = text.replace(/\D/g, '');
    if (digits === '' || Number(digits) < min) setBlank(true);
    else change(Number(digits));
  }

  const width = Math.max(TOUCH_SIZE, (String(value).length + 1) * DIGIT_WIDTH);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('stepper.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => change(value - 1)}
      />
      <TextInput
        aria-label={label}
        value={isBlank ? '' : String(value)}
        inputMode="numeric"
        selectTextOnFocus
        readOnly={disabled}
        onChangeText={type}
        onBlur={() => setBlank(false)}
        style={[styles.number, disabled && styles.disabled, { width }]}
      />
      <IconButton
        icon="add"
        label={t('stepper.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => change(value + 1)}
      />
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
