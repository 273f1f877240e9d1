import { StyleSheet, Text } from 'react-native';
import glyphs from '../../assets/icons/glyphs.json';

/** The page declares the font, so icons show before any script has run. */
function Glyph({ name, size, color }) {
  return (
    <Text style={[styles.glyph, { fontSize: size, color }]}>
      {name in glyphs && String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

export const Ionicons = __DEV__ ? require('@expo/vector-icons/Ionicons').default : Glyph;

const styles = StyleSheet.create({ glyph: { fontFamily: 'lukluk-icons', userSelect: 'none' } });
