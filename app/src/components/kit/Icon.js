import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Ionicons } from '../../theme/Ionicons';
import { TONES } from '../../theme/tones';

/** An Ionicon in a colour of the palette. It keeps its place while the font loads. */
export function Icon({ name, size = 20, color = 'ink', style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.centred, { width: size, height: size }, style]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}

export function IconTile({ name, tone = 'info', size = 40 }) {
  const { colors } = useTheme();
  const { ground, text } = TONES[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.centred, shape, { backgroundColor: colors[ground] }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
