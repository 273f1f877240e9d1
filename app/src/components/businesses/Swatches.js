import { View } from 'react-native';
import { TOUCH_SIZE } from '../../theme/tokens';
import { Field, makeStyles, Row, Text, Touchable } from '../kit';

/** One of `options`, each `{ value, label, color, secondColor }`, in rows of five. */
export function Swatches({ label, options, value, onChange, showNames }) {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row wrap gap="none" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.ring, option.value === value && styles.chosen]}>
              <View style={[styles.disc, { backgroundColor: option.color }]}>
                <View style={[styles.stripe, { backgroundColor: option.secondColor }]} />
              </View>
            </View>
            {showNames && (
              <Text variant="caption" color="muted" style={styles.name}>
                {option.label}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  option: {
    width: '20%',
    alignItems: 'center',
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
  },
  ring: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: space.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  chosen: { borderColor: colors.ink },
  disc: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.pill,
    boxShadow: `0 0 0 1px ${colors.line}`,
    transform: 'rotate(-45deg)',
  },
  stripe: { height: '32%' },
  name: { fontWeight: '500' },
}));
