import { useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../../../../components/kit';
import { useControlStyles } from '../../../../components/kit/Field';
import { systemFont } from '../../../../theme/font';

/** An input for a figure, small enough for a table. Its error is written elsewhere. */
export function Cell({ isInvalid, style, onBlur, ...props }) {
  const { colors } = useTheme();
  const control = useControlStyles();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  function blur() {
    setFocused(false);
    onBlur?.();
  }
  return (
    <TextInput
      aria-invalid={Boolean(isInvalid)}
      autoComplete="off"
      blurOnSubmit={false}
      placeholderTextColor={colors.muted}
      onFocus={() => setFocused(true)}
      onBlur={blur}
      style={[styles.cell, style, isFocused && control.focused, isInvalid && control.invalid]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cell: {
    ...systemFont,
    width: '100%',
    minHeight: 34,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    fontSize: 15,
    textAlign: 'right',
    color: colors.ink,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
