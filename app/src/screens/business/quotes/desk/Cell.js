import { formatNumber } from '@lukluk/domain/money/format';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useEcho } from '../../../../components/form';
import { makeStyles, useTheme } from '../../../../components/kit';
import { useControlStyles } from '../../../../components/kit/Field';
import { targetSize } from '../../../../platform/pointer';
import { systemFont } from '../../../../theme/font';

export const CELL_HEIGHT = targetSize(34);

/** An input small enough for a table. Its error is written elsewhere. */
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

const ungrouped = (figure) => figure.replaceAll('\u00a0', '');

/**
 * Shows "1150" as "1 150", except while it is typed in. Taking the focus leaves the text alone,
 * since a change would lose the selection, and the next digit would be added to the old price.
 */
export function FigureCell({ onBlur, ...props }) {
  const { value, onChangeText } = useEcho(props);
  const [typed, setTyped] = useState('');
  function change(text) {
    setTyped(text);
    onChangeText(ungrouped(text));
  }
  function blur() {
    setTyped('');
    onBlur();
  }
  const shown = ungrouped(typed) === value ? typed : formatNumber(value);
  return <Cell {...props} value={shown} onChangeText={change} onBlur={blur} />;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  cell: {
    ...systemFont,
    width: '100%',
    minHeight: CELL_HEIGHT,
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
