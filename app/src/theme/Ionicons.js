import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../assets/icons/glyphs.json';
import font from '../../assets/icons/ionicons.ttf';

/**
 * Each build first cuts the font down to the names that it finds in quotes, so write an icon's name
 * whole. In development every icon is at hand.
 */
export const Ionicons = __DEV__
  ? require('@expo/vector-icons/Ionicons').default
  : createIconSet(glyphs, 'lukluk-icons', font);
