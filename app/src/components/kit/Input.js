import { memo, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Field, useControlStyles } from './Field';
import { Text } from './Text';

/** A labelled text input. `suffix` is a unit and `trailing` a button. Other props go to TextInput. */
export const Input = memo(function Input({
  label,
  hideLabel,
  hint,
  error,
  suffix,
  trailing,
  disabled,
  grow,
  style,
  onFocus,
  onBlur,
  ...props
}) {
  const { colors } = useTheme();
  const control = useControlStyles();
  const [isFocused, setFocused] = useState(false);
  const states = [isFocused && control.focused, error && control.invalid];

  const trackFocus = (hasFocus, listener) => (event) => {
    setFocused(hasFocus);
    listener?.(event);
  };

  return (
    <Field {...{ label, hideLabel, hint, error, grow, style }}>
      <View style={[control.box, states, disabled && control.disabled]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          readOnly={disabled}
          // iOS brings a field out from under the keyboard only if it does not scroll itself.
          scrollEnabled={!props.multiline}
          placeholderTextColor={colors.muted}
          onFocus={trackFocus(true, onFocus)}
          onBlur={trackFocus(false, onBlur)}
          style={[control.text, props.multiline && styles.multiline]}
          {...props}
        />
        {suffix ? (
          <Text variant="label" color="muted">
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  multiline: { minHeight: 92, paddingVertical: 12, textAlignVertical: 'top' },
});
