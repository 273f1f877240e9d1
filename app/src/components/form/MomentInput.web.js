import { useState } from 'react';
import { View } from 'react-native';
import { systemFont } from '../../theme/font';
import { Field, useTheme } from '../kit';
import { useControlStyles } from '../kit/Field';

/** The browser's input of a date ("2027-01-11") or a time ("08:30"), by `mode`. */
export function MomentInput({ mode, value, min, max, disabled, onChange, ...field }) {
  const { colors } = useTheme();
  const control = useControlStyles();
  const [isFocused, setFocused] = useState(false);
  const states = [isFocused && control.focused, field.error && control.invalid];
  return (
    <Field {...field}>
      <View style={[control.box, states, disabled && control.disabled]}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ''}
          min={min}
          max={max}
          disabled={disabled}
          onChange={({ target }) => onChange(target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...BARE_INPUT, color: colors.ink }}
        />
      </View>
    </Field>
  );
}

const BARE_INPUT = {
  flex: 1,
  minWidth: 0,
  height: 46,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 16,
  ...systemFont,
};
