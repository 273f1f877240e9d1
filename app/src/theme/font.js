import { Platform } from 'react-native';
import { WEB_FONT_FAMILY } from './tokens';

/** The system's font. react-native-web's own list of fonts misses it on Linux. */
export const systemFont = Platform.select({ web: { fontFamily: WEB_FONT_FAMILY }, default: {} });
