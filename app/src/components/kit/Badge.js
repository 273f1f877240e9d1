import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { TONES } from '../../theme/tones';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, icon, tone = 'neutral', style, ...props }) {
  const styles = useStyles();
  const { text } = TONES[tone];
  // The outer row keeps the pill from stretching in a column.
  return (
    <View style={[styles.row, style]} {...props}>
      <View style={[styles.pill, styles[tone]]}>
        {icon && <Icon name={icon} size={13} color={text} />}
        <Text variant="caption" color={text} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  ...Object.fromEntries(
    Object.entries(TONES).map(([tone, { ground }]) => [tone, { backgroundColor: colors[ground] }]),
  ),
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
}));
