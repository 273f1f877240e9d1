import { View } from 'react-native';
import { makeStyles } from '../../context/ThemeContext';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  plain: { chosen: 'onBrand', other: 'ink' },
  onBrand: { chosen: 'brand', other: 'onBrand' },
};

/** One of a few `options`, each `{ value, label, spokenLabel }`. */
export function Segmented({ label, options, value, onChange, variant = 'plain', style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, styles[variant], style]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.spokenLabel}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.thumb, isChosen && styles[`${variant}Thumb`]]}>
              <Text
                variant="label"
                align="center"
                color={TEXT_COLORS[variant][isChosen ? 'chosen' : 'other']}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  track: { flexDirection: 'row', paddingHorizontal: space.xs, borderRadius: radius.lg },
  plain: { backgroundColor: colors.well },
  onBrand: { backgroundColor: colors.brandVeil },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 20 },
  plainThumb: { backgroundColor: colors.brand },
  onBrandThumb: { backgroundColor: colors.onBrand },
}));
