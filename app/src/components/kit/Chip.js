import { makeStyles } from '../../context/ThemeContext';
import { pressedState } from '../../platform/ariaStates';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row, SideScroll, useLayout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({ label, icon, trailingIcon, selected, style, ...props }) {
  const styles = useStyles();
  const color = selected ? 'onBrand' : 'ink';
  return (
    <Touchable
      {...(!props.to && !props.role && pressedState(selected))}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** Chips in one line that scrolls to the screen's edges. A wide window wraps them instead. */
export function ChipRow({ children }) {
  return useLayout().isWide ? <Row wrap>{children}</Row> : <SideScroll>{children}</SideScroll>;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  chip: {
    minHeight: TOUCH_SIZE,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.brand },
  label: { flexShrink: 1 },
}));
