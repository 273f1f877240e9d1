import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { makeStyles, Text, useTheme } from '../../../../components/kit';
import { selectingOnFocus } from '../../../../platform/keyboard';
import { onUpOrDown } from '../../../../platform/shortcuts';
import { useOnline } from '../../../../services/connection';
import { systemFont } from '../../../../theme/font';
import { TOUCH_SIZE } from '../../../../theme/tokens';
import { useCellEdit } from './useCellEdit';

/** A price or a stock, edited as in a spreadsheet: Enter and the arrows save and move, Escape drops. */
export function NumberCell({ product, name, field, inputRef, onMove }) {
  const { t } = useTranslation('productList');
  const { colors } = useTheme();
  const styles = useStyles();
  const { text, fault, type, commit, drop, leave } = useCellEdit({ product, name, field });
  const [isFocused, setFocused] = useState(false);
  const [isHovered, setHovered] = useState(false);
  const isSoldOut = field === 'stock' && text === '0';
  const moveOn = (step) => commit() && onMove(step);

  const onKeyPress = (event) =>
    event.nativeEvent.key === 'Escape' ? drop() : onUpOrDown(moveOn)(event);

  function onBlur() {
    setFocused(false);
    leave();
  }

  return (
    <View>
      {isSoldOut && <View style={styles.soldOutMark} />}
      <TextInput
        ref={inputRef}
        aria-label={t(`cell.of.${field}`, { name })}
        aria-invalid={Boolean(fault)}
        value={text}
        placeholder={t(`blank.${field}`)}
        placeholderTextColor={colors.muted}
        inputMode="numeric"
        autoComplete="off"
        readOnly={!useOnline()}
        blurOnSubmit={false}
        onChangeText={type}
        onSubmitEditing={() => moveOn(1)}
        onKeyPress={onKeyPress}
        {...selectingOnFocus(() => setFocused(true))}
        onBlur={onBlur}
        onPointerEnter={() => setHovered(true)}
        onPointerLeave={() => setHovered(false)}
        style={[
          styles.input,
          styles[field],
          isSoldOut && styles.soldOut,
          isHovered && styles.hovered,
          isFocused && styles.focused,
          fault && styles.invalid,
        ]}
      />
      {fault ? (
        <View style={styles.beside}>
          <Text role="alert" variant="small" color="danger" numberOfLines={2} style={styles.fault}>
            {fault}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  input: {
    ...systemFont,
    position: 'relative',
    height: TOUCH_SIZE,
    paddingHorizontal: space.md - 2,
    fontSize: type.body.fontSize,
    textAlign: 'right',
    color: colors.ink,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  priceVt: { width: 128 },
  stock: { width: 116 },
  soldOut: { fontWeight: '800', color: colors.warning },
  soldOutMark: {
    position: 'absolute',
    top: 9,
    right: 3,
    width: 28,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.warningSoft,
  },
  hovered: { borderColor: colors.line },
  focused: { borderColor: colors.brandText, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  beside: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '100%',
    width: 380,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xs,
    pointerEvents: 'none',
  },
  fault: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.dangerSoft,
    borderRadius: radius.sm,
  },
}));
